// Repeats one operation with backoff until it succeeds. For a changing list of operations, use job-scheduler.js.

import { subscribeAbort } from './abort.js'
import { computeBackoffMs } from './timers.js'

/**
 * Resolves to the result of the first attempt that succeeds, or to undefined as soon as `signal` aborts. After an
 * abort no attempt starts and `onFailure` is not called.
 *
 * @param {object} options
 * @param {AbortSignal} options.signal
 * @param {{ minMs: number, maxMs: number }} options.backoff The delay doubles from `minMs` after each failure.
 * @param {number} [options.initialDelayMs] Without it, the first attempt starts synchronously.
 * @param {(signal: AbortSignal) => Promise<unknown>} options.runAttempt
 * @param {(error: unknown, failureCount: number) => void} [options.onFailure] To stop retrying, abort `signal` in it.
 */
export function runWithRetry ({ clock, signal, backoff, initialDelayMs, runAttempt, onFailure }) {
  return new Promise((resolve, reject) => {
    let failureCount = 0
    let cancelTimeout = null
    const unsubscribe = subscribeAbort(signal, () => {
      cancelTimeout?.()
      resolve()
    })

    async function runNextAttempt () {
      try {
        resolve(await runAttempt(signal))
        unsubscribe()
      } catch (error) {
        if (signal.aborted) return
        scheduleAttempt(computeBackoffMs(failureCount++, backoff))
        onFailure?.(error, failureCount)
      }
    }

    const startAttempt = () => runNextAttempt().catch(reject)
    const scheduleAttempt = (delayMs) => { cancelTimeout = clock.scheduleTimeout(startAttempt, delayMs) }

    if (signal.aborted) return
    if (initialDelayMs === undefined) startAttempt()
    else scheduleAttempt(initialDelayMs)
  })
}
