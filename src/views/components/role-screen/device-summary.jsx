import { useWindowDimensions, View } from 'react-native'

import { clampValue } from '#core/foundation/common/numbers.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { getCardStyle, SPACING } from '#views/styles/tokens.js'

// In dp, at the default text size. It fits the chip and a word of 13 characters.
const MIN_IDENTITY_WIDTH = 144
const MAX_FONT_SCALE = 1.3

/** A device's number, name and `detail`. `action` is beside them, or below them where it would narrow the name. */
export function DeviceSummary ({ slot, name, detail, isWarning, action }) {
  const styles = useStyles()
  const flexBasis = MIN_IDENTITY_WIDTH * clampValue(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE)
  const detailColor = isWarning ? 'warning' : 'textSecondary'

  return (
    <View style={styles.summary}>
      <View style={[styles.identity, { flexBasis }]}>
        {Boolean(slot) && <SlotChip slot={slot} />}
        <View style={styles.texts}>
          <AppText variant='button' numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>{name}</AppText>
          <AppText variant='caption' color={detailColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>{detail}</AppText>
        </View>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  )
}

/** A framed DeviceSummary, above `children`. */
export function DeviceCard ({ children, ...summaryProps }) {
  return <View style={useStyles().card}><DeviceSummary {...summaryProps} />{children}</View>
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.sm, ...getCardStyle(colors) },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  // Its much larger `flexGrow` leaves the action at its own width unless the action has a row to itself.
  identity: { flexGrow: 100, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  action: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' }
}))
