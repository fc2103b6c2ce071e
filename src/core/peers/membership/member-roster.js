// A host's side of a shoot: which devices are admitted, and in which slots.

import { selectTierLimits } from '#core/device/entitlement/entitlement-slice.js'
import { serializeError } from '#core/foundation/common/app-error.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { normalizeName } from '#core/link/handshake/device-identity.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { acceptReconnect } from '#core/link/handshake/reconnect-exchange.js'

import { membershipSlice, selectMembers, selectRole } from './membership-slice.js'
import { assignSlot, listDisplacedMembers } from './slot-assignment.js'

const { addMember, deleteMember, releaseMember, setMemberLabel, updateMembership } = membershipSlice.actions

export function createMemberRoster ({ store, crypto, hub, notices, devices }) {
  const removedDeviceIds = new Set()
  const reportedRefusals = new Set()

  /** Shows a refusal once for each device and reason. */
  function reportRefusal ({ code, params }, deviceId) {
    const key = `${code} ${deviceId}`
    if (reportedRefusals.has(key)) return
    reportedRefusals.add(key)
    notices.showNotice(code, { ...params, isHost: true })
  }

  function handleUnpairedPeer ({ deviceId, name }) {
    devices.revokeTrust(deviceId)
    reportRefusal({ code: 'pairing/not-paired', params: { name } }, deviceId)
  }

  /** Returns the slot that `remote` would get, or throws the refusal. It changes nothing. */
  function checkAdmission (remote, { isResuming = false } = {}) {
    const state = store.getState()
    const { maxCameraCount } = selectTierLimits(state)
    const { members, requestedSlot, slotReservations, slots } = state.membership
    const preferredSlot = (isResuming ? null : requestedSlot) ?? slots[remote.deviceId]
    return assignSlot({ members, slotReservations, remote, preferredSlot, maxCameraCount })
  }

  function registerMember (remote, options) {
    const slot = checkAdmission(remote, options)
    removedDeviceIds.delete(remote.deviceId)
    reportedRefusals.delete(`pairing/not-paired ${remote.deviceId}`)
    store.dispatch(addMember({ ...remote, slot }))
    return slot
  }

  function registerReturningMember (remote, { isResuming, hostRole }) {
    const { deviceId } = remote
    if (selectRole(store.getState()) !== hostRole) throw createHandshakeError('cancelled', `role ${hostRole} was left`)
    if (isResuming && removedDeviceIds.has(deviceId)) throw createHandshakeError('removed', `${deviceId} was removed`)
    devices.updateDeviceName(remote)
    try {
      return registerMember(remote, { isResuming })
    } catch (error) {
      reportRefusal(serializeError(error), deviceId)
      throw error
    }
  }

  return {
    checkAdmission,
    registerMember,
    handleUnpairedPeer,

    /** Answers a reconnect request. Resolves once the connection is attached to the hub. */
    async acceptMember (request, { onUnpairedPeer }) {
      const hostRole = selectRole(store.getState())
      const { connection } = await acceptReconnect({
        request,
        crypto,
        identity: devices.getIdentity(hostRole),
        isTrusted: devices.isTrusted,
        onUnpairedPeer,
        registerPeer: (remote, { isResuming }) => registerReturningMember(remote, { isResuming, hostRole })
      })
      hub.attachConnection(connection)
    },

    /** Frees the slot. The device stays paired, and joins again only when its user asks to. */
    removeMember (deviceId) {
      if (!selectMembers(store.getState()).some((member) => member.deviceId === deviceId && !member.isLocal)) return
      removedDeviceIds.add(deviceId)
      hub.disconnectPeer(deviceId)
      store.dispatch(deleteMember(deviceId))
    },

    /** Keeps each camera's slot until the next call. A member in the wrong slot reconnects, and gets another. */
    reserveSlots (cameras) {
      const slotReservations = cameras.map(({ deviceId, slot }) => ({ deviceId, slot }))
      store.dispatch(updateMembership({ slotReservations }))
      for (const { deviceId } of listDisplacedMembers(selectMembers(store.getState()), slotReservations)) {
        hub.disconnectPeer(deviceId)
        store.dispatch(releaseMember(deviceId))
      }
    },

    /** Between takes, gives a camera another slot. A camera that has it gets the vacated one; a Lead keeps its own. */
    moveCamera (deviceId, slot) {
      const { members, slotReservations } = store.getState().membership
      const camera = members.find((member) => member.deviceId === deviceId && member.role === 'camera')
      const holder = members.find((member) => member.slot === slot)
      if (!camera || !SLOTS.includes(slot) || holder?.isLocal) return
      if (slotReservations.length > 0) return notices.showNotice('camera/busy')
      store.batchUpdates(() => {
        if (holder) store.dispatch(addMember({ ...holder, slot: camera.slot }))
        store.dispatch(addMember({ ...camera, slot }))
      })
    },

    renameMember (deviceId, text) {
      const name = normalizeName(text)
      if (name) store.dispatch(setMemberLabel({ deviceId, name }))
      else notices.showNotice('devices/empty-name')
    },

    disconnectMembers () {
      removedDeviceIds.clear()
      reportedRefusals.clear()
      for (const { deviceId } of selectMembers(store.getState())) {
        hub.disconnectPeer(deviceId, { type: 'membership/end', body: {} })
      }
    }
  }
}
