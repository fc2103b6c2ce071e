import assert from 'node:assert/strict'
import { test } from 'node:test'

import { decodeHex, encodeHex } from '#core/foundation/common/bytes.js'
import { createKeyPair, createNoiseHandshake, encodeNonce } from '#core/foundation/crypto/noise-handshake.js'
import { createNobleCrypto } from '#dev/stand-ins/noble-crypto.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'

import { readExternalJson } from './external-data.js'

const HANDSHAKE_MESSAGE_COUNT = 3

const vector = readExternalJson('noise-vectors.json').vectors
  .find((candidate) => candidate.protocol_name === 'Noise_XX_25519_ChaChaPoly_SHA256')

for (const [name, crypto] of Object.entries({ 'node:crypto': createNodeCrypto(), '@noble': createNobleCrypto() })) {
  test(`the handshake on ${name} reproduces the Cacophony XX vector`, () => {
    const sides = ['init', 'resp'].map((side) => createNoiseHandshake({
      crypto: { ...crypto, getRandomBytes: () => decodeHex(vector[`${side}_ephemeral`]) },
      isInitiator: side === 'init',
      prologue: decodeHex(vector[`${side}_prologue`]),
      staticKeyPair: createKeyPair(crypto, decodeHex(vector[`${side}_static`]))
    }))
    const counters = [0, 0]
    assert.ok(vector.messages.length > HANDSHAKE_MESSAGE_COUNT)

    vector.messages.forEach(({ payload, ciphertext }, index) => {
      const [sender, receiver] = [sides[index % 2], sides[1 - index % 2]]
      if (index < HANDSHAKE_MESSAGE_COUNT) {
        assert.equal(encodeHex(sender.writeMessage(decodeHex(payload))), ciphertext)
        assert.equal(encodeHex(receiver.readMessage(decodeHex(ciphertext))), payload)
        return
      }
      const { sendKey, handshakeHash } = sender.deriveTransportKeys()
      const input = { key: sendKey, nonce: encodeNonce(counters[index % 2]++), associatedData: new Uint8Array(0) }
      assert.equal(encodeHex(handshakeHash), vector.handshake_hash)
      assert.equal(encodeHex(crypto.encrypt({ ...input, plaintext: decodeHex(payload) })), ciphertext)
      assert.deepEqual(receiver.deriveTransportKeys().receiveKey, sendKey)
    })
  })
}
