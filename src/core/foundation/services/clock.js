/**
 * The `clock` service: the only source of time and timers in core.
 *
 * @typedef {object} Clock
 * @property {() => number} getMonotonicUs Integer microseconds on the clock that stamps the camera's frames ("local
 *   time"). Its origin is arbitrary, and it can pause while the device sleeps.
 * @property {() => number} getWallTimeMs Milliseconds since the Unix epoch. The user can change it, so it only labels.
 * @property {(timestampMs: number) => number} convertEventTimestampToUs Local time of a touch, from the event's
 *   `nativeEvent.timestamp`.
 * @property {(callback: () => void, delayMs: number) => () => void} scheduleTimeout Returns the cancel function.
 */

/** The wall time as records store it: an ISO 8601 string. */
export const getIsoDate = (clock) => new Date(clock.getWallTimeMs()).toISOString()
