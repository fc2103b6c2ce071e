import { View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { getCardStyle, SPACING } from '#views/styles/tokens.js'
import { getCapabilityLabel } from '#views/texts/capability-texts.js'
import { ROLE_LABELS } from '#views/texts/device-labels.js'
import { formatBytes } from '#views/texts/format.js'

import { WifiAlert } from './wifi-alert.jsx'

const TRANSPORT_LABELS = { ble: 'Bluetooth', wifi: 'Wi-Fi', usb: 'Cable' }
const QUALITY_BADGES = {
  good: { label: 'Good' },
  connecting: { label: 'Connecting' },
  poor: { label: 'Poor', tone: 'warning' },
  lost: { label: 'Lost', tone: 'error' }
}

const formatMilliseconds = (durationUs) => `${Math.max(1, Math.round(durationUs / 1000))} ms`

function listFigures ({ transport, roundTripUs, syncErrorUs, bytesPerSecond }) {
  return [
    ['Link', TRANSPORT_LABELS[transport]],
    ['Round trip', roundTripUs === null ? 'Measuring' : formatMilliseconds(roundTripUs)],
    ['Sync', syncErrorUs === null ? 'Measuring' : `±${formatMilliseconds(syncErrorUs)}`],
    ['Data now', `${formatBytes(bytesPerSecond)}/s`]
  ]
}

/** One entry of `linkStatus.listConnections()`. */
export function ConnectionCard ({ name, role, slot, quality, stats, missingCapabilities, problem }) {
  const styles = useStyles()

  return (
    <View role='group' aria-label={`Connection to ${name}`}>
      <View style={styles.card}>
        <View style={styles.header}>
          {slot !== null && <SlotChip slot={slot} />}
          <View style={styles.title}>
            <AppText variant='heading' numberOfLines={2}>{name}</AppText>
            {slot === null && <AppText variant='caption' color='textSecondary'>{ROLE_LABELS[role]}</AppText>}
          </View>
          <Badge {...QUALITY_BADGES[quality]} />
        </View>
        {stats && (
          <View style={styles.figures}>
            {listFigures(stats).map(([label, value]) => (
              <View key={label} accessible style={styles.figure}>
                <AppText variant='label' color='textSecondary'>{label}</AppText>
                <AppText>{value}</AppText>
              </View>
            ))}
          </View>
        )}
        {missingCapabilities.length > 0 && (
          <AppText variant='caption' color='warning'>
            Its Tallycut needs an update for: {missingCapabilities.map(getCapabilityLabel).join(', ')}.
          </AppText>
        )}
      </View>
      {problem && <WifiAlert problem={problem} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.md, ...getCardStyle(colors) },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, flexBasis: 112 }
}))
