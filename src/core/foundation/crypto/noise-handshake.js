// Noise_XX_25519_ChaChaPoly_SHA256, as revision 34 of the Noise specification defines it. It performs no I/O.

import { concatBytes, createDataView, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { KEY_BYTES, NONCE_BYTES, TAG_BYTES } from '#core/foundation/services/crypto.js'

const PROTOCOL_NAME = encodeUtf8('Noise_XX_25519_ChaChaPoly_SHA256')
const MESSAGE_PATTERNS = [['e'], ['e', 'ee', 's', 'es'], ['s', 'se']]

export const createKeyPair = (crypto, privateKey = crypto.getRandomBytes(KEY_BYTES)) =>
  ({ privateKey, publicKey: crypto.derivePublicKey(privateKey) })

/** Returns the ChaChaPoly nonce: 4 zero bytes, then `counter` as a little-endian uint64. */
export function encodeNonce (counter) {
  const nonce = new Uint8Array(NONCE_BYTES)
  const view = createDataView(nonce)
  view.setUint32(4, counter % 2 ** 32, true)
  view.setUint32(8, Math.floor(counter / 2 ** 32), true)
  return nonce
}

function createSymmetricState (crypto) {
  // The protocol name is exactly 32 bytes, so it is used without hashing or padding.
  let hash = PROTOCOL_NAME
  let chainingKey = PROTOCOL_NAME
  let key = null
  let counter = 0

  function deriveKeys (inputKeyMaterial) {
    const temporaryKey = crypto.computeHmac({ key: chainingKey, data: inputKeyMaterial })
    const firstKey = crypto.computeHmac({ key: temporaryKey, data: Uint8Array.of(1) })
    return [firstKey, crypto.computeHmac({ key: temporaryKey, data: concatBytes(firstKey, [2]) })]
  }

  const mixHash = (bytes) => { hash = crypto.computeSha256(concatBytes(hash, bytes)) }
  const takeCipherInput = () => ({ key, nonce: encodeNonce(counter++), associatedData: hash })

  return {
    mixHash,
    getHash: () => hash,
    splitKeys: () => deriveKeys(new Uint8Array(0)),
    mixKey (inputKeyMaterial) {
      [chainingKey, key] = deriveKeys(inputKeyMaterial)
      counter = 0
    },
    encryptAndHash (plaintext) {
      const ciphertext = key ? crypto.encrypt({ ...takeCipherInput(), plaintext }) : plaintext
      mixHash(ciphertext)
      return ciphertext
    },
    decryptAndHash (ciphertext) {
      const plaintext = key ? crypto.decrypt({ ...takeCipherInput(), ciphertext }) : ciphertext
      mixHash(ciphertext)
      return plaintext
    }
  }
}

/** The initiator writes messages 1 and 3, the responder message 2. After `readMessage` throws, discard the state. */
export function createNoiseHandshake ({ crypto, isInitiator, prologue, staticKeyPair }) {
  const state = createSymmetricState(crypto)
  const localKeyPairs = { s: staticKeyPair, e: createKeyPair(crypto) }
  const remoteKeys = {}
  let messageIndex = 0
  state.mixHash(prologue)

  function mixSharedSecret ([initiatorKeyName, responderKeyName]) {
    const secret = crypto.deriveSharedSecret({
      privateKey: localKeyPairs[isInitiator ? initiatorKeyName : responderKeyName].privateKey,
      publicKey: remoteKeys[isInitiator ? responderKeyName : initiatorKeyName]
    })
    if (secret.reduce((bits, byte) => bits | byte, 0) === 0) throw new Error('shared secret is all zeros')
    state.mixKey(secret)
  }

  function writeToken (token) {
    if (token === 's') return state.encryptAndHash(localKeyPairs.s.publicKey)
    if (token === 'e') {
      state.mixHash(localKeyPairs.e.publicKey)
      return localKeyPairs.e.publicKey
    }
    mixSharedSecret(token)
    return []
  }

  /** Returns the bytes that follow the token. */
  function readToken (bytes, token) {
    const byteCount = { e: KEY_BYTES, s: KEY_BYTES + TAG_BYTES }[token] ?? 0
    if (bytes.length < byteCount) throw new Error(`token ${token} needs ${byteCount} bytes, got ${bytes.length}`)
    const field = bytes.subarray(0, byteCount)
    if (token === 'e') state.mixHash(remoteKeys.e = field)
    else if (token === 's') remoteKeys.s = state.decryptAndHash(field)
    else mixSharedSecret(token)
    return bytes.subarray(byteCount)
  }

  return {
    writeMessage: (payload) =>
      concatBytes(...MESSAGE_PATTERNS[messageIndex++].map(writeToken), state.encryptAndHash(payload)),
    /** Returns the payload. */
    readMessage: (message) => state.decryptAndHash(MESSAGE_PATTERNS[messageIndex++].reduce(readToken, message)),
    getRemoteStaticKey: () => remoteKeys.s,

    /** Valid after message 3. */
    deriveTransportKeys () {
      const keys = state.splitKeys()
      const [sendKey, receiveKey] = isInitiator ? keys : keys.reverse()
      return { sendKey, receiveKey, handshakeHash: state.getHash() }
    }
  }
}
