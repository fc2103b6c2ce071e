// Between takes, writes one byte to the recording destination, so that a failing or read-only disk is known before
// Roll. The result is `deviceStatus.isWriteFailing`. It never refuses a take, because the recorder may still succeed.

import { selectCamera, selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { deviceStatusSlice, selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { SSD_DIRECTORY } from '#core/foundation/services/media-store.js'

import { selectActiveRecording } from './recordings-slice.js'

export const WRITE_PROBE_INTERVAL_MS = 10_000
const RETRY_INTERVAL_MS = 2000
const PATHS_BY_VOLUME = { internal: 'write-probe', ssd: `${SSD_DIRECTORY}/write-probe` }

const selectProbePath = (state) => selectCamera(state).status === 'ready' && !selectActiveRecording(state)
  ? PATHS_BY_VOLUME[selectCameraSettings(state).destination]
  : null

/** Returns the function that stops it. */
export function startWriteProbe ({ store, clock, mediaStore }) {
  let lastSuccess = null
  let isProbing = false

  async function detectWriteFailure (path) {
    if (lastSuccess?.path === path && clock.getMonotonicUs() < lastSuccess.expiryUs) return false
    try {
      await mediaStore.put(path, new Uint8Array(1))
      await mediaStore.remove(path)
      lastSuccess = { path, expiryUs: clock.getMonotonicUs() + WRITE_PROBE_INTERVAL_MS * 1000 }
      return false
    } catch (error) {
      // A full disk and a missing drive are problems of their own.
      return error.code === 'storage/write-failed'
    }
  }

  async function updateStatus () {
    if (isProbing) return
    isProbing = true
    const path = selectProbePath(store.getState())
    if (!path) lastSuccess = null
    const isWriteFailing = path !== null && await detectWriteFailure(path)
    isProbing = false
    if (isWriteFailing !== selectDeviceStatus(store.getState()).isWriteFailing) {
      store.dispatch(deviceStatusSlice.actions.updateStatus({ isWriteFailing }))
    }
  }

  return scheduleInterval(clock, updateStatus, RETRY_INTERVAL_MS)
}
