// An authenticated peer whose frames break the protocol, or come from a later release.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createFileReceiver } from '#core/link/file-protocol/file-receiver.js'
import { encodeFrame, HEADER_BYTES } from '#core/link/peer-hub/frame-codec.js'

import { recordValues, setUpHubs } from './hub-fixtures.js'

const HEADER = { epoch: 1, connectionNumber: 1, sentAtUs: 0, echoUs: null, sentBytes: 0, ackedBytes: 0, windowBytes: 0 }
const SENDER_ID = '3f2c8a54-7b1d-4e90-a6c3-5d4e1f0b9a72'
const BODY = { value: 1 }

function buildFrame (envelope, { payloadBytes = 0, ...header } = {}) {
  const envelopeBytes = encodeUtf8(typeof envelope === 'string' ? envelope : JSON.stringify(envelope))
  const payload = new Uint8Array(payloadBytes)
  const message = { envelopeBytes, payload, contentBytes: envelopeBytes.length + payloadBytes }
  return encodeFrame({ ...HEADER, ...header }, message).slice()
}

const buildCommand = (type, number) =>
  buildFrame({ type, body: BODY, command: { senderId: SENDER_ID, number, firstPendingNumber: 0 } })
const VALID_FRAME = buildFrame({ type: 'test/control', body: BODY })
const CHUNK_ENVELOPE = { type: 'file/chunk', body: { fileId: 'file', requestId: 1, offset: 0, sizeBytes: 1e9 } }

const INVALID_INPUTS = {
  'an empty frame': [new Uint8Array(0)],
  'a truncated header': [VALID_FRAME.subarray(0, HEADER_BYTES - 1)],
  'a truncated envelope': [VALID_FRAME.subarray(0, -1)],
  'a payload without an envelope': [buildFrame('', { payloadBytes: 1 })],
  'an envelope that is not JSON': [buildFrame('{"type"')],
  'a null envelope': [buildFrame('null')],
  'deeply nested JSON': [buildFrame(`${'['.repeat(30_000)}${']'.repeat(30_000)}`)],
  'a body that breaks its schema': [buildFrame({ type: 'test/control', body: { value: -1 } })],
  'an oversized body': [buildFrame({ type: 'test/control', body: { value: 1, text: 'x'.repeat(17_000) } })],
  'an oversized payload': [buildFrame({ type: 'test/audio', body: BODY }, { payloadBytes: 2001 })],
  'a type that its role may not send': [buildFrame({ type: 'test/host-only', body: BODY })],
  'a command without an id': [buildFrame({ type: 'test/command', body: BODY })],
  'a message with a command id': [buildCommand('test/control', 0)],
  'a command far past its oldest unsettled one': [buildCommand('test/command', 5000)],
  'an acknowledgement of unsent bytes': [buildFrame('', { ackedBytes: 1 })],
  'a flood of heartbeats': Array(4100).fill(buildFrame('')),
  'a flood of unknown types': Array(4100).fill(buildFrame({ type: 'test/unknown', body: BODY })),
  'a flood of large messages':
    Array(400).fill(buildFrame({ type: 'test/audio', body: { value: 1, text: 'x'.repeat(16_000) } })),
  'a flood of file data that nobody requested': Array(600).fill(buildFrame(CHUNK_ENVELOPE, { payloadBytes: 60_000 }))
}

async function setUpRawPeer () {
  const rig = await setUpHubs()
  const rawPeer = rig.addDevice('camera')
  createFileReceiver(rig.host)

  async function sendFrames (frames) {
    const [connection, hostConnection] = await rig.openConnections(rawPeer, rig.host)
    connection.onMessage(() => {})
    rig.host.hub.attachConnection(hostConnection)
    for (const frame of frames) connection.send(frame)
    await rig.time.advanceClock(10)
  }
  return { ...rig, rawPeer, sendFrames }
}

for (const [name, frames] of Object.entries(INVALID_INPUTS)) {
  test(`${name} closes that connection only`, async () => {
    const { time, host, camera, sendFrames, assertNoErrors } = await setUpRawPeer()
    const values = recordValues(host, 'test/control', 'test/host-only')
    await sendFrames([...frames, VALID_FRAME])
    camera.hub.sendMessage(host.id, 'test/control', { value: 2 })
    await time.advanceClock(10)

    assert.deepEqual(host.hub.listPeers().map(({ deviceId }) => deviceId), [camera.id])
    assert.deepEqual(host.logger.warnings.map(({ error }) => error.code), ['link/protocol-violation'])
    assert.deepEqual(values, [2])
    assertNoErrors()
  })
}

const IGNORED_INPUTS = {
  'an unknown type': buildFrame({ type: 'test/unknown', body: BODY }),
  'a type from Object.prototype': buildFrame({ type: 'constructor', body: BODY }),
  'media of an unknown type and channel':
    buildFrame({ type: 'depth/frame', channel: 'depth', body: BODY }, { payloadBytes: 50_000 }),
  'an unknown enum value': buildFrame({ type: 'test/control', body: { value: 5, side: 'middle' } }),
  'a type whose capability was not agreed': buildFrame({ type: 'test/optional', body: BODY }),
  'an unknown header flag': buildFrame('').with(0, 0x80)
}

for (const [name, frame] of Object.entries(IGNORED_INPUTS)) {
  test(`${name} is ignored, and the next message arrives`, async () => {
    const { host, sendFrames, assertNoErrors } = await setUpRawPeer()
    const values = recordValues(host, 'test/control', 'test/optional')
    await sendFrames([frame, VALID_FRAME])

    assert.deepEqual([values, host.hub.listPeers().length, host.logger.warnings], [[1], 2, []])
    assertNoErrors()
  })
}

test('unknown fields of the envelope and the body never reach a listener', async () => {
  const { host, sendFrames } = await setUpRawPeer()
  const bodies = []
  host.hub.onMessage('test/control', ({ body }) => { bodies.push(body) })
  await sendFrames([
    buildFrame('{"type":"test/control","hops":1,"body":{"value":1,"role":"deck","__proto__":{"a":1}}}')
  ])

  assert.deepEqual(bodies, [BODY])
})

test('a frame with random bytes changed is either valid or a protocol violation', async () => {
  const { random, host, rawPeer, sendFrames, assertNoErrors } = await setUpRawPeer()
  for (let runIndex = 0; runIndex < 30; runIndex++) {
    await sendFrames([VALID_FRAME.map((byte) => random.getBoolean(0.04) ? random.getInteger(0, 255) : byte)])
    host.hub.disconnectPeer(rawPeer.id)
  }
  assert.deepEqual(new Set(host.logger.warnings.map(({ error }) => error.code)), new Set(['link/protocol-violation']))
  assertNoErrors()
})

test('an invalid outgoing message is logged as a defect and is not sent', async () => {
  const { time, host, camera } = await setUpHubs()
  camera.hub.sendMessage(host.id, 'test/control', { value: 'text' })
  camera.hub.sendMessage(host.id, 'test/audio', BODY, new Uint8Array(70_000))
  await time.advanceClock(10)
  assert.deepEqual([camera.logger.errors.length, host.hub.listPeers().length], [2, 1])
})
