// The Desktop page: where this phone listens, the pairing attempt, and the desktops that are connected.

import { createSlice } from '@reduxjs/toolkit'

import { selectTrustedDevices } from '#core/device/devices/devices-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'

const INITIAL_STATE = {
  /** What the user can type in the companion. */
  addresses: [],
  listenerProblem: null,
  versionProblem: null,
  /** `phase`, `attempt`, `queuedCount`, `problem` and `blockingProblem` are as in pairing-slice.js. */
  phase: 'closed',
  attempt: null,
  queuedCount: 0,
  problem: null,
  blockingProblem: null,
  transportsByDeviceId: {},
  /** The recordings that a desktop has confirmed since the page opened, and has not retracted. */
  copiedRecordingIds: []
}

export const desktopAccessSlice = createSlice({
  name: 'desktopAccess',
  initialState: INITIAL_STATE,
  reducers: {
    resetAccess: () => INITIAL_STATE,
    updateAccess: (state, { payload }) => ({ ...state, ...payload }),

    setRecordingCopied (state, { payload: { recordingId, isCopied } }) {
      const otherIds = state.copiedRecordingIds.filter((id) => id !== recordingId)
      state.copiedRecordingIds = isCopied ? [...otherIds, recordingId] : otherIds
    }
  }
})

export const selectDesktopAccess = (state) => state.desktopAccess

export const selectPairedDesktops = createSelector([selectTrustedDevices], (devices) =>
  devices.filter(({ kind, trusted }) => trusted && kind === 'desktop'))
