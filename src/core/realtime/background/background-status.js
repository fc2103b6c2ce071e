// What this device is doing that must continue outside the foreground.

import { selectIsCameraReady } from '#core/capture/camera/camera-slice.js'
import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectExport, selectIsExportBusy } from '#core/editing/export/export-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { selectDesktopAccess } from '#core/library/desktop-access/desktop-access-slice.js'
import { selectHasUnsentClips } from '#core/library/transfers/outgoing-clips.js'
import { selectIsDownloading } from '#core/library/transfers/transfer-selectors.js'
import { selectTranscodes } from '#core/library/transfers/transfers-slice.js'
import {
  isConnected, selectHasHostLeft, selectHost, selectIsHost, selectMembers, selectNeedsCamera
} from '#core/peers/membership/membership-slice.js'
import { selectLocalCameraState, selectShootState } from '#core/shoot/session/camera-state.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'

// The granularity of the notification's percentage. Android discards updates above a rate of a few per second.
const PERCENT_STEP = 5

const selectIsInShoot = (state) => selectIsHost(state) || (selectHost(state) !== null && !selectHasHostLeft(state))
const selectHasDesktop = (state) => Object.keys(selectDesktopAccess(state).transportsByDeviceId).length > 0
const selectHasPeer = (state) =>
  [selectHost(state), ...selectMembers(state)].some((peer) => isConnected(peer) && !peer.isLocal)
const selectHasOpenRecording =
  createSelector([selectAllRecordings], (recordings) => recordings.some(({ status }) => status === 'recording'))

/** A phone that films reports its own camera, and any other the shoot. */
const selectCameraState = (state) =>
  selectNeedsCamera(state) ? selectLocalCameraState(state).state : selectShootState(state)

function selectActivity (state) {
  if (selectIsRolling(state)) return { kind: 'rolling', cameraState: selectCameraState(state) }
  if (selectHasOpenRecording(state)) return { kind: 'saving' }
  if (selectIsExportBusy(state) && selectExport(state).pauseReason !== 'locked') {
    return { kind: 'exporting', percent: Math.floor(100 * selectExport(state).fraction / PERCENT_STEP) * PERCENT_STEP }
  }
  if (selectIsDownloading(state)) return { kind: 'receiving' }
  const host = selectHost(state)
  if (isConnected(host) && selectHasUnsentClips(state, host.deviceId)) return { kind: 'sending' }
  if (Object.values(selectTranscodes(state)).some(({ problem }) => !problem)) return { kind: 'transcoding' }
  if (selectHasDesktop(state)) return { kind: 'desktop' }
  if (!selectIsInShoot(state)) return null
  return selectHasPeer(state) ? { kind: 'connected', cameraState: selectCameraState(state) } : { kind: 'disconnected' }
}

/** `{ kind, usesCamera, usesLink }` with the parameters of its `kind`, or null. It is a new object at each call. */
export function selectBackgroundStatus (state) {
  const activity = selectActivity(state)
  if (!activity) return null
  const usesLink = selectIsInShoot(state) || selectHasDesktop(state)
  return { ...activity, usesCamera: selectIsCameraReady(state), usesLink }
}
