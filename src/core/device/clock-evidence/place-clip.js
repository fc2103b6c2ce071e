// Places a clip in a take, from its raw times and the clock evidence: takeMs = offsetMs + clipMs * (1 + skewPpm / 1e6).
//
// A clip is unaligned if its first-frame time was lost, if its boot never met another phone, or if the host and every
// phone that knew it rebooted and no camera's wall clock agrees with the host's on the length of the gap.

import { clampValue } from '#core/foundation/common/numbers.js'

import { convertToHostClock } from './boot-graph.js'
import { filterAlignedBoots, isBetterEstimate, isFinalEstimate } from './host-clock.js'

/** @typedef {{ offsetMs: number, skewPpm: number, isAligned?: boolean, errorMs?: number | null }} ClipPlacement */

// The minimum interval over which `skewPpm` is measured. Over a shorter one, the errors of its two ends would dominate.
const MIN_SLOPE_DURATION_US = 60e6
// The ranges that the schemas of the catalog and the clip list allow. A placement is clamped to them, so that wrong
// evidence cannot make either invalid.
const MAX_OFFSET_MS = 1e10
const MAX_SKEW_PPM = 10_000

const convertToErrorUs = (errorMs) => typeof errorMs === 'number' ? errorMs * 1000 : null

function measureClip (evidence, { deviceId, rawTimes: { bootId, firstFrameUs }, durationMs }, hostClock) {
  const convertClipUs = (clipUs) =>
    convertToHostClock(evidence, { deviceId, bootId, localUs: firstFrameUs + clipUs }, hostClock)
  const slopeDurationUs = Math.max(durationMs * 1000, MIN_SLOPE_DURATION_US)
  const [start, end, slopeEnd] = [0, durationMs * 1000, slopeDurationUs].map(convertClipUs)
  return start && end && slopeEnd && {
    offsetMs: clampValue(Math.round(start.timeUs) / 1000, -MAX_OFFSET_MS, MAX_OFFSET_MS),
    skewPpm: clampValue(((slopeEnd.timeUs - start.timeUs) / slopeDurationUs - 1) * 1e6, -MAX_SKEW_PPM, MAX_SKEW_PPM),
    errorMs: Math.ceil(Math.sqrt(Math.max(start.variance, end.variance))) / 1000
  }
}

/** One phone records one clip at a time, so an estimate that overlaps one of its aligned clips is too early. */
const skipAlignedClips = (offsetMs, { id, deviceId, durationMs }, { clips = [] }) => clips
  .filter((other) => other.deviceId === deviceId && other.id !== id && other.isAligned)
  .reduce((startMs, other) =>
    startMs + durationMs > other.offsetMs ? Math.max(startMs, other.offsetMs + other.durationMs) : startMs, offsetMs)

/** A wrong wall clock must not move a clip out of the take for which it was recorded. */
function moveIntoTake (estimatedMs, clip, take) {
  const offsetMs = skipAlignedClips(estimatedMs + clip.durationMs <= 0 ? 0 : estimatedMs, clip, take)
  const isAfterStop = take.isStopped && !take.isStopUnknown && offsetMs >= take.durationMs
  return isAfterStop ? Math.max(0, take.durationMs - clip.durationMs) : offsetMs
}

/**
 * A clip without `rawTimes`, or in a take without `hostClock`, keeps its stored placement.
 *
 * @param {object[]} options.evidence The result of `selectClockEvidence`.
 * @param {object} options.take Any Take record of the clip's session.
 * @param {{ deviceId: string, rawTimes?: object, durationMs: number }} options.clip With its stored placement.
 * @param {boolean} [options.isOwnTake] The clip was recorded for `take`.
 * @returns {ClipPlacement}
 */
export function placeClip ({ evidence, take, clip, isOwnTake = false }) {
  const { hostClock } = take
  if (!clip.rawTimes || !hostClock) {
    return { offsetMs: clip.offsetMs, skewPpm: clip.skewPpm, ...clip.isAligned === false && { isAligned: false } }
  }
  const placement = measureClip(evidence, clip, filterAlignedBoots(hostClock))
  if (placement) return { ...placement, isAligned: true }

  // Clips that reach the same unaligned boot of the host still line up with each other, and with its switches.
  const { offsetMs, skewPpm } = measureClip(evidence, clip, hostClock) ?? {
    offsetMs: clampValue((clip.rawTimes.sessionUs - hostClock.sessionUs) / 1000, -MAX_OFFSET_MS, MAX_OFFSET_MS),
    skewPpm: 0
  }
  const takeOffsetMs = isOwnTake ? moveIntoTake(offsetMs, clip, take) : offsetMs
  return { offsetMs: takeOffsetMs, skewPpm, isAligned: false, errorMs: null }
}

/** Returns a better placement than the stored one, or null. So a clip loses nothing when old evidence is discarded. */
export function improvePlacement ({ evidence, take, clip }) {
  const errorUs = convertToErrorUs(clip.errorMs)
  if (!clip.rawTimes || !take.hostClock || isFinalEstimate(errorUs)) return null
  const placement = placeClip({ evidence, take, clip, isOwnTake: !clip.sourceTakeId })
  // An estimate is in session time, which means nothing in another session.
  if (!placement.isAligned && clip.rawTimes.sessionId !== take.sessionId && clip.sourceTakeId) return null
  const hasEstimateMoved = !clip.isAligned && Math.abs(placement.offsetMs - clip.offsetMs) > 1
  return hasEstimateMoved || isBetterEstimate(convertToErrorUs(placement.errorMs), errorUs) ? placement : null
}
