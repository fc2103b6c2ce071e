// Frame types, and the two frames that precede any key. Each frame is one Link message that starts with its type byte.
// The joiner is the Noise initiator.
//
//   Frame     Sender  Bytes after the type
//   message1  Joiner  maxVersion, minVersion, mode, Noise `e`
//   status    Host    maxVersion, minVersion, an index in STATUSES
//   message2  Host    Noise `e, ee, s, es`. Its payload is the commitment when pairing, and then the metadata.
//   message3  Joiner  Noise `s, se`. Its payload is joinerNonce when pairing or else the intent, and then the metadata.
//   nonce     Host    Encrypted: hostNonce
//   confirm   Both    Encrypted: one byte, which is the slot from a host to a camera and otherwise 0
//   reject    Both    Encrypted: the reason in ASCII
//   data      Both    Encrypted: one frame of peer-hub/frame-codec.js
//
// A pairing is messages 1 to 3, `nonce`, the joiner's `confirm` and the host's. A reconnect is messages 1 to 3 and the
// host's `confirm`. Nonces are 32 random bytes, and the metadata is UTF-8 JSON with `name`, `kind`, `role` and
// `protocol`. The intent byte is 0 if the joiner has no record of the host, 1 if its user asked to join, and 2 if it
// replaces a lost connection. An encrypted body is an 8-byte little-endian counter, the ciphertext and a 16-byte tag.
//
// `status` replaces message 2 and is not authenticated, so it changes no record. The first three bytes of `message1`
// and `status` must keep their meaning in every later version.

import { concatBytes, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { KEY_BYTES } from '#core/foundation/services/crypto.js'

import { createProtocolError } from './handshake-error.js'
import { checkVersionRange } from './protocol.js'

export const MODE = { pair: 1, reconnect: 2 }
export const FRAME = { status: 0, message1: 1, message2: 2, message3: 3, nonce: 4, confirm: 5, reject: 6, data: 7 }

const STATUSES = ['version-mismatch', 'not-open', 'busy', 'queued']

// Names the key exchange, which is the same in every protocol version.
const PROLOGUE_LABEL = 'link/1'

/** `rangeBytes` is the range in message 1. It travels in the clear, so both sides authenticate it here. */
export const encodePrologue = ({ mode, hostCode = '', rangeBytes }) =>
  concatBytes(encodeUtf8(PROLOGUE_LABEL), [mode], encodeUtf8(hostCode), rangeBytes)

export const encodeVersionRange = ({ minVersion, maxVersion }) => [maxVersion, minVersion]

/** Returns the bytes after the type byte. */
export function readFrameBody (frame, expectedType) {
  if (frame[0] !== expectedType) throw createProtocolError(`frame type ${frame[0]} is not ${expectedType}`)
  return frame.subarray(1)
}

export const encodeRequestFrame = ({ protocol, mode, noiseMessage }) =>
  concatBytes([FRAME.message1], encodeVersionRange(protocol), [mode], noiseMessage)

// Both decoders check the range first: outside it, the rest of the frame may have any layout.
export function decodeRequestFrame (frame, protocol) {
  const body = readFrameBody(frame, FRAME.message1)
  const [maxVersion, minVersion, mode] = body
  checkVersionRange(protocol, { minVersion, maxVersion })
  if (body.length !== 3 + KEY_BYTES || !Object.values(MODE).includes(mode)) {
    throw createProtocolError(`message 1 has mode ${mode} and length ${frame.length}`)
  }
  return { mode, rangeBytes: body.subarray(0, 2), noiseMessage: body.subarray(3) }
}

export const encodeStatusFrame = (status, protocol) =>
  concatBytes([FRAME.status], encodeVersionRange(protocol), [STATUSES.indexOf(status)])

/** Returns `refused` for a status that this release does not know. */
export function decodeStatusFrame (frame, protocol) {
  const [maxVersion, minVersion, statusIndex] = readFrameBody(frame, FRAME.status)
  checkVersionRange(protocol, { minVersion, maxVersion })
  if (frame.length !== 4 || STATUSES[statusIndex] === 'version-mismatch') {
    throw createProtocolError(`status ${statusIndex} in ${frame.length} bytes is invalid for a shared version`)
  }
  return STATUSES[statusIndex] ?? 'refused'
}
