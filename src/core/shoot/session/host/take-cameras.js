// Keeps a Lead's or Deck's members and its take's cameras in step. A listed camera holds its slot until the take ends,
// and counts as recording until it reports otherwise, so the next take lists it even if it is out of range.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import {
  selectInterruption, selectIsRolling, selectRecordingDeviceIds, selectTakeState
} from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'

/** Null unless a take is rolling or interrupted. */
const selectOpenTakeCameras = (state) =>
  (selectIsRolling(state) ? selectTakeState(state) : selectInterruption(state)?.take)?.cameras ?? null

/** Returns the function that stops it. */
export function startTakeCameras ({ store, hub, reserveSlots, updateCameras, hasLatestEvent }) {
  const disposer = createDisposer()
  const listRecordingIds = () => selectRecordingDeviceIds(store.getState())
  const setRecordingIds = (recordingDeviceIds) =>
    store.dispatch(sessionSlice.actions.updateSession({ recordingDeviceIds }))

  function handleCamerasChange (cameras) {
    reserveSlots(cameras ?? [])
    if (cameras) setRecordingIds(cameras.map(({ deviceId }) => deviceId))
  }

  function handleReport ({ peer: { deviceId }, body: { cameraStatus } }) {
    const hasStopped = !selectOpenTakeCameras(store.getState()) && !cameraStatus?.takeId && hasLatestEvent(deviceId)
    if (hasStopped && listRecordingIds().includes(deviceId)) {
      setRecordingIds(listRecordingIds().filter((otherId) => otherId !== deviceId))
    }
  }

  disposer.add(
    subscribeToSelector(store, selectOpenTakeCameras, handleCamerasChange),
    subscribeToSelector(store, selectMembers, updateCameras),
    hub.onMessage('session/report', handleReport)
  )
  return disposer.dispose
}
