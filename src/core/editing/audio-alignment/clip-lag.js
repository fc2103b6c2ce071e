// How much later one clip of a take plays a sound than another does. Only a few windows are decoded, whatever the
// clips' length. `levels` are the take's (library/levels/take-levels.js).

import { BLOCK_BYTES, BLOCK_MS } from '#core/foundation/audio/level-format.js'
import { clampValue, computePercentile } from '#core/foundation/common/numbers.js'
import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'
import { decodeClipAudio, listLoudWindows } from '#core/library/levels/clip-audio.js'
import { convertToClipAudioMs, convertToTakeMs } from '#core/library/takes/take.js'

import { crossCorrelate, findPeak } from './cross-correlation.js'
import { estimateAudioLag } from './estimate-audio-lag.js'

export const SEARCH_MS = 500
const WINDOW_MS = 4000
const MIN_WINDOW_MS = 1000
const WINDOW_COUNT = 8
const MAX_FAILURE_COUNT = 4
const SUFFICIENT_MATCH_COUNT = 3
// The maximum difference between two windows' lags in one cluster. Speakers can be several metres apart, and each metre
// adds 3 ms.
const AGREEMENT_MS = 25
// The decimation factor of the correlated audio. Speech has little energy above 12 kHz.
const SAMPLE_STRIDE = 2

const ENVELOPE_STEP_BLOCK_COUNT = 4
// The limit of one envelope step: 12 dB, in summed half-decibel codes. An edge of digital silence then weighs no more
// than a syllable.
const MAX_ENVELOPE_CHANGE = 24 * ENVELOPE_STEP_BLOCK_COUNT

const findLargestCluster = (lagsMs) => lagsMs
  .map((centerMs) => lagsMs.filter((lagMs) => Math.abs(lagMs - centerMs) <= AGREEMENT_MS))
  .reduce((largest, cluster) => cluster.length > largest.length ? cluster : largest, [])

/** Resolves to the lag in milliseconds if it is near `expectedLagMs`, or to null unless windows agree on one. */
export async function measureClipLag ({ transcoder, levels, clip, reference, expectedLagMs = 0, yieldThread }) {
  const [startMs, endMs] = [0, reference.durationMs].map((referenceMs) =>
    clampValue(convertToClipAudioMs(clip, convertToTakeMs(reference, referenceMs) + expectedLagMs), 0, clip.durationMs))
  const windowMs = clampValue(Math.floor(endMs - startMs), MIN_WINDOW_MS, WINDOW_MS)
  const windowStartsMs =
    listLoudWindows(levels.getClipLevels(clip), { startMs, endMs, windowMs, windowCount: WINDOW_COUNT })
  const decodeWindow = (source, sourceMs, marginMs) => decodeClipAudio(
    transcoder, source, { startMs: sourceMs - marginMs, durationMs: windowMs + 2 * marginMs, stride: SAMPLE_STRIDE })
  const lagsMs = []

  for (const [index, clipMs] of windowStartsMs.entries()) {
    const referenceMs = convertToClipAudioMs(reference, convertToTakeMs(clip, clipMs) - expectedLagMs)
    const match = await estimateAudioLag({
      referenceSamples: await decodeWindow(reference, referenceMs, SEARCH_MS),
      samples: await decodeWindow(clip, clipMs, 0),
      sampleRateHz: OUTPUT_SAMPLE_RATE_HZ / SAMPLE_STRIDE,
      yieldThread
    })
    if (match) lagsMs.push(expectedLagMs + SEARCH_MS - match.lagMs)
    const hasReachedFailureLimit = lagsMs.length === 0 && index + 1 === MAX_FAILURE_COUNT
    if (hasReachedFailureLimit || findLargestCluster(lagsMs).length === SUFFICIENT_MATCH_COUNT) break
  }
  const cluster = findLargestCluster(lagsMs)
  return cluster.length >= (windowStartsMs.length > 2 ? 2 : 1) ? computePercentile(cluster, 0.5) : null
}

/** The change of loudness from each 100 ms to the next, which does not depend on a microphone's gain. */
function buildEnvelope ({ bytes, blockCount }) {
  const changes = new Float32Array(Math.floor(blockCount / ENVELOPE_STEP_BLOCK_COUNT))
  for (let index = 0, offset = 0, previousSum = 0; index < changes.length; index++) {
    let sum = 0
    for (let block = 0; block < ENVELOPE_STEP_BLOCK_COUNT; block++, offset += BLOCK_BYTES) sum += bytes[offset]
    if (index > 0) changes[index] = clampValue(sum - previousSum, -MAX_ENVELOPE_CHANGE, MAX_ENVELOPE_CHANGE)
    previousSum = sum
  }
  return changes
}

/** As `measureClipLag`, for a clip that may be anywhere. The stored levels give the lag to expect. */
export async function searchClipLag (options) {
  const { levels, clip, reference, yieldThread } = options
  const referenceEnvelope = buildEnvelope(levels.getClipLevels(reference))
  await yieldThread()
  const values = buildEnvelope(levels.getClipLevels(clip))
  const { correlations, firstLag } = await crossCorrelate({ reference: referenceEnvelope, values, yieldThread })
  const peakIndex = findPeak(correlations.map((value) => value > 0 ? value : 0)).index
  const referenceMs = (firstLag + peakIndex) * ENVELOPE_STEP_BLOCK_COUNT * BLOCK_MS
  const expectedLagMs = convertToTakeMs(clip, 0) - convertToTakeMs(reference, referenceMs)
  const lagMs = await measureClipLag({ ...options, expectedLagMs })
  // The levels of a short clip can match in the wrong position.
  return lagMs === null && Math.abs(expectedLagMs) > SEARCH_MS ? measureClipLag(options) : lagMs
}
