// Keeps an advertiser, a scan or a listener running while it is required. The system can end one without an event
// while the screen is locked, so it is restarted on each return to the foreground as well as after a failure.

import { runWithRetry } from '#core/foundation/common/retry.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { applyTimeout } from '#core/foundation/common/timers.js'

import { createTimeoutError } from './link-error.js'

const RESTART_TIMEOUT_MS = 10_000

export function createSupervisor ({ clock, system, retryDelayMs, isRequired, startResource, stopResource, onError }) {
  const queue = createSerialQueue()
  let isStarted = false
  let abortController = null

  async function replaceResource () {
    if (isStarted) {
      isStarted = false
      await stopResource()
    }
    if (isRequired()) {
      isStarted = true
      await startResource()
    }
  }

  function runAttempt (signal) {
    const createError = () => createTimeoutError('restart', RESTART_TIMEOUT_MS)
    return queue.enqueueTask(async () => {
      if (!signal.aborted) await applyTimeout(replaceResource(), { clock, timeoutMs: RESTART_TIMEOUT_MS, createError })
    })
  }

  function scheduleRestart (initialDelayMs) {
    abortController?.abort()
    abortController = new AbortController()
    const backoff = { minMs: retryDelayMs, maxMs: retryDelayMs }
    runWithRetry({ clock, signal: abortController.signal, backoff, initialDelayMs, runAttempt, onFailure: onError })
  }

  const restartResource = () => scheduleRestart()

  function handleFailure (error) {
    scheduleRestart(retryDelayMs)
    onError(error)
  }

  system.onForegroundChange((isInForeground) => { if (isInForeground) restartResource() })

  return {
    restartResource,
    handleFailure,
    /** Starts or stops the resource when `isRequired()` has changed. */
    reconcileResource: () => queue.enqueueTask(() => { if (isRequired() !== isStarted) restartResource() })
  }
}
