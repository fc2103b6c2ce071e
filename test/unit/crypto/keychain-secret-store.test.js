import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createKeychainSecretStore } from '#platform/keychain/keychain-secret-store.js'
import { createAdapterPhone, PLATFORMS } from '#test/support/adapter-phone.js'

function createAdapter (context, platform, overrides) {
  const { keystore, loadLibrary } = createAdapterPhone(context, { platform })
  const keychain = { ...loadLibrary('react-native-keychain'), ...overrides }
  return { keystore, secretStore: createKeychainSecretStore({ keychain }) }
}

for (const platform of PLATFORMS) {
  test(`${platform}: each secret is its own item, bound to this device and read without a prompt`, async (context) => {
    const { keystore, secretStore } = createAdapter(context, platform)
    await secretStore.setSecret('first', 'a')
    await secretStore.setSecret('second', 'b')

    assert.deepEqual(await Promise.all(['first', 'second', 'third'].map(secretStore.getSecret)), ['a', 'b', null])
    assert.match(keystore.keychainItems.get('app.tallycut.first').accessible, /ThisDeviceOnly$/)
    assert.equal(keystore.state.promptCount, 0)
  })

  test(`${platform}: a keychain failure rejects, and never reads as an absent secret`, async (context) => {
    const { keystore, secretStore } = createAdapter(context, platform)
    await secretStore.setSecret('first', 'a')
    keystore.state.isUnavailable = true

    await assert.rejects(secretStore.getSecret('first'), { code: 'devices/keychain-unavailable' })
    await assert.rejects(secretStore.setSecret('first', 'b'), { code: 'devices/keychain-unavailable' })
  })
}

test('a write that resolves with false rejects', async (context) => {
  const { secretStore } = createAdapter(context, 'ios', { setGenericPassword: async () => false })
  await assert.rejects(secretStore.setSecret('first', 'a'), { code: 'devices/keychain-unavailable' })
})
