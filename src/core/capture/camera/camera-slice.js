// This device's camera. `preferences` is what the user chose, and `settings` is what the camera really applies.

import { createSelector, createSlice } from '@reduxjs/toolkit'

import {
  LOW_STORAGE_BYTES, MIN_RECORDING_BYTES, selectDeviceStatus, selectHasFreeBytes
} from '#core/device/device-status/device-status-slice.js'
import { selectStoragePolicy } from '#core/foundation/storage/storage-policy-slice.js'

import { constrainCameraSettings } from './camera-constraints.js'
import { DEFAULT_CAMERA_SETTINGS } from './camera-preferences.js'
import { estimateRecordingBytesPerSecond, PROXY_BYTES_PER_SECOND } from './data-rates.js'

export const cameraSlice = createSlice({
  name: 'camera',
  initialState: {
    /** `closed`, `opening`, `ready`, `denied` or `failed`. */
    status: 'closed',
    /** Why the camera is denied or failed or, while it is ready, what is interrupting it. */
    problem: null,
    /** A call or another app has the microphone, so a recording gets silence. */
    isMicrophoneInterrupted: false,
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

/** The result of `constrainCameraSettings`, or null until the capabilities are known. */
export const selectCameraConstraints = createSelector(
  [selectCameraPreferences, (state) => state.camera.capabilities, (state) => state.camera.takeFps],
  (preferences, capabilities, takeFps) =>
    capabilities && constrainCameraSettings({ preferences, capabilities, takeFps })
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

/** Of the chosen destination; null if that is a drive that is not mounted. */
export const selectFreeBytes = (state) => selectDeviceStatus(state).freeBytes[state.camera.settings.destination]

export const selectIsStorageLow = (state) =>
  !selectHasFreeBytes(state, LOW_STORAGE_BYTES, state.camera.settings.destination)

/** Whole minutes until a recording would stop. In a shoot, internal storage must also hold the proxy. */
export function selectMinutesLeft (state) {
  const { settings, takeFps } = state.camera
  const proxyBytesPerSecond = takeFps !== null && settings.destination === 'internal' ? PROXY_BYTES_PER_SECOND : 0
  const usableBytes = Math.max(0, (selectFreeBytes(state) ?? 0) - MIN_RECORDING_BYTES)
  const recordingBytesPerSecond = estimateRecordingBytesPerSecond(settings) * selectStoragePolicy(state).spaceFactor
  return Math.floor(usableBytes / (recordingBytesPerSecond + proxyBytesPerSecond) / 60)
}
