import Upload from 'lucide-react-native/icons/upload'
import { useSelector } from 'react-redux'

import { Badge } from '#views/components/common/badge.jsx'

import { selectSendingText } from './sending-text.js'

/** Tells a camera's operator that the host is still waiting for a copy. */
export function SendingBadge () {
  const label = useSelector(selectSendingText)
  return label && <Badge label={label} icon={Upload} tone='warning' />
}
