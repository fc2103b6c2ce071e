// Discovery with validation. An advertisement is an unauthenticated hint, and a malformed one is never reported.

import { METADATA_SCHEMA, parseDeviceMetadata } from '#core/device/devices/device-identity.js'
import {
  BOOLEAN_SCHEMA, defineNullable, defineOpenObject, definePattern, findSchemaViolation, UUID_SCHEMA
} from '#core/foundation/common/schema.js'

// Further properties are allowed, so that a later protocol version is still listed and can be named as the problem.
const ADVERTISEMENT_SCHEMA = defineOpenObject({
  ...METADATA_SCHEMA.entries,
  deviceId: UUID_SCHEMA,
  hostCode: defineNullable(definePattern(/^[0-9]{6}$/)),
  isPairing: BOOLEAN_SCHEMA
})

/** Calls `onDevice({ address, deviceId, name, kind, role, hostCode, isPairing })`. Returns `{ stop }`. */
export const discoverDevices = ({ link, onDevice, onError }) => link.discover({
  onError,
  onPeer ({ address, advertisement }) {
    if (findSchemaViolation(ADVERTISEMENT_SCHEMA, advertisement)) return
    const { deviceId, hostCode, isPairing } = advertisement
    onDevice({ ...parseDeviceMetadata(advertisement), address, deviceId, hostCode, isPairing })
  }
})
