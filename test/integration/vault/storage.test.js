import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectMinutesLeft } from '#core/capture/camera/camera-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { computeEncryptedBytes } from '#core/library/vault/encrypted-file.js'
import { readFakeMedia } from '#test/fakes/fake-media-file.js'
import { listRecordings } from '#test/support/recording-rig.js'

import { assertOnlyCiphertext, createVaultRig, getAppMediaStore, listMediaPaths } from './vault-fixtures.js'
import { createKillScheduler } from './write-kills.js'

async function assertPlayable (device, { path, durationMs }) {
  await device.controllers.vault.unlockVault()
  const { durationUs } = await readFakeMedia(getAppMediaStore(device), path)
  assert.equal(Math.round(durationUs / 1000), Math.round(durationMs))
}

test('a power loss at any write from the stop through a share leaves every item and no plaintext', async (context) => {
  let writeIndex = 0
  for (let wasKilled = true; wasKilled; writeIndex++) {
    const { time, device } = await createVaultRig(context)
    const scheduleKill = createKillScheduler(device)
    await device.controllers.vault.unlockVault()
    await device.controllers.session.startTake()
    await time.advanceClock(2900)
    scheduleKill(writeIndex)
    device.controllers.session.stopTake()
    await time.advanceClock(500)
    device.controllers.recordings.shareRecording(listRecordings(device)[0].id)
    await time.advanceClock(10)
    wasKilled = !device.isRunning()
    scheduleKill(Infinity)
    await device.restartApp()
    // A take whose stop was not stored resumes in a second clip.
    await time.advanceClock(1500)
    await device.controllers.session.stopTake()
    await time.advanceClock(500)

    const [recording] = listRecordings(device)
    assert.ok(recording.durationMs >= 2000, `writeIndex ${writeIndex} left durationMs ${recording.durationMs}`)
    await assertOnlyCiphertext(device, listRecordings(device).length)
    await assertPlayable(device, recording)
  }
  assert.ok(writeIndex > 12, `only ${writeIndex} writes were tried`)
})

test('an encrypted copy survives a drive that lost its rename but kept the plaintext’s removal', async (context) => {
  const { device, recordTake } = await createVaultRig(context)
  const recording = await recordTake(2000)
  await device.services.mediaStore.move(`${recording.path}.vault`, `${recording.path}.vault.part`)
  await device.restartApp()
  await assertPlayable(device, recording)
})

test('a tampered file is reported as a damaged source, and leaves no working copy', async (context) => {
  const { device, recordTake } = await createVaultRig(context)
  const { path } = await recordTake(2000)
  const bytes = await device.services.mediaStore.get(`${path}.vault`)
  await device.services.mediaStore.put(`${path}.vault`, bytes.with(-1, bytes.at(-1) ^ 1))
  await device.controllers.vault.unlockVault()
  await assert.rejects(getAppMediaStore(device).openUri(path), { code: 'vault/damaged' })
  await assert.rejects(device.runtime.services.transcoder.probeMedia(path), {
    code: 'transcoder/damaged-source', params: { path }
  })
  await assertOnlyCiphertext(device, 1)
})

test('free space and minutes left reserve space for the encrypted copy of a rolling take', async (context) => {
  const { time, device } = await createVaultRig(context)
  const vaultMinutes = device.select(selectMinutesLeft)
  await device.controllers.session.startTake()
  await time.advanceClock(5000)
  const { mediaStore } = device.services
  const reserveBytes = await mediaStore.freeBytes() - await getAppMediaStore(device).freeBytes()
  assert.equal(reserveBytes, computeEncryptedBytes(await mediaStore.getSizeBytes(listRecordings(device)[0].path)))
  await device.controllers.vault.setEnabled(false)
  assert.equal(device.select(selectMinutesLeft), vaultMinutes)

  await device.controllers.session.stopTake()
  await time.advanceClock(3000)
  assert.equal(vaultMinutes, Math.floor(device.select(selectMinutesLeft) / 2))
})

test('a failed encryption keeps the take, is reported once and is retried', async (context) => {
  const { time, device, recordTake } = await createVaultRig(context)
  const { mediaStore } = device.services
  const { flush } = mediaStore
  mediaStore.flush = (path) =>
    path.endsWith('.part') ? Promise.reject(new AppError('storage/write-failed', 'scripted failure')) : flush(path)
  const recording = await recordTake(2000)
  await time.advanceClock(5000)
  mediaStore.flush = flush
  mediaStore.setFreeBytes(recording.sizeBytes)
  await time.advanceClock(10_000)
  assert.deepEqual(device.listShownNoticeCodes(), ['vault/not-encrypted', 'vault/not-encrypted'])
  assert.equal(device.getState().vault.problem.params.reason, 'vault/no-space')
  assert.deepEqual(await listMediaPaths(device), [recording.path])

  mediaStore.setFreeBytes(1e9)
  await time.advanceClock(60_000)
  await assertOnlyCiphertext(device, 1)
  assert.equal(device.getState().vault.problem, null)
})

test('a take on a pulled drive is repaired and encrypted when the drive returns', async (context) => {
  const prepareDevice = ({ services }) => services.mediaStore.setDriveMounted(true)
  const { time, device } = await createVaultRig(context, { prepareDevice })
  await time.advanceUntilSettled(device.controllers.camera.updateSettings({ destination: 'ssd' }))
  await device.controllers.session.startTake()
  await time.advanceClock(4000)
  for (const isMounted of [false, true]) {
    device.services.mediaStore.setDriveMounted(isMounted)
    await time.advanceClock(4000)
  }
  const [recording] = listRecordings(device)
  assert.deepEqual(await listMediaPaths(device, ['ssd']), [`${recording.path}.vault`])
  await assertPlayable(device, recording)
})
