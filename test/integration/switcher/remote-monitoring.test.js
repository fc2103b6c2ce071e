// From a Log camera's monitor frame to the Lead's preview, through real Skia on both phones.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { cameraSlice } from '#core/capture/camera/camera-slice.js'
import { createColorGrade } from '#dev/scene/color-grade.js'
import { assertColour, createMonitorFrame, getPixel } from '#test/support/bitmaps.js'
import { loadHeadlessSkia, readPicture } from '#test/support/headless-skia.js'
import { startPreviewSource } from '#test/support/preview-source.js'
import { createCheckedRig } from '#test/support/test-rig.js'

const SIZE = { width: 256, height: 144 }
const ORANGE = [170, 110, 70]
const GREY = [128, 128, 128]

async function setUpLogCamera (context) {
  const skia = await loadHeadlessSkia()
  const services = { graphics: { loadSkia: async () => skia } }
  const rig = createCheckedRig(context, { delayMs: 5 })
  const { host, cameras: [camera] } = await rig.setUpShoot({ host: { services }, cameras: [{ services }] })
  const settings = { ...camera.getState().camera.settings, colour: 'Log' }
  camera.runtime.store.dispatch(cameraSlice.actions.updateCamera({ settings }))
  const source = (onFrame) => host.controllers.previews.subscribeFrames({ deviceId: camera.id, size: 'large', onFrame })

  async function deliverFrames (device, colour) {
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
      for (const { listener } of device.services.camera.subscribers.MonitorFrames) {
        listener(createMonitorFrame(SIZE, () => colour))
      }
      await rig.time.advanceClock(100)
    }
  }

  /** Returns the bitmap that the Lead shows while `device` films `colour`. */
  async function renderOutput ({ device, kind, colour }) {
    let result = null
    const view = { kind, ...SIZE, gap: 0, ...device === camera && { source } }
    host.controllers.monitoring.subscribeOutput(view, (nextResult) => { result = nextResult })
    await deliverFrames(device, colour)
    return readPicture(result.picture, SIZE)
  }

  return { time: rig.time, host, camera, source, deliverFrames, renderOutput }
}

test('an SDR Lead shows a Log camera with the Rec.709 look', async (context) => {
  const { camera, renderOutput } = await setUpLogCamera(context)
  const colour = createColorGrade({ colour: 'Log' }).gradePixels(Uint8ClampedArray.from(ORANGE))

  assertColour(getPixel(await renderOutput({ device: camera, kind: 'video', colour }), 32, 18), ORANGE, 14)
})

test('scopes read another camera’s signal as they read the Lead’s own', async (context) => {
  const { host, camera, renderOutput } = await setUpLogCamera(context)
  await host.controllers.monitoring.setToolEnabled('waveform', true)
  const remoteScope = await renderOutput({ device: camera, kind: 'scopes', colour: GREY })

  assert.deepEqual(remoteScope, await renderOutput({ device: host, kind: 'scopes', colour: GREY }))
  assert.notDeepEqual(remoteScope, await renderOutput({ device: camera, kind: 'scopes', colour: [40, 40, 40] }))
})

test('without monitor frames, a Log camera sends the system’s frames as SDR until they return', async (context) => {
  const { time, host, camera, source, deliverFrames } = await setUpLogCamera(context)
  const getColour = () => host.controllers.previews.getLiveFrame(camera.id)?.colour
  startPreviewSource(camera.services)
  source(() => {})
  await time.advanceUntil(() => getColour() === 'SDR')

  await deliverFrames(camera, GREY)
  assert.deepEqual([getColour(), [...camera.services.camera.subscribers.PreviewFrames]], ['Log', []])
})
