// Copies one key frame of an MP4 into a small MP4 of its own, with ranged reads. A malformed file throws a RangeError.

import { concatBytes } from '#core/foundation/common/bytes.js'

import { buildBox, omitBox, rebuildBox } from './box-writer.js'
import { BOX_HEADER_BYTES, findBoxes, findTopLevelBox, getBox, getBoxView, openBoxReader } from './boxes.js'
import { buildIndexedMoov } from './indexed-moov.js'
import { createSampleTable } from './sample-table.js'
import { listChunkOffsets, listTableEntries } from './table-samples.js'
import { listTrackRuns } from './track-runs.js'
import { isVideoTrack, parseVideoTrack } from './video-index.js'

function findKeyFrameIndex (stbl, atTicks) {
  let frameCount = 0
  for (const [count, durationTicks] of listTableEntries(stbl, 'stts', 2)) {
    if (atTicks >= 0) frameCount += Math.min(count, Math.floor(atTicks / durationTicks) + 1)
    atTicks -= count * durationTicks
  }
  // Without this box, every frame is a key frame.
  const keyNumbers = listTableEntries(stbl, 'stss', 1)?.flat()
  return (keyNumbers ? keyNumbers.findLast((number) => number <= frameCount) : frameCount) - 1
}

function locateSample (stbl, sampleIndex) {
  const stsz = getBoxView(stbl, 'stsz')
  const getSizeBytes = (index) => stsz.getUint32(4) || stsz.getUint32(12 + 4 * index)
  const sampleCountsByFirstChunk = new Map(listTableEntries(stbl, 'stsc', 3))
  let firstIndex = 0
  let chunkSampleCount = 0
  for (const [chunkIndex, chunkOffset] of listChunkOffsets(stbl).entries()) {
    chunkSampleCount = sampleCountsByFirstChunk.get(chunkIndex + 1) ?? chunkSampleCount
    if (sampleIndex < firstIndex + chunkSampleCount) {
      let offset = chunkOffset
      for (let index = firstIndex; index < sampleIndex; index++) offset += getSizeBytes(index)
      return { offset, sizeBytes: getSizeBytes(sampleIndex) }
    }
    firstIndex += chunkSampleCount
  }
  throw new RangeError(`no chunk holds sampleIndex ${sampleIndex}`)
}

async function locateFirstFragmentSample (reader, { trackId, defaultsByTrackId }) {
  const moof = await findTopLevelBox(reader, ['moof'])
  if (!moof) throw new RangeError('the file has no fragment')
  const run = listTrackRuns({ moofBody: await reader.readBody(moof), moofOffset: moof.offset, defaultsByTrackId })
    .find((run) => run.trackId === trackId && run.samples.length > 0)
  if (!run) throw new RangeError('the first fragment has no video')
  return { offset: run.dataOffset, sizeBytes: run.samples[0].sizeBytes }
}

const removeEditLists = (moovBody) => rebuildBox('moov', moovBody, {
  trak: (trak) => rebuildBox('trak', trak, { edts: omitBox })
}).subarray(BOX_HEADER_BYTES)

/** Resolves to a file with the last key frame at or before `atUs`. A file without an index gives its first frame. */
export async function buildKeyFrameFile ({ mediaStore, path, atUs }) {
  const reader = await openBoxReader({ mediaStore, path })
  const ftyp = await reader.readBox(0)
  const moov = await findTopLevelBox(reader, ['moov'])
  if (!moov) throw new RangeError('the file has no moov')
  const moovBody = await reader.readBody(moov)
  const track = parseVideoTrack(moovBody)
  const stbl = getBox(findBoxes(moovBody, 'trak').find(isVideoTrack), 'mdia/minf/stbl')
  const { offset, sizeBytes } = track.frameCount > 0
    ? locateSample(stbl, findKeyFrameIndex(stbl, atUs * track.timescale / 1e6))
    : await locateFirstFragmentSample(reader, track)

  const table = createSampleTable()
  const sample = { durationTicks: track.timescale, offsetTicks: 0, sizeBytes, isSync: true }
  table.addRun({ dataOffset: ftyp.endOffset + BOX_HEADER_BYTES, durationTicks: track.timescale, samples: [sample] })
  return concatBytes(
    await reader.readBytes(0, ftyp.endOffset),
    buildBox('mdat', await reader.readBytes(offset, sizeBytes)),
    buildIndexedMoov({ moovBody: removeEditLists(moovBody), tablesByTrackId: new Map([[track.trackId, table]]) })
  )
}
