// The takes that this device has hosted.

import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit'

// Unsorted, because a sorted adapter compares every take on each edit.
const adapter = createEntityAdapter()

export const takesSlice = createSlice({
  name: 'takes',
  initialState: adapter.getInitialState(),
  reducers: { setEntities: adapter.setMany, removeEntity: adapter.removeOne }
})

export const { selectAll: selectAllTakes, selectById: selectTakeById } = adapter.getSelectors((state) => state.takes)

export const selectTakesNewestFirst = createSelector([selectAllTakes], (takes) =>
  [...takes].sort((left, right) => right.number - left.number))
