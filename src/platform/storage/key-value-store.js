// The `keyValueStore` service on async storage, which is SQLite on both platforms.

import { AppError } from '#core/foundation/common/app-error.js'

export function createKeyValueStore ({ asyncStorage }) {
  const convertWriteError = (key) => (error) => {
    // The library passes on the text of SQLITE_FULL ("database or disk is full") but not its code.
    const code = /disk is full/i.test(error.message) ? 'storage/full' : 'storage/write-failed'
    throw new AppError(code, `key ${key}: ${error.message}`, { cause: error })
  }

  return {
    getItem: (key) => asyncStorage.getItem(key),
    getItems: (keys) => asyncStorage.getMany(keys).then((values) => keys.map((key) => values[key] ?? null)),
    getAllKeys: () => asyncStorage.getAllKeys(),
    setItem: (key, value) => asyncStorage.setItem(key, value).catch(convertWriteError(key)),
    removeItem: (key) => asyncStorage.removeItem(key).catch(convertWriteError(key))
  }
}
