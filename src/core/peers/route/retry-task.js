// Repeats an attempt with backoff for as long as its owner says that the goal is unmet. An attempt that ends while the
// task is still set has failed. Changing the key aborts the attempt and clears its failures.

import { computeBackoffMs } from '#core/foundation/common/timers.js'

const MIN_RETRY_DELAY_MS = 1000

export function createRetryTask ({ services: { clock, logger }, maxRetryDelayMs, finalErrorCode, onFailure }) {
  let currentKey = null
  let abortController = null
  let cancelTimeout = null
  let lastAttemptUs = -Infinity
  let failure = null
  let isAttempting = false

  function startAttempts (runAttempt) {
    const { signal } = abortController = new AbortController()
    const startUs = clock.getMonotonicUs()

    async function runNextAttempt () {
      lastAttemptUs = clock.getMonotonicUs()
      isAttempting = true
      const error = await runAttempt(signal).then(() => new Error('the goal is still unmet'), (error) => error)
      if (signal.aborted) return
      isAttempting = false
      logger.warn(`Wi-Fi attempt ${currentKey} failed`, error)
      const count = (failure?.count ?? 0) + 1
      failure = { code: error.code, count, durationMs: (clock.getMonotonicUs() - startUs) / 1000 }
      const isFinal = finalErrorCode && error.code === finalErrorCode
      const delayMs = computeBackoffMs(count - 1, { minMs: MIN_RETRY_DELAY_MS, maxMs: maxRetryDelayMs })
      if (!isFinal) cancelTimeout = clock.scheduleTimeout(runNextAttempt, delayMs)
      onFailure()
    }

    // A goal that is met and lost again at once must not spin.
    const elapsedMs = (startUs - lastAttemptUs) / 1000
    cancelTimeout = clock.scheduleTimeout(runNextAttempt, elapsedMs < MIN_RETRY_DELAY_MS ? MIN_RETRY_DELAY_MS : 0)
  }

  return {
    /** `key` is a JSON value that names the goal, or null once there is none. */
    setTask (key, runAttempt) {
      const nextKey = key === null ? null : JSON.stringify(key)
      if (nextKey === currentKey) return
      currentKey = nextKey
      failure = null
      isAttempting = false
      abortController?.abort()
      cancelTimeout?.()
      if (key !== null) startAttempts(runAttempt)
    },

    /** Null, or `{ code, count, durationMs }`: the last error's code, and totals since the task was set. */
    getFailure: () => failure,
    isAttempting: () => isAttempting
  }
}
