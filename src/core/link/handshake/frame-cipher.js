// Encrypts every frame after message 3. A frame carries its counter: a gap is accepted, a repeat is not.

import { concatBytes, createDataView } from '#core/foundation/common/bytes.js'
import { encodeNonce } from '#core/foundation/crypto/noise-handshake.js'

import { parsePeerInput } from './handshake-error.js'

const COUNTER_BYTES = 8

export function createFrameCipher ({ crypto, sendKey, receiveKey }) {
  let sendCounter = 0
  let minimumCounter = 0

  return {
    encryptFrame (type, plaintext) {
      const nonce = encodeNonce(sendCounter++)
      const associatedData = Uint8Array.of(type)
      const ciphertext = crypto.encrypt({ key: sendKey, nonce, plaintext, associatedData })
      return concatBytes(associatedData, nonce.subarray(-COUNTER_BYTES), ciphertext)
    },

    /** Returns the plaintext. Throws `pairing/protocol-error` for a replayed, altered or truncated frame. */
    decryptFrame: (frame) => parsePeerInput('encrypted frame', () => {
      const view = createDataView(frame)
      const counter = view.getUint32(1, true) + view.getUint32(5, true) * 2 ** 32
      if (counter < minimumCounter || !Number.isSafeInteger(counter)) {
        throw new Error(`counter ${counter} is outside ${minimumCounter} to 2^53`)
      }
      const plaintext = crypto.decrypt({
        key: receiveKey,
        nonce: encodeNonce(counter),
        ciphertext: frame.subarray(1 + COUNTER_BYTES),
        associatedData: frame.subarray(0, 1)
      })
      minimumCounter = counter + 1
      return plaintext
    })
  }
}
