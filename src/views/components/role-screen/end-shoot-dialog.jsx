import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsEnding } from '#core/library/transfers/transfers-slice.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectCanEveryoneLeave } from '#core/shoot/session/departure-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { selectDepartureText } from './departure-text.js'

const ENDING_PROPS = {
  title: 'Ending the shoot',
  message: 'Each camera is told when it can go. This screen closes after the last copy.'
}

function DepartureRow ({ member }) {
  const text = useSelector((state) => selectDepartureText(state, member))

  return text && (
    <View style={styles.row}>
      <SlotChip slot={member.slot} />
      <AppText numberOfLines={1} style={styles.name}>{member.name}</AppText>
      <AppText variant='caption' color='textSecondary'>{text}</AppText>
    </View>
  )
}

/** A host's question before it leaves between takes. It shows who can go, and can wait for the last copy. */
export function EndShootDialog (dialogProps) {
  const { onConfirm } = dialogProps
  const { transfers } = useControllers()
  const members = useSelector(selectMembers)
  const isEnding = useSelector(selectIsEnding)
  const canEveryoneLeave = useSelector(selectCanEveryoneLeave)

  useEffect(() => () => transfers.setShootEnding(false), [transfers])
  useEffect(() => { if (isEnding && canEveryoneLeave) onConfirm() }, [isEnding, canEveryoneLeave, onConfirm])

  return (
    <Dialog {...dialogProps} {...isEnding && ENDING_PROPS}>
      {members.map((member) => <DepartureRow key={member.deviceId} member={member} />)}
      {!isEnding && !canEveryoneLeave && (
        <Button label='End after the last copy' onPress={() => transfers.setShootEnding(true)} />
      )}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1, minWidth: 64 }
})
