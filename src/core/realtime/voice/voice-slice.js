// The voice settings, and whether this device is listening.

import { createSlice } from '@reduxjs/toolkit'

export const voiceSlice = createSlice({
  name: 'voice',
  initialState: { isEnabled: false, locale: 'en-US', isSupported: true, isListening: false, problem: null },
  reducers: {
    updateVoice: (voice, { payload }) => { Object.assign(voice, payload) }
  }
})

export const selectVoice = (state) => state.voice
