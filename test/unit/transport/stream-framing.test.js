import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { concatBytes } from '#core/foundation/common/bytes.js'
import { createStreamConnection, encodeStreamFrame } from '#core/link/transport/stream-framing.js'

function createReceiver ({ isListening = true } = {}) {
  const messages = []
  const closeCodes = []
  const stream = createStreamConnection({
    transport: 'wifi',
    writeChunk: () => {},
    closeTransport: (error) => closeCodes.push(error?.code)
  })
  if (isListening) stream.connection.onMessage((bytes) => messages.push(bytes))
  return { ...stream, messages, closeCodes }
}

test('messages survive any division of the stream into chunks', () => {
  const messagesArbitrary = fc.array(fc.uint8Array({ maxLength: 40 }))
  const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1 })
  fc.assert(fc.property(messagesArbitrary, chunkSizesArbitrary, (expectedMessages, chunkSizes) => {
    const { deliverChunk, messages } = createReceiver()
    const stream = concatBytes(...expectedMessages.map(encodeStreamFrame))
    for (let offset = 0, index = 0; offset < stream.length; index++) {
      deliverChunk(stream.subarray(offset, offset += chunkSizes[index % chunkSizes.length]), 0)
    }
    assert.deepEqual(messages, expectedMessages)
  }), { seed: 1 })
})

test('a message inside one chunk is not copied', () => {
  const { deliverChunk, messages } = createReceiver()
  const frame = encodeStreamFrame(new Uint8Array(1000))
  deliverChunk(frame, 0)
  assert.equal(messages[0].buffer, frame.buffer)
})

test('an oversized length closes the connection, and later bytes are ignored', () => {
  const { deliverChunk, messages, closeCodes } = createReceiver()
  deliverChunk(Uint8Array.of(0, 1, 0, 0), 0)
  deliverChunk(encodeStreamFrame(Uint8Array.of(1)), 0)
  assert.deepEqual(closeCodes, ['link/message-too-large'])
  assert.deepEqual(messages, [])
})

test('a peer that floods a connection without a listener closes it', () => {
  const { deliverChunk, closeCodes } = createReceiver({ isListening: false })
  deliverChunk(new Uint8Array(4 * 1000), 0)
  assert.deepEqual(closeCodes, ['link/queue-overflow'])
})
