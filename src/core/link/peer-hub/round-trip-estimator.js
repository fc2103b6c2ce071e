// A connection's smoothed round trip, and its base: the round trip without this app's own queueing delay. A standing
// queue would inflate the base, so each period starts with a drain: a few round trips in which every window is reduced.

import { updateAverage } from '#core/foundation/common/numbers.js'

const SMOOTHING_GAIN = 0.25
const PERIOD_US = 3_000_000
const DRAIN_ROUND_TRIP_COUNT = 3
const MIN_QUEUE_BUDGET_US = 15_000
// The base from which a path counts as long. It is above MIN_QUEUE_BUDGET_US, because under load the base of a short
// path can reach that value.
const LONG_PATH_BASE_US = 20_000

export function createRoundTripEstimator () {
  let smoothedUs = null
  let periodStartUs = null
  let periodMinimumUs = Infinity
  let previousMinimumUs = Infinity

  // The minimum of the smoothed value, not of single samples, so that the path's usual jitter is part of the base.
  const getBaseUs = () => smoothedUs === null ? 0 : Math.min(periodMinimumUs, previousMinimumUs)
  // On a long path a single flow needs a queue of one base round trip to keep the channel full. The bursts of several
  // flows interleave, so together they need only that queue divided by the square root of their count.
  const getQueueBudgetUs = (flowCount = 1) => Math.max(MIN_QUEUE_BUDGET_US, getBaseUs() / Math.sqrt(flowCount))

  return {
    /** Null before the first sample. */
    getSmoothedUs: () => smoothedUs,
    getBaseUs,
    /** The delay that the media of `flowCount` senders may add to the base. */
    getQueueBudgetUs,
    isLongPath: () => getBaseUs() >= LONG_PATH_BASE_US,
    isDraining: (nowUs) => nowUs - periodStartUs < getQueueBudgetUs() + DRAIN_ROUND_TRIP_COUNT * getBaseUs(),

    addSample (sampleUs, nowUs) {
      smoothedUs = updateAverage(smoothedUs, sampleUs, SMOOTHING_GAIN)
      // Periods are aligned to the clock, so all of a host's connections drain together.
      const startUs = Math.floor(nowUs / PERIOD_US) * PERIOD_US
      if (startUs !== periodStartUs) {
        periodStartUs = startUs
        previousMinimumUs = periodMinimumUs
        periodMinimumUs = Infinity
      }
      periodMinimumUs = Math.min(periodMinimumUs, smoothedUs)
    }
  }
}
