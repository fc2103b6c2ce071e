import Bookmark from 'lucide-react-native/icons/bookmark'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'

import { locateJoinedMarkers } from '#core/editing/editor/joined-timeline.js'
import { formatTimecode } from '#core/foundation/timecode/timecode.js'
import { Button } from '#views/components/common/button.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { TextInputDialog } from '#views/components/common/text-input-dialog.jsx'
import { MediaSummary } from '#views/components/lists/media-summary.jsx'
import { PagedRows } from '#views/components/lists/paged-rows.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

const MAX_MARKER_LABEL_LENGTH = 80
const PAGE_ROW_COUNT = 30

/** Lists the takes' markers. A row moves the playhead to its marker, and the button beside it edits the label. */
export function MarkerSheet ({ takes, timeline, playback, onClose }) {
  const markers = locateJoinedMarkers(timeline, takes)
  const { editor } = useControllers()
  const [editedMarker, setEditedMarker] = useState(null)

  function seekToMarker (marker) {
    playback.seekToFrame(marker.outputFrame)
    onClose()
  }

  function saveLabel (label) {
    editor.labelMarker(editedMarker.takeId, editedMarker.id, label)
    setEditedMarker(null)
  }

  const renderMarker = (marker, index) => (
    <MediaSummary
      key={marker.takeId + marker.id}
      title={marker.label || `Marker ${index + 1}`}
      lines={[{ text: formatTimecode({ frame: marker.outputFrame, fps: timeline.fps }) }]}
      action={(
        <Button
          label={`Label marker ${index + 1}`}
          icon={Pencil}
          variant='plain'
          isIconOnly
          onPress={() => setEditedMarker(marker)}
        />
      )}
      onPress={() => seekToMarker(marker)}
    />
  )

  return (
    <Sheet title='Markers' onClose={onClose}>
      {markers.length === 0 && (
        <StatusMessage icon={Bookmark} message='No markers in this take. Tap Mark while recording to add one.' />
      )}
      <PagedRows items={markers} pageCount={PAGE_ROW_COUNT} renderItem={renderMarker} />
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
