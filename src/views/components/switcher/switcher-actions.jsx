import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectAutoHoldEndUs, selectIsAutoEnabled } from '#core/realtime/auto-switch/auto-switch-slice.js'
import { selectCanUndoSwitch, selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { MarkButton } from '#views/components/role-screen/mark-button.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useSecondsLeft } from '#views/hooks/use-seconds-left.js'
import { SPACING } from '#views/styles/tokens.js'

/** Auto, Mark and, during a take, Undo, for the Lead and the Deck. The parent lays them out. */
export function SwitcherActions () {
  const { session } = useControllers()
  const canUndo = useSelector(selectCanUndoSwitch)
  const isRolling = useSelector(selectIsRolling)

  return (
    <>
      {isRolling && <Button label='Undo' isCompact disabled={!canUndo} onPress={() => session.undoSwitch()} />}
      <AutoButton />
      <MarkButton />
    </>
  )
}

function AutoButton () {
  const { autoSwitch } = useControllers()
  const isEnabled = useSelector(selectIsAutoEnabled)
  const holdEndUs = useSelector(selectAutoHoldEndUs)

  return (
    <View>
      <Button
        label='Auto'
        isCompact
        isSelected={isEnabled}
        style={holdEndUs !== null && styles.heldButton}
        onPress={() => autoSwitch.setEnabled(!isEnabled)}
      />
      {holdEndUs !== null && <HoldTime key={holdEndUs} endUs={holdEndUs} />}
    </View>
  )
}

function HoldTime ({ endUs }) {
  const { clock } = useServices()
  const secondsLeft = useSecondsLeft(endUs, () => clock.getMonotonicUs())

  return (
    <View accessible aria-label={`Auto resumes in ${secondsLeft} s`} style={styles.holdTime}>
      <AppText variant='caption' color='surface' allowFontScaling={false}>in {secondsLeft}s</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  heldButton: { paddingBottom: SPACING.md + SPACING.xs },
  holdTime: { position: 'absolute', right: 0, bottom: SPACING.xs, left: 0, alignItems: 'center', pointerEvents: 'none' }
})
