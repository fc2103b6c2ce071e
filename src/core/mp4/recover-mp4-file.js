// Makes a recording that was cut short playable, by removing what follows its last whole fragment. A fragment is an
// index box (`moov` or `moof`) with its `mdat`, in either order: AVAssetWriter can write an index after its samples.

import { createBoxReader } from './boxes.js'
import { parseFragment, parseVideoTrack } from './video-index.js'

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

/** Returns the playable video as `recoverMp4File` does, without `sizeBytes`, and never changes the file. */
export async function probeMp4File ({ mediaStore, path }) {
  const scan = await scanFragments({ mediaStore, path, sizeBytes: await mediaStore.getSizeBytes(path) ?? 0 })
  return scan.durationTicks === 0 ? null : describeVideo(scan)
}

const describeVideo = ({ track: { timescale, width, height }, durationTicks }) =>
  ({ durationUs: Math.round(durationTicks * 1e6 / timescale), width, height })

async function scanFragments (file) {
  const reader = createBoxReader(file)
  const scan = { track: null, durationTicks: 0, fragmentCount: 0, endOffset: 0 }
  let pendingIndex = null
  let hasSamples = false

  for (let box = await reader.readBox(0); box; box = await reader.readBox(box.endOffset)) {
    hasSamples ||= box.type === 'mdat'
    if (box.type === 'moov' || (box.type === 'moof' && scan.track)) {
      pendingIndex = parseIndex({ box, body: await reader.readBody(box), scan, hasSamples })
      if (!pendingIndex) break
      scan.track = pendingIndex.track
    }
    if (pendingIndex && (pendingIndex.isAfterSamples || box.type === 'mdat')) {
      scan.durationTicks = pendingIndex.totalTicks
      scan.fragmentCount++
      pendingIndex = null
    }
    if (!pendingIndex) scan.endOffset = box.endOffset
  }
  return scan
}

/** Returns null for a malformed index: a pulled drive can leave a box whose length is whole and whose bytes are not. */
function parseIndex ({ box, body, scan, hasSamples }) {
  try {
    if (box.type === 'moov') {
      const track = parseVideoTrack(body)
      return { track, totalTicks: track.durationTicks, isAfterSamples: hasSamples }
    }
    const { track } = scan
    const { durationTicks, isAfterSamples } = parseFragment({ moofBody: body, moofOffset: box.offset, track })
    return { track, totalTicks: scan.durationTicks + durationTicks, isAfterSamples }
  } catch (error) {
    if (error instanceof RangeError) return null
    throw error
  }
}
