// The TallycutSystem module.

import { SYSTEM_MODULE } from '#platform/system/system-module.js'

export function createSimulatedDeviceStatus ({ platform, clock }) {
  let status = { batteryPct: 82, isCharging: false, thermalState: 'nominal' }
  let isKeptAwake = false
  let isOrientationLocked = false
  let isScreenPrivate = false
  let systemModule = null

  return {
    isKeptAwake: () => isKeptAwake,
    isOrientationLocked: () => isOrientationLocked,
    isScreenPrivate: () => isScreenPrivate,
    updateStatus (changes) {
      status = { ...status, ...changes }
      systemModule?.emitEvent('deviceStatusChanged', status)
    },

    install (host) {
      systemModule = host.registerAppModule(SYSTEM_MODULE, {
        getMonotonicUs: clock.getMonotonicUs,
        getBootId: clock.getBootId,
        convertEventTimestampToUs: clock.convertEventTimestampToUs,
        getDeviceStatus: () => status,
        setKeepAwake (isEnabled) { isKeptAwake = isEnabled },
        setScreenPrivate (isPrivate) { isScreenPrivate = isPrivate },
        // Android may destroy an activity in the background. `currentActivity` is then null (ReactHostImpl.kt), so the
        // call is lost.
        setOrientationLocked (isLocked) {
          if (platform === 'ios' || host.activity.getState() !== 'background') isOrientationLocked = isLocked
        }
      })
      host.onExit(() => { isKeptAwake = isOrientationLocked = isScreenPrivate = false })
    }
  }
}
