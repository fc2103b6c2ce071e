// This device's camera. `preferences` is what the user chose, and `settings` is what the camera really applies.

import { createSlice } from '@reduxjs/toolkit'

import {
  LOW_STORAGE_BYTES, MIN_RECORDING_BYTES, selectDeviceStatus, selectHasFreeBytes
} from '#core/device/device-status/device-status-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { isSameJson } from '#core/foundation/common/json.js'
import {
  BUILT_IN_MICROPHONE_ID, SENSOR_ASPECT_RATIO, VIDEO_ASPECT_RATIO
} from '#core/foundation/services/camera-settings.js'
import { selectStoragePolicy } from '#core/foundation/storage/storage-policy-slice.js'

import { constrainCameraSettings } from './camera-constraints.js'
import { DEFAULT_CAMERA_SETTINGS } from './camera-preferences.js'
import { estimateRecordingBytesPerSecond, getRateKey } from './data-rates.js'

// The seconds of video for which space must remain when a recording is stopped. Free space is polled, and ProRes can
// write MIN_RECORDING_BYTES between two polls.
const CLOSING_MARGIN_SECONDS = 6

export const cameraSlice = createSlice({
  name: 'camera',
  initialState: {
    /** `closed`, `opening`, `ready`, `denied` or `failed`. */
    status: 'closed',
    /** Why the camera is denied or failed or, while it is ready, what is interrupting it. */
    problem: null,
    /** A call or another app has the microphone, so a recording gets silence. */
    isMicrophoneInterrupted: false,
    /**
     * The physical orientation from the gravity sensor. Null if the orientation setting is `auto` or the device is
     * flat.
     */
    heldOrientation: null,
    /** The screen shows the photo shutter. */
    isPhotoMode: false,
    /** The preview shows the whole sensor instead of the video (sensor-preview.js). */
    isSensorPreview: false,
    preferences: DEFAULT_CAMERA_SETTINGS,
    settings: DEFAULT_CAMERA_SETTINGS,
    capabilities: null,
    takeFps: null
  },
  reducers: {
    updateCamera: (camera, { payload }) => ({ ...camera, ...payload }),
    updatePreferences: (camera, { payload }) => ({ ...camera, preferences: { ...camera.preferences, ...payload } })
  }
})

export const selectCamera = (state) => state.camera
export const selectIsCameraReady = (state) => state.camera.status === 'ready'
export const selectCameraSettings = (state) => state.camera.settings
export const selectCameraPreferences = (state) => state.camera.preferences

/** Long side over short side. */
export const selectPreviewAspectRatio = (state) =>
  state.camera.isSensorPreview ? SENSOR_ASPECT_RATIO : VIDEO_ASPECT_RATIO

/** The chosen external microphone is unplugged, so the built-in one is in use. */
export const selectIsMicrophoneLost = ({ camera: { status, preferences, settings } }) =>
  status === 'ready' && preferences.micId !== BUILT_IN_MICROPHONE_ID && settings.micId === BUILT_IN_MICROPHONE_ID

/** The result of `constrainCameraSettings`, or null until the capabilities are known. */
export const selectCameraConstraints = createSelector(
  [selectCameraPreferences, (state) => state.camera.capabilities, (state) => state.camera.takeFps],
  (preferences, capabilities, takeFps) =>
    capabilities && constrainCameraSettings({ preferences, capabilities, takeFps })
)

/** The values that `resolution` and `colour` can take. It is the same object until they change. */
export const selectFormatOptions = createSelector(
  [(state) => selectCameraConstraints(state)?.options],
  (options) => options ? { resolution: options.resolution, colour: options.colour } : null,
  { memoizeOptions: { resultEqualityCheck: isSameJson } }
)

/** Every rate of the lens at the current resolution, whatever the host's rate. Requires the capabilities. */
export const selectLensFpsValues = createSelector(
  [selectCameraConstraints, (state) => state.camera.capabilities],
  ({ settings }, capabilities) =>
    constrainCameraSettings({ preferences: settings, capabilities, takeFps: null }).options.fps
)

/** False if the lens lacks the host's rate, so that the camera records at another one. */
export function selectIsTakeFpsSupported (state) {
  const { takeFps } = state.camera
  return takeFps === null || (selectCameraConstraints(state)?.options.fps.includes(takeFps) ?? true)
}

/** The free bytes on the recording destination, or null if that is a drive that is not mounted. */
export const selectFreeBytes = (state) => selectDeviceStatus(state).freeBytes[state.camera.settings.destination]

export const selectIsStorageLow = (state) =>
  !selectHasFreeBytes(state, LOW_STORAGE_BYTES, state.camera.settings.destination)

/** The measured rate of the current format, or else its nominal one. */
function selectFileBytesPerSecond (state) {
  const { settings } = state.camera
  const { measuredRate } = selectDeviceStatus(state)
  const isMeasured = measuredRate?.rateKey === getRateKey(settings)
  return isMeasured ? measuredRate.bytesPerSecond : estimateRecordingBytesPerSecond(settings)
}

/** The bytes of storage that one second of recording needs, including the storage policy's `spaceFactor`. */
export const selectWriteBytesPerSecond = (state) =>
  selectFileBytesPerSecond(state) * selectStoragePolicy(state).spaceFactor

/** A recording stops at this much free space, while its file can still be closed. */
export function selectMinFreeBytes (state) {
  const bytesPerSecond =
    Math.max(estimateRecordingBytesPerSecond(state.camera.settings), selectFileBytesPerSecond(state))
  return Math.max(MIN_RECORDING_BYTES, bytesPerSecond * CLOSING_MARGIN_SECONDS)
}

/** Whole minutes until a recording would stop. Proxies cost none: they are removed before it needs their space. */
export function selectMinutesLeft (state) {
  const { liveProxyBytes, reclaimableBytes } = selectDeviceStatus(state)
  const proxyBytes = state.camera.settings.destination === 'internal' ? liveProxyBytes + reclaimableBytes : 0
  const usableBytes = Math.max(0, (selectFreeBytes(state) ?? 0) + proxyBytes - selectMinFreeBytes(state))
  return Math.floor(usableBytes / selectWriteBytesPerSecond(state) / 60)
}
