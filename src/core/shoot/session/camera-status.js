// What a camera tells its host about itself. Its own screen reads the same fields, without waiting for the host.

import {
  selectCamera, selectCameraSettings, selectFormatOptions, selectFreeBytes, selectIsMicrophoneLost,
  selectIsTakeFpsSupported, selectMinutesLeft
} from '#core/capture/camera/camera-slice.js'
import { selectRecordingBlocker, selectSupportsLiveProxy } from '#core/capture/recordings/recording-policy.js'
import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { LOW_STORAGE_BYTES, selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'

import { selectIsLocallyStopped, selectRollingTake } from './session-selectors.js'

const OPENING_PROBLEM = { code: 'camera/not-open', params: {} }
const WRITE_PROBLEM = { code: 'storage/write-failed', params: {} }

export const IDLE_RECORDING_STATUS = { takeId: null, recordingState: 'idle', recentDropCount: 0 }

/** The status of a camera whose first report has not arrived. */
export const UNKNOWN_CAMERA_STATUS = {
  batteryPct: null,
  isCharging: false,
  storageFreeMB: null,
  minutesLeft: null,
  thermalState: 'nominal',
  orientation: 'landscape',
  orientationMode: 'auto',
  heldOrientation: null,
  resolution: null,
  colour: null,
  formatOptions: null,
  supportsLiveProxy: null,
  isSynced: false,
  isReady: true,
  isFpsSupported: true,
  isMicrophoneInterrupted: false,
  isMicrophoneLost: false,
  problemCode: null,
  problemReason: null,
  ...IDLE_RECORDING_STATUS
}

/** Rounds down, to 100 MB above the low-storage threshold, so that a recording seldom changes the shared state. */
export function convertBytesToMB (byteCount) {
  if (byteCount === null) return null
  const stepMB = byteCount < LOW_STORAGE_BYTES ? 1 : 100
  return Math.floor(byteCount / 1e6 / stepMB) * stepMB
}

const selectReadinessProblem = (state) => selectRecordingBlocker(state) ?? selectCamera(state).problem

function selectProblem (state) {
  if (selectIsLocallyStopped(state)) return null
  const openingProblem = selectCamera(state).status === 'ready' ? null : OPENING_PROBLEM
  const active = selectActiveRecording(state)
  const writeProblem = !active && selectDeviceStatus(state).isWriteFailing ? WRITE_PROBLEM : null
  return selectReadinessProblem(state) ?? active?.problem ?? openingProblem ?? writeProblem
}

function selectRecordingState (state) {
  if (selectIsLocallyStopped(state)) return 'stopped'
  const active = selectActiveRecording(state)
  // A clip with a problem has an open file, but no evidence that frames reach it.
  return active?.state === 'recording' && active.problem ? 'interrupted' : active?.state ?? 'idle'
}

function selectBatteryPct (state) {
  const { batteryPct } = selectDeviceStatus(state)
  return batteryPct === null ? null : Math.round(batteryPct)
}

const FIELD_SELECTORS = {
  batteryPct: selectBatteryPct,
  isCharging: (state) => selectDeviceStatus(state).isCharging,
  storageFreeMB: (state) => convertBytesToMB(selectFreeBytes(state)),
  minutesLeft: (state) => selectFreeBytes(state) === null ? null : selectMinutesLeft(state),
  thermalState: (state) => selectDeviceStatus(state).thermalState,
  orientationMode: (state) => selectCameraSettings(state).orientation,
  heldOrientation: (state) => selectCamera(state).heldOrientation,
  resolution: (state) => selectCameraSettings(state).resolution,
  colour: (state) => selectCameraSettings(state).colour,
  formatOptions: selectFormatOptions,
  supportsLiveProxy: selectSupportsLiveProxy,
  isReady: (state) => selectReadinessProblem(state) === null,
  isFpsSupported: selectIsTakeFpsSupported,
  isMicrophoneInterrupted: (state) => selectCamera(state).isMicrophoneInterrupted,
  isMicrophoneLost: selectIsMicrophoneLost,
  problemCode: (state) => selectProblem(state)?.code ?? null,
  problemReason: (state) => selectProblem(state)?.params.reason ?? null,
  takeId: (state) =>
    selectIsLocallyStopped(state) ? selectRollingTake(state).id : selectActiveRecording(state)?.takeId ?? null,
  recordingState: selectRecordingState,
  recentDropCount: (state) => selectActiveRecording(state)?.recentDropCount ?? 0
}

/** Every field of the status that comes from the store. */
export const selectLocalCameraStatus = createSelector(Object.values(FIELD_SELECTORS), (...values) =>
  Object.fromEntries(Object.keys(FIELD_SELECTORS).map((key, index) => [key, values[index]])))

export const readCameraStatus = (state, { orientation, isSynced }) =>
  ({ ...selectLocalCameraStatus(state), orientation, isSynced })
