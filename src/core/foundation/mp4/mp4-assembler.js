// Lays out an ordinary MP4 whose samples are in other files: `ftyp`, one `mdat` in which the tracks alternate about
// each second, and `moov`. It reads and writes nothing, so no sample passes through JavaScript.

import { concatBytes, encodeUtf8 } from '#core/foundation/common/bytes.js'

import { buildBox, buildLargeBoxHeader, encodeUint32s } from './box-writer.js'
import { LARGE_HEADER_BYTES } from './boxes.js'
import { buildMergedMoov } from './merged-moov.js'
import { createSampleTable } from './sample-table.js'
import { isVideoTrack } from './video-index.js'

/**
 * @typedef {object} SampleSpan Consecutive samples of one file.
 * @property {import('./track-reader.js').SampleIndex} index
 * @property {number} startIndex
 * @property {number} endIndex
 * @property {(sampleIndex: number) => number} getOutputTicks When a sample starts in the output track. For `endIndex`,
 *   when the span ends.
 *
 * @typedef {object} Chunk
 * @property {import('#core/foundation/services/transcoder.js').ByteRange[]} ranges
 * @property {SampleSpan | null} finishedSpan The span whose last chunk this is.
 */

function sumSampleBytes (spans) {
  let totalBytes = 0
  for (const { index, startIndex, endIndex } of spans) {
    for (let sampleIndex = startIndex; sampleIndex < endIndex; sampleIndex++) totalBytes += index.sizes[sampleIndex]
  }
  return totalBytes
}

function createTrackCursor ({ spans, timescale, table }) {
  let spanIndex = 0
  let sampleIndex = spans[0].startIndex

  /** Adds up to one second of samples to the table, at `dataOffset` of the output. @returns {Chunk} */
  function takeChunk (dataOffset) {
    const span = spans[spanIndex]
    const { index: { path, offsets, sizes, syncFlags }, endIndex, getOutputTicks } = span
    const run = { dataOffset, startTicks: getOutputTicks(sampleIndex), durationTicks: 0, samples: [] }
    const ranges = []
    for (let range; sampleIndex < endIndex && run.durationTicks < timescale; sampleIndex++) {
      const sizeBytes = sizes[sampleIndex]
      const durationTicks = getOutputTicks(sampleIndex + 1) - run.startTicks - run.durationTicks
      run.samples.push({ durationTicks, offsetTicks: 0, sizeBytes, isSync: syncFlags[sampleIndex] })
      run.durationTicks += durationTicks
      if (range && range.offset + range.sizeBytes === offsets[sampleIndex]) range.sizeBytes += sizeBytes
      else ranges.push(range = { path, offset: offsets[sampleIndex], sizeBytes })
    }
    table.addRun(run)
    if (sampleIndex < endIndex) return { ranges, finishedSpan: null }
    sampleIndex = spans[++spanIndex]?.startIndex
    return { ranges, finishedSpan: span }
  }

  return { takeChunk, getNextSeconds: () => (spans[spanIndex]?.getOutputTicks(sampleIndex) ?? Infinity) / timescale }
}

/**
 * Each of `sourceTracks` is a Track (track-reader.js), which gives the sample description, with its `spans`. The file
 * is `headerBytes`, then the ranges of `takeChunks` until it returns none, then `buildMoov()`.
 */
export function createMp4Assembler (sourceTracks) {
  const tracks = sourceTracks.map((track) => ({ ...track, table: createSampleTable() }))
  const cursors = tracks.map(createTrackCursor)
  const sampleBytes = sumSampleBytes(tracks.flatMap(({ spans }) => spans))
  const brand = tracks.some(({ trak }) => isVideoTrack(trak)) ? 'mp42' : 'M4A '
  const headerBytes = concatBytes(
    buildBox('ftyp', encodeUtf8(brand), encodeUint32s([0]), encodeUtf8(`${brand}isomiso2`)),
    buildLargeBoxHeader('mdat', LARGE_HEADER_BYTES + sampleBytes)
  )
  let dataOffset = headerBytes.length

  /** @returns {Chunk[]} */
  function takeChunks (maxChunkCount) {
    const chunks = []
    while (chunks.length < maxChunkCount) {
      const cursor = cursors.reduce((left, right) => right.getNextSeconds() < left.getNextSeconds() ? right : left)
      if (cursor.getNextSeconds() === Infinity) break
      const chunk = cursor.takeChunk(dataOffset)
      for (const { sizeBytes } of chunk.ranges) dataOffset += sizeBytes
      chunks.push(chunk)
    }
    return chunks
  }

  return { headerBytes, sampleBytes, takeChunks, buildMoov: () => buildMergedMoov(tracks) }
}
