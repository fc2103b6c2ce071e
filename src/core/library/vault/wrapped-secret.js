// A short secret under a key, as the hexadecimal text of a random nonce and the ciphertext.

import { concatBytes, decodeHex, encodeHex } from '#core/foundation/common/bytes.js'
import { NONCE_BYTES } from '#core/foundation/services/crypto.js'

export function wrapSecret ({ crypto, key, secret, associatedData }) {
  const nonce = crypto.getRandomBytes(NONCE_BYTES)
  return encodeHex(concatBytes(nonce, crypto.encrypt({ key, nonce, plaintext: secret, associatedData })))
}

/** Returns null unless `wrappedText` was made with this `key` and `associatedData`. */
export function unwrapSecret ({ crypto, key, wrappedText, associatedData }) {
  try {
    const bytes = decodeHex(wrappedText)
    const [nonce, ciphertext] = [bytes.slice(0, NONCE_BYTES), bytes.slice(NONCE_BYTES)]
    return crypto.decrypt({ key, nonce, ciphertext, associatedData })
  } catch {
    return null
  }
}
