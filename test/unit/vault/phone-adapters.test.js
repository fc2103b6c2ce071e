// The vault's phone adapters, on stand-ins written from the libraries' source.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createKeychainBiometrics } from '#platform/keychain/keychain-biometrics.js'
import { removeTemporaryFiles } from '#platform/storage/temporary-files.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'

const KEYCHAIN_ENUMS = {
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  ACCESS_CONTROL: { BIOMETRY_ANY: 'BiometryAny', BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode' },
  STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM' },
  ERROR_CODE: Object.fromEntries(['AUTH_CANCELED', 'AUTH_INVALIDATED', 'BIOMETRIC_NOT_ENROLLED', 'PASSCODE_NOT_SET']
    .map((name) => [name, `E_${name}`]))
}

function createAdapter (overrides, Platform = { OS: 'ios', Version: '18.0' }) {
  const items = new Map()
  const keychain = {
    ...KEYCHAIN_ENUMS,
    isPasscodeAuthAvailable: async () => Platform.Version !== 29,
    getSupportedBiometryType: async () => 'Fingerprint',
    hasGenericPassword: async ({ service }) => items.has(service),
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    resetGenericPassword: async ({ service }) => items.delete(service),
    setGenericPassword: async (username, password, options) => items.set(options.service, { password, hasKey: true, ...options }),
    ...overrides
  }
  const keystoreModule = Platform.OS === 'android' ? { isKeyValid: async (alias) => items.get(alias)?.hasKey === true } : null
  return { items, biometrics: createKeychainBiometrics({ keychain, keystoreModule, Platform }) }
}

for (const [OS, Version, expectedAccessControl] of [
  ['ios', '18.0', 'BiometryAnyOrDevicePasscode'], ['android', 34, 'BiometryAnyOrDevicePasscode'], ['android', 29, 'BiometryAny']
]) {
  test(`on ${OS} ${Version} the secret is bound to this device and to ${expectedAccessControl}`, async () => {
    const { items, biometrics } = createAdapter({}, { OS, Version })
    assert.deepEqual([await biometrics.hasSecret(), await biometrics.readSecret()], [false, null])
    await biometrics.replaceSecret('secret')
    assert.deepEqual([await biometrics.hasSecret(), await biometrics.readSecret()], [true, 'secret'])
    const [{ accessControl, accessible, storage }] = items.values()
    assert.deepEqual([accessControl, accessible, storage],
      [expectedAccessControl, 'AccessibleWhenUnlockedThisDeviceOnly', 'KeystoreAESGCM'])
  })
}

test('only a destroyed key reads as absent, so a failed prompt never replaces the secret', async () => {
  const readSecret = (code, message) => createAdapter({
    getGenericPassword: () => Promise.reject(Object.assign(new Error(message), { code }))
  }).biometrics.readSecret()
  assert.equal(await readSecret('E_AUTH_INVALIDATED'), null)
  assert.equal(await readSecret('E_INTERNAL_ERROR', 'Decryption failed: Authentication tag verification failed.'), null)
  await assert.rejects(readSecret('E_AUTH_CANCELED'), { code: 'biometrics/cancelled' })
  await assert.rejects(readSecret('E_PASSCODE_NOT_SET'), { code: 'biometrics/not-enrolled' })
  for (const code of ['E_AUTH_ERROR', 'E_BIOMETRIC_LOCKOUT', 'E_INTERNAL_ERROR', 'E_STORAGE_ACCESS_ERROR']) {
    await assert.rejects(readSecret(code), { code: 'biometrics/failed' })
  }
})

test('on Android, an item that outlived its key is absent, and the library never reads it', async () => {
  const { items, biometrics } = createAdapter({ getGenericPassword: assert.fail }, { OS: 'android', Version: 34 })
  await biometrics.replaceSecret('secret')
  items.get('app.tallycut.vault').hasKey = false
  assert.deepEqual([await biometrics.hasSecret(), await biometrics.readSecret()], [false, null])
})

test('without a screen lock the secret is neither read nor replaced', async () => {
  const { items, biometrics } = createAdapter({ isPasscodeAuthAvailable: async () => false })
  items.set('app.tallycut.vault', { password: 'secret' })
  await assert.rejects(biometrics.readSecret(), { code: 'biometrics/not-enrolled' })
  await assert.rejects(biometrics.replaceSecret('other'), { code: 'biometrics/not-enrolled' })
  assert.deepEqual([await biometrics.hasSecret(), [...items.values()]], [false, [{ password: 'secret' }]])
})

test('a launch removes the temporary photos and the staged share, and nothing else', async () => {
  const uuid = '3F2504E0-4F89-41D3-9A0C-0305E82C3301'
  const photoNames = [`${uuid}.heic`, `${uuid}.jpeg`, `${uuid}.jpg`, `${uuid}.dng`, 'VisionCamera_1.jpg', 'nitro_image_2.jpg']
  const names = ['VisionCamera_busy.jpg', ...photoNames, 'http-cache']
  const locations = new Set([...names.map((name) => `/tmp/${name}`), '/cache/outgoing'])
  const logger = createFakeLogger()
  const fileSystem = {
    TemporaryDirectoryPath: '/tmp',
    CachesDirectoryPath: '/cache',
    readDir: async (directory) => names.map((name) => ({ name, path: `${directory}/${name}` })),
    exists: async (location) => locations.has(location),
    unlink: async (location) => location.includes('busy') ? assert.fail('EBUSY') : locations.delete(location)
  }
  await removeTemporaryFiles({ fileSystem, logger })
  assert.deepEqual([[...locations], logger.warnings.length], [['/tmp/VisionCamera_busy.jpg', '/tmp/http-cache'], 1])
})
