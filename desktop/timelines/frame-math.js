// Conversions between the frame rates of a take and of its files.

import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

/** Rounds down, so a converted position or length never leaves the file. */
export function convertFrameCount (frameCount, sourceFps, targetFps) {
  const [source, target] = [sourceFps, targetFps].map(getFrameRate)
  return Math.floor(frameCount * source.denominator * target.numerator / (source.numerator * target.denominator))
}
