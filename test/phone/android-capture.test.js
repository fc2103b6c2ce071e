// Android's camera pipelines and foreground service, on the release bundle.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { probeStreams } from '#test/e2e/support/video-probe.js'
import { readAudio, readFrameLabels } from '#test/fakes/media/media-readers.js'
import { measureLoudness } from '#test/support/loudness-meter.js'

import { createPhoneRig, startPhone } from './support/phone-rig.js'
import { pairCamera } from './support/shoot-steps.js'

// Every virtual second of a wait during a take is a second of video to encode.
const DURING_TAKE = { timeoutMs: 3000 }

const getNotificationTitle = (phone) => phone.system.foregroundService.notification?.title
const waitForNotification = (phone, title) =>
  phone.waitUntil(() => getNotificationTitle(phone) === title, {
    ...DURING_TAKE, description: `the notification ${title}`
  })

/**
 * Records a Lead's take, with the pairing page over its viewfinder for a part. Resolves with `recordVideo`'s options.
 */
async function recordBehindPage ({ phone, time }) {
  await phone.pressButton(/^Lead Camera/)
  await phone.waitUntil(phone.media.hasReaderFrames)
  await phone.pressButton('Roll')
  await waitForNotification(phone, 'Recording')
  const [{ recording }, startUs] = [phone.media, time.getTrueUs()]

  await phone.pressButton(/^Camera 2,/, { ...DURING_TAKE, holdMs: 700 })
  await phone.waitUntil(() => phone.listViews('TallycutViewfinder').length === 0, DURING_TAKE)
  await phone.pressBack()
  await phone.waitUntil(() => phone.listViews('TallycutViewfinder').length === 1, DURING_TAKE)
  const { upUs } = await phone.pressButton('Cut', DURING_TAKE)
  await phone.waitForElement('button', 'Edit take 1')

  const { video } = probeStreams(phone.device.resolveMediaPath(recording.path))
  assert.equal(phone.media.recording, recording)
  assert.ok(video.duration * 1e6 >= upUs - startUs, `the clip ends after ${video.duration} s`)
  return { ...recording, video }
}

test('an Android Lead records 4K SDR with a live proxy, also while a page covers its viewfinder', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'android', tier: 'pro', maxVideoHeight: 2160 })
  const renderJob = context.mock.method(phone.media.encoders, 'renderJob')
  const { video, proxy } = await recordBehindPage({ phone, time })

  assert.deepEqual([video.codec_name, video.height, video.pix_fmt, video.color_transfer], [
    'hevc', 2160, 'yuv420p', 'bt709'
  ])
  assert.deepEqual([proxy.numerator, renderJob.mock.callCount()], [30, 0])
})

test('without OpenGL it records directly, also behind a page, and makes its proxy after Cut', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'android', tier: 'pro' })
  const renderJob = context.mock.method(phone.media.encoders, 'renderJob')
  phone.media.setControls({ openGlFault: 'error' })
  const { video, proxy } = await recordBehindPage({ phone, time })

  assert.deepEqual([video.height, phone.media.videoStream.usesOpenGl], [1080, false])
  assert.deepEqual([proxy, renderJob.mock.callCount()], [undefined, 1])
})

test('a paused Android camera records and sends during the take, and a hidden Deck exports it', async (context) => {
  const rig = await createPhoneRig()
  context.after(rig.close)
  const camera = await rig.addPhone({ platform: 'android' })
  const deck = await rig.addPhone({ platform: 'android', model: 'budget' })
  await deck.pressButton(/^Deck/)
  await pairCamera(deck, camera)
  await waitForNotification(camera, 'Ready to record')
  await camera.waitUntil(() =>
    camera.system.permissions.isGranted('notifications') && camera.system.radio.app.sockets.size > 0)

  // Longer than the host's heartbeat timeout.
  camera.app.host.activity.setState('paused')
  await rig.time.advanceClock(8000)
  const { upUs: startUs } = await deck.pressButton('Roll')
  await waitForNotification(camera, 'Recording')
  const initialByteCount = rig.phoneSystem.getTcpByteCount()
  camera.app.host.activity.setState('background')
  await deck.waitUntil(() => rig.phoneSystem.getTcpByteCount() > initialByteCount + 50_000, { timeoutMs: 5000 })
  const { upUs: stopUs } = await deck.pressButton('Cut', DURING_TAKE)

  for (const name of ['Edit take 1', 'Export']) await deck.pressButton(name)
  deck.app.host.activity.setState('background')
  await deck.waitUntil(() => /^Exporting · [1-9]/.test(getNotificationTitle(deck)))
  const { path } = await deck.waitUntil(() => deck.system.destinations.photoLibraryItems[0])
  await waitForNotification(camera, 'Ready to record')

  const frameCount = new Set((await readFrameLabels(path)).map(({ capturedAtTrueUs }) => capturedAtTrueUs)).size
  const durationSeconds = (stopUs - startUs) / 1e6 - 0.5
  assert.ok(Math.abs(frameCount - 30 * durationSeconds) <= 2, `${frameCount} distinct frames in ${durationSeconds} s`)
  const [gain] = (await readAudio(path)).measureMicrophoneGains({ startSeconds: 0.5, endSeconds: durationSeconds })
  const { lufs } = await measureLoudness(path)
  assert.ok(gain >= 1 && Math.abs(lufs + 16) <= 1, `gain ${gain}, lufs ${lufs}`)
  assert.equal(probeStreams(path).video.width, 1920)
})
