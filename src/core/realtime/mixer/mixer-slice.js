// This device's monitor mix. It is never stored or shared, so every shoot starts silent on every device.

import { createSlice } from '@reduxjs/toolkit'

export const MAX_VOLUME = 100

const INITIAL_MIX = {
  /** One MonitorMix for each slot. A muted microphone is one that is not `enabled`. */
  mixes: ['left', 'right', 'left', 'right']
    .map((route, index) => ({ slot: index + 1, enabled: false, volume: 80, route })),
  /** Heard alone, even if it is muted. */
  soloSlot: null,
  /** The headphones were unplugged or the output was interrupted. */
  isPaused: false
}

export const mixerSlice = createSlice({
  name: 'mixer',
  initialState: {
    ...INITIAL_MIX,
    outputs: { hasHeadphones: false, secondOutputs: [] },
    /** The slots whose audio would have to cross a Bluetooth link. */
    bluetoothSlots: [],
    /** The number of open players of recorded audio. The live microphones are silent while there is one. */
    suspensionCount: 0
  },
  reducers: {
    updateMixer: (state, { payload }) => ({ ...state, ...payload }),
    resetMix: (state) => ({ ...state, ...INITIAL_MIX }),

    resetSlot (state, { payload: slot }) {
      state.mixes[slot - 1] = INITIAL_MIX.mixes[slot - 1]
      if (state.soloSlot === slot) state.soloSlot = null
    },

    updateMix (state, { payload: { slot, ...changes } }) {
      Object.assign(state.mixes[slot - 1], changes)
      if (changes.enabled) state.isPaused = false
      if (changes.enabled === false && state.soloSlot === slot) state.soloSlot = null
    }
  }
})

export const selectMixer = (state) => state.mixer
