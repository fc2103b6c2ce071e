import assert from 'node:assert/strict'
import { test } from 'node:test'

import { concatBytes, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { FRAME, MODE } from '#core/link/handshake/frames.js'
import { initiateKeyExchange, receiveRequest, respondToKeyExchange } from '#core/link/handshake/key-exchange.js'
import { computeCommitment } from '#core/link/handshake/pairing-codes.js'
import { createSeededCrypto } from '#test/fakes/fake-crypto.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createHandshakeRig } from '#test/support/handshake-rig.js'

const NONCE = new Uint8Array(32).fill(5)
const COMMAND = encodeUtf8('{"type":"session/stop-take"}')
const RECEIVER_NAMES = { joiner: 'host', host: 'joiner' }
const EXCHANGE_FRAMES = [
  ['joiner', 'message1'], ['host', 'message2'], ['joiner', 'message3'],
  ['host', 'nonce'], ['joiner', 'confirm'], ['host', 'confirm']
]

/** Runs a pairing in which every copy of one frame is replaced by `createFrames(frame)`. */
async function runWithReplacedFrame ([senderName, frameName], createFrames, { seed } = {}) {
  const rig = createHandshakeRig({ seed })
  const rewriteFrame = (frame) => frame[0] === FRAME[frameName] ? createFrames(frame) : [frame]
  const sides = await rig.runPairing({ [senderName]: { rewriteFrame } })
  await rig.time.advanceUntil(() => sides.joiner.isClosed && sides.host.isClosed)
  return sides
}

function assertRefused ({ joiner, host }, [senderName, frameName], message) {
  assert.match(joiner.error?.code ?? 'accepted', /^pairing\//, message)
  if (senderName === 'host' && frameName === 'confirm') return
  assert.match(host.error?.code ?? 'accepted', /^pairing\//, message)
  assert.equal(host.isRegistered, false, message)
}

/** Runs the real joiner against a host that commits to NONCE and then sends `messages`. */
async function runScriptedHost (messages, joinerOptions) {
  const rig = createHandshakeRig()
  const [joinerEnd, hostEnd] = await rig.createConnectionPair()
  rig.startSide(async (options) => respondToKeyExchange({
    ...options,
    request: await receiveRequest(options.channel),
    localPrefix: computeCommitment(options.crypto, NONCE),
    remotePrefixByteCount: 32,
    completeSetup: (session) => messages.forEach((message) => session.sendMessage(...message))
  }), hostEnd, { role: 'deck' })
  const joiner = rig.startJoiner(joinerEnd, { shouldConfirm: false, ...joinerOptions })
  await rig.waitForSides(joiner)
  return joiner
}

test('a relay in the middle produces different codes', async () => {
  for (let seed = 1; seed <= 10; seed++) {
    const rig = createHandshakeRig({ seed })
    const [joinerEnd, relayHostEnd] = await rig.createConnectionPair()
    const [relayJoinerEnd, hostEnd] = await rig.createConnectionPair()
    const [joiner, relayJoiner] = [joinerEnd, relayJoinerEnd].map((end) => rig.startJoiner(end))
    const [host, relayHost] = [hostEnd, relayHostEnd].map((end) => rig.startHost(end))
    await rig.waitForSides(joiner, host)

    assert.deepEqual([relayHost.code, relayJoiner.code], [joiner.code, host.code])
    assert.notEqual(joiner.code, host.code, `seed ${seed}`)
  }
})

test('a nonce that does not match the commitment is refused before any code is shown', async () => {
  const joiner = await runScriptedHost([[FRAME.nonce, NONCE.with(0, 6)]])
  assert.deepEqual([joiner.error.code, joiner.code], ['pairing/codes-differ', undefined])
})

test('a joiner that has not confirmed refuses a command, and the host’s Confirm', async () => {
  for (const message of [[FRAME.data, COMMAND], [FRAME.confirm, Uint8Array.of(2)]]) {
    const joiner = await runScriptedHost([[FRAME.nonce, NONCE], message])
    assert.match(joiner.code, /^\d{6}$/)
    assert.equal(joiner.error.code, 'pairing/protocol-error')
  }
})

test('a joiner that has confirmed never delivers a command that precedes the host’s Confirm', async () => {
  const messages = [[FRAME.nonce, NONCE], [FRAME.data, COMMAND], [FRAME.confirm, Uint8Array.of(2)]]
  const { admission } = await runScriptedHost(messages, { shouldConfirm: true })
  const received = []
  admission.connection.onMessage((bytes) => received.push(bytes))
  assert.deepEqual(received, [])
})

test('a camera refuses a slot outside 1 to 4', async () => {
  for (const slot of [0, 5]) {
    const joiner =
      await runScriptedHost([[FRAME.nonce, NONCE], [FRAME.confirm, Uint8Array.of(slot)]], { shouldConfirm: true })
    assert.equal(joiner.error.code, 'pairing/protocol-error')
  }
})

test('a host refuses a command until both sides have confirmed', async () => {
  for (const [hasJoinerConfirmed, shouldConfirm] of [[false, false], [false, true], [true, false]]) {
    const rig = createHandshakeRig()
    const [joinerEnd, hostEnd] = await rig.createConnectionPair()
    rig.startSide((options) => initiateKeyExchange({
      ...options,
      mode: MODE.pair,
      remotePrefixByteCount: 32,
      createPrefix: () => NONCE,
      completeSetup (session) {
        if (hasJoinerConfirmed) session.sendMessage(FRAME.confirm, Uint8Array.of(0))
        session.sendMessage(FRAME.data, COMMAND)
      }
    }), joinerEnd, { role: 'remote' })
    const host = rig.startHost(hostEnd, { shouldConfirm })
    await rig.waitForSides(host)

    assert.match(host.error.message, /^frame type 7 /)
    assert.equal(host.isRegistered, false)
  }
})

test('another host code fails before any code is shown', async () => {
  const { joiner, host } = await createHandshakeRig().runPairing({ joiner: { hostCode: '654321' } })
  assert.deepEqual([joiner.error.code, joiner.code, host.code], ['pairing/protocol-error', undefined, undefined])
})

test('an unknown role is refused on both sides before any code is shown', async () => {
  for (const sideName of ['joiner', 'host']) {
    const { joiner, host } = await createHandshakeRig().runPairing({ [sideName]: { identity: { role: 'admin' } } })
    assert.deepEqual([joiner.error.code, host.error.code], ['pairing/wrong-role', 'pairing/wrong-role'])
    assert.deepEqual([joiner.code, host.isRegistered], [undefined, false])
  }
})

test('metadata with a malformed role or an oversized name is refused', async () => {
  for (const identity of [{ role: 7 }, { name: 'x'.repeat(41) }, { name: null }]) {
    const { host } = await createHandshakeRig().runPairing({ joiner: { identity } })
    assert.equal(host.error.code, 'pairing/protocol-error')
  }
})

test('an all-zero key is refused, even by a library that returns an all-zero secret for it', async () => {
  const zeroKey = new Uint8Array(32)
  const strictCrypto = createSeededCrypto(1)
  const crypto = {
    ...strictCrypto,
    deriveSharedSecret: (keys) => keys.publicKey.some(Boolean) ? strictCrypto.deriveSharedSecret(keys) : zeroKey
  }
  const zeroKeySides = [
    { crypto: { ...strictCrypto, derivePublicKey: () => zeroKey } },
    { identity: { keyPair: { privateKey: NONCE, publicKey: zeroKey } } }
  ]

  for (const [senderName, receiverName] of Object.entries(RECEIVER_NAMES)) {
    for (const options of zeroKeySides) {
      const sides = await createHandshakeRig().runPairing({ [senderName]: options, [receiverName]: { crypto } })
      assert.equal(sides[receiverName].error.code, 'pairing/protocol-error')
      assert.match(sides[receiverName].error.message, /all zeros/)
    }
  }
})

for (const exchangeFrame of EXCHANGE_FRAMES) {
  const label = `the ${exchangeFrame.join('’s ')} frame`

  test(`${label} is refused when altered or truncated`, async () => {
    const flipBit = (index) => (frame) => [frame.with(index, frame.at(index) ^ 1)]
    const truncateFrame = (end) => (frame) => [frame.subarray(0, end)]
    for (const [index, createFrames] of [...[0, 4, -1].map(flipBit), ...[0, 1, 8, -1].map(truncateFrame)].entries()) {
      assertRefused(await runWithReplacedFrame(exchangeFrame, createFrames), exchangeFrame, `variant ${index}`)
    }
  })

  test(`${label} is refused when replayed from another pairing`, async () => {
    let recordedFrame
    await runWithReplacedFrame(exchangeFrame, (frame) => [(recordedFrame = frame).subarray(0, 1)], { seed: 2 })
    assertRefused(await runWithReplacedFrame(exchangeFrame, () => [recordedFrame]), exchangeFrame)
  })

  test(`seeded random bytes in place of ${label} never crash or hang either side`, async () => {
    for (let seed = 1; seed <= 25; seed++) {
      const random = createSeededRandom(`${label} ${seed}`)
      // Keeping a prefix of the real frame takes the bytes past the checks of type, version and length.
      const createFrame = (frame) => {
        const prefix = frame.subarray(0, random.pickItem([0, 1, 3]))
        const byteCount = random.getBoolean() ? frame.length - prefix.length : random.getInteger(0, 600)
        return concatBytes(prefix, random.getBytes(byteCount))
      }
      const createFrames = (frame) => Array.from({ length: random.getInteger(1, 3) }, () => createFrame(frame))
      assertRefused(await runWithReplacedFrame(exchangeFrame, createFrames), exchangeFrame, `seed ${seed}`)
    }
  })
}
