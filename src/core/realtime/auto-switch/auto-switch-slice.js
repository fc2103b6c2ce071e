// Whether Auto is on, and until when a manual switch holds it back. It is off whenever a role is entered.

import { createSlice } from '@reduxjs/toolkit'

export const autoSwitchSlice = createSlice({
  name: 'autoSwitch',
  initialState: { isEnabled: false, holdEndUs: null },
  reducers: {
    setAutoEnabled: (state, { payload }) => ({ isEnabled: payload, holdEndUs: null }),
    setHoldEndUs: (state, { payload }) => { state.holdEndUs = payload }
  }
})

export const selectIsAutoEnabled = (state) => state.autoSwitch.isEnabled
/** In local time. Null without a hold. */
export const selectAutoHoldEndUs = (state) => state.autoSwitch.holdEndUs
