// This device's role, who else is in the shoot, and what is remembered for the next one.

import { createSlice } from '@reduxjs/toolkit'

import { selectTrustedDevices } from '#core/device/devices/devices-slice.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { LEAD_SLOT } from '#core/foundation/common/slots.js'

import { filterLastShoot, recordHostedShoot } from './last-shoot.js'

const NO_SHOOT = {
  role: null,
  localSlot: null,
  host: null,
  members: [],
  /** On a host, `{ deviceId, slot }` for each camera of the open take, whether or not it is still a member. */
  slotReservations: [],
  missingCapabilities: [],
  problem: null,
  /** See peer-problems.js. */
  peerProblems: {},
  /** The slot whose empty button opened the pairing screen, or null. */
  requestedSlot: null,
  isLastShootCurrent: false
}

const omitMember = (members, deviceId) => members.filter((member) => member.deviceId !== deviceId)
const findMember = (members, deviceId) => members.find((member) => member.deviceId === deviceId)

export const membershipSlice = createSlice({
  name: 'membership',
  initialState: {
    ...NO_SHOOT,
    radioState: { bluetooth: 'unknown', wifi: 'unknown' },
    /** `{ role, host: { deviceId, name, role } | null, cameraIds, remoteIds }` of the latest shoot with others. */
    lastShoot: null,
    /** By device id, the slot that a camera last had on this host, and the name that this host's user gave it. */
    slots: {},
    labels: {}
  },
  reducers: {
    updateMembership: (state, { payload }) => ({ ...state, ...payload }),

    setRole: (state, { payload: { role, members = [] } }) =>
      ({ ...state, ...NO_SHOOT, role, members, localSlot: role === 'lead' ? LEAD_SLOT : null }),

    setHost (state, { payload: { deviceId, name, role, slot = null } }) {
      const connection = state.host?.deviceId === deviceId ? state.host.connection : 'connecting'
      Object.assign(state, { host: { deviceId, name, role, connection }, localSlot: slot, problem: null })
      state.lastShoot = { role: state.role, host: { deviceId, name, role }, cameraIds: [], remoteIds: [] }
    },

    setPeerProblem (state, { payload: { key, problem } }) {
      if (problem) state.peerProblems[key] = problem
      else delete state.peerProblems[key]
    },

    clearHost: (state, { payload: problem = null }) =>
      ({ ...state, host: null, localSlot: null, problem, peerProblems: {} }),

    addMember (state, { payload: { deviceId, name, role, slot } }) {
      const connection = findMember(state.members, deviceId)?.connection ?? 'connecting'
      const member = { deviceId, role, slot, name: state.labels[deviceId] ?? name, connection, isLocal: false }
      state.members = [...omitMember(state.members, deviceId), member]
        .sort((left, right) => (left.slot ?? Number.MAX_VALUE) - (right.slot ?? Number.MAX_VALUE))
      if (slot !== null) state.slots[deviceId] = slot
      if (slot === state.requestedSlot) state.requestedSlot = null
      recordHostedShoot(state)
    },

    setConnection (state, { payload: { deviceId, connection } }) {
      const peer = state.host?.deviceId === deviceId ? state.host : findMember(state.members, deviceId)
      if (peer) peer.connection = connection
    },

    setMemberLabel (state, { payload: { deviceId, name } }) {
      const member = findMember(state.members, deviceId)
      if (member) member.name = state.labels[deviceId] = name
    },

    /** The member left by itself, so the last shoot still includes it. */
    releaseMember (state, { payload: deviceId }) { state.members = omitMember(state.members, deviceId) },

    deleteMember (state, { payload: deviceId }) {
      state.members = omitMember(state.members, deviceId)
      delete state.slots[deviceId]
      delete state.labels[deviceId]
      delete state.peerProblems[deviceId]
      state.lastShoot = filterLastShoot(state.lastShoot, (otherId) => otherId !== deviceId)
    }
  }
})

/** For a member, a host or a camera of the shared state. */
export const isConnected = (peer) => peer?.connection === 'connected'

export const selectRole = (state) => state.membership.role
export const selectIsHost = (state) => isHostRole(selectRole(state))
export const selectNeedsCamera = (state) => ['camera', 'lead'].includes(selectRole(state))
export const selectLocalSlot = (state) => state.membership.localSlot
export const selectHost = (state) => state.membership.host
export const selectMembers = (state) => state.membership.members

/** `{ deviceId, capability }` for each feature that a device lacked when it last connected in this shoot. */
export const selectMissingCapabilities = (state) => state.membership.missingCapabilities

/** Returns `isMissing(deviceId, capability)`: whether that device, or the host that relays for it, lacks it. */
export const selectCapabilityCheck = createSelector(
  [selectMissingCapabilities, (state) => selectHost(state)?.deviceId],
  (entries, hostDeviceId) => (deviceId, capability) =>
    entries.some((entry) => entry.capability === capability && [deviceId, hostDeviceId].includes(entry.deviceId))
)

const BLUETOOTH_PROBLEMS = {
  off: { code: 'pairing/bluetooth-off', params: {} },
  denied: { code: 'pairing/bluetooth-denied', params: {} },
  unsupported: { code: 'pairing/bluetooth-unsupported', params: {} }
}

export const selectBluetoothProblem = (state) => BLUETOOTH_PROBLEMS[state.membership.radioState.bluetooth] ?? null

export const selectHasHostLeft = (state) => state.membership.problem?.code === 'membership/shoot-ended'

/** Why this device cannot reach or understand the others, or null. A solo camera needs no radio. */
export function selectMembershipProblem (state) {
  const needsRadio = selectIsHost(state) || selectHost(state) !== null
  const { problem, peerProblems } = state.membership
  return (needsRadio ? selectBluetoothProblem(state) : null) ?? problem ?? Object.values(peerProblems)[0] ?? null
}

/** The last shoot without the devices that are no longer paired, or null. */
export const selectResumableShoot = createSelector(
  [(state) => state.membership.lastShoot, selectTrustedDevices],
  (lastShoot, devices) =>
    filterLastShoot(lastShoot, (deviceId) => devices.some(({ id, trusted }) => trusted && id === deviceId))
)

/** `{ role, hostName, cameraCount }`, or null. A Lead counts as a camera. */
export const selectLastShoot = createSelector([selectResumableShoot], (lastShoot) => lastShoot && {
  role: lastShoot.role,
  hostName: lastShoot.host?.name ?? null,
  cameraCount: lastShoot.cameraIds.length + (lastShoot.role === 'lead' ? 1 : 0)
})
