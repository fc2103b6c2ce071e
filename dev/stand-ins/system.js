// The `system`, `logger` and `haptics` services. What a phone would do outside the app is shown beside the phone.

import { createLogger } from '#core/foundation/logging/logger.js'

export const consoleLogger = createLogger({
  output: {
    warn: (...args) => console.info(`[${window.name}]`, ...args),
    error: (...args) => console.error(`[${window.name}]`, ...args)
  }
})

export const createHaptics = ({ phone }) => ({
  triggerFeedback: (kind) => phone.showActivity(`Haptic: ${kind}`)
})

export const createSystem = ({ phone: { name, kind, controls, showActivity, setIndicators } }) => ({
  getDeviceInfo: () => ({ platform: 'ios', kind, name }),
  isInForeground: () => !controls.getValue('isInBackground'),
  onForegroundChange: (listener) => controls.onChange('isInBackground', (isInBackground) => listener(!isInBackground)),
  async openAppSettings () { showActivity('System settings: use More controls') },
  setKeepAwake: (isKeptAwake) => setIndicators({ isKeptAwake }),
  setScreenPrivate: (isPrivate) => showActivity(`${isPrivate ? 'Hidden' : 'Shown'} in the app switcher`),
  setOrientationLocked: (isLocked) => showActivity(isLocked ? 'Rotation locked' : 'Rotation unlocked')
})
