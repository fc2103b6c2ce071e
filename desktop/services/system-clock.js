// The `clock` service in Node.

export const SYSTEM_CLOCK = {
  getMonotonicUs: () => Math.round(performance.now() * 1000),
  getWallTimeMs: Date.now,
  scheduleTimeout (callback, delayMs) {
    const timer = setTimeout(callback, delayMs)
    return () => clearTimeout(timer)
  }
}
