// The `logger`, `haptics` and `system` services, each recording its calls.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { createLogger } from '#core/foundation/logging/logger.js'
import { createBackgroundTask } from '#dev/stand-ins/background-task.js'

export function createFakeLogger () {
  const warnings = []
  const errors = []
  const infoEntries = []
  const logger = createLogger({
    output: {
      warn: (message, error) => { warnings.push({ message, error }) },
      error: (message, error) => { errors.push({ message, error }) }
    }
  })

  return {
    ...logger,
    info (message, fields) {
      infoEntries.push({ message, fields })
      logger.info(message, fields)
    },
    infoEntries,
    warnings,
    errors
  }
}

export function createFakeHaptics () {
  const feedbackKinds = []
  return { triggerFeedback: (kind) => { feedbackKinds.push(kind) }, feedbackKinds }
}

export function createFakeSystem ({ name = 'Phone', kind = 'phone', platform = 'ios' } = {}) {
  const foregroundChange = createEmitter()
  const state = {
    isInForeground: true,
    /** The running background task. */
    task: null,
    isKeptAwake: false,
    isOrientationLocked: false,
    isScreenPrivate: false,
    settingsOpenCount: 0
  }

  const { updateSuspension, ...backgroundTask } = createBackgroundTask({
    platform, isInForeground: () => state.isInForeground, onTaskChange (task) { state.task = task }
  })

  return {
    ...backgroundTask,
    getDeviceInfo: () => ({ name, kind, platform }),
    isInForeground: () => state.isInForeground,
    onForegroundChange: foregroundChange.subscribe,
    async openAppSettings () { state.settingsOpenCount++ },
    setKeepAwake (isEnabled) { state.isKeptAwake = isEnabled },
    setScreenPrivate (isPrivate) { state.isScreenPrivate = isPrivate },
    setOrientationLocked (isLocked) { state.isOrientationLocked = isLocked },

    // Test controls.
    state,
    setForeground (isInForeground, { endsTask = false } = {}) {
      state.isInForeground = isInForeground
      if (endsTask) backgroundTask.setBackgroundTask(null)
      updateSuspension()
      foregroundChange.emit(isInForeground)
    }
  }
}
