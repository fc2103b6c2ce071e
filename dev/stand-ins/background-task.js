// The background members of the `system` service. Only Android has a task, and a suspended app cannot start one.

import { createEmitter } from '#core/foundation/common/emitter.js'

export function createBackgroundTask ({ platform, isInForeground, onTaskChange }) {
  const suspensionChange = createEmitter()
  let hasTask = false
  let isSuspended = !isInForeground()

  function updateSuspension () {
    if (isSuspended !== (!isInForeground() && !hasTask)) suspensionChange.emit(isSuspended = !isSuspended)
  }

  return {
    /** Call it when `isInForeground()` has changed, before the app's listeners. */
    updateSuspension,
    isSuspended: () => isSuspended,
    onSuspensionChange: suspensionChange.subscribe,
    supportsBackgroundTask: () => platform === 'android',
    setBackgroundTask (task) {
      if (platform !== 'android' || isSuspended) return
      hasTask = task !== null
      onTaskChange(task)
      updateSuspension()
    }
  }
}
