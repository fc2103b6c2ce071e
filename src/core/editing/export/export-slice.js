// The one export that is running or whose result is on screen.

import { createSlice } from '@reduxjs/toolkit'

import { createSelector } from '#core/foundation/common/selectors.js'
import { selectTakeRender } from '#core/library/takes/takes-slice.js'

const initialState = {
  /** `idle`, `rendering`, `failed`, or, once the file exists, `delivering` or `finished`. */
  status: 'idle',
  takeId: null,
  fraction: 0,
  /** The export signature and the coverage gaps of the take, as it was rendered. */
  signature: null,
  gaps: [],
  /** The user closed an export that is saved nowhere, and has not yet chosen to keep or discard it. */
  isConfirmingDiscard: false,
  isInPhotoLibrary: false,
  isInFiles: false,
  problem: null
}

export const exportSlice = createSlice({
  name: 'export',
  initialState,
  reducers: {
    resetExport: (state, { payload }) => ({ ...initialState, ...payload }),
    updateExport: (state, { payload }) => ({ ...state, ...payload })
  }
})

/** The state above, with the rendered `file`: `{ path, fileName, sizeBytes }` or null. */
export const selectExport = createSelector([(state) => state.export, selectTakeRender], (exportState, render) =>
  ({ ...exportState, file: render?.file ?? null }))

export const selectIsExportBusy = (state) => ['rendering', 'delivering'].includes(state.export.status)
