// Lays out one tile of the angle lane. The work is bounded by the tile's width, not by the number of segments: what
// is narrower than a few points is drawn as part of its neighbour.

import { findAtOutputFrame } from '#core/editing/editor/timeline.js'
import { findFloorIndex } from '#core/foundation/common/sorted-search.js'

const MIN_BLOCK_WIDTH = 2
const MIN_MARKER_SPACING = 8

/**
 * Returns `{ range, left, width, isRangeEnd }` for the segments or spans in `ranges`.
 *
 * @param {{ startFrame: number, endFrame: number, frameWidth: number }} tile Its frames may be fractional.
 */
export function layOutBlocks (ranges, { startFrame, endFrame, frameWidth }) {
  const blocks = []
  const lastFrame = Math.min(endFrame, ranges.at(-1).outputEndFrame)
  for (let frame = startFrame; frame < lastFrame;) {
    const minimumEndFrame = Math.min(lastFrame, frame + MIN_BLOCK_WIDTH / frameWidth)
    const range = findAtOutputFrame(ranges, frame)
    const blockEndFrame = Math.min(lastFrame, Math.max(range.outputEndFrame, minimumEndFrame))
    blocks.push({
      range,
      left: (frame - startFrame) * frameWidth,
      width: (blockEndFrame - frame) * frameWidth,
      isRangeEnd: blockEndFrame === range.outputEndFrame
    })
    frame = blockEndFrame
  }
  return blocks
}

/** Returns `{ marker, left, width }`, where `width` is the space up to the next marker. */
export function layOutMarkers (markers, { startFrame, endFrame, frameWidth }) {
  const items = []
  let index = findFloorIndex(markers, 'outputFrame', Math.ceil(startFrame) - 1) + 1
  while (markers[index]?.outputFrame < endFrame) {
    const marker = markers[index]
    index = findFloorIndex(markers, 'outputFrame', marker.outputFrame + MIN_MARKER_SPACING / frameWidth) + 1
    const width = ((markers[index]?.outputFrame ?? Infinity) - marker.outputFrame) * frameWidth
    items.push({ marker, left: (marker.outputFrame - startFrame) * frameWidth, width })
  }
  return items
}
