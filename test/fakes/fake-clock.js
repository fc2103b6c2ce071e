// One device's `clock` service on virtual time, with its own offset and skew.

const START_WALL_TIME_MS = Date.UTC(2027, 0, 8, 14, 2, 31)

export function createFakeClock ({
  getTrueUs, scheduleTimeout, createBootId, offsetUs = 0, skewPpm = 0, wallOffsetMs = 0, bootId = createBootId()
}) {
  const rate = 1 + skewPpm / 1e6
  const convertTrueToLocalUs = (instantUs) => Math.floor(offsetUs + instantUs * rate)
  const getMonotonicUs = () => convertTrueToLocalUs(getTrueUs())
  let generation = 0
  /** The timeouts that became due while suspended, or null while running. */
  let overdueTimeouts = null

  return {
    getMonotonicUs,
    getBootId: () => bootId,
    getWallTimeMs: () => START_WALL_TIME_MS + wallOffsetMs + Math.floor(getTrueUs() / 1000),
    convertEventTimestampToUs: (timestampMs) => Math.round(timestampMs * 1000),

    scheduleTimeout (callback, delayMs) {
      let timerGeneration = generation
      const cancelTimeout = scheduleTimeout(function runTimeout () {
        if (timerGeneration !== generation) return
        if (overdueTimeouts) overdueTimeouts.push(runTimeout)
        else callback()
      }, delayMs / rate)
      return () => {
        timerGeneration = null
        cancelTimeout()
      }
    },

    // Test controls. The conversions hold for the current boot.
    convertTrueToLocalUs,
    convertLocalToTrueUs: (localUs) => Math.round((localUs - offsetUs) / rate),
    stepWallClock (deltaMs) { wallOffsetMs += deltaMs },
    cancelAllTimeouts () { generation++ },
    suspendTimeouts () { overdueTimeouts ??= [] },

    resumeTimeouts () {
      for (const runTimeout of overdueTimeouts ?? []) scheduleTimeout(runTimeout, 0)
      overdueTimeouts = null
    },

    /** Local time never decreases within a boot, so a negative step also changes the boot id. */
    stepMonotonicClock (deltaUs) {
      offsetUs += deltaUs
      if (deltaUs < 0) bootId = createBootId()
    },

    rebootClock () {
      offsetUs -= getMonotonicUs()
      bootId = createBootId()
    }
  }
}
