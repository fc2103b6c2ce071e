// Turns an export's exact progress into whole percent and the time left. Time spent in a pause does not count.

// The rendering time before `secondsLeft` is first estimated. An earlier estimate would mostly measure codec start-up.
const MIN_ACTIVE_US = 1_000_000

export function createProgressEstimator (clock) {
  let previousUs = clock.getMonotonicUs()
  let activeUs = 0
  let activeFraction = 0
  let maxFraction = 0

  return {
    markPaused () { previousUs = null },

    /** Returns `{ fraction, secondsLeft }`. A repeated step reports lower fractions, which never show. */
    addProgress (fraction) {
      const nowUs = clock.getMonotonicUs()
      if (previousUs !== null && fraction > maxFraction) {
        activeUs += nowUs - previousUs
        activeFraction += fraction - maxFraction
      }
      previousUs = nowUs
      maxFraction = Math.max(maxFraction, fraction)
      return {
        fraction: Math.floor(maxFraction * 100) / 100,
        secondsLeft: activeUs < MIN_ACTIVE_US ? null : Math.ceil((1 - fraction) * activeUs / activeFraction / 1e6)
      }
    }
  }
}
