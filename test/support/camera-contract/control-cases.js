// Zoom, exposure compensation, locks, metering and the fixed orientation.

import { assert } from 'chai'

import { convertUsToShutter } from '#core/foundation/services/camera-settings.js'

import { assertRejection, SETTINGS } from './contract-rig.js'

async function readSettledMetering ({ camera, waitUntil }) {
  await waitUntil(async () => (await camera.readMetering()).isSettled)
  return camera.readMetering()
}

export const CONTROL_CASES = {
  async 'zoom, bias, the metering point and locks apply during a recording, within the limits of the lens' (rig) {
    const { camera } = rig
    const { lenses: [{ maxZoom }] } = await camera.getCapabilities()
    await camera.open(SETTINGS)
    await rig.startRecording()
    const changes = { meteringPoint: { x: 0.2, y: 0.7 }, iso: 'locked', wbKelvin: 'locked', focus: 'locked' }
    const applied = await camera.configure({ ...SETTINGS, ...changes, zoom: 99, exposureBias: 0.98 })
    assert.deepInclude(applied, { ...changes, zoom: maxZoom, exposureBias: 1 })
    assert.isAbove((await rig.stopRecording()).durationUs, 0)
  },

  async 'the metered values, set as manual ones, are metered again' (rig) {
    await assertRejection(rig.camera.readMetering(), 'camera/not-open')
    await rig.camera.open(SETTINGS)
    const { isSettled, shutterUs, ...values } = await readSettledMetering(rig)
    await rig.camera.configure({ ...SETTINGS, ...values, shutter: convertUsToShutter(shutterUs, SETTINGS) })
    const metering = await readSettledMetering(rig)
    for (const [key, value] of Object.entries({ ...values, shutterUs })) {
      assert.closeTo(metering[key], value, Math.abs(value) / 500, key)
    }
  },

  async 'a fixed orientation shapes the file however the device is held, and cannot change during it' (rig) {
    await rig.camera.open(SETTINGS)
    await rig.camera.configure({ ...SETTINGS, orientation: 'portrait' })
    assert.equal(rig.camera.getOrientation(), 'portrait')
    const { width, height } = await rig.startRecording()
    assert.equal(width * 16, height * 9)
    await assertRejection(rig.camera.configure(SETTINGS), 'camera/busy')
    await rig.stopRecording()
    await rig.camera.configure(SETTINGS)
    assert.equal(rig.camera.getOrientation(), 'landscape')
  }
}
