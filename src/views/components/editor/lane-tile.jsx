import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { AppText } from '#views/components/common/app-text.jsx'
import { useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'
import { formatFrameDuration } from '#views/texts/format.js'

import { layOutBlocks, layOutMarkers } from './lane-layout.js'

export const MARKER_ROW_HEIGHT = 16
export const BLOCK_HEIGHT = 48
const TILE_HEIGHT = MARKER_ROW_HEIGHT + BLOCK_HEIGHT
const FALLBACK_STRIP_HEIGHT = 8
const MARKER_RADIUS = 4
const MIN_NUMBER_WIDTH = 12
const MIN_LABEL_WIDTH = 40
const MAX_LABEL_WIDTH = 160

function formatBlockPath (blocks, height) {
  return blocks.map(({ left, width, isRangeEnd }) =>
    `M${left.toFixed(1)} ${TILE_HEIGHT}v${-height}h${(width - (isRangeEnd ? BORDER_WIDTH : 0)).toFixed(1)}v${height}z`
  ).join('')
}

const formatMarkerPath = ({ left }) =>
  `M${left.toFixed(1)} 12l${-MARKER_RADIUS} ${-2 * MARKER_RADIUS}h${2 * MARKER_RADIUS}z`

/** One lane width of segments and markers. A strip under a segment has the colour of its fallback camera. */
export const LaneTile = memo(function LaneTile ({ timeline, markers, index, width, frameWidth }) {
  const colors = useColors()
  const tile = { startFrame: index * width / frameWidth, endFrame: (index + 1) * width / frameWidth, frameWidth }
  const blocks = layOutBlocks(timeline.segments, tile)
  const fallbackBlocks = layOutBlocks(timeline.spans, tile)
    .filter(({ range }) => range.video.clip.slot !== range.slot)
  const markerItems = layOutMarkers(markers, tile)
  const listSlotPaths = (slotBlocks, getSlot, height) => colors.slotColors.map((fill, slotIndex) => ({
    fill,
    d: formatBlockPath(slotBlocks.filter(({ range }) => getSlot(range) === slotIndex + 1), height)
  }))
  const paths = [
    ...listSlotPaths(blocks, (segment) => segment.slot, BLOCK_HEIGHT),
    { fill: colors.surface, d: formatBlockPath(fallbackBlocks, FALLBACK_STRIP_HEIGHT + 2 * BORDER_WIDTH) },
    ...listSlotPaths(fallbackBlocks, (span) => span.video.clip.slot, FALLBACK_STRIP_HEIGHT),
    { fill: colors.text, d: markerItems.map(formatMarkerPath).join('') }
  ]
  const drawingWidth = width + 2 * MARKER_RADIUS

  return (
    <View style={[styles.tile, { left: index * width, width }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={drawingWidth} height={TILE_HEIGHT} viewBox={`${-MARKER_RADIUS} 0 ${drawingWidth} ${TILE_HEIGHT}`}>
          {paths.map((path, pathIndex) => path.d !== '' && <Path key={pathIndex} {...path} />)}
        </Svg>
      </View>
      {blocks.map((block) => block.width >= MIN_NUMBER_WIDTH && (
        <SegmentNumber key={block.left} fps={timeline.fps} {...block} />
      ))}
      {markerItems.map((item) => item.width >= MIN_LABEL_WIDTH && <MarkerLabel key={item.marker.id} {...item} />)}
    </View>
  )
})

function SegmentNumber ({ range: { slot, outputStartFrame, outputEndFrame }, left, width, fps }) {
  const [startText, endText] = [outputStartFrame, outputEndFrame].map((frame) => formatFrameDuration(frame, fps))
  const label = `Camera ${slot}, ${startText} to ${endText}`

  return (
    <View accessible role='img' aria-label={label} style={[styles.block, { left, width }]}>
      <AppText variant='button' color='onSlot' maxFontSizeMultiplier={1.2}>{slot}</AppText>
    </View>
  )
}

function MarkerLabel ({ marker, left, width }) {
  const bounds = { left, width: Math.min(width, MAX_LABEL_WIDTH) }
  return (
    <AppText variant='caption' numberOfLines={1} maxFontSizeMultiplier={1} style={[styles.label, bounds]}>
      {marker.label}
    </AppText>
  )
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', height: TILE_HEIGHT },
  drawing: { position: 'absolute', left: -MARKER_RADIUS },
  block: { position: 'absolute', bottom: 0, height: BLOCK_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', paddingHorizontal: SPACING.sm }
})
