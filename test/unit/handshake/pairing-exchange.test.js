import assert from 'node:assert/strict'
import { test } from 'node:test'

import { encodeHex } from '#core/foundation/common/bytes.js'
import { createKeyPair, createNoiseHandshake, encodeNonce } from '#core/foundation/crypto/noise-handshake.js'
import { encodePrologue, MODE } from '#core/link/handshake/frames.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { computeCommitment, computeConfirmationCode } from '#core/link/handshake/pairing-codes.js'
import { createNobleCrypto } from '#dev/stand-ins/noble-crypto.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createHandshakeRig } from '#test/support/handshake-rig.js'

const repeatByte = (byte) => new Uint8Array(32).fill(byte)

test('fixed keys and nonces give the known handshake hash and confirmation code', () => {
  const crypto = createNodeCrypto()
  const [joiner, host] = [1, 3].map((staticByte) => createNoiseHandshake({
    crypto: { ...crypto, getRandomBytes: () => repeatByte(staticByte + 1) },
    isInitiator: staticByte === 1,
    prologue: encodePrologue({ mode: MODE.pair, hostCode: '123456', rangeBytes: [] }),
    staticKeyPair: createKeyPair(crypto, repeatByte(staticByte))
  }))
  const [hostNonce, joinerNonce] = [repeatByte(5), repeatByte(6)]

  host.readMessage(joiner.writeMessage(new Uint8Array(0)))
  joiner.readMessage(host.writeMessage(computeCommitment(crypto, hostNonce)))
  host.readMessage(joiner.writeMessage(joinerNonce))

  const { handshakeHash } = host.deriveTransportKeys()
  assert.equal(encodeHex(handshakeHash), '104f9e79f71e53ea0b5d13d73dd3a67858cddd3ddc55e5a107764aab4455e0c3')
  assert.equal(computeConfirmationCode(crypto, { handshakeHash, hostNonce, joinerNonce }), '405295')
})

test('a counter beyond 2^32 has its own nonce', () => {
  assert.equal(encodeHex(encodeNonce(2 ** 32 + 5)), '000000000500000001000000')
})

test('both sides show one code and learn each other’s key, across crypto libraries and for any two roles', async () => {
  const { joiner, host } = await createHandshakeRig().runPairing({
    joiner: { role: 'desktop', crypto: createNobleCrypto() },
    host: { role: 'camera' }
  })

  assert.match(joiner.code, /^\d{6}$/)
  assert.equal(joiner.code, host.code)
  assert.equal(host.admission.connection.remote.role, 'desktop')
  assert.equal(host.admission.connection.remote.publicKey, encodeHex(joiner.identity.keyPair.publicKey))
  assert.equal(joiner.admission.connection.remote.publicKey, encodeHex(host.identity.keyPair.publicKey))
})

for (const sideName of ['joiner', 'host']) {
  test(`neither side completes until the ${sideName} has confirmed too`, async () => {
    const rig = createHandshakeRig()
    const sides = await rig.startPairing({ [sideName]: { shouldConfirm: false } })
    await rig.time.advanceClock(59_000)
    assert.deepEqual([sides.joiner.admission, sides.host.admission], [undefined, undefined])
    assert.equal(sides.host.isRegistered, false)

    sides[sideName].confirmCode()
    await rig.waitForSides(sides.joiner, sides.host)
    assert.deepEqual([sides.joiner.admission.slot, sides.host.admission.slot], [2, 2])
  })
}

test('a Reject that follows the joiner’s Confirm still ends the attempt', async () => {
  const rig = createHandshakeRig()
  const { joiner, host } = await rig.startPairing({ host: { shouldConfirm: false } })
  await rig.time.advanceClock(1000)
  joiner.channel.abortSetup(createHandshakeError('rejected', 'test'))
  await rig.waitForSides(joiner, host)

  assert.deepEqual([host.error.code, host.error.params], ['pairing/rejected', { isRemote: true }])
  assert.equal(host.isRegistered, false)
})

test('pairing completes when the first two copies of every frame are lost', async () => {
  function createLossySide () {
    const copyCounts = new Map()
    return {
      rewriteFrame (frame) {
        copyCounts.set(frame, (copyCounts.get(frame) ?? 0) + 1)
        return copyCounts.get(frame) > 2 ? [frame] : []
      }
    }
  }
  const { joiner, host } = await createHandshakeRig().runPairing({ joiner: createLossySide(), host: createLossySide() })

  assert.deepEqual([joiner.admission.slot, host.admission.slot], [2, 2])
})

test('pairing completes at 30% loss, and on a link slower than the retransmission interval', async () => {
  for (let seed = 1; seed <= 10; seed++) {
    const { joiner, host } = await createHandshakeRig({ seed, lossRate: 0.3, delayMs: seed * 80 }).runPairing()
    assert.deepEqual([joiner.error, host.error], [undefined, undefined], `seed ${seed}`)
  }
})

test('another protocol version is named on both sides', async () => {
  const protocol = { minVersion: 3, maxVersion: 4, capabilities: [] }
  const { joiner, host } = await createHandshakeRig().runPairing({ joiner: { identity: { protocol } } })

  assert.deepEqual([host.error.code, host.error.params], ['pairing/version-mismatch', { isPeerNewer: true }])
  assert.deepEqual([joiner.error.code, joiner.error.params], ['pairing/version-mismatch', { isPeerNewer: false }])
})
