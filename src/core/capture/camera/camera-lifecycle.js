// Keeps the camera open exactly while this device's role films, and configured as the store says. Calls to the
// service run one at a time, and each applies the newest state, so a dragged slider builds no backlog.

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { runWithRetry } from '#core/foundation/common/retry.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectNeedsCamera } from '#core/peers/membership/membership-slice.js'

import { cameraSlice, selectCamera, selectCameraConstraints } from './camera-slice.js'
import { subscribeSensorPreview } from './sensor-preview.js'

const REOPEN_BACKOFF = { minMs: 2000, maxMs: 2000 }
const DENIED_CODES = ['camera/permission-denied', 'camera/microphone-denied']

export function createCameraLifecycle ({ store, cameraService, clock, logger, system, notices }) {
  const disposer = createDisposer()
  const queue = createSerialQueue()
  let requestedSettings = null
  let reopenController = new AbortController()
  /** The camera's `status` when the app left the foreground. Null while the app is in the foreground. */
  let statusBeforeBackground = null

  const getCamera = () => selectCamera(store.getState())
  const updateCamera = (changes) => store.dispatch(cameraSlice.actions.updateCamera(changes))

  async function requestSettings (method) {
    const { settings } = selectCameraConstraints(store.getState())
    if (settings === requestedSettings) return
    updateCamera({ status: 'ready', settings: await cameraService[method](settings) })
    requestedSettings = settings
  }

  async function openService () {
    if (getCamera().status !== 'failed') updateCamera({ status: 'opening', problem: null })
    const previousProblem = getCamera().problem
    try {
      const permissions = await cameraService.requestPermissions()
      if (!permissions.camera) throw new AppError('camera/permission-denied', 'the camera permission is denied')
      if (!permissions.microphone) throw new AppError('camera/microphone-denied', 'the microphone permission is denied')
      const capabilities = await cameraService.getCapabilities()
      if (capabilities.lenses.length === 0) throw new AppError('camera/unavailable', 'capabilities.lenses is empty')
      updateCamera({ capabilities })
      await requestSettings('open')
      if (getCamera().problem === previousProblem) updateCamera({ problem: null })
    } catch (error) {
      logger.warn('the camera did not open', error)
      const isDenied = DENIED_CODES.includes(error.code)
      updateCamera({ status: isDenied ? 'denied' : 'failed', problem: serializeError(error, 'camera/unavailable') })
      if (!isDenied) throw error
    }
  }

  async function closeService () {
    requestedSettings = null
    updateCamera({ status: 'closed', problem: null, isMicrophoneInterrupted: false, isSensorPreview: false })
    await cameraService.close()
  }

  const applySettings = () => queue.enqueueTask(async () => {
    if (getCamera().status === 'ready') await requestSettings('configure')
  })

  /** Rejects if the camera did not open and another attempt may succeed. */
  const applyRole = () => queue.enqueueTask(async () => {
    const needsCamera = selectNeedsCamera(store.getState())
    if (needsCamera && getCamera().status !== 'ready') await openService()
    if (!needsCamera && getCamera().status !== 'closed') await closeService().catch(notices.reportError)
  })

  function refreshCamera () {
    reopenController.abort()
    reopenController = new AbortController()
    const { signal } = reopenController
    return applyRole().catch(() => {
      const initialDelayMs = REOPEN_BACKOFF.minMs
      runWithRetry({ clock, signal, backoff: REOPEN_BACKOFF, initialDelayMs, runAttempt: applyRole })
    })
  }

  function handleEvent ({ type, reason, microphone, isInterrupted }) {
    if (type === 'interruptionBegan') updateCamera({ problem: { code: 'camera/interrupted', params: { reason } } })
    if (type === 'interruptionEnded') updateCamera({ problem: null })
    if (type === 'microphoneChanged') updateCamera({ settings: { ...getCamera().settings, micId: microphone.id } })
    if (type === 'microphoneInterruptionChanged') updateCamera({ isMicrophoneInterrupted: isInterrupted })
  }

  // Android's permission prompt also leaves the foreground, so only a visit that began after the denial asks again.
  function handleForegroundChange (isInForeground) {
    if (isInForeground && statusBeforeBackground === 'denied') refreshCamera()
    statusBeforeBackground = isInForeground ? null : getCamera().status
  }

  function handleRoleChange (needsCamera) {
    if (!needsCamera) updateCamera({ takeFps: null })
    refreshCamera()
  }

  return {
    /** Rejects if the service refuses the settings. A failure to open is in the state instead. */
    applySettings,
    refreshCamera,
    dispose: disposer.dispose,
    initialize () {
      updateCamera({ settings: getCamera().preferences })
      disposer.add(
        () => reopenController.abort(),
        cameraService.onEvent(handleEvent),
        system.onForegroundChange(handleForegroundChange),
        subscribeToSelector(store, selectNeedsCamera, handleRoleChange),
        subscribeSensorPreview({ store, cameraService, queue, notices })
      )
    }
  }
}
