// Finds the takes that a recording overlaps. It began after the Roll of its source take, the one that it was recorded
// for, so normally only later takes can use it too.

import { selectClockEvidence } from '#core/device/clock-evidence/clock-evidence-slice.js'
import { placeClip } from '#core/device/clock-evidence/place-clip.js'
import { findFloorIndex } from '#core/foundation/common/sorted-search.js'
import { getClipEndMs, hasUnalignedStop } from '#core/library/takes/take.js'
import { selectTakesOldestFirst } from '#core/library/takes/takes-slice.js'

// The time after Cut within which a clip's end cannot overlap another take, because frame 0 follows Roll by 500 ms.
const MAX_STOP_DELAY_MS = 400

const getStopMs = (take) => take.isStopped && !take.isStopUnknown && !hasUnalignedStop(take) ? take.durationMs : null

/** `clip` is placed in `take`. True if they share at least one frame. */
export const isClipInTake = (take, clip) =>
  Math.min(getClipEndMs(clip), getStopMs(take) ?? Infinity) - Math.max(clip.offsetMs, 0) >= 1000 / take.fps

/** `clip` is placed in `take`. False for the usual clip, which is known to end at Cut. */
export const canOutlastTake = (take, clip) =>
  clip.isAligned === false || getClipEndMs(clip) > (getStopMs(take) ?? -Infinity) + MAX_STOP_DELAY_MS

/** Without evidence or a common session, only the host's wall clock at each Roll relates two takes. */
function estimatePlacement ({ sourceTake, take, clip }) {
  const startIntervalMs = Date.parse(take.createdAt) - Date.parse(sourceTake.createdAt)
  const intervalMs = Math.max(startIntervalMs, (getStopMs(sourceTake) ?? 0) + MAX_STOP_DELAY_MS)
  return { offsetMs: clip.offsetMs - intervalMs, skewPpm: clip.skewPpm, isAligned: false, errorMs: null }
}

/** Returns null unless evidence or a common session relates the clip's raw times to `take`. */
function placeByRawTimes (state, take, clip) {
  if (!clip.rawTimes || !take.hostClock) return null
  const placement = placeClip({ evidence: selectClockEvidence(state), take, clip })
  return placement.isAligned || clip.rawTimes.sessionId === take.sessionId ? placement : null
}

// An unaligned clip may have been moved into its source take, so the estimate does not start from the stored offset.
const placeInLaterTake = (state, { sourceTake, take, clip }) => placeByRawTimes(state, take, clip) ??
  estimatePlacement({ sourceTake, take, clip: { ...clip, ...placeByRawTimes(state, sourceTake, clip) } })

/**
 * A host that restarts after a disk fault can use a number again, or resume the take before. Such takes roll at the
 * same time as the source take, which only clock evidence can show.
 */
function listConcurrentPlacements (state, { sourceTake, clip }) {
  const takes = selectTakesOldestFirst(state)
  const findIndexAfter = (number) => findFloorIndex(takes, 'number', number) + 1
  const lastNumber = sourceTake.number + (canOutlastTake(sourceTake, clip) ? 0 : 1)
  return takes.slice(findIndexAfter(sourceTake.number - 2), findIndexAfter(lastNumber))
    .filter((take) => take.id !== sourceTake.id)
    .filter((take) => take.number >= sourceTake.number || !take.isStopped || getStopMs(take) !== null)
    .map((take) => ({ take, placement: placeByRawTimes(state, take, clip) }))
    .filter(({ placement }) => placement?.isAligned)
}

/**
 * @param {object} options.sourceTake A Take, or the `{ id, number, createdAt }` of one that is not stored.
 * @param {object} options.clip Placed in `sourceTake`.
 * @returns {{ take: object, placement: object }[]} Each other take that the clip can overlap.
 */
export function listOtherPlacements (state, { sourceTake, clip }) {
  const placements = listConcurrentPlacements(state, { sourceTake, clip })
  if (!canOutlastTake(sourceTake, clip)) return placements
  const takes = selectTakesOldestFirst(state)
  for (let index = findFloorIndex(takes, 'number', sourceTake.number) + 1; index < takes.length; index++) {
    const take = takes[index]
    const placement = placeInLaterTake(state, { sourceTake, take, clip })
    placements.push({ take, placement })
    if (getClipEndMs({ ...clip, ...placement }) <= 0) break
  }
  return placements
}
