// Copies photos and solo takes to the photo library. A drive is chosen to keep large files off the phone, so its
// recordings are not copied. A copy that would shorten the take that is being recorded waits for its end.

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'

import { selectIsRecordingInternally, selectSpareBytes } from './recording-space.js'

// The largest fraction of the spare bytes that a copy may use during a take. A larger copy is postponed.
const MAX_SPARE_FRACTION = 0.01

const selectMustPostponeCopy = (state, sizeBytes) =>
  selectIsRecordingInternally(state) && sizeBytes > selectSpareBytes(state) * MAX_SPARE_FRACTION

export function createPhotoLibraryCopier ({ store, library, isAutoSaveAllowed, saveToPhotoLibrary }) {
  const postponedIds = new Set()

  async function copyRecording (recordingId) {
    const recording = library.getRecording(recordingId)
    if (!recording || recording.isRebuilt || recording.take?.hostDeviceId) return
    if (getPathVolume(recording.path) !== 'internal' || !isAutoSaveAllowed(recording.path)) return
    if (selectMustPostponeCopy(store.getState(), recording.sizeBytes)) postponedIds.add(recordingId)
    else await saveToPhotoLibrary(recordingId)
  }

  // One at a time, so that each measures the space that the previous one left.
  async function copyPostponedRecordings () {
    for (const recordingId of [...postponedIds]) {
      if (postponedIds.delete(recordingId)) await copyRecording(recordingId)
    }
  }

  return { copyRecording, dispose: subscribeToSelector(store, selectIsRecordingInternally, copyPostponedRecordings) }
}
