// Measures how long this device has been away from a rolling take, across suspensions and restarts. Its instants are
// session time, so a change of the wall clock counts only across a reboot.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'

import { selectInterruption, selectRollingTake } from './session-selectors.js'

/** The absence below which any device continues its take without a prompt. */
export const SHORT_ABSENCE_US = 60e6
/** The absence below which a member that cannot reach its host assumes that the take is still rolling. */
export const MAX_ABSENCE_US = 30 * 60e6

/** @param {(sinceUs: number) => void} options.onLongAbsence The app was suspended for SHORT_ABSENCE_US. */
export function createAbsenceMonitor ({ store, clock, system, time, onLongAbsence }) {
  let suspendedLocalUs = system.isSuspended() ? clock.getMonotonicUs() : null

  function getSuspendedSinceUs () {
    const state = store.getState()
    const header = selectRollingTake(state)
    // Without its foreground service, Android counts as suspended under a system dialog, while the camera records on.
    if (!header || suspendedLocalUs === null || selectActiveRecording(state)?.state === 'recording') return null
    const isTimeKnown = time.refreshAnchor() !== null
    return isTimeKnown ? Math.max(header.startUs, time.convertToSessionUs(suspendedLocalUs)) : null
  }

  function checkAbsence () {
    const sinceUs = getSuspendedSinceUs()
    if (sinceUs !== null && time.getNowUs() - sinceUs >= SHORT_ABSENCE_US) onLongAbsence(sinceUs)
  }

  return {
    /** For a timer, which after a sleep can precede the foreground event. */
    checkAbsence,
    /** Returns null while this device takes part in its take, or has none. */
    getAbsentSinceUs: () => selectInterruption(store.getState())?.sinceUs ?? getSuspendedSinceUs(),

    dispose: system.onSuspensionChange((isSuspended) => {
      if (!isSuspended) checkAbsence()
      suspendedLocalUs = isSuspended ? clock.getMonotonicUs() : null
    })
  }
}
