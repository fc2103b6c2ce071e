import Video from 'lucide-react-native/icons/video'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectRecordingsNewestFirst } from '#core/capture/recordings/recordings-slice.js'
import { selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { selectImportedRecordings } from '#core/library/copies/copy-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { DayList } from '#views/components/lists/day-list.jsx'
import { SelectButton, SelectionBar } from '#views/components/lists/selection-controls.jsx'
import { DeleteRecordingsDialog } from '#views/components/recordings/delete-recordings-dialog.jsx'
import { formatTotalSize } from '#views/components/recordings/recording-description.js'
import { RecordingRow } from '#views/components/recordings/recording-row.jsx'
import { useSelection } from '#views/hooks/use-selection.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatBytes, formatCount } from '#views/texts/format.js'

export function RecordingsPage () {
  const recordings = useSelector(selectRecordingsNewestFirst)
  const importedRecordings = useSelector(selectImportedRecordings)
  const selection = useSelection(useMemo(() => recordings.filter(({ status }) => status !== 'recording'), [recordings]))
  const { toggleItem, stopSelecting } = selection
  const [expandedId, setExpandedId] = useState(null)
  const [deleteScope, setDeleteScope] = useState(null)
  const recordingsToDelete = { selected: selection.selectedItems, imported: importedRecordings }[deleteScope] ?? []
  const requestDeleteSelected = () => setDeleteScope('selected')

  return (
    <Screen
      title='Recordings'
      isScrollable={false}
      headerAction={<SelectButton selection={selection} />}
      footer={selection.isSelecting && <SelectionBar selection={selection} onDelete={requestDeleteSelected} />}
    >
      <DayList
        data={recordings}
        summarizeItems={formatTotalSize}
        renderItem={({ item }) => (
          <RecordingRow
            recording={item}
            isExpanded={item.id === expandedId}
            selectionPosition={selection.getPosition(item.id)}
            onExpand={setExpandedId}
            onToggle={toggleItem}
          />
        )}
        ListHeaderComponent={recordings.length > 0 && (
          <View style={styles.header}>
            <StorageSummary recordings={recordings} />
            {importedRecordings.length > 0 && !selection.isSelecting && (
              <Button
                label={`Delete all imported (${formatTotalSize(importedRecordings)})`}
                onPress={() => setDeleteScope('imported')}
              />
            )}
          </View>
        )}
        ListEmptyComponent={(
          <StatusMessage
            icon={Video}
            title='No recordings yet'
            message='The videos and photos that this device takes as a Camera or Lead are kept here at full quality.'
          />
        )}
      />
      {recordingsToDelete.length > 0 && (
        <DeleteRecordingsDialog
          recordings={recordingsToDelete}
          onDelete={stopSelecting}
          onClose={() => setDeleteScope(null)}
        />
      )}
    </Screen>
  )
}

function StorageSummary ({ recordings }) {
  const freeBytes = useSelector(selectDeviceStatus).freeBytes.internal

  return (
    <AppText>
      {formatCount(recordings.length, 'file')} · {formatTotalSize(recordings)}
      {freeBytes !== null && ` · ${formatBytes(freeBytes)} free`}
    </AppText>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.md }
})
