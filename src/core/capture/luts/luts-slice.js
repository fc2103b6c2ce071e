// The LUTs that the user has imported, and the state of an import.

import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'

import { createSelector } from '#core/foundation/common/selectors.js'

const adapter = createEntityAdapter({ sortComparer: (left, right) => left.name.localeCompare(right.name) })

export const lutsSlice = createSlice({
  name: 'luts',
  initialState: adapter.getInitialState({ isImporting: false, problem: null }),
  reducers: {
    setEntities: adapter.setMany,
    removeEntities: adapter.removeMany,
    updateImport: (luts, { payload }) => ({ ...luts, ...payload })
  }
})

export const { selectAll: selectAllLuts, selectById: selectLutById } =
  adapter.getSelectors((state) => state.luts, { createSelector })
export const selectIsImportingLut = (state) => state.luts.isImporting
export const selectLutImportProblem = (state) => state.luts.problem
