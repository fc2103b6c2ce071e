// One step of a Wi-Fi route (create a group, join it, connect), retried while its owner says that it is unmet. An
// attempt that ends while the goal is still set has failed. Changing the key aborts it and clears its failures.

import { runWithRetry } from '#core/foundation/common/retry.js'

const MIN_RETRY_DELAY_MS = 1000

export function createRouteGoal ({ clock, logger, maxRetryDelayMs, finalErrorCode, onFailure }) {
  // Null, or `{ key, abortController, phase: 'waiting' | 'attempting', failure }`.
  let currentGoal = null
  let lastAttemptUs = -Infinity

  function startGoal (key, runAttempt) {
    const goal = { key, abortController: new AbortController(), phase: 'waiting', failure: null }
    const startUs = clock.getMonotonicUs()
    runWithRetry({
      clock,
      signal: goal.abortController.signal,
      backoff: { minMs: MIN_RETRY_DELAY_MS, maxMs: maxRetryDelayMs },
      // A goal that is met and lost again at once must not cause a busy loop.
      initialDelayMs: (startUs - lastAttemptUs) / 1000 < MIN_RETRY_DELAY_MS ? MIN_RETRY_DELAY_MS : 0,
      async runAttempt (signal) {
        lastAttemptUs = clock.getMonotonicUs()
        goal.phase = 'attempting'
        await runAttempt(signal)
        throw new Error('the goal is still unmet')
      },
      onFailure (error, count) {
        logger.warn(`Wi-Fi attempt ${key} failed`, error)
        goal.phase = 'waiting'
        goal.failure = { code: error.code, count, durationMs: (clock.getMonotonicUs() - startUs) / 1000 }
        if (finalErrorCode && error.code === finalErrorCode) goal.abortController.abort()
        onFailure()
      }
    })
    return goal
  }

  return {
    /** `keyValue` is a JSON value that names the goal, or null once there is none. */
    setGoal (keyValue, runAttempt) {
      const key = JSON.stringify(keyValue)
      if (key === currentGoal?.key) return
      currentGoal?.abortController.abort()
      currentGoal = keyValue === null ? null : startGoal(key, runAttempt)
    },

    /** Null, or `{ code, count, durationMs }`: the last error's code, and totals since the goal was set. */
    getFailure: () => currentGoal?.failure ?? null,
    isAttempting: () => currentGoal?.phase === 'attempting'
  }
}
