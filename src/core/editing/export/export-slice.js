// The one export that is running or whose result is on screen.

import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  /** `idle`, `rendering`, `failed`, or, once `file` exists, `delivering` or `finished`. */
  status: 'idle',
  takeId: null,
  fraction: 0,
  /** `{ path, fileName, sizeBytes }` */
  file: null,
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

export const selectExport = (state) => state.export
export const selectIsExportBusy = (state) => ['rendering', 'delivering'].includes(state.export.status)
