// Keeps `state.deviceStatus` current. Free space has no change event on either platform, so it is polled.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

import { deviceStatusSlice, selectDeviceStatus } from './device-status-slice.js'

const POLL_INTERVAL_MS = 2000

export function createDeviceStatusController ({ store, clock, deviceStatus, logger, mediaStore }) {
  const disposer = createDisposer()
  const updateStatus = (changes) => store.dispatch(deviceStatusSlice.actions.updateStatus(changes))

  function setFreeBytes (volume, byteCount) {
    const { freeBytes } = selectDeviceStatus(store.getState())
    if (freeBytes[volume] !== byteCount) updateStatus({ freeBytes: { ...freeBytes, [volume]: byteCount } })
  }

  async function measureVolume (volume) {
    try {
      setFreeBytes(volume, await mediaStore.freeBytes(volume))
    } catch (error) {
      if (error.code === 'storage/drive-missing') setFreeBytes(volume, null)
      else logger.warn(`freeBytes of volume ${volume} is unavailable`, error)
    }
  }

  const refreshFreeBytes = () => Promise.all(['internal', 'ssd'].map(measureVolume))

  return {
    refreshFreeBytes,
    dispose: disposer.dispose,
    async initialize () {
      disposer.add(deviceStatus.onStatusChange(updateStatus))
      disposer.add(scheduleInterval(clock, refreshFreeBytes, POLL_INTERVAL_MS))
      await refreshFreeBytes()
      updateStatus(await deviceStatus.getStatus())
    }
  }
}
