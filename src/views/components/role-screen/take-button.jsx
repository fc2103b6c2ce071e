import Circle from 'lucide-react-native/icons/circle'
import Square from 'lucide-react-native/icons/square'
import { useSelector } from 'react-redux'

import { selectCommandStatus, selectIsCountingDown, selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useDoubleTapGuard } from '#views/hooks/use-double-tap-guard.js'

const StartIcon = ({ color }) => <Circle size={12} color={color} fill={color} />
const StopIcon = ({ color }) => <Square size={12} color={color} fill={color} />

const PROPS_BY_PHASE = {
  idle: { label: 'Roll', icon: StartIcon, variant: 'primary' },
  countdown: { label: 'Cancel', variant: 'primary' },
  rolling: { label: 'Cut', icon: StopIcon, variant: 'tally' }
}

function selectPhase (state) {
  if (selectIsRolling(state)) return 'rolling'
  return selectIsCountingDown(state) ? 'countdown' : 'idle'
}

/** Roll, Cancel during the countdown, and Cut during a take. */
export function TakeButton (buttonProps) {
  const { session } = useControllers()
  const { haptics } = useServices()
  const phase = useSelector(selectPhase)
  const commandStatus = useSelector(selectCommandStatus)
  const handlePress = useDoubleTapGuard(() => {
    haptics.triggerFeedback('success')
    if (phase === 'idle') session.startTake()
    else session.stopTake()
  })

  return (
    <Button
      {...PROPS_BY_PHASE[phase]}
      isBusy={commandStatus?.status === 'pending' && !['marker', 'switch'].includes(commandStatus.action)}
      isCompact
      onPress={handlePress}
      {...buttonProps}
    />
  )
}
