// Phones with simulated BLE and Wi-Fi on virtual time. Each phone's `link` is the production Link.
// The simulation follows the libraries' source and the platforms' documentation. It proves nothing about real radios.

import { createSeededCrypto } from '#test/fakes/fake-crypto.js'
import { createFakeLogger, createFakeSystem } from '#test/fakes/fake-system.js'
import { startSimulatedApp } from './simulated-app.js'
import { addNetwork, associateStation, leaveNetworks } from './simulated-network.js'

const BLE_DEFAULTS = { mtu: 185, roundTripMs: 60, bytesPerSecond: 18 * 1024, connectDurationMs: 300 }
const WIFI_DEFAULTS = {
  roundTripMs: 4, bytesPerSecond: 12_500_000, connectDurationMs: 20, groupDurationMs: 4000, joinDurationMs: 9000
}
const DEVICE_DEFAULTS = {
  platform: 'ios',
  apiLevel: 36,
  is5GhzSupported: true,
  isInRange: true,
  isWifiOn: true,
  bluetoothState: 'PoweredOn',
  grantedPermissions: [],
  joinPromptCount: 0,

  // Faults. A test may change them on `phone.device` at any time.
  declinesPermissions: false,
  declinesJoinPrompt: false,
  isLocationOff: false,
  isLocalNetworkDenied: false,
  isVpnActive: false,
  isPortInUse: false,
  isolatesClients: false,
  /** Any of 'direct-5', 'direct-2.4', 'hotspot' and 'join'. */
  failingGroupOperations: []
}

/** The returned `ble` and `wifi` settings may be changed at any time. */
export function createSimulatedRadios ({ time, ble, wifi }) {
  const phones = []
  let idCount = 0
  const medium = {
    time,
    ble: { ...BLE_DEFAULTS, ...ble },
    wifi: { ...WIFI_DEFAULTS, ...wifi },
    gattLinks: new Map(),
    networks: new Set(),
    createId: (prefix) => `${prefix}-${++idCount}`,
    listApps: () => phones.map(({ app }) => app).filter(({ isRunning }) => isRunning)
  }

  const disconnectGattLinks = (predicate) =>
    [...medium.gattLinks.values()].filter(predicate).forEach(({ disconnect }) => disconnect())

  function addPhone ({
    clock = time.createClock(), system = createFakeSystem(), logger = createFakeLogger(), ...options
  } = {}) {
    const device = { ...DEVICE_DEFAULTS, ...options, id: medium.createId('device') }
    const phone = {
      device,

      /** Starts the app, after killing a running one, and returns its Link. A Wi-Fi Direct group outlives the app. */
      startApp () {
        if (phone.app) phone.killApp()
        const services = { clock, system, logger, crypto: createSeededCrypto(medium.createId('seed')) }
        phone.app = startSimulatedApp({ medium, device, services })
        phone.link = phone.app.link
        return phone.link
      },

      /** A central is not told: its radio link stays up. */
      killApp () {
        phone.app.isRunning = false
        for (const socket of phone.app.sockets.values()) socket.close()
        disconnectGattLinks(({ centralApp }) => centralApp === phone.app)
      },

      /** Locking ends the listener and the advertisement without an event. */
      setScreenLocked (isLocked) {
        if (isLocked) Object.assign(phone.app, { listener: null, scanResult: null })
        phone.app.system.setForeground(!isLocked)
      },

      setInRange (isInRange) {
        device.isInRange = isInRange
        if (isInRange) return
        for (const { device: station } of phones) {
          leaveNetworks(medium, station, ({ owner }) => owner !== station && [owner, station].includes(device))
        }
      },

      /** `state` is one of ble-plx's: 'PoweredOn', 'PoweredOff', 'Unauthorized' or 'Unsupported'. */
      setBluetoothState (state) {
        device.bluetoothState = state
        phone.app.scanResult = null
        phone.app.emitEvent('bluetoothState', state)
        disconnectGattLinks((gattLink) => [gattLink.centralApp.device, gattLink.peripheralApp.device].includes(device))
      },

      setWifiOn (isWifiOn) {
        device.isWifiOn = isWifiOn
        if (!isWifiOn) leaveNetworks(medium, device)
      },

      /** Joins `network` as the user or the system would, outside the app. */
      joinNetwork: (network) => associateStation(medium, device, network)
    }
    phone.startApp()
    phones.push(phone)
    return phone
  }

  return {
    ble: medium.ble,
    wifi: medium.wifi,
    addPhone,
    addRouter: (options) => addNetwork(medium, { subnet: '192.168.1', ssid: medium.createId('router'), ...options }),
    listGroups: () => [...medium.networks].filter(({ owner }) => owner),
    getGattLinkCount: () => medium.gattLinks.size
  }
}
