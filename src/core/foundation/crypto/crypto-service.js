// The `crypto` service on any library with the interface of node:crypto. No byte passes through a JavaScript loop.

import { concatBytes, decodeHex } from '#core/foundation/common/bytes.js'
import { TAG_BYTES } from '#core/foundation/services/crypto.js'

const CIPHER_NAME = 'chacha20-poly1305'
const CIPHER_OPTIONS = { authTagLength: TAG_BYTES }

// The DER headers of RFC 8410 that precede a raw X25519 key.
const PKCS8_HEADER = decodeHex('302e020100300506032b656e04220420')
const SPKI_HEADER = decodeHex('302a300506032b656e032100')

// A Buffer's `slice` and `toJSON` differ from a Uint8Array's, so no Buffer leaves this module.
const convertToBytes = (buffer) => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength)

/** Returns the `base64` option of `createCryptoService` for Node's `Buffer` class. */
export const createBufferBase64 = (BufferClass) => ({
  fromByteArray: (bytes) => BufferClass.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString('base64'),
  toByteArray: (text) => convertToBytes(BufferClass.from(text, 'base64'))
})

/**
 * @param {object} options
 * @param {object} options.library node:crypto or react-native-quick-crypto.
 * @param {{ fromByteArray: Function, toByteArray: Function }} options.base64 As react-native-quick-base64 has them.
 * @returns {import('#core/foundation/services/crypto.js').Crypto}
 */
export function createCryptoService ({ library, base64 }) {
  // Parsing PKCS #8 costs several times as much as the curve operation, and a handshake uses each key repeatedly.
  const privateKeyObjects = new WeakMap()

  function importPrivateKey (key) {
    const keyObject = privateKeyObjects.get(key) ??
      library.createPrivateKey({ key: concatBytes(PKCS8_HEADER, key), format: 'der', type: 'pkcs8' })
    privateKeyObjects.set(key, keyObject)
    return keyObject
  }

  const importPublicKey = (key) =>
    library.createPublicKey({ key: concatBytes(SPKI_HEADER, key), format: 'der', type: 'spki' })

  return {
    getRandomBytes: (byteCount) => convertToBytes(library.randomBytes(byteCount)),

    derivePublicKey (privateKey) {
      const spki = library.createPublicKey(importPrivateKey(privateKey)).export({ format: 'der', type: 'spki' })
      return convertToBytes(spki).slice(SPKI_HEADER.length)
    },

    deriveSharedSecret: ({ privateKey, publicKey }) => convertToBytes(
      library.diffieHellman({ privateKey: importPrivateKey(privateKey), publicKey: importPublicKey(publicKey) })
    ),

    encrypt ({ key, nonce, plaintext, associatedData, output = new Uint8Array(plaintext.length + TAG_BYTES) }) {
      const cipher = library.createCipheriv(CIPHER_NAME, key, nonce, CIPHER_OPTIONS)
      if (associatedData.length > 0) cipher.setAAD(associatedData)
      output.set(cipher.update(plaintext))
      cipher.final()
      output.set(cipher.getAuthTag(), plaintext.length)
      return output
    },

    decrypt ({ key, nonce, ciphertext, associatedData }) {
      const decipher = library.createDecipheriv(CIPHER_NAME, key, nonce, CIPHER_OPTIONS)
      if (associatedData.length > 0) decipher.setAAD(associatedData)
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES))
      const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTES))
      decipher.final()
      return convertToBytes(plaintext)
    },

    computeSha256: (bytes) => convertToBytes(library.createHash('sha256').update(bytes).digest()),

    createSha256 () {
      const hash = library.createHash('sha256')
      return { update: (bytes) => { hash.update(bytes) }, digest: () => convertToBytes(hash.digest()) }
    },

    computeHmac: ({ key, data }) => convertToBytes(library.createHmac('sha256', key).update(data).digest()),
    encodeBase64: (bytes) => base64.fromByteArray(bytes),
    decodeBase64: (text) => base64.toByteArray(text)
  }
}
