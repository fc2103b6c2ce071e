// The `keyValueStore`, `secretStore` and `encryptedStore` services on the phone's database.

import { throwWriteError } from './phone-database.js'

export const createKeyValueStore = ({ database }) => ({
  getItem: async (key) => await database.get('items', key) ?? null,
  async getItems (keys) {
    const { store } = database.transaction('items')
    return Promise.all(keys.map(async (key) => await store.get(key) ?? null))
  },
  async setItem (key, value) { await database.put('items', value, key).catch(throwWriteError) },
  removeItem: (key) => database.delete('items', key).catch(throwWriteError),
  getAllKeys: () => database.getAllKeys('items')
})

export const createSecretStore = ({ database }) => ({
  getSecret: async (name) => await database.get('secrets', name) ?? null,
  async setSecret (name, value) { await database.put('secrets', value, name) }
})

export function createEncryptedStore ({ database }) {
  const { getSecret, setSecret } = createSecretStore({ database })
  return {
    getItem: (key) => getSecret(`encrypted/${key}`),
    setItem: (key, value) => setSecret(`encrypted/${key}`, value)
  }
}
