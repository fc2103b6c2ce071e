import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { VIDEO_ASPECT_RATIO } from '#core/foundation/services/camera-settings.js'
import { getClipThumbnailSource } from '#core/library/thumbnails/thumbnail-sources.js'
import { Thumbnail } from '#views/components/common/thumbnail.jsx'
import { useColors } from '#views/styles/theme.js'

import { MarkerLabels, RulerLabels, SegmentLabels } from './lane-labels.jsx'
import { layOutBlocks, layOutMarkers, layOutThumbnails, layOutTicks } from './lane-layout.js'
import { formatBlockPath, listSlotPaths, listWaveformPaths } from './lane-paths.js'

const STRIP_HEIGHT = 4
const UNHEARD_OPACITY = 0.3
// The margin of a tile's SVG, in dp. A marker or a notch extends this far past the tile's edge.
const OVERHANG = 6

/**
 * One section of the lane: the ruler, markers, segments and waveforms. The strip under a segment's thumbnails has the
 * colour of the camera that is shown, and its number that of the camera that was chosen.
 */
export const LaneTile = memo(function LaneTile ({ content, index, width, frameWidth }) {
  const { timeline, markers, levels, rows } = content
  const { labelTop, blockTop, blockHeight, height } = rows
  const { slotColors, ...colors } = useColors()
  const tile = { startFrame: index * width / frameWidth, endFrame: (index + 1) * width / frameWidth, frameWidth }
  const blocks = layOutBlocks(timeline.segments, tile)
  const fallbackBlocks = layOutBlocks(timeline.spans, tile).filter(({ range }) => range.video.clip.slot !== range.slot)
  const ticks = layOutTicks(timeline, tile)
  const markerItems = layOutMarkers(markers, tile)
  // `endFrame` is extended, because a removal's notch can be at the end of the timeline.
  const notches = layOutMarkers(timeline.removals, { ...tile, endFrame: tile.endFrame + 0.5 })
  const thumbnailHeight = blockHeight - STRIP_HEIGHT
  const thumbnailSize = { width: Math.round(thumbnailHeight * VIDEO_ASPECT_RATIO), height: thumbnailHeight }
  const stripTop = blockTop + thumbnailHeight
  const formatShapes = (items, top, shape) => items.map(({ left }) => `M${left.toFixed(1)} ${top}${shape}`).join('')
  const filterMarkers = (isTakeStart) => markerItems.filter(({ marker }) => Boolean(marker.isTakeStart) === isTakeStart)
  const strip = { getSlot: ({ video }) => video.clip.slot, top: stripTop, height: STRIP_HEIGHT }

  const backgroundPaths = [
    { fill: colors.textSecondary, d: formatShapes(ticks, 2, 'v12h1v-12z') },
    ...listSlotPaths({ blocks, slotColors, top: blockTop, height: blockHeight }),
    { fill: colors.surface, d: formatBlockPath(fallbackBlocks, stripTop - 1, 1) },
    ...listSlotPaths({ blocks: fallbackBlocks, slotColors, ...strip }),
    ...(levels ? listWaveformPaths({ ...content, tile }) : []).map(({ slot, isHeard, d }) =>
      ({ d, stroke: slotColors[slot - 1], strokeWidth: 1.5, strokeOpacity: isHeard ? 1 : UNHEARD_OPACITY }))
  ]
  const foregroundPaths = [
    { fill: colors.surface, d: formatShapes(notches, blockTop, `m-2 0v${blockHeight}h4v${-blockHeight}z`) },
    { fill: colors.text, d: formatShapes(filterMarkers(true), labelTop, `V${height}h1V${labelTop}z`) },
    { fill: colors.text, d: formatShapes(filterMarkers(false), labelTop + 12, 'l-4 -8h8z') },
    { fill: colors.warning, stroke: colors.surface, d: formatShapes(notches, blockTop + 9, 'l-6 -11h12z') }
  ]

  return (
    // A thumbnail can reach into the next tile, so earlier tiles lie on top.
    <View style={[styles.item, { left: index * width, width, height, zIndex: -index }]}>
      <Drawing paths={backgroundPaths} width={width} height={height} />
      {layOutThumbnails(timeline, blocks, tile, thumbnailSize.width).map(({ clip, takeFrame, ...bounds }, key) => (
        <View key={key} aria-hidden style={[styles.thumbnail, { top: blockTop, ...bounds }]}>
          <Thumbnail source={getClipThumbnailSource({ clip, fps: timeline.fps, takeFrame })} style={thumbnailSize} />
        </View>
      ))}
      <SegmentLabels blocks={blocks} tile={tile} fps={timeline.fps} rows={rows} />
      <Drawing paths={foregroundPaths} width={width} height={height} />
      <RulerLabels ticks={ticks} />
      <MarkerLabels items={markerItems} top={labelTop} />
    </View>
  )
})

function Drawing ({ paths, width, height }) {
  const drawingWidth = width + 2 * OVERHANG

  return paths.some(({ d }) => d !== '') && (
    <View aria-hidden style={styles.drawing}>
      <Svg width={drawingWidth} height={height} viewBox={`${-OVERHANG} 0 ${drawingWidth} ${height}`}>
        {paths.map((path, pathIndex) => path.d !== '' && <Path key={pathIndex} {...path} />)}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  item: { position: 'absolute' },
  drawing: { position: 'absolute', left: -OVERHANG, pointerEvents: 'none' },
  thumbnail: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' }
})
