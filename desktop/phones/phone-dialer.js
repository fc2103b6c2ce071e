// The two handshakes that need no user: asking who listens at an endpoint, and reconnecting to a paired phone.

import { MODE } from '#core/link/handshake/frames.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { initiateKeyExchange } from '#core/link/handshake/key-exchange.js'
import { requestReconnect } from '#core/link/handshake/reconnect-exchange.js'
import { openSetupChannel } from '#core/link/handshake/setup-channel.js'

// The timeout of one connection and handshake. It is shorter than TCP's own, so a phone that returns to the network is
// found sooner.
const ATTEMPT_TIMEOUT_MS = 8000

export function createPhoneDialer ({ clock, crypto, devices }) {
  const abortControllers = new Set()

  async function runHandshake ({ transport, address }, runExchange) {
    const abortController = new AbortController()
    const cancelTimeout = clock.scheduleTimeout(() => abortController.abort(), ATTEMPT_TIMEOUT_MS)
    abortControllers.add(abortController)
    try {
      const channel = await openSetupChannel({ link: transport, clock, address, signal: abortController.signal })
      return await runExchange(channel, devices.getIdentity('desktop'))
    } finally {
      cancelTimeout()
      abortControllers.delete(abortController)
    }
  }

  return {
    /**
     * Resolves to the responder's RemoteDevice and `transport`. It stops after message 2, so the responder learns
     * nothing about this computer and shows nothing to its user.
     */
    identifyDevice: (endpoint) => runHandshake(endpoint, (channel, identity) => new Promise((resolve, reject) => {
      function createPrefix (remote) {
        resolve({ ...remote, transport: channel.connection.transport })
        throw createHandshakeError('cancelled', 'responder is identified')
      }
      initiateKeyExchange({ channel, crypto, identity, mode: MODE.reconnect, remotePrefixByteCount: 0, createPrefix })
        .catch(reject)
    })),

    reconnectDevice: (endpoint, deviceId) => runHandshake(endpoint, (channel, identity) =>
      requestReconnect({ channel, crypto, identity, deviceId, isTrusted: devices.isTrusted, isResuming: false })),

    dispose: () => abortControllers.forEach((abortController) => abortController.abort())
  }
}
