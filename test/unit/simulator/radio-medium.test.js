import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createRadioMedium } from '#dev/relay/radio-medium.js'
import { DEFAULT_LINK_CONDITIONS } from '#dev/relay/relay-protocol.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

const [BLE_ID, WIFI_ID] = [1, 2]

/** Returns a host and a camera that have one connection on each transport. */
function connectDevices () {
  const time = createVirtualTime()
  const medium = createRadioMedium({ clock: time.createClock() })

  function addDevice (state) {
    const [messages, packets] = [[], []]
    const device = medium.addDevice((data) =>
      typeof data === 'string' ? messages.push(JSON.parse(data)) : packets.push(data))
    const setConditions = (changes) =>
      device.handleMessage({ type: 'state', ...state, conditions: { ...DEFAULT_LINK_CONDITIONS, ...changes } })
    setConditions()
    const listMessages = (type) => messages.filter((message) => message.type === type)
    return { ...device, packets, setConditions, listMessages }
  }

  const host = addDevice({ advertisement: { name: 'Host' }, serviceName: 'host' })
  const camera = addDevice({ isDiscovering: true })
  const [{ address }] = camera.listMessages('peer')
  camera.handleMessage({ type: 'connect', id: BLE_ID, transport: 'ble', target: address })
  camera.handleMessage({ type: 'connect', id: WIFI_ID, transport: 'wifi', target: 'host' })
  const sendOnBoth = () => [BLE_ID, WIFI_ID].forEach((id) => camera.forwardData(id, Uint8Array.of(id)))
  return { time, host, camera, sendOnBoth }
}

test('packets arrive at the slower rate of the two devices, after the delay', async () => {
  const { time, host, camera } = connectDevices()
  host.setConditions({ wifiBitsPerSecond: 1e6 })
  camera.setConditions({ delayMs: 50 })
  for (let index = 0; index < 3; index++) camera.forwardData(WIFI_ID, new Uint8Array(12_500))
  for (const [durationMs, expectedCount] of [[145, 0], [10, 1], [100, 2], [100, 3]]) {
    await time.advanceClock(durationMs)
    assert.equal(host.packets.length, expectedCount)
  }
})

test('out of range, packets and advertisements are lost without a close', async () => {
  const { time, host, camera, sendOnBoth } = connectDevices()
  camera.setConditions({ isOutOfRange: true })
  sendOnBoth()
  await time.advanceClock(2000)
  assert.deepEqual([host.packets, host.listMessages('close'), camera.listMessages('peer').length], [[], [], 1])
  camera.setConditions()
  sendOnBoth()
  await time.advanceClock(10)
  assert.equal(host.packets.length, 2)
})

test('with Wi-Fi lost, BLE carries on and a Wi-Fi connection is refused', async () => {
  const { time, host, camera, sendOnBoth } = connectDevices()
  camera.setConditions({ wifi: 'lost' })
  sendOnBoth()
  camera.handleMessage({ type: 'connect', id: 3, transport: 'wifi', target: 'host' })
  await time.advanceClock(10)
  assert.deepEqual(host.packets, [Uint8Array.of(BLE_ID)])
  assert.deepEqual(camera.listMessages('close'), [{ type: 'close', id: 3, isLost: true }])
})

test('turning a radio off closes its connections, and removing the device closes the rest', () => {
  const { host, camera } = connectDevices()
  const listClosedIds = () => host.listMessages('close').map(({ id }) => id)
  camera.setConditions({ bluetooth: 'off' })
  assert.deepEqual(listClosedIds(), [BLE_ID])
  camera.removeDevice()
  assert.deepEqual(listClosedIds(), [BLE_ID, WIFI_ID])
})
