// Takes events back from members' copies, but only those that this host can tell it wrote. A copy with any other event
// may just be damaged or old, so its member stays connected, and is not asked for that copy again.

import { AppError } from '#core/foundation/common/app-error.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { isTakeRolling } from '#core/shoot/journal/take-state.js'

const VERSION_1_EDIT_TYPES = ['camera', 'switch', 'undo', 'marker']
const MAX_REFUSED_COPY_COUNT = 256

// Format version 1 had no MACs, and its headers name no boot.
const isOpenVersion1Take = (take) => isTakeRolling(take) && !take.header.boot

export function createJournalUploads ({ store, hub, notices, authenticator, hostDeviceId }) {
  const refusedCopyKeys = new Set()
  const getCopyKey = (deviceId, takeId) => `${deviceId}/${takeId}`

  function assertOwnTake ({ type, take: header }) {
    if (type !== 'start' || (header.hostDeviceId === hostDeviceId && isHostRole(header.hostRole))) return
    throw new AppError('session/invalid-journal', `takeId ${header.id} was not hosted by deviceId ${hostDeviceId}`)
  }

  function refuseCopy (deviceId, takeId) {
    if (refusedCopyKeys.has(getCopyKey(deviceId, takeId))) return
    if (refusedCopyKeys.size === MAX_REFUSED_COPY_COUNT) refusedCopyKeys.clear()
    refusedCopyKeys.add(getCopyKey(deviceId, takeId))
    const member = selectMembers(store.getState()).find((other) => other.deviceId === deviceId)
    notices.showNotice('session/events-refused', { name: member?.name })
  }

  return {
    /** Asks the member for the events that `journal` lacks. Returns false if it has none to give. */
    requestEvents ({ deviceId, journal, versionVector }) {
      if (!journal.isBehind(versionVector) || refusedCopyKeys.has(getCopyKey(deviceId, journal.takeId))) return false
      hub.sendMessage(deviceId, 'session/events-request', journal.getVersion())
      return true
    },

    /** Returns true if it added events. Throws `session/invalid-journal` for a batch that no copy can hold. */
    mergeUpload ({ deviceId, journal, batch, isCurrent }) {
      batch.events.forEach(assertOwnTake)
      journal.assertValidBatch(batch)
      const exemptTypes = isCurrent && isOpenVersion1Take(journal.getTake()) ? VERSION_1_EDIT_TYPES : []
      const verifiedBatch = authenticator.verifyMacs(journal.takeId, batch, ({ type }) => exemptTypes.includes(type))
      if (verifiedBatch.events.length < batch.events.length) refuseCopy(deviceId, journal.takeId)
      return journal.mergeBatch(verifiedBatch)
    }
  }
}
