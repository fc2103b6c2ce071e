// Turns a command at the playhead, which is in output frames, into an EditOp in take frames.

import { AppError } from '#core/foundation/common/app-error.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { sliceByRange } from '#core/foundation/common/sorted-search.js'
import { listPlacedClips } from '#core/library/takes/placed-clips.js'

import { createPlacement } from './clip-placement.js'
import { findMovableCut } from './cuts.js'
import { convertToTakeFrame, findAtOutputFrame, findSlotClip } from './timeline.js'

/**
 * @typedef {object} EditCommand
 * @property {'reswitch' | 'cut' | 'delete' | 'trimStart' | 'trimEnd' | 'moveCut'} type
 * @property {number} frame The playhead. A trim keeps this frame, and `moveCut` moves the cut that is on it.
 * @property {number | null} [anchorFrame] With it, `reswitch` and `delete` act on the selected range, which runs from
 *   this frame to the playhead and includes both.
 * @property {number} [slot] For `reswitch`.
 * @property {number} [offsetFrames] For `moveCut`. Negative is earlier.
 */

/** True if a clip of `slot` that has not arrived may have video in the range of take frames. */
export function isSlotPending (take, slot, { startFrame, endFrame }) {
  return take.cameras.some((camera) => camera.slot === slot && !camera.isClipListFinal) || listPlacedClips(take)
    .filter((clip) => clip.slot === slot && !clip.proxyPath)
    .map((clip) => createPlacement(clip, take.fps))
    .some((placement) => placement.startFrame < endFrame && placement.endFrame > startFrame)
}

const RANGE_BUILDERS = {
  reswitch ({ take, timeline, segment, frame, selection, slot }) {
    const [firstFrame, lastFrame] = selection ?? [frame, segment.outputEndFrame - 1]
    const range = convertToTakeRange(timeline, firstFrame, lastFrame)
    if (!findSlotClip(timeline, slot, firstFrame, lastFrame) && !isSlotPending(take, slot, range)) {
      const message = `slot ${slot} has no clip in output frames ${firstFrame} to ${lastFrame}`
      throw new AppError('editor/no-picture', message, { params: { slot } })
    }
    const spans = sliceByRange(timeline.spans, 'outputStartFrame', firstFrame, lastFrame)
    if (spans.every((span) => span.slot === slot)) return null
    return { ...range, slot }
  },

  moveCut ({ take, timeline, segment, frame, offsetFrames }) {
    const cut = findMovableCut(timeline, frame)
    const targetFrame = cut ? clampValue(frame + offsetFrames, cut.minFrame, cut.maxFrame) : frame
    if (targetFrame === frame) return null
    const replacedCutFrame = segment.startFrame
    if (cut.previousSlot === cut.nextSlot) {
      const takeFrame = convertToTakeFrame(timeline, targetFrame)
      return { type: 'cut', startFrame: takeFrame, endFrame: takeFrame, replacedCutFrame }
    }
    const slot = targetFrame < frame ? cut.nextSlot : cut.previousSlot
    const selection = [Math.min(frame, targetFrame), Math.max(frame, targetFrame) - 1]
    return { type: 'reswitch', ...RANGE_BUILDERS.reswitch({ take, timeline, selection, slot }), replacedCutFrame }
  },

  delete ({ take, timeline, segment, selection }) {
    const [firstFrame, lastFrame] = selection ?? [segment.outputStartFrame, segment.outputEndFrame - 1]
    if (lastFrame - firstFrame + 1 === timeline.frameCount) {
      const message = `delete would remove all ${timeline.frameCount} output frames`
      throw new AppError('editor/empty-edit', message, { params: { number: take.number } })
    }
    return convertToTakeRange(timeline, firstFrame, lastFrame)
  },

  cut: ({ segment, frame, takeFrame }) =>
    frame > segment.outputStartFrame ? { startFrame: takeFrame, endFrame: takeFrame } : null,
  trimStart: ({ frame, takeFrame }) =>
    frame > 0 ? { startFrame: 0, endFrame: takeFrame } : null,
  trimEnd: ({ take, timeline, frame, takeFrame }) =>
    frame < timeline.frameCount - 1 ? { startFrame: takeFrame + 1, endFrame: take.frameCount } : null
}

// Converts an inclusive range of output frames to take frames. At a segment's edge the result includes that segment's
// frames without video, so that the edit also covers a proxy that arrives later.
export function convertToTakeRange (timeline, firstFrame, lastFrame) {
  const first = findAtOutputFrame(timeline.segments, firstFrame)
  const last = findAtOutputFrame(timeline.segments, lastFrame)
  return {
    startFrame: firstFrame === first.outputStartFrame ? first.startFrame : convertToTakeFrame(timeline, firstFrame),
    endFrame: lastFrame === last.outputEndFrame - 1 ? last.endFrame : convertToTakeFrame(timeline, lastFrame) + 1
  }
}

/**
 * Returns the EditOp for `command`, or null if it would change nothing.
 * Throws `editor/no-picture` or `editor/empty-edit`.
 */
export function createEditOperation ({ take, timeline, command }) {
  const { type, frame, anchorFrame = null, offsetFrames } = command
  if (type === 'moveCut' && !Number.isInteger(offsetFrames)) {
    throw new RangeError(`offsetFrames ${offsetFrames} is not an integer`)
  }
  const selection = anchorFrame === null ? null : [Math.min(frame, anchorFrame), Math.max(frame, anchorFrame)]
  const segment = findAtOutputFrame(timeline.segments, frame)
  const takeFrame = convertToTakeFrame(timeline, frame)
  const range = RANGE_BUILDERS[type]({ ...command, take, timeline, segment, takeFrame, selection })
  return range && { type, ...range }
}
