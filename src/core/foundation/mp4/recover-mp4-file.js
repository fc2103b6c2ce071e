// Makes a recording that was cut short playable, by removing what follows its last whole fragment.

import { describeVideo, scanFragments } from './fragment-scan.js'
import { isAllZero } from './zeroed-box.js'

// The limits of the unreadable tail that is truncated, in mean fragment sizes and in bytes. A tail above both indicates
// corruption inside the file, and is kept for a repair tool.
const MAX_TAIL_FRAGMENT_COUNT = 10
const MAX_TAIL_BYTES = 64 * 1024 * 1024
const PROBE_INTERVAL_BYTES = 1024 * 1024
const PROBE_BYTES = 512

async function hasOnlyZeros ({ mediaStore, path, startOffset, endOffset }) {
  for (let offset = startOffset; offset < endOffset; offset += PROBE_INTERVAL_BYTES) {
    if (!isAllZero(await mediaStore.readRange(path, offset, PROBE_BYTES))) return false
  }
  return true
}

/**
 * Idempotent, and leaves a whole file unchanged. Rejects only with the errors of `mediaStore`.
 *
 * @returns {Promise<{ durationUs: number, width: number, height: number, sizeBytes: number } | null>} The playable
 *   video, with its size as displayed. Null if the file is missing or has no whole fragment; it is then left untouched.
 */
export async function recoverMp4File ({ mediaStore, path }) {
  const sizeBytes = await mediaStore.getSizeBytes(path) ?? 0
  const { track, video, fragmentCount, endOffset, damagedBox } = await scanFragments({ mediaStore, path, sizeBytes })
  if (video.durationTicks === 0) return null

  const tailBytes = sizeBytes - endOffset
  const maxTailBytes = Math.max(MAX_TAIL_BYTES, MAX_TAIL_FRAGMENT_COUNT * endOffset / fragmentCount)
  // Players refuse a file with a damaged box, and a repair tool has no use for the zeros after it.
  const shouldTruncate = tailBytes <= maxTailBytes
    ? tailBytes > 0
    : damagedBox && await hasOnlyZeros({ mediaStore, path, startOffset: damagedBox.endOffset, endOffset: sizeBytes })
  if (shouldTruncate) {
    await mediaStore.truncate(path, endOffset)
    await mediaStore.flush(path)
  }
  return { ...describeVideo({ track, video }), sizeBytes: shouldTruncate ? endOffset : sizeBytes }
}
