import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectBluetoothProblem, selectMembershipProblem } from '#core/peers/membership/membership-slice.js'
import { selectNearbyHosts } from '#core/peers/pairing/pairing-slice.js'
import { createSimulatedRadios } from '#test/fakes/radios/simulated-radios.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'
import { createPairingRig, getPhase, listMembers, listTrustedIds } from '#test/support/pairing-rig.js'
import { formatShortId } from '#views/texts/device-labels.js'

const listHostNames = (phone) => selectNearbyHosts(phone.getState()).map(({ name }) => name)

function createRadioRig ({ ble, devices }) {
  const time = createVirtualTime()
  const radios = createSimulatedRadios({ time, ble })
  const radioPhones = []
  function createLink ({ clock }) {
    radioPhones.push(radios.addPhone({ clock, ...devices[radioPhones.length] }))
    return radioPhones.at(-1).link
  }
  return { ...createPairingRig({ time, createLink }), radioPhones }
}

test('a peer reported four times in 20 ms has one row and one attempt', async (context) => {
  const rig = createPairingRig()
  const [host, joiner] = await rig.addPhones('deck', 'camera')
  const { link } = joiner.services
  const { discover } = link
  const connect = context.mock.method(link, 'connect')
  link.discover = ({ onPeer }) => discover({
    onPeer: (peer) => [0, 5, 10, 20].forEach((delayMs) => rig.time.scheduleTimeout(() => {
      onPeer(peer)
      joiner.pairing.chooseHost(host.id)
    }, delayMs))
  })

  for (const phone of [host, joiner]) phone.pairing.openPairing()
  await rig.time.advanceClock(3000)
  assert.deepEqual([listHostNames(joiner), connect.mock.callCount(), getPhase(joiner)], [['Phone 1'], 1, 'confirming'])
})

test('a peer that leaves or is renamed while discovery is stopped leaves no stale row and no duplicate', async () => {
  const rig = createPairingRig()
  const [leaving, renamed, joiner] = await rig.addPhones('deck', 'deck', 'camera')
  await rig.waitForHostRow(joiner, renamed)
  assert.deepEqual(listHostNames(joiner), ['Phone 1', 'Phone 2'])

  joiner.services.link.setSuspended(true)
  leaving.membership.leaveRole()
  await renamed.devices.renameLocalDevice('Studio')
  await rig.time.advanceClock(3000)
  joiner.services.link.setSuspended(false)
  await rig.time.advanceClock(3500)
  assert.deepEqual(listHostNames(joiner), ['Studio'])
})

test('a peer with its old name and a new key retries every 5 s, is named with no notice, and pairs again', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  const restoredRecord = await camera.services.keyValueStore.getItem('devices')
  camera.services.secretStore.secrets.clear()
  host.pairing.openPairing()

  for (let retryIndex = 0; retryIndex < 6; retryIndex++) {
    await camera.services.keyValueStore.setItem('devices', restoredRecord)
    await rig.restartApp(camera)
    camera.membership.resumeLastShoot()
    await rig.time.advanceClock(5000)
    assert.deepEqual([camera.listShownNoticeCodes(), host.hub.getPeer(camera.id)], [['pairing/not-paired'], null])
  }
  assert.deepEqual([host.listShownNoticeCodes(), getPhase(host)], [[], 'open'])
  assert.deepEqual(host.getState().pairing.problem, { code: 'pairing/unknown-device', params: { name: 'Phone 2' } })

  await rig.pairPhones(camera, host)
  assert.equal(host.hub.getPeer(camera.id).name, 'Phone 2')
})

for (const deletingRole of ['deck', 'camera']) {
  test(`when the ${deletingRole} deletes the other side while it is offline, both offer to pair again`, async () => {
    const rig = createPairingRig()
    const [host, camera] = await rig.createShoot('deck', 'camera')
    camera.services.link.setInRange(false)
    if (deletingRole === 'deck') await host.devices.deleteTrustedDevice(camera.id)
    else await camera.devices.deleteTrustedDevice(host.id)
    await rig.time.advanceClock(10_000)
    camera.services.link.setInRange(true)
    if (deletingRole === 'camera') await rig.pickHost(camera, host)
    await rig.time.advanceClock(10_000)

    const cameraProblem = camera.getState().pairing.problem ?? selectMembershipProblem(camera.getState())
    assert.deepEqual([cameraProblem.code, ...host.listShownNoticeCodes()], Array(2).fill('pairing/not-paired'))
    assert.deepEqual([host, camera].flatMap(listTrustedIds), [])
    await rig.pairPhones(camera, host)
    assert.deepEqual(listMembers(host), [[1, 'Phone 2', 'connected']])
  })
}

