/**
 * The `clock` service: the only source of time and timers in core.
 *
 * @typedef {object} Clock
 * @property {() => number} getMonotonicUs Integer microseconds on the clock that stamps the camera's frames ("local
 *   time"). It runs through sleep and app restarts, and restarts from an arbitrary origin at a reboot.
 * @property {() => string} getBootId A random UUID. Two local times are comparable only if their boot ids are equal.
 * @property {() => number} getWallTimeMs Milliseconds since the Unix epoch. The user can change it, so it only labels,
 *   and estimates the duration of a reboot.
 * @property {(timestampMs: number) => number} convertEventTimestampToUs Local time of a touch, from the event's
 *   `nativeEvent.timestamp`.
 * @property {(callback: () => void, delayMs: number) => () => void} scheduleTimeout Returns the cancel function.
 */

/** The wall time as records store it: an ISO 8601 string. */
export const getIsoDate = (clock) => new Date(clock.getWallTimeMs()).toISOString()

/** Returns the present in a form that a later run of the app can pass to `measureElapsedUs`. */
export const readInstant = (clock) =>
  ({ bootId: clock.getBootId(), localUs: clock.getMonotonicUs(), wallTimeMs: clock.getWallTimeMs() })

/** Exact within one boot. Across a reboot it is the wall clock's estimate, and never negative. */
export const measureElapsedUs = (clock, { bootId, localUs, wallTimeMs }) => bootId === clock.getBootId()
  ? clock.getMonotonicUs() - localUs
  : Math.round(Math.max(0, clock.getWallTimeMs() - wallTimeMs) * 1000)
