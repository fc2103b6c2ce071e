import { convertToTakeFrame, findAtOutputFrame, findSlotClip } from '#core/editing/editor/timeline.js'
import { getClipThumbnailSource } from '#core/library/thumbnails/thumbnail-sources.js'

/**
 * The thumbnail source of `slot` at the output `frame`, or else of its next video in that segment, or null. Cameras
 * start a few frames apart, so some have no video where the Editor opens.
 */
export function getAngleSource (timeline, slot, frame) {
  const outputFrame = Math.min(frame, timeline.frameCount - 1)
  const { outputEndFrame } = findAtOutputFrame(timeline.segments, outputFrame)
  const clip = findSlotClip(timeline, slot, outputFrame, outputEndFrame - 1)
  return getClipThumbnailSource({ clip, fps: timeline.fps, takeFrame: convertToTakeFrame(timeline, outputFrame) })
}
