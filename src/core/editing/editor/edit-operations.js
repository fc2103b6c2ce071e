// Turns a command at the playhead, which is in output frames, into an EditOp in take frames.

import { AppError } from '#core/foundation/common/app-error.js'
import { sliceByRange } from '#core/foundation/common/sorted-search.js'

import { convertToTakeFrame, findAtOutputFrame, hasSlotVideo } from './timeline.js'

/**
 * @typedef {object} EditCommand
 * @property {'reswitch' | 'cut' | 'delete' | 'trimStart' | 'trimEnd'} type A trim keeps the frame at the playhead.
 * @property {number} frame The playhead.
 * @property {number | null} [anchorFrame] With it, `reswitch` and `delete` act on the selected range, which runs from
 *   this frame to the playhead and includes both.
 * @property {number} [slot] For `reswitch`.
 */

const RANGE_BUILDERS = {
  reswitch ({ timeline, segment, frame, selection, slot }) {
    const [firstFrame, lastFrame] = selection ?? [frame, segment.outputEndFrame - 1]
    if (!hasSlotVideo(timeline, slot, firstFrame, lastFrame)) {
      const message = `slot ${slot} has no clip in output frames ${firstFrame} to ${lastFrame}`
      throw new AppError('editor/no-picture', message, { params: { slot } })
    }
    const spans = sliceByRange(timeline.spans, 'outputStartFrame', firstFrame, lastFrame)
    if (spans.every((span) => span.slot === slot)) return null
    return { ...convertToTakeRange(timeline, firstFrame, lastFrame), slot }
  },

  delete ({ timeline, segment, selection }) {
    const [firstFrame, lastFrame] = selection ?? [segment.outputStartFrame, segment.outputEndFrame - 1]
    if (lastFrame - firstFrame + 1 === timeline.frameCount) {
      throw new AppError('editor/empty-edit', `delete would remove all ${timeline.frameCount} output frames`)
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

// At a segment's edge the range takes in that segment's frames without video, so a late proxy reveals no remnant.
function convertToTakeRange (timeline, firstFrame, lastFrame) {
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
export function createEditOperation ({ take, timeline, command: { type, frame, anchorFrame = null, slot } }) {
  for (const value of [frame, anchorFrame ?? frame]) {
    if (Number.isInteger(value) && value >= 0 && value < timeline.frameCount) continue
    throw new RangeError(`output frame ${value} is outside frameCount ${timeline.frameCount}`)
  }
  const selection = anchorFrame === null ? null : [Math.min(frame, anchorFrame), Math.max(frame, anchorFrame)]
  const segment = findAtOutputFrame(timeline.segments, frame)
  const takeFrame = convertToTakeFrame(timeline, frame)
  const range = RANGE_BUILDERS[type]({ take, timeline, segment, frame, takeFrame, selection, slot })
  return range && { type, ...range }
}
