// The faults of a simulated encoder: `dropping` loses one frame each second, and `stalled` loses all without an error.

import { convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'

export const isFrameLost = (encoderFault, frameIndex, fps) =>
  encoderFault === 'stalled' || (encoderFault === 'dropping' && frameIndex % Math.round(fps) === 0)

/**
 * Returns a recording's `getRecordingProgress`. It follows the phone's clock and not the sensor's output, which a busy
 * machine delays without losing a frame.
 */
export function createProgressReader ({ clock, firstFrameUs, fps, getEncoderFault }) {
  const progress = { lastFrameUs: firstFrameUs, droppedFrameCount: 0 }
  let readAtUs = firstFrameUs

  return function getRecordingProgress () {
    const nowUs = clock.getMonotonicUs()
    const frameCount = convertUsToFrame(nowUs - firstFrameUs, fps) - convertUsToFrame(readAtUs - firstFrameUs, fps)
    const secondCount = Math.floor(nowUs / 1e6) - Math.floor(readAtUs / 1e6)
    if (getEncoderFault() === 'stalled') progress.droppedFrameCount += frameCount
    else progress.lastFrameUs = nowUs
    if (getEncoderFault() === 'dropping') progress.droppedFrameCount += secondCount
    readAtUs = nowUs
    return { ...progress }
  }
}
