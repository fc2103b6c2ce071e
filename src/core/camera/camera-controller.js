// Keeps the camera open exactly while this device's role films, and configured as the store says. Calls to the
// service run one at a time, and each applies the newest state, so a dragged slider builds no backlog.

import { AppError, serializeError } from '#core/common/app-error.js'
import { createDisposer } from '#core/common/disposer.js'
import { findSchemaViolation } from '#core/common/schema.js'
import { createSerialQueue } from '#core/common/serial-queue.js'
import { subscribeToSelector } from '#core/common/store-subscription.js'
import { selectIsDriveMounted } from '#core/device-status/device-status-slice.js'
import { selectIsRecording } from '#core/recordings/recordings-slice.js'
import { FORMAT_KEYS } from '#core/services/camera-settings.js'
import { createPersistedState } from '#core/storage/persisted-state.js'

import { CAMERA_SETTINGS_FORMAT } from './camera-preferences.js'
import {
  cameraSlice, selectCamera, selectCameraConstraints, selectCameraPreferences, selectIsTakeFpsSupported
} from './camera-slice.js'

const REOPEN_DELAY_MS = 2000
const DENIED_CODES = ['camera/permission-denied', 'camera/microphone-denied']
const KEYS_LOCKED_WHILE_RECORDING = [...FORMAT_KEYS, 'destination']

const selectNeedsCamera = (state) => ['camera', 'lead'].includes(state.membership.role)

export function createCameraController ({ store, services, recordStore, notices, deviceStatus }) {
  const { camera, clock, logger, mediaStore, system } = services
  const disposer = createDisposer()
  const queue = createSerialQueue()
  const preferences = createPersistedState({
    store,
    recordStore,
    notices,
    key: 'camera-settings',
    format: CAMERA_SETTINGS_FORMAT,
    selectValue: selectCameraPreferences,
    createUpdateAction: cameraSlice.actions.updatePreferences
  })
  let requestedSettings = null
  let cancelReopen = null
  let wasDeniedInBackground = false

  const getCamera = () => selectCamera(store.getState())
  const updateCamera = (changes) => store.dispatch(cameraSlice.actions.updateCamera(changes))

  async function requestSettings (method) {
    const { settings } = selectCameraConstraints(store.getState())
    if (settings === requestedSettings) return
    updateCamera({ status: 'ready', settings: await camera[method](settings) })
    requestedSettings = settings
  }

  async function openService () {
    if (getCamera().status !== 'failed') updateCamera({ status: 'opening', problem: null })
    const previousProblem = getCamera().problem
    try {
      const permissions = await camera.requestPermissions()
      if (!permissions.camera) throw new AppError('camera/permission-denied', 'the camera permission is denied')
      if (!permissions.microphone) throw new AppError('camera/microphone-denied', 'the microphone permission is denied')
      const capabilities = await camera.getCapabilities()
      if (capabilities.lenses.length === 0) throw new AppError('camera/unavailable', 'capabilities.lenses is empty')
      updateCamera({ capabilities })
      await requestSettings('open')
      if (getCamera().problem === previousProblem) updateCamera({ problem: null })
    } catch (error) {
      logger.warn('the camera did not open', error)
      const isDenied = DENIED_CODES.includes(error.code)
      updateCamera({ status: isDenied ? 'denied' : 'failed', problem: serializeError(error, 'camera/unavailable') })
      if (!isDenied) cancelReopen = clock.scheduleTimeout(refreshCamera, REOPEN_DELAY_MS)
    }
  }

  async function closeService () {
    requestedSettings = null
    updateCamera({ status: 'closed', problem: null })
    await camera.close()
  }

  const applyState = () => queue.enqueueTask(async () => {
    cancelReopen?.()
    const { status } = getCamera()
    if (selectNeedsCamera(store.getState())) await (status === 'ready' ? requestSettings('configure') : openService())
    else if (status !== 'closed') await closeService()
  })

  const refreshCamera = () => applyState().catch(notices.reportError)

  async function assertDriveMounted () {
    if (!selectIsDriveMounted(store.getState())) await mediaStore.selectDrive()
    await deviceStatus.refreshFreeBytes()
    if (!selectIsDriveMounted(store.getState())) throw new AppError('storage/drive-missing', 'volume ssd is not mounted')
  }

  function assertChangesAllowed (changes) {
    const violation = findSchemaViolation(CAMERA_SETTINGS_FORMAT.schema, { ...getCamera().preferences, ...changes })
    if (violation) throw new AppError('camera/invalid-settings', violation)
    const lockedKey = KEYS_LOCKED_WHILE_RECORDING.find((key) => key in changes && changes[key] !== getCamera().settings[key])
    if (lockedKey && selectIsRecording(store.getState())) {
      throw new AppError('camera/busy', `${lockedKey} cannot change during a recording`)
    }
  }

  function handleEvent (event) {
    if (event.type === 'interruptionBegan') updateCamera({ problem: { code: 'camera/interrupted', params: { reason: event.reason } } })
    if (event.type === 'interruptionEnded') updateCamera({ problem: null })
    if (event.type === 'microphoneChanged') updateCamera({ settings: { ...getCamera().settings, micId: event.microphone.id } })
  }

  // Android's permission prompt also leaves the foreground, so only a visit that began after the denial asks again.
  function handleForegroundChange (isInForeground) {
    if (isInForeground && wasDeniedInBackground) refreshCamera()
    wasDeniedInBackground = !isInForeground && getCamera().status === 'denied'
  }

  return {
    /** Tries again after a denial or a failure. */
    openCamera: refreshCamera,
    dispose: disposer.dispose,

    async initialize () {
      await preferences.loadState()
      updateCamera({ settings: getCamera().preferences })
      disposer.add(
        () => cancelReopen?.(),
        camera.onEvent(handleEvent),
        system.onForegroundChange(handleForegroundChange),
        subscribeToSelector(store, selectNeedsCamera, (needsCamera) => {
          if (!needsCamera) updateCamera({ takeFps: null })
          refreshCamera()
        })
      )
    },

    /** Applies and remembers `changes`. If they are refused, the previous settings stay and a notice says why. */
    async updateSettings (changes) {
      const previousPreferences = getCamera().preferences
      try {
        if (changes.destination === 'ssd') await assertDriveMounted()
        assertChangesAllowed(changes)
        await Promise.all([preferences.updateState(changes), applyState()])
      } catch (error) {
        notices.reportError(error)
        if (getCamera().preferences !== previousPreferences) await preferences.updateState(previousPreferences)
      }
    },

    /** Follows the host's rate, or the user's own for null. Resolves, once it is applied, to whether the lens has it. */
    async applyTakeFps (takeFps) {
      if (takeFps !== getCamera().takeFps) updateCamera({ takeFps })
      // The previous take's file may still be closing; the next clip applies the rate again before it starts.
      if (getCamera().status !== 'denied') {
        await applyState().catch((error) => logger.warn(`takeFps ${takeFps} was not applied`, error))
      }
      return selectIsTakeFpsSupported(store.getState())
    }
  }
}
