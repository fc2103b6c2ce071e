import assert from 'node:assert/strict'
import { test } from 'node:test'

import { decodeUtf8, encodeHex, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { deriveDeviceId } from '#core/link/handshake/device-identity.js'
import { FRAME } from '#core/link/handshake/frames.js'
import { receiveRequest } from '#core/link/handshake/key-exchange.js'
import { acceptReconnect, requestReconnect } from '#core/link/handshake/reconnect-exchange.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createHandshakeRig } from '#test/support/handshake-rig.js'

/** Sends `texts` from the joiner. `rewriteData(frame, sentFrames)` replaces the second data frame. */
async function sendTexts (texts, rewriteData) {
  const rig = createHandshakeRig()
  const sentFrames = []
  function rewriteFrame (frame) {
    sentFrames.push(frame)
    const isSecondDataFrame = sentFrames.filter(([type]) => type === FRAME.data).length === 2
    return isSecondDataFrame ? rewriteData(frame, sentFrames) : [frame]
  }
  const { joiner, host } = await rig.runPairing({ joiner: { rewriteFrame } })
  const result = { received: [], closeCode: null }
  host.admission.connection.onMessage((bytes) => result.received.push(decodeUtf8(bytes)))
  host.admission.connection.onClose((error) => { result.closeCode = error?.code })
  for (const text of texts) joiner.admission.connection.send(encodeUtf8(text))
  await rig.time.advanceClock(100)
  return result
}

async function runReconnect (rig, { joinerIdentity, hostIdentity, expectedIdentity = hostIdentity }) {
  const [joinerEnd, hostEnd] = await rig.createConnectionPair()
  const deviceId = deriveDeviceId(createNodeCrypto(), expectedIdentity.keyPair.publicKey)
  const isTrusted = () => true
  const runJoiner = (options) => requestReconnect({ ...options, deviceId, isTrusted, isResuming: true })
  const runHost = async (options) =>
    acceptReconnect({ ...options, request: await receiveRequest(options.channel), isTrusted })
  const joiner = rig.startSide(runJoiner, joinerEnd, { role: 'camera', identity: joinerIdentity })
  const host = rig.startSide(runHost, hostEnd, { role: 'deck', identity: hostIdentity })
  await rig.waitForSides(joiner, host)
  return { joiner, host }
}

test('a gap in the counters is accepted', async () => {
  assert.deepEqual(await sendTexts(['a', 'b', 'c'], () => []), { received: ['a', 'c'], closeCode: null })
})

test('messages of 0 and of 65,510 bytes are carried', async () => {
  const texts = ['', 'x'.repeat(65_510)]
  assert.deepEqual(await sendTexts(texts, (frame) => [frame]), { received: texts, closeCode: null })
})

const INVALID_FRAMES = {
  'a replayed message': (_, sentFrames) => [sentFrames.at(-2)],
  'a replayed message 3': (_, sentFrames) => [sentFrames.find(([type]) => type === FRAME.message3)],
  'a flood of copies of Confirm': (_, sentFrames) =>
    Array(300).fill(sentFrames.find(([type]) => type === FRAME.confirm)),
  'an altered message': (frame) => [frame.with(9, frame[9] ^ 1)],
  'an altered counter': (frame) => [frame.with(2, 1)],
  'a counter beyond 2^53': (frame) => [frame.with(8, 0xff)],
  'an altered type': (frame) => [frame.with(0, FRAME.reject)],
  'a truncated message': (frame) => [frame.subarray(0, -1)],
  'an empty frame': (frame) => [frame.subarray(0, 0)]
}

for (const [name, rewriteData] of Object.entries(INVALID_FRAMES)) {
  test(`${name} is not delivered, and closes the connection`, async () => {
    const expected = { received: ['a'], closeCode: 'pairing/protocol-error' }
    assert.deepEqual(await sendTexts(['a', 'b', 'c'], rewriteData), expected)
  })
}

test('each connection between the same two devices has fresh keys', async () => {
  const rig = createHandshakeRig()
  const { joiner, host } = await rig.runPairing()
  const dataFrames = new Set()
  rig.network.onBytes(({ bytes }) => { if (bytes[0] === FRAME.data) dataFrames.add(encodeHex(bytes)) })

  for (let index = 0; index < 3; index++) {
    const sides = await runReconnect(rig, { joinerIdentity: joiner.identity, hostIdentity: host.identity })
    sides.joiner.admission.connection.send(encodeUtf8('same plaintext'))
  }
  assert.equal(dataFrames.size, 3)
})

test('a reconnecting joiner sends no message 3 to a responder with another key', async () => {
  const rig = createHandshakeRig()
  const { host: expectedHost } = await rig.runPairing()
  const frameTypes = new Set()
  rig.network.onBytes(({ bytes }) => frameTypes.add(bytes[0]))

  const { joiner } = await runReconnect(rig, { expectedIdentity: expectedHost.identity })
  assert.equal(joiner.error.code, 'pairing/protocol-error')
  assert.deepEqual([...frameTypes], [FRAME.message1, FRAME.message2])
})
