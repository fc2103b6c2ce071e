import assert from 'node:assert/strict'

import { CODECS, findVideoFormat } from '#core/foundation/services/camera-settings.js'
import { getNativeLut } from '#platform/transcoder/native-lut.js'
import { assertRejection, SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { testOnPhone } from './phone-test.js'

const MANUAL_SETTINGS = {
  ...SETTINGS, fps: 24, iso: 800, shutterMode: 'angle', shutter: 90, wbKelvin: 3200, tint: 5, focus: 0.25
}

const NEUTRAL_CONTROLS = { exposureBias: 0, isExposureLocked: false, isWhiteBalanceLocked: false, isFocusLocked: false }

const listValues = (items, key) => [...new Set(items.map((item) => item[key]))]

testOnPhone('ios', 'capabilities list only what one sensor format and an encoder both support', async ({ camera }) => {
  const { lenses: [wide, front] } = await camera.getCapabilities()
  const findFormat = (format) => findVideoFormat(wide, { ...SETTINGS, ...format })
  assert.deepEqual(listValues(wide.videoFormats, 'codec'), CODECS.filter((codec) => !codec.includes('4444')))
  assert.deepEqual(listValues(front.videoFormats, 'codec'), ['HEVC'])
  const unsupportedFormats = [{ resolution: '4K', fps: 120 }, { colour: 'Log', fps: 120 }, { colour: 'Log2' }]
  assert.deepEqual(unsupportedFormats.filter(findFormat), [])
  const formats = [
    { resolution: '4K' }, { fps: 120 }, { resolution: '4K', fps: 60 }, { colour: 'HLG' }, { colour: 'Log' }
  ]
  assert.deepEqual(formats.map((format) => findFormat(format).supportsLiveProxy), [true, true, false, true, true])
  assert.deepEqual(
    wide.photoFormats.map(({ format, mp }) => format + mp), ['HEIF12', 'HEIF48', 'JPEG12', 'JPEG48', 'RAW12']
  )
  assert.equal(front.manualExposure, null)
})

testOnPhone('android', 'no frame rate is fractional, and a lens can be a zoom ratio', async ({ camera, phone }) => {
  const { lenses } = await camera.getCapabilities()
  assert.deepEqual(listValues(lenses, 'kind'), ['wide', 'ultraWide', 'telephoto', 'front'])
  assert.deepEqual(listValues(lenses[0].videoFormats, 'fps'), [24, 30, 60, 120])
  await camera.open({ ...SETTINGS, lensId: lenses[1].id })
  assert.deepEqual(phone.controls, { ...NEUTRAL_CONTROLS, cameraId: '0', zoomRatio: 0.6 })
})

testOnPhone('ios', 'the exact rate, colour and codec reach the recording', async ({ camera, phone, ...rig }) => {
  await camera.open({ ...SETTINGS, resolution: '4K', fps: 23.976, colour: 'Log', codec: 'ProRes422HQ' })
  const { mode, selectedFPS } = phone.session.config
  assert.deepEqual([mode.height, mode.colour, mode.pixelFormat, selectedFPS], [2160, 'Log', 'x422', 24000 / 1001])
  assert.equal(phone.audioSession.areHapticsAndSoundsMuted(), false)
  assert.equal(camera.Preview({}).props.previewOutput, phone.session.outputs.preview)
  await rig.startRecording({ proxyPath: 'contract/proxy.mp4' })
  assert.deepEqual([phone.recording.codec, phone.recording.proxy.lut], ['apch', getNativeLut(rig.crypto, 'Log')])
  assert.equal(phone.recording.proxy.lut.size, 33)
})

testOnPhone('ios', 'a live proxy has the rate of the take', async ({ camera, phone, ...rig }) => {
  await camera.open({ ...SETTINGS, fps: 120 })
  await rig.startRecording({ proxyPath: 'contract/proxy.mp4', proxyFps: 29.97 })
  assert.deepEqual(phone.recording.proxy, {
    path: 'contract/proxy.mp4', numerator: 30000, denominator: 1001, bitsPerSecond: 8e6, keyFrameIntervalSeconds: 1
  })
  phone.emitCaptureEvent('captureProxyFailed', { message: 'the proxy encoder is behind at frameIndex 7' })
  await rig.waitUntil(() => rig.events.length > 0)
  assert.deepEqual(rig.events, [{ type: 'liveProxyFailed' }])
})

testOnPhone('ios', 'manual controls apply without a new session configuration', async ({ camera, phone }) => {
  await camera.open(MANUAL_SETTINGS)
  const { config } = phone.session
  const exposure = { iso: 800, shutterUs: 1e6 / 96, frameDurationUs: 1e6 / 24 }
  const controls =
    { ...NEUTRAL_CONTROLS, cameraId: 'back', zoomRatio: 1, exposure, whiteBalance: { kelvin: 3200, tint: 5 } }
  assert.deepEqual(phone.controls, { ...controls, focus: 0.25 })
  await camera.configure({ ...MANUAL_SETTINGS, focus: 'auto' })
  assert.deepEqual(phone.controls, controls)
  assert.equal(phone.session.config, config)
})

testOnPhone('android', 'white balance is gains, or automatic in a high-speed session', async ({ camera, phone }) => {
  await camera.open(MANUAL_SETTINGS)
  assert.deepEqual(Object.keys(phone.controls.whiteBalance), ['gains', 'transform'])
  const { iso, wbKelvin, focus } = await camera.configure({ ...MANUAL_SETTINGS, fps: 120 })
  assert.deepEqual([iso, wbKelvin, focus], ['auto', 'auto', 'auto'])
})

testOnPhone('ios', 'a format that the library would downgrade is refused', async ({ camera, phone }) => {
  await camera.open(SETTINGS)
  phone.cameras[1].videoModes = phone.cameras[0].videoModes
  for (const format of [{ fps: 120 }, { colour: 'HLG' }, { codec: 'ProRes422' }]) {
    await assertRejection(camera.configure({ ...SETTINGS, ...format }), 'camera/format-unsupported')
  }
})

testOnPhone('android', 'attaching a microphone does not select it', async ({ camera, phone, ...rig }) => {
  await camera.open(SETTINGS)
  rig.setControls({ hasUsbMicrophone: true, microphoneId: 'usb-audio' })
  await rig.waitUntil(() => rig.events.length > 0)
  assert.equal(phone.microphoneId, SETTINGS.micId)
})

const PHOTO_CASES = [
  ['ios', { format: 'HEIF', mp: 48, aspect: '4:3' }, { container: 'heic', width: 8064, height: 6048 }],
  ['ios', { format: 'RAW', mp: 12, aspect: '1:1' }, { container: 'dng', width: 4032, height: 3024 }],
  ['ios', { format: 'JPEG', mp: 12, aspect: '3:2' },
    { container: 'jpeg', encodedAs: 'JPEG', width: 4032, height: 2688 }],
  ['android', { format: 'HEIF', mp: 12, aspect: '4:3' },
    { container: 'jpeg', encodedAs: 'HEIF', width: 4032, height: 3024 }]
]

for (const [platform, settings, { container, encodedAs, ...expectedSize }] of PHOTO_CASES) {
  const photoName = Object.values(settings).join(' ')

  testOnPhone(platform, `a ${photoName} photo is silent and manual`, async ({ camera, phone }) => {
    await camera.open(MANUAL_SETTINGS)
    assert.deepEqual(await camera.capturePhoto({ path: 'contract/photo', settings }), expectedSize)
    const { source: { format, enableShutterSound, controls }, encoding } = phone.lastPhoto
    assert.deepEqual([format, encoding?.format], [container, encodedAs])
    assert.deepEqual([enableShutterSound, controls.exposure.iso], [false, 800])
  })
}
