// The `clock`, `deviceStatus`, `haptics` and `system` services on a phone.

import { createBackgroundService } from './background-service.js'

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning'
}

export function createClock ({ systemModule }) {
  let bootId = null

  return {
    getMonotonicUs: systemModule.getMonotonicUs,
    getBootId: () => (bootId ??= systemModule.getBootId()),
    convertEventTimestampToUs: systemModule.convertEventTimestampToUs,
    getWallTimeMs: Date.now,
    scheduleTimeout (callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs)
      return () => clearTimeout(timeoutId)
    }
  }
}

export const createDeviceStatus = ({ systemModule }) => ({
  getStatus: () => systemModule.getDeviceStatus(),
  onStatusChange: (listener) => systemModule.addEventListener('deviceStatusChanged', listener)
})

export const createHaptics = ({ hapticFeedback }) => ({
  // The switcher is used without looking, so its feedback does not follow Android's setting for keyboard taps.
  triggerFeedback: (kind) =>
    hapticFeedback.trigger(HAPTIC_TYPES[kind], { ignoreAndroidSystemSettings: kind === 'impact' })
})

export function createSystem ({ systemModule, backgroundModule = null, reactNative, logger }) {
  const { AppState, Dimensions, Linking, Platform } = reactNative
  let isKeptAwake = false
  let isScreenPrivate = false
  let isOrientationLocked = false

  // `inactive` is a system prompt or Control Centre over the app, which keeps running.
  const isInForeground = () => AppState.currentState !== 'background'

  function onForegroundChange (listener) {
    let wasInForeground = isInForeground()
    const subscription = AppState.addEventListener('change', () => {
      if (wasInForeground === isInForeground()) return
      wasInForeground = !wasInForeground
      listener(wasInForeground)
    })
    return () => subscription.remove()
  }

  function applyKeepAwake () {
    systemModule.setKeepAwake(isKeptAwake).catch((error) => logger.warn(`setKeepAwake(${isKeptAwake}) failed`, error))
  }

  function applyScreenPrivacy () {
    systemModule.setScreenPrivate(isScreenPrivate)
      .catch((error) => logger.warn(`setScreenPrivate(${isScreenPrivate}) failed`, error))
  }

  // In the background, Android may have no activity, and its display has the lock screen's or another app's
  // orientation.
  function applyOrientationLock () {
    if (!isInForeground()) return
    systemModule.setOrientationLocked(isOrientationLocked)
      .catch((error) => logger.warn(`setOrientationLocked(${isOrientationLocked}) failed`, error))
  }

  // iOS can reset the idle timer on activation, and Android may have a new activity.
  AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return
    applyKeepAwake()
    applyOrientationLock()
    if (isScreenPrivate) applyScreenPrivacy()
  })

  return {
    ...createBackgroundService({ backgroundModule, reactNative, isInForeground, onForegroundChange, logger }),
    isInForeground,
    onForegroundChange,
    openAppSettings: () => Linking.openSettings(),

    getDeviceInfo () {
      const { width, height } = Dimensions.get('screen')
      const kind = Math.min(width, height) >= 600 ? 'tablet' : 'phone'
      const iosName = kind === 'tablet' ? 'iPad' : 'iPhone'
      return { platform: Platform.OS, kind, name: Platform.OS === 'ios' ? iosName : Platform.constants.Model }
    },

    setKeepAwake (isEnabled) {
      isKeptAwake = isEnabled
      applyKeepAwake()
    },

    setScreenPrivate (isPrivate) {
      isScreenPrivate = isPrivate
      applyScreenPrivacy()
    },

    setOrientationLocked (isLocked) {
      isOrientationLocked = isLocked
      applyOrientationLock()
    }
  }
}
