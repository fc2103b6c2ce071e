// Finds the cameras that have been starting for too long without confirming that they record.

// The start delay of 500 ms, a first frame up to 900 ms late, and one lost report.
const CONFIRMATION_TIMEOUT_MS = 2000

export function createConfirmationTimers ({ clock, onTimeout }) {
  const timersByDeviceId = new Map()

  function startTimer () {
    const timer = { hasExpired: false }
    timer.cancelTimeout = clock.scheduleTimeout(() => {
      timer.hasExpired = true
      onTimeout()
    }, CONFIRMATION_TIMEOUT_MS)
    return timer
  }

  /** Returns `cameras`, with `recordingState` changed to `unconfirmed` where the timeout has passed. */
  function markUnconfirmedCameras (cameras) {
    const awaitedIds = cameras
      .filter(({ connection, recordingState }) => connection === 'connected' && recordingState === 'starting')
      .map(({ deviceId }) => deviceId)
    for (const [deviceId, timer] of timersByDeviceId) {
      if (awaitedIds.includes(deviceId)) continue
      timer.cancelTimeout()
      timersByDeviceId.delete(deviceId)
    }
    for (const deviceId of awaitedIds) {
      if (!timersByDeviceId.has(deviceId)) timersByDeviceId.set(deviceId, startTimer())
    }
    return cameras.map((camera) =>
      timersByDeviceId.get(camera.deviceId)?.hasExpired ? { ...camera, recordingState: 'unconfirmed' } : camera)
  }

  return { markUnconfirmedCameras, dispose: () => { markUnconfirmedCameras([]) } }
}
