import assert from 'node:assert/strict'
import { test } from 'node:test'

import { PART_SAMPLE_COUNT } from '#core/editing/export/assembly/audio-track.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { findBoxes, getBox, getBoxView, listBoxes } from '#core/foundation/mp4/boxes.js'
import { FRAGMENTED_MP4, PRIMING_FILTER, runTool, splitArguments } from '#test/fakes/media/ffmpeg.js'

import { buildPlan, createAssemblyRig, listExpectedFrames, OUTPUT_PATH } from '#test/integration/export/assembly-rig.js'

const OTHER_ENCODER = '-coder cabac'

async function assertExport (rig, shots, {
  copiedFrameCount, expectedFrames = listExpectedFrames(shots), ...options
}) {
  assert.deepEqual(await rig.exportPlan(buildPlan(shots), options), { copiedFrameCount })
  assert.deepEqual(await rig.readFrames(), expectedFrames)
}

test('each shot is copied from its first key frame, into an ordinary interleaved MP4', async (context) => {
  const rig = await createAssemblyRig(context)
  await Promise.all([rig.writeProxy(1), rig.writeProxy(2, { options: `-af ${PRIMING_FILTER} ${FRAGMENTED_MP4}` })])
  // The third shot has no key frame, and the last repeats a frame, as a step of clock skew does.
  const shots = [['1.mp4', 0, 40], ['2.mp4', 59, 45], ['1.mp4', 95, 10], ['2.mp4', 110, 30], ['2.mp4', 139, 41]]
  await assertExport(rig, shots, { copiedFrameCount: 40 + 44 + 0 + 20 + 30 })

  const bytes = await rig.mediaStore.get(OUTPUT_PATH)
  assert.deepEqual(listBoxes(bytes).map(({ type }) => type), ['ftyp', 'mdat', 'moov'])
  const countDescriptions = (trak) => getBoxView(trak, 'mdia/minf/stbl/stsd').getUint32(4)
  assert.deepEqual(findBoxes(getBox(bytes, 'moov'), 'trak').map(countDescriptions), [1, 1])
  const { streams, packets } = await rig.probeOutput()
  assert.deepEqual(streams.map((stream) => [stream.start_pts, stream.duration_ts]), [[0, 166 * 1001], [0, 265_866]])
  const videoPackets = packets.filter((packet) => packet.codec_type === 'video')
  assert.ok(videoPackets.every(({ pts }, frame) => pts === 1001 * frame))
  const times = packets.toSorted((left, right) => left.pos - right.pos).map((packet) => Number(packet.pts_time))
  assert.ok(times.every((time, index) => Math.abs(time - (times[index - 1] ?? 0)) < 1.1))
})

for (const [name, options] of [
  ['other parameter sets', OTHER_ENCODER], ['only another PPS', '-crf 20'], ['B-frames', '-bf 2'],
  ['another size', '-s 192x64']
]) {
  test(`a source with ${name} is encoded`, async (context) => {
    const rig = await createAssemblyRig(context)
    await Promise.all([rig.writeProxy(1), rig.writeProxy(2, { options })])
    await assertExport(rig, [['2.mp4', 0, 40], ['1.mp4', 40, 40], ['2.mp4', 90, 35]], { copiedFrameCount: 20 })
  })
}

test('a dropped frame repeats the one before it, and is encoded up to the next key frame', async (context) => {
  const rig = await createAssemblyRig(context)
  await rig.writeProxy(1, { filter: "select='not(between(n,40,41))'" })
  const shots = [['1.mp4', 0, 100]]
  const expectedFrames = listExpectedFrames(shots).fill([1, 39], 40, 42)
  await assertExport(rig, shots, { copiedFrameCount: 40 + 38, expectedFrames })
})

test('an encoder whose parameter sets change between jobs encodes everything in one', async (context) => {
  const getEncoderOptions = ({ video }) => video?.items.at(-1).sourceStartFrame === 100 ? OTHER_ENCODER : ''
  const rig = await createAssemblyRig(context, { getEncoderOptions })
  await rig.writeProxy(1)
  await assertExport(rig, [['1.mp4', 10, 40], ['1.mp4', 100, 40]], { copiedFrameCount: 0 })
})

for (const [name, mapIndex, expectedFrameCounts] of [
  ['one job encodes the frames after several cuts', (index) => index, [1, 46]],
  ['an encoder that ignores key frame requests gets a job for each cut', () => [], [1, 46, 20, 1, 25]],
  ['an encoder whose key frames are late gets a job for each cut', (index) => index + 1, [1, 46, 20, 1, 25]]
]) {
  test(name, async (context) => {
    const rig = await createAssemblyRig(context)
    await rig.writeProxy(1)
    const { encodeTrack } = rig.codecs
    const frameCounts = []
    rig.codecs.encodeTrack = ({ video, ...job }) => {
      if (!video) return encodeTrack(job)
      frameCounts.push(video.frameCount)
      return encodeTrack({ ...job, video: { ...video, keyFrameIndexes: video.keyFrameIndexes?.flatMap(mapIndex) } })
    }
    await assertExport(rig, [['1.mp4', 10, 40], ['1.mp4', 119, 20], ['1.mp4', 65, 30]], { copiedFrameCount: 44 })
    assert.deepEqual(frameCounts, expectedFrameCounts)
  })
}

