import { StyleSheet, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { useServices } from '#views/hooks/use-runtime.js'
import { useSecondsLeft } from '#views/hooks/use-seconds-left.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatCount } from '#views/texts/format.js'

export function CountdownBar ({ expiresAtUs, durationMs }) {
  const { clock } = useServices()
  const secondsLeft = useSecondsLeft(expiresAtUs, () => clock.getMonotonicUs())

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
