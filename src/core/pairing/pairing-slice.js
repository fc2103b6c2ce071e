// The open pairing screen, on a host or a joiner.
//
//   closed → open → connecting → (queued) → confirming → confirmed → paired
//                        └───────────┴───────────┴────────────┴────→ failed
//
// A new attempt can start from `open`, `failed` or `paired`.

import { createSlice } from '@reduxjs/toolkit'

const INITIAL_STATE = {
  phase: 'closed',
  hostCode: null,
  nearbyDevices: [],
  /** `{ peer: { deviceId, name, kind, role } | null, code, expiresAtUs }`. `expiresAtUs` ends the current phase. */
  attempt: null,
  queuedCount: 0,
  problem: null,
  /** Why no attempt can start until the screen is opened again, or null. */
  blockingProblem: null
}

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState: INITIAL_STATE,
  reducers: {
    resetPairing: (_, { payload }) => ({ ...INITIAL_STATE, ...payload }),
    updatePairing: (state, { payload }) => ({ ...state, ...payload })
  }
})

export const selectPairing = (state) => state.pairing
