// Returns the space of transfers to this phone's recording before it is needed. Unfinished downloads go first, since
// their cameras still have them. Unsent proxies go last, since each costs a transcode. Minutes left count both as free.

import { listStoredProxies } from '#core/capture/recordings/partial-proxy.js'
import { selectIsRecordingInternally, selectPeakWriteBytesPerSecond } from '#core/capture/recordings/recording-space.js'
import {
  deviceStatusSlice, LOW_STORAGE_BYTES, MIN_RECORDING_BYTES, selectDeviceStatus, selectInternalFreeBytes
} from '#core/device/device-status/device-status-slice.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

import { selectUnsentRecordings } from './outgoing-clips.js'
import { selectCanRecordInternally } from './transfer-space.js'
import { selectIsEvicting, transfersSlice } from './transfers-slice.js'

// The seconds of recording by which eviction precedes a storage threshold. It exceeds CLOSING_MARGIN_SECONDS plus
// several polls of the free space.
const EVICTION_MARGIN_SECONDS = 15

const selectMarginBytes = (state) => EVICTION_MARGIN_SECONDS * selectPeakWriteBytesPerSecond(state)

const sumProxyBytes = (recording) => sumValues(listStoredProxies(recording), ({ sizeBytes }) => sizeBytes)
const isRolling = ({ status }) => status === 'recording'

/** Newest first. A Lead's own proxy of an earlier take is left out, because that file becomes part of its take. */
const selectEvictableRecordings = createSelector([selectUnsentRecordings, selectLocalDeviceId], (recordings, localId) =>
  recordings.filter((recording) => isRolling(recording) || recording.take.hostDeviceId !== localId)
    .filter((recording) => sumProxyBytes(recording) > 0).reverse())

// A rolling recording's proxy is left out, because the write meter already counts its bytes.
const selectUnsentProxyBytes = createSelector([selectEvictableRecordings], (recordings) =>
  sumValues(recordings.filter((recording) => !isRolling(recording)), sumProxyBytes))

const selectHasStoppedLiveProxy = createSelector([selectUnsentRecordings], (recordings) =>
  recordings.some((recording) => isRolling(recording) && recording.partialProxy))

export function createSpaceReclaimer ({ store, library, getDownloadedBytes }) {
  const disposer = createDisposer()

  /** Once true it stays so until the recording ends, or downloads would fill the freed space again. */
  function selectIsEvictionDue (state) {
    const freeBytes = selectInternalFreeBytes(state)
    const blocksNextTake = selectCanRecordInternally(state) && freeBytes < 2 * MIN_RECORDING_BYTES
    if (!selectIsRecordingInternally(state)) return blocksNextTake
    return selectIsEvicting(state) || freeBytes < LOW_STORAGE_BYTES + selectMarginBytes(state)
  }

  function evictProxies (state) {
    const requiredBytes = MIN_RECORDING_BYTES + selectMarginBytes(state)
    let availableBytes = selectInternalFreeBytes(state) + getDownloadedBytes()
    for (const recording of selectEvictableRecordings(state)) {
      if (availableBytes >= requiredBytes) return
      availableBytes += sumProxyBytes(recording)
      library.evictProxy(recording.id)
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

  const selectors = [
    selectInternalFreeBytes, selectIsRecordingInternally, selectCanRecordInternally, selectHasStoppedLiveProxy
  ]
  for (const selector of selectors) disposer.add(subscribeToSelector(store, selector, reclaimSpace))
  reclaimSpace()
  return { dispose: disposer.dispose }
}
