// Makes playable each file that the camera did not close: after a kill, a fault or a pulled drive. A file is removed
// only if it is too short to hold a whole fragment; anything longer that cannot be read is kept and reported.

import { estimateRecordingBytesPerSecond } from '#core/capture/camera/data-rates.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { recoverMp4File } from '#core/foundation/mp4/recover-mp4-file.js'
import { probeVideoFormat } from '#core/foundation/mp4/video-format.js'
import { getOriginalPhotoPath } from '#core/foundation/services/camera-settings.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'

import { applyVideoFormat } from './rebuilt-recording.js'

// An upper bound on the duration of one fragment, which is nominally 1 s.
const MAX_FRAGMENT_SECONDS = 2

export function createRecordingRecovery ({ mediaStore, transcoder, notices, library, onRecordingComplete }) {
  async function handleUnreadableFile ({ id, path, durationMs, width, height, fps, codec, isRebuilt }) {
    const sizeBytes = await mediaStore.getSizeBytes(path)
    const resolution = Math.min(width, height) > 1080 ? '4K' : '1080p'
    const maxFragmentBytes = estimateRecordingBytesPerSecond({ resolution, fps, codec }) * MAX_FRAGMENT_SECONDS
    if (!isRebuilt && durationMs < MAX_FRAGMENT_SECONDS * 1000 && (sizeBytes ?? 0) < maxFragmentBytes) {
      return library.removeRecording(id)
    }
    if (sizeBytes === null && getPathVolume(path) === 'ssd') {
      throw new AppError('storage/drive-missing', `path ${path} is not on the mounted drive`)
    }
    await library.discardProxy(id, { status: 'damaged', sizeBytes: sizeBytes ?? 0, isProxyNeeded: false })
    notices.showLongNotice('recordings/damaged')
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

  async function probeRebuiltVideo (recording) {
    const isUnprobed = recording.isRebuilt && recording.width === 0
    const format = isUnprobed && await probeVideoFormat({ mediaStore, path: recording.path })
    if (format) await library.updateRecording(recording.id, applyVideoFormat(recording, format))
  }

  return {
    /** Unless `isIndexRequired`, a file whose index cannot be written is completed, and left to `verifyVideo`. */
    async recoverRecording (recording, { isIndexRequired }) {
      const { id, type, path } = recording
      if (type === 'photo') return recoverPhoto(recording)
      await library.closeLiveProxy(id)
      const media = await recoverMp4File({ mediaStore, path })
      if (!media) return handleUnreadableFile(recording)
      await transcoder.indexRecording(path).catch((error) => {
        if (isIndexRequired) throw error
      })
      await probeRebuiltVideo(recording)
      const { durationUs, ...fields } = { ...media, ...await library.measureVideo(recording) }
      // The first frame was never stored, so `rawTimes` is only the instant at which it was requested.
      if (recording.rawTimes && recording.width === 0 && !recording.isRebuilt) {
        Object.assign(fields, { rawTimes: undefined, isAligned: false })
      }
      await library.updateRecording(id, { ...fields, status: 'complete', durationMs: durationUs / 1000 })
      onRecordingComplete(id)
    },

    /** Gives a complete video the index that it lacks, and its record the values of its file. */
    async verifyVideo (recording) {
      const { id, path } = recording
      await transcoder.indexRecording(path)
      await probeRebuiltVideo(recording)
      const hasGrown = await mediaStore.getSizeBytes(path) > recording.sizeBytes
      if (hasGrown) await library.updateRecording(id, await library.measureVideo(recording))
    }
  }
}
