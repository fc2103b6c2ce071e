// Finds the playable part of an MP4 file without changing it. A fragment is an index box (`moov` or `moof`) with its
// `mdat`, in either order: AVAssetWriter can write an index after its samples.

import { createBoxReader } from './boxes.js'
import { listTrackRuns } from './track-runs.js'
import { addVideoRun, parseVideoTrack } from './video-index.js'
import { isBoxZeroed } from './zeroed-box.js'

/** Resolves to `{ durationUs, width, height }`, or to null if the file is missing or has no whole fragment. */
export async function probeMp4File ({ mediaStore, path }) {
  const scan = await scanMp4File({ mediaStore, path })
  return scan.video.durationTicks === 0 ? null : describeVideo(scan)
}

/** As `scanFragments`, for the file at its current size. An absent file has no fragments. */
export const scanMp4File = async ({ mediaStore, path }) =>
  scanFragments({ mediaStore, path, sizeBytes: await mediaStore.getSizeBytes(path) ?? 0 })

export const describeVideo = ({ track: { timescale, width, height }, video: { durationTicks } }) =>
  ({ durationUs: Math.round(durationTicks * 1e6 / timescale), width, height })

/**
 * `endOffset` of the result is the end of the last whole fragment. `damagedBox` is the box with a valid header and
 * invalid content that ended the scan, if any.
 */
export async function scanFragments (file) {
  const reader = createBoxReader(file)
  const video = { startTicks: 0, durationTicks: 0, frameCount: 0 }
  const scan = { track: null, video, fragmentCount: 0, endOffset: 0, damagedBox: null }
  let pendingIndex = null
  let samplesBox = null

  for (let box = await reader.readBox(0), nextBox; box; box = nextBox) {
    if (box.type === 'mdat') samplesBox = box
    const isIndex = box.type === 'moov' || (box.type === 'moof' && scan.track !== null)
    const index = isIndex ? parseIndex({ box, body: await reader.readBody(box), scan, samplesBox }) : null
    nextBox = await reader.readBox(box.endOffset)
    if ((isIndex && !index) || (!nextBox && await isBoxZeroed({ reader, box, index, samplesBox, track: scan.track }))) {
      return { ...scan, damagedBox: box }
    }
    pendingIndex = index ?? pendingIndex
    scan.track = index?.track ?? scan.track
    if (pendingIndex && (pendingIndex.isAfterSamples || box.type === 'mdat')) {
      scan.video = pendingIndex.video
      scan.fragmentCount++
      pendingIndex = null
    }
    if (!pendingIndex) scan.endOffset = box.endOffset
  }
  return scan
}

/** Returns null for a malformed index: a pulled drive can leave a box whose length is whole and whose bytes are not. */
function parseIndex ({ box, body, scan, samplesBox }) {
  try {
    if (box.type === 'moov') {
      const { durationTicks, frameCount, ...track } = parseVideoTrack(body)
      return { body, track, video: { startTicks: 0, durationTicks, frameCount }, isAfterSamples: samplesBox !== null }
    }
    const { trackId, defaultsByTrackId } = scan.track
    const runs = listTrackRuns({ moofBody: body, moofOffset: box.offset, defaultsByTrackId })
    const video = runs.filter((run) => run.trackId === trackId).reduce(addVideoRun, scan.video)
    return { body, runs, video, isAfterSamples: runs.some(({ dataOffset }) => dataOffset < box.offset) }
  } catch (error) {
    if (error instanceof RangeError) return null
    throw error
  }
}
