// Discovery with validation. An advertisement is an unauthenticated hint. One that is malformed or has an unknown role
// is never reported, and one with another protocol version is, so that screens can say which device to update.

import { PEER_ROLES } from '#core/foundation/common/roles.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, defineEnum, defineNullable, defineObject, definePattern, parseKnownFields, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { METADATA_PROPERTIES, normalizeMetadata } from '#core/link/handshake/device-identity.js'
import { findVersionMismatch } from '#core/link/handshake/protocol.js'

const ADVERTISEMENT_SCHEMA = defineObject({
  ...METADATA_PROPERTIES,
  role: defineEnum(PEER_ROLES),
  deviceId: UUID_SCHEMA,
  hostCode: defineNullable(definePattern(/^[0-9]{6}$/)),
  isPairing: BOOLEAN_SCHEMA
}, { protocolVersion: COUNT_SCHEMA, minProtocolVersion: COUNT_SCHEMA })

/**
 * Calls `onDevice({ address, deviceId, name, kind, role, hostCode, isPairing, versionMismatch })`, where
 * `versionMismatch` is null or `{ isPeerNewer }`. Returns `{ stop }`.
 */
export const discoverDevices = ({ link, protocol, onDevice, onError }) => link.discover({
  onError,
  onPeer ({ address, advertisement }) {
    const { value, violation } = parseKnownFields(ADVERTISEMENT_SCHEMA, advertisement)
    if (violation) return
    const { deviceId, hostCode, isPairing, protocolVersion: maxVersion, minProtocolVersion: minVersion } = value
    const versionMismatch = findVersionMismatch(protocol, { minVersion, maxVersion })
    onDevice({ ...normalizeMetadata(value), address, deviceId, hostCode, isPairing, versionMismatch })
  }
})
