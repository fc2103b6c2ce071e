// The background members of the `system` service. Android runs the task in a foreground service. iOS has no such thing,
// and its `backgroundModule` is null.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

import { BACKGROUND_MODULE } from './background-module.js'

// The API levels that introduced these service types. Below CAPTURE_TYPES_API_LEVEL, any foreground service may use the
// camera and the microphone.
const CAPTURE_TYPES_API_LEVEL = 30
const MEDIA_PROCESSING_API_LEVEL = 35

function listServiceTypes ({ usesCamera, usesLink }, apiLevel) {
  const types = [
    ...usesCamera && apiLevel >= CAPTURE_TYPES_API_LEVEL ? ['camera', 'microphone'] : [],
    ...usesLink ? ['connectedDevice'] : []
  ]
  // The system ends a service of these two types after six hours, so they are never added to a shoot's.
  return types.length > 0 ? types : [apiLevel >= MEDIA_PROCESSING_API_LEVEL ? 'mediaProcessing' : 'dataSync']
}

export function createBackgroundService ({
  backgroundModule, reactNative: { AppRegistry, Platform }, isInForeground, onForegroundChange, logger
}) {
  const queue = createSerialQueue()
  const suspensionChange = createEmitter()
  let task = null
  /** Joined by commas. Null while the service is not running. */
  let runningTypes = null

  const isSuspended = () => !isInForeground() && runningTypes === null
  let wasSuspended = isSuspended()

  function publishSuspension () {
    if (wasSuspended !== isSuspended()) suspensionChange.emit(wasSuspended = !wasSuspended)
  }

  function setRunningTypes (types) {
    runningTypes = types
    publishSuspension()
  }

  async function applyTask () {
    if (!task) {
      if (runningTypes !== null) await backgroundModule.stopService()
      return setRunningTypes(null)
    }
    const types = listServiceTypes(task, Platform.Version)
    // Android lets only an app in the foreground start a service or give it the camera.
    if (isInForeground() && types.join() !== runningTypes) {
      await backgroundModule.startService(types, task.text)
      setRunningTypes(types.join())
    } else if (runningTypes !== null) {
      await backgroundModule.updateNotification(task.text)
    }
  }

  function reconcileService () {
    if (!backgroundModule) return
    queue.enqueueTask(applyTask).catch((error) => logger.warn('the foreground service was not updated', error))
  }

  onForegroundChange(() => {
    publishSuspension()
    reconcileService()
  })
  if (backgroundModule) {
    // The service finishes the task when it ends.
    AppRegistry.registerHeadlessTask(BACKGROUND_MODULE.name, () => () => new Promise(() => {}))
    backgroundModule.addEventListener('backgroundServiceStopped', () => setRunningTypes(null))
  }

  return {
    isSuspended,
    onSuspensionChange: suspensionChange.subscribe,
    supportsBackgroundTask: () => backgroundModule !== null,
    setBackgroundTask (nextTask) {
      task = nextTask
      reconcileService()
    }
  }
}
