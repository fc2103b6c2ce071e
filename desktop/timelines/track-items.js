// Divides the ranges of a track into items, each of which plays one file without a jump.

import { getProxyFile, getSourcePosition } from '#core/editing/editor/clip-placement.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { findFloorIndex } from '#core/foundation/common/sorted-search.js'
import { getExactFps } from '#core/foundation/timecode/frame-rate.js'

const ROUNDING_TOLERANCE = 1e-6

/**
 * @typedef {{ path: string, media: object }} MediaFile `path` is absolute, and probe-media.js describes `media`.
 *
 * @typedef {object} Item A range of one file. It ends wherever clock skew reaches half a frame.
 * @property {MediaFile} file
 * @property {object} placement
 * @property {number} startFrame On its track.
 * @property {number} frameCount
 * @property {number} sourceStartFrame From the file's first frame, at the take's rate.
 * @property {number} [gain] On an audio track. 0 where the microphone is unused.
 */

function appendItem (items, item, continuousKeys) {
  const previous = items.at(-1)
  const isContinuation = previous?.file === item.file && previous.gain === item.gain &&
    continuousKeys.every((key) => previous[key] + previous.frameCount === item[key])
  if (isContinuation) previous.frameCount += item.frameCount
  else items.push({ ...item })
}

/** `selectPlacement(range)` gives the clip that the track has in that range, if any. @returns {Item[]} */
export function listItems (ranges, selectPlacement, selectGain) {
  const items = []
  for (const range of ranges) {
    const placement = selectPlacement(range)
    if (!placement) continue
    const { clip, sections } = placement
    const gain = selectGain?.(range)
    const lastEndFrame = Math.min(range.endFrame, placement.endFrame)
    for (let takeFrame = Math.max(range.startFrame, placement.startFrame); takeFrame < lastEndFrame;) {
      const { endFrame, sourceOffset } = sections[findFloorIndex(sections, 'startFrame', takeFrame)]
      const fileRange = getProxyFile(placement, takeFrame)
      const frameCount = Math.min(endFrame, lastEndFrame, fileRange.endFrame) - takeFrame
      appendItem(items, {
        file: fileRange === placement.proxyFiles.at(-1) ? clip : clip.partialProxy,
        placement,
        startFrame: range.outputStartFrame + takeFrame - range.startFrame,
        frameCount,
        sourceStartFrame: takeFrame + sourceOffset - fileRange.sourceStartFrame,
        gain
      }, ['startFrame', 'sourceStartFrame'])
      takeFrame += frameCount
    }
  }
  return items
}

/** Rounding `sourceStartFrame` again would double its error, so each item starts from the exact position. */
function divideAtFileRate (run, fps) {
  const { placement, file: { media } } = run
  const rateRatio = getExactFps(media.fps) / getExactFps(fps)
  // Both are in the file's frames.
  const maxError = Math.max(1, rateRatio) / 2
  const errorPerFrame = rateRatio * (1 - 1 / placement.timeScale)
  const items = []
  for (let startFrame = run.startFrame; startFrame < run.startFrame + run.frameCount;) {
    const position = getSourcePosition(placement, startFrame) * rateRatio
    const lastFileFrame = Math.floor(media.frameCount - rateRatio + ROUNDING_TOLERANCE)
    const fileStartFrame = clampValue(Math.round(position), 0, lastFileFrame)
    const errorMargin = maxError - Math.sign(errorPerFrame) * (fileStartFrame - position)
    const frameCount = Math.max(1, Math.min(
      run.startFrame + run.frameCount - startFrame,
      errorPerFrame === 0 ? Infinity : 1 + Math.floor(errorMargin / Math.abs(errorPerFrame)),
      Math.floor((media.frameCount - fileStartFrame) / rateRatio + ROUNDING_TOLERANCE)
    ))
    items.push({ ...run, startFrame, frameCount, fileStartFrame })
    startFrame += frameCount
  }
  return items
}

/** Returns `items`, which are on take frames, as items with a `fileStartFrame` at their file's own rate. */
export function alignToFileFrames (items, fps) {
  const runs = []
  for (const item of items) {
    appendItem(runs, item, item.file.media.fps === fps ? ['startFrame', 'sourceStartFrame'] : ['startFrame'])
  }
  return runs.flatMap((run) =>
    run.file.media.fps === fps ? { ...run, fileStartFrame: run.sourceStartFrame } : divideAtFileRate(run, fps))
}
