// The user's and the host's changes to the camera. Only `applyChanges` rejects.

import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { findSchemaViolation } from '#core/foundation/common/schema.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { FIXED_KEYS, releaseLocks } from '#core/foundation/services/camera-settings.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'
import { selectNeedsCamera } from '#core/peers/membership/membership-slice.js'

import { createCameraLifecycle } from './camera-lifecycle.js'
import { CAMERA_SETTINGS_FORMAT } from './camera-preferences.js'
import { cameraSlice, selectCamera, selectCameraPreferences } from './camera-slice.js'

const KEYS_LOCKED_WHILE_RECORDING = [...FIXED_KEYS, 'destination']

const resetMetering = (preferences) => ({ meteringPoint: null, ...releaseLocks(preferences) })

export function createCameraController ({
  store, cameraService, clock, logger, mediaStore, system, recordStore, notices, deviceStatus
}) {
  const disposer = createDisposer()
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

  /** Applies and remembers `changes`. If they are refused, it rejects and the previous settings stay. */
  async function applyChanges (changes) {
    const { preferences: previousPreferences, settings } = getCamera()
    const isNewLens = 'lensId' in changes && changes.lensId !== settings.lensId
    const lensChanges = isNewLens && { zoom: 1, ...resetMetering(previousPreferences) }
    if (changes.destination === 'ssd') await assertDriveMounted()
    assertChangesAllowed(changes)
    try {
      await Promise.all([preferences.updateState({ ...lensChanges, ...changes }), lifecycle.applySettings()])
    } catch (error) {
      await preferences.updateState(previousPreferences)
      throw error
    }
  }

  // Resets the fixed orientation, the metering point and the locks when the role stops using the camera. They depend on
  // where the phone stands, so in the next shoot they would give rotated or wrongly metered video.
  function handleRoleChange (needsCamera) {
    const previousPreferences = getCamera().preferences
    const changes = { orientation: 'auto', ...resetMetering(previousPreferences) }
    const isChanged = Object.entries(changes).some(([key, value]) => value !== previousPreferences[key])
    if (!needsCamera && isChanged) preferences.updateState(changes)
  }

  return {
    applyChanges,
    /** Tries again after a denial or a failure. */
    openCamera: lifecycle.refreshCamera,
    dispose: disposer.dispose,

    async initialize () {
      await preferences.loadState()
      lifecycle.initialize()
      disposer.add(lifecycle.dispose, subscribeToSelector(store, selectNeedsCamera, handleRoleChange))
    },

    /** As `applyChanges`, but a notice says why they were refused. */
    updateSettings (changes) {
      const attempt = notices.startAttempt('cameraSettings')
      return applyChanges(changes).catch(attempt.reportError)
    },

    setPhotoMode (isPhotoMode) { store.dispatch(cameraSlice.actions.updateCamera({ isPhotoMode })) },

    /** Takes the result of `findHeldOrientation`. */
    setHeldOrientation (heldOrientation) {
      if (heldOrientation === getCamera().heldOrientation) return
      store.dispatch(cameraSlice.actions.updateCamera({ heldOrientation }))
    },

    /** Follows the host's rate, or the user's own for null. Resolves once no change of settings is pending. */
    async applyTakeFps (takeFps) {
      if (takeFps !== getCamera().takeFps) store.dispatch(cameraSlice.actions.updateCamera({ takeFps }))
      // The previous take's file may still be closing; the next clip applies the rate again before it starts.
      await lifecycle.applySettings().catch((error) => logger.warn(`takeFps ${takeFps} was not applied`, error))
    }
  }
}
