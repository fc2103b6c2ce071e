import Video from 'lucide-react-native/icons/video'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectRecordingsNewestFirst } from '#core/capture/recordings/recordings-slice.js'
import { selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { PageList } from '#views/components/lists/page-list.jsx'
import { RecordingRow } from '#views/components/recordings/recording-row.jsx'
import { SPACING } from '#views/styles/tokens.js'
import { formatBytes, formatCount } from '#views/texts/format.js'

export function RecordingsPage () {
  const recordings = useSelector(selectRecordingsNewestFirst)
  const [expandedId, setExpandedId] = useState(null)

  return (
    <Screen title='Recordings' isScrollable={false}>
      <PageList
        data={recordings}
        extraData={expandedId}
        renderItem={({ item }) => (
          <RecordingRow recording={item} isExpanded={item.id === expandedId} onExpand={setExpandedId} />
        )}
        ListHeaderComponent={recordings.length > 0 ? <StorageSummary recordings={recordings} /> : null}
        ListEmptyComponent={(
          <StatusMessage
            icon={Video}
            title='No recordings yet'
            message='The videos and photos that this device takes as a Camera or Lead are kept here at full quality.'
          />
        )}
      />
    </Screen>
  )
}

function StorageSummary ({ recordings }) {
  const freeBytes = useSelector(selectDeviceStatus).freeBytes.internal
  const usedBytes = sumValues(recordings, ({ sizeBytes }) => sizeBytes)

  return (
    <AppText variant='label' color='textSecondary' style={styles.summary}>
      {formatCount(recordings.length, 'file')} · {formatBytes(usedBytes)}
      {freeBytes !== null && ` · ${formatBytes(freeBytes)} free`}
    </AppText>
  )
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.sm }
})
