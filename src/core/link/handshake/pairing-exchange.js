// Both sides of a pairing. The host commits to its nonce before it sees the joiner's, so a relay between them cannot
// steer the two codes to match. Neither side resolves until both users have confirmed.

import { areBytesEqual } from '#core/foundation/common/bytes.js'

import { FRAME, MODE } from './frames.js'
import { createHandshakeError } from './handshake-error.js'
import { initiateKeyExchange, respondToKeyExchange } from './key-exchange.js'
import { computeCommitment, computeConfirmationCode } from './pairing-codes.js'

export const CONFIRMATION_TIMEOUT_MS = 60_000
const PAIRING_NONCE_BYTES = 32
const COMMITMENT_BYTES = 32

/**
 * Shows the code, and resolves when the user confirms it. To reject, call the channel's `abortSetup`.
 *
 * @callback RequestConfirmation
 * @param {{ code: string, remote: import('./secure-connection.js').RemoteDevice }} attempt
 * @returns {Promise<void>}
 */

function startConfirmation ({ channel, crypto, session: { handshakeHash, remote }, requestConfirmation, ...nonces }) {
  channel.setDeadline(CONFIRMATION_TIMEOUT_MS, 'timeout')
  return requestConfirmation({ code: computeConfirmationCode(crypto, { handshakeHash, ...nonces }), remote })
}

/**
 * @param {object} options
 * @param {() => void} options.onQueued The host is pairing another device, and serves this one afterwards.
 * @param {RequestConfirmation} options.requestConfirmation
 * @returns {Promise<import('./setup-session.js').Admission>}
 */
export function requestPairing ({ channel, crypto, identity, hostCode, onQueued, requestConfirmation }) {
  const joinerNonce = crypto.getRandomBytes(PAIRING_NONCE_BYTES)

  return initiateKeyExchange({
    channel,
    crypto,
    identity,
    hostCode,
    onQueued,
    mode: MODE.pair,
    remotePrefixByteCount: COMMITMENT_BYTES,
    createPrefix: () => joinerNonce,
    async completeSetup (session, commitment) {
      const hostNonce = await session.receiveMessage(FRAME.nonce, PAIRING_NONCE_BYTES)
      if (!areBytesEqual(computeCommitment(crypto, hostNonce), commitment)) {
        throw createHandshakeError('codes-differ', 'hostNonce does not match the commitment')
      }
      const confirmation = startConfirmation({ channel, crypto, session, requestConfirmation, hostNonce, joinerNonce })
      await session.waitForConfirmation(confirmation)
      session.sendMessage(FRAME.confirm, Uint8Array.of(0))
      return session.receiveAdmission()
    }
  })
}

/**
 * @param {object} options
 * @param {(remote: object) => void} options.checkPeer Throws a handshake error to refuse before any code is shown.
 * @param {RequestConfirmation} options.requestConfirmation
 * @param {(remote: object) => number | null} options.registerPeer Runs after both confirmations. Returns the slot.
 * @returns {Promise<import('./setup-session.js').Admission>}
 */
export function acceptPairing ({ request, crypto, identity, hostCode, checkPeer, requestConfirmation, registerPeer }) {
  const { channel } = request
  const hostNonce = crypto.getRandomBytes(PAIRING_NONCE_BYTES)

  return respondToKeyExchange({
    request,
    crypto,
    identity,
    hostCode,
    localPrefix: computeCommitment(crypto, hostNonce),
    remotePrefixByteCount: PAIRING_NONCE_BYTES,
    async completeSetup (session, joinerNonce) {
      checkPeer(session.remote)
      session.sendMessage(FRAME.nonce, hostNonce)
      const confirmation = startConfirmation({ channel, crypto, session, requestConfirmation, hostNonce, joinerNonce })
      await session.receiveMessage(FRAME.confirm, 1)
      await session.waitForConfirmation(confirmation)
      return session.sendAdmission(registerPeer)
    }
  })
}
