// The open pairing screen, on a host or a joiner.
//
//   closed → open → connecting → (queued) → confirming → confirmed → paired
//                        └───────────┴───────────┴────────────┴────→ failed
//
// A new attempt can start from `open`, `failed` or `paired`. A device that is already paired skips the confirmation.

import { createSlice } from '@reduxjs/toolkit'

import { selectTrustedDevices } from '#core/device/devices/devices-slice.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { createSelector } from '#core/foundation/common/selectors.js'

const INITIAL_STATE = {
  phase: 'closed',
  hostCode: null,
  /** The slot that the screen was opened for, or null. */
  slot: null,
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

export const isComparingCodes = ({ phase }) => phase === 'confirming' || phase === 'confirmed'

const selectNearbyDevices = createSelector(
  [(state) => selectPairing(state).nearbyDevices, selectTrustedDevices],
  (nearbyDevices, trustedDevices) => nearbyDevices.map((device) =>
    ({ ...device, isTrusted: trustedDevices.some(({ id, trusted }) => trusted && id === device.deviceId) }))
)

export const selectNearbyHosts = createSelector([selectNearbyDevices], (devices) =>
  devices.filter(({ role }) => isHostRole(role)))

/** Devices whose join screen is open, and paired devices in range. */
export const selectNearbyJoiners = createSelector([selectNearbyDevices], (devices) =>
  devices.filter(({ role, isPairing, isTrusted }) => isTrusted || (isPairing && !isHostRole(role))))
