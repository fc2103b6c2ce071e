// Messages 1 to 3, which pairing and reconnecting share. Any failure closes the connection, after telling the peer
// the reason where there are keys to do so. Neither side's role is assumed.

import { deriveDeviceId, parseDeviceMetadata } from '#core/device/devices/device-identity.js'
import { concatBytes, decodeUtf8, encodeHex, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createNoiseHandshake } from '#core/foundation/crypto/noise-handshake.js'

import {
  decodeRequestFrame, decodeStatusFrame, encodePrologue, encodeRequestFrame, encodeStatusFrame, FRAME, readFrameBody
} from './frames.js'
import { createHandshakeError, createProtocolError, parsePeerInput } from './handshake-error.js'
import { HANDSHAKE_TIMEOUT_MS } from './setup-channel.js'
import { createSetupSession } from './setup-session.js'

export const QUEUE_TIMEOUT_MS = 300_000

/** @typedef {{ keyPair: object, name: string, kind: string, role: string }} Identity */
/** @typedef {{ channel: object, mode: number, noiseMessage: Uint8Array }} Request A received message 1. */

function createExchange ({ channel, crypto, identity, isInitiator, prologue }) {
  const { keyPair, name, kind, role } = identity
  const noise = createNoiseHandshake({ crypto, isInitiator, prologue, staticKeyPair: keyPair })
  let session = null

  return {
    noise,

    sendPayload (type, prefix) {
      const payload = concatBytes(prefix, encodeUtf8(JSON.stringify({ name, kind, role })))
      channel.sendFrame(concatBytes([type], noise.writeMessage(payload)))
    },

    readPayload: (frame, type, prefixByteCount) => parsePeerInput(`message ${type}`, () => {
      const payload = noise.readMessage(readFrameBody(frame, type))
      const metadata = parseDeviceMetadata(JSON.parse(decodeUtf8(payload.subarray(prefixByteCount))))
      const publicKey = noise.getRemoteStaticKey()
      const remote = { ...metadata, deviceId: deriveDeviceId(crypto, publicKey), publicKey: encodeHex(publicKey) }
      return { remote, prefix: payload.subarray(0, prefixByteCount) }
    }),

    startSession (remote) {
      session = createSetupSession({ channel, crypto, noise, isInitiator, localRole: role, remote })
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

async function receiveResponse ({ channel, onQueued }) {
  const frame = await channel.receiveFrame()
  if (frame[0] !== FRAME.status) return frame
  const status = decodeStatusFrame(frame)
  if (status !== 'queued') throw createHandshakeError(status, `responder answered with status ${status}`)
  if (!onQueued) throw createProtocolError('status queued is unexpected')
  onQueued()
  channel.setDeadline(QUEUE_TIMEOUT_MS, 'busy')
  const response = await receiveResponse({ channel })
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
  const prologue = encodePrologue(mode, hostCode)
  const exchange = createExchange({ channel, crypto, identity, isInitiator: true, prologue })

  return exchange.closeOnFailure(async () => {
    channel.sendFrame(encodeRequestFrame(mode, exchange.noise.writeMessage(new Uint8Array(0))))
    const response = await receiveResponse({ channel, onQueued })
    const { remote, prefix } = exchange.readPayload(response, FRAME.message2, remotePrefixByteCount)
    exchange.sendPayload(FRAME.message3, createPrefix(remote))
    return completeSetup(exchange.startSession(remote), prefix)
  })
}

export function respondToKeyExchange ({
  request: { channel, mode, noiseMessage }, crypto, identity, hostCode, localPrefix, remotePrefixByteCount,
  completeSetup
}) {
  const prologue = encodePrologue(mode, hostCode)
  const exchange = createExchange({ channel, crypto, identity, isInitiator: false, prologue })

  return exchange.closeOnFailure(async () => {
    parsePeerInput('message 1', () => {
      exchange.noise.readMessage(noiseMessage)
      exchange.sendPayload(FRAME.message2, localPrefix)
    })
    const { remote, prefix } = exchange.readPayload(await channel.receiveFrame(), FRAME.message3, remotePrefixByteCount)
    return completeSetup(exchange.startSession(remote), prefix)
  })
}

/** Answers a request with an unauthenticated status, and closes its connection. */
export const refuseRequest = ({ channel }, status) => channel.closeChannel(encodeStatusFrame(status))

/** @returns {Promise<Request>} */
export async function receiveRequest (channel) {
  try {
    return { channel, ...decodeRequestFrame(await channel.receiveFrame()) }
  } catch (error) {
    if (error.code === 'pairing/version-mismatch') refuseRequest({ channel }, 'version-mismatch')
    else channel.closeChannel()
    throw error
  }
}
