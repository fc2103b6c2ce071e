// The TallycutBackground module, and Android's rules for a foreground service. The titles are those of its guides.

import { readFileSync } from 'node:fs'

import { BACKGROUND_MODULE } from '#platform/system/background-module.js'

const MANIFEST = readFileSync(new URL('../../../android/app/src/main/AndroidManifest.xml', import.meta.url), 'utf8')
const DECLARED_TYPES = MANIFEST.match(/foregroundServiceType="(.*?)"/)[1].split('|')
// The running time after which Android stops a time-limited service (its guide "Foreground service timeouts").
const TIME_LIMIT_MS = 6 * 3600_000
const TIME_LIMIT_API_LEVEL = 35
const TYPE_RULES = {
  camera: { minApiLevel: 30, runtimePermission: 'camera' },
  microphone: { minApiLevel: 30, runtimePermission: 'microphone' },
  connectedDevice: { minApiLevel: 29, installPermission: 'CHANGE_NETWORK_STATE' },
  dataSync: { minApiLevel: 29, hasTimeLimit: true },
  mediaProcessing: { minApiLevel: 35, hasTimeLimit: true }
}

const isDeclared = (name) => MANIFEST.includes(`<uses-permission android:name="android.permission.${name}" />`)

export function createSimulatedForegroundService ({ apiLevel, clock, permissions }) {
  // From Android 14, `startForeground` throws a SecurityException that lists these permissions.
  function assertTypeAllowed (type) {
    const { minApiLevel, runtimePermission, installPermission = [] } = TYPE_RULES[type]
    const typePermission = `FOREGROUND_SERVICE_${type.replace(/[A-Z]/, '_$&').toUpperCase()}`
    const isAllowed = apiLevel >= minApiLevel && DECLARED_TYPES.includes(type) &&
      ['FOREGROUND_SERVICE', typePermission].concat(installPermission).every(isDeclared) &&
      (!runtimePermission || permissions.getStatus(runtimePermission) === 'authorized')
    if (!isAllowed) throw new Error(`a foreground service of type ${type} is not allowed`)
  }

  const service = {
    /** `{ title, body }` while the service runs. */
    notification: null,
    /** As a maker's battery manager can. */
    refusesStart: false,

    install (host) {
      const { activity } = host
      let cancelTimeLimit = null

      function stopService () {
        cancelTimeLimit?.()
        if (!service.notification) return
        service.notification = null
        activity.setServiceTypes(null)
        emitEvent('backgroundServiceStopped', null)
      }

      const { emitEvent } = host.registerAppModule(BACKGROUND_MODULE, {
        stopService,
        updateNotification (text) { service.notification &&= text },
        startService (types, text) {
          // "Restrictions on starting a foreground service from the background".
          if (activity.getState() === 'background' || service.refusesStart) {
            throw new Error('ForegroundServiceStartNotAllowedException')
          }
          types.forEach(assertTypeAllowed)
          cancelTimeLimit?.()
          if (apiLevel >= TIME_LIMIT_API_LEVEL && types.some((type) => TYPE_RULES[type].hasTimeLimit)) {
            cancelTimeLimit = clock.scheduleTimeout(stopService, TIME_LIMIT_MS)
          }
          if (!service.notification) host.startHeadlessTask?.(BACKGROUND_MODULE.name)
          service.notification = text
          activity.setServiceTypes(types)
        }
      })
      host.onExit(stopService)
    }
  }
  return service
}
