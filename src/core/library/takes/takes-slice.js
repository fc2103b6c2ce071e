// The takes that this device has hosted.

import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'

import { createSortedSelector } from '#core/foundation/common/entity-changes.js'
import { createSelector } from '#core/foundation/common/selectors.js'

import { findClip } from './take.js'

// Unsorted, because a sorted adapter compares every take on each edit.
const adapter = createEntityAdapter()

export const takesSlice = createSlice({
  name: 'takes',
  initialState: adapter.getInitialState({
    /** Null, or `{ takeIds, file: { path, fileName, sizeBytes } }`: the one temporary file rendered from takes. */
    render: null,
    /** Takes whose files were found at launch without a readable record or backup. */
    unrecordedIds: []
  }),
  reducers: {
    setEntities: adapter.setMany,
    removeEntity: adapter.removeOne,
    addUnrecordedId: (takes, { payload }) => { takes.unrecordedIds.push(payload) },
    setRender: (takes, { payload }) => ({ ...takes, render: payload })
  }
})

export const { selectAll: selectAllTakes, selectById: selectTakeById } =
  adapter.getSelectors((state) => state.takes, { createSelector })

export const selectTakeRender = (state) => state.takes.render

export const selectTakeEntities = (state) => state.takes.entities

/** The takes that have no stopped record. */
export const selectOpenTakeIds = (state) => [...new Set([...state.takes.ids, ...state.takes.unrecordedIds])]
  .filter((takeId) => !selectTakeById(state, takeId)?.isStopped)

export const selectTakesOldestFirst =
  createSortedSelector((state) => state.takes, (left, right) => left.number - right.number)

export const selectTakesNewestFirst = createSelector([selectTakesOldestFirst], (takes) => [...takes].reverse())

/** Returns `{ take, clip }` for each take that uses the recording `{ deviceId, id }`, oldest first. */
export const selectClipEntries = (state, recording) => selectTakesOldestFirst(state)
  .filter((take) => findClip(take, recording)).map((take) => ({ take, clip: findClip(take, recording) }))
