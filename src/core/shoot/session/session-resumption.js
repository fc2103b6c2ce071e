// Decides, at start-up, what survives from a run that was killed in a role.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { selectLastShoot } from '#core/peers/membership/membership-slice.js'
import { isHostRole } from '#core/peers/membership/roles.js'
import { isTakeRolling } from '#core/shoot/journal/take-state.js'

import { loadCheckpoint } from './session-checkpoint.js'
import { hasExpiredSince } from './take-expiry.js'

async function loadRollingJournal ({ store, takes, getJournalStore }, header) {
  if (selectTakeById(store.getState(), header.id)?.isStopped || await takes.isTakeDeleted(header.id)) return null
  const journal = await getJournalStore(header.hostRole).loadJournal(header.id)
  // Adds nothing unless the app died before the journal's first write.
  journal.mergeBatch({ segmentId: 0, startIndex: 0, events: [{ type: 'start', take: header }] })
  return isTakeRolling(journal.getTake()) ? journal : null
}

function enterHostRole ({ store, membership }, role, take) {
  const hasMembers = take.cameras.some(({ deviceId }) => deviceId !== take.header.hostDeviceId)
  // An expiry never stops a take.
  const options = { ignoresTier: true }
  if (hasMembers && selectLastShoot(store.getState())?.role === role) membership.resumeLastShoot(options)
  else membership.enterRole(role, options)
}

/**
 * Enters the stored role again if a take was rolling and has not expired. A Lead or Deck keeps the session of an
 * expired take, because a new one would stop any camera that has recorded all the while.
 *
 * @returns {Promise<{ checkpoint: object, journal: object | null } | null>} What the next session continues from.
 */
export async function resumeShoot (dependencies) {
  const { store, services: { clock }, recordStore, membership } = dependencies
  const checkpoint = await loadCheckpoint(recordStore)
  if (!checkpoint) return null
  const { role, session, anchor, rollingTake } = checkpoint
  const wasHost = session.leadDeviceId === selectLocalDevice(store.getState()).id
  const journal = wasHost && rollingTake ? await loadRollingJournal(dependencies, rollingTake) : null
  if (hasExpiredSince(anchor.wallTimeMs, clock)) {
    return isHostRole(role) && rollingTake ? { checkpoint, journal: null } : null
  }

  if (journal) enterHostRole(dependencies, role, journal.getTake())
  if (!wasHost && rollingTake) {
    membership.enterRole(role)
    membership.joinHost(session.leadDeviceId)
  }
  return { checkpoint, journal }
}
