// Lays out one tile of the angle lane. The work is bounded by the tile's width, not by the number of segments: what
// is narrower than a few points is drawn as part of its neighbour.

import { convertToTakeFrame, findAtOutputFrame } from '#core/editing/editor/timeline.js'
import { findFloorIndex } from '#core/foundation/common/sorted-search.js'
import { getExactFps } from '#core/foundation/timecode/frame-rate.js'

const MIN_BLOCK_WIDTH = 2
const MIN_MARKER_SPACING = 8
const MIN_THUMBNAIL_BLOCK_WIDTH = 24
const MIN_TICK_SPACING = 64
const TICK_INTERVALS_SECONDS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 18_000]
const PINCH_LAYOUT_RATIO = 1.3
// The width of a tile as a fraction of the lane's width. The playhead's tile and its two neighbours then cover the
// lane, also while a pinch scales them down.
const TILE_WIDTH_FRACTION = 0.58

/**
 * Returns the `tileWidth` and the `frameWidth` at which tiles are drawn, and the `scaleX` that fits them to the lane.
 * A pinch draws them at fixed zoom levels and scales them in between, so most of its frames draw nothing.
 */
export function layOutTiles ({ laneWidth, frameWidth, isZoomed, isPinching }) {
  if (!isZoomed) return { tileWidth: laneWidth, frameWidth, scaleX: 1 }
  // An even width keeps the waveforms' columns evenly spaced across tiles.
  const tileWidth = 2 * Math.ceil(laneWidth * TILE_WIDTH_FRACTION / 2)
  if (!isPinching) return { tileWidth, frameWidth, scaleX: 1 }
  const levelFrameWidth = PINCH_LAYOUT_RATIO ** Math.round(Math.log(frameWidth) / Math.log(PINCH_LAYOUT_RATIO))
  return { tileWidth, frameWidth: levelFrameWidth, scaleX: frameWidth / levelFrameWidth }
}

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

/** Returns `{ second, left }` for each tick of the ruler. */
export function layOutTicks ({ fps, frameCount }, { startFrame, endFrame, frameWidth }) {
  const exactFps = getExactFps(fps)
  const intervalSeconds = TICK_INTERVALS_SECONDS.find((seconds) => seconds * exactFps * frameWidth >= MIN_TICK_SPACING)
  const intervalFrames = intervalSeconds * exactFps
  const endIndex = Math.min(endFrame, frameCount) / intervalFrames
  const ticks = []
  for (let index = Math.ceil(startFrame / intervalFrames); index < endIndex; index++) {
    ticks.push({ second: index * intervalSeconds, left: (index * intervalFrames - startFrame) * frameWidth })
  }
  return ticks
}

/**
 * Returns `{ left, width, clip, takeFrame }` for each thumbnail that starts in the tile. They are spaced from the start
 * of their segment, so one may reach into the next tile.
 */
export function layOutThumbnails (timeline, blocks, { startFrame, endFrame, frameWidth }, thumbnailWidth) {
  const intervalFrames = thumbnailWidth / frameWidth
  const thumbnails = []
  for (const { range: { outputStartFrame, outputEndFrame } } of blocks) {
    if ((outputEndFrame - outputStartFrame) * frameWidth < MIN_THUMBNAIL_BLOCK_WIDTH) continue
    const skippedCount = Math.max(0, Math.ceil((startFrame - outputStartFrame) / intervalFrames))
    let frame = outputStartFrame + skippedCount * intervalFrames
    for (; frame < Math.min(endFrame, outputEndFrame); frame += intervalFrames) {
      const frameCount = Math.min(intervalFrames, outputEndFrame - frame)
      const middleFrame = Math.floor(frame + frameCount / 2)
      thumbnails.push({
        left: (frame - startFrame) * frameWidth,
        // The last point of a segment is the line of its cut.
        width: Math.max(0, Math.min(thumbnailWidth, (outputEndFrame - frame) * frameWidth - 1)),
        clip: findAtOutputFrame(timeline.spans, middleFrame).video.clip,
        takeFrame: convertToTakeFrame(timeline, middleFrame)
      })
    }
  }
  return thumbnails
}

/** The top of each row of the lane, and its `height`. The labels are those of markers and of a project's takes. */
export function layOutRows ({ blockHeight, waveformHeight, hasLabels }) {
  const labelTop = 16
  const blockTop = labelTop + (hasLabels ? 16 : 2)
  const waveformTop = blockTop + blockHeight + 4
  return { labelTop, blockTop, blockHeight, waveformTop, waveformHeight, height: waveformTop + waveformHeight }
}
