// Makes a recording that was cut short playable, by removing what follows its last whole fragment.

import { describeVideo, scanFragments } from './fragment-scan.js'

// A tail longer than both limits is damage inside the file rather than a cut. It is kept for a repair tool.
const MAX_TAIL_FRAGMENT_COUNT = 10
const MAX_TAIL_BYTES = 64 * 1024 * 1024

/**
 * Idempotent, and leaves a whole file unchanged. Rejects only with the errors of `mediaStore`.
 *
 * @returns {Promise<{ durationUs: number, width: number, height: number, sizeBytes: number } | null>} The playable
 *   video, with its size as displayed. Null if the file is missing or has no whole fragment; it is then left untouched.
 */
export async function recoverMp4File ({ mediaStore, path }) {
  const sizeBytes = await mediaStore.getSizeBytes(path) ?? 0
  const { track, durationTicks, fragmentCount, endOffset } = await scanFragments({ mediaStore, path, sizeBytes })
  if (durationTicks === 0) return null

  const tailBytes = sizeBytes - endOffset
  const maxTailBytes = Math.max(MAX_TAIL_BYTES, MAX_TAIL_FRAGMENT_COUNT * endOffset / fragmentCount)
  const isCut = tailBytes > 0 && tailBytes <= maxTailBytes
  if (isCut) {
    await mediaStore.truncate(path, endOffset)
    await mediaStore.flush(path)
  }
  return { ...describeVideo({ track, durationTicks }), sizeBytes: isCut ? endOffset : sizeBytes }
}
