// One clip's levels in clip time, with the summaries that make any range of them cheap to read.

import {
  BLOCK_BYTES, BLOCK_MS, CODE_COUNT, convertPowerToDb, encodeLevel, POWERS_BY_CODE
} from '#core/foundation/audio/level-format.js'

const PYRAMID_FACTOR = 8

/**
 * @typedef {object} ClipLevels
 * @property {Uint8Array} bytes As in audio/level-format.js.
 * @property {number} blockCount
 * @property {{ codes: Uint8Array, stride: number }[]} peakPyramid Layer n has one peak code, at every `stride` bytes,
 *   for each PYRAMID_FACTOR ** n blocks.
 * @property {Uint32Array} histogram How many 100 ms of the clip have each loudness code, outside its audio gaps.
 */

function reducePeaks ({ codes, stride }) {
  const groupBytes = stride * PYRAMID_FACTOR
  const byteCount = codes.length
  const reducedCodes = new Uint8Array(Math.ceil(byteCount / groupBytes))
  for (let index = 0, offset = 0; offset < byteCount; index++) {
    const endOffset = offset + groupBytes < byteCount ? offset + groupBytes : byteCount
    let maxCode = 0
    for (; offset < endOffset; offset += stride) if (codes[offset] > maxCode) maxCode = codes[offset]
    reducedCodes[index] = maxCode
  }
  return { codes: reducedCodes, stride: 1 }
}

// The maximum number of 100 ms windows in a histogram (15 minutes). A longer clip is subsampled, which barely changes
// its percentiles.
const MAX_HISTOGRAM_SAMPLE_COUNT = 9000
const HISTOGRAM_WINDOW_BLOCK_COUNT = 4

function buildHistogram (levels, audioGaps) {
  const histogram = new Uint32Array(CODE_COUNT)
  const windowCount = Math.floor(levels.blockCount / HISTOGRAM_WINDOW_BLOCK_COUNT)
  const stride = Math.ceil(windowCount / MAX_HISTOGRAM_SAMPLE_COUNT)
  for (let windowIndex = 0; windowIndex < windowCount; windowIndex += stride) {
    const startBlock = windowIndex * HISTOGRAM_WINDOW_BLOCK_COUNT
    const endBlock = startBlock + HISTOGRAM_WINDOW_BLOCK_COUNT
    if (audioGaps.some(({ startMs, endMs }) => startMs < endBlock * BLOCK_MS && startBlock * BLOCK_MS < endMs)) continue
    histogram[encodeLevel(convertPowerToDb(computeMeanPower(levels, startBlock, endBlock)))] += stride
  }
  return histogram
}

/** @returns {ClipLevels} */
export function buildClipLevels (bytes, { audioGaps = [] }) {
  const peakPyramid = [{ codes: bytes.subarray(1), stride: BLOCK_BYTES }]
  while (peakPyramid.at(-1).codes.length > PYRAMID_FACTOR) peakPyramid.push(reducePeaks(peakPyramid.at(-1)))
  const levels = { bytes, blockCount: Math.floor(bytes.length / BLOCK_BYTES), peakPyramid }
  return { ...levels, histogram: buildHistogram(levels, audioGaps) }
}

/** The K-weighted power of the blocks from `startBlock` until `endBlock`. Blocks that the clip lacks are silent. */
export function computeMeanPower ({ bytes }, startBlock, endBlock) {
  let powerSum = 0
  for (let block = startBlock; block < endBlock; block++) powerSum += POWERS_BY_CODE[bytes[block * BLOCK_BYTES] ?? 0]
  return powerSum / (endBlock - startBlock)
}

/** Reads fewer than 2 * PYRAMID_FACTOR codes, and so rounds the ends of a long range. Adjacent ranges leave no gap. */
export function findPeakCode ({ peakPyramid }, startBlock, blockCount) {
  let layerIndex = 0
  let layerBlockCount = 1
  for (; layerIndex < peakPyramid.length - 1 && 2 * PYRAMID_FACTOR * layerBlockCount <= blockCount; layerIndex++) {
    layerBlockCount *= PYRAMID_FACTOR
  }
  const { codes, stride } = peakPyramid[layerIndex]
  const startIndex = Math.floor(startBlock / layerBlockCount)
  const endIndex = Math.max(startIndex + 1, Math.floor((startBlock + blockCount) / layerBlockCount))
  const endOffset = Math.min(endIndex * stride, codes.length)
  let maxCode = 0
  for (let offset = Math.max(0, startIndex) * stride; offset < endOffset; offset += stride) {
    if (codes[offset] > maxCode) maxCode = codes[offset]
  }
  return maxCode
}

/** The levels of a clip whose proxy has two files. The second starts at `remainderStartMs`, before the first ends. */
export function joinLevelBytes (partialBytes, remainderBytes, remainderStartMs) {
  const startOffset = Math.round(remainderStartMs / BLOCK_MS) * BLOCK_BYTES
  const bytes = new Uint8Array(startOffset + remainderBytes.length)
  bytes.set(remainderBytes, startOffset)
  // The blocks of the two files need not line up, so each peak also counts in the blocks beside it.
  for (let offset = 1; offset < remainderBytes.length; offset += BLOCK_BYTES) {
    bytes[startOffset + offset] = Math.max(
      remainderBytes[offset - BLOCK_BYTES] ?? 0, remainderBytes[offset], remainderBytes[offset + BLOCK_BYTES] ?? 0)
  }
  bytes.set(partialBytes.subarray(0, startOffset))
  return bytes
}
