// Android's streams on each kind of phone, and what happens when OpenGL or the encoder fails.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { constrainCameraSettings } from '#core/capture/camera/camera-constraints.js'
import { DEFAULT_CAMERA_SETTINGS } from '#core/capture/camera/camera-preferences.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { findVideoFormat } from '#core/foundation/services/camera-settings.js'
import { ANDROID_MODELS } from '#test/fakes/vision-camera/android-models.js'
import { areStreamsSupported } from '#test/fakes/vision-camera/camerax-streams.js'
import { assertRejection, SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { listEventTypes, PREVIEW_OPTIONS, testOnPhone } from './phone-test.js'

const PROXY = { proxyPath: 'contract/proxy.mp4' }
const PHOTO = { path: 'contract/photo.jpg', settings: { format: 'JPEG', mp: 12, aspect: '16:9' } }

const listOutputKinds = ({ phone }) => Object.keys(phone.session.outputs)

async function waitForPreview (rig) {
  const frames = rig.collectValues((listener) => rig.camera.subscribePreviewFrames(PREVIEW_OPTIONS, listener))
  await rig.waitUntil(() => frames.length > 0)
}

test('CameraX has no three streams for 4K SDR or beside a 720p screen, but has them for 4K HLG', () => {
  const hasThreeStreams = (hardware, height, colour) =>
    areStreamsSupported(hardware, { height, colour }, ['preview', 'video', 'frame'])
  assert.deepEqual(Object.values(ANDROID_MODELS).filter((hardware) => hasThreeStreams(hardware, 2160, 'SDR')), [])
  assert.equal(hasThreeStreams(ANDROID_MODELS.budget, 1080, 'SDR'), false)
  assert.equal(hasThreeStreams(ANDROID_MODELS.flagship, 2160, 'HLG'), true)
})

for (const [model, expectedHeight, hasLiveProxy] of [
  ['flagship', 2160, true], ['midRange', 2160, false], ['budget', 1080, false], ['legacy', 1080, false]
]) {
  async function openWithDefaults ({ camera }) {
    const capabilities = await camera.getCapabilities()
    const { settings, lens } = constrainCameraSettings({
      preferences: DEFAULT_CAMERA_SETTINGS, capabilities, takeFps: 30
    })
    return findVideoFormat(lens, await camera.open(settings))
  }

  testOnPhone('android', `a ${model} phone records SDR at ${expectedHeight} lines from one stream`, async (rig) => {
    const { colour, supportsLiveProxy } = await openWithDefaults(rig)
    const { height } = await rig.startRecording(PROXY)
    await waitForPreview(rig)
    assert.deepEqual([height, colour, listOutputKinds(rig)], [expectedHeight, 'SDR', ['video']])
    assert.deepEqual([supportsLiveProxy, (await rig.stopRecording()).isProxyComplete], [hasLiveProxy, hasLiveProxy])
    assert.deepEqual(rig.events, [])
  }, { model })

  testOnPhone('android', `a ${model} phone records the same format if OpenGL does not start`, async (rig) => {
    rig.setControls({ openGlFault: 'error' })
    await openWithDefaults(rig)
    assert.equal((await rig.startRecording(PROXY)).height, expectedHeight)
    if (model === 'legacy') assert.deepEqual(listOutputKinds(rig), ['video'])
    else await waitForPreview(rig)
    assert.equal((await rig.stopRecording()).isProxyComplete, false)
    assert.deepEqual(listEventTypes(rig), hasLiveProxy ? ['liveProxyFailed'] : [])
  }, { model })
}

testOnPhone('android', 'an encoder without capacity at 4K still has it at 1080p and 30 fps', async ({ camera }) => {
  const { lenses: [{ videoFormats }] } = await camera.getCapabilities()
  const formats = videoFormats.filter(({ supportsLiveProxy }) => supportsLiveProxy)
  assert.deepEqual(formats.map(({ resolution, fps }) => [resolution, fps]), [['1080p', 30]])
}, { model: 'midRange' })

for (const format of [{ resolution: '4K', colour: 'HLG' }, { fps: 120 }]) {
  testOnPhone('android', `${Object.values(format).join(' ')} uses the encoder surface and has frames`, async (rig) => {
    await rig.camera.open({ ...SETTINGS, ...format })
    await rig.startRecording(PROXY)
    await waitForPreview(rig)
    assert.deepEqual(await rig.camera.capturePhoto(PHOTO), { width: 1920, height: 1080 })
    assert.deepEqual([rig.phone.videoStream.usesOpenGl, listOutputKinds(rig)], [false, ['preview', 'video']])
    assert.deepEqual([(await rig.stopRecording()).isProxyComplete, rig.events], [false, []])
  })
}

testOnPhone('android', 'after OpenGL fails in a recording, later ones are direct until a reopen', async (rig) => {
  await rig.camera.open({ ...SETTINGS, iso: 400 })
  await rig.startRecording()
  rig.setControls({ openGlFault: 'error' })
  await rig.waitUntil(() => rig.events.length > 0)
  await rig.startRecording({ path: 'contract/second.mp4' })
  assert.deepEqual(listEventTypes(rig), ['recordingEnded'])
  assert.deepEqual([rig.phone.videoStream.usesOpenGl, rig.phone.controls.exposure.iso], [false, 400])

  await rig.camera.close()
  rig.setControls({ openGlFault: null })
  await rig.camera.open(SETTINGS)
  assert.equal(rig.phone.videoStream.usesOpenGl, true)
})

testOnPhone('android', 'OpenGL that gives the encoder no frame is replaced for the next start', async (rig) => {
  rig.setControls({ openGlFault: 'stalled' })
  await rig.camera.open(SETTINGS)
  await assertRejection(rig.startRecording(), 'camera/recording-failed')
  assert.equal((await rig.startRecording()).height, 1080)
})

testOnPhone('android', 'a camera whose encoder does not start does not open', async (rig) => {
  rig.setControls({ hasEncoderFault: true })
  await assertRejection(rig.camera.open(SETTINGS), 'camera/unavailable')
  assert.deepEqual([rig.phone.session, rig.events], [null, []])
})

testOnPhone('android', 'an open camera is interrupted for as long as its encoder does not start', async (rig) => {
  await rig.camera.open(SETTINGS)
  await rig.waitUntil(rig.phone.isStreaming)
  rig.setControls({ hasEncoderFault: true })
  await waitForDelay(rig.clock, 20_000)
  assert.deepEqual(listEventTypes(rig), ['interruptionBegan'])
  await assertRejection(rig.startRecording(), 'camera/unavailable')

  rig.setControls({ hasEncoderFault: false })
  await rig.waitUntil(() => listEventTypes(rig).includes('interruptionEnded'))
  await rig.startRecording()
})

for (const [name, actAfterFault] of [
  ['a recording', (rig) => assertRejection(rig.startRecording(), 'camera/unavailable')],
  ['the end of photo mode', (rig) => assertRejection(rig.camera.setSensorPreview(null), 'camera/unavailable')]
]) {
  testOnPhone('android', `a sensor preview recovers from an encoder that did not start for ${name}`, async (rig) => {
    await rig.camera.open(SETTINGS)
    await rig.camera.setSensorPreview(PHOTO.settings)
    rig.setControls({ hasEncoderFault: true })
    await actAfterFault(rig)
    rig.setControls({ hasEncoderFault: false })
    await rig.waitUntil(() => listEventTypes(rig).includes('interruptionEnded'))
    await rig.waitUntil(rig.phone.isStreaming)

    assert.equal(listOutputKinds(rig).includes('photo'), name === 'a recording')
    await rig.camera.capturePhoto(PHOTO)
    assert.equal((await rig.startRecording()).height, 1080)
  })
}

testOnPhone('android', 'a lens that is a zoom ratio of the main camera has no RAW', async ({ camera }) => {
  const { lenses } = await camera.getCapabilities()
  const rawLenses = lenses.filter(({ photoFormats }) => photoFormats.some(({ format }) => format === 'RAW'))
  assert.deepEqual(rawLenses.map(({ id }) => id), ['0'])
})

testOnPhone('android', 'with the screen off, orientation and previews continue and scopes pause', async (rig) => {
  await rig.camera.open(SETTINGS)
  rig.host.activity.setServiceTypes(['camera', 'microphone'])
  rig.host.activity.setState('background')
  const monitorFrames = rig.collectValues(rig.camera.subscribeMonitorFrames)
  await waitForDelay(rig.clock, 2000)
  await waitForPreview(rig)
  assert.deepEqual([(await rig.startRecording()).width, monitorFrames.length, rig.events], [1920, 0, []])

  rig.host.activity.setState('active')
  await rig.waitUntil(() => monitorFrames.length > 0)
  monitorFrames[0].release()
})
