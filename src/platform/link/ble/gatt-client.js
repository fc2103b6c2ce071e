// The central's GATT link to one peripheral, on react-native-ble-plx. It disconnects when idle, and when a request
// gets no response: the radio link outlives an app that was killed, and no event reports that.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { createTimeoutError } from '#platform/link/link-error.js'

import { NOTIFY_UUID, PACKET_TYPES, SERVICE_UUID, WRITE_UUID } from './gatt-profile.js'
import { createGattSession } from './gatt-session.js'

const CONNECT_TIMEOUT_MS = 30_000
const RESPONSE_TIMEOUT_MS = 5000
const QUERY_RETRY_INTERVAL_MS = 1000
const IDLE_CHECK_INTERVAL_MS = 2000
const REQUESTED_MTU = 517
const MAX_CHANNEL_ID = 255
// Android only: ConnectionPriority.High, and no cached services, which go stale when the peer's app restarts.
const CONNECTION_OPTIONS = { connectionPriority: 1, refreshGatt: 'OnConnected' }

/** Connects once `previousDisconnect` has resolved. `onClose` receives the promise of its own disconnect. */
export function createGattClient ({ bleManager, address, previousDisconnect, clock, crypto, onClose }) {
  const disposer = createDisposer()
  const pendingQueries = []
  let mtu = 23
  let lastChannelId = 0
  let wasUsed = true
  let closeError = null
  let cancelDeadline = null

  const session = createGattSession({
    crypto,
    getMtu: () => mtu,
    writeValue: (value) =>
      bleManager.writeCharacteristicWithoutResponseForDevice(address, SERVICE_UUID, WRITE_UUID, value),
    onPacket ({ type, payload }) {
      wasUsed = true
      clearDeadline()
      if (type === PACKET_TYPES.advertisement) for (const { resolve } of pendingQueries.splice(0)) resolve(payload)
    },
    onClose (error) {
      closeError = error
      clearDeadline()
      disposer.dispose()
      for (const { reject } of pendingQueries.splice(0)) reject(error)
      // The call rejects when the device is already disconnected, which is the intended state.
      onClose(Promise.allSettled([bleManager.cancelDeviceConnection(address)]))
    }
  })

  function startDeadline (operationName, timeoutMs) {
    const closeOnTimeout = () => session.closeSession(createTimeoutError(`${operationName} of ${address}`, timeoutMs))
    cancelDeadline ??= clock.scheduleTimeout(closeOnTimeout, timeoutMs)
  }

  function clearDeadline () {
    cancelDeadline?.()
    cancelDeadline = null
  }

  function sendRequest (packet) {
    startDeadline('response', RESPONSE_TIMEOUT_MS)
    session.sendPacket(packet)
  }

  // ble-plx does not report when a subscription is active, so the first query can precede it and is repeated.
  async function queryAdvertisement () {
    if (closeError) throw closeError
    const sendQuery = () => sendRequest({ type: PACKET_TYPES.query })
    const response = new Promise((resolve, reject) => pendingQueries.push({ resolve, reject }))
    sendQuery()
    return response.finally(scheduleInterval(clock, sendQuery, QUERY_RETRY_INTERVAL_MS))
  }

  function handleNotification (error, characteristic) {
    if (error) session.closeSession(error)
    else session.receiveValue(characteristic.value ?? '', clock.getMonotonicUs())
  }

  function closeIfIdle () {
    if (!cancelDeadline && session.isIdle()) session.closeSession(new Error(`${address} is idle`))
  }

  function checkActivity () {
    if (!wasUsed) closeIfIdle()
    wasUsed = !session.isIdle()
  }

  async function connectPeripheral () {
    startDeadline('connection', CONNECT_TIMEOUT_MS)
    await previousDisconnect
    await bleManager.connectToDevice(address, CONNECTION_OPTIONS)
    await bleManager.discoverAllServicesAndCharacteristicsForDevice(address)
    // iOS ignores the request and reports the MTU that it has negotiated by now.
    mtu = (await bleManager.requestMTUForDevice(address, REQUESTED_MTU)).mtu
    if (closeError) throw closeError
    const subscriptions = [
      bleManager.onDeviceDisconnected(address, () => session.closeSession(new Error(`${address} disconnected`))),
      bleManager.monitorCharacteristicForDevice(address, SERVICE_UUID, NOTIFY_UUID, handleNotification)
    ]
    disposer.add(...subscriptions.map((subscription) => () => subscription.remove()))
    disposer.add(scheduleInterval(clock, checkActivity, IDLE_CHECK_INTERVAL_MS))
    clearDeadline()
    await queryAdvertisement()
  }

  const firstAdvertisement = new Promise((resolve, reject) => pendingQueries.push({ resolve, reject }))
  connectPeripheral().catch(session.closeSession)

  return {
    /** Resolves once the link carries packets in both directions. */
    firstAdvertisement,
    queryAdvertisement: () => firstAdvertisement.then(queryAdvertisement),
    closeIfIdle,

    openChannel () {
      if (closeError) throw closeError
      lastChannelId = lastChannelId % MAX_CHANNEL_ID + 1
      const connection = session.openChannel(lastChannelId)
      sendRequest({ type: PACKET_TYPES.open, channelId: lastChannelId })
      return connection
    }
  }
}
