// The `link` service on a phone (core/foundation/services/link.js): BLE for discovery and first connections, and
// `wifi` for the route controller.

import { createBleCentral } from './ble/ble-central.js'
import { createBleDiscovery } from './ble/ble-discovery.js'
import { BLE_PERIPHERAL_MODULE } from './ble/ble-peripheral-module.js'
import { createBlePeripheral } from './ble/ble-peripheral.js'
import { createLinkPermissions } from './link-permissions.js'
import { createRadioMonitor } from './radio-monitor.js'
import { LOCAL_NETWORK_MODULE } from './wifi/local-network-module.js'
import { SOCKETS_MODULE } from './wifi/sockets-module.js'
import { WIFI_GROUP_MODULE } from './wifi/wifi-group-module.js'
import { createWifiGroups } from './wifi/wifi-groups.js'
import { WIFI_MODULE } from './wifi/wifi-module.js'
import { createWifiSockets } from './wifi/wifi-sockets.js'

/** `reactNative` holds `Platform` and `PermissionsAndroid`. */
export function createRadioLink ({
  createBleManager, loadNativeModule, reactNative, permissionQueue, clock, crypto, system, logger
}) {
  let bleManager = null
  const getBleManager = () => (bleManager ??= createBleManager())
  const wifiModule = loadNativeModule(WIFI_MODULE)
  const permissions = createLinkPermissions({ reactNative, permissionQueue })
  const radioMonitor = createRadioMonitor({ getBleManager, wifiModule, permissions, clock, system, logger })
  const { getRadioState, onRadioStateChange, requestPermissions, getNetworkInfo, onNetworkChange } = radioMonitor
  const dependencies = { getBleManager, radioMonitor, clock, crypto, system, logger }
  const central = createBleCentral(dependencies)

  return {
    getRadioState,
    onRadioStateChange,
    requestPermissions,
    ...createBlePeripheral({ ...dependencies, peripheralModule: loadNativeModule(BLE_PERIPHERAL_MODULE) }),
    ...createBleDiscovery({ ...dependencies, central }),
    connect: central.connect,
    wifi: {
      getNetworkInfo,
      onNetworkChange,
      ...createWifiSockets({
        ...dependencies,
        socketsModule: loadNativeModule(SOCKETS_MODULE),
        localNetworkModule: loadNativeModule(LOCAL_NETWORK_MODULE)
      }),
      ...createWifiGroups({ ...dependencies, wifiModule, groupModule: loadNativeModule(WIFI_GROUP_MODULE) })
    }
  }
}
