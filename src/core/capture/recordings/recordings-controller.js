// Records takes, and manages this device's full-quality files. No action rejects.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createBatchDeleter } from '#core/foundation/storage/batch-deleter.js'
import { createRecordBackups } from '#core/foundation/storage/record-backups.js'

import { createClipFinalizer } from './clip-finalizer.js'
import { startClip } from './clip-recorder.js'
import { restoreOrphanedFiles } from './orphaned-files.js'
import { createPhotoLibraryCopier } from './photo-library-copies.js'
import { RECORDING_BACKUP_POLICY } from './recording-backup.js'
import { createRecordingLibrary } from './recording-library.js'
import { createRecordingRecovery } from './recording-recovery.js'
import { createRecordingRepair } from './recording-repair.js'
import { assertSpareBytes } from './recording-space.js'
import { createTakeRecorder } from './take-recorder.js'
import { startWriteProbe } from './write-probe.js'

const describeFile = ({ path }) => ({ path, fileName: path.split('/').pop() })

/** @param {(path: string) => boolean} options.isAutoSaveAllowed Whether a new file may go to the photo library. */
export function createRecordingsController ({
  store, cameraService, clock, crypto, documentPicker, logger, mediaStore, photoLibrary, shareSheet, transcoder,
  recordStore, collection, notices, deviceStatus, applyTakeFps, findClipFields, isAutoSaveAllowed
}) {
  const disposer = createDisposer()
  const library = createRecordingLibrary({ store, clock, crypto, logger, mediaStore, collection })
  const backups = createRecordBackups({
    store, clock, logger, mediaStore, format: collection.format, policy: RECORDING_BACKUP_POLICY
  })
  const onRecordingComplete = (recordingId) => { copier.copyRecording(recordingId) }
  const repair = createRecordingRepair({
    store,
    clock,
    logger,
    notices,
    recovery: createRecordingRecovery({ mediaStore, transcoder, notices, library, onRecordingComplete }),
    restoreOrphanedFiles: (volume) =>
      restoreOrphanedFiles({ store, clock, crypto, logger, mediaStore, collection, backups, findClipFields, volume })
  })
  const { recoverRecordings } = repair
  const { finalizeClip } =
    createClipFinalizer({ logger, transcoder, notices, library, recoverRecordings, onRecordingComplete })
  const takeRecorder = createTakeRecorder({
    store,
    clock,
    deviceStatus,
    startClip: (clipOptions) => startClip({
      store, cameraService, clock, crypto, logger, mediaStore, library, applyTakeFps, finalizeClip, ...clipOptions
    })
  })
  disposer.add(library.dispose, backups.dispose, repair.dispose, takeRecorder.dispose)

  const startAttempt = (recordingId) => notices.startAttempt(`recording ${recordingId}`)

  /** False for an unknown recording, and after a notice for one that is still being written. */
  function confirmFileClosed (recordingId) {
    const status = library.getRecording(recordingId)?.status
    if (status === 'recording') startAttempt(recordingId).showNotice('takes/still-recording')
    return status !== undefined && status !== 'recording'
  }

  /** Returns an action that runs `task(recording)` on a file that is closed, and reports its failure. */
  const createFileAction = (task) => async (recordingId) => {
    if (!confirmFileClosed(recordingId)) return
    const attempt = startAttempt(recordingId)
    await task(library.getRecording(recordingId)).catch(attempt.reportError)
  }

  const saveToPhotoLibrary = createFileAction(async ({ id, path, type, sizeBytes }) => {
    await assertSpareBytes({ store, mediaStore }, sizeBytes, 'recordings/no-space-for-copy')
    await photoLibrary.saveMedia({ path, type })
    await library.addCopy(id, { location: 'photoLibrary' })
    notices.showNotice('recordings/saved', { type })
  })

  async function deleteBatch (recordingIds) {
    const emptiedIds = []
    const removeFile = createFileAction(({ id, path }) => mediaStore.remove(path).then(() => emptiedIds.push(id)))
    for (const recordingId of recordingIds) await removeFile(recordingId)
    await library.removeRecords(emptiedIds)
  }

  const { deleteIds, resumeDeletion } = createBatchDeleter({
    logger, recordStore, key: 'deleting-recordings', confirmDeletable: confirmFileClosed, deleteBatch
  })

  const copier = createPhotoLibraryCopier({ store, library, isAutoSaveAllowed, saveToPhotoLibrary })
  disposer.add(copier.dispose)

  return {
    library,
    handleRecordingComplete: onRecordingComplete,
    saveToPhotoLibrary,
    recoverRecordings,
    startTakeRecording: takeRecorder.startTakeRecording,
    stopTakeRecording: takeRecorder.stopTakeRecording,
    dispose: disposer.dispose,

    async initialize () {
      await library.loadRecordings().catch(notices.reportError)
      backups.startBackups()
      disposer.add(startWriteProbe({ store, clock, mediaStore }))
      // Not awaited: scanning a long file takes seconds, and a take that is still rolling must resume first.
      repair.startRepairs()
    },

    saveToFiles: createFileAction(async (recording) => {
      const { isSaved } = await documentPicker.saveFile(describeFile(recording))
      if (isSaved) await library.addCopy(recording.id, { location: 'files' })
    }),

    shareRecording: createFileAction((recording) => shareSheet.shareFile(describeFile(recording))),
    deleteRecording: (recordingId) => deleteIds([recordingId]),
    deleteRecordings: deleteIds,
    resumeDeletion
  }
}
