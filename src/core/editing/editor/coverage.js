// Which cameras have video and audio on each frame of a take.

import { convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'

import { createPlacement } from './clip-placement.js'

// The longest start delay of the opening camera, and the widest spread of the cameras' stops, that are trimmed from the
// take. Filling them from another camera would open or close the video with a few frames of the wrong angle.
const MAX_START_DELAY_US = 1_000_000
const MAX_STOP_SPREAD_US = 125_000

const isUnaligned = ({ clip }) => clip.isAligned === false

/**
 * Returns the ranges of take frames on which at least one camera has video, in order. `placements` holds one clip
 * for each such camera, lowest slot first. `audiblePlacements` are those that have audio there, or all if none has.
 *
 * @returns {{ startFrame: number, endFrame: number, placements: object[], placementsBySlot: object,
 *   audiblePlacements: object[] }[]}
 */
export function buildCoverage ({ clips, fps, frameCount, initialSlot }) {
  const allPlacements = clips
    .map((clip) => createPlacement(clip, fps))
    .sort((left, right) => left.clip.slot - right.clip.slot || left.startFrame - right.startFrame)
  // One phone's clips overlap only if one of them is unaligned, and that one must not hide the other.
  const rankedPlacements =
    [...allPlacements.filter(isUnaligned), ...allPlacements.filter((other) => !isUnaligned(other))]
  const [firstBoundary, lastBoundary] = findUsableRange({ placements: allPlacements, fps, frameCount, initialSlot })
  const clipBoundaries = allPlacements
    .flatMap((placement) => [placement, ...placement.audioGaps])
    .flatMap(({ startFrame, endFrame }) => [startFrame, endFrame])
  const boundaries = [...new Set([firstBoundary, lastBoundary, ...clipBoundaries])]
    .filter((frame) => frame >= firstBoundary && frame <= lastBoundary)
    .sort((left, right) => left - right)

  return boundaries.slice(1).flatMap((endFrame, index) => {
    const placementsBySlot = Object.fromEntries(rankedPlacements
      .filter((placement) => placement.startFrame < endFrame && placement.endFrame >= endFrame)
      .map((placement) => [placement.clip.slot, placement]))
    const placements = Object.values(placementsBySlot)
    const startFrame = boundaries[index]
    const audiblePlacements = listAudiblePlacements(placements, startFrame)
    return placements.length > 0 ? { startFrame, endFrame, placements, placementsBySlot, audiblePlacements } : []
  })
}

function listAudiblePlacements (placements, frame) {
  const audiblePlacements = placements
    .filter(({ audioGaps }) => !audioGaps.some(({ startFrame, endFrame }) => startFrame <= frame && frame < endFrame))
  return audiblePlacements.length > 0 ? audiblePlacements : placements
}

function findUsableRange ({ placements, fps, frameCount, initialSlot }) {
  const openingFrame = placements.find(({ clip }) => clip.slot === initialSlot)?.startFrame ?? 0
  const endFrames = placements.map(({ endFrame }) => Math.min(endFrame, frameCount))
  const minimumEndFrame = Math.max(...endFrames) - convertUsToFrame(MAX_STOP_SPREAD_US, fps)

  return [
    openingFrame <= convertUsToFrame(MAX_START_DELAY_US, fps) ? Math.max(0, openingFrame) : 0,
    Math.min(frameCount, ...endFrames.filter((endFrame) => endFrame >= minimumEndFrame))
  ]
}
