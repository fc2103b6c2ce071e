// The lifecycle of the camera's session. The fake session crashes the test where a phone can abort the app.

import assert from 'node:assert/strict'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { assertRejection, SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { listEventTypes, testOnPhone } from './phone-test.js'

const PHOTO = { path: 'contract/photo.jpg', settings: { format: 'JPEG', mp: 12, aspect: '4:3' } }

testOnPhone('ios', 'a reopened camera records through its first session', async ({ camera, phone, ...rig }) => {
  await camera.open(SETTINGS)
  const { session } = phone
  await camera.close()
  assert.equal(session.isRunning, false)
  await camera.open({ ...SETTINGS, resolution: '4K' })
  assert.equal(phone.session, session)
  assert.equal((await rig.startRecording()).height, 2160)
})

testOnPhone('ios', 'a change of format or lens replaces no output and does not stop the session', async (rig) => {
  await rig.camera.open(SETTINGS)
  const { outputs, emitters } = rig.phone.session
  const stops = rig.collectValues(emitters.Stopped.subscribe)
  await rig.camera.configure({ ...SETTINGS, lensId: 'front' })
  await rig.camera.configure({ ...SETTINGS, resolution: '4K' })
  assert.equal(rig.phone.session.outputs.video, outputs.video)
  assert.deepEqual([stops.length, (await rig.startRecording()).height], [0, 2160])
})

testOnPhone('ios', 'a photo replaces outputs only on a stopped session, and is no interruption', async (rig) => {
  await rig.camera.open(SETTINGS)
  const stops = rig.collectValues(rig.phone.session.emitters.Stopped.subscribe)
  await rig.camera.capturePhoto(PHOTO)
  assert.deepEqual([stops.length, rig.phone.isStreaming(), rig.events], [2, true, []])
})

testOnPhone('ios', 'a photo fails if an interruption precedes the exposure', async ({ camera, phone, ...rig }) => {
  await camera.open(SETTINGS)
  const photo = camera.capturePhoto(PHOTO)
  await rig.waitUntil(() => phone.session.outputs.photo && phone.isStreaming())
  rig.setControls({ isCameraInUse: true })
  await assertRejection(photo, 'camera/photo-failed')
  rig.setControls({ isCameraInUse: false })
  await rig.startRecording()
})

for (const platform of ['ios', 'android']) {
  testOnPhone(platform, 'the background ends a recording, and the camera records again after it', async (rig) => {
    await rig.camera.open(SETTINGS)
    await rig.startRecording()
    rig.host.activity.setState('background')
    await waitForDelay(rig.clock, 20_000)
    rig.host.activity.setState('active')
    await rig.waitUntil(() => rig.events.length === 3)
    assert.deepEqual(listEventTypes(rig), ['interruptionBegan', 'recordingEnded', 'interruptionEnded'])
    await rig.startRecording({ path: 'contract/second.mp4' })
  })
}

testOnPhone('android', 'a recording continues when the system destroys its hidden activity', async (rig) => {
  await rig.camera.open(SETTINGS)
  await rig.startRecording()
  rig.host.activity.setServiceTypes(['camera', 'microphone'])
  rig.host.activity.setState('background')
  rig.phone.destroyActivity({ isFinishing: false })
  await waitForDelay(rig.clock, 12_000)
  const { durationUs } = await rig.camera.stopRecording({ stopAtUs: rig.clock.getMonotonicUs() })
  assert.deepEqual([listEventTypes(rig), Math.round(durationUs / 1e6)], [[], 12])
})

const ACTIVITY_ENDINGS = {
  'while its camera opens': ({ phone }) => phone.destroyActivity(),
  async 'during a recording' (rig) {
    await rig.startRecording()
    rig.phone.destroyActivity()
    await rig.waitUntil(() => rig.events.length > 1)
    assert.deepEqual(rig.events.splice(1, 1), [{ type: 'recordingEnded', reason: 'interrupted' }])
  },
  async 'in the background' ({ host, phone, waitUntil }) {
    await waitUntil(phone.isStreaming)
    host.activity.setState('background')
    phone.destroyActivity()
    host.activity.setState('active')
  },
  async 'before a restart that fails' ({ phone, waitUntil }) {
    await waitUntil(phone.isStreaming)
    phone.configureErrors.push(new Error('The camera service is not available'))
    phone.destroyActivity()
  }
}

for (const [name, endActivity] of Object.entries(ACTIVITY_ENDINGS)) {
  testOnPhone('android', `the camera gets a new session after its activity ends ${name}`, async (rig) => {
    await rig.camera.open({ ...SETTINGS, iso: 400 })
    await endActivity(rig)
    await rig.waitUntil(() => rig.events.length === 2)
    await rig.startRecording({ path: 'contract/second.mp4' })
    await waitForDelay(rig.clock, 12_000)
    assert.deepEqual(listEventTypes(rig), ['interruptionBegan', 'interruptionEnded'])
    assert.equal(rig.phone.controls.exposure.iso, 400)
  })
}
