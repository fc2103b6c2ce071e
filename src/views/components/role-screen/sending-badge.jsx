import Upload from 'lucide-react-native/icons/upload'
import { useSelector } from 'react-redux'

import { selectHasUnsentClips } from '#core/library/transfers/outgoing-clips.js'
import { selectHost } from '#core/peers/membership/membership-slice.js'
import { Badge } from '#views/components/common/badge.jsx'

const selectIsSending = (state) => selectHasUnsentClips(state, selectHost(state)?.deviceId)

/** Tells a camera's operator that the host is still waiting for a copy. */
export function SendingBadge () {
  return useSelector(selectIsSending) && <Badge label='Sending copy · stay nearby' icon={Upload} tone='warning' />
}
