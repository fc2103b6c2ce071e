import Link from 'lucide-react-native/icons/link'
import Unlink from 'lucide-react-native/icons/unlink'
import { useSelector } from 'react-redux'

import { selectHasHostLeft, selectHost, selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { selectHasHostContact } from '#core/shoot/session/camera-state.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'
import { Badge } from '#views/components/common/badge.jsx'

export function selectHostStatusText (state) {
  if (!selectHost(state)) return null
  if (selectHasHostLeft(state)) return 'Shoot ended'
  if (!selectHasHostContact(state)) return selectHost(state).connection === 'connecting' ? 'Connecting' : 'Reconnecting'
  if (selectLocalSlot(state) === null) return 'Connected'
  return selectCameras(state).find(({ slot }) => slot === selectLocalSlot(state))?.isSynced ? 'In sync' : 'Syncing'
}

/** The state of a camera's or Remote's link to its host, which Shoot setup names. */
export function HostBadge () {
  const statusText = useSelector(selectHostStatusText)
  const isConnected = useSelector(selectHasHostContact)
  return statusText && (
    <Badge label={statusText} icon={isConnected ? Link : Unlink} tone={isConnected ? 'text' : 'warning'} />
  )
}
