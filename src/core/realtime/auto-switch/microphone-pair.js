// Decides which of two microphones is nearer to the speaker. Their level difference is the sum of a constant, from
// their gains, and a term whose sign depends on who speaks. On tripods the constant is the larger.

import { updateAverage } from '#core/foundation/common/numbers.js'
import { CLEAR_PEAK_DISTANCE_DB, createGainEstimator } from './gain-estimator.js'

const MEAN_WEIGHT = 0.3
// The longest run of identical levels that counts as the jitter buffer's substitute for missing ones.
const MAX_REPEAT_COUNT = 5
const REPEATED_LEVEL_WEIGHT = 0.02
// The thresholds of `isMixed`. A level difference midway between two distant peaks means two simultaneous voices,
// provided that both levels are direct speech and not noise or reverberation.
const MIXED_PEAK_DISTANCE_DB = 14
const MIXED_MARGIN_RATIO = 0.25
const DIRECT_ABOVE_FLOOR_DB = 12

const isRepeatedLevel = ({ repeatCount }) => repeatCount > 0 && repeatCount <= MAX_REPEAT_COUNT
const isDirectSpeech = ({ dbfs, floorDbfs, stepDb }) => dbfs - floorDbfs > DIRECT_ABOVE_FLOOR_DB && stepDb > 0

export function createMicrophonePair () {
  const gainEstimator = createGainEstimator()
  let latestDb = null
  let meanDb = null

  return {
    /**
     * Takes two aligned levels of speech. `marginDb` is positive if `first` is nearer.
     * `isMixed` says that the other microphone's speaker is heard too.
     */
    compareLevels (first, second) {
      const isRepeated = isRepeatedLevel(first) || isRepeatedLevel(second)
      const weight = isRepeated ? REPEATED_LEVEL_WEIGHT : 1
      latestDb = updateAverage(latestDb, first.dbfs - second.dbfs, weight)
      meanDb = updateAverage(meanDb, first.dbfs - second.dbfs, weight * MEAN_WEIGHT)
      const { gainDb, peakDistanceDb } = gainEstimator.addLevels(first, second, isRepeated ? null : meanDb)

      const marginDb = (peakDistanceDb >= CLEAR_PEAK_DISTANCE_DB ? latestDb : meanDb) - gainDb
      const isMixed = peakDistanceDb >= MIXED_PEAK_DISTANCE_DB && [first, second].every(isDirectSpeech) &&
        Math.abs(marginDb) < MIXED_MARGIN_RATIO * peakDistanceDb
      return { marginDb, isMixed }
    }
  }
}
