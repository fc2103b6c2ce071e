// Divides the video of a render plan into segments that are copied and segments that are encoded. A copy starts at a
// key frame and has one sample for each frame, so the frames after a cut, a skew step or a dropped frame are encoded up
// to the next key frame.

import { sliceByRange } from '#core/foundation/common/sorted-search.js'

import { convertTicksToFrame, hasSameSize } from './video-sources.js'

// The most video in one job, which is what an interruption repeats.
export const MAX_ENCODED_SECONDS = 20

/**
 * @typedef {object} VideoSegment It has either `items`, or `index` and `startIndex`.
 * @property {number} outputStartFrame
 * @property {number} frameCount
 * @property {import('#core/foundation/services/transcoder.js').VideoItem[]} [items] To encode, from output frame 0.
 * @property {import('#core/foundation/mp4/track-reader.js').SampleIndex} [index] Of the source to copy from.
 * @property {number} [startIndex]
 */

/** Returns `{ startFrame, startIndex, frameCount }` for each key frame, with the frames that can be copied after it. */
function listCopyableGroups ({ startTicks, syncFlags, timescale }, frameRate) {
  const getFrame = (sampleIndex) => convertTicksToFrame(startTicks[sampleIndex], timescale, frameRate)
  const groups = []
  let group = null
  for (let sampleIndex = 0; sampleIndex < syncFlags.length; sampleIndex++) {
    const frame = getFrame(sampleIndex)
    const isShown = getFrame(sampleIndex + 1) > frame
    if (!isShown) group = null
    else if (syncFlags[sampleIndex]) groups.push(group = { startFrame: frame, startIndex: sampleIndex, frameCount: 1 })
    else if (group && frame === group.startFrame + group.frameCount) group.frameCount++
    else group = null
  }
  return groups
}

/** `indexesByPath` has the SampleIndex of each source that matches the output. @returns {VideoSegment[]} */
export function planVideoSegments (video, indexesByPath) {
  const { frameRate } = video
  const maxFrameCount = MAX_ENCODED_SECONDS * Math.round(frameRate.numerator / frameRate.denominator)
  const groupsByPath = new Map([...indexesByPath].map(([path, index]) => [path, listCopyableGroups(index, frameRate)]))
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
    const groups = (hasSameSize(rectangle, video) && groupsByPath.get(path)) || []
    for (const group of sliceByRange(groups, 'startFrame', sourceStartFrame, sourceEndFrame - 1)) {
      if (group.startFrame < sourceStartFrame) continue
      addEncodedFrames(item, item.outputStartFrame + group.startFrame - sourceStartFrame)
      const frameCount = Math.min(group.frameCount, sourceEndFrame - group.startFrame)
      const index = indexesByPath.get(path)
      segments.push({ outputStartFrame: outputFrame, frameCount, index, startIndex: group.startIndex })
      outputFrame += frameCount
    }
    addEncodedFrames(item, item.outputStartFrame + item.frameCount)
  }
  return segments
}
