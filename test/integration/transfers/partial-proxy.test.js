import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { test } from 'node:test'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { buildCatalog } from '#core/library/desktop-access/catalog.js'
import { listProxyPaths } from '#core/library/takes/take.js'
import { readFakeMedia } from '#test/fakes/fake-media-file.js'
import {
  createRecordingRig, listFiles, listRecordings, listTakeVideoPaths, listTranscodes
} from '#test/support/recording-rig.js'

const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex')

/** Every item of the render plan shows, or plays, what its camera captured at that time of the take. */
async function assertPlanAligned (host, take) {
  const { video, audio } = selectRenderPlan(take)
  const paths = listProxyPaths(take.clips.slice(0, 1))
  const listOriginsUs = (items, getShiftUs) => Promise.all(items.filter(({ path }) => paths.includes(path))
    .map(async (item) =>
      (await readFakeMedia(host.services.mediaStore, item.path)).firstFrameTrueUs + getShiftUs(item)))
  const origins = [
    await listOriginsUs(video.items, (item) => (item.sourceStartFrame - item.outputStartFrame) * 1e6 / 30),
    await listOriginsUs(audio.tracks.flat(), (item) => (item.sourceStartSample - item.outputStartSample) * 1e6 / 48_000)
  ]
  for (const [firstUs, secondUs] of origins) assert.ok(Math.abs(firstUs - secondUs) < 1000, `${firstUs}, ${secondUs}`)
  assert.deepEqual(await listTakeVideoPaths(host), listProxyPaths(take.clips).sort())
}

const FAULTS = {
  heat: ({ services }) => services.deviceStatus.setStatus({ thermalState: 'serious' }),
  'a low battery': ({ services }) => services.deviceStatus.setStatus({ batteryPct: 10 }),
  'less than 1 GB': ({ services }) => services.mediaStore.setFreeBytes(900e6),
  'a failed second encoder': ({ services }) => services.camera.failLiveProxy(),
  'dropped frames': ({ services }) => services.camera.dropFrames(6),
  'a kill in mid-fragment': async (camera) => {
    const [{ path }] = await listFiles(camera, 'proxies')
    camera.killApp()
    await camera.services.mediaStore.append(path, Buffer.from('\0\0\0\x5cmoof'))
    await camera.restartApp()
    camera.controllers.membership.resumeLastShoot()
  }
}

for (const [name, causeFault] of Object.entries(FAULTS)) {
  test(`after ${name} the live proxy is kept, and only the remainder is made, with its own id`, async (context) => {
    const { host, camera, time, ...rig } = await createRecordingRig(context)
    const receivedBytesByFileId = {}
    host.runtime.hub.onMessage('file/chunk', ({ body: { fileId }, payload }) => {
      receivedBytesByFileId[fileId] = (receivedBytesByFileId[fileId] ?? 0) + payload.length
    })
    await rig.startTake(9300)
    const liveProxyId = rig.getTake().clips[0].proxyId
    await causeFault(camera)
    await time.advanceClock(4000)
    await rig.stopTake()

    const take = await rig.waitUntilReady()
    const [{ id, proxyId, partialProxy, durationMs, fingerprint }] = take.clips
    const [recording] = listRecordings(camera)
    assert.ok(partialProxy.proxyId === liveProxyId && proxyId !== liveProxyId)
    assert.ok(receivedBytesByFileId[liveProxyId] <= partialProxy.proxyBytesTotal + 8)
    assert.ok(listTranscodes(camera).every(({ startFrame }) => startFrame >= 240))
    assert.equal(Math.round(durationMs), Math.round(recording.durationMs))
    await assertPlanAligned(host, take)
    assert.deepEqual(await listFiles(camera, 'proxies'), [])

    const bytes = await camera.services.mediaStore.get(recording.path)
    assert.deepEqual(fingerprint, { sizeBytes: bytes.length, sha256: computeSha256(bytes) })
    const [{ clipPlacements }] = buildCatalog([], [take]).edits
    assert.deepEqual(
      clipPlacements.filter((clip) => clip.id === id).map(({ offsetMs }) => Math.abs(offsetMs) < 5), [true]
    )
  })
}

async function recordInterruptedTake (context, options) {
  const rig = await createRecordingRig(context, options)
  const camera = rig.camera ?? rig.host
  await rig.startTake(5300)
  camera.services.camera.failLiveProxy()
  await rig.time.advanceClock(2000)

  async function evictProxy () {
    camera.services.mediaStore.setFreeBytes(250e6)
    await rig.time.advanceClock(2500)
    assert.deepEqual([await listFiles(camera, 'proxies'), camera.services.camera.isRecording()], [[], true])
    camera.services.mediaStore.setFreeBytes(50e9)
  }
  return { ...rig, camera, evictProxy }
}

const LEAD_ALONE = { hostRole: 'lead', cameras: [] }

test('a Lead keeps its own partial proxy, and deleting the take removes both files', async (context) => {
  const { host, ...rig } = await recordInterruptedTake(context, LEAD_ALONE)
  await rig.stopTake()
  await assertPlanAligned(host, await rig.waitUntilReady())
  await host.controllers.takes.deleteTake(rig.getTake().id)
  assert.deepEqual([await listTakeVideoPaths(host), await listFiles(host, 'proxies')], [[], []])
})

test('a partial proxy is deleted to free space, and a host that has it needs only the remainder', async (context) => {
  const rig = await recordInterruptedTake(context)
  await rig.evictProxy()
  await rig.stopTake()
  await assertPlanAligned(rig.host, await rig.waitUntilReady())
})

const LOST_PARTIAL_PROXIES = {
  'a Lead': LEAD_ALONE,
  'a slow link': { network: { bytesPerSecond: 50e3 }, cameras: [{ cameraOptions: { proxyBytesPerSecond: 200e3 } }] }
}

for (const [name, options] of Object.entries(LOST_PARTIAL_PROXIES)) {
  test(`on ${name}, a partial proxy deleted before it arrives is replaced by a whole one`, async (context) => {
    const { host, camera, ...rig } = await recordInterruptedTake(context, options)
    await rig.evictProxy()
    await rig.stopTake()
    const { clips: [clip] } = await rig.waitUntilReady()
    assert.deepEqual([clip.partialProxy, await listTakeVideoPaths(host)], [null, [clip.proxyPath]])
    assert.equal(clip.durationMs, listRecordings(camera)[0].durationMs)
  })
}

test('replacing a damaged proxy replaces both of its files with a whole one', async (context) => {
  const { host, time, ...rig } = await recordInterruptedTake(context)
  await rig.stopTake()
  const take = await rig.waitUntilReady()
  await host.controllers.takes.discardClip(take.id, take.clips[0])
  await time.advanceUntil(() => rig.getTake().clips[0]?.proxyPath)
  assert.deepEqual(await listTakeVideoPaths(host), [rig.getTake().clips[0].proxyPath])
})
