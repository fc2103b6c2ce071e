// The optional countdown before a take. Its end is in the shared state, so every screen counts on the shared clock, and
// the take starts early enough that its frame 0 falls on that end.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { selectIsCountingDown, selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { selectCountdownMs } from '#core/shoot/switcher/switcher-settings-slice.js'

import { START_DELAY_US } from './host-take.js'

// The maximum lateness of the start timer. A later one was suspended with the app, so the countdown is cancelled.
const MAX_TIMER_DELAY_US = 2_000_000

export function createHostCountdown ({ store, clock, notices, time, hostTake, hostState }) {
  const timers = createDisposer()

  function cancelCountdown () {
    timers.dispose()
    hostState.setCountdownEndUs(null)
  }

  function handleStartTimer (endUs) {
    if (time.getNowUs() > endUs + MAX_TIMER_DELAY_US) return cancelCountdown()
    try {
      hostTake.startTake()
    } catch (error) {
      cancelCountdown()
      notices.startAttempt('session').reportError(error)
    }
  }

  return {
    dispose: timers.dispose,

    /** Idempotent. Throws an AppError if the take would be refused now. */
    startTake () {
      const state = store.getState()
      if (selectIsCountingDown(state) || selectIsRolling(state)) return
      const durationMs = selectCountdownMs(state)
      if (durationMs === 0) return hostTake.startTake()

      hostTake.prepareTake()
      const endUs = time.getNowUs() + durationMs * 1000
      timers.add(
        clock.scheduleTimeout(() => handleStartTimer(endUs), durationMs - START_DELAY_US / 1000),
        clock.scheduleTimeout(cancelCountdown, durationMs)
      )
      hostState.setCountdownEndUs(endUs)
    },

    /** Cancels the countdown, or stops the take. */
    stopTake: () => store.batchUpdates(() => {
      hostTake.stopTake()
      cancelCountdown()
    })
  }
}
