import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectTakeById, selectTakesNewestFirst } from '#core/library/takes/takes-slice.js'
import { selectCurrentTake, selectSessionState } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { TransferList } from '#views/components/transfers/transfer-list.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

const selectReceivingTakeId = (state) => selectTakesNewestFirst(state).find(({ status }) => status === 'receiving')?.id

/** A host's incoming transfers. It opens by itself at Cut, and closes at Roll to leave the picture clear. */
export function TransferTray () {
  const sessionState = useSelector(selectSessionState)
  const receivingTakeId = useSelector(selectReceivingTakeId)
  // The shoot may have been opened only to finish this take's transfers.
  const [resumedTakeId] = useState(receivingTakeId)
  const lastTakeId = useSelector((state) => selectCurrentTake(state)?.id ?? resumedTakeId)
  const isLastTakeStopped = useSelector((state) => selectTakeById(state, lastTakeId)?.isStopped)
  if (!receivingTakeId && !isLastTakeStopped) return null
  return <Tray key={sessionState} lastTakeId={lastTakeId} isInitiallyOpen={sessionState !== 'rolling'} />
}

function Tray ({ lastTakeId, isInitiallyOpen }) {
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(isInitiallyOpen)

  return (
    <View style={[styles.tray, !isOpen && styles.closed]}>
      <Button
        label='Arrivals'
        icon={isOpen ? ChevronDown : ChevronUp}
        variant='plain'
        isCompact
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <ScrollView contentContainerStyle={styles.list}><TransferList lastTakeId={lastTakeId} /></ScrollView>}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  tray: {
    flexShrink: 1,
    minWidth: '60%',
    maxHeight: '100%',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surfaceOverlay
  },
  closed: { flexShrink: 0, minWidth: 0, maxWidth: 128 },
  toggle: { justifyContent: 'flex-start' },
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm }
}))
