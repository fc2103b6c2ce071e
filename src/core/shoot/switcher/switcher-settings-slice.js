// How the user likes the switcher: its side, whether it shows, and how Auto cuts.

import { createSlice } from '@reduxjs/toolkit'

export const MIN_SHOT_DURATIONS_MS = [1000, 2000, 4000, 8000]

export const switcherSettingsSlice = createSlice({
  name: 'switcherSettings',
  initialState: { side: 'right', isVisible: true, wideSlot: null, minShotMs: 2000 },
  reducers: {
    updateSwitcherSettings: (settings, { payload }) => ({ ...settings, ...payload })
  }
})

export const selectSwitcherSettings = (state) => state.switcherSettings
