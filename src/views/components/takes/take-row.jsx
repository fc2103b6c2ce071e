import Trash2 from 'lucide-react-native/icons/trash-2'
import { memo, useRef } from 'react'
import { useSelector } from 'react-redux'

import { listClipProblems } from '#core/library/takes/take.js'
import { selectIncomingTransfer } from '#core/library/transfers/transfer-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { MediaSummary } from '#views/components/lists/media-summary.jsx'
import { CameraTransfers } from '#views/components/transfers/camera-transfers.jsx'
import { VAULT_BADGE } from '#views/components/vault/vault-badge.jsx'
import { formatCount, formatDuration, formatTimeLeft } from '#views/texts/format.js'

import { ClipProblems } from './clip-problems.jsx'
import { SwipeToDelete } from './swipe-to-delete.jsx'

const STATUS_BADGES = {
  recording: { label: 'Recording', tone: 'tally' },
  receiving: { label: 'Receiving', tone: 'warning' },
  ready: { label: 'Ready' },
  exported: { label: 'Exported' }
}

export const TakeRow = memo(function TakeRow ({ take, onOpen, onDelete }) {
  const transfer = useSelector((state) => selectIncomingTransfer(state, take.id))
  // A browser reports a click at the end of a drag.
  const isSwipeRef = useRef(false)
  const resetSwipe = () => { isSwipeRef.current = false }
  const requestDelete = () => onDelete(take.id)
  const deleteLabel = `Delete take ${take.number}`
  const cameraCount = new Set(take.cameras.map(({ slot }) => slot)).size
  const clipProblems = listClipProblems(take)
  const details = [
    take.isStopped && formatDuration(take.durationMs),
    formatCount(cameraCount, 'camera'),
    formatTimeLeft(transfer?.secondsLeft)
  ]

  return (
    <SwipeToDelete onSwipeStart={() => { isSwipeRef.current = true }} onDelete={requestDelete}>
      <MediaSummary
        title={`Take ${take.number}`}
        badges={[STATUS_BADGES[take.status], take.isInVault && VAULT_BADGE].filter(Boolean)}
        details={details.filter(Boolean).join(' · ')}
        createdAt={take.createdAt}
        action={<Button label={deleteLabel} icon={Trash2} variant='plain' isIconOnly onPress={requestDelete} />}
        onPointerDown={resetSwipe}
        onTouchStart={resetSwipe}
        onPress={() => { if (!isSwipeRef.current) onOpen(take.id) }}
      >
        {(transfer || clipProblems.length > 0) && (
          <>
            <ClipProblems problems={clipProblems} />
            {transfer && <CameraTransfers transfer={transfer} />}
          </>
        )}
      </MediaSummary>
    </SwipeToDelete>
  )
})
