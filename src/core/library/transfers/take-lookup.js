// Returns a file that has lost both its record and its backup to its take. Its name gives the take's number and the
// start of its id. The camera asks each phone that it meets for its take of that number, and compares the answer.

import { hasTakeIdPrefix } from '#core/capture/recordings/recording.js'
import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { createListSelector } from '#core/foundation/common/selectors.js'
import { buildRecordingFields, describeCameraTake } from '#core/library/takes/clip-fields.js'
import { findCamera } from '#core/library/takes/take.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'

export const selectHostlessRecordings = createListSelector([selectAllRecordings], (recordings) =>
  recordings.filter(({ isRebuilt, take }) => isRebuilt && take?.slot && !take.hostDeviceId))

/** On a host: the result of `transfer/find-take`. */
export function selectFoundTake (state, { deviceId, number }) {
  const take = selectAllTakes(state).find((other) => other.number === number && findCamera(other, deviceId))
  return take ? describeCameraTake(take, deviceId) : { take: null, clips: [] }
}

export function createTakeLookup ({ store, commands, library }) {
  const checkedIdsByDeviceId = new Map()

  return {
    /** A phone may have restored a take since its last connection. */
    resetPeer: (deviceId) => checkedIdsByDeviceId.delete(deviceId),

    /** Asks again while the phone has no take of that number, because it may yet restore one. */
    async findTakes (hostDeviceId) {
      const checkedIds = checkedIdsByDeviceId.get(hostDeviceId) ?? new Set()
      checkedIdsByDeviceId.set(hostDeviceId, checkedIds)
      const missingNumbers = new Set()
      for (const { id, path, take: { number, slot } } of selectHostlessRecordings(store.getState())) {
        if (checkedIds.has(id) || missingNumbers.has(number)) continue
        const { take, clips } = await commands.sendCommand(hostDeviceId, 'transfer/find-take', { number })
        const clip = clips.find(({ fullFilePath }) => fullFilePath === path)
        if (take) checkedIds.add(id)
        else missingNumbers.add(number)
        if (!take || !(clip || (take.slot === slot && hasTakeIdPrefix(path, take.id)))) continue
        await library.replaceRecording(id, buildRecordingFields({ hostDeviceId, take, clip }))
      }
    }
  }
}
