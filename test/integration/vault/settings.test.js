import assert from 'node:assert/strict'
import { test } from 'node:test'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { selectVault, selectVaultSettings } from '#core/library/vault/vault-slice.js'
import { createSoloRig } from '#test/support/recording-rig.js'

import { assertLocked, assertOnlyCiphertext, createVaultRig, getAppMediaStore } from './vault-fixtures.js'

const KEY = 'vault-settings'
const PROBLEM_CODE = 'vault/settings-unreadable'

const changeText = (convertText) => ({ items }) => items.set(KEY, convertText(items.get(KEY)))

function failNextRead (keyValueStore) {
  const { getItem } = keyValueStore
  let hasFailed = false
  keyValueStore.getItem = async (key) => {
    if (key !== KEY || hasFailed) return getItem(key)
    hasFailed = true
    throw new Error('database is locked')
  }
}

for (const [faultName, injectFault, isKeyKept] of [
  ['a bad isEnabled', changeText((text) => text.replace('true', '0')), true],
  ['a bad publicKey', changeText((text) => text.replace(/[0-9a-f]{64}/, 'bad')), false],
  ['damaged JSON', changeText((text) => text.slice(0, 30)), false],
  ['a newer formatVersion', changeText((text) => text.replace('"formatVersion":1', '"formatVersion":2')), false],
  ['one failed read', failNextRead, true]
]) {
  test(`after ${faultName} the vault stays on, warns, and is whole again after an unlock`, async (context) => {
    const { time, device, enterCameraRole, recordTake, capturePhoto } = await createVaultRig(context)
    const { publicKey } = device.select(selectVaultSettings)
    const items = [await capturePhoto()]
    injectFault(device.services.keyValueStore)
    await device.restartApp()
    assert.deepEqual(device.listShownNoticeCodes(), [PROBLEM_CODE])

    await enterCameraRole()
    items.push(await recordTake(3000), await capturePhoto())
    assert.deepEqual(device.services.photoLibrary.files, [])
    assert.equal(device.select(selectVault).settingsProblem.code, PROBLEM_CODE)
    for (const { path } of items) await assertLocked(getAppMediaStore(device).get(path))

    await device.controllers.vault.unlockVault()
    await time.advanceClock(1000)
    await assertOnlyCiphertext(device, 3)
    for (const { path, sizeBytes } of items) assert.equal((await getAppMediaStore(device).get(path)).length, sizeBytes)
    assert.equal(device.select(selectVault).settingsProblem, null)

    await device.restartApp()
    const settings = device.select(selectVaultSettings)
    assert.deepEqual([settings.isEnabled, settings.publicKey === publicKey], [true, isKeyKept])
    assert.deepEqual(device.listShownNoticeCodes(), [])
  })
}

test('a vault that was never on is on after one failed read, and off again after the unlock', async (context) => {
  const { time, device, enterCameraRole, recordTake } = await createSoloRig(context)
  failNextRead(device.services.keyValueStore)
  await device.restartApp()
  await enterCameraRole()
  await recordTake(3000)
  await device.controllers.vault.unlockVault()
  await time.advanceClock(1000)
  await assertOnlyCiphertext(device, 1)
  assert.equal(device.select(selectVaultSettings).isEnabled, false)
})

test('a key that was destroyed while its settings could not be read encrypts nothing', async (context) => {
  const { time, device, enterCameraRole, capturePhoto } = await createVaultRig(context)
  failNextRead(device.services.keyValueStore)
  device.services.biometrics.state.secret = null
  await device.restartApp()
  await enterCameraRole()
  const { path, sizeBytes } = await capturePhoto()
  // A slow check of the old key would leave time to encrypt to it.
  const { clock, encryptedStore } = device.services
  const { getItem } = encryptedStore
  const getItemSlowly = (key) => waitForDelay(clock, 100).then(() => getItem(key))
  context.mock.method(encryptedStore, 'getItem', getItemSlowly, { times: 1 })
  await time.advanceUntilSettled(device.controllers.vault.unlockVault())
  await time.advanceClock(1000)
  await assertOnlyCiphertext(device, 1)
  assert.equal((await getAppMediaStore(device).get(path)).length, sizeBytes)
})
