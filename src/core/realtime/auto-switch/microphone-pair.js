// Decides which of two microphones is nearer to the speaker. Their level difference is the sum of a constant, from
// their gains, and a term whose sign depends on who speaks. On tripods the constant is the larger, so it is learned.

import { createDifferenceHistogram } from './difference-histogram.js'

// Weights of one sample in the moving averages.
const SLOW_WEIGHT = 0.3
const REVERBERATION_WEIGHT = 0.15
// A level that repeats exactly, but only briefly, stands in for one that has not arrived.
const MAX_REPEAT_COUNT = 5
const REPEATED_LEVEL_FACTOR = 0.02
const REVERBERATION_STEP_DB = -4
const MIN_PEAK_DISTANCE_DB = 2
// One speaker who moves also makes two peaks: close together, and far from any likely gain difference.
const MIN_PEAK_DISTANCE_RATIO = 0.35
// Closer peaks overlap unless the difference is averaged for longer.
const CLEAR_PEAK_DISTANCE_DB = 8
const UNCALIBRATED_MARGIN_DB = 1

const updateAverage = (average, value, weight) => average === null ? value : average + weight * (value - average)

export function createMicrophonePair () {
  const histogram = createDifferenceHistogram()
  let fastDb = null
  let slowDb = null
  let reverberationDb = null
  let gainDb = null
  let peakDistanceDb = 0

  function learnGain (floorDb) {
    const peaks = histogram.findOuterPeaks()
    if (!peaks) return
    const middleDb = (peaks.lowDb + peaks.highDb) / 2
    const deviationDb = Math.min(Math.abs(middleDb), Math.abs(middleDb - floorDb))
    const minDistanceDb = Math.max(MIN_PEAK_DISTANCE_DB, MIN_PEAK_DISTANCE_RATIO * deviationDb)
    if (peaks.highDb - peaks.lowDb < minDistanceDb) return
    gainDb = middleDb
    peakDistanceDb = peaks.highDb - peaks.lowDb
  }

  return {
    /** Takes two aligned levels of speech. Returns a positive margin in dB if `first` is nearer, and 0 if unknown. */
    compareLevels (first, second) {
      const differenceDb = first.dbfs - second.dbfs
      const floorDb = first.floorDbfs - second.floorDbfs
      const isRepeated = [first, second].some(({ repeatCount }) => repeatCount > 0 && repeatCount <= MAX_REPEAT_COUNT)
      const factor = isRepeated ? REPEATED_LEVEL_FACTOR : 1
      fastDb = updateAverage(fastDb, differenceDb, factor)
      slowDb = updateAverage(slowDb, differenceDb, factor * SLOW_WEIGHT)
      if (Math.max(first.stepDb, second.stepDb) < REVERBERATION_STEP_DB) {
        reverberationDb = updateAverage(reverberationDb, differenceDb, REVERBERATION_WEIGHT)
      }
      // Until two people have spoken, the evidence is what reaches both microphones alike: noise and reverberation.
      const estimatedGainDb = 0.3 * floorDb + 0.5 * (reverberationDb ?? floorDb)
      if (!isRepeated) histogram.addValue(slowDb, gainDb ?? estimatedGainDb)
      learnGain(floorDb)

      const marginDb = (peakDistanceDb < CLEAR_PEAK_DISTANCE_DB ? slowDb : fastDb) - (gainDb ?? estimatedGainDb)
      return gainDb === null && Math.abs(marginDb) < UNCALIBRATED_MARGIN_DB ? 0 : marginDb
    }
  }
}
