import { View } from 'react-native'

import { findAtOutputFrame, hasSlotVideo } from '#core/editing/editor/timeline.js'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, getCardStyle, SPACING } from '#views/styles/tokens.js'
import { abbreviateName } from '#views/texts/camera-names.js'

import { usePlaybackValue } from './use-playback.js'

// A button's gap, padding and swatch.
const NAME_INSET = 3 * SPACING.sm + SPACING.xs

/** The camera chosen at the playhead is outlined, and one with no picture in the rest of that segment is dashed. */
export function AngleButtons ({ cameras, playback, timeline, onSelect }) {
  const styles = useStyles()
  const colors = useColors()
  const span = usePlaybackValue(playback, ({ frame }) => findAtOutputFrame(timeline.spans, frame))
  const lastFrame = findAtOutputFrame(timeline.segments, span.outputStartFrame).outputEndFrame - 1
  const [{ width }, handleLayout] = useLayoutSize()
  const nameOptions = { names: cameras.map(({ name }) => name), width: width / cameras.length - NAME_INSET }

  return (
    <View style={styles.row} onLayout={handleLayout}>
      {cameras.map(({ slot, name }) => {
        const hasVideo = hasSlotVideo(timeline, slot, span.outputStartFrame, lastFrame)
        const color = hasVideo ? 'text' : 'textSecondary'
        return (
          <AppPressable
            key={slot}
            role='button'
            aria-label={`Switch to camera ${slot}, ${hasVideo ? name : 'no picture here'}`}
            aria-selected={slot === span.slot}
            style={({ pressed }) => [
              styles.button,
              !hasVideo && styles.missing,
              slot === span.slot && styles.selected,
              pressed && styles.pressed
            ]}
            onPress={() => onSelect(slot)}
          >
            <AppText variant='title' color={color} maxFontSizeMultiplier={1.2}>{slot}</AppText>
            <View style={styles.caption}>
              <View style={[styles.swatch, { backgroundColor: colors.slotColors[slot - 1] }]} />
              <AppText variant='label' color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
                {hasVideo ? abbreviateName({ name, ...nameOptions }) : 'None'}
              </AppText>
            </View>
          </AppPressable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, alignItems: 'center', padding: SPACING.xs - BORDER_WIDTH, ...getCardStyle(colors) },
  missing: { borderStyle: 'dashed', backgroundColor: colors.surface },
  selected: { padding: SPACING.xs - 2 * BORDER_WIDTH, borderWidth: 2 * BORDER_WIDTH, borderColor: colors.text },
  pressed: { backgroundColor: colors.surfacePressed },
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.sm, height: SPACING.sm },
  name: { flexShrink: 1 }
}))
