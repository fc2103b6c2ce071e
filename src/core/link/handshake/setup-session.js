// The encrypted part of a handshake, between message 3 and the responder's Confirm. No data frame is delivered in it.

import { decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { SLOTS } from '#core/foundation/common/slots.js'

import { createFrameCipher } from './frame-cipher.js'
import { FRAME } from './frames.js'
import { createProtocolError, createRemoteError, findRejectReason } from './handshake-error.js'
import { createSecureConnection } from './secure-connection.js'

/** @typedef {{ connection: import('./secure-connection.js').SecureConnection, slot: number | null }} Admission */

export function createSetupSession ({ channel, crypto, noise, isInitiator, localRole, remote, agreement }) {
  const { handshakeHash, ...keys } = noise.deriveTransportKeys()
  const cipher = createFrameCipher({ crypto, ...keys })

  const sendMessage = (type, body) => channel.sendFrame(cipher.encryptFrame(type, body))
  const openConnection = () =>
    createSecureConnection({ channel, cipher, isInitiator, handshakeHash, localRole, remote, agreement })

  function readMessage (frame, expectedType, expectedByteCount) {
    const body = cipher.decryptFrame(frame)
    if (frame[0] === FRAME.reject) throw createRemoteError(decodeUtf8(body))
    if (frame[0] === expectedType && body.length === expectedByteCount) return body
    throw createProtocolError(`frame type ${frame[0]} with ${body.length} bytes is unexpected`)
  }

  const receiveMessage = async (type, byteCount) => readMessage(await channel.receiveFrame(), type, byteCount)

  return {
    handshakeHash,
    remote,
    sendMessage,
    receiveMessage,

    /** Waits for the local user. The peer may send nothing but Reject in that time. */
    async waitForConfirmation (confirmation) {
      const hasInput = await Promise.race([channel.waitForInput().then(() => true), confirmation.then(() => false)])
      // No frame satisfies this call: it throws the peer's reason, the channel's failure or a protocol error.
      if (hasInput) await receiveMessage(FRAME.reject)
    },

    /**
     * The responder's last step. `registerPeer` runs in the same tick as Confirm, so no other handshake comes between.
     * @returns {Admission}
     */
    sendAdmission (registerPeer) {
      channel.throwIfFailed()
      const slot = registerPeer(remote)
      sendMessage(FRAME.confirm, Uint8Array.of(slot ?? 0))
      return { connection: openConnection(), slot }
    },

    /**
     * The initiator's last step. Data frames that overtake a lost Confirm are discarded, as lost messages.
     * @returns {Promise<Admission>}
     */
    async receiveAdmission () {
      let frame = await channel.receiveFrame()
      while (frame[0] === FRAME.data) frame = await channel.receiveFrame()
      const [slot] = readMessage(frame, FRAME.confirm, 1)
      if (slot > SLOTS.length || (slot > 0) !== (localRole === 'camera')) {
        throw createProtocolError(`slot ${slot} is invalid for role ${localRole}`)
      }
      channel.throwIfFailed()
      return { connection: openConnection(), slot: slot || null }
    },

    /** Returns the frame that tells the peer about `error`, or undefined if it needs none. */
    encodeRejectFrame (error) {
      const reason = findRejectReason(error)
      return reason && cipher.encryptFrame(FRAME.reject, encodeUtf8(reason))
    }
  }
}
