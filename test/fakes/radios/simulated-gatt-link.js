// One BLE connection between a central's app and a peripheral's app.

import { scheduleInterval } from '#core/foundation/common/timers.js'

import { createSimulatedPipe } from './simulated-pipe.js'

const SUPERVISION_TIMEOUT_MS = 4000
const SUPERVISION_INTERVAL_MS = 1000
const ATT_HEADER_BYTES = 3

export const isBleReachable = (...devices) =>
  devices.every((device) => device.isInRange && device.bluetoothState === 'PoweredOn')

export function createSimulatedGattLink ({ medium, centralApp, peripheralApp, onDisconnect }) {
  const { time, ble } = medium
  const centralId = medium.createId('central')
  const isReachable = () => isBleReachable(centralApp.device, peripheralApp.device)
  const [uplink, downlink] = [0, 1].map(() => createSimulatedPipe({ time, settings: ble, isReachable }))
  const busyPipes = new Set()
  let mtu = 23
  let notificationListener = null
  let unreachableMs = 0

  const cancelSupervision = scheduleInterval(time, () => {
    unreachableMs = isReachable() ? 0 : unreachableMs + SUPERVISION_INTERVAL_MS
    if (unreachableMs >= SUPERVISION_TIMEOUT_MS) gattLink.disconnect()
  }, SUPERVISION_INTERVAL_MS)

  async function transmitValue (pipe, value, onArrival) {
    const byteCount = Buffer.byteLength(value, 'base64')
    if (byteCount > Math.min(mtu - ATT_HEADER_BYTES, 512)) throw new Error(`${byteCount} bytes exceed mtu ${mtu}`)
    if (busyPipes.has(pipe)) throw new Error('the previous value has not been transmitted')
    busyPipes.add(pipe)
    await pipe.transmitBytes(ATT_HEADER_BYTES + byteCount, onArrival)
    busyPipes.delete(pipe)
  }

  const gattLink = {
    centralApp,
    peripheralApp,
    negotiateMtu: () => (mtu = ble.mtu),
    subscribe: (listener) => uplink.transmitBytes(ATT_HEADER_BYTES, () => { notificationListener = listener }),
    writeValue: (value) => transmitValue(uplink, value, () => {
      const receivedAtUs = peripheralApp.clock.getMonotonicUs()
      peripheralApp.emitEvent('centralWrote', { centralId, value, mtu, receivedAtUs })
    }),
    async notifyValue (value) {
      if (!notificationListener) throw new Error(`${centralId} is not subscribed`)
      await transmitValue(downlink, value, () => notificationListener(value))
    },
    disconnect () {
      if (!medium.gattLinks.delete(centralId)) return
      cancelSupervision()
      for (const pipe of [uplink, downlink]) pipe.closePipe()
      peripheralApp.emitEvent('centralUnsubscribed', { centralId })
      onDisconnect()
    }
  }
  medium.gattLinks.set(centralId, gattLink)
  return gattLink
}
