// Versions and capabilities in both exchanges, also through a relay that changes frames in memory.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import { deriveDeviceId } from '#core/link/handshake/device-identity.js'
import { decodeStatusFrame, FRAME } from '#core/link/handshake/frames.js'
import { receiveRequest, respondToKeyExchange } from '#core/link/handshake/key-exchange.js'
import { PROTOCOL } from '#core/link/handshake/protocol.js'
import { acceptReconnect, requestReconnect } from '#core/link/handshake/reconnect-exchange.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createHandshakeRig } from '#test/support/handshake-rig.js'

const JOINER_PROTOCOL = { minVersion: 2, maxVersion: 5, capabilities: ['previews', 'mixer'], laterField: true }
const HOST_PROTOCOL = { minVersion: 2, maxVersion: 4, capabilities: ['mixer', 'depth'] }

const isTrusted = () => true

async function acceptRequest ({ channel, crypto, identity, registerPeer }) {
  const request = await receiveRequest(channel, identity.protocol)
  return acceptReconnect({ request, crypto, identity, isTrusted, registerPeer })
}

async function runReconnect (options, runHostExchange = acceptRequest) {
  const rig = createHandshakeRig()
  const [joinerEnd, hostEnd] = await rig.createConnectionPair()
  const host = rig.startSide(runHostExchange, hostEnd, { role: 'deck', ...options.host })
  const deviceId = deriveDeviceId(createNodeCrypto(), host.identity.keyPair.publicKey)
  const runExchange = ({ channel, crypto, identity }) =>
    requestReconnect({ channel, crypto, identity, deviceId, isTrusted })
  const joiner = rig.startSide(runExchange, joinerEnd, { role: 'camera', ...options.joiner })
  await rig.waitForSides(joiner, host)
  await rig.time.advanceClock(100)
  return { joiner, host }
}

/** Runs the real joiner against a host that sends `messages` after the key exchange. */
async function runScriptedHost (messages) {
  const { joiner } = await runReconnect({}, async ({ channel, crypto, identity }) => respondToKeyExchange({
    request: await receiveRequest(channel),
    crypto,
    identity,
    localPrefix: [],
    remotePrefixByteCount: 1,
    completeSetup: (session) => messages.forEach((message) => session.sendMessage(...message))
  }))
  return joiner
}

const EXCHANGES = { pairing: (options) => createHandshakeRig().runPairing(options), reconnecting: runReconnect }

for (const [exchangeName, runExchange] of Object.entries(EXCHANGES)) {
  const runThroughRelay = (changeFrame) => runExchange({
    joiner: { identity: { protocol: JOINER_PROTOCOL }, rewriteFrame: (frame) => [changeFrame(frame)] },
    host: { identity: { protocol: HOST_PROTOCOL }, rewriteFrame: (frame) => [changeFrame(frame)] }
  })

  test(`${exchangeName} agrees on the highest shared version and the shared capabilities`, async () => {
    const { joiner, host } = await runThroughRelay((frame) => frame)

    assert.deepEqual([joiner, host].map(({ admission }) => admission.connection.agreement), [
      { version: 4, capabilities: ['mixer'], missingCapabilities: ['previews'] },
      { version: 4, capabilities: ['mixer'], missingCapabilities: ['depth'] }
    ])
  })

  test(`${exchangeName} fails when a relay lowers the offered range to one that both sides support`, async () => {
    for (const maxVersion of [2, 3, 4]) {
      const { joiner, host } =
        await runThroughRelay((frame) => frame[0] === FRAME.message1 ? frame.with(1, maxVersion) : frame)

      assert.deepEqual([joiner.error?.code, joiner.code], ['pairing/protocol-error', undefined])
      assert.equal(host.isRegistered, false)
    }
  })

  test(`${exchangeName} fails when a relay changes the range or the encrypted metadata`, async () => {
    const metadataIndexes = Array.from({ length: 12 }, (_, index) => -17 - 8 * index)
    const targets = [[FRAME.message1, [1, 2]], [FRAME.message2, metadataIndexes], [FRAME.message3, metadataIndexes]]
    for (const [type, indexes] of targets) {
      for (const index of indexes) {
        const { joiner, host } =
          await runThroughRelay((frame) => frame[0] === type ? frame.with(index, frame.at(index) ^ 1) : frame)

        assert.deepEqual([joiner.admission, host.isRegistered], [undefined, false], `frame ${type}, byte ${index}`)
      }
    }
  })

  test(`${exchangeName} without a shared version reports on each side which is newer`, async () => {
    const protocol = { ...PROTOCOL, minVersion: PROTOCOL.maxVersion + 1, maxVersion: PROTOCOL.maxVersion + 2 }
    for (const [newerSide, olderSide] of [['joiner', 'host'], ['host', 'joiner']]) {
      const sides = await runExchange({ [newerSide]: { identity: { protocol } } })

      assert.deepEqual([sides[newerSide], sides[olderSide]].map(({ error }) => [error.code, error.params]), [
        ['pairing/version-mismatch', { isPeerNewer: false }],
        ['pairing/version-mismatch', { isPeerNewer: true }]
      ])
    }
  })

  test(`${exchangeName} accepts an unknown kind of device as a phone`, async () => {
    const { host } = await runExchange({ joiner: { identity: { kind: 'headset' } } })
    assert.equal(host.admission.connection.remote.kind, 'phone')
  })
}

test('an unknown status or reject reason is a refusal, and no failed security check', async () => {
  const joiner = await runScriptedHost([[FRAME.reject, encodeUtf8('shoot-locked')]])

  assert.equal(joiner.error.code, 'pairing/refused')
  assert.equal(decodeStatusFrame(Uint8Array.of(FRAME.status, 3, 2, 200), PROTOCOL), 'refused')
})

test('an authentic frame of an unknown type is ignored', async () => {
  const { admission } =
    await runScriptedHost([[FRAME.confirm, Uint8Array.of(2)], [40, Uint8Array.of(1)], [FRAME.data, Uint8Array.of(2)]])
  const receivedBytes = []
  admission.connection.onMessage((bytes) => receivedBytes.push(...bytes))

  assert.deepEqual(receivedBytes, [2])
})
