// One whole runtime with real Skia, whose monitor frames the test delivers.

import { mock } from 'node:test'

import { cameraSlice } from '#core/capture/camera/camera-slice.js'
import { createMonitorFrame, getPixel } from '#test/support/bitmaps.js'
import { buildCubeText } from '#test/support/cube-files.js'
import { loadHeadlessSkia, readPicture } from '#test/support/headless-skia.js'
import { createTestRig } from '#test/support/test-rig.js'

const SIZE = { width: 16, height: 9 }

export function importLutFile (device, name, text = buildCubeText()) {
  device.services.documentPicker.setPickedFile({ name, bytes: Buffer.from(text) })
  return device.controllers.luts.importLut()
}

export async function createMonitoringRig () {
  const skia = await loadHeadlessSkia()
  const loadSkia = mock.fn(async () => skia)
  const release = mock.fn()
  const { time, addDevice } = createTestRig()
  const device = await addDevice({ services: { graphics: { loadSkia } } })
  const results = []

  async function subscribeOutput (kind = 'video') {
    const unsubscribe = device.controllers.monitoring
      .subscribeOutput({ kind, ...SIZE, gap: 0 }, (result) => results.push(result))
    await time.advanceClock(1)
    return unsubscribe
  }

  async function deliverFrame (colour, { durationMs = 33, ...overrides } = {}) {
    const frame = createMonitorFrame(SIZE, () => colour, { release, ...overrides })
    for (const { listener } of device.services.camera.subscribers.MonitorFrames) listener(frame)
    await time.advanceClock(durationMs)
  }

  return {
    device,
    results,
    loadSkia,
    release,
    subscribeOutput,
    deliverFrame,
    setCameraColour (colour) {
      const settings = { ...device.getState().camera.settings, colour }
      device.runtime.store.dispatch(cameraSlice.actions.updateCamera({ settings }))
    },
    /** Returns what the view shows for a frame of one colour, once the LUT has loaded. */
    async readShownColour (colour) {
      await deliverFrame(colour)
      await deliverFrame(colour)
      return getPixel(readPicture(results.at(-1).picture, SIZE), 8, 4)
    }
  }
}
