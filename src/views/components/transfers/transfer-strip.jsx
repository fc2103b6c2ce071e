import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#views/components/common/app-text.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

import { selectPendingTransfers } from './pending-transfers.js'

/** Each camera's progress for the newest take that is receiving, in one row above the status line. */
export function TransferStrip () {
  const colors = useColors()
  const transfer = useSelector((state) => selectPendingTransfers(state)[0])
  if (!transfer) return null

  return (
    <View style={styles.strip}>
      {transfer.cameras.map(({ deviceId, slot, fraction }) => (
        <View key={deviceId} style={styles.camera}>
          <AppText aria-hidden variant='caption' color='textSecondary' allowFontScaling={false}>{slot}</AppText>
          <ProgressBar
            label={`Take ${transfer.take.number}, camera ${slot}`}
            fraction={fraction}
            color={colors.slotColors[slot - 1]}
            style={styles.bar}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.sm },
  camera: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bar: { flex: 1 }
})
