// Authenticates the connections of one opening of the Desktop page. Only a device that paired as a desktop reaches
// the hub: a phone that paired for a shoot cannot claim the role later.

import { MODE } from '#core/link/handshake/frames.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { receiveRequest, refuseRequest } from '#core/link/handshake/key-exchange.js'
import { acceptReconnect } from '#core/link/handshake/reconnect-exchange.js'
import { createSetupChannel } from '#core/link/handshake/setup-channel.js'
import { createAttemptRunner } from '#core/peers/pairing/attempt-runner.js'
import { createHostSteps } from '#core/peers/pairing/attempt-steps.js'
import { createRequestQueue } from '#core/peers/pairing/request-queue.js'

import { EMPTY_HOST_CODE } from './desktop-protocol.js'

/** Throws for any other peer. Returns null, as the slot of a desktop. */
function checkDesktopRole ({ role, kind }) {
  if (role === 'desktop' && kind === 'desktop') return null
  throw createHandshakeError('wrong-role', `a peer with role ${role} and kind ${kind} is not a desktop`)
}

const MEMBERSHIP = { checkAdmission: checkDesktopRole, registerMember: checkDesktopRole }

export function createDesktopAdmission ({ services, hub, devices, identity, onStateChange }) {
  const { clock, crypto, logger } = services
  const channels = new Set()
  let isPairingOpen = true
  let isClosed = false

  const updateState = (changes) => { if (!isClosed) onStateChange(changes) }
  const runner = createAttemptRunner({
    services,
    updateState,
    isHost: true,
    onFailure: ({ code, params }) =>
      updateState({ phase: 'failed', attempt: null, problem: { code, params: { ...params, isDesktopPairing: true } } }),
    onLimitReached () {
      closePairing()
      updateState({ blockingProblem: { code: 'pairing/too-many-attempts', params: {} } })
    }
  })
  const queue = createRequestQueue({
    clock,
    onCountChange: (queuedCount) => updateState({ queuedCount }),
    serveRequest: (request) => runner.runAttempt(
      createHostSteps({ services, hub, devices, identity, request, membership: MEMBERSHIP, hostCode: EMPTY_HOST_CODE })
    )
  })

  function closePairing () {
    isPairingOpen = false
    queue.closeQueue()
  }

  async function routeRequest (request) {
    if (request.mode === MODE.pair) {
      return isPairingOpen ? queue.addRequest(request) : refuseRequest(request, 'not-open')
    }
    const { connection } = await acceptReconnect({
      request,
      crypto,
      identity,
      isTrusted: devices.isTrusted,
      // The companion's own page offers to pair again.
      onUnpairedPeer () {},
      registerPeer: checkDesktopRole
    })
    hub.attachConnection(connection)
  }

  return {
    runner,

    acceptConnection (connection) {
      const channel = createSetupChannel({ connection, clock })
      channels.add(channel)
      connection.onClose(() => channels.delete(channel))
      receiveRequest(channel).then(routeRequest).catch((error) => {
        // A companion learns this phone's name from message 2, and then closes the connection.
        if (error.code !== 'pairing/link-dropped') logger.warn('incoming desktop connection was refused', error)
      })
    },

    /** Ends every handshake that has not finished. */
    dispose () {
      isClosed = true
      closePairing()
      for (const channel of channels) channel.abortSetup(createHandshakeError('cancelled', 'desktop access was closed'))
    }
  }
}
