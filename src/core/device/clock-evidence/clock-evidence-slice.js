// The clock samples that this device has measured or received, as one series for each pair of boots.

import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'

import { createSelector } from '#core/foundation/common/selectors.js'

const adapter = createEntityAdapter()

export const clockEvidenceSlice = createSlice({
  name: 'clockEvidence',
  initialState: adapter.getInitialState(),
  reducers: { setEntities: adapter.setMany, removeEntities: adapter.removeMany }
})

export const { selectAll: selectClockEvidence, selectById: selectClockSeriesById } =
  adapter.getSelectors((state) => state.clockEvidence, { createSelector })
