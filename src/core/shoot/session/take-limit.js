// The free tier's limit on a take. It is in the take's start event, so every device enforces it without the host.

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getLimitUs } from '#core/shoot/journal/take-state.js'

import { selectRollingTake } from './session-selectors.js'

// Session time may be corrected while a timer is pending.
const MAX_TIMER_DELAY_MS = 1000

/** Calls `onLimit(stopUs)` when a rolling take reaches its limit. Returns the function that stops watching. */
export function watchTakeLimit ({ store, services: { clock }, time, onLimit }) {
  let cancelTimeout = null

  function checkLimit () {
    cancelTimeout?.()
    const header = selectRollingTake(store.getState())
    if (!header || header.limitMs === null) return
    const remainingMs = (getLimitUs(header) - time.getNowUs()) / 1000
    if (remainingMs > 0) cancelTimeout = clock.scheduleTimeout(checkLimit, Math.min(remainingMs, MAX_TIMER_DELAY_MS))
    else onLimit(getLimitUs(header))
  }

  const unsubscribe = subscribeToSelector(store, selectRollingTake, checkLimit)
  checkLimit()

  return () => {
    unsubscribe()
    cancelTimeout?.()
  }
}
