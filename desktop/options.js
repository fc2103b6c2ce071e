// The command line of `npm run desktop`.

import { homedir } from 'node:os'
import { join, resolve } from 'node:path'
import { parseArgs } from 'node:util'

import envPaths from 'env-paths'

export const USAGE = `usage: npm run desktop -- [options]
  --output <directory>    where takes are imported (default: Tallycut in Movies or Videos)
  --state <directory>     where this computer's key and its paired phones are kept
  --port <0-65535>        the page's port on loopback (default: 28258)
  --address-file <path>   a file of phone addresses, one on each line
  --adb <path>            the adb executable (default: adb on PATH)
  --no-mdns               do not look for phones on the network
  --no-usb                do not look for phones on a cable
  --no-open               do not open the browser`

const OPTIONS = {
  output: { type: 'string', default: join(homedir(), process.platform === 'darwin' ? 'Movies' : 'Videos', 'Tallycut') },
  state: { type: 'string', default: envPaths('tallycut', { suffix: '' }).data },
  port: { type: 'string', default: '28258' },
  'address-file': { type: 'string' },
  adb: { type: 'string', default: 'adb' },
  'no-mdns': { type: 'boolean' },
  'no-usb': { type: 'boolean' },
  'no-open': { type: 'boolean' },
  help: { type: 'boolean' }
}

/** Throws for an unknown option or an invalid value. */
export function parseOptions () {
  const { values } = parseArgs({ options: OPTIONS })
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65_535) {
    throw new RangeError(`port ${JSON.stringify(values.port)} is not an integer from 0 to 65535`)
  }
  return {
    outputDirectory: resolve(values.output),
    stateDirectory: resolve(values.state),
    port: Number(values.port),
    addressFilePath: values['address-file'],
    adbPath: values.adb,
    usesMdns: !values['no-mdns'],
    usesUsb: !values['no-usb'],
    opensBrowser: !values['no-open'] && Boolean(process.stdout.isTTY),
    showsHelp: values.help
  }
}
