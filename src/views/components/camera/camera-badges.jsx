import { useSelector } from 'react-redux'

import { selectCameraSettings, selectFreeBytes, selectIsStorageLow, selectMinutesLeft } from '#core/camera/camera-slice.js'
import { selectLocalSlot, selectRole } from '#core/membership/membership-slice.js'
import { selectPhotoConstraints } from '#core/photos/photos-slice.js'
import { formatColour, formatManualSettings } from '#views/components/camera-settings/setting-texts.js'
import { Badge } from '#views/components/common/badge.jsx'
import { VaultBadge } from '#views/components/vault/vault-badge.jsx'
import { VoiceBadge } from '#views/components/voice/voice-badge.jsx'
import { formatBytes, formatFps, formatMinutes } from '#views/texts/format.js'

function selectRoleText (state) {
  if (selectRole(state) === 'lead') return 'LEAD'
  return selectLocalSlot(state) === null ? 'CAMERA' : `CAMERA ${selectLocalSlot(state)}`
}

function selectFormatText (state) {
  const { resolution, fps, colour } = selectCameraSettings(state)
  return `${resolution} ${formatFps(fps)}${colour === 'SDR' ? '' : ` ${formatColour(colour)}`}`
}

function selectPhotoFormatText (state) {
  const settings = selectPhotoConstraints(state)?.settings
  return settings ? `${settings.format} ${settings.mp} MP ${settings.aspect}` : 'No photos'
}

function selectStorageText (state) {
  const freeBytes = selectFreeBytes(state)
  const prefix = selectCameraSettings(state).destination === 'ssd' ? 'SSD ' : ''
  if (freeBytes === null) return prefix ? 'No SSD' : null
  return prefix + (selectRole(state) === 'lead' ? '' : `${formatBytes(freeBytes)} · `) + formatMinutes(selectMinutesLeft(state))
}

/** Role, recording format and the storage left; unless `isCompact`, also the manual settings. */
export function CameraBadges ({ isPhotoMode, isCompact }) {
  const roleText = useSelector(selectRoleText)
  const formatText = useSelector(isPhotoMode ? selectPhotoFormatText : selectFormatText)
  const manualText = formatManualSettings(useSelector(selectCameraSettings))
  const storageText = useSelector(selectStorageText)
  const isStorageLow = useSelector(selectIsStorageLow)

  return (
    <>
      <Badge label={roleText} />
      <Badge label={formatText} />
      {storageText && <Badge label={storageText} tone={isStorageLow ? 'warning' : 'text'} />}
      <VaultBadge />
      <VoiceBadge />
      {!isCompact && manualText !== '' && <Badge label={manualText} />}
    </>
  )
}
