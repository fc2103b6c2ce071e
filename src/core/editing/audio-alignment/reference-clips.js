// Which clips of a take another clip's audio is compared with, best first.

import { getClipEndMs } from '#core/library/takes/take.js'

const computeOverlapMs = (left, right) =>
  Math.min(getClipEndMs(left), getClipEndMs(right)) - Math.max(left.offsetMs, right.offsetMs)

const listOtherCameraClips = (clips, clip) => clips
  .filter((other) => other.proxyPath && other.slot !== clip.slot)
  .sort((left, right) => computeOverlapMs(right, clip) - computeOverlapMs(left, clip))

const hasExactTiming = ({ isAligned, hasBluetoothMic }) => isAligned !== false && !hasBluetoothMic

/** The clips of wired and built-in microphones that the clocks placed beside `clip`. */
export const listDelayReferences = ({ clips }, clip) =>
  listOtherCameraClips(clips, clip).filter((other) => hasExactTiming(other) && computeOverlapMs(other, clip) > 0)

/** Any other camera's clip can serve, but those with exact timing come first. */
export function listSyncReferences (clips, clip) {
  const references = listOtherCameraClips(clips, clip)
  return [...references.filter(hasExactTiming), ...references.filter((other) => !hasExactTiming(other))]
}

/**
 * The Bluetooth clips that have no known delay, and a reference that was not tried yet. An unaligned clip is left out,
 * because the error of its position would count as delay. Accepts an undefined `take`.
 */
export const listUnmeasuredClips = (take) => (take?.clips ?? []).filter((clip) => {
  if (!clip.hasBluetoothMic || !clip.proxyPath || clip.isAligned === false) return false
  const { delayMs = null, referenceCount = 0 } = clip.measuredAudioDelay ?? {}
  return delayMs === null && listDelayReferences(take, clip).length > referenceCount
})
