import { memo } from 'react'
import { View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'
import { formatTimestamp } from '#views/texts/format.js'

const LEVEL_BADGES = {
  warning: { label: 'Warning', tone: 'warning' },
  error: { label: 'Error', tone: 'error' },
  // Only in entries that an earlier release stored.
  fatal: { label: 'Crash', tone: 'error' }
}

export const LogEntryRow = memo(function LogEntryRow ({ entry: { loggedAt, level, text, repeatCount } }) {
  const styles = useStyles()
  const [message, ...detailLines] = text.split('\n')

  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <AppText variant='caption' color='textSecondary' style={styles.time}>{formatTimestamp(loggedAt)}</AppText>
        {repeatCount > 1 && <Badge label={`${repeatCount} times`} />}
        {level in LEVEL_BADGES && <Badge {...LEVEL_BADGES[level]} />}
      </View>
      <AppText variant='button'>{message}</AppText>
      {detailLines.length > 0 && <AppText variant='caption'>{detailLines.join('\n')}</AppText>}
    </View>
  )
})

const useStyles = createStylesHook((colors) => ({
  row: { gap: SPACING.xs, paddingTop: SPACING.sm, borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  time: { flexGrow: 1 }
}))
