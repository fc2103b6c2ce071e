import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectHost } from '#core/membership/membership-slice.js'
import { selectIsRolling } from '#core/session/session-selectors.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

/**
 * Holds `role` for a page. Only the user's own navigation leaves the role, never an unmount, and during a take it asks
 * first.
 */
export function RoleGuard ({ role }) {
  const navigation = useNavigation()
  const { membership, session } = useControllers()
  const isRolling = useSelector(selectIsRolling)
  const isMember = useSelector((state) => selectHost(state) !== null)
  const [pendingAction, setPendingAction] = useState(null)

  useEffect(() => { membership.enterRole(role) }, [membership, role])

  async function leavePage (action) {
    setPendingAction(null)
    await session.leaveShoot()
    // A second Back during the wait has nothing left to remove.
    if (navigation.isFocused()) navigation.dispatch(action)
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (isRolling && role !== 'remote') setPendingAction(action)
    else leavePage(action)
  })

  if (!pendingAction) return null

  return (
    <Dialog
      title='Leave while recording?'
      message={isMember
        ? 'This camera stops and keeps what it has recorded. The take goes on without it.'
        : 'Leaving cuts the take. Everything recorded so far is kept.'}
      cancelLabel='Keep recording'
      confirmLabel='Stop and leave'
      isDestructive
      onConfirm={() => leavePage(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  )
}
