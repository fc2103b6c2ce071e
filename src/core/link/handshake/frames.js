// Frame types, and the two frames that precede any key. docs/security.md gives every layout.

import { concatBytes, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { KEY_BYTES } from '#core/foundation/services/crypto.js'

import { createHandshakeError, createProtocolError } from './handshake-error.js'

export const PROTOCOL_VERSION = 1
export const MODE = { pair: 1, reconnect: 2 }
export const FRAME = { status: 0, message1: 1, message2: 2, message3: 3, nonce: 4, confirm: 5, reject: 6, data: 7 }

const STATUSES = ['version-mismatch', 'not-open', 'busy', 'queued']

export const encodePrologue = (mode, hostCode = '') =>
  concatBytes(encodeUtf8(`link/${PROTOCOL_VERSION}`), [mode], encodeUtf8(hostCode))

/** Returns the bytes after the type byte. */
export function readFrameBody (frame, expectedType) {
  if (frame[0] !== expectedType) throw createProtocolError(`frame type ${frame[0]} is not ${expectedType}`)
  return frame.subarray(1)
}

function checkVersion (version) {
  if (version === PROTOCOL_VERSION) return
  const message = `protocol version ${version} is not ${PROTOCOL_VERSION}`
  throw createHandshakeError('version-mismatch', message, { isPeerNewer: version > PROTOCOL_VERSION })
}

export const encodeRequestFrame = (mode, noiseMessage) =>
  concatBytes([FRAME.message1, PROTOCOL_VERSION, mode], noiseMessage)

export function decodeRequestFrame (frame) {
  const body = readFrameBody(frame, FRAME.message1)
  const [version, mode] = body
  if (body.length > 0) checkVersion(version)
  if (body.length !== 2 + KEY_BYTES || !Object.values(MODE).includes(mode)) {
    throw createProtocolError(`message 1 has mode ${mode} and length ${frame.length}`)
  }
  return { mode, noiseMessage: body.subarray(2) }
}

export const encodeStatusFrame = (status) => Uint8Array.of(FRAME.status, PROTOCOL_VERSION, STATUSES.indexOf(status))

export function decodeStatusFrame (frame) {
  const [version, statusIndex] = readFrameBody(frame, FRAME.status)
  if (frame.length > 1) checkVersion(version)
  if (frame.length !== 3 || !STATUSES[statusIndex]) throw createProtocolError(`status ${statusIndex} is malformed`)
  return STATUSES[statusIndex]
}
