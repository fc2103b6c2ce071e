// The `clock` service: the scene's true time with this phone's own offset and skew.

const convertSceneToLocalUs = (sceneUs, { offsetUs, skewPpm }) => Math.round(offsetUs + sceneUs * (1 + skewPpm / 1e6))
export const convertLocalToSceneUs = (localUs, { offsetUs, skewPpm }) => (localUs - offsetUs) / (1 + skewPpm / 1e6)

export function createSkewedClock ({ sceneClock, timing, getWallOffsetMs = () => 0 }) {
  const timers = new Set()
  const getMonotonicUs = () => convertSceneToLocalUs(sceneClock.getSceneUs(), timing)

  function cancelTimer (timer) {
    clearTimeout(timer.handle)
    timers.delete(timer)
  }

  function armTimer (timer) {
    clearTimeout(timer.handle)
    timer.handle = setTimeout(checkTimer, Math.ceil((timer.dueUs - getMonotonicUs()) / 1000), timer)
  }

  function checkTimer (timer) {
    if (!timers.has(timer)) return
    if (timer.dueUs > getMonotonicUs()) return armTimer(timer)
    cancelTimer(timer)
    timer.callback()
  }

  // Each timer runs in its own microtask, so a callback that throws does not stop the other phones' timers.
  sceneClock.onTick(() => {
    const sortedTimers = [...timers].sort((left, right) => left.dueUs - right.dueUs)
    for (const timer of sortedTimers) queueMicrotask(() => checkTimer(timer))
  })

  return {
    getMonotonicUs,
    getBootId: () => timing.bootId,
    getWallTimeMs: () => sceneClock.getWallTimeMs() + getWallOffsetMs(),
    convertEventTimestampToUs: (timestampMs) => getMonotonicUs() - Math.round((performance.now() - timestampMs) * 1000),
    scheduleTimeout (callback, delayMs) {
      const timer = { callback, dueUs: getMonotonicUs() + delayMs * 1000 }
      timers.add(timer)
      armTimer(timer)
      return () => cancelTimer(timer)
    }
  }
}
