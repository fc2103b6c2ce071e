import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startPreviewSource } from '#test/support/preview-source.js'
import { measureProgramPreview } from '#test/support/program-preview.js'
import { createCheckedRig } from '#test/support/test-rig.js'

async function startPreview (context, { size = 'small' } = {}) {
  const rig = createCheckedRig(context, { delayMs: 5 })
  const { host, cameras: [camera] } = await rig.setUpShoot()
  startPreviewSource(camera.services)

  const view = { frames: [], isLive: false }
  const unsubscribe = host.controllers.previews.subscribeFrames({
    deviceId: camera.id,
    size,
    onFrame: (frame) => view.frames.push(frame),
    onLiveChange: (isLive) => { view.isLive = isLive }
  })
  const getFormat = () => [...camera.services.camera.subscribers.PreviewFrames][0]?.options ?? null
  await rig.time.advanceUntil(() => view.isLive)
  return { ...rig, host, camera, view, unsubscribe, getFormat }
}

test('a preview runs at 15 fps with its age on the shared clock, and stops when it is hidden', async (context) => {
  const { time, view, unsubscribe, getFormat } = await startPreview(context)
  await time.advanceClock(2010)

  assert.equal(view.frames.length, 31)
  assert.ok(view.frames.every(({ ageMs }) => ageMs > 4 && ageMs < 8), `ageMs ${view.frames.at(-1).ageMs}`)

  unsubscribe()
  await time.advanceClock(10)
  assert.equal(getFormat(), null)
})

test('an enlarged preview gets more pixels and frames than a tile, also on a warm phone', async (context) => {
  const { time, camera, getFormat } = await startPreview(context, { size: 'large' })
  assert.deepEqual([getFormat().maxEdgePx, getFormat().fps], [720, 30])

  camera.services.deviceStatus.setStatus({ thermalState: 'fair' })
  await time.advanceClock(3000)
  assert.deepEqual([getFormat().maxEdgePx, getFormat().fps], [480, 15])
})

test('a cut shows the tile’s frame at once, and enlarges the stream until the next cut', async (context) => {
  const { time, host, camera, view, getFormat } = await startPreview(context)
  await time.advanceClock(1900)
  const frames = []
  const unsubscribe = host.controllers.previews
    .subscribeFrames({ deviceId: camera.id, size: 'large', onFrame: (frame) => frames.push(frame) })
  assert.deepEqual(frames, [view.frames.at(-1)])

  await time.advanceClock(2000)
  assert.equal(getFormat().maxEdgePx, 720)
  assert.ok(frames.length >= 58, `${frames.length} frames`)
  unsubscribe()
  await time.advanceClock(100)
  assert.deepEqual([getFormat().maxEdgePx, view.isLive], [320, true])
})

test('the Lead’s own tile is fed by its camera', async (context) => {
  const { time, host } = await startPreview(context)
  startPreviewSource(host.services)
  const unsubscribe = host.controllers.previews.subscribeFrames({ deviceId: host.id, onFrame () {} })
  await time.advanceUntil(() => host.controllers.previews.getLiveFrame(host.id))

  unsubscribe()
  assert.equal([...host.services.camera.subscribers.PreviewFrames].length, 0)
})

// At 28 Mbit/s the proxies fit only with reduced previews. At 20 Mbit/s each they never fit, so reducing is useless.
for (const { linkMbps, proxyMbps, minFps, maxLagMs } of [
  { linkMbps: 40, proxyMbps: 8, minFps: 24, maxLagMs: 2500 },
  { linkMbps: 28, proxyMbps: 8, minFps: 3, maxLagMs: 2500 },
  { linkMbps: 40, proxyMbps: 20, minFps: 24, maxLagMs: Infinity }
]) {
  test(`three live proxies of ${proxyMbps} Mbit/s share ${linkMbps} Mbit/s with the previews`, async (context) => {
    const rig = createCheckedRig(context, { delayMs: 2, bytesPerSecond: linkMbps * 1e6 / 8 })
    const durationMs = linkMbps < 40 ? 20_000 : 6000
    const result = await measureProgramPreview(rig, { proxyBytesPerSecond: proxyMbps * 1e6 / 8, durationMs })

    context.diagnostic(JSON.stringify(result))
    assert.ok(result.fps >= minFps &&
      result.ageP95Ms <= 100 && result.maxProxyLagMs <= maxLagMs, JSON.stringify(result))
  })
}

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
