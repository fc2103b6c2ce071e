// Estimates the gain difference of two microphones. It is the middle between their two speakers' level differences.
// Until both have spoken, the evidence is what reaches both microphones alike: noise and reverberation.

import { updateAverage } from '#core/foundation/common/numbers.js'
import { createDifferenceHistogram } from './difference-histogram.js'

const FLOOR_WEIGHT = 0.05
const MIN_REVERBERATION_WEIGHT = 0.01
const REVERBERATION_STEP_DB = -4
// The noise floor's share of the evidence halves after this many samples of reverberation.
const INITIAL_FLOOR_SHARE = 0.4
const FLOOR_HALF_SHARE_COUNT = 50
const MIN_PEAK_DISTANCE_DB = 2.5
// The minimum ratio of the peaks' distance to their midpoint's deviation from a likely gain difference. Below it, both
// peaks are attributed to one speaker who moved.
const MIN_PEAK_DISTANCE_RATIO = 0.35
/** The distance from which two peaks are fully trusted. Closer ones overlap, and one may belong to a third speaker. */
export const CLEAR_PEAK_DISTANCE_DB = 8

export function createGainEstimator () {
  const histogram = createDifferenceHistogram()
  let floorDb = null
  let reverberationDb = null
  let reverberationCount = 0
  let middleDb = null

  function updateAmbientDb (first, second) {
    floorDb = updateAverage(floorDb, first.floorDbfs - second.floorDbfs, FLOOR_WEIGHT)
    if (Math.max(first.stepDb, second.stepDb) < REVERBERATION_STEP_DB) {
      const weight = Math.max(MIN_REVERBERATION_WEIGHT, 1 / ++reverberationCount)
      reverberationDb = updateAverage(reverberationDb, first.dbfs - second.dbfs, weight)
    }
    const floorShare = INITIAL_FLOOR_SHARE / (1 + reverberationCount / FLOOR_HALF_SHARE_COUNT)
    return updateAverage(reverberationDb, floorDb, floorShare)
  }

  return {
    /** Takes two aligned levels of speech and their recent mean difference. Returns `{ gainDb, peakDistanceDb }`. */
    addLevels (first, second, meanDifferenceDb) {
      const ambientDb = updateAmbientDb(first, second)
      if (meanDifferenceDb !== null) histogram.addValue(meanDifferenceDb, middleDb ?? ambientDb)
      const { lowDb = 0, highDb = 0 } = histogram.findOuterPeaks() ?? {}
      const peakDistanceDb = highDb - lowDb
      middleDb = (lowDb + highDb) / 2
      const deviationDb = Math.min(Math.abs(middleDb), Math.abs(middleDb - floorDb))
      if (peakDistanceDb < Math.max(MIN_PEAK_DISTANCE_DB, MIN_PEAK_DISTANCE_RATIO * deviationDb)) middleDb = null

      const confidence = Math.min(1, peakDistanceDb / CLEAR_PEAK_DISTANCE_DB)
      return { gainDb: updateAverage(ambientDb, middleDb ?? ambientDb, confidence), peakDistanceDb }
    }
  }
}
