// What storage, battery and heat allow. The full-quality recording is the last thing to stop.

import { selectCameraConstraints, selectCameraSettings, selectMinFreeBytes } from '#core/capture/camera/camera-slice.js'
import {
  isOverheated, LOW_STORAGE_BYTES, MIN_RECORDING_BYTES, selectDeviceStatus, selectHasFreeBytes, selectIsBatteryAtMost,
  selectIsDriveMounted
} from '#core/device/device-status/device-status-slice.js'
import { findVideoFormat } from '#core/foundation/services/camera-settings.js'

const EMPTY_BATTERY_PCT = 2
const LIVE_PROXY_BATTERY_PCT = 15

const DRIVE_MISSING = { code: 'recordings/drive-missing', params: {} }
const STORAGE_FULL = { code: 'recordings/storage-full', params: {} }
const BATTERY_EMPTY = { code: 'recordings/battery-empty', params: {} }

/** Returns the problem that refuses a recording, or stops one while its file can still be closed; otherwise null. */
export function selectRecordingBlocker (state) {
  const settings = selectCameraSettings(state)
  if (settings.destination === 'ssd' && !selectIsDriveMounted(state)) return DRIVE_MISSING
  if (!selectHasFreeBytes(state, selectMinFreeBytes(state), settings.destination)) return STORAGE_FULL
  return selectIsBatteryAtMost(state, EMPTY_BATTERY_PCT) ? BATTERY_EMPTY : null
}

/**
 * As `selectRecordingBlocker`, with hysteresis: STORAGE_FULL lasts until twice MIN_RECORDING_BYTES is free, so that a
 * few freed megabytes do not start a series of short clips.
 */
export function selectNextBlocker (state, currentBlocker) {
  const isStillFull = currentBlocker === STORAGE_FULL &&
    !selectHasFreeBytes(state, 2 * MIN_RECORDING_BYTES, selectCameraSettings(state).destination)
  return selectRecordingBlocker(state) ?? (isStillFull ? STORAGE_FULL : null)
}

export const selectHasLiveProxyResources = (state) =>
  !isOverheated(selectDeviceStatus(state)) &&
  !selectIsBatteryAtMost(state, LIVE_PROXY_BATTERY_PCT) &&
  selectHasFreeBytes(state, LOW_STORAGE_BYTES)

/** Whether the current video format has a live proxy. Null until the camera has reported its formats. */
export function selectSupportsLiveProxy (state) {
  const lens = selectCameraConstraints(state)?.lens
  return (lens && findVideoFormat(lens, selectCameraSettings(state))?.supportsLiveProxy) ?? null
}

export const selectCanStartLiveProxy = (state) =>
  selectSupportsLiveProxy(state) === true && selectHasLiveProxyResources(state)
