// Finds the playable part of an MP4 file without changing it. A fragment is an index box (`moov` or `moof`) with its
// `mdat`, in either order: AVAssetWriter can write an index after its samples.

import { createBoxReader } from './boxes.js'
import { parseFragment, parseVideoTrack } from './video-index.js'

/** Resolves to `{ durationUs, width, height }`, or to null if the file is missing or has no whole fragment. */
export async function probeMp4File ({ mediaStore, path }) {
  const scan = await scanFragments({ mediaStore, path, sizeBytes: await mediaStore.getSizeBytes(path) ?? 0 })
  return scan.durationTicks === 0 ? null : describeVideo(scan)
}

export const describeVideo = ({ track: { timescale, width, height }, durationTicks }) =>
  ({ durationUs: Math.round(durationTicks * 1e6 / timescale), width, height })

/** `endOffset` of the result is the end of the last whole fragment. */
export async function scanFragments (file) {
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
