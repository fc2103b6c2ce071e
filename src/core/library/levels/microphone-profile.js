// What a microphone recorded during a take, from the distribution of its loudness. Speech and music rise above the
// microphone's own floor. Noise and hum stay at it, however loud they are.

import {
  CODE_COUNT, convertPowerToDb, decodeLevel, POWERS_BY_CODE, SILENCE_DB
} from '#core/foundation/audio/level-format.js'
import { sumValues } from '#core/foundation/common/numbers.js'

const FLOOR_FRACTION = 0.1
const MIN_SIGNAL_LUFS = -55
// The two criteria for `hasSignal`: `minCount` windows of 100 ms far above the noise floor, as with a few words, or
// `minFraction` of all windows slightly above it, as with music.
const BRIEF_SIGNAL = { aboveFloorDb: 10, minCount: 5 }
const SUSTAINED_SIGNAL = { aboveFloorDb: 4, minFraction: 0.2 }
// The speech level is the mean of a band around the signal's loudest 2%. A clap is above that band, and the voice of
// someone at another microphone is below it.
const LOUD_FRACTION = 0.02
const SPEECH_BAND_DB = { below: 10, above: 3 }

/**
 * @typedef {object} MicrophoneProfile
 * @property {boolean} hasSignal False if it recorded only silence or steady noise.
 * @property {number} speechLufs Without a signal, the loudness of the noise.
 * @property {number} floorLufs
 */

const countWindows = (bins) => sumValues(bins, ({ count }) => count)

/** The loudness that the loudest `count` windows reach. `bins` are in descending order. */
function findLufsAtCount (bins, count) {
  let remainingCount = count
  return bins.find((bin) => (remainingCount -= bin.count) <= 0)?.lufs ?? SILENCE_DB
}

const computeMeanLufs = (bins) => bins.length === 0
  ? SILENCE_DB
  : convertPowerToDb(sumValues(bins, ({ code, count }) => count * POWERS_BY_CODE[code]) / countWindows(bins))

/** `histograms` are those of the microphone's clips. @returns {MicrophoneProfile} */
export function buildMicrophoneProfile (histograms) {
  const bins = Array.from({ length: CODE_COUNT }, (_, code) => (
    { code, lufs: decodeLevel(code), count: sumValues(histograms, (histogram) => histogram[code]) }
  )).filter(({ count }) => count > 0).reverse()
  const floorLufs = findLufsAtCount(bins, (1 - FLOOR_FRACTION) * countWindows(bins))
  const listSignalBins = ({ aboveFloorDb }) =>
    bins.filter(({ lufs }) => lufs >= Math.max(MIN_SIGNAL_LUFS, floorLufs + aboveFloorDb))
  const signalCount = countWindows(listSignalBins(SUSTAINED_SIGNAL))
  const hasSignal = countWindows(listSignalBins(BRIEF_SIGNAL)) >= BRIEF_SIGNAL.minCount ||
    signalCount >= Math.max(BRIEF_SIGNAL.minCount, SUSTAINED_SIGNAL.minFraction * countWindows(bins))
  if (!hasSignal) return { hasSignal, speechLufs: computeMeanLufs(bins), floorLufs }

  const loudLufs = findLufsAtCount(bins, Math.max(BRIEF_SIGNAL.minCount, LOUD_FRACTION * signalCount))
  const speechBins =
    bins.filter(({ lufs }) => lufs >= loudLufs - SPEECH_BAND_DB.below && lufs <= loudLufs + SPEECH_BAND_DB.above)
  return { hasSignal, speechLufs: computeMeanLufs(speechBins), floorLufs }
}
