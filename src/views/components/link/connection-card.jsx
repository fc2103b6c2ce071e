import { StyleSheet, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { DeviceCard } from '#views/components/role-screen/device-summary.jsx'
import { SPACING } from '#views/styles/tokens.js'
import { getCapabilityLabel } from '#views/texts/capability-texts.js'
import { ROLE_LABELS } from '#views/texts/device-labels.js'
import { formatBytes, joinDetails } from '#views/texts/format.js'

import { WifiAlert } from './wifi-alert.jsx'

const TRANSPORT_LABELS = { ble: 'Bluetooth', wifi: 'Wi-Fi', usb: 'Cable' }
const QUALITY_LABELS = { good: 'Good', connecting: 'Connecting', poor: 'Poor', lost: 'Lost' }

const formatMilliseconds = (durationUs) => `${Math.max(1, Math.round(durationUs / 1000))} ms`

function listFigures ({ roundTripUs, syncErrorUs, bytesPerSecond }) {
  return [
    ['Round trip', roundTripUs === null ? 'Measuring' : formatMilliseconds(roundTripUs)],
    ['Sync', syncErrorUs === null ? 'Measuring' : `±${formatMilliseconds(syncErrorUs)}`],
    ['Data now', `${formatBytes(bytesPerSecond)}/s`]
  ]
}

/** One entry of `linkStatus.listConnections()`. */
export function ConnectionCard ({ name, role, slot, quality, stats, missingCapabilities, problem }) {
  const detail = joinDetails(!slot && ROLE_LABELS[role], TRANSPORT_LABELS[stats?.transport], QUALITY_LABELS[quality])

  return (
    <View role='group' aria-label={`Connection to ${name}`}>
      <DeviceCard slot={slot} name={name} detail={detail} isWarning={['poor', 'lost'].includes(quality)}>
        {stats && (
          <View>
            {listFigures(stats).map(([label, value]) => (
              <View key={label} accessible style={styles.figure}>
                <AppText variant='caption' color='textSecondary'>{label}</AppText>
                <AppText variant='caption'>{value}</AppText>
              </View>
            ))}
          </View>
        )}
        {missingCapabilities.length > 0 && (
          <AppText variant='caption' color='warning'>
            Its Tallycut needs an update for: {missingCapabilities.map(getCapabilityLabel).join(', ')}.
          </AppText>
        )}
      </DeviceCard>
      {problem && <WifiAlert problem={problem} />}
    </View>
  )
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm }
})
