import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectIsEnding } from '#core/library/transfers/transfers-slice.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectCanEveryoneLeave } from '#core/shoot/session/departure-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { selectDepartureText } from './departure-text.js'
import { DeviceSummary } from './device-summary.jsx'

const ENDING_PROPS = {
  title: 'Ending the shoot',
  message: 'Each camera is told when it can go. This screen closes after the last copy.'
}

function DepartureRow ({ member }) {
  const text = useSelector((state) => selectDepartureText(state, member))
  return text && <DeviceSummary slot={member.slot} name={member.name} detail={text} />
}

/** A host's question before it leaves between takes. It shows who can go, and can wait for the last copy. */
export function EndShootDialog ({ children, ...dialogProps }) {
  const { onConfirm } = dialogProps
  const { transfers } = useControllers()
  const members = useSelector(selectMembers)
  const isEnding = useSelector(selectIsEnding)
  const canEveryoneLeave = useSelector(selectCanEveryoneLeave)

  useEffect(() => () => transfers.setShootEnding(false), [transfers])
  useEffect(() => { if (isEnding && canEveryoneLeave) onConfirm() }, [isEnding, canEveryoneLeave, onConfirm])

  return (
    <Dialog {...dialogProps} {...isEnding && ENDING_PROPS}>
      {children}
      {!isEnding && !canEveryoneLeave && (
        <Button label='End after the last copy' isCompact onPress={() => transfers.setShootEnding(true)} />
      )}
      {members.map((member) => <DepartureRow key={member.deviceId} member={member} />)}
    </Dialog>
  )
}
