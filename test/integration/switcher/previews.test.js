import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startPreviewSource } from '#test/support/preview-source.js'
import { createCheckedRig } from '#test/support/test-rig.js'

async function startPreview (context, { isEnlarged = false } = {}) {
  const rig = createCheckedRig(context, { delayMs: 5 })
  const { host, cameras: [camera] } = await rig.setUpShoot()
  startPreviewSource(camera.services)

  const view = { frames: [], isLive: false }
  const unsubscribe = host.controllers.previews.subscribeFrames({
    deviceId: camera.id,
    isEnlarged,
    onFrame: (frame) => view.frames.push(frame),
    onLiveChange: (isLive) => { view.isLive = isLive }
  })
  const getFormat = () => [...camera.services.camera.subscribers.PreviewFrames][0]?.options ?? null
  await rig.time.advanceUntil(() => view.isLive)
  return { ...rig, host, camera, view, unsubscribe, getFormat }
}

test('a preview runs at 15 fps with its age measured on the shared clock, and stops when it is hidden', async (context) => {
  const { time, view, unsubscribe, getFormat } = await startPreview(context)
  await time.advanceClock(2010)

  assert.equal(view.frames.length, 31)
  assert.ok(view.frames.every(({ ageMs }) => ageMs > 4 && ageMs < 8), `ageMs ${view.frames.at(-1).ageMs}`)

  unsubscribe()
  await time.advanceClock(10)
  assert.equal(getFormat(), null)
})

test('an enlarged preview asks for larger frames', async (context) => {
  const { getFormat } = await startPreview(context, { isEnlarged: true })
  assert.equal(getFormat().maxEdgePx, 640)
})

test('a preview is not live one second after its last frame, and resumes after the camera returns', async (context) => {
  const { time, camera, view, getFormat } = await startPreview(context)
  camera.services.link.setInRange(false)

  await time.advanceClock(1000)
  assert.equal(view.isLive, false)
  await time.advanceClock(10_000)
  assert.equal(getFormat(), null)

  camera.services.link.setInRange(true)
  await time.advanceUntil(() => view.isLive)
  await time.advanceClock(1500)
  assert.equal(getFormat().fps, 15)
})

test('size and rate fall on a slow link, stay live, and recover with the link', async (context) => {
  const { time, network, view, getFormat } = await startPreview(context)
  network.setConditions({ bytesPerSecond: 30_000 })
  await time.advanceClock(8000)

  assert.ok(getFormat().fps <= 8, `fps ${getFormat().fps}`)
  assert.equal(view.isLive, true)

  network.setConditions({ bytesPerSecond: 5e6 })
  await time.advanceClock(15_000)
  assert.deepEqual([getFormat().maxEdgePx, getFormat().fps], [320, 15])
})

for (const deviceName of ['host', 'camera']) {
  test(`previews slow down on a warm ${deviceName} and stop on a hot one`, async (context) => {
    const { time, getFormat, [deviceName]: device } = await startPreview(context)

    for (const [thermalState, expectedFps] of [['fair', 8], ['serious', undefined], ['nominal', 15]]) {
      device.services.deviceStatus.setStatus({ thermalState })
      await time.advanceClock(3000)
      assert.equal(getFormat()?.fps, expectedFps, thermalState)
    }
  })
}
