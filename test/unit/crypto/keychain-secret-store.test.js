import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createKeychainSecretStore } from '#platform/keychain/keychain-secret-store.js'

function createFakeKeychain () {
  const items = new Map()
  return {
    items,
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    async setGenericPassword (username, password, options) {
      items.set(options.service, { username, password, ...options })
      return options
    }
  }
}

test('each secret is its own item, bound to this device', async () => {
  const keychain = createFakeKeychain()
  const secretStore = createKeychainSecretStore({ keychain })
  await secretStore.setSecret('first', 'a')
  await secretStore.setSecret('second', 'b')

  assert.deepEqual(await Promise.all(['first', 'second', 'third'].map(secretStore.getSecret)), ['a', 'b', null])
  assert.match(keychain.items.get('app.tallycut.first').accessible, /ThisDeviceOnly$/)
})

test('a keychain failure rejects, and never reads as an absent secret', async () => {
  const secretStore = createKeychainSecretStore({
    keychain: {
      ...createFakeKeychain(),
      getGenericPassword: () => Promise.reject(new Error('errSecInteractionNotAllowed')),
      setGenericPassword: async () => false
    }
  })

  await assert.rejects(secretStore.getSecret('first'), { code: 'devices/keychain-unavailable' })
  await assert.rejects(secretStore.setSecret('first', 'a'), { code: 'devices/keychain-unavailable' })
})
