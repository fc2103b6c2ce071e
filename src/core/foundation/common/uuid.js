// UUIDs. An id that matches UUID_PATTERN is safe as a path segment.

import { encodeHex } from './bytes.js'

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

/** Formats the first 16 bytes as an RFC 9562 UUID: `version` 4 for random bytes, 8 for a hash. */
export function formatUuid (bytes, version) {
  const octets = Uint8Array.from(bytes.subarray(0, 16))
  octets[6] = (octets[6] & 0x0f) | (version << 4)
  octets[8] = (octets[8] & 0x3f) | 0x80
  return encodeHex(octets).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}

export const createUuid = (crypto) => formatUuid(crypto.getRandomBytes(16), 4)
