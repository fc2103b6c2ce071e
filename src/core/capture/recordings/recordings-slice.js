// This device's full-quality files, and the take that it is recording.

import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'

import { createSelector } from '#core/foundation/common/selectors.js'

const adapter = createEntityAdapter()

export const recordingsSlice = createSlice({
  name: 'recordings',
  initialState: adapter.getInitialState({
    /**
     * Null, or `{ takeId, state, problem, isMicrophoneLost, recentDropCount }`. `state` is `starting`, `recording` (a
     * file is open, and with a `problem` may be getting no frames), `interrupted` (the camera is unavailable) or
     * `stopped` (no storage, drive or battery).
     */
    active: null,
    /** By recording id: `{ code, isPersistent }` if its latest repair or index write failed, or null. */
    repairProblems: {}
  }),
  reducers: {
    setEntities: adapter.setMany,
    removeEntities: adapter.removeMany,
    setRepairProblem (recordings, { payload: { id, problem } }) { recordings.repairProblems[id] = problem },
    setActive: (recordings, { payload }) => ({ ...recordings, active: payload })
  }
})

export const { selectAll: selectAllRecordings } = adapter.getSelectors((state) => state.recordings, { createSelector })

export const selectRecordingById = (state, recordingId) => state.recordings.entities[recordingId]

export const selectRecordingsNewestFirst = createSelector([selectAllRecordings], (recordings) =>
  [...recordings].sort((left, right) => left.createdAt < right.createdAt ? 1 : -1))

export const selectRecordingEntities = (state) => state.recordings.entities
export const selectRepairProblems = (state) => state.recordings.repairProblems
export const selectRepairProblem = (state, recordingId) => selectRepairProblems(state)[recordingId] ?? null
export const selectActiveRecording = (state) => state.recordings.active
export const selectIsRecording = (state) => ['starting', 'recording'].includes(state.recordings.active?.state)
