// The `encryptedStore` service on react-native-encrypted-storage. It does not expose the library's `clear`, which on
// iOS deletes every keychain item of the app.

import { AppError } from '#core/foundation/common/app-error.js'

const convertError = (key) => (error) => {
  throw new AppError('storage/encrypted-unavailable', `key ${key}: ${error.message}`, { cause: error })
}

/** @returns {import('#core/foundation/services/encrypted-store.js').EncryptedStore} */
export const createEncryptedStore = ({ encryptedStorage }) => ({
  // On iOS an absent item resolves to undefined.
  getItem: async (key) => await encryptedStorage.getItem(key).catch(convertError(key)) ?? null,
  async setItem (key, value) { await encryptedStorage.setItem(key, value).catch(convertError(key)) }
})
