import { selectHasUnsentClips, selectUploadBlocker } from '#core/library/transfers/outgoing-clips.js'
import { selectUpload } from '#core/library/transfers/transfers-slice.js'
import { selectHasHostLeft, selectHost } from '#core/peers/membership/membership-slice.js'
import { selectHasHostContact } from '#core/shoot/session/camera-state.js'
import { formatPercent, formatTimeLeft, joinDetails } from '#views/texts/format.js'

const BLOCKER_TEXTS = {
  recording: 'Copy waiting for Cut',
  noWifi: 'Copy waiting for Wi-Fi',
  transcoding: 'Making copy',
  repairing: 'Repairing the recording',
  overheated: 'Copy waiting · let the phone cool',
  driveMissing: 'Copy waiting · plug the SSD in',
  storageFull: 'Copy waiting · free up space',
  vaultLocked: 'Copy waiting · vault locked',
  failed: 'Copy failed · trying again'
}

/** What a camera says about the copies that its host still lacks, or null if there are none. */
export function selectSendingText (state, advice = 'stay nearby') {
  const hostDeviceId = selectHost(state)?.deviceId
  if (!selectHasUnsentClips(state, hostDeviceId)) return null
  if (selectHasHostLeft(state)) return 'Copy waiting for the host'
  if (!selectHasHostContact(state)) return 'Copy waiting · move closer'
  const blocker = selectUploadBlocker(state, hostDeviceId)
  if (blocker) return joinDetails(BLOCKER_TEXTS[blocker] ?? 'Copy waiting', blocker === 'transcoding' && advice)
  const upload = selectUpload(state)
  const percentText = upload && formatPercent(upload.fraction)
  return joinDetails('Sending copy', percentText, formatTimeLeft(upload?.secondsLeft), advice)
}
