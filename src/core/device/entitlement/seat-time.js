// A borrowed seat expires on an estimate of the server's time that never runs backwards. Each answer from the server
// sets the estimate, and from then on it advances by whichever of the device's two clocks has advanced more. So a
// clock that is set back gains nothing, and one that is merely wrong costs nothing.

const readClocks = (clock) => ({ wallTimeMs: clock.getWallTimeMs(), monotonicUs: clock.getMonotonicUs() })

/** Returns the time fields of a seat whose loan the server has just returned. */
export const createSeatTime = (serverTime, clock) =>
  ({ verifiedAt: serverTime, estimatedAt: serverTime, ...readClocks(clock) })

export function advanceSeatTime (seat, clock) {
  const clocks = readClocks(clock)
  // The monotonic clock restarts with the device, so its difference never exceeds the time that has passed.
  const elapsedMs = Math.max(0, clocks.wallTimeMs - seat.wallTimeMs, (clocks.monotonicUs - seat.monotonicUs) / 1000)
  return { ...seat, ...clocks, estimatedAt: new Date(Date.parse(seat.estimatedAt) + elapsedMs).toISOString() }
}

export const getRemainingMs = ({ expiresAt, estimatedAt }) => Date.parse(expiresAt) - Date.parse(estimatedAt)
