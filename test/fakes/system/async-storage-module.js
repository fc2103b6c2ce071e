// The native module of async-storage 3.2.1 (NativeAsyncStorage.ts), with a file for each key.

import fs from 'node:fs'
import { join } from 'node:path'

import { createNativeError } from './native-error.js'

export function installAsyncStorageModule (host, { disk }) {
  function prepareDatabase (databaseName) {
    const directory = join(disk.directory, 'databases', databaseName)
    fs.mkdirSync(directory, { recursive: true })
    return directory
  }

  const getPath = (databaseName, key) => join(prepareDatabase(databaseName), encodeURIComponent(key))
  const readValue = (path) => fs.existsSync(path) ? fs.readFileSync(path, 'utf8') : null

  host.registerModule('RNAsyncStorage', {
    getKeys: async (databaseName) => fs.readdirSync(prepareDatabase(databaseName)).map(decodeURIComponent),
    getValues: async (databaseName, keys) => keys.map((key) => ({ key, value: readValue(getPath(databaseName, key)) })),
    async setValues (databaseName, entries) {
      if (disk.state.freeBytes === 0) throw createNativeError('AsyncStorageError', 'database or disk is full')
      for (const { key, value } of entries) fs.writeFileSync(getPath(databaseName, key), value)
      return entries
    },
    async removeValues (databaseName, keys) {
      for (const key of keys) fs.rmSync(getPath(databaseName, key), { force: true })
    }
  })
}
