import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { isTakeEditable, listClipProblems } from '#core/library/takes/take.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { SPACING } from '#views/styles/tokens.js'
import { getCodeText } from '#views/texts/code-texts.js'
import { formatTimeLeft } from '#views/texts/format.js'

import { CameraTransfers } from './camera-transfers.jsx'

function describeArrival (take, transfers) {
  if (transfers.some((transfer) => transfer.take.id === take.id)) return 'A copy is missing'
  const [problem] = listClipProblems(take)
  return problem ? getCodeText(problem).title : '100% arrived'
}

/** The last take once it can be edited, then each take that is still receiving, newest first. */
export function TransferList ({ lastTakeId }) {
  const navigation = useNavigation()
  const lastTake = useSelector((state) => selectTakeById(state, lastTakeId))
  const transfers = useSelector(selectIncomingTransfers)

  return (
    <View style={styles.list}>
      {lastTake && isTakeEditable(lastTake) && (
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText variant='button'>Take {lastTake.number} is ready</AppText>
            <AppText variant='caption' color='textSecondary'>
              {describeArrival(lastTake, transfers)}
            </AppText>
          </View>
          <Button
            label='Edit'
            aria-label={`Edit take ${lastTake.number}`}
            variant='primary'
            onPress={() => navigation.navigate('Editor', { takeId: lastTake.id })}
          />
        </View>
      )}
      {transfers.filter(({ take }) => !isTakeEditable(take)).reverse().map((transfer) => (
        <View key={transfer.take.id} style={styles.transfer}>
          <View style={styles.header}>
            <AppText variant='label' color='textSecondary' style={styles.title}>Take {transfer.take.number}</AppText>
            <AppText variant='caption' color='textSecondary'>{formatTimeLeft(transfer.secondsLeft)}</AppText>
          </View>
          <CameraTransfers transfer={transfer} isCompact />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  transfer: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 }
})
