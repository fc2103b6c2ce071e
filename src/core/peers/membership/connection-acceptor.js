// Advertises while this device hosts or has a pairing screen open, and routes each incoming request by its mode.
// At any other time the device is silent.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { MODE } from '#core/link/handshake/frames.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { receiveRequest, refuseRequest } from '#core/link/handshake/key-exchange.js'
import { createSetupChannel } from '#core/link/handshake/setup-channel.js'

import { isConnected, selectIsHost, selectMembers, selectRole } from './membership-slice.js'

const MAX_PENDING_CHANNEL_COUNT = 16

/**
 * An open pairing screen. A joiner's has a null `hostCode` and no `onRequest`.
 *
 * @typedef {object} PairingListener
 * @property {string | null} hostCode
 * @property {(problem: object) => void} [onRefusal] An unknown device tried to connect without pairing.
 * @property {(request: import('#core/link/handshake/key-exchange.js').Request) => void} [onRequest]
 */

export function createConnectionAcceptor ({
  store, clock, link, logger, protocol, notices, devices, roster, peerProblems
}) {
  const disposer = createDisposer()
  const pendingChannels = new Set()
  let advertiser = null
  let pairingListener = null

  // Any device in range can present a new key or version, so an unknown key raises no notice.
  function handleUnpairedPeer (remote) {
    if (devices.isKnown(remote.deviceId)) return roster.handleUnpairedPeer(remote)
    pairingListener?.onRefusal?.({ code: 'pairing/unknown-device', params: { name: remote.name } })
  }

  function handleVersionMismatch (problem) {
    if (pairingListener?.onRefusal) return pairingListener.onRefusal(problem)
    const isCameraMissing = !selectMembers(store.getState()).every(isConnected)
    if (isCameraMissing) peerProblems.reportProblem(problem.code, problem)
  }

  async function routeRequest (request) {
    if (request.mode === MODE.pair && pairingListener?.onRequest) return pairingListener.onRequest(request)
    if (request.mode === MODE.reconnect && selectIsHost(store.getState())) {
      return roster.acceptMember(request, { onUnpairedPeer: handleUnpairedPeer })
    }
    refuseRequest(request, 'not-open')
    throw createHandshakeError('not-open', `no request in mode ${request.mode} is expected`)
  }

  async function acceptConnection (connection) {
    // The oldest is evicted, so that idle connections cannot lock a camera out.
    if (pendingChannels.size === MAX_PENDING_CHANNEL_COUNT) {
      const [oldestChannel] = pendingChannels
      pendingChannels.delete(oldestChannel)
      oldestChannel.closeChannel()
    }
    const channel = createSetupChannel({ connection, clock })
    pendingChannels.add(channel)
    try {
      await routeRequest(await receiveRequest(channel, protocol))
    } catch (error) {
      if (error.code === 'pairing/version-mismatch') handleVersionMismatch(serializeError(error))
      if (error.code === 'devices/keychain-unavailable') channel.closeChannel()
      throw error
    } finally {
      pendingChannels.delete(channel)
    }
  }

  const handleConnection = (connection) =>
    acceptConnection(connection).catch((error) => logger.warn('incoming connection was refused', error))

  function stopAdvertising () {
    advertiser?.stop()
    advertiser = null
  }

  function updateAdvertisement () {
    const state = store.getState()
    if (!selectRole(state) || (!selectIsHost(state) && !pairingListener)) return stopAdvertising()
    const { id, name, kind } = selectLocalDevice(state)
    const advertisement = {
      deviceId: id,
      name,
      kind,
      role: selectRole(state),
      hostCode: pairingListener?.hostCode ?? null,
      isPairing: pairingListener !== null,
      protocolVersion: protocol.maxVersion,
      minProtocolVersion: protocol.minVersion
    }
    if (advertiser) advertiser.update(advertisement)
    else advertiser = link.advertise({ advertisement, onConnection: handleConnection, onError: notices.reportError })
  }

  disposer.add(
    subscribeToSelector(store, selectRole, updateAdvertisement),
    subscribeToSelector(store, selectLocalDevice, updateAdvertisement)
  )

  return {
    acceptConnection,

    /** @param {PairingListener | null} listener */
    setPairingListener (listener) {
      pairingListener = listener
      updateAdvertisement()
    },

    dispose () {
      disposer.dispose()
      for (const channel of pendingChannels) channel.closeChannel()
      stopAdvertising()
    }
  }
}
