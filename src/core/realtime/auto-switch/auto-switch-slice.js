// Whether Auto is on. It is off whenever a role is entered.

import { createSlice } from '@reduxjs/toolkit'

export const autoSwitchSlice = createSlice({
  name: 'autoSwitch',
  initialState: { isEnabled: false },
  reducers: {
    setAutoEnabled: (state, { payload }) => { state.isEnabled = payload }
  }
})

export const selectIsAutoEnabled = (state) => state.autoSwitch.isEnabled
