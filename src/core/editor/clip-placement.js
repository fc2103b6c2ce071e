// Places a clip on the take's frames by its offset and clock skew: takeMs = offsetMs + clipMs * (1 + skewPpm / 1e6).
// A take frame shows the nearest source frame, so no picture is ever more than half a frame out.

import { getFrameRate } from '#core/timecode/frame-rate.js'

/**
 * @typedef {object} Placement
 * @property {object} clip
 * @property {number} offsetFrames The fractional take frame of the clip's first frame.
 * @property {number} timeScale Take time for each unit of clip time.
 * @property {number} sourceFrameCount
 * @property {number} startFrame The first take frame for which the clip has a picture.
 * @property {number} endFrame
 */

/** @returns {Placement} */
export function createPlacement (clip, fps) {
  const { numerator, denominator } = getFrameRate(fps)
  const frameMs = 1000 * denominator / numerator
  const timing = { offsetFrames: clip.offsetMs / frameMs, timeScale: 1 + clip.skewPpm / 1e6 }
  const sourceFrameCount = Math.round(clip.durationMs / frameMs)
  const [startFrame, endFrame] = [0, sourceFrameCount].map((sourceFrame) => findFirstTakeFrame(timing, sourceFrame))
  return { clip, ...timing, sourceFrameCount, startFrame, endFrame }
}

/** Returns the fractional source frame at `takeFrame`. */
export const getSourcePosition = (placement, takeFrame) => (takeFrame - placement.offsetFrames) / placement.timeScale

const getSourceFrame = (placement, takeFrame) => Math.floor(getSourcePosition(placement, takeFrame) + 0.5)

function findFirstTakeFrame (placement, sourceFrame) {
  let takeFrame = Math.floor(placement.offsetFrames + sourceFrame * placement.timeScale) - 1
  while (getSourceFrame(placement, takeFrame) < sourceFrame) takeFrame++
  return takeFrame
}

/**
 * Divides a range of take frames wherever skew reaches half a frame, so that each part is consecutive source frames.
 *
 * @returns {{ startFrame: number, endFrame: number, sourceStartFrame: number }[]}
 */
export function splitAtSkew (placement, startFrame, endFrame) {
  const parts = []
  while (startFrame < endFrame) {
    const sourceStartFrame = getSourceFrame(placement, startFrame)
    const frameOffset = sourceStartFrame - startFrame
    let low = getSourceFrame(placement, endFrame - 1) === endFrame - 1 + frameOffset ? endFrame : startFrame + 1
    let high = endFrame
    while (low < high) {
      const middle = (low + high) >> 1
      if (getSourceFrame(placement, middle) === middle + frameOffset) low = middle + 1
      else high = middle
    }
    parts.push({ startFrame, endFrame: low, sourceStartFrame })
    startFrame = low
  }
  return parts
}
