// The `crypto` service on node:crypto, with the system's random bytes or with reproducible ones.

import library from 'node:crypto'

import { createBufferBase64, createCryptoService } from '#core/foundation/crypto/crypto-service.js'

import { createSeededRandom } from './seeded-random.js'

export const createNodeCrypto = () => createCryptoService({ library, base64: createBufferBase64(Buffer) })

const createJwk = (fields) => ({ format: 'jwk', key: { kty: 'OKP', crv: 'X25519', x: '', ...fields } })
const encodeKey = (key) => Buffer.from(key).toString('base64url')
const importPrivateKey = (key) => library.createPrivateKey(createJwk({ d: encodeKey(key) }))

// Node imports a JWK about ten times as fast as DER, which the app needs for its own library.
const JWK_KEY_METHODS = {
  derivePublicKey: (privateKey) =>
    new Uint8Array(Buffer.from(importPrivateKey(privateKey).export({ format: 'jwk' }).x, 'base64url')),
  deriveSharedSecret: ({ privateKey, publicKey }) => new Uint8Array(library.diffieHellman({
    privateKey: importPrivateKey(privateKey),
    publicKey: library.createPublicKey(createJwk({ x: encodeKey(publicKey) }))
  }))
}

/** The primitives are real. Give each device its own `seed`, and keep the instance across that device's restarts. */
export const createSeededCrypto = (seed) => ({
  ...createNodeCrypto(),
  ...JWK_KEY_METHODS,
  getRandomBytes: createSeededRandom(seed).getBytes
})
