// The record from which a shoot continues after a restart: the role, the session, a time anchor and the open take.
// Leaving a role removes it, so it is found only after the app was killed.

import { PHONE_ROLES } from '#core/foundation/common/roles.js'
import {
  defineArray, defineEnum, defineNullable, defineObject, NUMBER_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { TAKE_HEADER_SCHEMA, TAKE_SUMMARY_SCHEMA } from '#core/shoot/journal/journal-schemas.js'

import { SHORT_ABSENCE_US } from './absence-monitor.js'
import { TIME_ANCHOR_SCHEMA } from './anchored-clock.js'
import { SESSION_SCHEMA } from './session-message-types.js'
import {
  selectInterruptedTake, selectLocallyStoppedTakeId, selectRecordingDeviceIds, selectRollingTake, selectTakeSummary
} from './session-selectors.js'

const IDLE_SAVE_INTERVAL_MS = 30_000
// The checkpoint interval during a take. After a kill, the time of the kill is known to within this interval.
const ROLLING_SAVE_INTERVAL_MS = 5000
const RECORD_KEY = 'session-checkpoint'
const RECORD_FORMAT = {
  version: 2,
  schema: defineObject({
    role: defineEnum(PHONE_ROLES),
    session: SESSION_SCHEMA,
    anchor: TIME_ANCHOR_SCHEMA,
    rollingTake: defineNullable(TAKE_HEADER_SCHEMA),
    absentSinceUs: defineNullable(NUMBER_SCHEMA),
    locallyStoppedTakeId: defineNullable(UUID_SCHEMA),
    recordingDeviceIds: defineArray(UUID_SCHEMA),
    takeSummary: defineNullable(TAKE_SUMMARY_SCHEMA)
  }),
  migrations: { 1: (data) => ({ ...data, absentSinceUs: null, recordingDeviceIds: [], takeSummary: null }) }
}

export const loadCheckpoint = (recordStore) => recordStore.loadRecord(RECORD_KEY, RECORD_FORMAT)

/** Returns the session time since which this device has been away from its take, or null after a short absence. */
export function findLongAbsenceStartUs ({ absentSinceUs, anchor }, time) {
  const sinceUs = absentSinceUs ?? anchor.sessionUs + ROLLING_SAVE_INTERVAL_MS * 1000
  return time.getNowUs() - sinceUs < SHORT_ABSENCE_US ? null : sinceUs
}

/** Returns the part of a checkpoint that goes back into the session's slice. */
export const pickRestoredState = ({ locallyStoppedTakeId, recordingDeviceIds, takeSummary }) =>
  ({ locallyStoppedTakeId, recordingDeviceIds, takeSummary })

/** After its first save it also saves at intervals, until `dispose` removes the record. */
export function createCheckpointWriter ({ store, clock, logger, recordStore, role, session, time, getAbsentSinceUs }) {
  // A full disk is already reported by the journal and the recording, and the next interval tries again.
  const logFailure = (error) => logger.warn(`record ${RECORD_KEY} was not updated`, error)
  let cancelTimeout = null

  function saveCheckpoint () {
    const anchor = time.refreshAnchor()
    if (!anchor) return
    const state = store.getState()
    const intervalMs = selectRollingTake(state) ? ROLLING_SAVE_INTERVAL_MS : IDLE_SAVE_INTERVAL_MS
    cancelTimeout?.()
    cancelTimeout = clock.scheduleTimeout(saveCheckpoint, intervalMs)
    recordStore.saveRecord(RECORD_KEY, RECORD_FORMAT, {
      role,
      session,
      anchor,
      rollingTake: selectRollingTake(state) ?? selectInterruptedTake(state),
      absentSinceUs: getAbsentSinceUs(),
      locallyStoppedTakeId: selectLocallyStoppedTakeId(state),
      recordingDeviceIds: selectRecordingDeviceIds(state),
      takeSummary: selectTakeSummary(state)
    }).catch(logFailure)
  }

  return {
    /** Saves the take that is in the store. Does nothing while session time is unknown. */
    saveCheckpoint,

    dispose () {
      if (!cancelTimeout) return
      cancelTimeout()
      recordStore.removeRecord(RECORD_KEY).catch(logFailure)
    }
  }
}
