import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { buildCatalog } from '#core/library/desktop-access/catalog.js'
import { buildSequence } from '#desktop/timelines/sequence.js'
import { createRecordingRig, listRecordings } from '#test/support/recording-rig.js'

// Each function lists `[slot, startSecond, endSecond]` for the audio that is heard.
const sortRanges = (ranges) =>
  ranges.map((range) => range.map(Math.round)).sort((left, right) => left[1] - right[1] || left[0] - right[0])

/** Export and playback run the same plan. */
const listPlanRanges = (take) => sortRanges(selectRenderPlan(take).audio.tracks.flat().map((item) => [
  take.clips.find(({ proxyPath }) => proxyPath === item.path).slot,
  item.outputStartSample / 48_000,
  (item.outputStartSample + item.sampleCount) / 48_000
]))

function listDesktopRanges (edit, devices) {
  const clips = buildCatalog(devices.flatMap(listRecordings), []).recordings.map(({ clip }) => {
    const media = { fps: 30, frameCount: Math.round(clip.durationMs * 0.03), width: 3840, height: 2160, audio: {} }
    return { ...clip, slot: clip.take.slot, media }
  })
  return sortRanges(buildSequence({ name: 'Take', edit, clips }).cameras.flatMap(({ slot, audioItems }) => audioItems
    .filter(({ gain }) => gain > 0)
    .map(({ startFrame, frameCount }) => [slot, startFrame / 30, (startFrame + frameCount) / 30])))
}

test('another camera is heard while a call has the microphone, in every audio mode', async (context) => {
  const { camera, cameras, time, ...rig } = await createRecordingRig(context, { cameras: [{}, {}] })
  await rig.startTake(5000)
  for (const [isInterrupted, durationMs] of [[true, 10_000], [false, 5000]]) {
    camera.services.camera.setMicrophoneInterrupted(isInterrupted)
    await time.advanceClock(durationMs)
  }
  await rig.stopTake()
  const take = await rig.waitUntilReady()

  const singleRanges = [[1, 0, 5], [2, 5, 15], [1, 15, 20]]
  const mixRanges = [[1, 0, 5], [2, 0, 5], [2, 5, 15], [1, 15, 20], [2, 15, 20]]
  for (const [soundMode, expectedRanges] of [['single', singleRanges], ['follow', singleRanges], ['mix', mixRanges]]) {
    assert.deepEqual(listDesktopRanges({ ...take, soundMode }, cameras), expectedRanges, soundMode)
    assert.deepEqual(listPlanRanges({ ...take, soundMode }), expectedRanges, soundMode)
  }
})

test('a call that lasts the whole take is filled for as long as another camera has audio', async (context) => {
  const { cameras, time, ...rig } = await createRecordingRig(context, { cameras: [{}, {}] })
  cameras[0].services.camera.setMicrophoneInterrupted(true)
  await rig.startTake(4000)
  cameras[1].services.camera.setMicrophoneInterrupted(true)
  await time.advanceClock(2000)
  await rig.stopTake()
  assert.deepEqual(listPlanRanges({ ...await rig.waitUntilReady(), soundMode: 'single' }), [[2, 0, 4], [1, 4, 6]])
})
