import Circle from 'lucide-react-native/icons/circle'
import Square from 'lucide-react-native/icons/square'
import { useSelector } from 'react-redux'

import { selectCommandStatus, selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useDoubleTapGuard } from '#views/hooks/use-double-tap-guard.js'

const StartIcon = ({ color }) => <Circle size={12} color={color} fill={color} />
const StopIcon = ({ color }) => <Square size={12} color={color} fill={color} />

/** Roll, and Cut during a take. */
export function TakeButton (buttonProps) {
  const { session } = useControllers()
  const { haptics } = useServices()
  const isRolling = useSelector(selectIsRolling)
  const commandStatus = useSelector(selectCommandStatus)
  const handlePress = useDoubleTapGuard(() => {
    haptics.triggerFeedback('success')
    if (isRolling) session.stopTake()
    else session.startTake()
  })

  return (
    <Button
      label={isRolling ? 'Cut' : 'Roll'}
      icon={isRolling ? StopIcon : StartIcon}
      variant={isRolling ? 'tally' : 'primary'}
      isBusy={commandStatus?.status === 'pending' && commandStatus.action !== 'marker'}
      isCompact
      onPress={handlePress}
      {...buttonProps}
    />
  )
}
