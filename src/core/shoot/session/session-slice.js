// The session as this device knows it. `shared` and `take` are written by the host and replicated to every member.

import { createSlice, original } from '@reduxjs/toolkit'

const INACTIVE_STATE = {
  /** Null until the host's first `session/state` message; session-message-types.js has the schema. */
  shared: null,
  /** The TakeState of the rolling take, or of the session's last one. */
  take: null,
  canUndoSwitch: false,
  commandStatus: null,
  /** The take that was stopped on this camera alone. */
  locallyStoppedTakeId: null
}

// The reducers merge plain objects, so that a switch creates no Immer drafts below the slice.
const mergeChanges = (session, changes) => ({ ...original(session), ...changes })

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...INACTIVE_STATE, preferences: { fps: 30, soloTakeCount: 0 } },
  reducers: {
    updateSession: (session, { payload }) => mergeChanges(session, payload),
    resetSession: (session) => mergeChanges(session, INACTIVE_STATE),
    updatePreferences (session, { payload }) { Object.assign(session.preferences, payload) }
  }
})
