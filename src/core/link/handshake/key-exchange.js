// Messages 1 to 3, which pairing and reconnecting share. Any failure closes the connection, after telling the peer
// the reason where there are keys to do so. Neither side's role is assumed.

import { concatBytes, decodeUtf8, encodeHex, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { PEER_ROLES } from '#core/foundation/common/roles.js'
import {
  defineArray, defineInteger, defineObject, defineString, parseKnownFields
} from '#core/foundation/common/schema.js'
import { createNoiseHandshake } from '#core/foundation/crypto/noise-handshake.js'

import { deriveDeviceId, METADATA_PROPERTIES, normalizeMetadata } from './device-identity.js'
import {
  decodeRequestFrame, decodeStatusFrame, encodePrologue, encodeRequestFrame, encodeStatusFrame, encodeVersionRange,
  FRAME, readFrameBody
} from './frames.js'
import { createHandshakeError, createProtocolError, parsePeerInput } from './handshake-error.js'
import { negotiateProtocol, PROTOCOL } from './protocol.js'
import { HANDSHAKE_TIMEOUT_MS } from './setup-channel.js'
import { createSetupSession } from './setup-session.js'

/** The longest that a joiner waits for message 2 after the status `queued`. */
export const QUEUE_TIMEOUT_MS = 300_000

const VERSION_SCHEMA = defineInteger(1, 255)
const METADATA_SCHEMA = defineObject({
  ...METADATA_PROPERTIES,
  protocol: defineObject({
    minVersion: VERSION_SCHEMA,
    maxVersion: VERSION_SCHEMA,
    capabilities: defineArray(defineString(64))
  })
})

/** @typedef {{ keyPair: object, name: string, kind: string, role: string, protocol?: object }} Identity */

/**
 * A received message 1, with this side's `protocol` for the answer.
 * @typedef {{ channel, protocol, mode: number, rangeBytes: Uint8Array, noiseMessage: Uint8Array }} Request
 */

function createExchange ({ channel, crypto, identity, protocol, isInitiator, prologue }) {
  const { keyPair, name, kind, role } = identity
  const noise = createNoiseHandshake({ crypto, isInitiator, prologue, staticKeyPair: keyPair })
  let session = null

  return {
    noise,

    sendPayload (type, prefix) {
      const payload = concatBytes(prefix, encodeUtf8(JSON.stringify({ name, kind, role, protocol })))
      channel.sendFrame(concatBytes([type], noise.writeMessage(payload)))
    },

    readPayload (frame, type, prefixByteCount) {
      const { prefix, metadata } = parsePeerInput(`message ${type}`, () => {
        const payload = noise.readMessage(readFrameBody(frame, type))
        const input = JSON.parse(decodeUtf8(payload.subarray(prefixByteCount)))
        const { value, violation } = parseKnownFields(METADATA_SCHEMA, input)
        if (violation) throw new TypeError(violation)
        return { prefix: payload.subarray(0, prefixByteCount), metadata: value }
      })
      const publicKey = noise.getRemoteStaticKey()
      const deviceId = deriveDeviceId(crypto, publicKey)
      const remote = { ...normalizeMetadata(metadata), deviceId, publicKey: encodeHex(publicKey) }
      return { remote, agreement: negotiateProtocol(protocol, metadata.protocol), prefix }
    },

    startSession (remote, agreement) {
      session = createSetupSession({ channel, crypto, noise, isInitiator, localRole: role, remote, agreement })
      if (!PEER_ROLES.includes(remote.role)) throw createHandshakeError('wrong-role', 'the role of the peer is unknown')
      return session
    },

    async closeOnFailure (runSteps) {
      try {
        return await runSteps()
      } catch (error) {
        channel.closeChannel(session?.encodeRejectFrame(error))
        throw error
      }
    }
  }
}

async function receiveResponse ({ channel, protocol, onQueued }) {
  const frame = await channel.receiveFrame()
  if (frame[0] !== FRAME.status) return frame
  const status = decodeStatusFrame(frame, protocol)
  if (status !== 'queued') throw createHandshakeError(status, `responder answered with status ${status}`)
  if (!onQueued) throw createProtocolError('status queued is unexpected')
  onQueued()
  channel.setDeadline(QUEUE_TIMEOUT_MS, 'busy')
  const response = await receiveResponse({ channel, protocol })
  channel.setDeadline(HANDSHAKE_TIMEOUT_MS)
  return response
}

/**
 * A payload is a prefix, then the sender's metadata. `createPrefix(remote)` may throw, which ends the exchange before
 * this device identifies itself. Resolves as `completeSetup(session, remotePrefix)` does.
 */
export function initiateKeyExchange ({
  channel, crypto, identity, mode, hostCode, onQueued, remotePrefixByteCount, createPrefix, completeSetup
}) {
  const { protocol = PROTOCOL } = identity
  const prologue = encodePrologue({ mode, hostCode, rangeBytes: encodeVersionRange(protocol) })
  const exchange = createExchange({ channel, crypto, identity, protocol, isInitiator: true, prologue })

  return exchange.closeOnFailure(async () => {
    const noiseMessage = exchange.noise.writeMessage(new Uint8Array(0))
    channel.sendFrame(encodeRequestFrame({ protocol, mode, noiseMessage }))
    const response = await receiveResponse({ channel, protocol, onQueued })
    const { remote, agreement, prefix } = exchange.readPayload(response, FRAME.message2, remotePrefixByteCount)
    exchange.sendPayload(FRAME.message3, createPrefix(remote))
    return completeSetup(exchange.startSession(remote, agreement), prefix)
  })
}

export function respondToKeyExchange ({
  request: { channel, protocol, mode, rangeBytes, noiseMessage }, crypto, identity, hostCode, localPrefix,
  remotePrefixByteCount, completeSetup
}) {
  const prologue = encodePrologue({ mode, hostCode, rangeBytes })
  const exchange = createExchange({ channel, crypto, identity, protocol, isInitiator: false, prologue })

  return exchange.closeOnFailure(async () => {
    parsePeerInput('message 1', () => {
      exchange.noise.readMessage(noiseMessage)
      exchange.sendPayload(FRAME.message2, localPrefix)
    })
    const frame = await channel.receiveFrame()
    const { remote, agreement, prefix } = exchange.readPayload(frame, FRAME.message3, remotePrefixByteCount)
    return completeSetup(exchange.startSession(remote, agreement), prefix)
  })
}

/** Answers a request with an unauthenticated status, and closes its connection. */
export const refuseRequest = ({ channel, protocol }, status) =>
  channel.closeChannel(encodeStatusFrame(status, protocol))

/** @returns {Promise<Request>} */
export async function receiveRequest (channel, protocol = PROTOCOL) {
  try {
    return { channel, protocol, ...decodeRequestFrame(await channel.receiveFrame(), protocol) }
  } catch (error) {
    if (error.code === 'pairing/version-mismatch') refuseRequest({ channel, protocol }, 'version-mismatch')
    else channel.closeChannel()
    throw error
  }
}
