// Copies one key frame of an MP4 into a small MP4 of its own, with ranged reads. A malformed file throws a RangeError.

import { concatBytes } from '#core/foundation/common/bytes.js'

import { buildBox, omitBox, rebuildBox } from './box-writer.js'
import { BOX_HEADER_BYTES, findTopLevelBox, openBoxReader } from './boxes.js'
import { buildIndexedMoov } from './indexed-moov.js'
import { createSampleTable } from './sample-table.js'
import { openTables } from './table-reader.js'
import { readTrack } from './track-reader.js'
import { listTrackRuns } from './track-runs.js'
import { parseVideoTrack } from './video-index.js'

async function findKeyFrameIndex ({ stts, stss }, atTicks) {
  await stts.loadEntries()
  let frameCount = 0
  for (let entryIndex = 0; entryIndex < stts.entryCount && atTicks >= 0; entryIndex++) {
    const count = stts.readField(entryIndex)
    const durationTicks = stts.readField(entryIndex, 1)
    frameCount += Math.min(count, Math.floor(atTicks / durationTicks) + 1)
    atTicks -= count * durationTicks
  }
  // Without this box, every frame is a key frame.
  if (!stss) return frameCount - 1
  await stss.loadEntries()
  for (let entryIndex = stss.entryCount - 1; entryIndex >= 0; entryIndex--) {
    if (stss.readField(entryIndex) <= frameCount) return stss.readField(entryIndex) - 1
  }
  throw new RangeError(`no key frame is within the first frameCount ${frameCount}`)
}

async function locateSample ({ stsz, chunks }, sampleIndex) {
  await chunks.loadChunks()
  let firstIndex = 0
  for (let chunk; (chunk = chunks.readChunk()); firstIndex += chunk.sampleCount) {
    if (sampleIndex >= firstIndex + chunk.sampleCount) continue
    await stsz.loadEntries(firstIndex, chunk.sampleCount)
    let offset = chunk.dataOffset
    for (let index = firstIndex; index < sampleIndex; index++) offset += stsz.readField(index)
    return { offset, sizeBytes: stsz.readField(sampleIndex) }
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

const removeEditLists = (moovBody) => concatBytes(...rebuildBox('moov', moovBody, {
  trak: (trak) => rebuildBox('trak', trak, { edts: omitBox })
})).subarray(BOX_HEADER_BYTES)

/** Resolves to a file with the last key frame at or before `atUs`. A file without an index gives its first frame. */
export async function buildKeyFrameFile ({ mediaStore, path, atUs }) {
  const reader = await openBoxReader({ mediaStore, path })
  const ftyp = await reader.readBox(0)
  const { moovBody, tableBoxes } = await readTrack({ mediaStore, path, handlerType: 'vide' })
  const track = parseVideoTrack(moovBody)
  const tables = await openTables(reader, tableBoxes)
  const { offset, sizeBytes } = tables.stsz.entryCount > 0
    ? await locateSample(tables, await findKeyFrameIndex(tables, atUs * track.timescale / 1e6))
    : await locateFirstFragmentSample(reader, track)

  const table = createSampleTable()
  const sample = { durationTicks: track.timescale, offsetTicks: 0, sizeBytes, isSync: true }
  table.addRun({ dataOffset: ftyp.endOffset + BOX_HEADER_BYTES, samples: [sample] })
  return concatBytes(
    await reader.readBytes(0, ftyp.endOffset),
    buildBox('mdat', await reader.readBytes(offset, sizeBytes)),
    ...buildIndexedMoov({ moovBody: removeEditLists(moovBody), tablesByTrackId: new Map([[track.trackId, table]]) })
  )
}
