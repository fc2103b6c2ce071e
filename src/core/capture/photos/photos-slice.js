// The PhotoSettings that the user chose. The photos themselves are Recordings.

import { createSlice } from '@reduxjs/toolkit'

import { selectCameraConstraints, selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'

import { computeFrameMegapixels, constrainPhotoSettings, DEFAULT_PHOTO_SETTINGS } from './photo-settings.js'

export const photosSlice = createSlice({
  name: 'photos',
  initialState: DEFAULT_PHOTO_SETTINGS,
  reducers: { updatePreferences: (preferences, { payload }) => ({ ...preferences, ...payload }) }
})

export const selectPhotoPreferences = (state) => state.photos

const selectIsZoomed = (state) => selectCameraSettings(state).zoom > 1

/** The result of `constrainPhotoSettings`. It is also null until the capabilities are known. */
export const selectPhotoConstraints = createSelector(
  [selectPhotoPreferences, (state) => selectCameraConstraints(state)?.lens, selectIsRecording, selectIsZoomed],
  (preferences, lens, isRecording, isZoomed) =>
    lens ? constrainPhotoSettings({ preferences, lens, isRecording, isZoomed }) : null
)

/** The lens has RAW, and only its zoom excludes it from the options. */
export const selectIsRawExcludedByZoom = (state) => selectIsZoomed(state) && !selectIsRecording(state) &&
  Boolean(selectCameraConstraints(state)?.lens.photoFormats.some(({ format }) => format === 'RAW'))

/** The size of a photo taken now, or null if there can be none. */
export function selectPhotoMegapixels (state) {
  const settings = selectPhotoConstraints(state)?.settings
  if (!settings) return null
  return selectIsRecording(state) ? computeFrameMegapixels(settings.aspect) : settings.mp
}
