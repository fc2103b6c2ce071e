// Holds messages to the table of message types, on sending and on receipt.

import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import {
  ANY_SCHEMA, COUNT_SCHEMA, defineObject, defineString, findSchemaViolation, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { MAX_CONTENT_BYTES } from './frame-codec.js'
import { createViolationError } from './link-errors.js'

/**
 * @typedef {object} MessageType
 * @property {'control' | 'audio' | 'preview' | 'file'} channel
 * @property {string[]} [senders] Roles that may send it. Absent only where every role may.
 * @property {object} schema Schema of the body.
 * @property {number} [maxBodyBytes] Of the body as UTF-8 JSON. Defaults to 16 KiB.
 * @property {number} [maxPayloadBytes] Defaults to 0.
 * @property {boolean} [isCommand] Sent with `sendCommand`, on the control channel.
 * @property {object} [resultSchema] Schema of a command's result. Without one the caller gets no result.
 */

const DEFAULT_MAX_BODY_BYTES = 16 * 1024
const ENVELOPE_OVERHEAD_BYTES = 256

const ENVELOPE_SCHEMA = defineObject({ type: defineString(64), body: ANY_SCHEMA }, {
  command: defineObject({ senderId: UUID_SCHEMA, number: COUNT_SCHEMA, firstPendingNumber: COUNT_SCHEMA })
})

function findViolation (messageTypes, { envelope: { type, body, command }, envelopeByteCount, payload }) {
  if (!Object.hasOwn(messageTypes, type)) return 'the type is unknown'
  const { schema, isCommand = false, maxBodyBytes = DEFAULT_MAX_BODY_BYTES, maxPayloadBytes = 0 } = messageTypes[type]
  const payloadBytes = payload?.length ?? 0
  if (isCommand !== (command !== undefined)) return `the envelope does not match isCommand ${isCommand}`
  if (payloadBytes > maxPayloadBytes) return `payload of ${payloadBytes} bytes exceeds ${maxPayloadBytes}`
  const maxEnvelopeBytes = Math.min(maxBodyBytes + ENVELOPE_OVERHEAD_BYTES, MAX_CONTENT_BYTES - payloadBytes)
  if (envelopeByteCount > maxEnvelopeBytes) return `envelope of ${envelopeByteCount} bytes exceeds ${maxEnvelopeBytes}`
  return findSchemaViolation(schema, body)
}

/** Returns the message as connections queue it. Throws a TypeError for one that the peer would refuse. */
export function encodeMessage (messageTypes, envelope, payload) {
  const { type } = envelope
  const envelopeBytes = encodeUtf8(JSON.stringify(envelope))
  const violation = findViolation(messageTypes, { envelope, envelopeByteCount: envelopeBytes.length, payload })
  if (violation) throw new TypeError(`outgoing message of type ${type} is invalid: ${violation}`)
  const contentBytes = envelopeBytes.length + (payload?.length ?? 0)
  return { type, channel: messageTypes[type].channel, envelopeBytes, payload, contentBytes }
}

/** Throws `link/protocol-violation` unless a peer in `role` may send the message in `frame`. */
export function assertValidMessage (messageTypes, frame, role) {
  const envelopeViolation = findSchemaViolation(ENVELOPE_SCHEMA, frame.envelope)
  if (envelopeViolation) throw createViolationError(`envelope is invalid: ${envelopeViolation}`)
  const { type } = frame.envelope
  const violation = findViolation(messageTypes, frame)
  if (violation) throw createViolationError(`message of type ${JSON.stringify(type)} is invalid: ${violation}`)
  const { senders } = messageTypes[type]
  if (senders && !senders.includes(role)) throw createViolationError(`role ${role} may not send type ${type}`)
}
