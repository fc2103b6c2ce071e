// Spreads a window's file chunks over the round trip. Sent in one burst they delay their own acknowledgements on a
// half-duplex channel, which then idles for a round trip after every burst.

// The resolution of `scheduleTimeout`. A chunk that is due within this time is sent without a timer.
const TIMER_RESOLUTION_US = 1000

export function createPacer ({ clock, roundTrip, onReady }) {
  // The time from `updatedAtUs` until the next chunk is due. It is negative when that chunk is overdue.
  let delayUs = 0
  let updatedAtUs = 0
  let isPacerLimited = false
  let cancelTimer = null

  function handleTimer () {
    cancelTimer = null
    onReady()
  }

  return {
    /** Whether a chunk is due. If not, `onReady` is called when it is. */
    canSend (nowUs) {
      delayUs -= Math.max(0, nowUs - updatedAtUs)
      updatedAtUs = nowUs
      // A negative delay is kept only after a late timer. After an idle period or a full window it would be a burst.
      if (!isPacerLimited) delayUs = Math.max(0, delayUs)
      if (delayUs <= TIMER_RESOLUTION_US) return true
      isPacerLimited = true
      cancelTimer ??= clock.scheduleTimeout(handleTimer, delayUs / 1000)
      return false
    },

    recordChunk (windowFraction, pacingGain) {
      // A radio stall inflates the smoothed round trip. Without this cap, the pacing rate would fall after each stall.
      const roundTripUs = Math.min(roundTrip.getSmoothedUs(), roundTrip.getBaseUs() + roundTrip.getQueueBudgetUs())
      delayUs += Math.min(1, windowFraction) * roundTripUs / pacingGain
    },

    /** Call when the sender stops because its queue is empty or paused, or its window is full. */
    recordIdle () { isPacerLimited = false },
    dispose: () => cancelTimer?.()
  }
}
