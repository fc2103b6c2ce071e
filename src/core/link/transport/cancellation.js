// Cancellation of a Link's operations. An aborted signal always gives `link/cancelled`.

import { AppError } from '#core/foundation/common/app-error.js'

/** Settles as `promise` does, or rejects as soon as the optional `signal` aborts. */
export function rejectOnAbort (promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new AppError('link/cancelled', 'signal was aborted'))
    if (signal?.aborted) handleAbort()
    signal?.addEventListener('abort', handleAbort)
    promise.then(resolve, reject).then(() => signal?.removeEventListener('abort', handleAbort))
  })
}
