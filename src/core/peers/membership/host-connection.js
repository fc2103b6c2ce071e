// A camera's or Remote's side of a shoot. It is connected only to the host that its user chose, and only until that
// user leaves.

import { selectDeviceById } from '#core/device/devices/devices-slice.js'
import { serializeError } from '#core/foundation/common/app-error.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { requestReconnect } from '#core/link/handshake/reconnect-exchange.js'

import { membershipSlice, selectHost, selectRole } from './membership-slice.js'
import { runReconnectLoop } from './reconnect-loop.js'

const { clearHost, setHost, updateMembership } = membershipSlice.actions

// No retry can change these. None can be forged: each is local, or arrives encrypted from the expected host.
const FINAL_ERROR_CODES = [
  'pairing/not-paired', 'pairing/removed', 'pairing/shoot-full', 'pairing/free-limit', 'pairing/remotes-full',
  'pairing/take-full', 'pairing/wrong-role', 'devices/keychain-unavailable'
]

export function createHostConnection ({ store, clock, crypto, link, logger, protocol, hub, notices, devices }) {
  let loopController = null

  const getHost = () => selectHost(store.getState())

  /** Runs the reconnect handshake with `deviceId`, and resolves to its Admission. */
  async function requestAdmission ({ channel, deviceId, isResuming, isTrusted = devices.isTrusted }) {
    try {
      const identity = devices.getIdentity(selectRole(store.getState()))
      return await requestReconnect({ channel, crypto, identity, deviceId, isResuming, isTrusted })
    } catch (error) {
      channel.closeChannel()
      if (error.code === 'pairing/not-paired') devices.revokeTrust(deviceId)
      throw error
    }
  }

  function checkHostRole (connection) {
    if (isHostRole(connection.remote.role)) return
    connection.close()
    throw createHandshakeError('wrong-role', `responder has role ${connection.remote.role}, which hosts no shoot`)
  }

  function attachHost ({ connection, slot }) {
    devices.updateDeviceName(connection.remote)
    store.dispatch(setHost({ ...connection.remote, slot }))
    hub.attachConnection(connection)
  }

  async function authenticateHost ({ channel, deviceId, isResuming }) {
    const { connection, slot } = await requestAdmission({ channel, deviceId, isResuming })
    if (getHost()?.deviceId !== deviceId || connection.localRole !== selectRole(store.getState())) {
      connection.close()
      throw createHandshakeError('cancelled', `device ${deviceId} is no longer the host`)
    }
    checkHostRole(connection)
    attachHost({ connection, slot })
    return connection
  }

  function handleAttemptError (error) {
    logger.warn('reconnect attempt failed', error)
    const { code, params } = serializeError(error)
    const problem = { code, params: { ...params, name: getHost()?.name } }
    if (FINAL_ERROR_CODES.includes(code)) {
      leaveHost(problem)
      notices.showNotice(code, problem.params)
    } else if (code === 'pairing/version-mismatch' || code === 'link/discovery-failed') {
      store.dispatch(updateMembership({ problem }))
    }
  }

  function startReconnectLoop (deviceId, connection) {
    loopController = new AbortController()
    runReconnectLoop({
      link,
      clock,
      protocol,
      deviceId,
      connection,
      signal: loopController.signal,
      authenticateChannel: (channel) =>
        authenticateHost({ channel, deviceId, isResuming: getHost()?.connection !== 'connecting' }),
      onError: handleAttemptError
    }).catch(notices.reportError)
  }

  function leaveHost (problem) {
    const host = getHost()
    if (!host) return
    loopController.abort()
    const isPaired = selectDeviceById(store.getState(), host.deviceId) !== undefined
    hub.disconnectPeer(host.deviceId, { type: 'membership/leave', body: { isPaired } })
    store.dispatch(clearHost(problem))
  }

  return {
    requestAdmission,
    authenticateHost,
    leaveHost,

    /** `host` is `{ deviceId, name, role }`. Retries until `leaveHost`, or until the host refuses. */
    joinHost (host) {
      if (getHost()?.deviceId === host.deviceId) return
      leaveHost()
      startReconnectLoop(host.deviceId)
      store.dispatch(setHost(host))
    },

    /** Joins the host of a completed handshake, and leaves any other. `isNewPairing` saves its Device. */
    adoptHost ({ connection, slot, isNewPairing }) {
      checkHostRole(connection)
      leaveHost()
      if (isNewPairing) devices.saveTrustedDevice(connection.remote)
      startReconnectLoop(connection.remote.deviceId, connection)
      attachHost({ connection, slot })
    },

    dispose: () => loopController?.abort()
  }
}
