import { StyleSheet, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { usePolledValue } from '#views/hooks/use-polled-value.js'
import { useServices } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatCount } from '#views/texts/format.js'

const REFRESH_INTERVAL_MS = 250

export function CountdownBar ({ expiresAtUs, durationMs }) {
  const { clock } = useServices()
  const secondsLeft = usePolledValue(
    () => Math.max(0, Math.ceil((expiresAtUs - clock.getMonotonicUs()) / 1e6)),
    REFRESH_INTERVAL_MS
  )

  return (
    <View style={styles.row}>
      <ProgressBar
        label={`${formatCount(secondsLeft, 'second')} left`}
        fraction={secondsLeft * 1000 / durationMs}
        style={styles.bar}
      />
      <AppText color='textSecondary' aria-hidden>{secondsLeft} s</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 }
})
