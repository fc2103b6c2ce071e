// Phones with simulated BLE and Wi-Fi on virtual time.
// The simulation follows the libraries' source and the platforms' documentation. It proves nothing about real radios.

import { createSeededCrypto } from '#test/fakes/fake-crypto.js'
import { createFakeLogger, createFakeSystem } from '#test/fakes/fake-system.js'
import { createAdapterHost } from '#test/fakes/system/adapter-host.js'
import { createSimulatedPermissions, PERMISSION_DEFAULTS } from '#test/fakes/system/simulated-permissions.js'

import { MEMORY_STREAMS } from './byte-streams.js'
import { createSimulatedLink, installRadioModules } from './simulated-app.js'
import { addNetwork, associateStation, leaveNetworks } from './simulated-network.js'

const BLE_DEFAULTS = { mtu: 185, roundTripMs: 60, bytesPerSecond: 18 * 1024, connectDurationMs: 300 }
const WIFI_DEFAULTS = {
  roundTripMs: 4,
  bytesPerSecond: 12_500_000,
  connectDurationMs: 20,
  peerToPeerSetupMs: 100,
  groupDurationMs: 4000,
  joinDurationMs: 9000
}
const DEVICE_DEFAULTS = {
  ...PERMISSION_DEFAULTS,
  platform: 'ios',
  apiLevel: 36,
  is5GhzSupported: true,
  isInRange: true,
  isWifiOn: true,
  bluetoothState: 'PoweredOn',
  joinPromptCount: 0,

  // Faults. A test may change them on `phone.device` at any time.
  declinesJoinPrompt: false,
  isLocationOff: false,
  isLocalNetworkDenied: false,
  /** Whether a listener without Local Network stays `waiting`, instead of being ready but unpublished. */
  isDeniedListenerWaiting: false,
  isVpnActive: false,
  isPortInUse: false,
  isolatesClients: false,
  /** Any of 'direct-5', 'direct-2.4', 'hotspot' and 'join'. */
  failingGroupOperations: []
}

/** The returned `ble` and `wifi` settings may be changed at any time. */
export function createSimulatedRadios ({ time, ble, wifi, streams = MEMORY_STREAMS }) {
  const phones = []
  let idCount = 0
  const medium = {
    time,
    streams,
    ble: { ...BLE_DEFAULTS, ...ble },
    wifi: { ...WIFI_DEFAULTS, ...wifi },
    gattLinks: new Map(),
    networks: new Set(),
    createId: (prefix) => `${prefix}-${++idCount}`,
    listApps: () => phones.map(({ app }) => app).filter((app) => app?.isRunning)
  }

  const disconnectGattLinks = (predicate) =>
    [...medium.gattLinks.values()].filter(predicate).forEach(({ disconnect }) => disconnect())

  /** A phone's radios and permissions. `install(host)` gives them to an app process. */
  function addDevice ({ clock, ...options }) {
    const device = { ...DEVICE_DEFAULTS, ...options, id: medium.createId('device') }
    const permissions = createSimulatedPermissions({ platform: device.platform, clock, settings: device })
    const phone = {
      device,
      permissions,

      /** When the process ends, a Wi-Fi Direct group outlives it, and so does the radio link of a remote central. */
      install (host) {
        const app = phone.app = installRadioModules(host, { medium, device, clock, permissions })
        permissions.install(host)
        host.onExit(() => {
          for (const socket of app.sockets.values()) socket.close()
          app.sockets.clear()
          disconnectGattLinks(({ centralApp }) => centralApp === app)
        })
      },

      /** Locking ends the listener and the advertisement without an event. */
      setScreenLocked (isLocked) {
        if (isLocked) Object.assign(phone.app, { listener: null, scanResult: null })
        phone.app.activity.setState(isLocked ? 'background' : 'active')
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
        phone.app.emitEvent('StateChangeEvent', state)
        disconnectGattLinks((gattLink) => [gattLink.centralApp.device, gattLink.peripheralApp.device].includes(device))
      },

      setWifiOn (isWifiOn) {
        device.isWifiOn = isWifiOn
        if (!isWifiOn) leaveNetworks(medium, device)
      },

      /** Joins `network` as the user or the system would, outside the app. */
      joinNetwork: (network) => associateStation(medium, device, network)
    }
    phones.push(phone)
    return phone
  }

  /** A device that runs the production Link in this realm. iOS's prompts have been answered before. */
  function addPhone ({
    clock = time.createClock(), system = createFakeSystem(), logger = createFakeLogger(), ...options
  } = {}) {
    const grantedPermissions = options.platform === 'android' ? [] : ['bluetooth', 'localNetwork']
    const phone = addDevice({ clock, grantedPermissions, ...options })
    let host = null

    // React Native reports a paused Android activity as being in the background.
    function handleActivityState (state) {
      const isInForeground = state === 'active' || (state === 'paused' && phone.device.platform === 'ios')
      if (isInForeground !== system.isInForeground()) system.setForeground(isInForeground)
    }

    phone.killApp = () => host?.exit()

    /** Starts the app, after killing a running one, and returns its Link. */
    phone.startApp = () => {
      phone.killApp()
      host = createAdapterHost(phone.device)
      host.activity.setState(system.isInForeground() ? 'active' : 'background')
      host.activity.subscribe(handleActivityState)
      phone.install(host)
      phone.link = createSimulatedLink(host, {
        clock, system, logger, crypto: createSeededCrypto(medium.createId('seed'))
      })
      return phone.link
    }

    phone.startApp()
    return phone
  }

  return {
    ble: medium.ble,
    wifi: medium.wifi,
    addDevice,
    addPhone,
    addRouter: (options) => addNetwork(medium, { subnet: '192.168.1', ssid: medium.createId('router'), ...options }),
    listGroups: () => [...medium.networks].filter(({ owner }) => owner),
    getGattLinkCount: () => medium.gattLinks.size
  }
}
