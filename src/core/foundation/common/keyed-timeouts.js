// Finds the conditions that have lasted too long. A key's timeout runs from when it is listed until it no longer is.

/** `expiredKeys` start as expired, so `onTimeout(key)` is not called for them until they are listed anew. */
export function createKeyedTimeouts ({ clock, timeoutMs, onTimeout, expiredKeys = [] }) {
  // Null once the timeout has expired.
  const cancelTimeoutByKey = new Map(expiredKeys.map((key) => [key, null]))

  function startTimeout (key) {
    cancelTimeoutByKey.set(key, clock.scheduleTimeout(() => {
      cancelTimeoutByKey.set(key, null)
      onTimeout(key)
    }, timeoutMs))
  }

  function setKeys (keys) {
    const keySet = new Set(keys)
    for (const [key, cancelTimeout] of cancelTimeoutByKey) {
      if (keySet.has(key)) continue
      cancelTimeout?.()
      cancelTimeoutByKey.delete(key)
    }
    for (const key of keys) if (!cancelTimeoutByKey.has(key)) startTimeout(key)
  }

  return { setKeys, hasExpired: (key) => cancelTimeoutByKey.get(key) === null, dispose: () => setKeys([]) }
}
