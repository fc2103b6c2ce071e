// `npm run dev -- [--port 5173] [--no-open]`: serves the simulator, its link relay and the Firebase emulators on
// loopback.

import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'

import { createServer } from 'vite'

import { waitForEmulators } from './firebase/emulators.js'
import { serveFirebaseSettings } from './firebase/settings-middleware.js'
import { attachLinkRelay } from './relay/link-relay.js'

const USAGE = 'usage: npm run dev -- [--port <1-65535>] [--no-open]'
// `npm run desktop` reads this file.
const ADDRESS_FILE_URL = new URL('../build/simulator-addresses.txt', import.meta.url)

const removeAddressFile = () => rmSync(ADDRESS_FILE_URL, { force: true })

function writeAddressFile (addresses) {
  mkdirSync(new URL('.', ADDRESS_FILE_URL), { recursive: true })
  writeFileSync(ADDRESS_FILE_URL, addresses.join('\n'))
  process.off('exit', removeAddressFile).on('exit', removeAddressFile)
}

function parseOptions () {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: '5173' }, 'no-open': { type: 'boolean' } }
  })
  if (!/^[1-9]\d*$/.test(values.port) || Number(values.port) > 65535) {
    throw new RangeError(`port ${JSON.stringify(values.port)} is not an integer from 1 to 65535`)
  }
  return { port: Number(values.port), open: !values['no-open'] && Boolean(process.stdout.isTTY) }
}

let serverOptions
try {
  serverOptions = parseOptions()
} catch (error) {
  console.error(`${error.message}\n${USAGE}`)
  process.exit(2)
}

const configFile = fileURLToPath(new URL('../vite.config.js', import.meta.url))
const settingsPlugin = {
  name: 'firebase-settings',
  configureServer ({ middlewares }) { middlewares.use(serveFirebaseSettings) }
}
const server = await createServer({ configFile, server: serverOptions, plugins: [settingsPlugin] })
attachLinkRelay(server.httpServer, { onAddressesChange: writeAddressFile })
// A signal's default action would skip the `exit` listener, and leave the address file behind.
for (const signal of ['SIGINT', 'SIGHUP']) process.once(signal, () => process.exit())
await server.listen()
console.log(`\nTallycut simulator: ${server.resolvedUrls.local[0]}\nOpen it in Chrome or Edge. Ctrl+C stops it.`)
console.log('To import from its phones, run `npm run desktop` in a second terminal.\n')

console.log(await waitForEmulators().then(
  () => 'The Firebase emulators are ready for seat loans.',
  (error) => `Seat loans are off, and everything else works: ${error.message}`
))
