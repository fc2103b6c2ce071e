import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatCode } from '#core/foundation/common/base32-code.js'
import { WRITE_DELAY_MS } from '#core/foundation/logging/log-store.js'
import { selectVault } from '#core/library/vault/vault-slice.js'
import { createRecordingRig, listRecordings } from '#test/support/recording-rig.js'
import { addFixtureDevice, readPhoneFixture } from '#test/support/stored-fixtures.js'
import { createCheckedRig } from '#test/support/test-rig.js'

import { assertOnlyCiphertext, createVaultRig, getAppMediaStore } from './vault-fixtures.js'

const ISSUED_CODE = 'vault/recovery-code-issued'

const destroySecret = (device) => {
  device.controllers.vault.lockVault()
  device.services.biometrics.state.secret = null
}
const readFile = (device, { path }) => getAppMediaStore(device).get(path)

async function assertRestorable (device, codeText, items) {
  destroySecret(device)
  await device.restartApp()
  assert.deepEqual(await device.controllers.vault.restoreVault(codeText), { isRestored: true, problem: null })
  for (const item of items) assert.ok((await readFile(device, item)).length > 0)
}

test('one code restores every item after each removal of the screen lock, however it is typed', async (context) => {
  const { device, capturePhoto, enterCameraRole } = await createVaultRig(context)
  const code = device.controllers.vault.getRecoveryCode()
  const items = []
  for (const codeText of [
    formatCode(code), ` ${formatCode(code, ' – ').toLowerCase().replace(/0/g, 'o').replace(/1/g, 'l')}\n`
  ]) {
    items.push(await capturePhoto())
    destroySecret(device)
    items.push(await capturePhoto())
    await assertOnlyCiphertext(device, items.length)
    await assertRestorable(device, codeText, items)
    assert.deepEqual(device.listShownNoticeCodes(), [])
    await enterCameraRole()
  }
  await device.restartApp()
  await device.controllers.vault.unlockVault()
  for (const item of items) assert.equal((await readFile(device, item)).length, item.sizeBytes)
})

test('the old code stays valid after an unlock replaces the key, and then both codes restore all', async (context) => {
  const { device, capturePhoto } = await createVaultRig(context)
  const { vault } = device.controllers
  const [codes, items] = [[vault.getRecoveryCode()], [await capturePhoto()]]
  destroySecret(device)
  await vault.unlockVault()
  await assert.rejects(readFile(device, items[0]), { code: 'vault/key-lost' })
  codes.push(vault.getRecoveryCode())
  items.push(await capturePhoto())
  assert.notEqual(codes[0], codes[1])
  assert.ok(device.listNoticeCodes().includes('vault/key-lost'))
  await vault.restoreVault(codes[0])
  assert.equal(device.listNoticeCodes().includes('vault/key-lost'), false)
  for (const code of codes) await assertRestorable(device, code, items)
})

test('a wrong code shows no prompt, and the right one does not replace the prompt', async (context) => {
  const { device } = await createVaultRig(context)
  const { vault } = device.controllers
  const { state } = device.services.biometrics
  const code = vault.getRecoveryCode()
  for (const [codeText, expectedCode] of [
    ['', 'vault/malformed-code'], [`${code}A`, 'vault/malformed-code'], ['A'.repeat(24), 'vault/wrong-code']
  ]) {
    assert.equal((await vault.restoreVault(codeText)).problem.code, expectedCode)
    assert.equal((await vault.confirmRecoveryCode(codeText)).problem.code, expectedCode)
  }
  assert.equal(state.promptCount, 1)
  state.answer = 'cancel'
  assert.deepEqual([(await vault.restoreVault(code)).isRestored, device.select(selectVault).isUnlocked], [false, false])
})

test('the code is hidden in the background, shown again after a prompt, and stays confirmed', async (context) => {
  const { device } = await createVaultRig(context)
  const { vault } = device.controllers
  const code = vault.getRecoveryCode()
  for (const isInForeground of [false, true]) device.services.system.setForeground(isInForeground)
  assert.deepEqual([vault.getRecoveryCode(), device.select(selectVault).recoveryStatus], [null, 'unconfirmed'])
  await vault.showRecoveryCode()
  assert.equal(vault.getRecoveryCode(), code)
  await vault.confirmRecoveryCode(code.toLowerCase())
  assert.equal(vault.getRecoveryCode(), null)
  await device.restartApp()
  assert.equal(device.select(selectVault).recoveryStatus, 'confirmed')
})

test('the code is in no log, state or store', async (context) => {
  const { time, device } = await createVaultRig(context)
  const { logger, keyValueStore, encryptedStore, secretStore, shareSheet } = device.services
  const code = device.controllers.vault.getRecoveryCode()
  const forms = [code, formatCode(code), formatCode(code, ' ')]
  for (const form of forms) logger.warn(`input ${form} was refused`, new Error(`"${form}" is invalid`))
  await time.advanceClock(WRITE_DELAY_MS)
  await device.controllers.diagnostics.shareLog()
  const stores = [keyValueStore.items, encryptedStore.items, secretStore.secrets].map((items) => [...items])
  const text = JSON.stringify([device.getState(), stores, Buffer.from(shareSheet.files[0].bytes).toString()])
  assert.match(text, /was refused/)
  assert.deepEqual(forms.filter((form) => text.includes(form)), [])
})

test('a version 1 vault gets its code at the next unlock', async (context) => {
  const fixture = readPhoneFixture('lead')
  const device = await addFixtureDevice(createCheckedRig(context), fixture, { elapsedMs: 86_400_000 })
  await device.controllers.vault.unlockVault()
  assert.ok(device.listShownNoticeCodes().includes(ISSUED_CODE))
  const items = Object.keys(fixture.plaintextSha256).map((path) => ({ path }))
  await assertRestorable(device, device.controllers.vault.getRecoveryCode(), items)
})

test('a key created without a prompt gets its prompt and its recovery code at the next unlock', async (context) => {
  const { host, camera, recordTake, waitUntilReady } = await createRecordingRig(context)
  const listSecrets = () => [...camera.services.secretStore.secrets.values()].filter((secret) => secret.length >= 32)
  const previousSecrets = listSecrets()
  await host.controllers.vault.setEnabled(true)
  await recordTake(2000)
  await waitUntilReady()
  await assertOnlyCiphertext(camera, 1)
  await camera.controllers.vault.unlockVault()
  assert.deepEqual([camera.listShownNoticeCodes(), listSecrets()], [[ISSUED_CODE], previousSecrets])
  await assertRestorable(camera, camera.controllers.vault.getRecoveryCode(), listRecordings(camera))
})
