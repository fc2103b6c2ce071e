// Returns the space of transfers to this phone's recording before it is needed. Unfinished downloads go first, since
// their cameras still have them. Unsent proxies go last, since each costs a transcode. Minutes left count both as free.

import { createSelector } from '@reduxjs/toolkit'

import { selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { estimateRecordingBytesPerSecond } from '#core/capture/camera/data-rates.js'
import { selectIsRecordingInternally, selectWriteBytesPerSecond } from '#core/capture/recordings/recording-space.js'
import { isProxyComplete } from '#core/capture/recordings/recording.js'
import {
  deviceStatusSlice, LOW_STORAGE_BYTES, MIN_RECORDING_BYTES, selectDeviceStatus
} from '#core/device/device-status/device-status-slice.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

import { selectUnsentRecordings } from './outgoing-clips.js'
import { selectCanRecordInternally } from './transfer-space.js'
import { selectIsEvicting, transfersSlice } from './transfers-slice.js'

// Covers the recorder's closing margin and several polls of the free space.
const EVICTION_MARGIN_SECONDS = 15

const selectFreeBytes = (state) => selectDeviceStatus(state).freeBytes.internal ?? Infinity

const selectMarginBytes = (state) => EVICTION_MARGIN_SECONDS *
  Math.max(estimateRecordingBytesPerSecond(selectCameraSettings(state)), selectWriteBytesPerSecond(state))

/** A Lead's own proxy is not among them: it becomes part of its take. */
const selectEvictableRecordings = createSelector([selectUnsentRecordings, selectLocalDeviceId], (recordings, localId) =>
  recordings.filter(({ proxy, take }) => isProxyComplete(proxy) && take.hostDeviceId !== localId).reverse())

const selectUnsentProxyBytes =
  createSelector([selectEvictableRecordings], (recordings) => sumValues(recordings, ({ proxy }) => proxy.sizeBytes))

export function createSpaceReclaimer ({ store, library, getDownloadedBytes }) {
  const disposer = createDisposer()

  /** Once true it stays so until the recording ends, or downloads would fill the freed space again. */
  function selectIsEvictionDue (state) {
    const freeBytes = selectFreeBytes(state)
    const blocksNextRoll = selectCanRecordInternally(state) && freeBytes < 2 * MIN_RECORDING_BYTES
    if (!selectIsRecordingInternally(state)) return blocksNextRoll
    return selectIsEvicting(state) || freeBytes < LOW_STORAGE_BYTES + selectMarginBytes(state)
  }

  function evictProxies (state) {
    const requiredBytes = MIN_RECORDING_BYTES + selectMarginBytes(state)
    let availableBytes = selectFreeBytes(state) + getDownloadedBytes()
    for (const { id, proxy } of selectEvictableRecordings(state)) {
      if (availableBytes >= requiredBytes) return
      availableBytes += proxy.sizeBytes
      library.discardProxy(id)
    }
  }

  function reclaimSpace () {
    const state = store.getState()
    const isEvicting = selectIsEvictionDue(state)
    if (isEvicting !== selectIsEvicting(state)) store.dispatch(transfersSlice.actions.setEvicting(isEvicting))
    const reclaimableBytes = getDownloadedBytes() + selectUnsentProxyBytes(state)
    if (reclaimableBytes !== selectDeviceStatus(state).reclaimableBytes) {
      store.dispatch(deviceStatusSlice.actions.updateStatus({ reclaimableBytes }))
    }
    if (selectIsRecordingInternally(state)) evictProxies(state)
  }

  for (const selector of [selectFreeBytes, selectIsRecordingInternally, selectCanRecordInternally]) {
    disposer.add(subscribeToSelector(store, selector, reclaimSpace))
  }
  reclaimSpace()
  return { dispose: disposer.dispose }
}
