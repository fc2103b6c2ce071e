import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createInstallIdLoader } from '#core/device/entitlement/install-id.js'
import { createEncryptedStore } from '#platform/storage/encrypted-store.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createAdapterPhone, PLATFORMS } from '#test/support/adapter-phone.js'

function createAdapter (context, platform) {
  const { keystore, loadLibrary } = createAdapterPhone(context, { platform })
  const encryptedStorage = loadLibrary('react-native-encrypted-storage').default
  return { keystore, encryptedStore: createEncryptedStore({ encryptedStorage }) }
}

for (const platform of PLATFORMS) {
  test(`${platform}: a stored item reads back, and an absent one reads as null`, async (context) => {
    const { encryptedStore } = createAdapter(context, platform)
    await encryptedStore.setItem('first', 'a')

    assert.deepEqual(await Promise.all(['first', 'second'].map(encryptedStore.getItem)), ['a', null])
  })

  test(`${platform}: a keystore failure rejects, and the install id is the same afterwards`, async (context) => {
    const { keystore, encryptedStore } = createAdapter(context, platform)
    const loadInstallId = createInstallIdLoader({ crypto: createNodeCrypto(), encryptedStore })
    const installId = await loadInstallId()

    keystore.state.isUnavailable = true
    for (const access of [encryptedStore.getItem, encryptedStore.setItem, loadInstallId]) {
      await assert.rejects(access('first', 'a'), { code: 'storage/encrypted-unavailable' })
    }
    keystore.state.isUnavailable = false
    assert.equal(await loadInstallId(), installId)
  })
}
