import { StyleSheet, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { SPACING } from '#views/styles/tokens.js'
import { formatBytes } from '#views/texts/format.js'

import { CompanionAlert } from './companion-alert.jsx'
import { formatProgress, formatProxyStatus, formatSourceStatus } from './group-texts.js'

function TransferProgress ({ label, transfer, onRetry }) {
  const { status, problem, receivedBytes, totalBytes } = transfer
  const hasProgress = status === 'importing' || (receivedBytes > 0 && receivedBytes < totalBytes)

  return (
    <>
      {hasProgress && (
        <>
          <ProgressBar label={label} fraction={Math.min(1, receivedBytes / (totalBytes || 1))} />
          <AppText variant='caption' color='textSecondary'>
            {formatProgress(`${formatBytes(receivedBytes)} of ${formatBytes(totalBytes)}`, transfer)}
          </AppText>
        </>
      )}
      {status === 'disconnected' && <CompanionAlert problem={{ code: 'import/disconnected' }} />}
      {problem && (
        <CompanionAlert problem={problem}>
          <Button label='Try again' style={styles.retry} onPress={onRetry} />
        </CompanionAlert>
      )}
    </>
  )
}

/** One phone's part of a take. */
export function SourceRow ({ source, onRetry }) {
  const { deviceName, slot, proxy } = source

  return (
    <View style={styles.source}>
      <View style={styles.summary}>
        {slot !== null && <SlotChip slot={slot} />}
        <AppText numberOfLines={1} style={styles.name}>{deviceName}</AppText>
        <View style={styles.statuses}>
          {proxy && <AppText style={styles.status}>{formatProxyStatus(proxy)}</AppText>}
          <AppText color='textSecondary' style={styles.status}>{formatSourceStatus(source)}</AppText>
        </View>
      </View>
      <TransferProgress label={`Import from ${deviceName}`} transfer={source} onRetry={onRetry} />
      {proxy && <TransferProgress label={`1080p copy of ${deviceName}`} transfer={proxy} onRetry={onRetry} />}
    </View>
  )
}

const styles = StyleSheet.create({
  source: { gap: SPACING.sm },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  statuses: { flexShrink: 1, marginLeft: 'auto' },
  status: { textAlign: 'right' },
  retry: { alignSelf: 'flex-start' }
})
