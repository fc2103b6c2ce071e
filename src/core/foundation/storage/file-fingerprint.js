// Identifies a large file by its content without reading all of it, so that a copy is found under any name.

import { encodeHex } from '#core/foundation/common/bytes.js'
import { COUNT_SCHEMA, defineObject, SHA256_SCHEMA } from '#core/foundation/common/schema.js'
import { readExactRange } from '#core/foundation/services/media-store.js'

const SAMPLE_BYTES = 1024 * 1024

export const FINGERPRINT_SCHEMA = defineObject({ sizeBytes: COUNT_SCHEMA, sha256: SHA256_SCHEMA })

/**
 * `sha256` covers the first MiB and then the last, with no byte twice: up to 2 MiB it is the whole file's.
 * `mediaStore` needs only `readRange`.
 *
 * @returns {Promise<{ sizeBytes: number, sha256: string }>}
 */
export async function computeFileFingerprint ({ crypto, mediaStore, path, sizeBytes }) {
  const headBytes = Math.min(SAMPLE_BYTES, sizeBytes)
  const tailBytes = Math.min(SAMPLE_BYTES, sizeBytes - headBytes)
  const hash = crypto.createSha256()
  hash.update(await readExactRange(mediaStore, path, 0, headBytes))
  hash.update(await readExactRange(mediaStore, path, sizeBytes - tailBytes, tailBytes))
  return { sizeBytes, sha256: encodeHex(hash.digest()) }
}
