// This device's battery, heat and free space. A null `freeBytes.ssd` means that no drive is mounted.

import { createSlice } from '@reduxjs/toolkit'

export const LOW_STORAGE_BYTES = 1e9
export const MIN_RECORDING_BYTES = 200e6

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState: {
    batteryPct: null,
    isCharging: false,
    thermalState: 'nominal',
    freeBytes: { internal: null, ssd: null },
    /** Whether the last test write to the recording destination failed. */
    isWriteFailing: false,
    /** Null, or `{ rateKey, bytesPerSecond }` of the latest recording that was long enough to measure. */
    measuredRate: null,
    /** The sizes of the live proxy and of the other proxies that are removed when a recording needs their space. */
    liveProxyBytes: 0,
    reclaimableBytes: 0
  },
  reducers: { updateStatus: (status, { payload }) => ({ ...status, ...payload }) }
})

export const selectDeviceStatus = (state) => state.deviceStatus
/** Unknown free space counts as unlimited. */
export const selectInternalFreeBytes = (state) => state.deviceStatus.freeBytes.internal ?? Infinity
export const selectIsDriveMounted = (state) => state.deviceStatus.freeBytes.ssd !== null

/** While this is true, previews and the second encoder stay off. */
export const isOverheated = ({ thermalState }) => thermalState === 'serious' || thermalState === 'critical'

/** An unknown level is never low: a failed measurement must not stop a take. */
export function selectIsBatteryAtMost (state, thresholdPct) {
  const { batteryPct, isCharging } = state.deviceStatus
  return batteryPct !== null && batteryPct <= thresholdPct && !isCharging
}

/** Unknown free space counts as enough: a failed measurement must not stop a take. */
export const selectHasFreeBytes = (state, byteCount, volume = 'internal') =>
  (state.deviceStatus.freeBytes[volume] ?? Infinity) >= byteCount
