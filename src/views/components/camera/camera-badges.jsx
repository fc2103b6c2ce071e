import HardDrive from 'lucide-react-native/icons/hard-drive'
import { useSelector } from 'react-redux'

import {
  selectCameraSettings, selectFreeBytes, selectIsStorageLow, selectMinutesLeft
} from '#core/capture/camera/camera-slice.js'
import { selectLutById } from '#core/capture/luts/luts-slice.js'
import { NO_LUT_ID, selectActiveLutId } from '#core/capture/monitoring/monitoring-slice.js'
import { selectPhotoConstraints, selectPhotoMegapixels } from '#core/capture/photos/photos-slice.js'
import { LOW_STORAGE_BYTES, selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { selectLocalSlot, selectRole } from '#core/peers/membership/membership-slice.js'
import { useAdjuster } from '#views/components/camera-control/adjuster-provider.jsx'
import { selectAdjustmentText } from '#views/components/camera-control/adjustment-text.js'
import { Badge } from '#views/components/common/badge.jsx'
import { VaultBadge } from '#views/components/vault/vault-badge.jsx'
import { VoiceBadge } from '#views/components/voice/voice-badge.jsx'
import { formatManualSettings, formatVideoFormat } from '#views/texts/camera-labels.js'
import { formatBytes, formatMinutes } from '#views/texts/format.js'

const LUT_BADGE_STYLE = { maxWidth: 160 }

function selectRoleText (state) {
  if (selectRole(state) === 'lead') return 'LEAD'
  return selectLocalSlot(state) === null ? 'CAMERA' : `CAMERA ${selectLocalSlot(state)}`
}

const selectFormatText = (state) => formatVideoFormat(selectCameraSettings(state))

function selectPhotoFormatText (state) {
  const settings = selectPhotoConstraints(state)?.settings
  return settings ? `${settings.format} ${selectPhotoMegapixels(state)} MP ${settings.aspect}` : 'No photos'
}

function selectStorageText (state, isCompact) {
  const freeBytes = selectFreeBytes(state)
  const prefix = selectCameraSettings(state).destination === 'ssd' ? 'SSD ' : ''
  if (freeBytes === null) return prefix ? 'No SSD' : null
  const timeText = formatMinutes(selectMinutesLeft(state))
  return prefix + (isCompact ? timeText : `${formatBytes(freeBytes)} · ${timeText}`)
}

function selectLutText (state) {
  const lutId = selectActiveLutId(state)
  return lutId === NO_LUT_ID ? null : `LUT ${selectLutById(state, lutId)?.name ?? 'Rec.709'}`
}

function VideoStorageBadge ({ isCompact }) {
  const storageText = useSelector((state) => selectStorageText(state, isCompact))
  const isStorageLow = useSelector(selectIsStorageLow)
  return storageText && (
    <Badge label={storageText} icon={isCompact && HardDrive} tone={isStorageLow ? 'warning' : 'text'} />
  )
}

/** Photos go to internal storage, whatever the destination of takes. */
function PhotoStorageBadge () {
  const freeBytes = useSelector((state) => selectDeviceStatus(state).freeBytes.internal)
  return freeBytes !== null && (
    <Badge label={formatBytes(freeBytes)} tone={freeBytes < LOW_STORAGE_BYTES ? 'warning' : 'text'} />
  )
}

/** Role, recording format, storage left and active LUT; unless `isCompact`, also the manual settings. */
export function CameraBadges ({ isPhotoMode, isCompact }) {
  const roleText = useSelector(selectRoleText)
  const formatText = useSelector(isPhotoMode ? selectPhotoFormatText : selectFormatText)
  const adjustmentText = useSelector(selectAdjustmentText)
  const lutText = useSelector(selectLutText)
  const manualText = formatManualSettings(useSelector(selectCameraSettings))
  // The adjusted camera has its own caption, and may be another device's.
  if (useAdjuster().camera) return null

  return (
    <>
      <Badge label={roleText} />
      <Badge label={formatText} />
      {isPhotoMode ? <PhotoStorageBadge /> : <VideoStorageBadge isCompact={isCompact} />}
      {lutText && <Badge label={isCompact ? 'LUT' : lutText} style={LUT_BADGE_STYLE} />}
      <VaultBadge />
      <VoiceBadge />
      {!isCompact && !adjustmentText && manualText !== '' && <Badge label={manualText} />}
      {adjustmentText && <Badge role='status' label={adjustmentText} tone='warning' />}
    </>
  )
}
