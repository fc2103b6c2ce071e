// The two ways to react to an AbortSignal. Both accept an absent signal and one that has already aborted.

import { AppError } from './app-error.js'

/** Calls `listener` when `signal` aborts, or at once if it has. Returns the unsubscribe function. */
export function subscribeAbort (signal, listener) {
  const handleAbort = () => listener()
  if (signal?.aborted) handleAbort()
  else signal?.addEventListener('abort', handleAbort) // eslint-disable-line no-restricted-properties
  return () => signal?.removeEventListener('abort', handleAbort)
}

/** Settles as `promise` does, or rejects with `link/cancelled` as soon as `signal` aborts. */
export function rejectOnAbort (promise, signal) {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeAbort(signal, () => reject(new AppError('link/cancelled', 'signal was aborted')))
    promise.then(resolve, reject).then(unsubscribe)
  })
}
