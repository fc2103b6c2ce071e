import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'

import { createStylesHook, useColors } from '#views/styles/theme.js'
import { getCardStyle, MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'

import { AppPressable } from './app-pressable.jsx'
import { AppText } from './app-text.jsx'

/** A framed row. With `onPress` it is a button, and shows a chevron unless it has a `trailing` element. */
export function ListRow ({ title, description, leading, trailing, onPress, ...viewProps }) {
  const styles = useStyles()
  const colors = useColors()
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant='heading'>{title}</AppText>
        {Boolean(description) && <AppText color='textSecondary'>{description}</AppText>}
      </View>
      {trailing || (onPress && <ChevronRight size={16} color={colors.text} />)}
    </>
  )

  if (!onPress) return <View style={styles.row} {...viewProps}>{content}</View>

  return (
    <AppPressable
      role='button'
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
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
    padding: SPACING.md,
    ...getCardStyle(colors)
  },
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1 }
}))
