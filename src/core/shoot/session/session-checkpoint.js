// How a shoot survives a restart or a long suspension. The checkpoint holds the role, the session, a time anchor and
// the rolling take. Leaving a role removes it, so it is found only after the app was killed.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { HOST_ROLES, isHostRole, MEMBER_ROLES } from '#core/foundation/common/roles.js'
import { defineEnum, defineNullable, defineObject, UUID_SCHEMA } from '#core/foundation/common/schema.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { selectLastShoot } from '#core/peers/membership/membership-slice.js'
import { TAKE_HEADER_SCHEMA } from '#core/shoot/journal/journal-schemas.js'
import { isTakeRolling } from '#core/shoot/journal/take-state.js'

import { TIME_ANCHOR_SCHEMA } from './anchored-clock.js'
import { SESSION_SCHEMA } from './session-message-types.js'
import { selectLocallyStoppedTakeId, selectRollingTake } from './session-selectors.js'

// After this long the shoot has probably been packed up, so a device continues its take only when another device says
// that it is still rolling.
const MAX_ABSENCE_MS = 30 * 60_000
const SAVE_INTERVAL_MS = 30_000
const RECORD_KEY = 'session-checkpoint'
const RECORD_FORMAT = {
  version: 1,
  schema: defineObject({
    role: defineEnum([...HOST_ROLES, ...MEMBER_ROLES]),
    session: SESSION_SCHEMA,
    anchor: TIME_ANCHOR_SCHEMA,
    rollingTake: defineNullable(TAKE_HEADER_SCHEMA),
    locallyStoppedTakeId: defineNullable(UUID_SCHEMA)
  })
}

export const loadCheckpoint = (recordStore) => recordStore.loadRecord(RECORD_KEY, RECORD_FORMAT)

const hasExpiredSince = (wallTimeMs, clock) => clock.getWallTimeMs() - wallTimeMs >= MAX_ABSENCE_MS

/** After its first save it also saves every 30 s, until `dispose` removes the record. */
export function createCheckpointWriter ({ store, clock, logger, recordStore, role, session, time }) {
  // A full disk is already reported by the journal and the recording, and the next interval tries again.
  const logFailure = (error) => logger.warn(`record ${RECORD_KEY} was not updated`, error)
  let cancelInterval = null

  function saveCheckpoint () {
    const anchor = time.refreshAnchor()
    if (!anchor) return
    cancelInterval ??= scheduleInterval(clock, saveCheckpoint, SAVE_INTERVAL_MS)
    recordStore.saveRecord(RECORD_KEY, RECORD_FORMAT, {
      role,
      session,
      anchor,
      rollingTake: selectRollingTake(store.getState()),
      locallyStoppedTakeId: selectLocallyStoppedTakeId(store.getState())
    }).catch(logFailure)
  }

  return {
    /** Saves the take that is in the store. Does nothing while session time is unknown. */
    saveCheckpoint,

    dispose () {
      if (!cancelInterval) return
      cancelInterval()
      recordStore.removeRecord(RECORD_KEY).catch(logFailure)
    }
  }
}

/**
 * Enters the stored role again if a take was rolling and has not expired. A Lead or Deck keeps the session of an
 * expired take, because a new one would stop any camera that has recorded all the while.
 *
 * @returns {Promise<{ checkpoint: object, journal: object | null } | null>} What the next session continues from.
 */
export async function resumeShoot ({ store, clock, recordStore, membership, isTakeDeleted, getJournalStore }) {
  async function loadRollingJournal (header) {
    if (selectTakeById(store.getState(), header.id)?.isStopped || await isTakeDeleted(header.id)) return null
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
  const { role, session: { leadDeviceId: hostDeviceId }, anchor, rollingTake } = checkpoint
  const wasHost = hostDeviceId === selectLocalDevice(store.getState()).id
  const journal = wasHost && rollingTake ? await loadRollingJournal(rollingTake) : null
  if (hasExpiredSince(anchor.wallTimeMs, clock)) {
    return isHostRole(role) && rollingTake ? { checkpoint, journal: null } : null
  }

  if (journal) enterHostRole(role, journal.getTake())
  if (!wasHost && rollingTake) {
    membership.enterRole(role)
    membership.joinHost(hostDeviceId)
  }
  return { checkpoint, journal }
}

/** Calls `listener` when the app returns from MAX_ABSENCE_MS in the background. Returns the unsubscribe function. */
export function subscribeToTakeExpiry ({ store, clock, system }, listener) {
  let backgroundWallTimeMs = clock.getWallTimeMs()

  return system.onForegroundChange((isInForeground) => {
    const isRecording = selectActiveRecording(store.getState())?.state === 'recording'
    if (!isInForeground) backgroundWallTimeMs = clock.getWallTimeMs()
    else if (!isRecording && hasExpiredSince(backgroundWallTimeMs, clock)) listener()
  })
}
