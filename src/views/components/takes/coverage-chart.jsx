import { View } from 'react-native'

import { listSlotCoverages } from '#core/library/takes/take-coverage.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

/** One lane for each camera, filled where its video has arrived. The row's text says the same. */
export function CoverageChart ({ take }) {
  const styles = useStyles()
  const { slotColors } = useColors()
  const getPercent = (takeMs) => `${100 * takeMs / take.durationMs}%`
  const getRangeStyle = (slot, { startMs, endMs }) =>
    ({ left: getPercent(startMs), width: getPercent(endMs - startMs), backgroundColor: slotColors[slot - 1] })

  return (
    <View aria-hidden>
      {listSlotCoverages(take).map(({ slot, ranges }) => (
        <View key={slot} style={styles.lane}>
          <AppText variant='caption' color='textSecondary' maxFontSizeMultiplier={1.2}>{slot}</AppText>
          <View style={styles.track}>
            {ranges.map((range) => <View key={range.startMs} style={[styles.range, getRangeStyle(slot, range)]} />)}
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  lane: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  track: { flex: 1, height: SPACING.sm, backgroundColor: colors.surfacePressed },
  range: { position: 'absolute', top: 0, bottom: 0 }
}))
