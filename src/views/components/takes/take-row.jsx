import Trash2 from 'lucide-react-native/icons/trash-2'
import { memo, useRef } from 'react'
import { useSelector } from 'react-redux'

import { listClipProblems } from '#core/library/takes/take.js'
import { selectIncomingTransfer } from '#core/library/transfers/transfer-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { MediaSummary } from '#views/components/lists/media-summary.jsx'
import { CameraTransfers } from '#views/components/transfers/camera-transfers.jsx'
import { VAULT_BADGE } from '#views/components/vault/vault-badge.jsx'

import { ClipProblems } from './clip-problems.jsx'
import { CoverageChart } from './coverage-chart.jsx'
import { SwipeToDelete } from './swipe-to-delete.jsx'
import { describeStatus, formatContents, formatOriginals, formatTimeAndSize } from './take-description.js'

export const TakeRow = memo(function TakeRow ({ take, selectionPosition, onOpen, onToggle, onDelete }) {
  const transfer = useSelector((state) => selectIncomingTransfer(state, take.id))
  // A browser reports a click at the end of a drag.
  const isSwipeRef = useRef(false)
  const resetSwipe = () => { isSwipeRef.current = false }
  const requestDelete = () => onDelete(take.id)
  const deleteLabel = `Delete take ${take.number}`
  const clipProblems = listClipProblems(take)
  const title = `Take ${take.number}`
  const status = describeStatus(take, transfer)
  const badges = take.isInVault ? [VAULT_BADGE] : []
  const details = [formatContents(take), formatTimeAndSize(take), formatOriginals(take)].filter(Boolean)
  const summaryProps = {
    title,
    badges,
    lines: [...details.map((text) => ({ text })), status],
    leading: <CoverageChart take={take} />,
    'aria-label': [[title, status.text, ...badges.map(({ label }) => label)].join(' '), ...details].join(', ')
  }
  if (selectionPosition !== undefined) {
    return <MediaSummary {...summaryProps} selectionPosition={selectionPosition} onPress={() => onToggle(take.id)} />
  }

  return (
    <SwipeToDelete onSwipeStart={() => { isSwipeRef.current = true }} onDelete={requestDelete}>
      <MediaSummary
        {...summaryProps}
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
