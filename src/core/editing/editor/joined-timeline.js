// The timelines of a composition's takes, laid end to end. Output frames run through the whole composition, while each
// `startFrame` and `endFrame` stays a frame of its own take.

import { clampValue } from '#core/foundation/common/numbers.js'

import { convertToOutputFrame, convertToTakeFrame, findAtOutputFrame, locateMarkers } from './timeline.js'

/**
 * @typedef {import('./timeline.js').Timeline} Timeline
 * @typedef {{ takeId: string, timeline: Timeline, outputStartFrame: number, outputEndFrame: number }} TimelinePart
 */

/** Each of `timelines` has its `takeId`. @returns {Timeline & { parts: TimelinePart[] }} */
export function joinTimelines (timelines) {
  let frameCount = 0
  const parts = timelines.map((timeline) => {
    const outputStartFrame = frameCount
    frameCount += timeline.frameCount
    return { takeId: timeline.takeId, timeline, outputStartFrame, outputEndFrame: frameCount }
  })
  if (parts.length === 1) return { ...timelines[0], parts }

  const joinRanges = (name) => parts.flatMap(({ timeline, outputStartFrame: offset }) => timeline[name].map((range) =>
    ({ ...range, outputStartFrame: range.outputStartFrame + offset, outputEndFrame: range.outputEndFrame + offset })))
  const segments = joinRanges('segments')
  return {
    fps: timelines[0].fps,
    frameCount,
    switchCount: segments.filter(({ slot }, index) => index > 0 && slot !== segments[index - 1].slot).length,
    segments,
    spans: joinRanges('spans'),
    removals: parts.flatMap(({ timeline, outputStartFrame }) =>
      timeline.removals.map((removal) => ({ ...removal, outputFrame: removal.outputFrame + outputStartFrame }))),
    parts
  }
}

/** Returns `{ takeId, frame, anchorFrame }`, in the take's own output frames, for each take that the selection has. */
export function divideSelection ({ parts, frameCount }, { frame, anchorFrame = null }) {
  const frames = [frame, anchorFrame ?? frame]
  for (const value of frames) {
    if (Number.isInteger(value) && value >= 0 && value < frameCount) continue
    throw new RangeError(`output frame ${value} is outside frameCount ${frameCount}`)
  }
  return parts
    .filter(({ timeline, outputStartFrame, outputEndFrame }) =>
      timeline.frameCount > 0 && outputStartFrame <= Math.max(...frames) && outputEndFrame > Math.min(...frames))
    .map(({ takeId, timeline, outputStartFrame }) => {
      const convertFrame = (value) => clampValue(value - outputStartFrame, 0, timeline.frameCount - 1)
      return {
        takeId, frame: convertFrame(frame), anchorFrame: anchorFrame === null ? null : convertFrame(anchorFrame)
      }
    })
}

const listParts = (timeline) => timeline.parts ?? joinTimelines([timeline]).parts

/**
 * Returns the output frame of `timeline` that shows what `frame` of `previousTimeline` did, or the next that remains.
 */
export function mapOutputFrame (previousTimeline, timeline, frame) {
  const previousPart = findAtOutputFrame(listParts(previousTimeline), frame)
  const part = listParts(timeline).find(({ takeId }) => takeId === previousPart.takeId)
  if (!part) return previousPart.outputStartFrame
  const takeFrame = convertToTakeFrame(previousPart.timeline, frame - previousPart.outputStartFrame)
  return part.outputStartFrame + convertToOutputFrame(part.timeline, takeFrame)
}

/** Returns the markers of `takes` in order, each with its `takeId` and `outputFrame`. */
export const locateJoinedMarkers = ({ parts }, takes) =>
  parts.flatMap(({ takeId, timeline, outputStartFrame }, index) =>
    locateMarkers(timeline, timeline.frameCount > 0 ? takes[index].markers : [])
      .map((marker) => ({ ...marker, takeId, outputFrame: marker.outputFrame + outputStartFrame })))
