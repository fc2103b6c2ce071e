// A Connection whose every message is encrypted and authenticated. One frame that fails either check closes it.
// An authentic frame of a type that this release does not know is ignored.

import { createConnection } from '#core/link/transport/connection.js'

import { FRAME, readFrameBody } from './frames.js'

/**
 * @typedef {object} RemoteDevice
 * @property {string} deviceId Derived from `publicKey`.
 * @property {string} publicKey The static key that the peer proved to hold, in hex.
 * @property {string} name
 * @property {'phone' | 'tablet' | 'watch' | 'desktop'} kind
 * @property {'lead' | 'deck' | 'camera' | 'remote' | 'desktop'} role
 */

/**
 * A message holds at most 65,510 bytes. Once the handshake has ended, only a trusted and admitted peer has one.
 *
 * @typedef {import('#core/foundation/services/link.js').Connection &
 *   { isInitiator: boolean, handshakeHash: Uint8Array, localRole: string, remote: RemoteDevice,
 *     agreement: import('./protocol.js').Agreement }} SecureConnection
 */

/** @returns {SecureConnection} */
export function createSecureConnection ({ channel, cipher, isInitiator, handshakeHash, localRole, remote, agreement }) {
  const { connection, deliverMessage, closeConnection } = createConnection({
    transport: channel.connection.transport,
    writeMessage: (bytes) => channel.connection.send(cipher.encryptFrame(FRAME.data, bytes)),
    closeTransport: () => channel.connection.close()
  })

  function handleFrame (frame, receivedAtUs) {
    let plaintext
    try {
      plaintext = cipher.decryptFrame(frame)
      if (frame[0] > FRAME.data) return
      readFrameBody(frame, FRAME.data)
    } catch (error) {
      closeConnection(error)
      return
    }
    deliverMessage(plaintext, receivedAtUs)
  }

  channel.connection.onClose(closeConnection)
  channel.finishSetup({ onFrame: handleFrame, hasSentFinalFrame: !isInitiator })
  return { ...connection, isInitiator, handshakeHash, localRole, remote, agreement }
}
