// Lays out an ordinary MP4 whose samples are in other files: `ftyp`, one `mdat` in which the tracks alternate about
// each second, and `moov`. It reads only sample indexes, a block at a time, so no sample passes through JavaScript.

import { concatBytes, encodeUtf8 } from '#core/foundation/common/bytes.js'

import { buildBox, buildLargeBoxHeader, encodeUint32s } from './box-writer.js'
import { LARGE_HEADER_BYTES } from './boxes.js'
import { buildMergedMoov } from './merged-moov.js'
import { BLOCK_SAMPLE_COUNT } from './sample-index.js'
import { createSampleTable } from './sample-table.js'
import { isVideoTrack } from './video-index.js'

/**
 * @typedef {object} SampleSpan One or more consecutive samples of one file.
 * @property {import('./sample-index.js').SampleIndex} index
 * @property {number} startIndex
 * @property {number} endIndex
 * @property {number} startTicks When the span starts in the output track.
 * @property {(sample: object, sampleIndex: number) => number} getEndTicks When a sample ends in the output track.
 *
 * @typedef {object} Chunk
 * @property {import('#core/foundation/services/transcoder.js').ByteRange[]} ranges
 * @property {SampleSpan | null} finishedSpan The span whose last chunk this is.
 */

const getBlockEndIndex = (span, startIndex) => Math.min(span.endIndex, startIndex + BLOCK_SAMPLE_COUNT)

async function sumSampleBytes (spans) {
  let totalBytes = 0
  for (const span of spans) {
    for (let sampleIndex = span.startIndex; sampleIndex < span.endIndex;) {
      const endIndex = getBlockEndIndex(span, sampleIndex)
      const getSample = await span.index.loadSamples(sampleIndex, endIndex)
      while (sampleIndex < endIndex) totalBytes += getSample(sampleIndex++).sizeBytes
    }
  }
  return totalBytes
}

function createTrackCursor ({ spans, timescale, table }) {
  const tableSample = { durationTicks: 0, sizeBytes: 0, isSync: false }
  let spanIndex = 0
  let { startIndex: sampleIndex, startTicks: nextTicks } = spans[0]
  let getSample = null

  /** Adds up to one second of samples to the table, at `dataOffset` of the output. @returns {Promise<Chunk>} */
  async function takeChunk (dataOffset) {
    const span = spans[spanIndex]
    const startTicks = nextTicks
    const ranges = []
    table.startChunk({ dataOffset, startTicks })
    for (let range; sampleIndex < span.endIndex && nextTicks - startTicks < timescale; sampleIndex++) {
      if ((sampleIndex - span.startIndex) % BLOCK_SAMPLE_COUNT === 0) {
        getSample = await span.index.loadSamples(sampleIndex, getBlockEndIndex(span, sampleIndex))
      }
      const sample = getSample(sampleIndex)
      const { offset, sizeBytes } = sample
      tableSample.durationTicks = span.getEndTicks(sample, sampleIndex) - nextTicks
      tableSample.sizeBytes = sizeBytes
      tableSample.isSync = sample.isSync
      table.addSample(tableSample)
      nextTicks += tableSample.durationTicks
      if (range && range.offset + range.sizeBytes === offset) range.sizeBytes += sizeBytes
      else ranges.push(range = { path: span.index.path, offset, sizeBytes })
    }
    table.endChunk()
    if (sampleIndex < span.endIndex) return { ranges, finishedSpan: null }
    const nextSpan = spans[++spanIndex]
    sampleIndex = nextSpan?.startIndex
    nextTicks = nextSpan?.startTicks ?? Infinity
    return { ranges, finishedSpan: span }
  }

  return { takeChunk, getNextSeconds: () => nextTicks / timescale }
}

/**
 * Each of `sourceTracks` is a Track (track-reader.js), which gives the sample description, with its `spans`. The file
 * is `headerBytes`, then the ranges of `takeChunks` until it returns none, then the byte arrays of `listMoovParts()`.
 */
export async function createMp4Assembler (sourceTracks) {
  const tracks = sourceTracks.map((track) => ({ ...track, table: createSampleTable() }))
  const cursors = tracks.map(createTrackCursor)
  const sampleBytes = await sumSampleBytes(tracks.flatMap(({ spans }) => spans))
  const brand = tracks.some(({ trak }) => isVideoTrack(trak)) ? 'mp42' : 'M4A '
  const headerBytes = concatBytes(
    buildBox('ftyp', encodeUtf8(brand), encodeUint32s([0]), encodeUtf8(`${brand}isomiso2`)),
    buildLargeBoxHeader('mdat', LARGE_HEADER_BYTES + sampleBytes)
  )
  let dataOffset = headerBytes.length

  /** @returns {Promise<Chunk[]>} */
  async function takeChunks (maxChunkCount) {
    const chunks = []
    while (chunks.length < maxChunkCount) {
      const cursor = cursors.reduce((left, right) => right.getNextSeconds() < left.getNextSeconds() ? right : left)
      if (cursor.getNextSeconds() === Infinity) break
      const chunk = await cursor.takeChunk(dataOffset)
      for (const { sizeBytes } of chunk.ranges) dataOffset += sizeBytes
      chunks.push(chunk)
    }
    return chunks
  }

  return { headerBytes, sampleBytes, takeChunks, listMoovParts: () => buildMergedMoov(tracks) }
}
