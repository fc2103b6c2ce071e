// react-native-ble-plx 3.5.1's BleManager, as far as the app calls it, and the TallycutBlePeripheral module.

import { scheduleInterval, waitForDelay } from '#core/foundation/common/timers.js'

import { createSimulatedGattLink, isBleReachable } from './simulated-gatt-link.js'

const ADVERTISING_INTERVAL_MS = 250
const ANDROID_SCAN_LIMIT = { startCount: 5, windowUs: 30_000_000 }
const ERROR_CODES = {
  OperationCancelled: 2, DeviceNotConnected: 205, ScanStartFailed: 600, LocationServicesDisabled: 601
}

const createBleError = (name) => Object.assign(new Error(name), { errorCode: ERROR_CODES[name] })

export function createSimulatedPeripheralModule ({ medium, app }) {
  return {
    async startAdvertising (serviceUuid, writeUuid, notifyUuid, token) {
      // Android takes a new private address for each advertising set.
      app.scanResult = app.device.platform === 'ios'
        ? { id: app.device.id, localName: token, serviceData: null }
        : { id: medium.createId('address'), localName: null, serviceData: { [serviceUuid]: btoa(token) } }
    },
    async stopAdvertising () { app.scanResult = null },
    async sendNotification (centralId, value) {
      if (!medium.gattLinks.has(centralId)) throw new Error(`${centralId} is not connected`)
      await medium.gattLinks.get(centralId).notifyValue(value)
    }
  }
}

export function createSimulatedBleManager ({ medium, app }) {
  const { time, ble } = medium
  const { device } = app
  const gattLinks = new Map()
  const pendingConnects = new Map()
  const scanStartsUs = []
  let cancelScan = null

  const addSubscription = (eventName, listener) => ({ remove: app.addEventListener(eventName, listener) })
  const listAdvertisers = () => medium.listApps()
    .filter((other) => other !== app && other.scanResult && isBleReachable(device, other.device))

  function getGattLink (address) {
    if (!gattLinks.has(address)) throw createBleError('DeviceNotConnected')
    return gattLinks.get(address)
  }

  return {
    onStateChange (listener) {
      queueMicrotask(() => listener(device.bluetoothState))
      return addSubscription('bluetoothState', listener)
    },

    async startDeviceScan (serviceUuids, options, listener) {
      scanStartsUs.push(time.getTrueUs())
      const { startCount, windowUs } = ANDROID_SCAN_LIMIT
      const isThrottled = time.getTrueUs() - scanStartsUs.at(-startCount - 1) < windowUs
      if (device.isLocationOff) return listener(createBleError('LocationServicesDisabled'), null)
      if (device.platform === 'android' && isThrottled) return listener(createBleError('ScanStartFailed'), null)
      const reportResults = () =>
        listAdvertisers().forEach(({ scanResult }) => app.isRunning && listener(null, scanResult))
      cancelScan = scheduleInterval(app.clock, reportResults, ADVERTISING_INTERVAL_MS)
    },
    async stopDeviceScan () { cancelScan?.() },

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
      const onDisconnect = () => gattLinks.delete(address) && app.emitEvent(`disconnected ${address}`, null)
      gattLinks.set(address, createSimulatedGattLink({ medium, centralApp: app, peripheralApp, onDisconnect }))
      return { id: address, mtu: 23 }
    },
    async cancelDeviceConnection (address) {
      pendingConnects.delete(address)
      getGattLink(address).disconnect()
    },
    onDeviceDisconnected: (address, listener) => addSubscription(`disconnected ${address}`, listener),

    async discoverAllServicesAndCharacteristicsForDevice (address) {
      await waitForDelay(time, 6 * ble.roundTripMs)
      getGattLink(address)
    },
    async requestMTUForDevice (address) {
      await waitForDelay(time, ble.roundTripMs)
      return { id: address, mtu: getGattLink(address).negotiateMtu() }
    },
    monitorCharacteristicForDevice (address, serviceUuid, characteristicUuid, listener) {
      getGattLink(address).subscribe((value) => app.emitEvent(`notified ${address}`, value))
      return addSubscription(`notified ${address}`, (value) => listener(null, { value }))
    },
    async writeCharacteristicWithoutResponseForDevice (address, serviceUuid, characteristicUuid, value) {
      await getGattLink(address).writeValue(value)
    }
  }
}
