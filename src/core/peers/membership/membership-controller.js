// Enters and leaves roles, and keeps the shoot's members in step with the hub and the Device records: a device that
// is not trusted, or not in this device's current shoot, has no connection.

import { selectDeviceById, selectTrustedDevices } from '#core/device/devices/devices-slice.js'
import { selectTierLimits } from '#core/device/entitlement/entitlement-slice.js'
import { getTierLimits } from '#core/device/entitlement/tier-limits.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isHostRole, MEMBER_ROLES } from '#core/foundation/common/roles.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { createSetupChannel } from '#core/link/handshake/setup-channel.js'

import { createConnectionAcceptor } from './connection-acceptor.js'
import { createHostConnection } from './host-connection.js'
import { createMemberRoster } from './member-roster.js'
import { membershipSlice, selectHost, selectResumableShoot, selectRole } from './membership-slice.js'
import { subscribeMissingCapabilities } from './missing-capabilities.js'
import { createPeerProblems } from './peer-problems.js'
import { listInitialMembers, persistShootHistory } from './shoot-history.js'

const { deleteMember, releaseMember, setConnection, setRole, updateMembership } = membershipSlice.actions

export function createMembershipController ({
  store, clock, crypto, link, logger, protocol, recordStore, hub, notices, devices
}) {
  const disposer = createDisposer()
  const roster = createMemberRoster({ store, crypto, hub, notices, devices })
  const hostConnection = createHostConnection({ store, clock, crypto, link, logger, protocol, hub, notices, devices })
  const peerProblems = createPeerProblems({ store, clock })
  const acceptor =
    createConnectionAcceptor({ store, clock, link, logger, protocol, notices, devices, roster, peerProblems })

  const getRole = () => selectRole(store.getState())
  const setRadioState = (radioState) => { store.dispatch(updateMembership({ radioState })) }
  const requestRadioAccess = () => link.requestPermissions().then(setRadioState, notices.reportError)

  function changeRole (role, cameraIds = []) {
    hostConnection.leaveHost()
    roster.disconnectMembers()
    store.dispatch(setRole({ role, members: listInitialMembers(store.getState(), { role, cameraIds }) }))
  }

  function startShoot ({ role, cameraIds = [], ignoresTier }) {
    if (role === getRole()) return true
    const { canLead, maxCameraCount } = ignoresTier ? getTierLimits('pro') : selectTierLimits(store.getState())
    if (role === 'lead' && !canLead) {
      notices.showNotice('membership/lead-locked')
      return false
    }
    // If the tier no longer holds every camera, no slot is reserved and the first to return is admitted.
    changeRole(role, cameraIds.length <= maxCameraCount ? cameraIds : [])
    if (isHostRole(role)) requestRadioAccess()
    return true
  }

  function reopenShoot ({ role, cameras }) {
    if (role === getRole()) return true
    const state = store.getState()
    const lastShoot = selectResumableShoot(state)
    const pairedCameras = cameras.filter(({ deviceId }) => selectDeviceById(state, deviceId)?.trusted)
    const cameraIds = pairedCameras.map(({ deviceId }) => deviceId)
    const isLastShoot = lastShoot?.role === role && cameraIds.every((id) => lastShoot.cameraIds.includes(id))
    if (isLastShoot) return startShoot({ ...lastShoot, ignoresTier: true })
    const slots = Object.fromEntries(pairedCameras.map(({ deviceId, slot }) => [deviceId, slot]))
    store.dispatch(updateMembership({ slots: { ...state.membership.slots, ...slots } }))
    return startShoot({ role, cameraIds, ignoresTier: true })
  }

  function joinHost (deviceId) {
    const state = store.getState()
    const device = selectDeviceById(state, deviceId)
    if (!MEMBER_ROLES.includes(getRole())) return
    if (!device?.trusted) return notices.showNotice('pairing/not-paired', { name: device?.name })
    // The handshake reports the host's role. Until then it is assumed to be the last host's.
    hostConnection.joinHost({ deviceId, name: device.name, role: state.membership.lastShoot?.host?.role ?? 'lead' })
    requestRadioAccess()
  }

  function handleDevicesChange (_, previousDevices) {
    for (const { id, trusted } of previousDevices) {
      const device = selectDeviceById(store.getState(), id)
      if (device && (device.trusted || !trusted)) continue
      if (!device && selectHost(store.getState())?.deviceId === id) hostConnection.leaveHost()
      hub.disconnectPeer(id)
      store.dispatch(device ? releaseMember(id) : deleteMember(id))
    }
  }

  function handleLeaveMessage ({ peer, body }) {
    hub.disconnectPeer(peer.deviceId)
    store.dispatch(releaseMember(peer.deviceId))
    if (!body.isPaired) roster.handleUnpairedPeer(peer)
  }

  function handleEndMessage ({ peer: { deviceId, name } }) {
    hub.disconnectPeer(deviceId)
    store.dispatch(updateMembership({ problem: { code: 'membership/shoot-ended', params: { name } } }))
  }

  const handleViolation = ({ peer: { deviceId, name }, isLocalFault }) =>
    peerProblems.reportProblem(deviceId, { code: 'link/protocol-violation', params: { name, isLocalFault } })

  function handlePeerLost ({ deviceId, role }) {
    // A Remote has no slot to keep.
    store.dispatch(role === 'remote' ? releaseMember(deviceId) : setConnection({ deviceId, connection: 'lost' }))
  }

  // Subscribed before any later controller, so that their hub listeners see the updated members.
  disposer.add(
    subscribeMissingCapabilities({ store, logger, hub }),
    hub.onPeerConnected(({ deviceId }) => store.dispatch(setConnection({ deviceId, connection: 'connected' }))),
    hub.onPeerLost(handlePeerLost),
    hub.onMessage('membership/leave', handleLeaveMessage),
    hub.onMessage('membership/end', handleEndMessage),
    hub.onViolation(handleViolation),
    peerProblems.dispose,
    subscribeToSelector(store, selectTrustedDevices, handleDevicesChange),
    hostConnection.dispose,
    acceptor.dispose
  )

  return {
    async initialize () {
      setRadioState(link.getRadioState())
      disposer.add(link.onRadioStateChange(setRadioState), await persistShootHistory({ store, recordStore, notices }))
    },
    dispose: disposer.dispose,

    /** Returns whether the device now has `role`. `ignoresTier` finishes a take that started before an expiry. */
    enterRole: (role, { ignoresTier } = {}) => startShoot({ role, ignoresTier }),
    leaveRole: () => changeRole(null),

    /** Returns the role, or null if there is no last shoot or the tier refuses it. */
    resumeLastShoot ({ ignoresTier } = {}) {
      const lastShoot = selectResumableShoot(store.getState())
      if (!lastShoot || !startShoot({ ...lastShoot, ignoresTier })) return null
      if (lastShoot.host) joinHost(lastShoot.host.deviceId)
      return lastShoot.role
    },

    /**
     * Hosts again for a take's `cameras`, each `{ deviceId, slot }`: as the last shoot if that includes them all. They
     * are admitted on any tier, so that their proxies can arrive. The tier still decides whether a take can start.
     */
    reopenShoot,
    joinHost,
    leaveHost: () => hostConnection.leaveHost(),
    removeMember: roster.removeMember,
    moveCamera: roster.moveCamera,
    renameMember: roster.renameMember,
    reserveSlots: roster.reserveSlots,

    /** Authenticates a connection on a further transport. Resolves once it is attached, and rejects if refused. */
    async authenticateConnection ({ connection, isInitiator, deviceId }) {
      if (!isInitiator) return acceptor.acceptConnection(connection)
      const channel = createSetupChannel({ connection, clock })
      await hostConnection.authenticateHost({ channel, deviceId, isResuming: true })
    },

    // For the pairing controller.
    requestRadioAccess,
    setRequestedSlot: (requestedSlot) => { store.dispatch(updateMembership({ requestedSlot })) },
    setPairingListener: acceptor.setPairingListener,
    checkAdmission: roster.checkAdmission,
    registerMember: roster.registerMember,
    requestAdmission: hostConnection.requestAdmission,
    adoptHost: hostConnection.adoptHost
  }
}
