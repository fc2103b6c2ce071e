// Records takes, and manages this device's full-quality files. No action rejects.

import {
  MIN_RECORDING_BYTES, selectHasFreeBytes, selectIsDriveMounted
} from '#core/device/device-status/device-status-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'
import { selectCanSaveToPhotoLibrary } from '#core/library/vault/vault-items.js'

import { startClip } from './clip-recorder.js'
import { createRecordingLibrary } from './recording-library.js'
import { createRecordingRecovery } from './recording-recovery.js'
import { createTakeRecorder } from './take-recorder.js'

const describeFile = ({ path }) => ({ path, fileName: path.split('/').pop() })

export function createRecordingsController ({ store, services, recordStore, notices, deviceStatus, camera }) {
  const { documentPicker, photoLibrary, shareSheet } = services
  const disposer = createDisposer()
  const library = createRecordingLibrary({ store, services, recordStore, notices })
  const context = { store, services, notices, library, onRecordingComplete: handleRecordingComplete }
  const recovery = createRecordingRecovery(context)
  const takeRecorder = createTakeRecorder({
    ...context, deviceStatus, startClip: (request) => startClip({ ...context, ...request, camera, recovery })
  })
  disposer.add(library.dispose, takeRecorder.dispose)

  /** Returns an action that runs `task(recording)` on a file that is closed, and reports its failure. */
  const createFileAction = (task) => async (recordingId) => {
    const recording = library.getRecording(recordingId)
    if (recording?.status === 'recording') notices.showNotice('takes/still-recording')
    else if (recording) await task(recording).catch(notices.reportError)
  }

  const saveToPhotoLibrary = createFileAction(async (recording) => {
    const { id, path, type, sizeBytes } = recording
    if (!selectCanSaveToPhotoLibrary(store.getState(), recording)) {
      throw new AppError('vault/no-photo-library', `recording ${id} or its take is in the vault`)
    }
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
    if (!recording || !selectCanSaveToPhotoLibrary(store.getState(), recording)) return
    if (!recording.take?.hostDeviceId && getPathVolume(recording.path) === 'internal') saveToPhotoLibrary(recordingId)
  }

  return {
    library,
    handleRecordingComplete,
    saveToPhotoLibrary,
    recoverRecordings: recovery.recoverRecordings,
    startTakeRecording: takeRecorder.startTakeRecording,
    stopTakeRecording: takeRecorder.stopTakeRecording,
    dispose: disposer.dispose,

    async initialize () {
      await library.loadRecordings()
      disposer.add(subscribeToSelector(store, selectIsDriveMounted, recovery.recoverRecordings))
      // Scanning a long file takes seconds, and a take that is still rolling must resume first.
      recovery.recoverRecordings()
    },

    saveToFiles: createFileAction(async (recording) => {
      const { isSaved } = await documentPicker.saveFile(describeFile(recording))
      if (isSaved) await library.updateRecording(recording.id, { hasCopy: true })
    }),

    shareRecording: createFileAction((recording) => shareSheet.shareFile(describeFile(recording))),
    deleteRecording: createFileAction(({ id }) => library.removeRecording(id))
  }
}
