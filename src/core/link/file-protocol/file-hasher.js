// The SHA-256 of a file, fed as its bytes pass. After a restart it first reads the part that was already stored, in
// flat memory and without holding the thread for more than a few milliseconds.

import { encodeHex } from '#core/foundation/common/bytes.js'
import { createTimeSlicer } from '#core/foundation/common/time-slicer.js'
import { readExactRange } from '#core/foundation/services/media-store.js'

const READ_BYTES = 256 * 1024
const YIELD_INTERVAL_US = 6000

export function createFileHasher ({ clock, crypto, mediaStore }) {
  const hash = crypto.createSha256()
  let hashedBytes = 0
  let sha256 = null

  /** Skips the part of `bytes` that is already hashed. `offset` must not be past the hashed length. */
  function hashBlock (offset, bytes) {
    if (offset + bytes.length <= hashedBytes) return
    hash.update(bytes.subarray(hashedBytes - offset))
    hashedBytes = offset + bytes.length
  }

  return {
    hashBlock,
    getSha256: () => (sha256 ??= encodeHex(hash.digest())),

    /** Returns early once `isCancelled()`. */
    async hashStoredBytes ({ path, endOffset, isCancelled }) {
      const yieldThread = createTimeSlicer({ clock, sliceUs: YIELD_INTERVAL_US })
      for (let offset = hashedBytes; offset < endOffset && !isCancelled(); offset += READ_BYTES) {
        hashBlock(offset, await readExactRange(mediaStore, path, offset, Math.min(READ_BYTES, endOffset - offset)))
        await yieldThread()
      }
    }
  }
}
