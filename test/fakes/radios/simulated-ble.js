// The native module of react-native-ble-plx 3.5.1 (BlePlxModule.java and BleModule.java), as far as the app uses it,
// and the TallycutBlePeripheral module.

import { scheduleInterval, waitForDelay } from '#core/foundation/common/timers.js'

import { createSimulatedGattLink, isBleReachable } from './simulated-gatt-link.js'

const ADVERTISING_INTERVAL_MS = 250
const ANDROID_SCAN_LIMIT = { startCount: 5, windowUs: 30_000_000 }
const EVENT_NAMES = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'RestoreStateEvent', 'DisconnectionEvent']
const CONSTANTS = Object.fromEntries(EVENT_NAMES.map((name) => [name, name]))
const ERROR_CODES = {
  OperationCancelled: 2,
  BluetoothUnauthorized: 101,
  DeviceDisconnected: 201,
  DeviceNotConnected: 205,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601
}

// An error crosses as JSON, in an event or as a rejection's message.
const formatBleError = (name) => JSON.stringify({ errorCode: ERROR_CODES[name], reason: name })
const createBleError = (name) => new Error(formatBleError(name))

/** `permissionName` is what Android 12 and later require. */
function hasBluetoothPermission ({ device, permissions }, permissionName) {
  if (device.platform === 'ios') return permissions.isGranted('bluetooth')
  if (device.apiLevel >= 31) return permissions.isGranted(permissionName)
  return permissionName !== 'BLUETOOTH_SCAN' || permissions.isGranted('ACCESS_FINE_LOCATION')
}

export function createSimulatedPeripheralModule ({ medium, app }) {
  return {
    async startAdvertising (serviceUuid, writeUuid, notifyUuid, token) {
      if (!hasBluetoothPermission(app, 'BLUETOOTH_ADVERTISE')) throw new Error('advertising is not permitted')
      // Android takes a new private address for each advertising set.
      app.scanResult = app.device.platform === 'ios'
        ? { id: app.device.id, localName: token, serviceData: null }
        : { id: medium.createId('address'), localName: null, serviceData: { [serviceUuid]: btoa(token) } }
      app.serviceUuid = serviceUuid
    },
    async stopAdvertising () { app.scanResult = null },
    async sendNotification (centralId, value) {
      if (!medium.gattLinks.has(centralId) || !app.isRunning) throw new Error(`${centralId} is not connected`)
      await medium.gattLinks.get(centralId).notifyValue(value)
    }
  }
}

// On iOS, creating the client shows the Bluetooth prompt, and the state is unknown until the user has answered.
function createStateMethods ({ app: { device, permissions, emitEvent } }) {
  function getState () {
    const status = device.platform === 'ios' ? permissions.getStatus('bluetooth') : 'authorized'
    return { 'not-determined': 'Unknown', denied: 'Unauthorized', authorized: device.bluetoothState }[status]
  }

  return {
    createClient () {
      if (device.platform !== 'ios') return
      permissions.requestPermission('bluetooth').then(() => emitEvent('StateChangeEvent', getState()))
    },
    state: async () => getState()
  }
}

function createScanMethods ({ medium: { time }, app, listAdvertisers }) {
  const scanStartsUs = []
  let cancelScan = null

  function findScanErrorName () {
    const { startCount, windowUs } = ANDROID_SCAN_LIMIT
    const isThrottled = time.getTrueUs() - scanStartsUs.at(-startCount - 1) < windowUs
    if (!hasBluetoothPermission(app, 'BLUETOOTH_SCAN')) return 'BluetoothUnauthorized'
    if (app.device.isLocationOff) return 'LocationServicesDisabled'
    return app.device.platform === 'android' && isThrottled ? 'ScanStartFailed' : null
  }

  function reportResults () {
    for (const { scanResult } of listAdvertisers()) app.emitEvent('ScanEvent', [null, scanResult])
  }

  return {
    // It resolves even when the scan fails. The failure is an event.
    async startDeviceScan () {
      scanStartsUs.push(time.getTrueUs())
      const errorName = findScanErrorName()
      if (errorName) app.emitEvent('ScanEvent', [formatBleError(errorName), null])
      else cancelScan = scheduleInterval(app.clock, reportResults, ADVERTISING_INTERVAL_MS)
    },
    async stopDeviceScan () { cancelScan?.() }
  }
}

