// Spreads a window's file chunks over the round trip. Sent in one burst they delay their own acknowledgements on a
// half-duplex channel, which then idles for a round trip after every burst.

// The resolution of `scheduleTimeout`. A chunk that is due within this time is sent without a timer.
const TIMER_RESOLUTION_US = 1000

export function createPacer ({ clock, roundTrip, onReady }) {
  let debtUs = 0
  let updatedAtUs = 0
  let isLimiting = false
  let cancelTimer = null

  function handleTimer () {
    cancelTimer = null
    onReady()
  }

  return {
    /** If it returns false, `onReady` follows. */
    canSend (nowUs) {
      debtUs -= Math.max(0, nowUs - updatedAtUs)
      updatedAtUs = nowUs
      // Time lost to a late timer is made up. Time in which something else held the sender back is not.
      if (!isLimiting) debtUs = Math.max(0, debtUs)
      if (debtUs <= TIMER_RESOLUTION_US) return true
      isLimiting = true
      cancelTimer ??= clock.scheduleTimeout(handleTimer, debtUs / 1000)
      return false
    },

    recordChunk (windowFraction, pacingGain) {
      // Capped, because a radio stall inflates the smoothed value just when the sender should catch up.
      const roundTripUs = Math.min(roundTrip.getSmoothedUs(), roundTrip.getBaseUs() + roundTrip.getQueueBudgetUs())
      debtUs += Math.min(1, windowFraction) * roundTripUs / pacingGain
    },

    /** The sender has stopped for another reason than `canSend`. */
    recordIdle () { isLimiting = false },
    dispose: () => cancelTimer?.()
  }
}
