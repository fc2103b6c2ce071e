// The internal storage that belongs to recording. Whatever else the app writes in bulk must fit in the rest.

import { selectCameraSettings, selectWriteBytesPerSecond } from '#core/capture/camera/camera-slice.js'
import { estimateRecordingBytesPerSecond } from '#core/capture/camera/data-rates.js'
import {
  LOW_STORAGE_BYTES, MIN_RECORDING_BYTES, selectInternalFreeBytes
} from '#core/device/device-status/device-status-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'

import { selectActiveRecording } from './recordings-slice.js'

// During a take, the recording time for which space is kept free.
const RESERVED_RECORDING_SECONDS = 600
const IDLE_RESERVE_BYTES = 2 * MIN_RECORDING_BYTES

/** True from Roll to Cut, also while an interruption lasts, because the next clip needs the same space. */
export const selectIsRecordingInternally = (state) =>
  selectActiveRecording(state) !== null && selectCameraSettings(state).destination === 'internal'

/** An encoder that writes little for a still scene returns to its nominal rate as soon as something moves. */
export const selectPeakWriteBytesPerSecond = (state) =>
  Math.max(estimateRecordingBytesPerSecond(selectCameraSettings(state)), selectWriteBytesPerSecond(state))

/** The bytes that downloads, renders and copies must leave free. Between takes, enough for the next Roll. */
export function selectReserveBytes (state) {
  if (!selectIsRecordingInternally(state)) return IDLE_RESERVE_BYTES
  return LOW_STORAGE_BYTES + Math.ceil(selectPeakWriteBytesPerSecond(state) * RESERVED_RECORDING_SECONDS)
}

/** Negative once the reserve is in use. Unknown free space counts as unlimited. */
export const selectSpareBytes = (state) => selectInternalFreeBytes(state) - selectReserveBytes(state)

/** Measures the free space, and throws an AppError with `code` unless `sizeBytes` fit beside the reserve. */
export async function assertSpareBytes ({ store, mediaStore }, sizeBytes, code = 'storage/full') {
  const freeBytes = await mediaStore.freeBytes()
  const requiredBytes = sizeBytes + selectReserveBytes(store.getState())
  if (requiredBytes <= freeBytes) return
  const message = `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`
  throw new AppError(code, message, { params: { requiredBytes, freeBytes } })
}
