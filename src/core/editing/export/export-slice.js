// The one export that is running or whose result is on screen.

import { createSlice } from '@reduxjs/toolkit'

import { createSelector } from '#core/foundation/common/selectors.js'
import { selectTakeById, selectTakeRender } from '#core/library/takes/takes-slice.js'

const NO_CROP_POSITIONS = {}

const initialState = {
  /** `idle`, `choosing`, `rendering`, `failed`, or, once the file exists, `delivering` or `finished`. */
  status: 'idle',
  takeId: null,
  /** The takes that are rendered: `takeId`, or those of that project. */
  sourceTakeIds: [],
  /** @type {import('./export-plan.js').ExportOptions} */
  options: {},
  fraction: 0,
  secondsLeft: null,
  /** Why rendering waits: `recording`, `interrupted`, `locked`, or null. */
  pauseReason: null,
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
  initialState: { ...initialState, cropPositionsById: {} },
  reducers: {
    resetExport: (state, { payload }) => ({ ...state, ...initialState, ...payload }),
    setCropPositions (state, { payload: { id, cropPositions } }) { state.cropPositionsById[id] = cropPositions },
    updateExport: (state, { payload }) => ({ ...state, ...payload })
  }
})

/** The state above, with the rendered `file`: `{ path, fileName, sizeBytes }` or null. */
export const selectExport = createSelector([(state) => state.export, selectTakeRender], (exportState, render) =>
  ({ ...exportState, file: render?.file ?? null }))

/** Those of the last export of the take or project `id` since the app started. */
export const selectCropPositions = (state, id) => state.export.cropPositionsById[id] ?? NO_CROP_POSITIONS

export const selectIsExportBusy = (state) => ['rendering', 'delivering'].includes(state.export.status)

/** The export's status if one of its takes has been deleted, or else null. */
export const selectOrphanedExportStatus = (state) =>
  state.export.sourceTakeIds.every((takeId) => selectTakeById(state, takeId)) ? null : state.export.status
