// The `photoLibrary` service on @react-native-camera-roll/camera-roll.

import { AppError } from '#core/foundation/common/app-error.js'

const DENIED_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED']
// Android's errno, and PHPhotosError.notEnoughSpace.
const FULL_DISK_PATTERN = /ENOSPC|\b3305\b/

// With add-only permission iOS saves the asset, the library fails to read it back, and it rejects with no NSError.
// A save that really failed carries the NSError's own domain.
const isReadBackFailure = (error) => error.code === 'E_UNABLE_TO_SAVE' && error.domain === 'RCTErrorDomain'

function getErrorCode (error) {
  if (DENIED_CODES.includes(error.code)) return 'photo-library/denied'
  return FULL_DISK_PATTERN.test(error.message) ? 'storage/full' : 'photo-library/save-failed'
}

export function createPhotoLibrary ({ CameraRoll, mediaStore }) {
  return {
    async saveMedia ({ path, type }) {
      const { uri, release } = await mediaStore.openUri(path)
      try {
        await CameraRoll.saveAsset(uri, { type })
      } catch (cause) {
        if (!isReadBackFailure(cause)) {
          throw new AppError(getErrorCode(cause), `path ${path}: ${cause.message}`, { cause })
        }
      } finally {
        release()
      }
    }
  }
}
