import { useSelector } from 'react-redux'

import { selectIsRolling } from '#core/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useTouchDown } from '#views/hooks/use-touch-down.js'

export function MarkButton ({ style }) {
  const { session } = useControllers()
  const { haptics } = useServices()
  const isRolling = useSelector(selectIsRolling)
  const touchDownProps = useTouchDown(isRolling, (atLocalUs) => {
    haptics.triggerFeedback('selection')
    session.addMarker({ source: 'button', atLocalUs })
  })

  return <Button label='Mark' isCompact style={style} {...touchDownProps} />
}
