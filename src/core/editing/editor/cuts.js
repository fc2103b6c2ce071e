// Finds the cuts of a timeline. A cut is the first output frame of any segment but the first.

import { findFloorIndex } from '#core/foundation/common/sorted-search.js'

import { findSpeechOnset } from './speech-onsets.js'
import { findAtOutputFrame } from './timeline.js'

export const findPreviousCut = ({ segments }, frame) => findAtOutputFrame(segments, frame - 1)?.outputStartFrame ?? 0

/** After the last cut, it returns the timeline's `frameCount`. */
export const findNextCut = ({ segments }, frame) => findAtOutputFrame(segments, frame).outputEndFrame

/**
 * Returns `{ frame, minFrame, maxFrame, previousSlot, nextSlot }` for the cut at `frame`. Its bounds leave each
 * neighbour one frame. Returns null if there is no cut, or if a removed part or another take starts there.
 */
export function findMovableCut ({ segments, parts = [] }, frame) {
  const index = findFloorIndex(segments, 'outputStartFrame', frame)
  const [previous, next] = [segments[index - 1], segments[index]]
  if (!previous || next.outputStartFrame !== frame || previous.endFrame !== next.startFrame) return null
  if (parts.some(({ outputStartFrame }) => outputStartFrame === frame)) return null
  return {
    frame,
    minFrame: previous.outputStartFrame + 1,
    maxFrame: next.outputEndFrame - 1,
    previousSlot: previous.slot,
    nextSlot: next.slot
  }
}

/** Returns the nearer movable end of the segment at `frame`, or null. */
export function findNearestMovableCut (timeline, frame) {
  const { outputStartFrame, outputEndFrame } = findAtOutputFrame(timeline.segments, Math.max(0, frame))
  const [startCut, endCut] = [outputStartFrame, outputEndFrame].map((cutFrame) => findMovableCut(timeline, cutFrame))
  return frame - outputStartFrame <= outputEndFrame - frame ? startCut ?? endCut : endCut ?? startCut
}

/** Returns the removed parts that lie just before `frame`, or after it if it is the last. */
export const listRemovalsAtFrame = ({ removals, frameCount }, frame) =>
  removals.filter(({ outputFrame }) => Math.min(outputFrame, frameCount - 1) === frame)

/**
 * Returns the output frame of the start of speech that is nearest to `frame`, on the microphone of the camera that
 * `cut` goes to. Returns null if there is none within `radiusFrames` and the cut's bounds.
 */
export function findSpeechFrame ({ timeline, levels, cut, frame, radiusFrames }) {
  const { startFrame, placements } = findAtOutputFrame(timeline.spans, cut.frame)
  const offset = startFrame - cut.frame
  const clips = placements.map(({ clip }) => clip)
  const takeFrame =
    findSpeechOnset({ levels, clips, fps: timeline.fps, slot: cut.nextSlot, takeFrame: frame + offset, radiusFrames })
  const isInBounds = takeFrame !== null && takeFrame - offset >= cut.minFrame && takeFrame - offset <= cut.maxFrame
  return isInBounds ? takeFrame - offset : null
}
