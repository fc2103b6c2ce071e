// How the user likes the switcher: its side, whether it shows, its view, the countdown and how Auto cuts.

import { createSlice } from '@reduxjs/toolkit'

export const MIN_SHOT_DURATIONS_MS = [1000, 2000, 4000, 8000]
export const COUNTDOWN_DURATIONS_MS = [0, 3000, 5000, 10_000]
export const LEAD_VIEWS = ['mine', 'onAir', 'grid']

export const switcherSettingsSlice = createSlice({
  name: 'switcherSettings',
  initialState: { side: 'right', isVisible: true, wideSlot: null, minShotMs: 2000 },
  reducers: {
    updateSwitcherSettings: (settings, { payload }) => ({ ...settings, ...payload })
  }
})

/** `view` and `countdownMs` are absent until the user chooses them. */
export const selectSwitcherSettings = (state) => state.switcherSettings
export const selectCountdownMs = (state) => state.switcherSettings.countdownMs ?? 0
