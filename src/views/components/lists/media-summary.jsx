import { View } from 'react-native'

import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, getCardStyle, SPACING } from '#views/styles/tokens.js'
import { formatDateTime } from '#views/texts/format.js'

/** A take or recording in a list. `action` is a button beside the pressable summary, and `children` go below it. */
export function MediaSummary ({ title, badges, details, createdAt, action, children, ...pressProps }) {
  const styles = useStyles()

  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <AppPressable
          role='button'
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
          {...pressProps}
        >
          <View style={styles.titleRow}>
            <AppText variant='heading'>{title}</AppText>
            {badges.map((badge) => <Badge key={badge.label} {...badge} />)}
          </View>
          <AppText>{details}</AppText>
          <AppText variant='caption' color='textSecondary'>{formatDateTime(createdAt)}</AppText>
        </AppPressable>
        {action}
      </View>
      {children && <View style={styles.footer}>{children}</View>}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  frame: { ...getCardStyle(colors) },
  row: { flexDirection: 'row' },
  summary: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
  pressed: { backgroundColor: colors.surfacePressed },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
  footer: { gap: SPACING.md, padding: SPACING.md, borderTopWidth: BORDER_WIDTH, borderColor: colors.border }
}))
