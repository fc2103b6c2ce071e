import Film from 'lucide-react-native/icons/film'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectPlayableClips } from '#core/editing/editor/editor-selectors.js'
import { selectIncomingTransfer } from '#core/library/transfers/transfer-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { DeleteTakesDialog } from '#views/components/takes/delete-takes-dialog.jsx'
import { CameraTransfers } from '#views/components/transfers/camera-transfers.jsx'

import { HistoryButtons } from './edit-buttons.jsx'
import { ToolRow } from './tool-row.jsx'

const REASON_TEXTS = {
  recording: { title: 'Still recording', message: 'This take opens once it has stopped and its copies have arrived.' },
  receiving: { title: 'Waiting for the copies', message: 'This take opens once they have arrived.' },
  removed: { title: 'Nothing is left of this take', message: 'Undo brings the deleted parts back.' },
  empty: {
    title: 'No video in this take',
    message: 'It was cut before any camera had started, or the cameras no longer have their recordings.'
  }
}

function findReason (take, transfer) {
  if (take.status in REASON_TEXTS) return take.status
  if (take.edits.length > 0 && selectPlayableClips(take).length > 0) return 'removed'
  return transfer ? 'receiving' : 'empty'
}

/** Says why `take` has no frame to show, and offers the next step. */
export function UnplayableTake ({ take }) {
  const transfer = useSelector((state) => selectIncomingTransfer(state, take.id))
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)
  const reason = findReason(take, transfer)

  return (
    <>
      <StatusMessage icon={Film} {...REASON_TEXTS[reason]} />
      {transfer && <CameraTransfers transfer={transfer} />}
      {reason === 'removed' && <ToolRow><HistoryButtons composition={{ id: take.id, takes: [take] }} /></ToolRow>}
      {reason === 'empty' && (
        <Button label='Delete take' variant='danger' onPress={() => setIsDeleteDialogOpen(true)} />
      )}
      {isDeleteDialogOpen && <DeleteTakesDialog takes={[take]} onClose={() => setIsDeleteDialogOpen(false)} />}
    </>
  )
}
