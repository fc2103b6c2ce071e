// How much internal storage downloads leave to this phone's own recording.

import { selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { selectSpareBytes } from '#core/capture/recordings/recording-space.js'
import { LOW_STORAGE_BYTES, selectHasFreeBytes } from '#core/device/device-status/device-status-slice.js'
import { selectNeedsCamera } from '#core/peers/membership/membership-slice.js'

import { selectIsEvicting } from './transfers-slice.js'

export const selectCanRecordInternally = (state) =>
  selectNeedsCamera(state) && selectCameraSettings(state).destination === 'internal'

/** Between takes, downloads also leave enough for the next Roll to start without a warning. */
export const selectHasSpaceToDownload = (state) => !selectIsEvicting(state) && selectSpareBytes(state) >= 0 &&
  (!selectCanRecordInternally(state) || selectHasFreeBytes(state, LOW_STORAGE_BYTES))
