// Writes a copy of the Firebase project for one run of the emulators: the real rules and functions, with free ports and
// the dev store's settings. Runs share no file or port, and nothing in functions/ trusts a dev key.

import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { appendFileSync, copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { buildStoreSettings } from '#dev/stand-ins/store/store-settings.js'
import { SECRET_NAMES } from '#functions/secret-names.js'

// The Firebase tools never contact a real service for a project id that starts with `demo-`.
export const EMULATOR_PROJECT_ID = 'demo-tallycut'

/** serve-store.js prints this line. `emulators:exec` starts that script only once every emulator is ready. */
export const READY_LOG_LINE = 'The dev store is listening'

const ROOT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url))
// Inside the repository, so that the functions resolve their dependencies.
const RUNS_DIRECTORY = join(ROOT_DIRECTORY, 'build', 'emulators')
const HOST = '127.0.0.1'
const STORE_URL_FILE_NAME = 'store-url.txt'

const readConfig = (directory) => JSON.parse(readFileSync(join(directory, 'firebase.json'), 'utf8'))

export async function findFreePorts (portCount) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, HOST))
  await Promise.all(servers.map((server) => once(server, 'listening')))
  const ports = servers.map((server) => server.address().port)
  await Promise.all(servers.map((server) => once(server.close(), 'close')))
  return ports
}

function isOtherProcessRunning (processId) {
  try {
    return processId !== process.pid && process.kill(processId, 0)
  } catch {
    return false
  }
}

/** Each run's directory is named after the process that started it, and is kept for its logs until the next run. */
function removeFinishedRuns () {
  mkdirSync(RUNS_DIRECTORY, { recursive: true })
  for (const name of readdirSync(RUNS_DIRECTORY)) {
    if (!isOtherProcessRunning(Number(name))) rmSync(join(RUNS_DIRECTORY, name), { recursive: true, force: true })
  }
}

function writeStoreSettings (directory, storeUrl) {
  writeFileSync(join(directory, STORE_URL_FILE_NAME), storeUrl)
  for (const [name, value] of Object.entries(buildStoreSettings(storeUrl))) {
    const fileName = SECRET_NAMES.includes(name) ? '.secret.local' : '.env.local'
    appendFileSync(join(directory, 'functions', fileName), `${name}='${value}'\n`)
  }
}

export const readStoreUrl = (directory) => readFileSync(join(directory, STORE_URL_FILE_NAME), 'utf8')

/** Returns the project's directory. */
export async function writeEmulatorProject () {
  removeFinishedRuns()
  const directory = join(RUNS_DIRECTORY, String(process.pid))
  const config = readConfig(ROOT_DIRECTORY)

  execFileSync(process.execPath, ['cli/build-functions.js', join(directory, 'functions')], { cwd: ROOT_DIRECTORY })
  for (const path of ['functions/package.json', config.firestore.rules, config.firestore.indexes]) {
    copyFileSync(join(ROOT_DIRECTORY, path), join(directory, path))
  }

  // The Firebase CLI also starts hub, logging, eventarc and tasks, so each of them needs a free port.
  const names = ['firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']
  const [storePort, websocketPort, ...ports] = await findFreePorts(names.length + 2)
  names.forEach((name, index) => { config.emulators[name] = { host: HOST, port: ports[index] } })
  config.emulators.firestore.websocketPort = websocketPort
  writeFileSync(join(directory, 'firebase.json'), JSON.stringify(config, null, 2))
  writeStoreSettings(directory, `http://${HOST}:${storePort}`)
  return directory
}

/** Returns the settings that point the `seatLoans` adapter at the emulators of the project in `directory`. */
export function readEmulatorSettings (directory) {
  const { firestore, functions } = readConfig(directory).emulators
  return { projectId: EMULATOR_PROJECT_ID, emulators: { firestore, functions } }
}
