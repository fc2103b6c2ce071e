import assert from 'node:assert/strict'
import { test } from 'node:test'

import { recordPeerEvents, recordValues, setUpHubs } from './hub-fixtures.js'

function isOpen (connection) {
  let isClosed = false
  connection.onClose(() => { isClosed = true })
  return !isClosed
}

test('a message arrives with its peer, body, payload and receive time', async () => {
  const { time, host, camera } = await setUpHubs({ delayMs: 7 })
  const received = new Promise((resolve) => host.hub.onMessage('test/audio', resolve))
  const sentAtUs = host.clock.getMonotonicUs()
  camera.hub.sendMessage(host.id, 'test/audio', { value: 1, text: 'é🎬' }, Uint8Array.of(1, 2, 3))

  const { peer, body, payload, receivedAtUs } = await time.advanceUntilSettled(received)
  assert.deepEqual(peer, { deviceId: camera.id, name: 'camera', kind: 'phone', role: 'camera', transport: 'wifi' })
  assert.deepEqual([body, payload], [{ value: 1, text: 'é🎬' }, Uint8Array.of(1, 2, 3)])
  assert.equal(receivedAtUs - sentAtUs, 7000)
  assert.equal(host.hub.getPeerStats(camera.id).roundTripUs, 14_000)
})

test('a listener that throws or rejects affects neither other listeners nor the connection', async () => {
  const { time, host, camera } = await setUpHubs()
  host.hub.onMessage('test/control', () => { throw new Error('synchronous defect') })
  host.hub.onMessage('test/control', async () => { throw new Error('asynchronous defect') })
  const values = recordValues(host, 'test/control')
  for (const value of [1, 2]) camera.hub.sendMessage(host.id, 'test/control', { value })
  await time.advanceClock(10)

  assert.deepEqual(values, [1, 2])
  assert.equal(host.logger.errors.length, 4)
})

test('heartbeats keep an idle connection open at 10% loss', async () => {
  const { time, host } = await setUpHubs({ lossRate: 0.1 })
  const events = recordPeerEvents(host)
  await time.advanceClock(300_000)
  assert.deepEqual(events, [])
})

test('a suspended camera, which sends no close event, is lost within 5 s', async () => {
  const { time, host, camera, connectDevices } = await setUpHubs()
  const events = recordPeerEvents(host)
  camera.links.wifi.setSuspended(true)
  await time.advanceClock(4000)
  assert.deepEqual([events, host.hub.getPeerStats(camera.id).isResponsive], [[], false])
  await time.advanceClock(1000)
  assert.deepEqual([events, host.hub.listPeers()], [['lost'], []])

  await time.advanceClock(55_000)
  camera.links.wifi.setSuspended(false)
  await connectDevices(camera, host)
  assert.deepEqual(events, ['lost', 'connected wifi'])
})

test('a restarted peer replaces all of its old connections, and is reported as connected', async () => {
  const { time, host, camera, restartDevice, connectDevices } = await setUpHubs({ transports: ['ble', 'wifi'] })
  const events = recordPeerEvents(host)
  restartDevice(camera)
  const values = recordValues(camera, 'test/host-only')
  host.hub.onPeerConnected(({ deviceId }) => host.hub.sendMessage(deviceId, 'test/host-only', { value: 1 }))
  await connectDevices(camera, host, 'ble')
  await time.advanceClock(300)
  assert.deepEqual(values, [1])

  await time.advanceClock(10_000)
  assert.deepEqual(events, ['connected ble'])
})

test('of two connections that complete at once, both ends keep the same one', async () => {
  for (let seed = 1; seed <= 16; seed++) {
    const { time, random, host, camera, openConnections } = await setUpHubs({ seed, transports: [], lossRate: 0.1 })
    const pairs = [await openConnections(camera, host), await openConnections(camera, host)]
    const events = [recordPeerEvents(camera), recordPeerEvents(host)]
    for (const pair of pairs) {
      [camera, host].forEach(({ hub }, index) =>
        time.scheduleTimeout(() => hub.attachConnection(pair[index]), random.getNumber(0, 10)))
    }
    await time.advanceClock(8000)

    assert.deepEqual(pairs.map((pair) => pair.filter(isOpen).length).sort(), [0, 2], `seed ${seed}`)
    assert.deepEqual(events, [['connected wifi'], ['connected wifi']], `seed ${seed}`)
  }
})

test('control falls back to BLE when Wi-Fi goes silent, carries no media there, and returns to Wi-Fi', async () => {
  const { time, host, camera, connectDevices } = await setUpHubs({ transports: ['ble', 'wifi'] })
  const events = recordPeerEvents(camera)
  const types = ['test/control', 'test/audio', 'test/preview', 'test/file']
  const values = recordValues(host, ...types)
  const sendEachType = () => types.forEach((type, value) => camera.hub.sendMessage(host.id, type, { value }))

  camera.links.wifi.setInRange(false)
  await time.advanceClock(2000)
  sendEachType()
  await time.advanceClock(10_000)
  assert.deepEqual(values.splice(0), [0])

  camera.links.wifi.setInRange(true)
  await connectDevices(camera, host)
  sendEachType()
  await time.advanceClock(100)
  assert.deepEqual(values, [0, 1, 2, 3])
  assert.deepEqual(events, ['changed ble', 'changed wifi'])
})

test('a message sent just before disconnectPeer arrives, and both ends lose the peer once', async () => {
  const { time, host, camera } = await setUpHubs({ transports: ['ble', 'wifi'] })
  const [cameraEvents, values] = [recordPeerEvents(camera), recordValues(host, 'test/control')]
  camera.hub.sendMessage(host.id, 'test/control', { value: 1 })
  camera.hub.disconnectPeer(host.id)
  await time.advanceClock(200)
  assert.deepEqual([values, cameraEvents, host.hub.getPeer(camera.id)], [[1], ['lost'], null])
})
