import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line'
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line'
import Brackets from 'lucide-react-native/icons/brackets'
import Redo2 from 'lucide-react-native/icons/redo-2'
import Scissors from 'lucide-react-native/icons/scissors'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'

import { listRedoTakes, listUndoTakes } from '#core/editing/editor/edit-history.js'
import { findAtOutputFrame } from '#core/editing/editor/timeline.js'
import { formatTimecode } from '#core/foundation/timecode/timecode.js'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { ToolRow } from './tool-row.jsx'
import { usePlaybackValue } from './use-playback.js'

/** `onEdit` receives the type of an edit at the playhead. */
export function EditButtons ({ composition, playback, timeline, isSelecting, onToggleSelection, onEdit }) {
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
      <ToolRow>
        <Button label='Range' icon={Brackets} isStacked isSelected={isSelecting} onPress={onToggleSelection} />
        <Button
          label='Split'
          icon={Scissors}
          isStacked
          disabled={isSelecting || !canSplit}
          onPress={() => onEdit('cut')}
        />
        <Button label='Delete' icon={Trash2} isStacked ignoresSecondTap onPress={() => onEdit('delete')} />
        <Button label='Trim' icon={ArrowLeftToLine} isStacked disabled={isSelecting} onPress={openTrimDialog} />
        <HistoryButtons composition={composition} />
      </ToolRow>
      {isTrimDialogOpen && (
        <TrimDialog frame={playback.getState().frame} timeline={timeline} onClose={closeTrimDialog} />
      )}
    </>
  )
}

function TrimDialog ({ frame, timeline: { fps, parts }, onClose }) {
  const { outputStartFrame, outputEndFrame } = findAtOutputFrame(parts, frame)

  return (
    <Dialog
      title={`Trim to ${formatTimecode({ frame, fps })}`}
      message='Remove all of this take before the playhead, or all of it after.'
      onCancel={() => onClose()}
    >
      <Button
        label='Trim start'
        icon={ArrowRightToLine}
        disabled={frame === outputStartFrame}
        onPress={() => onClose('trimStart')}
      />
      <Button
        label='Trim end'
        icon={ArrowLeftToLine}
        disabled={frame === outputEndFrame - 1}
        onPress={() => onClose('trimEnd')}
      />
    </Dialog>
  )
}

export function HistoryButtons ({ composition }) {
  const { editor } = useControllers()
  const [canUndo, canRedo] = [listUndoTakes, listRedoTakes].map((listTakes) => listTakes(composition).length > 0)

  return (
    <>
      <Button label='Undo' icon={Undo2} isStacked disabled={!canUndo} onPress={() => editor.undoEdit(composition.id)} />
      <Button label='Redo' icon={Redo2} isStacked disabled={!canRedo} onPress={() => editor.redoEdit(composition.id)} />
    </>
  )
}
