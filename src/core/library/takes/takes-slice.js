// The takes that this device has hosted.

import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit'

// Unsorted, because a sorted adapter compares every take on each edit.
const adapter = createEntityAdapter()

export const takesSlice = createSlice({
  name: 'takes',
  initialState: adapter.getInitialState({
    /** Null, or `{ takeId, file: { path, fileName, sizeBytes } }`: the one temporary file rendered from a take. */
    render: null
  }),
  reducers: {
    setEntities: adapter.setMany,
    removeEntity: adapter.removeOne,
    setRender: (takes, { payload }) => ({ ...takes, render: payload })
  }
})

export const { selectAll: selectAllTakes, selectById: selectTakeById } = adapter.getSelectors((state) => state.takes)

export const selectTakeRender = (state) => state.takes.render

export const selectTakesNewestFirst = createSelector([selectAllTakes], (takes) =>
  [...takes].sort((left, right) => right.number - left.number))
