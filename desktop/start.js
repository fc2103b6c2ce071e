// `npm run desktop`: starts the companion and serves its page. See docs/guide/desktop.md.

import { startCompanion } from './companion.js'
import { parseOptions, USAGE } from './options.js'
import { startPageServer } from './server/page-server.js'
import { createNodeServices } from './services/node-services.js'
import { createAdbTransport } from './transports/adb-transport.js'
import { createAddressFileTransport } from './transports/address-transports.js'
import { createMdnsTransport } from './transports/mdns-transport.js'
import { createUsbmuxdTransport } from './transports/usbmuxd-transport.js'

const ADB_PORT = Number(process.env.ANDROID_ADB_SERVER_PORT) || 5037

const logger = {
  info () {},
  warn: (message, error) => console.warn(error ? `${message}: ${error.message}` : message),
  error: (message, error) => console.error(message, error)
}

function exitProcess (exitCode, message) {
  console[exitCode === 0 ? 'log' : 'error'](message)
  process.exit(exitCode)
}

const createTransports = (clock, { usesMdns, usesUsb, adbPath, addressFilePath }) => [
  usesUsb && createUsbmuxdTransport({ clock }),
  usesUsb && createAdbTransport({ clock, logger, port: ADB_PORT, bin: adbPath }),
  usesMdns && createMdnsTransport({ clock, socketOptions: {} }),
  addressFilePath && createAddressFileTransport({ clock, path: addressFilePath })
].filter(Boolean)

let options
try {
  options = parseOptions()
} catch (error) {
  exitProcess(2, `${error.message}\n${USAGE}`)
}
if (options.showsHelp) exitProcess(0, USAGE)

try {
  const { stateDirectory, outputDirectory, port } = options
  const services = createNodeServices({ stateDirectory, logger })
  const createCompanion = () => startCompanion({
    services, transports: createTransports(services.clock, options), stateDirectory, outputDirectory
  })
  const { companion, url } = await startPageServer({ createCompanion, logger, port })

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => companion.dispose().then(() => process.exit()))
  console.log(`\nTallycut desktop: ${url}\nImports go to ${outputDirectory}. Ctrl+C stops it.\n`)
  if (options.opensBrowser) {
    await services.shell.openLocation(url).catch((error) => logger.warn('the browser was not opened', error))
  }
} catch (error) {
  exitProcess(1, error.code === 'EADDRINUSE'
    ? `port ${options.port} is in use. If Tallycut is not already running, choose another with --port.`
    : `Tallycut could not start: ${error.message}`)
}
