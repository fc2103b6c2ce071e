// One run of the app on a simulated phone: the production Link on simulated libraries and native modules.

import { EventEmitter } from 'node:events'

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createRadioLink } from '#platform/link/radio-link.js'

import { createSimulatedBleManager, createSimulatedPeripheralModule } from './simulated-ble.js'
import { createSimulatedSocketsModule } from './simulated-sockets.js'
import { createSimulatedGroupModule, createSimulatedWifiModule } from './simulated-wifi.js'

const MODULE_FACTORIES = {
  TallycutBlePeripheral: createSimulatedPeripheralModule,
  TallycutSockets: createSimulatedSocketsModule,
  TallycutWifi: createSimulatedWifiModule,
  TallycutWifiGroup: createSimulatedGroupModule
}

function createPermissionsAndroid (device) {
  return {
    PERMISSIONS: new Proxy({}, { get: (_, name) => name }),
    check: async (permission) => device.grantedPermissions.includes(permission),
    async requestMultiple (permissions) {
      if (!device.declinesPermissions) device.grantedPermissions = permissions
    }
  }
}

export function startSimulatedApp ({ medium, device, services }) {
  const events = new EventEmitter()
  const app = {
    device,
    clock: services.clock,
    system: services.system,
    isRunning: true,
    scanResult: null,
    listener: null,
    sockets: new Map(),
    emitEvent: (name, body) => queueMicrotask(() => app.isRunning && events.emit(name, body)),
    addEventListener (name, listener) {
      events.on(name, listener)
      return () => events.off(name, listener)
    }
  }

  // Only what the descriptor lists is callable, and an app that was killed gets no answers.
  function loadNativeModule ({ name, platforms, methods }) {
    if (!platforms.includes(device.platform)) return null
    const implementation = MODULE_FACTORIES[name]({ medium, app })
    const entries = Object.entries(methods).map(([methodName, parameterNames]) => [methodName, (...args) => {
      if (args.length !== parameterNames.length) throw new TypeError(`${name}.${methodName} takes ${parameterNames}`)
      return app.isRunning ? implementation[methodName](...args) : new Promise(() => {})
    }])
    return { ...Object.fromEntries(entries), addEventListener: app.addEventListener }
  }

  app.link = createRadioLink({
    ...services,
    loadNativeModule,
    permissionQueue: createSerialQueue(),
    createBleManager: () => createSimulatedBleManager({ medium, app }),
    reactNative: {
      Platform: { OS: device.platform, Version: device.apiLevel },
      PermissionsAndroid: createPermissionsAndroid(device)
    }
  })
  return app
}
