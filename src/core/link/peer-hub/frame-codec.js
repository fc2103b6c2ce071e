// The plaintext of one secure message: a fixed header, an optional JSON envelope and an optional binary payload. The
// header holds absolute values only, so any frame replaces a lost heartbeat, acknowledgement or window update. Its
// integers are unsigned and big-endian.
//
//   Offset  Field             Value
//   0       flags             1: answer at once. 2: echoUs is valid. 4: several peers send media to the sender.
//   1       epoch             Random, and new whenever the sender had no other connection to this peer
//   5       connectionNumber  Counts the sender's connections in this epoch, from 1
//   7       sentAtUs          The sender's monotonic clock
//   11      echoUs            The latest sentAtUs received, plus the time since it arrived
//   15      sentBytes         Envelope and payload bytes sent on this connection, this frame's included
//   19      ackedBytes        The latest sentBytes received
//   23      windowBytes       The window that the sender grants to the receiver
//   27      envelope length   0 for an empty frame, which has no payload either
//
// The envelope is `{ type, body }`. A command adds `command: { senderId, number, firstPendingNumber }`, where
// `senderId` is random for each run of the app and each peer, and `firstPendingNumber` is the lowest unsettled number.

import { AppError } from '#core/foundation/common/app-error.js'
import { createDataView, decodeUtf8 } from '#core/foundation/common/bytes.js'

export const HEADER_BYTES = 29
/** The maximum size of a frame's envelope and payload together. */
export const MAX_CONTENT_BYTES = 65_400

const FLAG_ACK_REQUESTED = 1
const FLAG_HAS_ECHO = 2
const FLAG_CHANNEL_SHARED = 4

const encoderBytes = new Uint8Array(HEADER_BYTES + MAX_CONTENT_BYTES)
const encoderView = createDataView(encoderBytes)

/** The error that closes a connection whose peer broke the protocol. */
export const createViolationError = (message, cause) => new AppError('link/protocol-violation', message, { cause })

/**
 * Timestamps and byte counts are written modulo 2^32, and a frame without a `message` is only a header. The next call
 * overwrites the result, which suits a SecureConnection: it encrypts before `send` returns.
 */
export function encodeFrame (header, message) {
  const bytes = encoderBytes.subarray(0, HEADER_BYTES + (message?.contentBytes ?? 0))
  const view = encoderView
  view.setUint8(0, (header.isAckRequested ? FLAG_ACK_REQUESTED : 0) | (header.echoUs === null ? 0 : FLAG_HAS_ECHO) |
    (header.isChannelShared ? FLAG_CHANNEL_SHARED : 0))
  view.setUint32(1, header.epoch)
  view.setUint16(5, header.connectionNumber)
  view.setUint32(7, header.sentAtUs)
  view.setUint32(11, header.echoUs ?? 0)
  view.setUint32(15, header.sentBytes)
  view.setUint32(19, header.ackedBytes)
  view.setUint32(23, header.windowBytes)
  view.setUint16(27, message?.envelopeBytes.length ?? 0)
  if (!message) return bytes
  bytes.set(message.envelopeBytes, HEADER_BYTES)
  if (message.payload) bytes.set(message.payload, HEADER_BYTES + message.envelopeBytes.length)
  return bytes
}

function parseEnvelope (bytes) {
  try {
    return JSON.parse(decodeUtf8(bytes))
  } catch (error) {
    throw createViolationError(`envelope of ${bytes.length} bytes is not JSON`, error)
  }
}

/** Returns the header's fields with `envelope`, `envelopeByteCount` and `payload`, or throws a violation. */
export function decodeFrame (bytes) {
  if (bytes.length < HEADER_BYTES) throw createViolationError(`frame of ${bytes.length} bytes has no complete header`)
  const view = createDataView(bytes)
  const envelopeByteCount = view.getUint16(27)
  const payloadOffset = HEADER_BYTES + envelopeByteCount
  if (envelopeByteCount === 0 ? bytes.length > HEADER_BYTES : payloadOffset > bytes.length) {
    throw createViolationError(`envelopeByteCount ${envelopeByteCount} does not fit a frame of ${bytes.length} bytes`)
  }
  return {
    isAckRequested: (bytes[0] & FLAG_ACK_REQUESTED) !== 0,
    isChannelShared: (bytes[0] & FLAG_CHANNEL_SHARED) !== 0,
    epoch: view.getUint32(1),
    connectionNumber: view.getUint16(5),
    sentAtUs: view.getUint32(7),
    echoUs: bytes[0] & FLAG_HAS_ECHO ? view.getUint32(11) : null,
    sentBytes: view.getUint32(15),
    ackedBytes: view.getUint32(19),
    windowBytes: view.getUint32(23),
    envelopeByteCount,
    envelope: envelopeByteCount > 0 ? parseEnvelope(bytes.subarray(HEADER_BYTES, payloadOffset)) : undefined,
    payload: bytes.subarray(payloadOffset)
  }
}
