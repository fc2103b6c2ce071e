// Timer utilities on the injected `clock` service.

export const waitForDelay = (clock, delayMs) => new Promise((resolve) => { clock.scheduleTimeout(resolve, delayMs) })

/** Calls `callback` every `intervalMs` and returns the function that cancels it. */
export function scheduleInterval (clock, callback, intervalMs) {
  let cancelTimeout = clock.scheduleTimeout(handleTick, intervalMs)

  function handleTick () {
    cancelTimeout = clock.scheduleTimeout(handleTick, intervalMs)
    callback()
  }

  return () => cancelTimeout()
}

/** Settles as `promise` does, or rejects with `createError()` after `timeoutMs`. */
export function applyTimeout (promise, { clock, timeoutMs, createError }) {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.scheduleTimeout(() => reject(createError()), timeoutMs)
    promise.then(resolve, reject).then(cancelTimeout)
  })
}

/** Returns `minMs` for `attemptIndex` 0, doubled for each later attempt, up to `maxMs`. */
export const computeBackoffMs = (attemptIndex, { minMs, maxMs }) => Math.min(minMs * 2 ** attemptIndex, maxMs)
