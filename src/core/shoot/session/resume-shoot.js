// Enters the stored role again if the app was killed during a take, so that the phones find each other. The session
// then decides whether that take continues.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { measureElapsedUs } from '#core/foundation/services/clock.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { selectLastShoot } from '#core/peers/membership/membership-slice.js'
import { isTakeRolling } from '#core/shoot/journal/take-state.js'

import { MAX_ABSENCE_US } from './absence-monitor.js'
import { loadCheckpoint } from './session-checkpoint.js'

/** @returns {Promise<{ checkpoint: object, journal: object | null } | null>} What the next session continues from. */
export async function resumeShoot ({ store, clock, recordStore, membership, isTakeDeleted, getJournalStore }) {
  async function loadRollingJournal (header) {
    const record = selectTakeById(store.getState(), header.id)
    if ((record?.isStopped && !record.isStopUnknown) || await isTakeDeleted(header.id)) return null
    const journal = await getJournalStore(header.hostRole).loadJournal(header.id)
    // Adds nothing unless the app died before the journal's first write.
    journal.mergeBatch({ segmentId: 0, startIndex: 0, events: [{ type: 'start', take: header }] })
    return isTakeRolling(journal.getTake()) ? journal : null
  }

  function enterHostRole (role, take) {
    const hasMembers = take.cameras.some(({ deviceId }) => deviceId !== take.header.hostDeviceId)
    // A tier that has expired never stops a take.
    const options = { ignoresTier: true }
    if (hasMembers && selectLastShoot(store.getState())?.role === role) membership.resumeLastShoot(options)
    else membership.enterRole(role, options)
  }

  const checkpoint = await loadCheckpoint(recordStore)
  if (!checkpoint) return null
  const { role, session: { leadDeviceId: hostDeviceId }, anchor, rollingTake, locallyStoppedTakeId } = checkpoint
  const wasHost = hostDeviceId === selectLocalDevice(store.getState()).id
  const journal = wasHost && rollingTake ? await loadRollingJournal(rollingTake) : null
  const isRecent = measureElapsedUs(clock, anchor) < MAX_ABSENCE_US
  const wasRecording = role === 'camera' && rollingTake?.id !== locallyStoppedTakeId

  if (journal) {
    enterHostRole(role, journal.getTake())
  } else if (!wasHost && rollingTake && (wasRecording || isRecent)) {
    membership.enterRole(role)
    membership.joinHost(hostDeviceId)
  } else if (!isRecent) {
    return null
  }
  return { checkpoint, journal }
}
