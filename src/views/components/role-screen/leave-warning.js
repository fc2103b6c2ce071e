import { selectHasUnsentClips } from '#core/library/transfers/outgoing-clips.js'
import { selectIsDownloading } from '#core/library/transfers/transfer-selectors.js'
import { selectHost, selectIsHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { selectIsLocallyStopped, selectIsRolling } from '#core/shoot/session/session-selectors.js'

/** What leaving the shoot or the role would interrupt, or null. */
export function selectLeaveWarning (state) {
  const host = selectHost(state)
  if (selectIsRolling(state) && !selectIsLocallyStopped(state) && selectRole(state) !== 'remote') {
    if (host) return 'memberTake'
    return selectIsHost(state) ? 'hostTake' : 'soloTake'
  }
  if (host && selectHasUnsentClips(state, host.deviceId)) {
    return host.connection === 'connected' ? 'upload' : 'pendingUpload'
  }
  return selectIsDownloading(state) ? 'download' : null
}
