// The `crypto` service in a browser, whose own Web Crypto is asynchronous and lacks ChaCha20-Poly1305.

import { chacha20poly1305 } from '@noble/ciphers/chacha.js'
import { x25519 } from '@noble/curves/ed25519.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { randomBytes } from '@noble/hashes/utils.js'
import base64 from 'base64-js'

/** @returns {import('#core/foundation/services/crypto.js').Crypto} */
export const createNobleCrypto = () => ({
  getRandomBytes: randomBytes,
  derivePublicKey: x25519.getPublicKey,
  deriveSharedSecret: ({ privateKey, publicKey }) => x25519.getSharedSecret(privateKey, publicKey),
  encrypt: ({ key, nonce, plaintext, associatedData, output }) =>
    chacha20poly1305(key, nonce, associatedData).encrypt(plaintext, output),
  decrypt: ({ key, nonce, ciphertext, associatedData }) =>
    chacha20poly1305(key, nonce, associatedData).decrypt(ciphertext),
  computeSha256: (bytes) => sha256(bytes),
  createSha256: () => sha256.create(),
  computeHmac: ({ key, data }) => hmac(sha256, key, data),
  encodeBase64: base64.fromByteArray,
  decodeBase64: base64.toByteArray
})
