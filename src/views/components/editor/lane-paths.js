// The SVG paths of the lane and the overview. Each colour is one path, however many shapes it has.

import { listAudioSources } from '#core/editing/editor/audio-sources.js'
import { selectPlayableClips } from '#core/editing/editor/editor-selectors.js'
import { findAtOutputFrame } from '#core/editing/editor/timeline.js'

import { layOutBlocks } from './lane-layout.js'

const COLUMN_WIDTH = 2
const MIN_SEPARATED_BLOCK_WIDTH = 4

export const formatBlockPath = (blocks, top, height) => blocks.map(({ left, width, isRangeEnd }) => {
  const gap = isRangeEnd && width >= MIN_SEPARATED_BLOCK_WIDTH ? 1 : 0
  return `M${left.toFixed(1)} ${top}v${height}h${(width - gap).toFixed(1)}v${-height}z`
}).join('')

/** Returns `{ fill, d }` for each slot. `getSlot` receives a block's range. */
export const listSlotPaths = ({ blocks, getSlot = ({ slot }) => slot, slotColors, top, height }) =>
  slotColors.map((fill, index) =>
    ({ fill, d: formatBlockPath(blocks.filter(({ range }) => getSlot(range) === index + 1), top, height) }))

/** Divides a tile's columns into unbroken ranges of take frames in each of which `slot` is either heard or not. */
function listWaveformRanges (blocks, { startFrame, frameWidth }, slot) {
  const ranges = []
  for (const { range: span, left, width, take, heardSlots } of blocks) {
    const originFrame = startFrame + span.startFrame - span.outputStartFrame
    const isHeard = heardSlots.includes(slot)
    const endColumn = Math.round((left + width) / COLUMN_WIDTH)
    const previous = ranges.at(-1)
    // A removed part that is narrower than a column does not divide a range.
    const isContinuation = previous?.take === take && previous.isHeard === isHeard &&
      (originFrame - previous.originFrame) * frameWidth < COLUMN_WIDTH
    if (isContinuation) previous.endColumn = endColumn
    else ranges.push({ take, originFrame, isHeard, startColumn: previous?.endColumn ?? 0, endColumn })
  }
  return ranges.filter(({ startColumn, endColumn }) => endColumn > startColumn)
}

/** Returns `{ slot, isHeard, d }`, twice for each of `slots`: where that microphone is heard, and where it is not. */
export function listWaveformPaths ({ takes, timeline, levels, slots, tile, rows }) {
  const blocks = layOutBlocks(timeline.spans, tile).map((block) => {
    const take = takes[timeline.parts.indexOf(findAtOutputFrame(timeline.parts, block.range.outputStartFrame))]
    const { soundMode, soundCameraSlot, mixLevels } = take
    const audioSettings = { soundMode, soundCameraSlot, mixLevels, clips: selectPlayableClips(take) }
    const heardSlots = listAudioSources(audioSettings, block.range).map(({ placement }) => placement.clip.slot)
    return { ...block, take, heardSlots }
  })
  const rowHeight = rows.waveformHeight / slots.length

  return slots.flatMap((slot, rowIndex) => {
    const middleY = Math.round(rows.waveformTop + (rowIndex + 0.5) * rowHeight)
    const paths = [false, true].map((isHeard) => ({ slot, isHeard, d: '' }))
    for (const { take, originFrame, isHeard, startColumn, endColumn } of listWaveformRanges(blocks, tile, slot)) {
      const [startFrame, endFrame] =
        [startColumn, endColumn].map((column) => originFrame + column * COLUMN_WIDTH / tile.frameWidth)
      const request = { slot, startFrame, endFrame, columnCount: endColumn - startColumn }
      levels.readPeaks({ clips: selectPlayableClips(take), fps: take.fps, ...request }).forEach((peak, index) => {
        const height = Math.max(1, Math.round(peak * (rowHeight - 1)))
        paths[Number(isHeard)].d += `M${(startColumn + index + 0.5) * COLUMN_WIDTH} ${middleY - height / 2}v${height}`
      })
    }
    return paths
  })
}
