// Decides which of two microphones is nearer to the speaker. Their level difference is the sum of a constant, from
// their gains, and a term whose sign depends on who speaks. On tripods the constant is the larger, so it is learned.

import { createDifferenceHistogram } from './difference-histogram.js'

// Weights of one sample in the moving averages.
const SLOW_WEIGHT = 0.3
const REVERBERATION_WEIGHT = 0.15
const FLOOR_WEIGHT = 0.05
// A level that repeats exactly, but only briefly, stands in for one that has not arrived.
const MAX_REPEAT_COUNT = 5
const REPEATED_LEVEL_FACTOR = 0.02
const REVERBERATION_STEP_DB = -4
const MIN_PEAK_DISTANCE_DB = 2.5
// One speaker who moves also makes two peaks: close together, and far from any likely gain difference.
const MIN_PEAK_DISTANCE_RATIO = 0.35
// Closer peaks overlap unless the difference is averaged for longer.
const CLEAR_PEAK_DISTANCE_DB = 8
const FLOOR_SHARE = 0.3
const UNCALIBRATED_MARGIN_DB = 0.5
// Between two distant peaks, a difference is of two voices at once, unless it is of noise or reverberation.
const MIXED_PEAK_DISTANCE_DB = 14
const MIXED_MARGIN_RATIO = 0.25

const isDirectSound = ({ dbfs, floorDbfs, stepDb }) => dbfs - floorDbfs > 12 && stepDb > 0
const updateAverage = (average, value, weight) => average === null ? value : average + weight * (value - average)

export function createMicrophonePair () {
  const histogram = createDifferenceHistogram()
  let fastDb = null
  let slowDb = null
  let floorDb = null
  let reverberationDb = null
  let gainDb = null
  let peakDistanceDb = 0

  function learnGain () {
    const peaks = histogram.findOuterPeaks()
    if (!peaks) return
    const middleDb = (peaks.lowDb + peaks.highDb) / 2
    const deviationDb = Math.min(Math.abs(middleDb), Math.abs(middleDb - floorDb))
    const minDistanceDb = Math.max(MIN_PEAK_DISTANCE_DB, MIN_PEAK_DISTANCE_RATIO * deviationDb)
    peakDistanceDb = peaks.highDb - peaks.lowDb
    gainDb = peakDistanceDb >= minDistanceDb ? middleDb : null
  }

  return {
    /**
     * Takes two aligned levels of speech. `marginDb` is positive if `first` is nearer, and 0 if that is unknown.
     * `isMixed` says that the other microphone's speaker is heard too.
     */
    compareLevels (first, second) {
      const differenceDb = first.dbfs - second.dbfs
      floorDb = updateAverage(floorDb, first.floorDbfs - second.floorDbfs, FLOOR_WEIGHT)
      const isRepeated = [first, second].some(({ repeatCount }) => repeatCount > 0 && repeatCount <= MAX_REPEAT_COUNT)
      const factor = isRepeated ? REPEATED_LEVEL_FACTOR : 1
      fastDb = updateAverage(fastDb, differenceDb, factor)
      slowDb = updateAverage(slowDb, differenceDb, factor * SLOW_WEIGHT)
      if (Math.max(first.stepDb, second.stepDb) < REVERBERATION_STEP_DB) {
        reverberationDb = updateAverage(reverberationDb, differenceDb, REVERBERATION_WEIGHT)
      }
      // Until two people have spoken, the evidence is what reaches both microphones alike: noise and reverberation.
      const estimatedGainDb = updateAverage(reverberationDb, floorDb, FLOOR_SHARE)
      if (!isRepeated) histogram.addValue(slowDb, gainDb ?? estimatedGainDb)
      learnGain()

      const isClear = peakDistanceDb >= CLEAR_PEAK_DISTANCE_DB
      const marginDb = (isClear ? fastDb : slowDb) - (gainDb ?? estimatedGainDb)
      const isUnknown = gainDb === null && Math.abs(marginDb) < UNCALIBRATED_MARGIN_DB
      const isMixed = peakDistanceDb >= MIXED_PEAK_DISTANCE_DB && !isRepeated &&
        Math.abs(marginDb) < MIXED_MARGIN_RATIO * peakDistanceDb && [first, second].every(isDirectSound)
      return { marginDb: isUnknown ? 0 : marginDb, isMixed }
    }
  }
}
