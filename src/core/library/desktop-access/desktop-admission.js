// Authenticates the connections of one opening of the Desktop page. Only a device that paired as a desktop reaches
// the hub: a phone that paired for a shoot cannot claim the role later.

import { MODE } from '#core/link/handshake/frames.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { receiveRequest } from '#core/link/handshake/key-exchange.js'
import { acceptReconnect } from '#core/link/handshake/reconnect-exchange.js'
import { createSetupChannel } from '#core/link/handshake/setup-channel.js'
import { createAttemptRunner } from '#core/peers/pairing/pairing-attempt.js'
import { createHostSteps } from '#core/peers/pairing/pairing-steps.js'
import { createRequestQueue } from '#core/peers/pairing/request-queue.js'

import { EMPTY_HOST_CODE } from './desktop-protocol.js'

// How long `versionProblem` stays set. An incompatible companion reconnects within 10 s, so the problem expires only
// after that companion is updated or closed.
const MISMATCH_EXPIRY_MS = 15_000

/** Throws for any other peer. Returns null, as the slot of a desktop. */
function checkDesktopRole ({ role, kind }) {
  if (role === 'desktop' && kind === 'desktop') return null
  throw createHandshakeError('wrong-role', `a peer with role ${role} and kind ${kind} is not a desktop`)
}

const MEMBERSHIP = { checkAdmission: checkDesktopRole, registerMember: checkDesktopRole }

export function createDesktopAdmission ({ clock, crypto, logger, hub, devices, identity, onStateChange }) {
  const channels = new Set()
  let isClosed = false
  let cancelMismatchExpiry = null

  const updateState = (changes) => { if (!isClosed) onStateChange(changes) }
  const runner = createAttemptRunner({
    clock,
    logger,
    updateState,
    isHost: true,
    onFailure: ({ code, params }) =>
      updateState({ phase: 'failed', attempt: null, problem: { code, params: { ...params, isDesktopPairing: true } } }),
    onLimitReached () {
      queue.closeQueue()
      updateState({ blockingProblem: { code: 'pairing/too-many-attempts', params: {} } })
    }
  })
  const queue = createRequestQueue({
    clock,
    onCountChange: (queuedCount) => updateState({ queuedCount }),
    serveRequest: (request) => runner.runAttempt(
      createHostSteps({ crypto, hub, devices, identity, request, membership: MEMBERSHIP, hostCode: EMPTY_HOST_CODE })
    )
  })

  function reportVersionMismatch ({ code, params }) {
    cancelMismatchExpiry?.()
    cancelMismatchExpiry = clock.scheduleTimeout(() => updateState({ versionProblem: null }), MISMATCH_EXPIRY_MS)
    updateState({ versionProblem: { code, params: { ...params, isDesktopPairing: true } } })
  }

  async function routeRequest (request) {
    if (request.mode === MODE.pair) return queue.addRequest(request)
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
      receiveRequest(channel, identity.protocol).then(routeRequest).catch((error) => {
        if (error.code === 'pairing/version-mismatch') return reportVersionMismatch(error)
        // A companion learns this phone's name from message 2, and then closes the connection.
        if (error.code !== 'pairing/link-dropped') logger.warn('incoming desktop connection was refused', error)
      })
    },

    /** Ends every handshake that has not finished. */
    dispose () {
      isClosed = true
      cancelMismatchExpiry?.()
      queue.closeQueue()
      for (const channel of channels) channel.abortSetup(createHandshakeError('cancelled', 'desktop access was closed'))
    }
  }
}
