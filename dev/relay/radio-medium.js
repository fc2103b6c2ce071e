// Simulates discovery, bandwidth and delay between devices. As on a phone, leaving the range or losing Wi-Fi drops
// messages without a close event, so only the app's heartbeat timeout detects it.

import { randomUUID } from 'node:crypto'

import { scheduleInterval } from '#core/foundation/common/timers.js'

import { createDeliveryQueue } from './delivery-queue.js'
import { DEFAULT_LINK_CONDITIONS } from './relay-protocol.js'

const ADVERTISING_INTERVAL_MS = 500
const BLE_BITS_PER_SECOND = 400_000

const isRadioOn = ({ conditions }, transport) =>
  transport === 'ble' ? conditions.bluetooth === 'on' : conditions.wifi !== 'off'
const hasSignal = ({ conditions }, transport) =>
  !conditions.isOutOfRange && conditions[transport === 'ble' ? 'bluetooth' : 'wifi'] === 'on'
const canReach = (pair, transport) => pair.every((device) => hasSignal(device, transport))
const sendJson = (device, message) => device.send(JSON.stringify(message))

/** Occupies both radios for the length of a transmission, so a host's cameras share its rate. */
function computeArrivalUs ({ pair, transport }, byteCount, nowUs) {
  const rates = pair.map(({ conditions }) => transport === 'ble' ? BLE_BITS_PER_SECOND : conditions.wifiBitsPerSecond)
  const startUs = Math.max(nowUs, ...pair.map(({ busyUntilUs }) => busyUntilUs[transport]))
  const endUs = startUs + 8e6 * byteCount / Math.min(...rates)
  for (const { busyUntilUs } of pair) busyUntilUs[transport] = endUs
  return endUs + 1000 * (pair[0].conditions.delayMs + pair[1].conditions.delayMs)
}

export function createRadioMedium ({ clock }) {
  const devices = new Set()
  const connections = new Map()

  function reportPeers (scanner) {
    if (!scanner.isDiscovering) return
    for (const other of devices) {
      if (other === scanner || !other.advertisement || !canReach([scanner, other], 'ble')) continue
      sendJson(scanner, { type: 'peer', address: other.address, advertisement: other.advertisement })
    }
  }

  function openConnection (initiator, { id, transport, target }) {
    const acceptor = [...devices].find(({ address, advertisement, serviceName }) =>
      transport === 'ble' ? advertisement && address === target : serviceName === target)
    const pair = [initiator, acceptor]
    if (!acceptor || acceptor === initiator || connections.has(id) || !canReach(pair, transport)) {
      sendJson(initiator, { type: 'close', id, isLost: true })
      return
    }
    connections.set(id, { pair, transport, queue: createDeliveryQueue({ clock }) })
    for (const device of pair) sendJson(device, { type: 'open', id, transport, isInitiator: device === initiator })
  }

  function findRoute (sender, id) {
    const connection = connections.get(id)
    if (!connection?.pair.includes(sender)) return null
    return { ...connection, receiver: connection.pair.find((device) => device !== sender) }
  }

  function forwardData (sender, id, data) {
    const route = findRoute(sender, id)
    if (!route || !canReach(route.pair, route.transport)) return
    route.queue.scheduleDelivery(computeArrivalUs(route, data.length, clock.getMonotonicUs()), () => {
      if (canReach(route.pair, route.transport)) route.receiver.send(data)
    })
  }

  function closeConnection (sender, { id }) {
    const route = findRoute(sender, id)
    if (!route) return
    connections.delete(id)
    const isLost = !canReach(route.pair, route.transport)
    route.queue.scheduleDelivery(0, () => sendJson(route.receiver, { type: 'close', id, isLost }))
  }

  function dropConnections (device, isAffected) {
    for (const [id, { pair, transport, queue }] of connections) {
      if (!pair.includes(device) || !isAffected(transport)) continue
      connections.delete(id)
      queue.cancelDeliveries()
      for (const member of pair) sendJson(member, { type: 'close', id, isLost: true })
    }
  }

  function updateDevice (device, { type, ...state }) {
    Object.assign(device, state)
    dropConnections(device, (transport) => !isRadioOn(device, transport))
    devices.forEach(reportPeers)
  }

  const messageHandlers = { state: updateDevice, connect: openConnection, close: closeConnection }

  /** `send` writes one text or binary message to the device. */
  function addDevice (send) {
    const device = {
      send,
      address: randomUUID(),
      conditions: DEFAULT_LINK_CONDITIONS,
      busyUntilUs: { ble: 0, wifi: 0 }
    }
    const stopScanning = scheduleInterval(clock, () => reportPeers(device), ADVERTISING_INTERVAL_MS)
    devices.add(device)

    return {
      handleMessage: (message) => messageHandlers[message.type](device, message),
      forwardData: (id, data) => forwardData(device, id, data),
      removeDevice () {
        stopScanning()
        devices.delete(device)
        dropConnections(device, () => true)
      }
    }
  }

  return { addDevice }
}
