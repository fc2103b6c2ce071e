// Decides how many unacknowledged bytes each peer may send to this device. All peers share one radio channel, so each
// gets its own bandwidth-delay product plus an equal share of one queue budget. The channel then stays full, and a
// control message waits about QUEUE_TARGET_US behind media however many cameras send.

import { clampValue } from '#core/common/numbers.js'

import { createRateEstimator } from './rate-estimator.js'

export const MIN_WINDOW_BYTES = 8 * 1024
export const MAX_WINDOW_BYTES = 4 * 1024 * 1024

const QUEUE_TARGET_US = 15_000
const ACTIVE_TIMEOUT_US = 500_000
const SMOOTHING_GAIN = 0.25
// A standing queue hides the base round trip. Each period therefore starts with a few round trips in which every
// window is below its bandwidth-delay product, so that the queue drains.
const DRAIN_PERIOD_US = 3_000_000
const DRAIN_ROUND_TRIP_COUNT = 3
const DRAIN_WINDOW_GAIN = 0.75

export function createWindowAllocator () {
  const totalRate = createRateEstimator()
  const lastDeliveryUsByFlow = new Map()

  function countActiveFlows (nowUs) {
    lastDeliveryUsByFlow.forEach((lastDeliveryUs, flow) => {
      if (nowUs - lastDeliveryUs > ACTIVE_TIMEOUT_US) lastDeliveryUsByFlow.delete(flow)
    })
    return Math.max(1, lastDeliveryUsByFlow.size)
  }

  /** Returns the state of one incoming connection. */
  function createFlow () {
    const rate = createRateEstimator()
    let roundTripUs = null
    let periodIndex = null
    let periodMinimumUs = Infinity
    let previousMinimumUs = Infinity

    const flow = {
      /** Smoothed, or null before the first sample. */
      getRoundTripUs: () => roundTripUs,

      recordRoundTrip (sampleUs, nowUs) {
        roundTripUs = roundTripUs === null ? sampleUs : roundTripUs + SMOOTHING_GAIN * (sampleUs - roundTripUs)
        if (Math.floor(nowUs / DRAIN_PERIOD_US) !== periodIndex) {
          periodIndex = Math.floor(nowUs / DRAIN_PERIOD_US)
          previousMinimumUs = periodMinimumUs
          periodMinimumUs = Infinity
        }
        periodMinimumUs = Math.min(periodMinimumUs, roundTripUs)
      },

      recordDelivery (byteCount, nowUs) {
        rate.recordDelivery(byteCount, nowUs, roundTripUs)
        totalRate.recordDelivery(byteCount, nowUs, roundTripUs)
        lastDeliveryUsByFlow.set(flow, nowUs)
      },

      getWindowBytes (nowUs) {
        if (roundTripUs === null) return MIN_WINDOW_BYTES
        const baseUs = Math.min(periodMinimumUs, previousMinimumUs)
        const pathBytes = rate.getBytesPerUs() * baseUs
        // On a long path the budget scales with the round trip, so that the window still grows by half in each one.
        const queueUs = Math.max(QUEUE_TARGET_US, baseUs / 2)
        const isDraining = nowUs - periodIndex * DRAIN_PERIOD_US < queueUs + DRAIN_ROUND_TRIP_COUNT * baseUs
        const windowBytes = isDraining
          ? DRAIN_WINDOW_GAIN * pathBytes
          : pathBytes + totalRate.getBytesPerUs() * queueUs / countActiveFlows(nowUs)
        return Math.round(clampValue(windowBytes, MIN_WINDOW_BYTES, MAX_WINDOW_BYTES))
      }
    }
    return flow
  }

  return { createFlow }
}
