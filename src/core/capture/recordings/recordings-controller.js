// Records takes, and manages this device's full-quality files. No action rejects.

import {
  MIN_RECORDING_BYTES, selectHasFreeBytes, selectIsDriveMounted
} from '#core/device/device-status/device-status-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'

import { createClipFinalizer, startClip } from './clip-recorder.js'
import { createRecordingLibrary } from './recording-library.js'
import { createRecordingRecovery } from './recording-recovery.js'
import { createTakeRecorder } from './take-recorder.js'

const describeFile = ({ path }) => ({ path, fileName: path.split('/').pop() })

/** @param {(path: string) => boolean} options.isAutoSaveAllowed Whether a new file may go to the photo library. */
export function createRecordingsController ({
  store, cameraService, clock, crypto, documentPicker, logger, mediaStore, photoLibrary, shareSheet, transcoder,
  collection, notices, deviceStatus, applyTakeFps, isAutoSaveAllowed
}) {
  const disposer = createDisposer()
  const library = createRecordingLibrary({ store, logger, mediaStore, collection })
  const { recoverRecordings } = createRecordingRecovery({
    store, mediaStore, transcoder, notices, library, onRecordingComplete: handleRecordingComplete
  })
  const { finalizeClip } = createClipFinalizer({
    logger, mediaStore, notices, library, recoverRecordings, onRecordingComplete: handleRecordingComplete
  })
  const takeRecorder = createTakeRecorder({
    store,
    clock,
    notices,
    deviceStatus,
    startClip: (clipOptions) => startClip({
      store, cameraService, clock, crypto, logger, mediaStore, library, applyTakeFps, finalizeClip, ...clipOptions
    })
  })
  disposer.add(library.dispose, takeRecorder.dispose)

  /** Returns an action that runs `task(recording)` on a file that is closed, and reports its failure. */
  const createFileAction = (task) => async (recordingId) => {
    const recording = library.getRecording(recordingId)
    if (recording?.status === 'recording') notices.showNotice('takes/still-recording')
    else if (recording) await task(recording).catch(notices.reportError)
  }

  const saveToPhotoLibrary = createFileAction(async ({ id, path, type, sizeBytes }) => {
    if (!selectHasFreeBytes(store.getState(), sizeBytes + MIN_RECORDING_BYTES)) {
      throw new AppError('recordings/no-space-for-copy', `sizeBytes ${sizeBytes} would leave no space to record`)
    }
    await photoLibrary.saveMedia({ path, type })
    await library.updateRecording(id, { hasCopy: true })
    notices.showNotice('recordings/saved')
  })

  // Photos and solo takes are copied. A drive is chosen to keep large files off the phone, so its recordings are not.
  function handleRecordingComplete (recordingId) {
    const recording = library.getRecording(recordingId)
    if (!recording || !isAutoSaveAllowed(recording.path)) return
    if (!recording.take?.hostDeviceId && getPathVolume(recording.path) === 'internal') saveToPhotoLibrary(recordingId)
  }

  return {
    library,
    handleRecordingComplete,
    saveToPhotoLibrary,
    recoverRecordings,
    startTakeRecording: takeRecorder.startTakeRecording,
    stopTakeRecording: takeRecorder.stopTakeRecording,
    dispose: disposer.dispose,

    async initialize () {
      await library.loadRecordings()
      disposer.add(subscribeToSelector(store, selectIsDriveMounted, recoverRecordings))
      // Scanning a long file takes seconds, and a take that is still rolling must resume first.
      recoverRecordings()
    },

    saveToFiles: createFileAction(async (recording) => {
      const { isSaved } = await documentPicker.saveFile(describeFile(recording))
      if (isSaved) await library.updateRecording(recording.id, { hasCopy: true })
    }),

    shareRecording: createFileAction((recording) => shareSheet.shareFile(describeFile(recording))),
    deleteRecording: createFileAction(({ id }) => library.removeRecording(id))
  }
}
