import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { useAdjuster } from '#views/components/camera-control/adjuster-provider.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { usePanels } from '#views/components/panel/panel-provider.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { LeaveDialog } from './leave-dialog.jsx'
import { selectLeaveWarning, selectLostCameraNote } from './leave-warning.js'
import { ResumeDialog } from './resume-dialog.jsx'

/**
 * Holds `role` for a page. Only the user's own navigation leaves the role, never an unmount, and during a take or a
 * transfer it asks first. Back closes an open panel or control strip instead. It also asks whether to resume an
 * interrupted take.
 */
export function RoleGuard ({ role }) {
  const navigation = useNavigation()
  const { membership, session } = useControllers()
  const { panels, closePanel } = usePanels()
  const { camera, closeCamera } = useAdjuster()
  const warning = useSelector(selectLeaveWarning)
  const lostCameraNote = useSelector(selectLostCameraNote)
  const [pendingAction, setPendingAction] = useState(null)

  useEffect(() => { membership.enterRole(role) }, [membership, role])

  async function leavePage (action) {
    setPendingAction(null)
    await session.leaveShoot()
    // A second Back during the wait has nothing left to remove.
    if (navigation.isFocused()) navigation.dispatch(action)
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' && panels.length > 0) closePanel()
    else if (action.type === 'GO_BACK' && camera) closeCamera()
    else if (warning) setPendingAction(action)
    else leavePage(action)
  })

  if (!pendingAction) return <ResumeDialog />

  return (
    <LeaveDialog warning={warning} onConfirm={() => leavePage(pendingAction)} onCancel={() => setPendingAction(null)}>
      {lostCameraNote && <AppText color='warning'>{lostCameraNote}</AppText>}
    </LeaveDialog>
  )
}
