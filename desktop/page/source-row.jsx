import { StyleSheet, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { SPACING } from '#views/styles/tokens.js'
import { formatBytes } from '#views/texts/format.js'

import { CompanionAlert } from './companion-alert.jsx'
import { formatProgress, formatSourceStatus } from './group-texts.js'

/** One phone's part of a take. */
export function SourceRow ({ source, onRetry }) {
  const { deviceName, slot, status, problem, receivedBytes, totalBytes } = source
  const hasProgress = status === 'importing' || (receivedBytes > 0 && receivedBytes < totalBytes)

  return (
    <View style={styles.source}>
      <View style={styles.summary}>
        {slot !== null && <SlotChip slot={slot} />}
        <AppText numberOfLines={1} style={styles.name}>{deviceName}</AppText>
        <AppText color='textSecondary'>{formatSourceStatus(source)}</AppText>
      </View>
      {hasProgress && (
        <>
          <ProgressBar label={`Import from ${deviceName}`} fraction={Math.min(1, receivedBytes / (totalBytes || 1))} />
          <AppText variant='caption' color='textSecondary'>
            {formatProgress(`${formatBytes(receivedBytes)} of ${formatBytes(totalBytes)}`, source)}
          </AppText>
        </>
      )}
      {status === 'disconnected' && <CompanionAlert problem={{ code: 'import/disconnected' }} />}
      {problem && (
        <CompanionAlert problem={problem}>
          <Button label='Try again' style={styles.retry} onPress={onRetry} />
        </CompanionAlert>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  source: { gap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  retry: { alignSelf: 'flex-start' }
})
