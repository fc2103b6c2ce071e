import assert from 'node:assert/strict'
import { test } from 'node:test'

import { readVideoSources, scanVideoSources } from '#core/editing/export/assembly/video-sources.js'
import { createIndexWriter } from '#core/foundation/mp4/sample-index.js'
import { FRAGMENTED_MP4, PRIMING_FILTER, runTool, splitArguments } from '#test/fakes/media/ffmpeg.js'

import { buildPlan, createAssemblyRig, OUTPUT_PATH } from './assembly-rig.js'

const path = '1.mp4'
const PROXY_FRAME_COUNT = 180

async function scanShots (mediaStore, shots) {
  const { video } = buildPlan(shots)
  const sources = await readVideoSources({ mediaStore, video })
  const createWriter = (path) => createIndexWriter({ mediaStore, path, indexPath: 'index' })
  const { parameterSets } = sources[0]
  return (await scanVideoSources({ mediaStore, video, sources, parameterSets, createWriter })).get(path)
}

test("a source's index has only the frames that its shots copy, in one run for each", async (context) => {
  const { mediaStore, writeProxy } = await createAssemblyRig(context)
  await writeProxy(1)
  const { index, copyableRuns } = await scanShots(mediaStore, [[path, 100, 2], [path, 119, 33], [path, 29, 3]])

  assert.deepEqual(
    copyableRuns, [{ startFrame: 30, frameCount: 2, startIndex: 0 }, { startFrame: 120, frameCount: 32, startIndex: 2 }]
  )
  assert.equal(index.sampleCount, 34)
  const getSample = await index.loadSamples(0, 4)
  assert.deepEqual(
    [0, 1, 2, 3].map((sampleIndex) => [getSample(sampleIndex).startTicks / 1001, getSample(sampleIndex).isSync]),
    [[30, true], [31, false], [120, true], [121, false]]
  )
})

for (const [name, options] of [
  ['a leading moov', '-movflags faststart'], ['fragments', `-af ${PRIMING_FILTER} ${FRAGMENTED_MP4}`]
]) {
  test(`a cut source with ${name} is damaged only if a shot needs its missing frames`, async (context) => {
    const { mediaStore, writeProxy } = await createAssemblyRig(context)
    await writeProxy(1, { options })
    await mediaStore.truncate(path, Math.round(0.7 * await mediaStore.getSizeBytes(path)))

    assert.equal((await scanShots(mediaStore, [[path, 0, 60]])).copyableRuns[0].frameCount, 60)
    await assert.rejects(
      scanShots(mediaStore, [[path, 0, PROXY_FRAME_COUNT]]), { code: 'transcoder/damaged-source', params: { path } }
    )
  })
}

test('a long source is exported whole, and no read or write grows with its length', async (context) => {
  const { mediaStore, writeProxy, resolveMediaPath, exportPlan } = await createAssemblyRig(context)
  const loopCount = 120
  await writeProxy(1)
  await runTool('ffmpeg', [
    '-stream_loop', loopCount - 1, '-i', resolveMediaPath(path), '-an', '-c', 'copy', resolveMediaPath('2.mp4')
  ])
  const { readRange, append } = mediaStore
  const byteCounts = []
  mediaStore.readRange = (path, offset, length) => byteCounts.push(length) && readRange(path, offset, length)
  mediaStore.append = (path, bytes) => byteCounts.push(bytes.length) && append(path, bytes)

  const frameCount = loopCount * PROXY_FRAME_COUNT
  assert.deepEqual(await exportPlan(buildPlan([['2.mp4', 0, frameCount]], 48_000)), { copiedFrameCount: frameCount })
  assert.ok(Math.max(...byteCounts) <= 65_536, `byteCount ${Math.max(...byteCounts)}`)
  const hashVideo = (path) =>
    runTool('ffmpeg', ['-i', resolveMediaPath(path), ...splitArguments('-map 0:v -c copy -f md5 -')])
  assert.deepEqual(await hashVideo(OUTPUT_PATH), await hashVideo('2.mp4'))
})
