// Both sides of a reconnect: the same handshake with fresh ephemeral keys, checked against the stored static keys.
// It succeeds only if each side holds the other's key. Otherwise both learn that, and no pairing starts.

import { MODE } from './frames.js'
import { createHandshakeError, createProtocolError } from './handshake-error.js'
import { initiateKeyExchange, respondToKeyExchange } from './key-exchange.js'

const INTENT = { unpaired: 0, join: 1, resume: 2 }

/**
 * @param {object} options
 * @param {string} options.deviceId The expected responder. No other learns this device's identity.
 * @param {(remote: object) => boolean} options.isTrusted
 * @param {boolean} options.isResuming False when the user asked to join, true when a lost connection is replaced.
 * @returns {Promise<import('./setup-session.js').Admission>}
 */
export function requestReconnect ({ channel, crypto, identity, deviceId, isTrusted, isResuming }) {
  return initiateKeyExchange({
    channel,
    crypto,
    identity,
    mode: MODE.reconnect,
    remotePrefixByteCount: 0,
    createPrefix (remote) {
      if (remote.deviceId !== deviceId) throw createProtocolError(`responder ${remote.deviceId} is not ${deviceId}`)
      if (!isTrusted(remote)) return [INTENT.unpaired]
      return [isResuming ? INTENT.resume : INTENT.join]
    },
    async completeSetup (session) {
      const admission = await session.receiveAdmission()
      if (!isTrusted(session.remote)) throw createHandshakeError('not-paired', `responder ${deviceId} is not trusted`)
      return admission
    }
  })
}

/**
 * @param {object} options
 * @param {(remote: object) => boolean} options.isTrusted
 * @param {(remote: object) => void} options.onUnpairedPeer One side, or both, lacks the other's key.
 * @param {(remote: object, options: { isResuming: boolean }) => number | null} options.registerPeer Returns the slot,
 *   or throws a handshake error to refuse.
 * @returns {Promise<import('./setup-session.js').Admission>}
 */
export function acceptReconnect ({ request, crypto, identity, isTrusted, onUnpairedPeer, registerPeer }) {
  return respondToKeyExchange({
    request,
    crypto,
    identity,
    localPrefix: [],
    remotePrefixByteCount: 1,
    completeSetup ({ remote, sendAdmission }, [intent]) {
      if (intent > INTENT.resume) throw createProtocolError(`intent ${intent} is unknown`)
      if (intent === INTENT.unpaired || !isTrusted(remote)) {
        onUnpairedPeer(remote)
        throw createHandshakeError('not-paired', `initiator ${remote.deviceId} with intent ${intent} is not paired`)
      }
      return sendAdmission(() => registerPeer(remote, { isResuming: intent === INTENT.resume }))
    }
  })
}
