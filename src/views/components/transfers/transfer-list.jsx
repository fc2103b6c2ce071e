import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { PagedRows } from '#views/components/lists/paged-rows.jsx'
import { SPACING } from '#views/styles/tokens.js'
import { formatTimeLeft } from '#views/texts/format.js'
import { describeReadyTake } from '#views/texts/ready-take-text.js'

import { CameraTransfers } from './camera-transfers.jsx'
import { useReadyTake } from './last-take-provider.jsx'
import { selectPendingTransfers } from './pending-transfers.js'

const PAGE_ROW_COUNT = 5
const CAPTION_PROPS = { variant: 'caption', color: 'textSecondary', maxFontSizeMultiplier: 1.3 }

/**
 * The last take once it can be edited, then each take that is still receiving, newest first. Without either it shows
 * nothing, unless `hasEmptyState`.
 */
export function TransferList ({ hasEmptyState }) {
  const readyTake = useReadyTake()
  const transfers = useSelector(selectPendingTransfers)
  if (!readyTake && transfers.length === 0 && !hasEmptyState) return null

  return (
    <View role='group' aria-label='Arrivals' style={styles.list}>
      {(readyTake || transfers.length === 0) && (
        <View style={styles.transfer}>
          <AppText {...CAPTION_PROPS} variant='label'>Arrivals</AppText>
          {readyTake
            ? <ReadyTake take={readyTake} />
            : <AppText {...CAPTION_PROPS}>Each camera’s copy arrives here after Cut.</AppText>}
        </View>
      )}
      <PagedRows
        items={transfers}
        pageCount={PAGE_ROW_COUNT}
        moreLabel='Show older takes'
        renderItem={renderTransfer}
      />
    </View>
  )
}

const renderTransfer = (transfer) => (
  <View key={transfer.take.id} style={styles.transfer}>
    <View style={styles.header}>
      <AppText {...CAPTION_PROPS} variant='label'>Arriving: take {transfer.take.number}</AppText>
      <AppText {...CAPTION_PROPS}>{formatTimeLeft(transfer.secondsLeft)}</AppText>
    </View>
    <CameraTransfers transfer={transfer} isCompact />
  </View>
)

function ReadyTake ({ take }) {
  const navigation = useNavigation()
  const { title, detail, tone } = describeReadyTake(take)

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText variant='button' maxFontSizeMultiplier={1.3}>{title}</AppText>
        <AppText {...CAPTION_PROPS} color={tone === 'warning' ? 'warning' : 'textSecondary'}>{detail}</AppText>
      </View>
      <Button
        label='Edit'
        aria-label={`Edit take ${take.number}`}
        variant='primary'
        isCompact
        onPress={() => navigation.navigate('Editor', { takeId: take.id })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  transfer: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm
  },
  title: { flex: 1 }
})
