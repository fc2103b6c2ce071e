// The user's and the host's changes to the camera. No action rejects.

import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { findSchemaViolation } from '#core/foundation/common/schema.js'
import { FIXED_KEYS } from '#core/foundation/services/camera-settings.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'

import { createCameraLifecycle } from './camera-lifecycle.js'
import { CAMERA_SETTINGS_FORMAT } from './camera-preferences.js'
import { cameraSlice, selectCamera, selectCameraPreferences } from './camera-slice.js'

const KEYS_LOCKED_WHILE_RECORDING = [...FIXED_KEYS, 'destination']

export function createCameraController ({
  store, cameraService, clock, logger, mediaStore, system, recordStore, notices, deviceStatus
}) {
  const lifecycle = createCameraLifecycle({ store, cameraService, clock, logger, system, notices })
  const preferences = createPersistedState({
    store,
    recordStore,
    notices,
    key: 'camera-settings',
    format: CAMERA_SETTINGS_FORMAT,
    selectValue: selectCameraPreferences,
    createUpdateAction: cameraSlice.actions.updatePreferences
  })
  const getCamera = () => selectCamera(store.getState())

  async function assertDriveMounted () {
    if (!selectIsDriveMounted(store.getState())) await mediaStore.selectDrive()
    await deviceStatus.refreshFreeBytes()
    if (!selectIsDriveMounted(store.getState())) {
      throw new AppError('storage/drive-missing', 'volume ssd is not mounted')
    }
  }

  function assertChangesAllowed (changes) {
    const violation = findSchemaViolation(CAMERA_SETTINGS_FORMAT.schema, { ...getCamera().preferences, ...changes })
    if (violation) throw new AppError('camera/invalid-settings', violation)
    const lockedKey =
      KEYS_LOCKED_WHILE_RECORDING.find((key) => key in changes && changes[key] !== getCamera().settings[key])
    if (lockedKey && selectIsRecording(store.getState())) {
      throw new AppError('camera/busy', `${lockedKey} cannot change during a recording`)
    }
  }

  return {
    /** Tries again after a denial or a failure. */
    openCamera: lifecycle.refreshCamera,
    dispose: lifecycle.dispose,

    async initialize () {
      await preferences.loadState()
      lifecycle.initialize()
    },

    /** Applies and remembers `changes`. If they are refused, the previous settings stay and a notice says why. */
    async updateSettings (changes) {
      const attempt = notices.startAttempt('cameraSettings')
      const previousPreferences = getCamera().preferences
      try {
        if (changes.destination === 'ssd') await assertDriveMounted()
        assertChangesAllowed(changes)
        await Promise.all([preferences.updateState(changes), lifecycle.applySettings()])
      } catch (error) {
        attempt.reportError(error)
        if (getCamera().preferences !== previousPreferences) await preferences.updateState(previousPreferences)
      }
    },

    /** Follows the host's rate, or the user's own for null. Resolves once no change of settings is pending. */
    async applyTakeFps (takeFps) {
      if (takeFps !== getCamera().takeFps) store.dispatch(cameraSlice.actions.updateCamera({ takeFps }))
      // The previous take's file may still be closing; the next clip applies the rate again before it starts.
      await lifecycle.applySettings().catch((error) => logger.warn(`takeFps ${takeFps} was not applied`, error))
    }
  }
}
