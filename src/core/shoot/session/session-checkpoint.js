// The record from which a restarted app resumes its shoot: its role, its session, a time anchor and the rolling take.
// Leaving a role removes it, so it is found only after the app was killed.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { defineEnum, defineNullable, defineObject, NUMBER_SCHEMA, UUID_SCHEMA } from '#core/foundation/common/schema.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { HOST_ROLES, MEMBER_ROLES } from '#core/peers/membership/roles.js'
import { TAKE_HEADER_SCHEMA } from '#core/shoot/journal/journal-schemas.js'

import { SESSION_SCHEMA } from './session-message-types.js'
import { selectLocallyStoppedTakeId, selectRollingTake } from './session-selectors.js'

const SAVE_INTERVAL_MS = 30_000
const RECORD_KEY = 'session-checkpoint'
const RECORD_FORMAT = {
  version: 1,
  schema: defineObject({
    role: defineEnum([...HOST_ROLES, ...MEMBER_ROLES]),
    session: SESSION_SCHEMA,
    anchor: defineObject({
      localUs: NUMBER_SCHEMA, wallTimeMs: NUMBER_SCHEMA, sessionUs: NUMBER_SCHEMA, skewPpm: NUMBER_SCHEMA
    }),
    rollingTake: defineNullable(TAKE_HEADER_SCHEMA),
    locallyStoppedTakeId: defineNullable(UUID_SCHEMA)
  })
}

export const loadCheckpoint = (recordStore) => recordStore.loadRecord(RECORD_KEY, RECORD_FORMAT)

/** Keeps the record current. Returns the function that removes it. */
export function maintainCheckpoint ({ store, services: { clock, logger }, recordStore, role, session, time }) {
  const disposer = createDisposer()
  // A full disk is already reported by the journal and the recording, and the next interval tries again.
  const logFailure = (error) => logger.warn(`record ${RECORD_KEY} was not updated`, error)

  function saveCheckpoint () {
    recordStore.saveRecord(RECORD_KEY, RECORD_FORMAT, {
      role,
      session,
      anchor: time.refreshAnchor(),
      rollingTake: selectRollingTake(store.getState()),
      locallyStoppedTakeId: selectLocallyStoppedTakeId(store.getState())
    }).catch(logFailure)
  }

  saveCheckpoint()
  disposer.add(
    () => recordStore.removeRecord(RECORD_KEY).catch(logFailure),
    scheduleInterval(clock, saveCheckpoint, SAVE_INTERVAL_MS),
    subscribeToSelector(store, selectRollingTake, saveCheckpoint),
    subscribeToSelector(store, selectLocallyStoppedTakeId, saveCheckpoint)
  )
  return disposer.dispose
}
