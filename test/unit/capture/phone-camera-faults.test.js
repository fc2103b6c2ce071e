import assert from 'node:assert/strict'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { FRAME_LATENCY_US } from '#test/fakes/vision-camera/scripted-frames.js'
import { assertRejection, SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { PREVIEW_OPTIONS, testOnPhone } from './phone-test.js'

const PHOTO = { path: 'contract/photo.jpg', settings: { format: 'JPEG', mp: 12, aspect: '4:3' } }

testOnPhone('android', 'a failed open releases everything, and a failed change restores the format', async (rig) => {
  const { camera, phone } = rig
  phone.configureErrors.push(new Error('No supported surface combination'))
  await assertRejection(camera.open(SETTINGS), 'camera/unavailable')
  assert.ok(!phone.session && !phone.isMicrophoneRunning)

  await camera.open(SETTINGS)
  phone.configureErrors.push(new Error('No supported surface combination'))
  await assertRejection(camera.configure({ ...SETTINGS, resolution: '4K' }), 'camera/unavailable')
  assert.equal((await rig.startRecording()).height, 1080)
})

testOnPhone('android', 'a failed session is retried, and keeps its manual controls', async ({ phone, ...rig }) => {
  await rig.camera.open({ ...SETTINGS, iso: 400 })
  await rig.startRecording()
  phone.hasCameraFault = true
  phone.session.emitters.Error.emit(new Error('Camera is disabled, probably due to a device policy!'))
  await waitForDelay(rig.clock, 7000)
  phone.hasCameraFault = false
  await rig.waitUntil(phone.isStreaming)
  assert.deepEqual(rig.events.map(({ type }) => type), ['interruptionBegan', 'recordingEnded', 'interruptionEnded'])
  assert.equal(phone.controls.exposure.iso, 400)
  await rig.startRecording({ path: 'contract/second.mp4' })
  await waitForDelay(rig.clock, 7000)
  assert.equal(phone.controls.exposure.iso, 400)
})

testOnPhone('ios', 'a recording whose files the module closed by itself ends as interrupted', async (rig) => {
  await rig.camera.open(SETTINGS)
  await rig.startRecording()
  rig.phone.interruptRecorder()
  await rig.waitUntil(() => rig.events.length > 0)
  assert.deepEqual(rig.events, [{ type: 'recordingEnded', reason: 'interrupted' }])
})

testOnPhone('ios', 'an interruption names its reason, and rejects a start that has no frame yet', async (rig) => {
  await rig.camera.open(SETTINGS)
  const start = rig.startRecording({ startAtUs: rig.clock.getMonotonicUs() + 500_000 })
  await rig.waitUntil(() => rig.phone.recording)
  rig.phone.session.emitters.InterruptionStarted.emit('video-device-not-available-due-to-system-pressure')
  await assertRejection(start, 'camera/unavailable')
  assert.deepEqual(rig.events, [{ type: 'interruptionBegan', reason: 'overheated' }])
})

testOnPhone('android', 'a start times out if the camera delivers no frame', async ({ camera, phone, ...rig }) => {
  await camera.open(SETTINGS)
  await rig.waitUntil(phone.isStreaming)
  phone.isCameraInUse = true
  await assertRejection(rig.startRecording(), 'camera/recording-failed')
  phone.isCameraInUse = false
  await rig.startRecording()
  assert.deepEqual(rig.events, [])
})

testOnPhone('ios', 'a start awaits a photo, and a failed one restores the video output', async ({ camera, ...rig }) => {
  await camera.open(SETTINGS)
  await assertRejection(camera.capturePhoto({ ...PHOTO, path: 'ssd/photo.jpg' }), 'storage/drive-missing')
  const [photo, start] = await Promise.all([camera.capturePhoto(PHOTO), rig.startRecording()])
  assert.deepEqual([photo.width, start.width], [4032, 1920])
})

for (const [platform, sensorClockOffsetUs] of [['ios', 0], ['android', 0], ['android', -3600e6]]) {
  testOnPhone(platform, `a preview is in local time with sensorClockOffsetUs ${sensorClockOffsetUs}`, async (rig) => {
    rig.phone.sensorClockOffsetUs = sensorClockOffsetUs
    const frames = rig.collectValues((listener) => rig.camera.subscribePreviewFrames(PREVIEW_OPTIONS, (frame) => {
      listener({ ageUs: rig.clock.getMonotonicUs() - frame.capturedAtUs, encoderQuality: frame.jpegBytes[2] })
    }))
    await rig.camera.open(SETTINGS)
    await waitForDelay(rig.clock, 10_000)
    assert.deepEqual(frames[0], { ageUs: FRAME_LATENCY_US, encoderQuality: 60 })
    assert.ok(Math.abs(frames.length - 150) <= 1, `frameCount ${frames.length}`)
  })
}

testOnPhone('ios', 'busy JavaScript holds at most one frame', async ({ camera, phone, ...rig }) => {
  phone.javaScriptDelayMs = 500
  const frames = rig.collectValues((listener) => camera.subscribePreviewFrames(PREVIEW_OPTIONS, listener))
  await camera.open(SETTINGS)
  await rig.waitUntil(() => {
    assert.ok(phone.openResources.size <= 1)
    return frames.length === 5
  })
})

testOnPhone('android', 'a monitor frame in portrait needs a clockwise quarter turn', async ({ camera, ...rig }) => {
  rig.setControls({ isLandscape: false })
  const frames = rig.collectValues(camera.subscribeMonitorFrames)
  await camera.open(SETTINGS)
  await rig.waitUntil(() => frames.length > 0)
  assert.equal(frames[0].rotationDegrees, 90)
  frames[0].release()
})