function createConnectionMethods ({ medium, app, listAdvertisers }) {
  const { time, ble } = medium
  const gattLinks = new Map()
  const pendingConnects = new Map()
  const monitors = new Map()

  function getGattLink (address) {
    if (!gattLinks.has(address)) throw createBleError('DeviceNotConnected')
    return gattLinks.get(address)
  }

  function endMonitor (transactionId, errorName) {
    monitors.get(transactionId)?.reject(createBleError(errorName))
    monitors.delete(transactionId)
  }

  function handleDisconnect (address) {
    gattLinks.delete(address)
    app.emitEvent('DisconnectionEvent', [null, { id: address }])
    for (const [transactionId, monitor] of monitors) {
      if (monitor.address === address) endMonitor(transactionId, 'DeviceDisconnected')
    }
  }

  return {
    // It stays pending while the address is not advertised. The MTU of a new connection is the default.
    async connectToDevice (address) {
      const attempt = {}
      let peripheralApp
      gattLinks.get(address)?.disconnect()
      pendingConnects.set(address, attempt)
      while (!peripheralApp) {
        await waitForDelay(app.clock, ble.connectDurationMs)
        if (pendingConnects.get(address) !== attempt || !app.isRunning) throw createBleError('OperationCancelled')
        peripheralApp = listAdvertisers().find(({ scanResult }) => scanResult.id === address)
      }
      const onDisconnect = () => handleDisconnect(address)
      gattLinks.set(address, createSimulatedGattLink({ medium, centralApp: app, peripheralApp, onDisconnect }))
      return { id: address, mtu: 23 }
    },
    async cancelDeviceConnection (address) {
      pendingConnects.delete(address)
      getGattLink(address).disconnect()
      return { id: address }
    },
    isDeviceConnected: async (address) => gattLinks.has(address),

    async discoverAllServicesAndCharacteristicsForDevice (address) {
      await waitForDelay(time, 6 * ble.roundTripMs)
      getGattLink(address)
      return { id: address }
    },
    servicesForDevice: async (address) => [{ deviceID: address, uuid: getGattLink(address).peripheralApp.serviceUuid }],
    async requestMTUForDevice (address) {
      await waitForDelay(time, ble.roundTripMs)
      return { id: address, mtu: getGattLink(address).negotiateMtu() }
    },

    // It stays pending while values arrive as events, and rejects on a disconnect or a cancellation.
    monitorCharacteristicForDevice: (address, serviceUuid, uuid, transactionId) => new Promise((resolve, reject) => {
      getGattLink(address).subscribe((value) => {
        if (monitors.has(transactionId)) app.emitEvent('ReadEvent', [null, { uuid, value }, transactionId])
      })
      monitors.set(transactionId, { address, reject })
    }),
    async cancelTransaction (transactionId) { endMonitor(transactionId, 'OperationCancelled') },
    async writeCharacteristicForDevice (address, serviceUuid, uuid, value) {
      await getGattLink(address).writeValue(value)
      return { uuid, value }
    }
  }
}

export function createSimulatedBlePlxModule ({ medium, app }) {
  const listAdvertisers = () => medium.listApps()
    .filter((other) => other !== app && other.scanResult && isBleReachable(app.device, other.device))
  const context = { medium, app, listAdvertisers }

  return {
    ...createStateMethods(context),
    ...createScanMethods(context),
    ...createConnectionMethods(context),
    getConstants: () => CONSTANTS
  }
}
