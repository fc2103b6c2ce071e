// Messages over a byte stream: each is a 32-bit big-endian length and that many bytes. A message that lies inside one
// chunk is never copied, any other is copied once, and an oversized length is refused before anything is allocated.

import { createDataView } from '#core/foundation/common/bytes.js'

import { createConnection, createMessageSizeError, MAX_MESSAGE_BYTES } from './connection.js'

const HEADER_BYTES = 4

export function encodeStreamFrame (message) {
  const frame = new Uint8Array(HEADER_BYTES + message.length)
  createDataView(frame).setUint32(0, message.length)
  frame.set(message, HEADER_BYTES)
  return frame
}

/** `decodeChunk` returns the messages that `chunk` completes, or throws `link/message-too-large`. */
function createFrameDecoder () {
  let isReadingHeader = true
  let fieldBytes = HEADER_BYTES
  let partialField = null
  let filledBytes = 0

  function decodeChunk (chunk) {
    const messages = []
    let offset = 0
    while (offset < chunk.length || fieldBytes === 0) {
      let field = chunk.subarray(offset, offset + fieldBytes - filledBytes)
      offset += field.length
      if (field.length < fieldBytes) {
        partialField ??= new Uint8Array(fieldBytes)
        partialField.set(field, filledBytes)
        filledBytes += field.length
        if (filledBytes < fieldBytes) break
        field = partialField
        partialField = null
        filledBytes = 0
      }
      if (!isReadingHeader) messages.push(field)
      fieldBytes = isReadingHeader ? createDataView(field).getUint32(0) : HEADER_BYTES
      if (fieldBytes > MAX_MESSAGE_BYTES) throw createMessageSizeError(fieldBytes)
      isReadingHeader = !isReadingHeader
    }
    return messages
  }

  return { decodeChunk }
}

/**
 * A Connection over a byte stream. The transport calls `deliverChunk(chunk, receivedAtUs)` with a chunk that it will
 * not reuse, and `closeConnection(error?)` when the stream ends. See `createConnection` for `closeTransport`.
 */
export function createStreamConnection ({ transport, writeChunk, closeTransport }) {
  const { decodeChunk } = createFrameDecoder()
  const writeMessage = (bytes) => writeChunk(encodeStreamFrame(bytes))
  const { connection, deliverMessage, closeConnection } = createConnection({ transport, writeMessage, closeTransport })
  let isCorrupt = false

  function deliverChunk (chunk, receivedAtUs) {
    if (isCorrupt) return
    let messages = []
    try {
      messages = decodeChunk(chunk)
    } catch (error) {
      isCorrupt = true
      closeConnection(error)
    }
    for (const message of messages) deliverMessage(message, receivedAtUs)
  }

  return { connection, deliverChunk, closeConnection }
}
