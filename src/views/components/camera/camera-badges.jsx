import { useSelector } from 'react-redux'

import { selectCameraSettings, selectFreeBytes, selectIsStorageLow, selectMinutesLeft } from '#core/camera/camera-slice.js'
import { selectLocalSlot, selectRole } from '#core/membership/membership-slice.js'
import { Badge } from '#views/components/common/badge.jsx'
import { VoiceBadge } from '#views/components/voice/voice-badge.jsx'
import { formatBytes, formatFps, formatMinutes } from '#views/texts/format.js'

function selectRoleText (state) {
  if (selectRole(state) === 'lead') return 'LEAD'
  return selectLocalSlot(state) === null ? 'CAMERA' : `CAMERA ${selectLocalSlot(state)}`
}

function selectFormatText (state) {
  const { resolution, fps, colour } = selectCameraSettings(state)
  return `${resolution} ${formatFps(fps)}${colour === 'SDR' ? '' : ` ${colour}`}`
}

function selectStorageText (state) {
  const freeBytes = selectFreeBytes(state)
  const prefix = selectCameraSettings(state).destination === 'ssd' ? 'SSD ' : ''
  if (freeBytes === null) return prefix ? 'No SSD' : null
  return prefix + (selectRole(state) === 'lead' ? '' : `${formatBytes(freeBytes)} · `) + formatMinutes(selectMinutesLeft(state))
}

/** Role, recording format and the storage left. */
export function CameraBadges () {
  const roleText = useSelector(selectRoleText)
  const formatText = useSelector(selectFormatText)
  const storageText = useSelector(selectStorageText)
  const isStorageLow = useSelector(selectIsStorageLow)

  return (
    <>
      <Badge label={roleText} />
      <Badge label={formatText} />
      {storageText && <Badge label={storageText} tone={isStorageLow ? 'warning' : 'text'} />}
      <VoiceBadge />
    </>
  )
}
