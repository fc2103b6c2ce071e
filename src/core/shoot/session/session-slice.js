// The session as this device knows it. `shared` and `take` are written by the host and replicated to every member.

import { createSlice, original } from '@reduxjs/toolkit'

const INACTIVE_STATE = {
  /** Null until the host's first `session/state` message; session-message-types.js has the schema. */
  shared: null,
  /** The TakeState of the rolling take, or of the session's last one. */
  take: null,
  canUndoSwitch: false,
  commandStatus: null,
  /** On a member: the host is still connected, but has missed its heartbeats. */
  isHostSilent: false,
  /**
   * Null, or `{ take, sinceUs, isAsked }` for a take that this device has been away from since session time `sinceUs`.
   * It may be over, so `take` above is null. `isAsked` is true while the user is asked whether to resume it.
   */
  interruption: null,
  /** The take that was stopped on this camera alone, or that the user declined to resume. */
  locallyStoppedTakeId: null,
  /** On a host, the cameras of the last take that have not reported its end. */
  recordingDeviceIds: [],
  /** On a member, the host's latest summary of a take whose copy is catching up. */
  takeSummary: null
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
