// The TallycutSystem module.

import { SYSTEM_MODULE } from '#platform/system/system-module.js'

export function createSimulatedDeviceStatus ({ clock }) {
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
        setOrientationLocked (isLocked) { isOrientationLocked = isLocked }
      })
      host.onExit(() => { isKeptAwake = isOrientationLocked = isScreenPrivate = false })
    }
  }
}
