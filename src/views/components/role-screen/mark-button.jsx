import { useSelector } from 'react-redux'

import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { useDoubleTapGuard } from '#views/hooks/use-double-tap-guard.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useTouchDown } from '#views/hooks/use-touch-down.js'

export function MarkButton ({ style }) {
  const { session } = useControllers()
  const { haptics } = useServices()
  const isRolling = useSelector(selectIsRolling)
  const addMarker = useDoubleTapGuard((atLocalUs) => {
    haptics.triggerFeedback('selection')
    session.addMarker({ source: 'button', atLocalUs })
  })
  const touchDownProps = useTouchDown(isRolling, addMarker)

  return <Button label='Mark' isCompact style={style} {...touchDownProps} />
}
