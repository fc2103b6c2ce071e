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
export function buildTimeline ({ id: takeId, clips, fps, frameCount, initialSlot, switches, edits }) {
  const takeSegments = buildSegments({ frameCount, initialSlot, switches, edits })
  const coverage = buildCoverage({ clips, fps, frameCount, initialSlot: takeSegments[0]?.slot })
  const segments = []
  const spans = []
  const removals = []
  let previousEndFrame = 0
  let outputFrame = 0
  let coverageIndex = 0
  let switchCount = 0
  let previousSlot = null

  function addRemoval (endFrame) {
    if (removals.at(-1)?.outputFrame === outputFrame) removals.at(-1).endFrame = endFrame
    else removals.push({ takeId, startFrame: previousEndFrame, endFrame, outputFrame })
  }

  for (const segment of takeSegments) {
    const { slot, startFrame, endFrame } = segment
    if (startFrame > previousEndFrame) addRemoval(startFrame)
    previousEndFrame = endFrame
    const outputStartFrame = outputFrame
    let span = null
    while (coverage[coverageIndex]?.endFrame <= startFrame) coverageIndex++
    for (let index = coverageIndex; index < coverage.length && coverage[index].startFrame < endFrame; index++) {
      span = createSpan(segment, coverage[index], outputFrame)
      spans.push(span)
      outputFrame = span.outputEndFrame
    }
    if (!span) continue
    if (previousSlot !== null && previousSlot !== slot) switchCount++
    previousSlot = slot
    const isWholeSpan = span.startFrame === startFrame && span.endFrame === endFrame
    segments.push(isWholeSpan ? span : { ...segment, outputStartFrame, outputEndFrame: outputFrame })
  }
  if (frameCount > previousEndFrame) addRemoval(frameCount)
  return { takeId, fps, frameCount: outputFrame, switchCount, segments, spans, removals }
}

function createSpan (segment, range, outputStartFrame) {
  const startFrame = segment.startFrame > range.startFrame ? segment.startFrame : range.startFrame
  const endFrame = segment.endFrame < range.endFrame ? segment.endFrame : range.endFrame
  return {
    slot: segment.slot,
    startFrame,
    endFrame,
    outputStartFrame,
    outputEndFrame: outputStartFrame + endFrame - startFrame,
    placements: range.placements,
    audiblePlacements: range.audiblePlacements,
    video: range.placementsBySlot[segment.slot] ?? range.placements[0]
  }
}

/** Returns the segment, span or video item of `ranges` that contains `outputFrame`. */
export const findAtOutputFrame = (ranges, outputFrame) =>
  ranges[findFloorIndex(ranges, 'outputStartFrame', outputFrame)]

/** True if `slot` has video on any output frame from `firstFrame` to `lastFrame`. */
export const hasSlotVideo = ({ spans }, slot, firstFrame, lastFrame) =>
  sliceByRange(spans, 'outputStartFrame', firstFrame, lastFrame)
    .some(({ placements }) => placements.some(({ clip }) => clip.slot === slot))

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
