import { View } from 'react-native'

import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'

/** A short status. `tone` is `text`, `warning`, `error` or `tally`. */
export function Badge ({ label, icon: Icon, tone = 'text', style, ...viewProps }) {
  const styles = useStyles()
  const colors = useColors()
  const contentColor = tone === 'tally' ? 'onTally' : tone

  return (
    <View style={[styles.badge, tone === 'tally' && styles.tally, style]} {...viewProps}>
      {Icon && <View><Icon size={12} color={colors[contentColor]} /></View>}
      <AppText
        variant='caption'
        color={contentColor}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  tally: { backgroundColor: colors.tally, borderColor: colors.tally },
  label: { flexShrink: 1 }
}))
