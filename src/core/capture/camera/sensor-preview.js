// Shows the whole sensor in photo mode, so that the viewfinder has everything that a photo will hold. A phone that is
// in a shoot keeps the video stream: changing the session at Roll would delay its first frame.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectHost, selectMembers } from '#core/peers/membership/membership-slice.js'

import { cameraSlice, selectCamera, selectIsCameraReady } from './camera-slice.js'

const selectNeedsSensorPreview = (state) => selectCamera(state).isPhotoMode && selectIsCameraReady(state) &&
  selectActiveRecording(state) === null && selectHost(state) === null && selectMembers(state).length === 0

/** `queue` orders the calls to `cameraService`. Returns the unsubscribe function. */
export function subscribeSensorPreview ({ store, cameraService, queue, notices }) {
  async function applySensorPreview () {
    const isSensorPreview = selectNeedsSensorPreview(store.getState())
    if (isSensorPreview === selectCamera(store.getState()).isSensorPreview) return
    await cameraService.setSensorPreview(isSensorPreview)
    store.dispatch(cameraSlice.actions.updateCamera({ isSensorPreview }))
  }

  return subscribeToSelector(store, selectNeedsSensorPreview, () => {
    queue.enqueueTask(applySensorPreview).catch(notices.reportError)
  })
}
