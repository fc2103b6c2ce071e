import Bookmark from 'lucide-react-native/icons/bookmark'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { locateJoinedMarkers } from '#core/editing/editor/joined-timeline.js'
import { formatTimecode } from '#core/foundation/timecode/timecode.js'
import { Button } from '#views/components/common/button.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { TextInputDialog } from '#views/components/common/text-input-dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'

const MAX_MARKER_LABEL_LENGTH = 80
// The number of rows at first, and of those that Show more adds. A sheet is not virtualised.
const PAGE_ROW_COUNT = 30

/** Lists the takes' markers. A row moves the playhead to its marker, and the button beside it edits the label. */
export function MarkerSheet ({ takes, timeline, playback, onClose }) {
  const markers = locateJoinedMarkers(timeline, takes)
  const { editor } = useControllers()
  const [editedMarker, setEditedMarker] = useState(null)
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT)

  function seekToMarker (marker) {
    playback.seekToFrame(marker.outputFrame)
    onClose()
  }

  function saveLabel (label) {
    editor.labelMarker(editedMarker.takeId, editedMarker.id, label)
    setEditedMarker(null)
  }

  return (
    <Sheet title='Markers' onClose={onClose}>
      {markers.length === 0 && (
        <StatusMessage icon={Bookmark} message='No markers in this take. Tap Mark while recording to add one.' />
      )}
      {markers.slice(0, rowCount).map((marker, index) => (
        <View key={marker.takeId + marker.id} style={styles.row}>
          <View style={styles.marker}>
            <ListRow
              title={marker.label || `Marker ${index + 1}`}
              description={formatTimecode({ frame: marker.outputFrame, fps: timeline.fps })}
              onPress={() => seekToMarker(marker)}
            />
          </View>
          <Button
            label={`Label marker ${index + 1}`}
            icon={Pencil}
            isIconOnly
            onPress={() => setEditedMarker(marker)}
          />
        </View>
      ))}
      {markers.length > rowCount && <Button label='Show more' onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)} />}
      {editedMarker && (
        <TextInputDialog
          title='Label this marker'
          label='Label'
          initialValue={editedMarker.label}
          maxLength={MAX_MARKER_LABEL_LENGTH}
          onSave={saveLabel}
          onCancel={() => setEditedMarker(null)}
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  marker: { flex: 1 }
})
