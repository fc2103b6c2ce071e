import { StyleSheet, View } from 'react-native'

import { isSlotPending } from '#core/editing/editor/edit-operations.js'
import { findAtOutputFrame, findSlotClip } from '#core/editing/editor/timeline.js'
import { VIDEO_ASPECT_RATIO } from '#core/foundation/services/camera-settings.js'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { Thumbnail } from '#views/components/common/thumbnail.jsx'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, FONT_FAMILIES, MIN_TARGET_SIZE, PRESSED_OPACITY, SPACING } from '#views/styles/tokens.js'
import { abbreviateName } from '#views/texts/camera-names.js'

import { getAngleSource } from './angle-sources.js'
import { usePlaybackValue, useSampledFrame } from './use-playback.js'

const GAP = SPACING.xs
const NUMBER_WIDTH = 16
const NAME_PADDING = 2
const MAX_ROW_HEIGHTS = { phone: 56, tablet: 136 }
const GRID_ROW_COUNT = 2
const GRID_COLUMN_WIDTH_PERCENT = 24
const TEXT_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.2 }

const divideLength = (length, count) => Math.max(0, Math.floor((length + GAP) / count - GAP))

/**
 * Each camera's frame at the playhead, in one row, or with `isGrid` in two rows that fit the parent's height.
 * The chosen camera is outlined, and one with no video in the rest of that segment is dashed.
 */
export function AngleButtons ({ take, cameras, playback, timeline, isGrid, onSelect }) {
  const styles = useStyles()
  const { slotColors } = useColors()
  const span = usePlaybackValue(playback, ({ frame }) => findAtOutputFrame(timeline.spans, frame))
  const { frame, isSettled } = useSampledFrame(playback)
  const segment = findAtOutputFrame(timeline.segments, span.outputStartFrame)
  const [layout, handleLayout] = useLayoutSize()
  const isTablet = useIsTablet()
  const columnCount = isGrid ? Math.ceil(cameras.length / GRID_ROW_COUNT) : cameras.length
  const width = divideLength(layout.width, columnCount)
  const maxRowHeight = MAX_ROW_HEIGHTS[isTablet ? 'tablet' : 'phone']
  const maxHeight = isGrid ? divideLength(layout.height, GRID_ROW_COUNT) : maxRowHeight
  const height = Math.max(MIN_TARGET_SIZE, Math.min(Math.round(width / VIDEO_ASPECT_RATIO), maxHeight))
  const size = isGrid ? { width, height } : { flex: 1, height }
  const nameOptions = { names: cameras.map(({ name }) => name), width: width - NUMBER_WIDTH - 4 * NAME_PADDING }

  const buttons = cameras.map(({ slot, name }) => {
    const hasVideo = Boolean(findSlotClip(timeline, slot, span.outputStartFrame, segment.outputEndFrame - 1))
    const isPending = !hasVideo && isSlotPending(take, slot, { ...span, endFrame: segment.endFrame })
    const [absenceLabel, absenceText] = isPending ? ['still arriving', 'Arriving'] : ['no picture here', 'None']
    const backgroundColor = slotColors[slot - 1]
    const source = getAngleSource(timeline, slot, frame)
    return (
      <AppPressable
        key={slot}
        role='button'
        aria-label={`Switch to camera ${slot}, ${hasVideo ? name : absenceLabel}`}
        aria-selected={slot === span.slot}
        style={({ pressed }) => [styles.button, size, pressed && styles.pressed]}
        onPress={() => onSelect(slot)}
      >
        {source && (
          <Thumbnail
            source={source}
            size={isTablet ? 'large' : 'small'}
            isExact={isSettled}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.outline, !hasVideo && styles.missing, slot === span.slot && styles.selected]}>
          <AppText {...TEXT_PROPS} color='onSlot' style={[styles.number, { backgroundColor }]}>{slot}</AppText>
          <AppText {...TEXT_PROPS} color={hasVideo ? 'text' : 'textSecondary'} style={styles.name}>
            {hasVideo ? abbreviateName({ name, ...nameOptions }) : absenceText}
          </AppText>
        </View>
      </AppPressable>
    )
  })

  if (!isGrid) return <View style={styles.row} onLayout={handleLayout}>{buttons}</View>
  // The buttons are positioned absolutely, so that their size never adds to the height from which it is computed.
  return (
    <View style={{ width: `${columnCount * GRID_COLUMN_WIDTH_PERCENT}%` }} onLayout={handleLayout}>
      <View style={[StyleSheet.absoluteFill, styles.row, styles.grid]}>{buttons}</View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: GAP },
  grid: { flexWrap: 'wrap', alignContent: 'center' },
  button: { overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  pressed: { opacity: PRESSED_OPACITY },
  outline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border
  },
  missing: { borderStyle: 'dashed', borderColor: colors.textSecondary },
  selected: { padding: 0, borderWidth: 2 * BORDER_WIDTH, borderColor: colors.text },
  number: { flexShrink: 0, width: NUMBER_WIDTH, textAlign: 'center', fontFamily: FONT_FAMILIES.bold },
  name: { flexShrink: 1, paddingHorizontal: NAME_PADDING, backgroundColor: colors.surfaceOverlay }
}))
