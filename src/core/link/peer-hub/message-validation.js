// Validates outgoing and incoming messages against the table of types. What a later release adds is no violation:
// an unknown field is stripped, and a message with an unknown type or enum value is marked as unsupported.

import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import {
  ANY_SCHEMA, COUNT_SCHEMA, defineObject, defineString, findSchemaViolation, parseKnownFields, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { createViolationError, MAX_CONTENT_BYTES } from './frame-codec.js'

/**
 * @typedef {object} MessageType
 * @property {'control' | 'audio' | 'preview' | 'file'} channel
 * @property {string[]} [senders] Roles that may send it. Absent only where every role may.
 * @property {string} [capability] The message is sent only if both devices have this capability.
 * @property {object} schema Schema of the body.
 * @property {number} [maxBodyBytes] Of the body as UTF-8 JSON. Defaults to 16 KiB.
 * @property {number} [maxPayloadBytes] Defaults to 0.
 * @property {boolean} [isCommand] Sent with `sendCommand`, on the control channel.
 * @property {object} [resultSchema] Schema of a command's result. Without one the caller gets no result.
 */

const DEFAULT_MAX_BODY_BYTES = 16 * 1024
// The allowance for the envelope's JSON outside its body: `type`, `command` and the keys.
const ENVELOPE_OVERHEAD_BYTES = 256

const ENVELOPE_SCHEMA = defineObject({ type: defineString(64), body: ANY_SCHEMA }, {
  command: defineObject({ senderId: UUID_SCHEMA, number: COUNT_SCHEMA, firstPendingNumber: COUNT_SCHEMA })
})

/** Returns the part of `messageTypes` that a connection with these agreed `capabilities` carries. */
export const selectAgreedTypes = (messageTypes, { capabilities }) =>
  new Map(Object.entries(messageTypes).filter(([, { capability }]) => !capability || capabilities.includes(capability)))

export const canSendType = (messageType, role) => messageType?.senders?.includes(role) ?? true

function findFrameViolation (messageType, { command, envelopeByteCount, payload }) {
  const { isCommand = false, maxBodyBytes = DEFAULT_MAX_BODY_BYTES, maxPayloadBytes = 0 } = messageType
  const payloadBytes = payload?.length ?? 0
  if (isCommand !== (command !== undefined)) return `the envelope does not match isCommand ${isCommand}`
  if (payloadBytes > maxPayloadBytes) return `payload of ${payloadBytes} bytes exceeds ${maxPayloadBytes}`
  const maxEnvelopeBytes = Math.min(maxBodyBytes + ENVELOPE_OVERHEAD_BYTES, MAX_CONTENT_BYTES - payloadBytes)
  if (envelopeByteCount > maxEnvelopeBytes) return `envelope of ${envelopeByteCount} bytes exceeds ${maxEnvelopeBytes}`
  return null
}

/** Returns the message as connections queue it. Throws a TypeError for one that the peer would refuse. */
export function encodeMessage (messageTypes, envelope, payload) {
  const { type, body, command } = envelope
  if (!Object.hasOwn(messageTypes, type)) throw new TypeError(`outgoing message type ${type} is unknown`)
  const messageType = messageTypes[type]
  const envelopeBytes = encodeUtf8(JSON.stringify(envelope))
  const violation = findFrameViolation(messageType, { command, envelopeByteCount: envelopeBytes.length, payload }) ??
    findSchemaViolation(messageType.schema, body)
  if (violation) throw new TypeError(`outgoing message of type ${type} is invalid: ${violation}`)
  const contentBytes = envelopeBytes.length + (payload?.length ?? 0)
  return { type, channel: messageType.channel, envelopeBytes, payload, contentBytes }
}

/**
 * Returns `{ type, command, channel, isSupported, body, payload }`, with no body or payload unless it is supported.
 * Throws `link/protocol-violation` if the message is malformed or a peer in `role` may not send it.
 */
export function parseMessage (agreedTypes, { envelope, envelopeByteCount, payload }, role) {
  const parsedEnvelope = parseKnownFields(ENVELOPE_SCHEMA, envelope)
  if (parsedEnvelope.violation) throw createViolationError(`envelope is invalid: ${parsedEnvelope.violation}`)
  const { type, body, command } = parsedEnvelope.value
  const messageType = agreedTypes.get(type)
  if (!messageType) return { type, command, channel: 'control', isSupported: false }

  const { channel, schema } = messageType
  if (!canSendType(messageType, role)) throw createViolationError(`role ${role} may not send type ${type}`)
  const createError = (violation) => createViolationError(`message of type ${type} is invalid: ${violation}`)
  const frameViolation = findFrameViolation(messageType, { command, envelopeByteCount, payload })
  if (frameViolation) throw createError(frameViolation)
  const { value, violation, isUnknownEnumValue } = parseKnownFields(schema, body)
  if (isUnknownEnumValue) return { type, command, channel, isSupported: false }
  if (violation) throw createError(violation)
  return { type, command, channel, isSupported: true, body: value, payload }
}
