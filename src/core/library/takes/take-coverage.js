// How much of a take each camera's clips cover. A camera that has sent all its clips can still cover none of it.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { sumValues } from '#core/foundation/common/numbers.js'

import { listPlayableClips } from './placed-clips.js'
import { getClipEndMs, isCameraComplete } from './take.js'

// The maximum gap at each end of a take for coverage to count as `full`. Cameras never start or stop simultaneously.
const EDGE_TOLERANCE_MS = 1000

/**
 * @typedef {object} Coverage
 * @property {'full' | 'partial' | 'none'} extent
 * @property {number} coveredMs
 * @property {number} durationMs Of the take.
 * @property {{ startMs: number, endMs: number }[]} ranges In take time, ordered and disjoint.
 */

/** @returns {Coverage} */
export function measureCoverage (clips, durationMs) {
  const ranges = []
  for (const clip of [...clips].sort((left, right) => left.offsetMs - right.offsetMs)) {
    const [startMs, endMs] = [Math.max(0, clip.offsetMs), Math.min(durationMs, getClipEndMs(clip))]
    const lastRange = ranges.at(-1)
    if (lastRange && startMs <= lastRange.endMs) lastRange.endMs = Math.max(lastRange.endMs, endMs)
    else if (endMs > startMs) ranges.push({ startMs, endMs })
  }
  const isFull = ranges.some(({ startMs, endMs }) => Math.max(startMs, durationMs - endMs) <= EDGE_TOLERANCE_MS)
  const coveredMs = Math.round(sumValues(ranges, ({ startMs, endMs }) => endMs - startMs))
  return { extent: isFull ? 'full' : ranges.length > 0 ? 'partial' : 'none', coveredMs, durationMs, ranges }
}

/** The Coverage of each slot's playable clips, with its `slot`. `isPending` means that more may still arrive. */
export const listSlotCoverages = weakMapMemoize((take) =>
  [...new Set(take.cameras.map(({ slot }) => slot))].map((slot) => ({
    slot,
    isPending: take.cameras.some((camera) => camera.slot === slot && !isCameraComplete(take, camera)),
    ...measureCoverage(listPlayableClips(take).filter((clip) => clip.slot === slot), take.durationMs)
  })))

export const listCoverageGaps = (take) => listSlotCoverages(take).filter(({ extent }) => extent !== 'full')

/** The gaps of takes that play as one. If there are several takes, each gap has its `takeNumber`. */
export const listJoinedCoverageGaps = (takes) => takes.flatMap((take) =>
  listCoverageGaps(take).map((gap) => takes.length > 1 ? { ...gap, takeNumber: take.number } : gap))

export const hasVideo = (take) => listSlotCoverages(take).some(({ extent }) => extent !== 'none')
