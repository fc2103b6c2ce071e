// Permissions, capabilities, settings and the microphone choice.

import { assert } from 'chai'

import { BUILT_IN_MICROPHONE_ID, computeShutterUs } from '#core/foundation/services/camera-settings.js'

import { assertRejection, SETTINGS } from './contract-rig.js'

export const SETTINGS_CASES = {
  async 'a denied permission is reported, and the camera stays closed' ({ camera, setControls, startRecording }) {
    setControls({ deniedPermission: 'camera' })
    assert.deepEqual(await camera.requestPermissions(), { camera: false, microphone: true })
    await assertRejection(camera.open(SETTINGS), 'camera/permission-denied')
    setControls({ deniedPermission: 'microphone' })
    await assertRejection(camera.open(SETTINGS), 'camera/microphone-denied')
    await assertRejection(camera.configure(SETTINGS), 'camera/not-open')
    await assertRejection(startRecording(), 'camera/not-open')
  },

  async 'every listed video format of every lens is applied exactly' ({ camera }) {
    const { lenses } = await camera.getCapabilities()
    assert.equal(lenses[0].kind, 'wide')
    assert.deepEqual(await camera.open(SETTINGS), { ...SETTINGS, lensId: lenses[0].id })
    for (const { id: lensId, videoFormats } of lenses) {
      assert.isNotEmpty(videoFormats)
      for (const { supportsLiveProxy, ...format } of videoFormats) {
        const settings = { ...SETTINGS, ...format, lensId }
        assert.deepEqual(await camera.configure(settings), settings)
      }
    }
  },

  async 'an unlisted format is refused, and the previous one still records' ({ camera, startRecording }) {
    await camera.open(SETTINGS)
    const format = { resolution: '4K', fps: 240, colour: 'Log2', codec: 'ProRes4444XQ' }
    await assertRejection(camera.configure({ ...SETTINGS, ...format }), 'camera/format-unsupported')
    assert.equal((await startRecording()).fps, SETTINGS.fps)
  },

  async 'manual exposure is clamped to the lens and to one frame' ({ camera }) {
    const { lenses: [{ manualExposure }] } = await camera.getCapabilities()
    const applied = await camera.open({ ...SETTINGS, iso: 1e6, shutterMode: 'speed', shutter: 2 })
    assert.equal(applied.iso, manualExposure.maxIso)
    assert.closeTo(computeShutterUs(applied), 1e6 / SETTINGS.fps, 1)
  },

  async 'during a recording the controls can change, but not the format or the orientation' (rig) {
    const { camera } = rig
    await camera.open(SETTINGS)
    await rig.startRecording()
    assert.equal((await camera.configure({ ...SETTINGS, iso: 400 })).iso, 400)
    await assertRejection(camera.configure({ ...SETTINGS, fps: 60 }), 'camera/busy')
    await assertRejection(rig.startRecording({ path: 'contract/second.mp4' }), 'camera/busy')
    rig.setControls({ isLandscape: false })
    assert.equal(camera.getOrientation(), 'landscape')
    await rig.stopRecording()
    assert.equal(camera.getOrientation(), 'portrait')
    const { width, height } = await rig.startRecording({ path: 'contract/second.mp4' })
    assert.equal(width * 16, height * 9)
  },

  async 'an unplugged microphone falls back to the built-in one, and is used again when it returns' (rig) {
    const { camera, events } = rig
    rig.setControls({ hasUsbMicrophone: true })
    await camera.open(SETTINGS)
    const [builtIn, usb] = await camera.listMicrophones()
    assert.deepEqual([builtIn.id, builtIn.kind, usb.kind], [BUILT_IN_MICROPHONE_ID, 'builtIn', 'usb'])
    assert.equal((await camera.configure({ ...SETTINGS, micId: usb.id })).micId, usb.id)
    await rig.startRecording()

    for (const microphones of [[builtIn], [builtIn, usb]]) {
      events.length = 0
      rig.setControls({ hasUsbMicrophone: microphones.includes(usb) })
      await rig.waitUntil(() => events.length > 0)
      assert.deepEqual(events, [{ type: 'microphoneChanged', microphone: microphones.at(-1), microphones }])
    }
    assert.isAbove((await rig.stopRecording()).durationUs, 0)
  }
}