test('an emoji name, a right-to-left name and four named iPhone are all listed with distinct labels', async () => {
  const rig = createPairingRig()
  const names = ['👩‍👩‍👧‍👦🎥', 'هاتف سارة', 'iPhone', 'iPhone', 'iPhone', 'iPhone']
  const hosts = []
  for (const name of names) hosts.push(await rig.addPhone('deck', { name }))
  const joiner = await rig.addPhone('camera')
  await rig.waitForHostRow(joiner, hosts.at(-1))

  assert.deepEqual(listHostNames(joiner), names)
  assert.equal(new Set(selectNearbyHosts(joiner.getState()).map(({ deviceId }) => formatShortId(deviceId))).size, 6)
  for (const host of [hosts[0], hosts[1], hosts[4]]) await rig.pairPhones(joiner, host)
  assert.deepEqual(joiner.getState().devices.trustedDevices.map(({ name }) => name), names.slice(0, 3))
  assert.deepEqual(joiner.hub.listPeers().map(({ deviceId }) => deviceId), [hosts[4].id])
})

for (const mtu of [23, 185, 517]) {
  test(`pairing completes in both directions between iOS and Android at a BLE MTU of ${mtu}`, async () => {
    for (const platforms of [['ios', 'android'], ['android', 'ios']]) {
      const rig = createRadioRig({ ble: { mtu }, devices: platforms.map((platform) => ({ platform })) })
      const name = '🎥'.repeat(40)
      const [host, joiner] = [await rig.addPhone('deck', { name }), await rig.addPhone('camera', { name })]
      await rig.pairPhones(joiner, host)
      assert.deepEqual([listMembers(host), joiner.hub.getPeer(host.id).transport], [[[1, name, 'connected']], 'ble'])
    }
  })
}

test('Bluetooth off and permission denied are reported, and pairing proceeds once Bluetooth is on', async () => {
  const rig = createRadioRig({ devices: [{}, {}, { platform: 'android', declinesPermissions: true }] })
  const [host, joiner, deniedJoiner] = await rig.addPhones('deck', 'camera', 'camera')
  rig.radioPhones[0].setBluetoothState('PoweredOff')
  for (const phone of [host, deniedJoiner]) phone.pairing.openPairing()
  await rig.time.advanceClock(1000)
  assert.equal(selectBluetoothProblem(host.getState()).code, 'pairing/bluetooth-off')
  assert.equal(selectBluetoothProblem(deniedJoiner.getState()).code, 'pairing/bluetooth-denied')

  rig.radioPhones[0].setBluetoothState('PoweredOn')
  await rig.pairPhones(joiner, host)
  assert.equal(selectBluetoothProblem(host.getState()), null)
})

test('a malformed advertisement is not listed, and a name cannot carry control characters', async () => {
  const rig = createPairingRig()
  const joiner = await rig.addPhone('camera')
  const valid = {
    deviceId: joiner.id, name: 'A\u202e\nB', kind: 'phone', role: 'deck', hostCode: null, isPairing: false
  }
  const invalidFields = [{ deviceId: '../takes' }, { name: 'x'.repeat(41) }, { hostCode: '12' }, { role: 'admin' }]
  const invalidAdvertisements = invalidFields.map((fields) => ({ ...valid, name: 'Invalid', ...fields }))
  for (const advertisement of [valid, null, ...invalidAdvertisements]) {
    rig.network.createLink({ clock: rig.time.createClock() }).advertise({ advertisement })
  }
  joiner.pairing.openPairing()
  await rig.time.advanceClock(1500)
  assert.deepEqual(joiner.getState().pairing.nearbyDevices.map(({ name }) => name), ['A B'])
})
