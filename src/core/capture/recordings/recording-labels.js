// What distinguishes recordings that have the same take number: their host, and their order within one take.

import { selectLocalDeviceId, selectTrustedDevices } from '#core/device/devices/devices-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'

import { selectRecordingsNewestFirst } from './recordings-slice.js'

/** Returns a Map from each item to its number among those with the same key, or to null if it is the only one. */
function numberDuplicates (items, getKey) {
  const countsByKey = new Map()
  const numbers = items.map(getKey).map((key) => countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1).get(key))
  return new Map(items.map((item, index) => [item, countsByKey.get(getKey(item)) > 1 ? numbers[index] : null]))
}

const selectLabelsById = createSelector(
  [selectRecordingsNewestFirst, selectTrustedDevices, selectLocalDeviceId],
  (recordings, devices, localDeviceId) => {
    const videos = recordings.filter(({ take }) => take).reverse()
    const hostIds = [...new Set(videos.flatMap(({ take }) => take.hostDeviceId ?? []))]
    const namedHostIds = hostIds.length > 1 ? hostIds.filter((id) => id !== localDeviceId) : []
    const getName = (deviceId) => devices.find(({ id }) => id === deviceId)?.name ?? null
    const hostsById = new Map(Array.from(numberDuplicates(namedHostIds, getName), ([id, number]) =>
      [id, { name: getName(id), number }]))
    return new Map(Array.from(numberDuplicates(videos, ({ take }) => take.id), ([{ id, take }, partNumber]) =>
      [id, { partNumber, host: hostsById.get(take.hostDeviceId) }]))
  }
)

/**
 * Returns `{ partNumber, host }` for a video. `host` is `{ name, number }` if it is another phone and this one holds
 * recordings of several hosts. Its `name` is null once its Device is deleted, and its `number` unless names are equal.
 */
export const selectRecordingLabel = (state, recordingId) => selectLabelsById(state).get(recordingId)
