// What a camera tells its host about itself. A Lead or solo camera reads its own row the same way.

import {
  selectCamera, selectFreeBytes, selectIsTakeFpsSupported, selectMinutesLeft
} from '#core/capture/camera/camera-slice.js'
import { selectRecordingBlocker } from '#core/capture/recordings/recording-policy.js'
import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { LOW_STORAGE_BYTES, selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'

import { selectIsLocallyStopped, selectRollingTake } from './session-selectors.js'

export const IDLE_RECORDING_STATUS = { takeId: null, recordingState: 'idle', isMicrophoneLost: false }

/** Stands for a camera whose first report has not arrived. */
export const UNKNOWN_CAMERA_STATUS = {
  batteryPct: null,
  isCharging: false,
  storageFreeMB: null,
  minutesLeft: null,
  thermalState: 'nominal',
  orientation: 'landscape',
  isSynced: false,
  isReady: true,
  isFpsSupported: true,
  isMicrophoneInterrupted: false,
  problemCode: null,
  ...IDLE_RECORDING_STATUS
}

/** Rounds down, to 100 MB above the low-storage threshold, so that a recording seldom changes the shared state. */
export function convertBytesToMB (byteCount) {
  if (byteCount === null) return null
  const stepMB = byteCount < LOW_STORAGE_BYTES ? 1 : 100
  return Math.floor(byteCount / 1e6 / stepMB) * stepMB
}

function readRecordingStatus (state) {
  if (selectIsLocallyStopped(state)) {
    return { ...IDLE_RECORDING_STATUS, takeId: selectRollingTake(state).id, recordingState: 'stopped' }
  }
  const active = selectActiveRecording(state)
  if (!active) return IDLE_RECORDING_STATUS
  return { takeId: active.takeId, recordingState: active.state, isMicrophoneLost: active.isMicrophoneLost }
}

export function readCameraStatus (state, { orientation, isSynced }) {
  const { batteryPct, isCharging, thermalState } = selectDeviceStatus(state)
  const problem = selectRecordingBlocker(state) ?? selectCamera(state).problem
  const storageFreeMB = convertBytesToMB(selectFreeBytes(state))
  return {
    batteryPct: batteryPct === null ? null : Math.round(batteryPct),
    isCharging,
    storageFreeMB,
    minutesLeft: storageFreeMB === null ? null : selectMinutesLeft(state),
    thermalState,
    orientation,
    isSynced,
    isReady: problem === null,
    isFpsSupported: selectIsTakeFpsSupported(state),
    isMicrophoneInterrupted: selectCamera(state).isMicrophoneInterrupted,
    problemCode: (problem ?? selectActiveRecording(state)?.problem)?.code ?? null,
    ...readRecordingStatus(state)
  }
}
