import Link from 'lucide-react-native/icons/link'
import Unlink from 'lucide-react-native/icons/unlink'
import { useSelector } from 'react-redux'

import { selectHasHostLeft, selectHost, selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'
import { Badge } from '#views/components/common/badge.jsx'

function selectStatusText (state) {
  if (selectHasHostLeft(state)) return 'Shoot ended'
  const connection = selectHost(state)?.connection
  if (connection !== 'connected') return connection === 'lost' ? 'Reconnecting' : 'Connecting'
  if (selectLocalSlot(state) === null) return 'Connected'
  return selectCameras(state).find(({ slot }) => slot === selectLocalSlot(state))?.isSynced ? 'In sync' : 'Syncing'
}

/** Who is hosting, on a camera or Remote in a shoot. */
export function HostBadge () {
  const host = useSelector(selectHost)
  const statusText = useSelector(selectStatusText)
  if (!host) return null

  const isConnected = host.connection === 'connected'
  return (
    <Badge
      label={`${statusText} · ${host.name}`}
      icon={isConnected ? Link : Unlink}
      tone={isConnected ? 'text' : 'warning'}
    />
  )
}
