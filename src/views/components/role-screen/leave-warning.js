import { selectHasUnsentRecordings } from '#core/library/transfers/outgoing-clips.js'
import { selectIsDownloading } from '#core/library/transfers/transfer-selectors.js'
import { isConnected, selectHost, selectIsHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectIsSessionProxyMissing } from '#core/shoot/session/departure-selectors.js'
import {
  selectIsLocallyStopped, selectIsRolling, selectRecordingDeviceIds
} from '#core/shoot/session/session-selectors.js'
import { formatNumbered } from '#views/texts/format.js'

/** What leaving the shoot or the role would interrupt, or null. */
export function selectLeaveWarning (state) {
  const host = selectHost(state)
  if (selectIsRolling(state) && !selectIsLocallyStopped(state) && selectRole(state) !== 'remote') {
    if (host) return 'memberTake'
    return selectIsHost(state) ? 'hostTake' : 'soloTake'
  }
  if (host && selectHasUnsentRecordings(state, host.deviceId)) return isConnected(host) ? 'upload' : 'pendingUpload'
  if (selectIsDownloading(state)) return 'download'
  return selectIsSessionProxyMissing(state) ? 'pendingDownload' : null
}

/** On a host: what to do about the cameras that missed its Cut or would miss it, or null. */
export function selectLostCameraNote (state) {
  const isMissed = ({ deviceId, reason }) =>
    reason === 'noContact' && selectRecordingDeviceIds(state).includes(deviceId)
  const slots = selectCameraStates(state).filter(isMissed).map(({ slot }) => slot)
  if (slots.length === 0) return null
  const pronoun = slots.length > 1 ? 'each' : 'it'
  return `${formatNumbered('Camera', slots)} cannot be reached: stop ${pronoun} on its own screen.`
}
