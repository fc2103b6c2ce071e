// The edit as it plays: its segments, less the frames that no camera has, laid end to end as output frames.

import { findFloorIndex, sliceByRange } from '#core/foundation/common/sorted-search.js'
import { convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'

import { buildCoverage } from './coverage.js'
import { buildSegments } from './segments.js'

/**
 * @typedef {object} Timeline
 * @property {string} takeId
 * @property {number} fps
 * @property {number} frameCount Output frames.
 * @property {number} switchCount Changes of chosen slot.
 * @property {Segment[]} segments
 * @property {Span[]} spans The segments, divided wherever a clip starts or ends.
 * @property {{ takeId: string, startFrame: number, endFrame: number, outputFrame: number }[]} removals The ranges of
 *   take frames that edits removed. `outputFrame` follows the range.
 *
 * @typedef {object} Segment
 * @property {number} slot The chosen slot.
 * @property {number} startFrame A take frame, as `endFrame` is.
 * @property {number} endFrame
 * @property {number} outputStartFrame
 * @property {number} outputEndFrame
 *
 * @typedef {Segment & { placements: Placement[], audiblePlacements: Placement[], video: Placement }} Span `video` is
 *   the chosen slot's clip, or else that of the lowest slot that has one.
 * @typedef {import('./clip-placement.js').Placement} Placement
 */

/** `clips` are those whose media is at hand. @returns {Timeline} */
export function buildTimeline (take, takeSegments = buildSegments(take)) {
  const { id: takeId, clips, fps, frameCount } = take
  const coverage = buildCoverage({ clips, fps, frameCount, initialSlot: takeSegments[0]?.slot })
  const spans = []
  const segments = []
  let outputFrame = 0
  let switchCount = -1
  let previousSegment = null

  // This loop runs for every segment after every edit, so it calls nothing that it can avoid.
  for (const range of coverage) {
    const { startFrame: rangeStartFrame, endFrame: rangeEndFrame, placements, audiblePlacements } = range
    const rangeSegments = sliceByRange(takeSegments, 'startFrame', rangeStartFrame, rangeEndFrame - 1)
    for (let index = 0; index < rangeSegments.length; index++) {
      const segment = rangeSegments[index]
      let { slot, startFrame, endFrame } = segment
      const isWhole = startFrame >= rangeStartFrame && endFrame <= rangeEndFrame
      if (!isWhole) {
        startFrame = Math.max(startFrame, rangeStartFrame)
        endFrame = Math.min(endFrame, rangeEndFrame)
        if (startFrame >= endFrame) continue
      }
      const outputStartFrame = outputFrame
      const outputEndFrame = outputFrame += endFrame - startFrame
      const video = range.placementsBySlot[slot] ?? placements[0]
      const span =
        { slot, startFrame, endFrame, outputStartFrame, outputEndFrame, placements, audiblePlacements, video }
      spans.push(span)
      if (segment === previousSegment) segments.at(-1).outputEndFrame = outputEndFrame
      else segments.push(isWhole ? span : { ...segment, outputStartFrame, outputEndFrame })
      if (slot !== previousSegment?.slot) switchCount++
      previousSegment = segment
    }
  }
  const timeline = { takeId, fps, frameCount: outputFrame, switchCount: Math.max(0, switchCount), segments, spans }
  return { ...timeline, removals: listRemovals(timeline, takeSegments, frameCount) }
}

function listRemovals (timeline, takeSegments, takeFrameCount) {
  const removals = []
  let startFrame = 0

  function addRemoval (endFrame) {
    const outputFrame = convertToOutputFrame(timeline, startFrame)
    if (removals.at(-1)?.outputFrame === outputFrame) removals.at(-1).endFrame = endFrame
    else removals.push({ takeId: timeline.takeId, startFrame, endFrame, outputFrame })
  }

  for (let index = 0; index < takeSegments.length; index++) {
    const segment = takeSegments[index]
    if (segment.startFrame > startFrame) addRemoval(segment.startFrame)
    startFrame = segment.endFrame
  }
  if (takeFrameCount > startFrame) addRemoval(takeFrameCount)
  return removals
}

/** Returns the segment, span or video item of `ranges` that contains `outputFrame`. */
export const findAtOutputFrame = (ranges, outputFrame) =>
  ranges[findFloorIndex(ranges, 'outputStartFrame', outputFrame)]

/** Returns the first clip of `slot` with video on any output frame from `firstFrame` to `lastFrame`, or undefined. */
export function findSlotClip ({ spans }, slot, firstFrame, lastFrame) {
  const findPlacement = ({ placements }) => placements.find(({ clip }) => clip.slot === slot)
  const span = sliceByRange(spans, 'outputStartFrame', firstFrame, lastFrame).find(findPlacement)
  return span && findPlacement(span).clip
}

export function convertToTakeFrame ({ spans }, outputFrame) {
  const span = findAtOutputFrame(spans, outputFrame)
  return span.startFrame + outputFrame - span.outputStartFrame
}

/** Returns the output frame of `takeFrame`, or of the next frame that remains. Past the end that is `frameCount`. */
export function convertToOutputFrame ({ spans }, takeFrame) {
  const span = spans[findFloorIndex(spans, 'startFrame', takeFrame)]
  return span ? Math.min(span.outputStartFrame + takeFrame - span.startFrame, span.outputEndFrame) : 0
}

/** Returns `markers` in order, each with its `outputFrame`. One in a removed part sits where that part was. */
export function locateMarkers (timeline, markers) {
  return [...markers].sort((left, right) => left.atMs - right.atMs).map((marker) => {
    const outputFrame = convertToOutputFrame(timeline, convertUsToFrame(marker.atMs * 1000, timeline.fps))
    return { ...marker, outputFrame: Math.min(outputFrame, timeline.frameCount - 1) }
  })
}
