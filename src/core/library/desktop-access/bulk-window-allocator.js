// The window of an import. No live control shares its link, so it trades the shoot's short queue for throughput: the
// link stays full through a pause of either device's thread.

import { clampValue } from '#core/foundation/common/numbers.js'
import { createRateEstimator } from '#core/link/peer-hub/rate-estimator.js'
import { MAX_WINDOW_BYTES, MIN_WINDOW_BYTES } from '#core/link/peer-hub/window-allocator.js'

// The window is the bytes delivered in this time, which is far above a local round trip and far below a command
// timeout.
const WINDOW_DURATION_US = 500_000

export const BULK_WINDOW_ALLOCATOR = {
  createFlow (roundTrip) {
    const rate = createRateEstimator()

    return {
      recordDelivery: (byteCount, nowUs) => rate.recordDelivery(byteCount, nowUs, roundTrip.getSmoothedUs()),
      isChannelShared: () => false,
      getWindowBytes: () =>
        Math.round(clampValue(rate.getBytesPerUs() * WINDOW_DURATION_US, MIN_WINDOW_BYTES, MAX_WINDOW_BYTES))
    }
  }
}
