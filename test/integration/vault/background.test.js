// Android's file picker is another activity, so the app is in the background while it saves a file.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { selectIsVaultUnlocked } from '#core/library/vault/vault-slice.js'
import { createRecordingRig } from '#test/support/recording-rig.js'

import { assertOnlyCiphertext, createVaultRig, listMediaPaths } from './vault-fixtures.js'

for (const [caseName, pickerDurationMs, returnDelayMs, isExpectedUnlocked] of [
  ['stays unlocked if the user returns', 20_000, 100, true],
  ['locks if the user does not return', 20_000, 5000, false],
  ['locks if the picker is abandoned', 301_000, 100, false]
]) {
  test(`Save to Files leaves no plaintext export, and the vault ${caseName}`, async (context) => {
    const { time, host, recordTake, waitUntilReady } =
      await createRecordingRig(context, { hostRole: 'lead', host: { platform: 'android' }, cameras: [] })
    const { exporter, vault } = host.controllers
    const { clock, documentPicker, system } = host.services
    const { saveFile } = documentPicker
    documentPicker.saveFile = (file) => {
      system.setForeground(false)
      clock.scheduleTimeout(() => system.setForeground(true), pickerDurationMs + returnDelayMs)
      return waitForDelay(clock, pickerDurationMs).then(() => saveFile(file))
    }
    await vault.setEnabled(true)
    await recordTake(2000)
    const take = await waitUntilReady()
    host.controllers.membership.leaveRole()
    await vault.unlockVault()
    await time.advanceUntilSettled(exporter.startExport(take.id))
    await time.advanceClock(100)
    await assertOnlyCiphertext(host, 3)

    exporter.saveToFiles()
    await time.advanceClock(10_000)
    assert.ok(host.select(selectIsVaultUnlocked))
    await time.advanceClock(pickerDurationMs)
    assert.deepEqual([documentPicker.files.length, host.select(selectIsVaultUnlocked)], [1, isExpectedUnlocked])
    await assertOnlyCiphertext(host, 3)
  })
}

async function recordUnlockedTake (context) {
  const { time, host, recordTake, waitUntilReady } =
    await createRecordingRig(context, { hostRole: 'lead', cameras: [] })
  const { exporter, vault } = host.controllers
  await vault.setEnabled(true)
  await recordTake(2000)
  const take = await waitUntilReady()
  host.controllers.membership.leaveRole()
  await vault.unlockVault()
  return { time, host, exporter, vault, take }
}

for (const [stepName, isPlanPrepared] of [['reads its levels', false], ['decrypts its sources', true]]) {
  test(`a vault export that is locked while it ${stepName} continues after the unlock`, async (context) => {
    const { time, host, exporter, vault, take } = await recordUnlockedTake(context)
    const { clock, mediaStore, system } = host.services
    if (isPlanPrepared) await time.advanceUntilSettled(exporter.startExport(take.id))
    await time.advanceClock(100)
    const { readRange } = mediaStore
    const { mock } = context.mock.method(mediaStore, 'readRange', (...args) =>
      waitForDelay(clock, 100).then(() => readRange(...args)))
    const completion = exporter.startExport(take.id)
    await time.advanceUntil(() => mock.callCount() > 0)
    for (const isInForeground of [false, true]) {
      system.setForeground(isInForeground)
      await time.advanceClock(5000)
    }
    const { status, pauseReason } = host.getState().export
    assert.deepEqual([status, pauseReason], ['rendering', 'locked'])
    assert.deepEqual((await listMediaPaths(host)).filter((path) => !path.endsWith('.vault')), [])
    await vault.unlockVault()
    await time.advanceUntilSettled(completion)
    assert.equal(host.getState().export.status, 'finished')
  })
}

test('a vault export paused in the background leaves no plaintext, and continues after the unlock', async (context) => {
  const { time, host, exporter, vault, take } = await recordUnlockedTake(context)
  const completion = exporter.startExport(take.id)
  await time.advanceUntil(() => host.getState().export.fraction > 0)
  for (const isInForeground of [false, true]) {
    host.services.system.setForeground(isInForeground)
    await time.advanceClock(5000)
    const { pauseReason, fraction } = host.getState().export
    assert.deepEqual([pauseReason, fraction], ['locked', 0.25])
    await assertOnlyCiphertext(host, 3)
  }
  await vault.unlockVault()
  await time.advanceUntilSettled(completion)
  assert.equal(host.getState().export.status, 'finished')
  assert.deepEqual(host.services.transcoder.encodedPartKeys, ['1', '2', '3', '4'])
  assert.deepEqual(await host.services.mediaStore.list('exports/cache'), [])
})

test('the app switcher is blank from an unlock or a shown code until the app returns, locked', async (context) => {
  const { device } = await createVaultRig(context)
  const { system } = device.services
  for (const actionName of ['showRecoveryCode', 'unlockVault']) {
    await device.controllers.vault[actionName]()
    system.setForeground(false)
    assert.deepEqual([system.state.isScreenPrivate, device.select(selectIsVaultUnlocked)], [true, false])
    system.setForeground(true)
    assert.equal(system.state.isScreenPrivate, false)
  }
})
