// Table layouts that no encoder of the tests writes, compared with ffprobe's packet lists.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { concatBytes } from '#core/foundation/common/bytes.js'
import { getBox } from '#core/foundation/mp4/boxes.js'
import { buildKeyFrameFile } from '#core/foundation/mp4/key-frame-file.js'
import { createMp4Assembler } from '#core/foundation/mp4/mp4-assembler.js'
import { createIndexWriter } from '#core/foundation/mp4/sample-index.js'
import { openSampleReader } from '#core/foundation/mp4/sample-reader.js'
import { readTrack } from '#core/foundation/mp4/track-reader.js'
import { runTool, splitArguments } from '#test/fakes/media/ffmpeg.js'
import { createAssemblyRig } from '#test/integration/export/assembly-rig.js'

import { writeTableFile } from './table-file.js'

const path = 'source.mp4'
// More than one window of a table.
const SAMPLE_COUNT = 5000
const LAYOUTS = {
  'one chunk': { getChunk: () => ({ sampleCount: SAMPLE_COUNT }) },
  'one sample size and no stss': {
    getFields: () => ({ sizeBytes: 12, isSync: true }), getChunk: () => ({ sampleCount: 7, gapBytes: 3 })
  },
  'a new duration, key frame and chunk at almost every sample': {
    getFields: (index) => ({ durationTicks: 900 + index % 7, isSync: index % 10 < 9 }),
    getChunk: (index) => ({ sampleCount: index % 10 === 0 ? 2 : 1 })
  },
  'offsets past 4 GB': { getChunk: (index) => ({ sampleCount: 2, gapBytes: index % 1000 === 500 ? 2 ** 31 : 0 }) },
  'negative composition offsets': {
    getFields: (index) => ({ offsetTicks: [0, 1001, -1001][index % 3] }),
    getChunk: () => ({ sampleCount: 5 }),
    isReordered: true
  }
}

async function probePackets (filePath) {
  const options = '-nofind_stream_info -fflags noparse -show_data_hash CRC32 -of json -show_entries'
  const output = await runTool('ffprobe', [...splitArguments(options), 'packet=pts,pos,size,flags,data_hash', filePath])
  return JSON.parse(output).packets.map(({ pts, pos, size, flags, data_hash: hash }) =>
    ({ offset: Number(pos), sizeBytes: Number(size), startTicks: pts, isSync: flags.startsWith('K'), hash }))
}

const formatLocation = ({ offset, sizeBytes, startTicks, isSync }) => [offset, sizeBytes, startTicks, isSync].join()
const formatContent = ({ hash, startTicks, isSync }) => [hash, startTicks, isSync].join()

async function indexTrack (mediaStore, track) {
  const writer = createIndexWriter({ mediaStore, path, indexPath: 'index' })
  const samples = []
  const readSamples = await openSampleReader(mediaStore, track, (sample) => {
    samples.push({ ...sample })
    writer.addSample(sample)
  })
  while (await readSamples()) await writer.writeBlocks()
  return { samples, index: await writer.finishIndex() }
}

async function assembleFile ({ mediaStore, codecs }, track, outputPath) {
  const { headerBytes, takeChunks, listMoovParts } = await createMp4Assembler([track])
  await mediaStore.put(outputPath, headerBytes)
  await codecs.appendRanges(outputPath, (await takeChunks(Infinity)).flatMap(({ ranges }) => ranges))
  await mediaStore.append(outputPath, concatBytes(...listMoovParts()))
}

for (const [name, { getFields, getChunk, isReordered = false }] of Object.entries(LAYOUTS)) {
  test(`a track with ${name} gives the samples that ffprobe lists`, async (context) => {
    const rig = await createAssemblyRig(context)
    const { mediaStore, resolveMediaPath } = rig
    const buildSample = (_, index) => ({
      durationTicks: 1001, offsetTicks: 0, sizeBytes: 8 + index % 13, isSync: index % 30 === 0, ...getFields?.(index)
    })
    writeTableFile(resolveMediaPath(path), { samples: Array.from({ length: SAMPLE_COUNT }, buildSample), getChunk })
    const packets = await probePackets(resolveMediaPath(path))
    const track = await readTrack({ mediaStore, path, handlerType: 'vide' })
    const { samples, index } = await indexTrack(mediaStore, track)

    assert.equal(packets.length, SAMPLE_COUNT)
    assert.deepEqual(samples.map(formatLocation), packets.map(formatLocation))
    assert.equal(samples.some((sample) => sample.isReordered), isReordered)

    for (const sampleIndex of [0, 4499, SAMPLE_COUNT - 1]) {
      const atUs = (packets[sampleIndex].startTicks + 1) * 1e6 / track.timescale
      const sampleBytes = getBox(await buildKeyFrameFile({ mediaStore, path, atUs }), 'mdat')
      const expectedIndex = packets.findLastIndex(({ isSync }, index) => isSync && index <= sampleIndex)
      assert.deepEqual(
        [Buffer.from(sampleBytes).readUInt32BE(), sampleBytes.length], [expectedIndex, packets[expectedIndex].sizeBytes]
      )
    }

    // An export never copies reordered samples.
    if (isReordered) return
    const spans = [[0, 1500], [1500, 1501], [1501, SAMPLE_COUNT]].map(([startIndex, endIndex]) => ({
      index, startIndex, endIndex, startTicks: samples[startIndex].startTicks, getEndTicks: ({ endTicks }) => endTicks
    }))
    await assembleFile(rig, { ...track, spans }, 'copy.mp4')
    assert.deepEqual((await probePackets(resolveMediaPath('copy.mp4'))).map(formatContent), packets.map(formatContent))
  })
}
