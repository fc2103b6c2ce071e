// Each phone's IndexedDB database: everything that survives a restart of its app or a reload of the page.

import { deleteDB, openDB } from 'idb'

import { AppError } from '#core/foundation/common/app-error.js'

const STORE_NAMES = ['items', 'secrets', 'mediaChunks', 'photoLibrary']

const getDatabaseName = (phoneNumber) => `tallycut-phone-${phoneNumber}`

export function openPhoneDatabase (phoneNumber) {
  return openDB(getDatabaseName(phoneNumber), 1, {
    upgrade: (database) => STORE_NAMES.forEach((name) => database.createObjectStore(name)),
    blocking: (currentVersion, blockedVersion, event) => event.target.close()
  })
}

export const deletePhoneDatabase = (phoneNumber) => deleteDB(getDatabaseName(phoneNumber))

/** Throws the `storage/*` error for a failed IndexedDB write. */
export function throwWriteError (error) {
  const code = error?.name === 'QuotaExceededError' ? 'storage/full' : 'storage/write-failed'
  throw new AppError(code, `IndexedDB write failed with ${error?.name}`, { cause: error })
}
