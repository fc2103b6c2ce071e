// The services that the core needs, on a computer. The identity key and the records are files in `stateDirectory`
// that only their owner can read.

import library from 'node:crypto'
import { once } from 'node:events'
import { mkdir, readFile } from 'node:fs/promises'
import { hostname } from 'node:os'
import { join } from 'node:path'

import open from 'open'
import writeFileAtomic from 'write-file-atomic'

import { createBufferBase64, createCryptoService } from '#core/foundation/crypto/crypto-service.js'

import { convertFileError, FILE_STORE, ignoreMissingPath } from './file-store.js'
import { SYSTEM_CLOCK } from './system-clock.js'

export function createNodeServices ({ stateDirectory, logger }) {
  const getItemPath = (key) => join(stateDirectory, encodeURIComponent(key))
  const getItem = (key) => readFile(getItemPath(key), 'utf8').catch(ignoreMissingPath)

  async function setItem (key, value) {
    try {
      await mkdir(stateDirectory, { recursive: true, mode: 0o700 })
      await writeFileAtomic(getItemPath(key), value, { mode: 0o600 })
    } catch (error) {
      throw convertFileError(error)
    }
  }

  return {
    logger,
    clock: SYSTEM_CLOCK,
    crypto: createCryptoService({ library, base64: createBufferBase64(Buffer) }),
    fileStore: FILE_STORE,
    // `open` leaves a failure to spawn as an unhandled `error` event.
    shell: { openLocation: async (pathOrUrl) => once(await open(pathOrUrl), 'spawn') },
    keyValueStore: { getItem, setItem },
    secretStore: { getSecret: getItem, setSecret: setItem },
    system: { getDeviceInfo: () => ({ platform: 'desktop', kind: 'desktop', name: hostname().split('.')[0] }) }
  }
}
