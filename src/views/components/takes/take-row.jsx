import Trash2 from 'lucide-react-native/icons/trash-2'
import { memo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { listCoverageGaps } from '#core/library/takes/take-coverage.js'
import { listClipProblems } from '#core/library/takes/take.js'
import { selectIncomingTransfer } from '#core/library/transfers/transfer-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { MediaSummary } from '#views/components/lists/media-summary.jsx'
import { CameraTransfers } from '#views/components/transfers/camera-transfers.jsx'
import { useVaultBadges } from '#views/components/vault/vault-badge.jsx'
import { SPACING } from '#views/styles/tokens.js'
import { joinDetails } from '#views/texts/format.js'
import { getTakeName } from '#views/texts/take-names.js'

import { ClipProblems } from './clip-problems.jsx'
import { CoverageChart } from './coverage-chart.jsx'
import { FilledStar, StarButton } from './star-button.jsx'
import { SwipeToDelete } from './swipe-to-delete.jsx'
import { describeStatus, formatContents, formatOriginals, formatTimeAndSize } from './take-description.js'
import { TakeThumbnail } from './take-thumbnail.jsx'

export const TakeRow = memo(function TakeRow ({ take, selectionPosition, onOpen, onToggle, onDelete }) {
  const transfer = useSelector((state) => selectIncomingTransfer(state, take.id))
  // A browser reports a click at the end of a drag.
  const isSwipeRef = useRef(false)
  const resetSwipe = () => { isSwipeRef.current = false }
  const requestDelete = () => onDelete(take.id)
  const deleteLabel = `Delete take ${take.number}`
  const clipProblems = listClipProblems(take)
  const title = getTakeName(take)
  const status = describeStatus(take, transfer)
  const badges = useVaultBadges([take])
  const contentsText = joinDetails(take.name && `Take ${take.number}`, formatContents(take))
  const details = [contentsText, formatTimeAndSize(take), formatOriginals(take)].filter(Boolean)
  const summaryProps = {
    title,
    badges,
    lines: [...details.map((text) => ({ text })), status],
    titleIcon: take.isStarred && selectionPosition !== undefined && FilledStar,
    leading: (
      <View style={styles.leading}>
        <TakeThumbnail take={take} />
        {!transfer && listCoverageGaps(take).length > 0 && <CoverageChart take={take} />}
      </View>
    ),
    'aria-label': [[title, status.text, ...badges.map(({ label }) => label)].join(' '), ...details].join(', ')
  }
  if (selectionPosition !== undefined) {
    return <MediaSummary {...summaryProps} selectionPosition={selectionPosition} onPress={() => onToggle(take.id)} />
  }

  return (
    <SwipeToDelete onSwipeStart={() => { isSwipeRef.current = true }} onDelete={requestDelete}>
      <MediaSummary
        {...summaryProps}
        action={(
          <View>
            <StarButton take={take} variant='plain' isIconOnly />
            <Button label={deleteLabel} icon={Trash2} variant='plain' isIconOnly onPress={requestDelete} />
          </View>
        )}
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

const styles = StyleSheet.create({
  leading: { gap: SPACING.xs }
})
