// Takes photos and remembers their settings. No action rejects. During a take, a photo uses a format that leaves the
// recording running.

import { selectCamera } from '#core/capture/camera/camera-slice.js'
import { buildPhoto } from '#core/capture/recordings/recording.js'
import { MIN_RECORDING_BYTES, selectHasFreeBytes } from '#core/device/device-status/device-status-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { findSchemaViolation } from '#core/foundation/common/schema.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'

import { PHOTO_SETTINGS_FORMAT } from './photo-settings.js'
import { photosSlice, selectPhotoConstraints, selectPhotoPreferences } from './photos-slice.js'

export function createPhotosController ({
  store, cameraService, clock, crypto, mediaStore, recordStore, notices, library, recoverRecordings,
  onRecordingComplete, isAutoSaveAllowed
}) {
  const preferences = createPersistedState({
    store,
    recordStore,
    notices,
    key: 'photo-settings',
    format: PHOTO_SETTINGS_FORMAT,
    selectValue: selectPhotoPreferences,
    createUpdateAction: photosSlice.actions.updatePreferences
  })

  function getCaptureSettings () {
    const state = store.getState()
    const { status } = selectCamera(state)
    if (status !== 'ready') throw new AppError('camera/not-open', `camera status is ${status}`)
    if (!selectHasFreeBytes(state, MIN_RECORDING_BYTES)) {
      throw new AppError('photos/storage-full', `freeBytes is below ${MIN_RECORDING_BYTES}`)
    }
    const constraints = selectPhotoConstraints(state)
    if (!constraints) throw new AppError('photos/unavailable', 'the lens has no photo format that is available now')
    return constraints.settings
  }

  /** Resolves if the whole photo is at `path` despite `error`. */
  async function recoverPhoto ({ id, path }, error) {
    await library.updateRecording(id, { status: 'unrecovered' })
    await recoverRecordings()
    const photo = library.getRecording(id)
    if (photo?.status !== 'complete') throw error
    if (photo.path === path) return
    throw new AppError('photos/original-kept', `photo ${id} was not encoded: ${error.message}`, { cause: error })
  }

  async function writePhoto (attempt) {
    const settings = getCaptureSettings()
    const { id, path, ...fields } = buildPhoto({ clock, crypto, format: settings.format })
    // The record comes first, so that a killed app still knows the file.
    await library.addRecording({ id, path, ...fields })
    try {
      const { width, height } = await cameraService.capturePhoto({ path, settings })
      await library.updateRecording(id, { width, height })
      await library.updateRecording(id, { status: 'complete', sizeBytes: await mediaStore.getSizeBytes(path) })
      onRecordingComplete(id)
    } catch (error) {
      await recoverPhoto({ id, path }, error)
    }
    // Any other photo is confirmed by its copy to the photo library.
    if (!isAutoSaveAllowed(path)) attempt.showNotice('photos/saved-privately')
    return id
  }

  return {
    initialize: preferences.loadState,

    /** Resolves to the new Recording's id, or to null after a notice has said why there is none. */
    capturePhoto () {
      const attempt = notices.startAttempt('photo')
      return writePhoto(attempt).catch((error) => {
        attempt.reportError(error)
        return null
      })
    },

    async updateSettings (changes) {
      const nextPreferences = { ...selectPhotoPreferences(store.getState()), ...changes }
      const violation = findSchemaViolation(PHOTO_SETTINGS_FORMAT.schema, nextPreferences)
      if (violation) notices.reportError(new AppError('camera/invalid-settings', violation))
      else await preferences.updateState(changes)
    }
  }
}
