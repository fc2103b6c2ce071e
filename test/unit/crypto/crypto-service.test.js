import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import fc from 'fast-check'

import { decodeHex, encodeHex, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createNobleCrypto } from '#dev/stand-ins/noble-crypto.js'
import { createNodeCrypto, createSeededCrypto } from '#test/fakes/fake-crypto.js'

const SERVICES = { 'node:crypto': createNodeCrypto(), '@noble': createNobleCrypto() }

// Views into a larger buffer, as frames are.
const createBytesArbitrary = (minLength, maxLength = minLength) =>
  fc.uint8Array({ minLength: minLength + 2, maxLength: maxLength + 2 }).map((bytes) => bytes.subarray(1, -1))

for (const [name, crypto] of Object.entries(SERVICES)) {
  describe(name, () => {
    test('X25519 reproduces RFC 7748 section 6.1', () => {
      const privateKey = decodeHex('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a')
      const publicKey = decodeHex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f')
      assert.equal(
        encodeHex(crypto.deriveSharedSecret({ privateKey, publicKey })),
        '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742'
      )
    })

    test('an all-zero public key is refused', () => {
      const keys = { privateKey: crypto.getRandomBytes(32), publicKey: new Uint8Array(32) }
      assert.throws(() => crypto.deriveSharedSecret(keys))
    })

    test('decrypt refuses every truncation, and other associated data', () => {
      const input = { key: crypto.getRandomBytes(32), nonce: new Uint8Array(12), associatedData: Uint8Array.of(7) }
      for (const plaintext of [new Uint8Array(0), encodeUtf8('take')]) {
        const ciphertext = crypto.encrypt({ ...input, plaintext })
        for (const length of ciphertext.keys()) {
          assert.throws(() => crypto.decrypt({ ...input, ciphertext: ciphertext.subarray(0, length) }))
        }
        assert.throws(() => crypto.decrypt({ ...input, ciphertext, associatedData: Uint8Array.of(6) }))
      }
    })
  })
}

test('the two implementations agree, and each reverses its own output', () => {
  const arbitraries = [
    createBytesArbitrary(32), createBytesArbitrary(12), createBytesArbitrary(0, 200), createBytesArbitrary(0, 40)
  ]

  fc.assert(fc.property(...arbitraries, (key, nonce, plaintext, associatedData) => {
    const [nodeResults, nobleResults] = Object.values(SERVICES).map((crypto) => {
      const ciphertext = crypto.encrypt({ key, nonce, plaintext, associatedData })
      const base64 = crypto.encodeBase64(plaintext)
      const hash = crypto.createSha256()
      hash.update(plaintext.subarray(0, 3))
      hash.update(plaintext.subarray(3))
      assert.deepEqual(crypto.decrypt({ key, nonce, ciphertext, associatedData }), plaintext)
      assert.deepEqual(crypto.decodeBase64(base64), plaintext)
      assert.deepEqual(hash.digest(), crypto.computeSha256(plaintext))
      return [ciphertext, base64, crypto.derivePublicKey(key), crypto.computeHmac({ key, data: plaintext })]
    })
    assert.deepEqual(nodeResults, nobleResults)
  }), { seed: 1, numRuns: 30 })
})

test('a seed fixes the random bytes of the seeded service', () => {
  assert.deepEqual(createSeededCrypto(1).getRandomBytes(32), createSeededCrypto(1).getRandomBytes(32))
  assert.notDeepEqual(createSeededCrypto(1).getRandomBytes(32), createSeededCrypto(2).getRandomBytes(32))
})
