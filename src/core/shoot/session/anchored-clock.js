// Session time extrapolated from one known instant, across a restart or a sleep of this device. The monotonic clock
// is trusted unless it has fallen behind the wall clock, which means that it paused or was reset.

/** @typedef {{ localUs: number, wallTimeMs: number, sessionUs: number, skewPpm: number }} TimeAnchor */

const PAUSE_THRESHOLD_US = 20_000
const MAX_WALL_CLOCK_DRIFT = 100e-6

/**
 * @param {TimeAnchor | null} options.anchor May come from an earlier run of the app.
 * @param {() => void} options.onPause The monotonic clock paused, so session time now rests on the wall clock.
 */
export function createAnchoredClock ({ clock, system, anchor, onPause }) {
  let isInForeground = system.isInForeground()

  const getRate = () => 1 + anchor.skewPpm / 1e6
  const extrapolateSessionUs = (localUs) => Math.round(anchor.sessionUs + (localUs - anchor.localUs) * getRate())

  function setAnchor (convertToSessionUs, skewPpm) {
    const localUs = clock.getMonotonicUs()
    anchor = { localUs, wallTimeMs: clock.getWallTimeMs(), sessionUs: Math.round(convertToSessionUs(localUs)), skewPpm }
  }

  /** Moves the anchor to the present, and returns true if that took the wall clock. */
  function bridgePause () {
    const wallElapsedUs = Math.max(0, clock.getWallTimeMs() - anchor.wallTimeMs) * 1000
    const pauseUs = wallElapsedUs - (clock.getMonotonicUs() - anchor.localUs)
    const hasPaused = pauseUs > PAUSE_THRESHOLD_US + wallElapsedUs * MAX_WALL_CLOCK_DRIFT
    setAnchor((localUs) => extrapolateSessionUs(localUs + (hasPaused ? pauseUs : 0)), anchor.skewPpm)
    return hasPaused
  }

  // A device sleeps only with the app in the background, so a wall clock step in the foreground changes nothing. After
  // waking, a timer or message can precede the foreground event; hence every reading checks.
  function detectPause () {
    if (!isInForeground && anchor && bridgePause()) onPause()
  }

  function refreshAnchor () {
    detectPause()
    if (anchor) setAnchor(extrapolateSessionUs, anchor.skewPpm)
    return anchor
  }

  if (anchor) bridgePause()

  return {
    setAnchor,
    detectPause,
    /** Returns an anchor at the present instant, or null while session time is unknown. */
    refreshAnchor,
    getSkewPpm: () => anchor.skewPpm,

    convertToSessionUs (localUs) {
      detectPause()
      return extrapolateSessionUs(localUs)
    },

    convertToLocalUs (sessionUs) {
      detectPause()
      return Math.round(anchor.localUs + (sessionUs - anchor.sessionUs) / getRate())
    },

    dispose: system.onForegroundChange((nextIsInForeground) => {
      refreshAnchor()
      isInForeground = nextIsInForeground
    })
  }
}
