// Encoders report a full or missing volume in many ways, so the cause of a failed write is read from the volume itself.

import { AppError } from '#core/foundation/common/app-error.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'

const FULL_VOLUME_FREE_BYTES = 100e6

/** Returns the AppError for `error`: `storage/drive-missing`, `storage/full` or else `fallbackCode`. */
export async function diagnoseWriteFailure ({ mediaStore, path, error, fallbackCode }) {
  const code = await mediaStore.freeBytes(getPathVolume(path)).then(
    (freeBytes) => freeBytes < FULL_VOLUME_FREE_BYTES ? 'storage/full' : fallbackCode,
    (volumeError) => volumeError.code === 'storage/drive-missing' ? volumeError.code : fallbackCode
  )
  return new AppError(code, `writing path ${path} failed: ${error.message}`, { cause: error })
}
