import { useSelector } from 'react-redux'

import { selectIsAutoEnabled } from '#core/realtime/auto-switch/auto-switch-slice.js'
import { selectCanUndoSwitch } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { MarkButton } from '#views/components/role-screen/mark-button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Undo, Auto and Mark, for the Lead and the Deck. The parent lays them out. */
export function SwitcherActions () {
  const { autoSwitch, session } = useControllers()
  const canUndo = useSelector(selectCanUndoSwitch)
  const isAutoEnabled = useSelector(selectIsAutoEnabled)

  return (
    <>
      <Button label='Undo' isCompact disabled={!canUndo} onPress={() => session.undoSwitch()} />
      <Button label='Auto' isCompact isSelected={isAutoEnabled} onPress={() => autoSwitch.setEnabled(!isAutoEnabled)} />
      <MarkButton />
    </>
  )
}
