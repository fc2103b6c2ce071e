import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line'
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line'
import { useState } from 'react'

import { listRedoTakes, listUndoTakes } from '#core/editing/editor/edit-history.js'
import { findAtOutputFrame } from '#core/editing/editor/timeline.js'
import { formatTimecode } from '#core/foundation/timecode/timecode.js'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { usePlaybackValue } from './use-playback.js'

/** `onEdit` receives the type of an edit at the playhead. */
export function EditButtons ({ playback, timeline, isSelecting, onToggleSelection, onEdit }) {
  const [isTrimDialogOpen, setIsTrimDialogOpen] = useState(false)
  const canSplit = usePlaybackValue(playback, ({ frame, isPlaying }) =>
    isPlaying || frame > findAtOutputFrame(timeline.segments, frame).outputStartFrame)

  function openTrimDialog () {
    playback.pause()
    setIsTrimDialogOpen(true)
  }

  function closeTrimDialog (type) {
    setIsTrimDialogOpen(false)
    if (type) onEdit(type)
  }

  return (
    <>
      <ButtonRow>
        <Button label='Range' isCompact isSelected={isSelecting} onPress={onToggleSelection} />
        <Button label='Split' isCompact disabled={isSelecting || !canSplit} onPress={() => onEdit('cut')} />
        <Button label='Delete' isCompact ignoresSecondTap onPress={() => onEdit('delete')} />
        <Button label='Trim' isCompact disabled={isSelecting} onPress={openTrimDialog} />
      </ButtonRow>
      {isTrimDialogOpen && (
        <TrimDialog frame={playback.getState().frame} timeline={timeline} onClose={closeTrimDialog} />
      )}
    </>
  )
}

function TrimDialog ({ frame, timeline: { fps, frameCount }, onClose }) {
  return (
    <Dialog
      title={`Trim to ${formatTimecode({ frame, fps })}`}
      message='Remove everything before the playhead, or everything after it.'
      onCancel={() => onClose()}
    >
      <Button label='Trim start' icon={ArrowRightToLine} disabled={frame === 0} onPress={() => onClose('trimStart')} />
      <Button
        label='Trim end'
        icon={ArrowLeftToLine}
        disabled={frame === frameCount - 1}
        onPress={() => onClose('trimEnd')}
      />
    </Dialog>
  )
}

export function HistoryButtons ({ take }) {
  const { editor } = useControllers()

  return (
    <ButtonRow>
      <Button label='Undo' disabled={!listUndoTakes({ takes: [take] })[0]} onPress={() => editor.undoEdit(take.id)} />
      <Button label='Redo' disabled={!listRedoTakes({ takes: [take] })[0]} onPress={() => editor.redoEdit(take.id)} />
    </ButtonRow>
  )
}
