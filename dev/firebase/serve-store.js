// `node serve-store.js <port>`: the script that `firebase emulators:exec` runs. It serves the dev store until its
// standard input ends. That is a pipe from the emulators' parent process, so they shut down even if it is killed.

import { startStoreServer } from '#dev/stand-ins/store/store-server.js'

import { READY_LOG_LINE } from './emulator-project.js'

const { close } = await startStoreServer(Number(process.argv[2]))
process.stdin.on('end', close).resume()
console.log(READY_LOG_LINE)
