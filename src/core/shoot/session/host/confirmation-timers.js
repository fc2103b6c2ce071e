// Finds the cameras that have been starting for too long without confirming that they record.

import { createKeyedTimeouts } from '#core/foundation/common/keyed-timeouts.js'

// The start delay of 500 ms, a first frame up to 900 ms late, and one lost report.
const CONFIRMATION_TIMEOUT_MS = 2000

export function createConfirmationTimers ({ clock, onTimeout }) {
  const timeouts = createKeyedTimeouts({ clock, timeoutMs: CONFIRMATION_TIMEOUT_MS, onTimeout })

  /** Returns `cameras`, with `recordingState` changed to `unconfirmed` where the timeout has passed. */
  function markUnconfirmedCameras (cameras) {
    const awaitedIds = cameras
      .filter(({ connection, recordingState }) => connection === 'connected' && recordingState === 'starting')
      .map(({ deviceId }) => deviceId)
    timeouts.setKeys(awaitedIds)
    return cameras.map((camera) =>
      timeouts.hasExpired(camera.deviceId) ? { ...camera, recordingState: 'unconfirmed' } : camera)
  }

  return { markUnconfirmedCameras, dispose: timeouts.dispose }
}
