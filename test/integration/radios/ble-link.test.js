import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createSimulatedRadios } from '#test/fakes/radios/simulated-radios.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'
import { HOST_ADVERTISEMENT } from '#test/support/link-contract.js'

/** An iPhone host that echoes every message, and an Android joiner. */
async function setUpPhones ({ ble, joinerOptions } = {}) {
  const time = createVirtualTime()
  const radios = createSimulatedRadios({ time, ble })
  const [host, joiner] = [radios.addPhone(), radios.addPhone({ platform: 'android', ...joinerOptions })]
  const errors = []
  const onError = (error) => errors.push(error.code)

  function advertise (phone, changes) {
    const onConnection = (connection) => connection.onMessage(connection.send)
    return phone.link.advertise({ advertisement: { ...HOST_ADVERTISEMENT, ...changes }, onConnection, onError })
  }

  async function connectHost () {
    const peer = new Promise((resolve) => joiner.link.discover({ onPeer: resolve, onError }))
    const { address } = await time.advanceUntilSettled(peer)
    return time.advanceUntilSettled(joiner.link.connect({ address }))
  }

  function exchangeMessage (connection) {
    connection.send(Uint8Array.of(1))
    return time.advanceUntilSettled(new Promise((resolve) => connection.onMessage(resolve)), { timeoutMs: 1000 })
  }

  const waitForClose = (connection) =>
    time.advanceUntilSettled(new Promise((resolve) => connection.onClose(resolve)), { timeoutMs: 7000 })

  advertise(host)
  await joiner.link.requestPermissions()
  return { time, radios, host, joiner, errors, onError, advertise, connectHost, exchangeMessage, waitForClose }
}

test('connecting to a listed host needs no round trip, however long it has been listed', async () => {
  const { time, joiner, onError, exchangeMessage } = await setUpPhones({ ble: { roundTripMs: 100 } })
  let address
  joiner.link.discover({ onPeer: (peer) => { address = peer.address }, onError })
  await time.advanceClock(45_500)
  const startUs = time.getTrueUs()
  await exchangeMessage(await time.advanceUntilSettled(joiner.link.connect({ address })))
  assert.equal(Math.round((time.getTrueUs() - startUs) / 100_000), 1)
})

test('twelve nearby hosts are all listed, on few GATT links, and none stays open afterwards', async () => {
  const { time, radios, joiner, onError, advertise } = await setUpPhones()
  for (let index = 1; index < 12; index++) advertise(radios.addPhone(), { name: `Host ${index}` })
  const names = new Set()
  const discovery = joiner.link.discover({ onPeer: ({ advertisement }) => names.add(advertisement.name), onError })
  let maxLinkCount = 0
  await time.advanceUntil(() => {
    maxLinkCount = Math.max(maxLinkCount, radios.getGattLinkCount())
    return names.size === 12
  }, { timeoutMs: 20_000 })
  assert.ok(maxLinkCount <= 3, `maxLinkCount ${maxLinkCount}`)
  discovery.stop()
  await time.advanceUntil(() => radios.getGattLinkCount() === 0, { timeoutMs: 5000 })
})

test('restarting discovery every second stays within Android’s limit on scans', async () => {
  const { time, joiner, errors, onError } = await setUpPhones()
  for (let index = 0; index < 30; index++) {
    const discovery = joiner.link.discover({ onPeer: () => {}, onError })
    await time.advanceClock(500)
    discovery.stop()
    await time.advanceClock(500)
  }
  assert.deepEqual(errors, [])
})

for (const [faultName, applyFault, clearFault] of [
  ['goes out of range', ({ host }) => host.setInRange(false), ({ host }) => host.setInRange(true)],
  [
    'switches Bluetooth off',
    ({ host }) => host.setBluetoothState('PoweredOff'),
    ({ host }) => host.setBluetoothState('PoweredOn')
  ],
  ['is killed while its radio link stays up', ({ host }) => host.startApp(), ({ host, advertise }) => advertise(host)]
]) {
  test(`a connection closes when the host ${faultName}, and a new one works afterwards`, async () => {
    const phones = await setUpPhones()
    const connection = await phones.connectHost()
    await phones.exchangeMessage(connection)
    applyFault(phones)
    assert.equal((await phones.waitForClose(connection)).code, 'link/connection-lost')
    clearFault(phones)
    await phones.exchangeMessage(await phones.connectHost())
    assert.deepEqual(phones.errors, [])
  })
}

test('random values from one central leave another central’s connection working', async () => {
  const { time, host, connectHost, exchangeMessage } = await setUpPhones()
  const connection = await connectHost()
  const random = createSeededRandom(1)
  for (let index = 0; index < 3000; index++) {
    const bytes = [random.getInteger(0, 255), random.getInteger(0, 7), ...random.getBytes(3)]
    const value = Buffer.from(bytes.slice(0, random.getInteger(0, 5))).toString('base64')
    host.app.emitEvent('centralWrote', { centralId: 'other', value, mtu: 23, receivedAtUs: 0 })
  }
  await time.advanceClock(1000)
  assert.deepEqual(await exchangeMessage(connection), Uint8Array.of(1))
})

test('a sender that outruns the radio is closed with link/queue-overflow', async () => {
  const { connectHost, waitForClose } = await setUpPhones()
  const connection = await connectHost()
  for (let index = 0; index < 5; index++) connection.send(new Uint8Array(60_000))
  assert.equal((await waitForClose(connection)).code, 'link/queue-overflow')
})

test('each Android version is asked for its own permissions', async () => {
  const location = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']
  const bluetooth = ['BLUETOOTH_SCAN', 'BLUETOOTH_ADVERTISE', 'BLUETOOTH_CONNECT']
  for (const [apiLevel, expectedPermissions] of [
    [29, location], [31, [...bluetooth, ...location]], [33, [...bluetooth, 'NEARBY_WIFI_DEVICES']]
  ]) {
    const { joiner } = await setUpPhones({ joinerOptions: { apiLevel } })
    assert.deepEqual(joiner.device.grantedPermissions, expectedPermissions)
    assert.deepEqual(joiner.link.getRadioState(), { bluetooth: 'on', wifi: 'on' })
  }
})

test('a denied permission is reported, and discovery starts once it is granted in the settings', async () => {
  const { time, joiner, onError } = await setUpPhones({ joinerOptions: { apiLevel: 29, declinesPermissions: true } })
  const peers = []
  joiner.link.discover({ onPeer: (peer) => peers.push(peer), onError })
  await time.advanceClock(5000)
  assert.deepEqual([joiner.link.getRadioState(), peers], [{ bluetooth: 'denied', wifi: 'denied' }, []])
  joiner.device.grantedPermissions = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']
  await time.advanceUntil(() => peers.length > 0, { timeoutMs: 5000 })
})

test('a scan that needs Location reports link/location-off, and recovers', async () => {
  const { time, joiner, errors, onError, connectHost } = await setUpPhones({ joinerOptions: { isLocationOff: true } })
  joiner.link.discover({ onPeer: () => {}, onError })
  await time.advanceClock(1000)
  assert.deepEqual(errors, ['link/location-off'])
  joiner.device.isLocationOff = false
  assert.equal((await connectHost()).transport, 'ble')
})
