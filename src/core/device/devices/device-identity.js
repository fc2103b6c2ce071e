// What identifies a device: its static key, and the id derived from that key. A name is only a label.

import { decodeHex, encodeHex } from '#core/foundation/common/bytes.js'
import { defineEnum, defineOpenObject, defineString, findSchemaViolation } from '#core/foundation/common/schema.js'
import { normalizeLabel } from '#core/foundation/common/text.js'
import { formatUuid } from '#core/foundation/common/uuid.js'
import { createKeyPair } from '#core/foundation/crypto/noise-handshake.js'
import { PEER_ROLES } from '#core/peers/membership/roles.js'

export const MAX_NAME_LENGTH = 40
export const NAME_SCHEMA = defineString(MAX_NAME_LENGTH)
export const KIND_SCHEMA = defineEnum(['phone', 'tablet', 'watch', 'desktop'])

const SECRET_NAME = 'identity-key'
export const METADATA_SCHEMA = defineOpenObject({ name: NAME_SCHEMA, kind: KIND_SCHEMA, role: defineEnum(PEER_ROLES) })

export const deriveDeviceId = (crypto, publicKey) => formatUuid(crypto.computeSha256(publicKey), 8)

/** Returns `name` as one line of at most MAX_NAME_LENGTH code points. It may be empty. */
export const normalizeName = (name) => normalizeLabel(name, MAX_NAME_LENGTH)

/** Returns the `{ name, kind, role }` that a peer sent, or throws. Other properties are ignored. */
export function parseDeviceMetadata (metadata) {
  const violation = findSchemaViolation(METADATA_SCHEMA, metadata)
  if (violation) throw new TypeError(`metadata: ${violation}`)
  return { name: normalizeName(metadata.name) || metadata.kind, kind: metadata.kind, role: metadata.role }
}

/** Resolves to this device's static key pair, created on first use. A key that cannot be read is never replaced. */
export async function loadIdentityKeyPair ({ secretStore, crypto }) {
  const storedKey = await secretStore.getSecret(SECRET_NAME)
  if (storedKey !== null) return createKeyPair(crypto, decodeHex(storedKey))
  const keyPair = createKeyPair(crypto)
  await secretStore.setSecret(SECRET_NAME, encodeHex(keyPair.privateKey))
  return keyPair
}
