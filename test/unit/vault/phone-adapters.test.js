// The vault's phone adapters, with their libraries, on the native fakes.

import assert from 'node:assert/strict'
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'

import { createKeychainBiometrics } from '#platform/keychain/keychain-biometrics.js'
import { KEYSTORE_MODULE } from '#platform/keychain/keystore-module.js'
import { getStagingDirectory, removeTemporaryFiles } from '#platform/storage/temporary-files.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'
import { createAdapterPhone } from '#test/support/adapter-rig.js'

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

test('a launch removes the temporary photos and the staged share, and nothing else', async (context) => {
  const { loadLibrary, temporaryDirectory } = createAdapterPhone(context, { platform: 'ios' })
  const library = loadLibrary('@dr.pogodin/react-native-fs')
  const uuid = '3F2504E0-4F89-41D3-9A0C-0305E82C3301'
  const photoNames = [
    `${uuid}.heic`, `${uuid}.jpeg`, `${uuid}.jpg`, `${uuid}.dng`, 'VisionCamera_1.jpg', 'nitro_image_2.jpg'
  ]
  const keptNames = ['VisionCamera_busy.jpg', 'http-cache']
  for (const name of [...photoNames, ...keptNames]) writeFileSync(join(temporaryDirectory, name), '')
  mkdirSync(getStagingDirectory(library))
  const logger = createFakeLogger()
  const unlink = async (location) => location.includes('busy') ? assert.fail('EBUSY') : library.unlink(location)

  await removeTemporaryFiles({ fileSystem: { ...library, unlink }, logger })
  assert.deepEqual(readdirSync(temporaryDirectory).sort(), keptNames)
  assert.deepEqual([existsSync(getStagingDirectory(library)), logger.warnings.length], [false, 1])
})
