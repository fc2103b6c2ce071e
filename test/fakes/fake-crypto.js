// The `crypto` service on node:crypto, with the system's random bytes or with reproducible ones.

import library from 'node:crypto'

import { createBufferBase64, createCryptoService } from '#core/foundation/crypto/crypto-service.js'

import { createSeededRandom } from './seeded-random.js'

export const createNodeCrypto = () => createCryptoService({ library, base64: createBufferBase64(Buffer) })

/** The primitives are real. Give each device its own `seed`, and keep the instance across that device's restarts. */
export const createSeededCrypto = (seed) => ({
  ...createNodeCrypto(),
  getRandomBytes: createSeededRandom(seed).getBytes
})
