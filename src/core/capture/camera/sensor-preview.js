// Shows the whole sensor in photo mode, so that the viewfinder has everything that a photo will hold. A phone that is
// in a shoot keeps the video stream: changing the session at Roll would delay its first frame.

import { selectPhotoConstraints } from '#core/capture/photos/photos-slice.js'
import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectHost, selectMembers } from '#core/peers/membership/membership-slice.js'

import { cameraSlice, selectCamera, selectIsCameraReady } from './camera-slice.js'

/** The argument of `setSensorPreview`. It is a new object after each change of the lens. */
function selectPreviewSettings (state) {
  const isNeeded = selectCamera(state).isPhotoMode && selectIsCameraReady(state) &&
    selectActiveRecording(state) === null && selectHost(state) === null && selectMembers(state).length === 0
  return isNeeded ? selectPhotoConstraints(state)?.settings ?? null : null
}

/** `queue` orders the calls to `cameraService`. Returns the unsubscribe function. */
export function subscribeSensorPreview ({ store, cameraService, queue, notices }) {
  async function applySensorPreview () {
    if (!selectIsCameraReady(store.getState())) return
    const settings = selectPreviewSettings(store.getState())
    let isSensorPreview = false
    try {
      await cameraService.setSensorPreview(settings)
      isSensorPreview = settings !== null
    } finally {
      store.dispatch(cameraSlice.actions.updateCamera({ isSensorPreview }))
    }
  }

  // Deferred by a microtask, so that a change of the lens reaches `queue` before the photo format of that lens.
  return subscribeToSelector(store, selectPreviewSettings, () => {
    Promise.resolve().then(() => queue.enqueueTask(applySensorPreview)).catch(notices.reportError)
  })
}
