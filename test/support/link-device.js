// The link's production stack without the app: identity, handshake, encryption, hub and clock sync.

import { createKeyPair } from '#core/foundation/crypto/noise-handshake.js'
import { CLOCK_MESSAGE_TYPES } from '#core/link/clock/clock-message-types.js'
import { createClockSync } from '#core/link/clock/clock-sync.js'
import { FILE_MESSAGE_TYPES } from '#core/link/file-protocol/file-message-types.js'
import { deriveDeviceId } from '#core/link/handshake/device-identity.js'
import { receiveRequest } from '#core/link/handshake/key-exchange.js'
import { acceptReconnect, requestReconnect } from '#core/link/handshake/reconnect-exchange.js'
import { createSetupChannel } from '#core/link/handshake/setup-channel.js'
import { createPeerHub } from '#core/link/peer-hub/peer-hub.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'

/** The result also serves as the options of `createFileSender`, `createFileReceiver` and this function. */
export function createLinkDevice (options) {
  const { clock, crypto, role, keyPair = createKeyPair(crypto), logger = createFakeLogger() } = options
  const messageTypes = { ...CLOCK_MESSAGE_TYPES, ...FILE_MESSAGE_TYPES, ...options.messageTypes }
  const hub = createPeerHub({ clock, crypto, logger, messageTypes, windowAllocator: options.windowAllocator })

  return {
    ...options,
    id: deriveDeviceId(crypto, keyPair.publicKey),
    identity: { keyPair, name: role, kind: 'phone', role },
    keyPair,
    logger,
    hub,
    clockSync: createClockSync({ clock, hub })
  }
}

/** Runs the reconnect handshake. Resolves to the camera's and the host's SecureConnection, not yet attached. */
export async function authenticateConnections ({ camera, host, cameraConnection, hostConnection }) {
  const cameraChannel = createSetupChannel({ connection: cameraConnection, clock: camera.clock })
  const hostChannel = createSetupChannel({ connection: hostConnection, clock: host.clock })
  const isTrusted = () => true
  const admissions = await Promise.all([
    requestReconnect({ ...camera, channel: cameraChannel, deviceId: host.id, isTrusted }),
    receiveRequest(hostChannel).then((request) =>
      acceptReconnect({ ...host, request, isTrusted, registerPeer: () => 2 }))
  ])
  return admissions.map(({ connection }) => connection)
}
