// The vault's phone adapters, with their libraries, on the native fakes.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createKeychainBiometrics } from '#platform/keychain/keychain-biometrics.js'
import { KEYSTORE_MODULE } from '#platform/keychain/keystore-module.js'
import { createAdapterPhone } from '#test/support/adapter-phone.js'

function createAdapter (context, options) {
  const phone = createAdapterPhone(context, options)
  const biometrics = createKeychainBiometrics({
    keychain: phone.loadLibrary('react-native-keychain'),
    keystoreModule: phone.loadNativeModule(KEYSTORE_MODULE),
    Platform: phone.reactNative.Platform
  })
  return { ...phone, biometrics, getItem: () => phone.keystore.keychainItems.get('app.tallycut.vault') }
}

for (const [platform, apiLevel, expectedAccessControl] of [
  ['ios', 26, 'BiometryAnyOrDevicePasscode'], ['android', 34, 'BiometryAnyOrDevicePasscode'],
  ['android', 29, 'BiometryAny']
]) {
  test(`on ${platform} ${apiLevel} the secret needs this device and ${expectedAccessControl}`, async (context) => {
    const { biometrics, getItem } = createAdapter(context, { platform, apiLevel })
    assert.deepEqual([await biometrics.hasSecret(), await biometrics.readSecret()], [false, null])
    await biometrics.replaceSecret('secret')
    assert.deepEqual([await biometrics.hasSecret(), await biometrics.readSecret()], [true, 'secret'])
    const { accessControl, accessible, storage } = getItem()
    assert.deepEqual([accessControl, accessible, storage],
      [expectedAccessControl, 'AccessibleWhenUnlockedThisDeviceOnly', 'KeystoreAESGCM'])
  })
}

test('only a destroyed key reads as absent, so a failed prompt never replaces the secret', async (context) => {
  const { biometrics, keystore, getItem } = createAdapter(context, { platform: 'android' })
  await biometrics.replaceSecret('secret')
  function readSecret (promptErrorCode) {
    keystore.state.promptErrorCode = promptErrorCode
    return biometrics.readSecret()
  }

  await assert.rejects(readSecret('E_AUTH_CANCELED'), { code: 'biometrics/cancelled' })
  await assert.rejects(readSecret('E_PASSCODE_NOT_SET'), { code: 'biometrics/not-enrolled' })
  for (const code of ['E_AUTH_ERROR', 'E_BIOMETRIC_LOCKOUT', 'E_INTERNAL_ERROR', 'E_STORAGE_ACCESS_ERROR']) {
    await assert.rejects(readSecret(code), { code: 'biometrics/failed' })
  }
  assert.equal(await readSecret('E_AUTH_INVALIDATED'), null)
  getItem().keyState = 'replaced'
  assert.equal(await readSecret(null), null)
})

test('on Android, an item that outlived its key is absent, and the library never reads it', async (context) => {
  const { biometrics, keystore, getItem } = createAdapter(context, { platform: 'android' })
  await biometrics.replaceSecret('secret')
  keystore.removeScreenLock()
  keystore.state.hasScreenLock = true
  assert.deepEqual([await biometrics.hasSecret(), await biometrics.readSecret()], [false, null])
  assert.equal(getItem().keyState, 'destroyed')
})

test('without a screen lock the secret is neither read nor replaced', async (context) => {
  const { biometrics, keystore, getItem } = createAdapter(context, { platform: 'ios' })
  await biometrics.replaceSecret('secret')
  keystore.removeScreenLock()
  await assert.rejects(biometrics.readSecret(), { code: 'biometrics/not-enrolled' })
  await assert.rejects(biometrics.replaceSecret('other'), { code: 'biometrics/not-enrolled' })
  assert.deepEqual([await biometrics.hasSecret(), getItem().password], [false, 'secret'])
})
