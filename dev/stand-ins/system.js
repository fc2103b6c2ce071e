// The `system`, `logger` and `haptics` services. What a phone would do outside the app is shown beside the phone.

import { createLogger } from '#core/foundation/logging/logger.js'

import { createBackgroundTask } from './background-task.js'

export const consoleLogger = createLogger({
  output: {
    warn: (...args) => console.info(`[${window.name}]`, ...args),
    error: (...args) => console.error(`[${window.name}]`, ...args)
  }
})

export const createHaptics = ({ phone }) => ({
  triggerFeedback: (kind) => phone.showActivity(`Haptic: ${kind}`)
})

export function createSystem ({ phone: { name, kind, controls, showActivity, setIndicators } }) {
  const platform = controls.getValue('platform')
  const isInForeground = () => !controls.getValue('isInBackground')
  const onTaskChange = (task) => setIndicators({ backgroundText: task?.text ?? null })
  const { updateSuspension, ...backgroundTask } = createBackgroundTask({ platform, isInForeground, onTaskChange })
  controls.onChange('isInBackground', updateSuspension)

  return {
    ...backgroundTask,
    isInForeground,
    getDeviceInfo: () => ({ platform, kind, name }),
    onForegroundChange: (listener) => controls.onChange('isInBackground', () => listener(isInForeground())),
    async openAppSettings () { showActivity('System settings: use More controls') },
    setKeepAwake: (isKeptAwake) => setIndicators({ isKeptAwake }),
    setScreenPrivate: (isPrivate) => showActivity(`${isPrivate ? 'Hidden' : 'Shown'} in the app switcher`),
    setOrientationLocked: (isLocked) => showActivity(isLocked ? 'Rotation locked' : 'Rotation unlocked')
  }
}