test('a working file stays until the last of its cuts is copied', async (context) => {
  const rig = await createAssemblyRig(context)
  await rig.writeProxy(1)
  const shots = Array.from({ length: 25 }, (_, index) => ['1.mp4', 27 + 30 * (index % 4), 40])
  await assertExport(rig, shots, { copiedFrameCount: 25 * 37 })
})

test('a cropped source is encoded, and shows the part inside the frame', async (context) => {
  const rig = await createAssemblyRig(context)
  await rig.writeProxy(1)
  const shots = [['1.mp4', 0, 3, { x: -192, y: -32, width: 288, height: 96 }]]
  await assertExport(rig, shots, { copiedFrameCount: 0, expectedFrames: [[0, 0x00], [1, 0x11], [2, 0x22]] })
})

test('each encoding step can repeat after an interruption, and a failure leaves no temporary file', async (context) => {
  const rig = await createAssemblyRig(context)
  await rig.writeProxy(1)
  const { encodeTrack } = rig.codecs
  const interruptedPaths = new Set()
  rig.codecs.encodeTrack = async (job) => {
    if (interruptedPaths.has(job.outputPath)) return encodeTrack(job)
    interruptedPaths.add(job.outputPath)
    await rig.mediaStore.put(job.outputPath, Uint8Array.of(1))
    throw new AppError('transcoder/interrupted', 'scripted')
  }
  const shots = [['1.mp4', 10, 40], ['1.mp4', 100, 40]]
  await assert.rejects(rig.exportPlan(buildPlan(shots)), { code: 'transcoder/interrupted' })
  assert.deepEqual(await rig.mediaStore.list('exports'), [])
  await assertExport(rig, shots, { copiedFrameCount: 40, runStep: (step) => step().catch(() => step()) })
})

test('a copy that fails half way is repeated without its first bytes', async (context) => {
  const rig = await createAssemblyRig(context)
  await rig.writeProxy(1)
  const { appendRanges } = rig.codecs
  context.mock.method(rig.codecs, 'appendRanges', async (path, ranges) => {
    await appendRanges(path, ranges.slice(0, 1))
    throw new AppError('storage/full', 'scripted')
  }, { times: 1 })
  await assertExport(rig, [['1.mp4', 10, 40]], { copiedFrameCount: 20, runStep: (step) => step().catch(() => step()) })
})

test('a second attempt encodes none of the parts that the first one cached', async (context) => {
  const rig = await createAssemblyRig(context)
  await rig.writeProxy(1)
  const bytesByKey = new Map()
  const partCache = {
    storePart: async ({ key, path }) => { bytesByKey.set(key, await rig.mediaStore.get(path)) },
    restorePart: async ({ key, path }) =>
      bytesByKey.has(key) && rig.mediaStore.put(path, bytesByKey.get(key)).then(() => true)
  }
  const shots = [['1.mp4', 10, 40], ['1.mp4', 100, 40]]
  await rig.exportPlan(buildPlan(shots), { partCache })
  rig.codecs.encodeTrack = ({ outputPath }) => assert.fail(`outputPath ${outputPath} was encoded again`)
  await assertExport(rig, shots, { copiedFrameCount: 40, partCache })
})

test('audio alone is sample-exact from its start and across the join of two parts', async (context) => {
  const rig = await createAssemblyRig(context)
  const sampleCount = PART_SAMPLE_COUNT + 48_000
  // A quiet sweep that fades out, because ffmpeg's AAC encoder distorts a loud pure tone and an abrupt end.
  const sourceSamples = new Float32Array(sampleCount).map((_, index) =>
    0.02 * Math.min(1, (sampleCount - index) / 4800) * Math.sin(0.04 * index + 8e-9 * index ** 2))
  const sourceArguments =
    splitArguments('-f f32le -ar 48000 -i pipe:0 -af pan=stereo|c0=c0|c1=c0 -c:a pcm_s16le -f mov')
  await runTool('ffmpeg', [...sourceArguments, rig.resolveMediaPath('1.mp4')], Buffer.from(sourceSamples.buffer))
  const plan = buildPlan([], sampleCount)
  plan.audio.gainPoints = [{ sample: 0, gain: 1 }, { sample: sampleCount, gain: 2 }]
  await rig.exportPlan(plan)

  assert.deepEqual(
    (await rig.probeOutput()).streams.map((stream) => [stream.codec_name, stream.duration]), [['aac', '65.000000']]
  )
  const samples = await rig.readSamples(OUTPUT_PATH)
  const maxError = sourceSamples
    .reduce((error, sample, index) => Math.max(error, Math.abs(samples[index] - sample * (1 + index / sampleCount))), 0)
  // A shift of one sample would give 0.0035.
  assert.ok(maxError < 0.002, `maxError ${maxError}`)
})
