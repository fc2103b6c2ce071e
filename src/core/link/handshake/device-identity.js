// What identifies a device: its static key, and the id derived from that key. A name is only a label.

import { decodeHex, encodeHex } from '#core/foundation/common/bytes.js'
import { defineEnum, defineString } from '#core/foundation/common/schema.js'
import { normalizeLabel } from '#core/foundation/common/text.js'
import { formatUuid } from '#core/foundation/common/uuid.js'
import { createKeyPair } from '#core/foundation/crypto/noise-handshake.js'

export const MAX_NAME_LENGTH = 40
export const NAME_SCHEMA = defineString(MAX_NAME_LENGTH)
const KINDS = ['phone', 'tablet', 'watch', 'desktop']
export const KIND_SCHEMA = defineEnum(KINDS)
/** What a peer says about itself. A later release may have a kind or a role that this one does not know. */
export const METADATA_PROPERTIES = { name: NAME_SCHEMA, kind: defineString(32), role: defineString(32) }

const SECRET_NAME = 'identity-key'

export const deriveDeviceId = (crypto, publicKey) => formatUuid(crypto.computeSha256(publicKey), 8)

/** Returns `name` as one line of at most MAX_NAME_LENGTH code points. It may be empty. */
export const normalizeName = (name) => normalizeLabel(name, MAX_NAME_LENGTH)

/** Returns a peer's `{ name, kind, role }` as this device stores and shows it. An unknown kind counts as a phone. */
export function normalizeMetadata ({ name, kind: sentKind, role }) {
  const kind = KINDS.includes(sentKind) ? sentKind : 'phone'
  return { name: normalizeName(name) || kind, kind, role }
}

/** Resolves to this device's static key pair, created on first use. A key that cannot be read is never replaced. */
export async function loadIdentityKeyPair ({ secretStore, crypto }) {
  const storedKey = await secretStore.getSecret(SECRET_NAME)
  if (storedKey !== null) return createKeyPair(crypto, decodeHex(storedKey))
  const keyPair = createKeyPair(crypto)
  await secretStore.setSecret(SECRET_NAME, encodeHex(keyPair.privateKey))
  return keyPair
}
