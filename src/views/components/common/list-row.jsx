import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'

import { useIsLargeText } from '#views/hooks/use-is-large-text.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { getCardStyle, MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'

import { AppPressable } from './app-pressable.jsx'
import { AppText } from './app-text.jsx'

/**
 * A framed row. With `onPress` it is a button, and shows a chevron unless it has a `trailing` element. Large text takes
 * the row's width, with `leading` above it and `trailing` below.
 */
export function ListRow ({ title, description, leading, trailing, style, onPress, ...viewProps }) {
  const styles = useStyles()
  const colors = useColors()
  const isStacked = useIsLargeText() && Boolean(leading || trailing)
  const hasChevron = onPress && !trailing && !isStacked
  const rowStyle = [styles.row, isStacked && styles.stacked, style]
  const content = (
    <>
      {leading}
      <View style={isStacked ? styles.stackedText : styles.text}>
        <AppText variant='heading'>{title}</AppText>
        {Boolean(description) && <AppText color='textSecondary'>{description}</AppText>}
      </View>
      {hasChevron ? <ChevronRight size={16} color={colors.text} /> : trailing}
    </>
  )

  if (!onPress) return <View style={rowStyle} {...viewProps}>{content}</View>

  return (
    <AppPressable
      role='button'
      onPress={onPress}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
      {...viewProps}
    >
      {content}
    </AppPressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xs,
    ...getCardStyle(colors)
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.sm },
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' }
}))
