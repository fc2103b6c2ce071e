// Divides the video of a render plan into segments that are copied and segments that are encoded. A copy starts at a
// key frame and has one sample for each frame, so the frames after a cut, a skew step or a dropped frame are encoded up
// to the next key frame.

import { sliceByRange } from '#core/foundation/common/sorted-search.js'

import { hasSameSize } from './video-sources.js'

// The most video in one job, which is what an interruption repeats.
export const MAX_ENCODED_SECONDS = 20

/**
 * @typedef {object} VideoSegment It has either `items`, or `index` and `startIndex`.
 * @property {number} outputStartFrame
 * @property {number} frameCount
 * @property {import('#core/foundation/services/transcoder.js').VideoItem[]} [items] To encode, from output frame 0.
 * @property {import('#core/foundation/mp4/sample-index.js').SampleIndex} [index] Of the source to copy from.
 * @property {number} [startIndex]
 */

/** `sourcesByPath` is the result of `scanVideoSources`. @returns {VideoSegment[]} */
export function planVideoSegments (video, sourcesByPath) {
  const { frameRate } = video
  const maxFrameCount = MAX_ENCODED_SECONDS * Math.round(frameRate.numerator / frameRate.denominator)
  const segments = []
  let outputFrame = 0

  function addEncodedFrames (item, outputEndFrame) {
    while (outputFrame < outputEndFrame) {
      const frameCount = Math.min(outputEndFrame - outputFrame, maxFrameCount)
      let segment = segments.at(-1)
      if (!segment?.items || segment.frameCount + frameCount > maxFrameCount) {
        segments.push(segment = { outputStartFrame: outputFrame, frameCount: 0, items: [] })
      }
      const sourceStartFrame = item.sourceStartFrame + outputFrame - item.outputStartFrame
      segment.items.push({ ...item, outputStartFrame: segment.frameCount, sourceStartFrame, frameCount })
      segment.frameCount += frameCount
      outputFrame += frameCount
    }
  }

  for (const item of video.items) {
    const { path, sourceStartFrame, rectangle } = item
    const sourceEndFrame = sourceStartFrame + item.frameCount
    const { index, copyableRuns = [] } = (hasSameSize(rectangle, video) && sourcesByPath.get(path)) || {}
    for (const run of sliceByRange(copyableRuns, 'startFrame', sourceStartFrame, sourceEndFrame - 1)) {
      if (run.startFrame < sourceStartFrame) continue
      addEncodedFrames(item, item.outputStartFrame + run.startFrame - sourceStartFrame)
      const frameCount = Math.min(run.frameCount, sourceEndFrame - run.startFrame)
      segments.push({ outputStartFrame: outputFrame, frameCount, index, startIndex: run.startIndex })
      outputFrame += frameCount
    }
    addEncodedFrames(item, item.outputStartFrame + item.frameCount)
  }
  return segments
}
