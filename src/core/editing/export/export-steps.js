// Runs the steps of an export only while it can have the codecs. A recording needs them, a suspended app loses them,
// and the system can take them for a call. The step that was running then is repeated afterwards, and no earlier one.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

const REPEATABLE_CODES = ['transcoder/cancelled', 'transcoder/interrupted']
// The delay before an interrupted step is retried. The system sends no event when a codec becomes available again.
const RETRY_DELAY_MS = 1000

/** `onPause` receives `recording` or `interrupted` when a step has to wait. */
export function createStepRunner ({ store, clock, system, onPause }) {
  function getPauseReason () {
    if (selectActiveRecording(store.getState())) return 'recording'
    return system.isSuspended() ? 'interrupted' : null
  }

  /** Calls `listener` after each change of the store, the suspension or `signal`, until `promise` settles. */
  function subscribeDuring (promise, signal, listener) {
    const subscriptions = [
      store.subscribe(listener), system.onSuspensionChange(listener), subscribeAbort(signal, listener)
    ]
    return promise.finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()))
  }

  async function waitUntil (isReady, signal) {
    let checkCondition
    const promise = new Promise((resolve) => { checkCondition = () => (signal.aborted || isReady()) && resolve() })
    checkCondition()
    await subscribeDuring(promise, signal, checkCondition)
    if (signal.aborted) throw new AppError('transcoder/cancelled', 'signal was aborted')
  }

  function reportPause () {
    const reason = getPauseReason()
    if (reason) onPause(reason)
    return reason
  }

  /** @type {import('#core/foundation/services/transcoder.js').RunStep} */
  async function runStep (step, signal) {
    while (true) {
      await waitUntil(() => !reportPause(), signal)
      const attempt = new AbortController()
      try {
        return await subscribeDuring(step(attempt.signal), signal, () => {
          if (signal.aborted || reportPause()) attempt.abort()
        })
      } catch (error) {
        // An aborted step can reject with any code.
        if (attempt.signal.aborted) continue
        if (!REPEATABLE_CODES.includes(error.code)) throw error
      }
      onPause('interrupted')
      await waitForDelay(clock, RETRY_DELAY_MS)
    }
  }

  return { getPauseReason, runStep, waitUntil }
}
