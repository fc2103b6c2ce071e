// One run of the app on a simulated phone: its radio modules, and the production Link on them.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { BLE_PERIPHERAL_MODULE } from '#platform/link/ble/ble-peripheral-module.js'
import { createRadioLink } from '#platform/link/radio-link.js'
import { LOCAL_NETWORK_MODULE } from '#platform/link/wifi/local-network-module.js'
import { SOCKETS_MODULE } from '#platform/link/wifi/sockets-module.js'
import { WIFI_GROUP_MODULE } from '#platform/link/wifi/wifi-group-module.js'
import { WIFI_MODULE } from '#platform/link/wifi/wifi-module.js'

import { createSimulatedBlePlxModule, createSimulatedPeripheralModule } from './simulated-ble.js'
import { createSimulatedLocalNetworkModule } from './simulated-local-network.js'
import { createSimulatedSocketsModule } from './simulated-sockets.js'
import { createSimulatedGroupModule, createSimulatedWifiModule } from './simulated-wifi.js'

const MODULE_FACTORIES = [
  [BLE_PERIPHERAL_MODULE, createSimulatedPeripheralModule],
  [LOCAL_NETWORK_MODULE, createSimulatedLocalNetworkModule],
  [SOCKETS_MODULE, createSimulatedSocketsModule],
  [WIFI_MODULE, createSimulatedWifiModule],
  [WIFI_GROUP_MODULE, createSimulatedGroupModule]
]

/** Returns the native state of the process. */
export function installRadioModules (host, { medium, device, clock, permissions }) {
  const emittersByEventName = new Map()
  const app = {
    device,
    clock,
    permissions,
    activity: host.activity,
    get isRunning () { return host.isRunning() },
    scanResult: null,
    listener: null,
    sockets: new Map(),
    emitEvent: (name, body) => (emittersByEventName.get(name) ?? host).emitEvent(name, body)
  }

  host.registerModule('BlePlx', createSimulatedBlePlxModule({ medium, app }))
  for (const [descriptor, createModule] of MODULE_FACTORIES) {
    const emitter = host.registerAppModule(descriptor, createModule({ medium, app }))
    for (const eventName of descriptor.events ?? []) emittersByEventName.set(eventName, emitter)
  }
  return app
}

/** `host` is an adapter host. ble-plx's main file has Flow types, so this loads the build without them. */
export function createSimulatedLink (host, services) {
  const { BleManager } = host.loadLibrary('react-native-ble-plx/lib/module/index.js')
  return createRadioLink({
    ...services,
    createBleManager: () => new BleManager(),
    loadNativeModule: host.loadNativeModule,
    permissionQueue: createSerialQueue(),
    reactNative: host.reactNative
  })
}
