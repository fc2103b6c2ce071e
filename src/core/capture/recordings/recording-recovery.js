// Makes playable each file that the camera did not close: after a kill, a fault or a pulled drive. A file is removed
// only if it is too short to hold a whole fragment; anything longer that cannot be read is kept and reported.

import { estimateRecordingBytesPerSecond } from '#core/capture/camera/data-rates.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { recoverMp4File } from '#core/foundation/mp4/recover-mp4-file.js'
import { getOriginalPhotoPath } from '#core/foundation/services/camera-settings.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'

import { selectAllRecordings } from './recordings-slice.js'

const MAX_FRAGMENT_SECONDS = 2

export function createRecordingRecovery ({ store, mediaStore, transcoder, notices, library, onRecordingComplete }) {
  const queue = createSerialQueue()

  async function handleUnreadableFile ({ id, path, durationMs, width, height, fps, codec }) {
    const sizeBytes = await mediaStore.getSizeBytes(path)
    const resolution = Math.min(width, height) > 1080 ? '4K' : '1080p'
    const maxFragmentBytes = estimateRecordingBytesPerSecond({ resolution, fps, codec }) * MAX_FRAGMENT_SECONDS
    if (durationMs < MAX_FRAGMENT_SECONDS * 1000 && (sizeBytes ?? 0) < maxFragmentBytes) {
      return library.removeRecording(id)
    }
    // The mounted drive is another one.
    if (sizeBytes === null && getPathVolume(path) === 'ssd') return
    await library.updateRecording(id, { status: 'damaged', sizeBytes: sizeBytes ?? 0, isProxyNeeded: false })
    notices.showNotice('recordings/damaged')
  }

  /** While the uncropped original exists, the file at `path` may be partial, so the original becomes the photo. */
  async function recoverPhoto ({ id, path, format }) {
    const originals = [format, 'JPEG'].map((format) => ({ format, path: getOriginalPhotoPath(path, format) }))
    for (const file of [...originals, { format, path }]) {
      const sizeBytes = await mediaStore.getSizeBytes(file.path)
      if (!sizeBytes) continue
      if (file.path !== path) await mediaStore.remove(path)
      await library.updateRecording(id, { ...file, status: 'complete', sizeBytes })
      return onRecordingComplete(id)
    }
    await library.removeRecording(id)
  }

  async function recoverRecording (recording) {
    if (recording.type === 'photo') return recoverPhoto(recording)
    const media = await recoverMp4File({ mediaStore, path: recording.path })
    if (!media) return handleUnreadableFile(recording)
    await transcoder.indexRecording(recording.path)
    const { durationUs, ...fields } = { ...media, sizeBytes: await mediaStore.getSizeBytes(recording.path) }
    await library.updateRecording(recording.id, { ...fields, status: 'complete', durationMs: durationUs / 1000 })
    onRecordingComplete(recording.id)
  }

  return {
    /** Never rejects. A file on a missing drive waits for the next call. */
    recoverRecordings: () => queue.enqueueTask(async () => {
      for (const recording of selectAllRecordings(store.getState()).filter(({ status }) => status === 'unrecovered')) {
        await recoverRecording(recording).catch((error) => {
          if (error.code !== 'storage/drive-missing') notices.reportError(error)
        })
      }
    })
  }
}
