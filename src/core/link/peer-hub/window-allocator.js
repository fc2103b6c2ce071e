// Decides how many unacknowledged bytes each peer may send to this device. All peers share one radio channel, so each
// gets its own bandwidth-delay product plus an equal share of one queue budget. The channel then stays full, and a
// control message waits no longer than that budget behind media, however many cameras send.

import { clampValue } from '#core/foundation/common/numbers.js'
import { createRateEstimator } from './rate-estimator.js'

export const MIN_WINDOW_BYTES = 8 * 1024
export const MAX_WINDOW_BYTES = 4 * 1024 * 1024

// The time after its last delivery for which a flow counts as active, and so has a share of the queue budget.
const ACTIVE_TIMEOUT_US = 500_000
// The window during a drain, as a fraction of the bandwidth-delay product. Under 1, the channel's queue empties.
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

  /** A flow is the media that arrives on one connection. */
  function createFlow (roundTrip) {
    const rate = createRateEstimator()

    const flow = {
      recordDelivery (byteCount, nowUs) {
        rate.recordDelivery(byteCount, nowUs, roundTrip.getSmoothedUs())
        totalRate.recordDelivery(byteCount, nowUs, roundTrip.getSmoothedUs())
        lastDeliveryUsByFlow.set(flow, nowUs)
      },

      isChannelShared: (nowUs) => countActiveFlows(nowUs) > 1,

      getWindowBytes (nowUs) {
        const pathBytes = rate.getBytesPerUs() * roundTrip.getBaseUs()
        const flowCount = countActiveFlows(nowUs)
        const queueBytes = totalRate.getBytesPerUs() * roundTrip.getQueueBudgetUs(flowCount) / flowCount
        const windowBytes = roundTrip.isDraining(nowUs) ? DRAIN_WINDOW_GAIN * pathBytes : pathBytes + queueBytes
        return Math.round(clampValue(windowBytes, MIN_WINDOW_BYTES, MAX_WINDOW_BYTES))
      }
    }
    return flow
  }

  return { createFlow }
}
