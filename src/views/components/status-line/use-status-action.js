import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectHasLockedTransfer } from '#core/library/vault/vault-transfers.js'
import { selectHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { selectIsMismatchAccepted } from '#core/realtime/camera-control/camera-control-slice.js'
import { selectIsRolling, selectSessionState } from '#core/shoot/session/session-selectors.js'
import { selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'
import { useNoticeAction } from '#views/components/notices/notice-action-button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

// The maximum length of the link's label. A longer one would leave no room for the line's text, so only the status
// panel shows it.
const MAX_LABEL_LENGTH = 12

const selectCanJoin = (state) => selectRole(state) === 'camera' && !selectHost(state) && !selectIsRolling(state)

// With the switcher shown, its empty buttons open pairing.
const selectCanAddDevice = (state) =>
  selectRole(state) === 'lead' && selectSessionState(state) === 'idle' && !selectSwitcherSettings(state).isVisible

/** Returns the props of the status line's link, or null: the action of `item`, or else the role's next step. */
export function useStatusAction ({ item, readyTake }) {
  const navigation = useNavigation()
  const { vault } = useControllers()
  const hasLockedTransfer = useSelector(selectHasLockedTransfer)
  const canJoin = useSelector(selectCanJoin)
  const canAddDevice = useSelector(selectCanAddDevice)
  // The Deck's list has its own Edit.
  const isLead = useSelector((state) => selectRole(state) === 'lead')
  const createLink = (label, ...route) => ({ label, onPress: () => navigation.navigate(...route) })
  const itemAction = useNoticeAction(item)
  // A format mismatch that a take was recorded with may be intended, so Edit replaces its fix here. The status panel
  // still shows the fix.
  const isFixHidden = useSelector((state) => item && selectIsMismatchAccepted(state, item)) && readyTake && isLead

  if (itemAction && !isFixHidden && itemAction.label.length <= MAX_LABEL_LENGTH) return itemAction
  if (hasLockedTransfer) return { label: 'Unlock to send', onPress: () => vault.unlockVault() }
  if (readyTake && isLead) {
    const link = createLink(item ? 'Edit take' : 'Edit', 'Editor', { takeId: readyTake.id })
    return { ...link, 'aria-label': `Edit take ${readyTake.number}` }
  }
  if (canJoin) return createLink('Join a shoot', 'JoinPairing')
  return canAddDevice && !item ? createLink('Add a device', 'HostPairing') : null
}
