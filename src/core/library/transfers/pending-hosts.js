// The other phones that still wait for a proxy from this one.

import { selectLocalDeviceId, selectTrustedDevices } from '#core/device/devices/devices-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'

import { selectUnsentRecordings } from './outgoing-clips.js'

/** `{ deviceId, name, isTrusted, clipCount }` for each host. `name` is null once its Device has been deleted. */
export const selectPendingHosts = createSelector(
  [selectUnsentRecordings, selectTrustedDevices, selectLocalDeviceId],
  (recordings, devices, localDeviceId) => {
    const clipCounts = new Map()
    for (const { status, take: { hostDeviceId } } of recordings) {
      if (status === 'recording' || hostDeviceId === localDeviceId) continue
      clipCounts.set(hostDeviceId, (clipCounts.get(hostDeviceId) ?? 0) + 1)
    }
    return Array.from(clipCounts, ([deviceId, clipCount]) => {
      const device = devices.find(({ id }) => id === deviceId)
      return { deviceId, name: device?.name ?? null, isTrusted: device?.trusted ?? false, clipCount }
    })
  }
)
