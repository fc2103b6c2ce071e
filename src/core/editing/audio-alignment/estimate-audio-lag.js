// Finds one recording in another, by the cross-correlation of their whitened audio.

import { sumValues } from '#core/foundation/common/numbers.js'

import { crossCorrelate, findPeak } from './cross-correlation.js'
import { decimateAudio, whitenAudio } from './whiten-audio.js'

const ANALYSIS_RATE_HZ = 8000
// The maximum length of a correlated excerpt. In a longer one, the drift between two clocks would widen the peak.
const EXCERPT_SECONDS = 12
const MAX_EXCERPT_COUNT = 5
// The radius around the highest correlation peak in which other peaks count as its echoes, not as competing matches.
const ECHO_SECONDS = 0.3
// Unrelated audio can match for the length of one syllable or note. So a peak must still exceed the second-highest one
// after its best-matching SYLLABLE_SECONDS are subtracted. A peak that meets SHARP_PEAK is exempt, because only the
// same broadband sound gives one.
const SYLLABLE_SECONDS = 0.4
const MIN_REMAINDER_TO_SECOND_PEAK = 1.7
const SHARP_PEAK = { minToSecondPeak: 3, minToRms: 15 }

/** The most that any `spanLength` values add to the correlation at `lag`, in the direction of `sign`. */
function findLargestContribution ({ reference, values, lag, sign, spanLength }) {
  const sums = new Float64Array(values.length + 1)
  let largest = 0
  for (let index = 0; index < values.length; index++) {
    sums[index + 1] = sums[index] + sign * values[index] * (reference[lag + index] ?? 0)
    const contribution = sums[index + 1] - (index < spanLength ? 0 : sums[index + 1 - spanLength])
    if (contribution > largest) largest = contribution
  }
  return largest
}

/** Resolves to the lag of a peak of either polarity that leaves no doubt, or to null. */
async function findDistinctLag ({ reference, values, rateHz, yieldThread }) {
  const { correlations, firstLag } = await crossCorrelate({ reference, values, yieldThread })
  const { index, magnitude } = findPeak(correlations)
  const echoLength = Math.round(Math.min(ECHO_SECONDS * rateHz, values.length / 4))
  const [startIndex, endIndex] = [Math.max(0, index - echoLength), index + echoLength]
  await yieldThread()
  const secondPeak = Math.max(...[correlations.subarray(0, startIndex), correlations.subarray(endIndex)]
    .map((others) => findPeak(others).magnitude))
  const neighbours = correlations.subarray(startIndex, endIndex)
  const rms = Math.sqrt(sumValues(neighbours, (value) => value * value) / neighbours.length)
  const lag = firstLag + index
  if (magnitude > SHARP_PEAK.minToSecondPeak * secondPeak && magnitude > SHARP_PEAK.minToRms * rms) return lag

  await yieldThread()
  const sign = Math.sign(correlations[index])
  const spanLength = Math.round(Math.min(SYLLABLE_SECONDS * rateHz, values.length / 5))
  const remainder = magnitude - findLargestContribution({ reference, values, lag, sign, spanLength })
  return remainder > MIN_REMAINDER_TO_SECOND_PEAK * Math.max(secondPeak, rms) ? lag : null
}

/** Resolves to where `samples` start in `referenceSamples`, in samples, or to null. */
async function findStartSample ({ referenceSamples, samples, sampleRateHz, yieldThread }) {
  const factor = Math.max(1, Math.round(sampleRateHz / ANALYSIS_RATE_HZ))
  const prepareAudio = async (values) => whitenAudio(await decimateAudio(values, factor, yieldThread), yieldThread)
  const reference = await prepareAudio(referenceSamples)
  const excerptLength = Math.min(samples.length, Math.round(EXCERPT_SECONDS * sampleRateHz))
  const excerptCount = Math.min(MAX_EXCERPT_COUNT, Math.ceil(samples.length / excerptLength))

  for (let excerptIndex = 0; excerptIndex < excerptCount; excerptIndex++) {
    const offset = Math.round((samples.length - excerptLength) * excerptIndex / Math.max(1, excerptCount - 1))
    const values = await prepareAudio(samples.subarray(offset, offset + excerptLength))
    const lag = await findDistinctLag({ reference, values, rateHz: sampleRateHz / factor, yieldThread })
    if (lag !== null) return lag * factor - offset
  }
  return null
}

/**
 * Resolves to `{ lagMs }`, which is where `samples` start in `referenceSamples` and may be negative. Resolves to null
 * for silence, unrelated audio, or audio that matches in several positions.
 *
 * @param {object} options
 * @param {Float32Array} options.referenceSamples Mono, as `samples` are.
 * @param {() => unknown} [options.yieldThread] Awaited after every few milliseconds of work.
 */
export async function estimateAudioLag ({ referenceSamples, samples, sampleRateHz, yieldThread = () => {} }) {
  if (!(sampleRateHz > 0 && sampleRateHz < Infinity)) throw new RangeError(`sampleRateHz ${sampleRateHz} is invalid`)
  const isSwapped = samples.length > referenceSamples.length
  const recordings = isSwapped
    ? { referenceSamples: samples, samples: referenceSamples }
    : { referenceSamples, samples }
  const startSample = await findStartSample({ ...recordings, sampleRateHz, yieldThread })
  return startSample === null ? null : { lagMs: 1000 * (isSwapped ? 0 - startSample : startSample) / sampleRateHz }
}
