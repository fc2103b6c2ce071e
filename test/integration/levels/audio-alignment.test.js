import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectPlayableClips, selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { buildCatalog } from '#core/library/desktop-access/catalog.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { createVaultRig } from '#test/integration/vault/vault-fixtures.js'
import { assertNear } from '#test/support/assert-near.js'
import { createEditorRig } from '#test/support/editor-rig.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { addReverberation, delayAudio, generateSpeech } from '#test/support/generated-audio.js'
import { createRecordingRig, createSoloRig } from '#test/support/recording-rig.js'

const SPEECH = generateSpeech({ seed: 1, seconds: 20, rmsDb: -30 })
const ROOM = addReverberation(SPEECH, { seed: 1 })
const OTHER_SPEECH = generateSpeech({ seed: 2, seconds: 20, rmsDb: -30 })
const DELAY_MS = 183

async function addBluetoothTake ({ device, time }, microphones, otherClips = [{ slot: 2 }]) {
  const take = buildReadyTake({ frameCount: 500, clips: [{ slot: 1, hasBluetoothMic: true }, ...otherClips] })
  for (const [index, samples] of [delayAudio(SPEECH, DELAY_MS), ...microphones].entries()) {
    await device.services.mediaStore.put(`takes/${take.id}/${index}.mp4`, Uint8Array.of(1))
    device.services.transcoder.setAudio(`takes/${take.id}/${index}.mp4`, samples)
  }
  await device.controllers.takes.createTake(take)
  await time.advanceClock(100)
  return () => device.select((state) => selectTakeById(state, take.id))
}

test('the host learns which cameras used a Bluetooth microphone', async (context) => {
  const { cameras, time, ...rig } = await createRecordingRig(context, { cameras: [{}, {}] })
  for (const [index, kind] of ['bluetooth', 'usb'].entries()) {
    cameras[index].services.camera.setExternalMicrophones([{ id: 'external', name: 'Microphone', kind }])
    cameras[index].controllers.camera.updateSettings({ micId: 'external' })
  }
  await time.advanceClock(1000)
  await rig.startTake(3000)
  await rig.stopTake()
  assert.deepEqual((await rig.waitUntilReady()).clips.map(({ hasBluetoothMic }) => hasBluetoothMic), [true, undefined])
})

test('a Bluetooth delay is corrected automatically, for the audio only, and an undo persists', async (context) => {
  const rig = await createSoloRig(context)
  const { device, time } = rig
  const getTake = await addBluetoothTake(rig, [delayAudio(ROOM, -700)], [{ slot: 2, offsetMs: 700 }])
  const getAudioLeadMs = () => selectRenderPlan(getTake()).audio.tracks[0][0].sourceStartSample / 48
  assertNear(getAudioLeadMs(), DELAY_MS, 1, 'the audio’s lead')
  assert.equal(selectRenderPlan(getTake()).video.items[0].sourceStartFrame, 0)
  assertNear(
    buildCatalog([], [getTake()]).edits[0].clipPlacements[0].audioDelayMs, DELAY_MS, 1, 'the desktop’s audioDelayMs'
  )

  const reviewCorrection = (isApplied) =>
    device.controllers.audioAlignment.reviewCorrection(getTake().id, getTake().clips[0], { isApplied })
  await reviewCorrection(false)
  await device.restartApp()
  await time.advanceClock(100)
  assert.equal(getAudioLeadMs(), 0)
  await reviewCorrection(true)
  assertNear(getAudioLeadMs(), DELAY_MS, 1, 'the restored lead')
})

test('unrelated, Bluetooth and unaligned references correct nothing, and a late camera is tried', async (context) => {
  const rig = await createSoloRig(context)
  const getTake = await addBluetoothTake(
    rig, [OTHER_SPEECH, ROOM, ROOM, ROOM], [
      { slot: 2 }, { slot: 3, hasBluetoothMic: true }, { slot: 4, isAligned: false }
    ])
  const { id, clips: [clip, reference], cameras } = getTake()
  assert.deepEqual([clip.audioDelayMs, clip.measuredAudioDelay.delayMs], [0, null])

  const lateClip = { ...reference, id: id.replace(/.$/, '9'), proxyPath: `takes/${id}/4.mp4`, levelsFileBytes: 0 }
  await rig.device.controllers.takes.writers.collection.putClip(id, { camera: cameras[1], clip: lateClip })
  await rig.time.advanceClock(100)
  const delaysMs = getTake().clips.filter(({ hasBluetoothMic }) => hasBluetoothMic)
    .map(({ audioDelayMs }) => audioDelayMs)
  assert.deepEqual(delaysMs.map(Math.round), [DELAY_MS, 0])
})

test('a vault take is corrected only once it is opened', async (context) => {
  const rig = await createVaultRig(context)
  await rig.device.controllers.vault.unlockVault()
  const getTake = await addBluetoothTake(rig, [ROOM])
  assert.equal(getTake().clips[0].measuredAudioDelay, undefined)
  await rig.time.advanceUntilSettled(rig.device.controllers.audioAlignment.correctTake(getTake().id))
  assertNear(getTake().clips[0].audioDelayMs, DELAY_MS, 1, 'audioDelayMs')
})

for (const [name, setInterrupted] of [
  ['the background', ({ system }, isInterrupted) => system.setForeground(!isInterrupted)],
  ['a call', ({ transcoder }, isInterrupted) =>
    transcoder.setError('measureLevels', isInterrupted ? new AppError('transcoder/interrupted', 'scripted') : null)]
]) {
  test(`an export has the Bluetooth correction although ${name} interrupts its measurement`, async (context) => {
    const rig = await createVaultRig(context)
    const { time, device: { controllers: { exporter, vault }, services } } = rig
    await vault.unlockVault()
    const getTake = await addBluetoothTake(rig, [ROOM])
    const completion = exporter.startExport(getTake().id)
    for (const isInterrupted of [true, false]) {
      setInterrupted(services, isInterrupted)
      await time.advanceClock(5000)
    }
    await vault.unlockVault()
    await time.advanceUntilSettled(completion)
    const { plan } = services.transcoder.calls.findLast(({ method }) => method === 'exportVideo')
    assertNear(plan.audio.tracks[0][0].sourceStartSample / 48, DELAY_MS, 1, 'the audio’s lead')
  })
}

test('Sync by sound moves a clip that is minutes out, and leaves one that matches nothing', async () => {
  const take = buildReadyTake({
    frameCount: 500,
    clips: [{ slot: 1 }, { slot: 2, offsetMs: 200_000, durationMs: 13_000, isAligned: false }, { slot: 3 }]
  })
  const { audioAlignment, services, getTake, listNoticeCodes } = await createEditorRig(take)
  for (const [index, samples] of [SPEECH, delayAudio(ROOM, -6543), OTHER_SPEECH].entries()) {
    services.transcoder.setAudio(take.clips[index].proxyPath, samples)
  }
  for (const [index, expectedOffsetMs, expectedCode] of [
    [1, 6543, 'editor/clip-synced'], [2, 0, 'editor/no-audio-match']
  ]) {
    await audioAlignment.syncClip(take.id, take.clips[index].id)
    assertNear(selectPlayableClips(getTake())[index].offsetMs, expectedOffsetMs, 1, 'offsetMs')
    assert.deepEqual(listNoticeCodes(), [expectedCode])
  }
})
