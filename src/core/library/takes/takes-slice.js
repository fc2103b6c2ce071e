// The takes that this device has hosted.

import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'

import { createIndexSelector, createSortedSelector } from '#core/foundation/common/entity-changes.js'
import { createSelector } from '#core/foundation/common/selectors.js'

import { findClip } from './take.js'

// Unsorted, because a sorted adapter compares every take on each edit.
const adapter = createEntityAdapter()

export const takesSlice = createSlice({
  name: 'takes',
  initialState: adapter.getInitialState({
    /** Null, or `{ takeIds, file: { path, fileName, sizeBytes } }`: the one temporary file rendered from takes. */
    render: null,
    /** The takes whose files were found at launch without a readable record. */
    recoveredIds: []
  }),
  reducers: {
    setEntities: adapter.setMany,
    removeEntities: adapter.removeMany,
    addRecoveredId: (takes, { payload }) => { takes.recoveredIds.push(payload) },
    setRender: (takes, { payload }) => ({ ...takes, render: payload })
  }
})

export const { selectAll: selectAllTakes } = adapter.getSelectors((state) => state.takes, { createSelector })

export const selectTakeById = (state, takeId) => state.takes.entities[takeId]

export const selectTakeRender = (state) => state.takes.render

export const selectTakeEntities = (state) => state.takes.entities

/** The takes whose record may lack events of their journal: it is absent, restored from a backup, or not stopped. */
export const selectOutdatedTakeIds = ({ takes: { ids, entities, recoveredIds } }) =>
  [...new Set([...ids.filter((id) => !entities[id].isStopped), ...recoveredIds])]

const compareTakes = (left, right) => left.number - right.number

export const selectTakesOldestFirst = createSortedSelector((state) => state.takes, compareTakes)

export const selectTakesNewestFirst = createSelector([selectTakesOldestFirst], (takes) => [...takes].reverse())

const selectTakesByClipId = createIndexSelector(selectTakeEntities, ({ clips }) => clips.map(({ id }) => id))

/** Returns `{ take, clip }` for each take that uses the recording `{ deviceId, id }`, oldest first. */
export const selectClipEntries = (state, recording) => selectTakesByClipId(state, recording.id).sort(compareTakes)
  .map((take) => ({ take, clip: findClip(take, recording) })).filter(({ clip }) => clip)
