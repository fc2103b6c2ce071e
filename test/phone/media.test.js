// Capture and audio faults, on the release bundles.

import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import { test } from 'node:test'

import { probeStreams } from '#test/e2e/support/video-probe.js'
import { readAudio, readFrameLabels } from '#test/fakes/media/media-readers.js'

import { startPhone } from './support/phone-rig.js'
import { recordLeadTake } from './support/shoot-steps.js'

async function startSoloRecording (phone) {
  for (const name of [/^Camera/, 'Record']) await phone.pressButton(name)
  await phone.waitUntil(() => phone.media.recording)
}

async function waitForLibraryVideo (phone, index) {
  const { path } = await phone.waitUntil(() => phone.system.destinations.photoLibraryItems[index])
  return { path, ...probeStreams(path).video }
}

test('a killed Android app’s recording reaches the gallery with an index of its whole seconds', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'android' })
  await startSoloRecording(phone)
  await time.advanceClock(2200)
  await phone.startApp()

  // ffprobe counts `nb_frames` in the `moov` alone.
  const video = await waitForLibraryVideo(phone, 0)
  assert.deepEqual([video.codec_name, video.nb_frames], ['hevc', '30'])
  assert.equal((await readFrameLabels(video.path)).filter(Boolean).length, 30)
})

test('an Android take continues in a second indexed clip after its activity is destroyed', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'android' })
  await startSoloRecording(phone)
  const firstRecording = phone.media.recording
  await time.advanceClock(1000)
  phone.media.destroyActivity()
  await phone.waitUntil(() => phone.media.recording !== firstRecording && phone.media.isStreaming())
  await time.advanceClock(500)
  await phone.pressButton('Stop recording')

  for (const index of [0, 1]) assert.ok((await waitForLibraryVideo(phone, index)).nb_frames >= 10)
})

test('a flat iPhone records in landscape, and Diagnostics lists its format and dropped frames', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'ios' })
  phone.media.setControls({ isPointingDown: true })
  await startSoloRecording(phone)
  await time.advanceClock(700)
  phone.media.setControls({ pendingDropCount: 3 })
  await time.advanceClock(300)
  await phone.pressButton('Stop recording')

  const { width, height } = await waitForLibraryVideo(phone, 0)
  assert.deepEqual([width, height], [1920, 1080])
  await phone.pressButton('Back')
  await phone.pressElement('tab', 'Settings')
  await phone.pressButton(/^Diagnostics/)
  for (const pattern of [/droppedFrameCount\W+3/, /width\W+1920/]) await phone.waitForText(pattern)
})

test('an iPhone plays a take’s video and audio while its microphone keeps the audio session', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'ios', tier: 'pro' })
  await recordLeadTake({ phone, time })
  for (const name of ['Edit take 1', 'Play']) await phone.pressButton(name)

  const { players, playedBuffers } = phone.media
  await phone.waitUntil(() => [...players].some((player) => player.getPositionSeconds() > 0.5))
  assert.ok(playedBuffers.some(({ channels }) => channels.length === 2 && channels[0].some((sample) => sample > 0.05)))
  assert.equal(phone.media.isMicrophoneRunning, true)
})

test('an iPhone writes a live proxy, and an export continues into its remainder with no gap', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'ios', tier: 'pro' })
  for (const name of [/^Lead Camera/, 'Roll']) await phone.pressButton(name)
  await time.advanceClock(3200)
  phone.media.emitCaptureEvent('captureProxyFailed', { message: 'the proxy encoder skipped 16 of 80 frames' })
  await time.advanceClock(200)
  for (const name of ['Cut', 'Edit take 1', 'Export']) await phone.pressButton(name)

  const { path } = await waitForLibraryVideo(phone, 0)
  const labels = await readFrameLabels(path)
  const frames = labels.map(({ capturedAtTrueUs }) =>
    Math.round((capturedAtTrueUs - labels[0].capturedAtTrueUs) * 30 / 1e6))
  assert.ok(frames.length > 80 && frames.every((frame, index) => frame === index), `frames ${frames}`)
  const delays = (await readAudio(path)).measureAudioDelays(labels)
  assert.ok(delays.length >
    4 && delays.every(({ delayMs }) => Math.abs(delayMs - delays[0].delayMs) < 2), JSON.stringify(delays))
  const takeFiles = await readdir(phone.device.resolveMediaPath('takes'), { recursive: true })
  assert.equal(takeFiles.filter((name) => name.endsWith('.mp4')).length, 2)
})

test('an iPhone in HLG writes its live proxy through the colour table, and transcodes nothing', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'ios', tier: 'pro' })
  const renderJob = context.mock.method(phone.media.encoders, 'renderJob')
  for (const name of [/^Lead Camera/, 'Shoot setup']) await phone.pressButton(name)
  await phone.pressElement('radio', 'HLG')
  for (const name of ['Close', 'Roll']) await phone.pressButton(name)
  await time.advanceClock(1400)
  await phone.pressButton('Cut')
  await phone.waitForElement('button', 'Edit take 1')

  const { path, proxy } = phone.media.recording
  const { video } = probeStreams(phone.device.resolveMediaPath(path))
  assert.deepEqual([video.color_transfer, proxy.lut.size, renderJob.mock.callCount()], ['arib-std-b67', 33, 0])
})
