import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectRouteKind } from '#core/peers/route/route-slice.js'
import {
  ANDROID, createFailingAndroid, getTransport, IPHONE, listWifiProblemCodes, setUpRadioShoot
} from '#test/support/radio-rig.js'

const ISOLATING_ANDROID = { ...ANDROID, isolatesClients: true }
const IPHONE_ON_ROUTER = { ...IPHONE, isOnRouter: true }
const IPHONES_ON_ROUTER = [IPHONE_ON_ROUTER, IPHONE_ON_ROUTER]

function describeRoute ({ host, devices, radios }) {
  const groups = radios.listGroups().map(({ owner, ssid, is5Ghz }) => {
    const ownerIndex = devices.findIndex(({ phone }) => phone.device === owner)
    const band = is5Ghz ? '5 GHz' : '2.4 GHz'
    return `${ssid.startsWith('DIRECT-') ? band : 'hotspot'} of phone ${ownerIndex}`
  })
  return groups.join(', ') || host.select(selectRouteKind)
}

for (const [rigName, phones, expectedRoute, expectedPromptCounts] of [
  ['an all-iPhone rig', [IPHONE, IPHONE, IPHONE], 'peer-to-peer', [0, 0, 0]],
  ['an all-Android rig', [ANDROID, ANDROID, ANDROID], '5 GHz of phone 0', [0, 0, 0]],
  ['a mixed rig with an Android host', [ANDROID, IPHONE, ANDROID], '5 GHz of phone 0', [0, 1, 0]],
  ['a mixed rig with an iPhone host', [IPHONE, IPHONE, ANDROID, ANDROID], '5 GHz of phone 2', [1, 1, 0, 0]],
  ['a mixed rig on one router', [...IPHONES_ON_ROUTER, { ...ANDROID, isOnRouter: true }], 'shared-network', [0, 0, 0]]
]) {
  test(`${rigName} moves to Wi-Fi and collects a take`, async () => {
    const shoot = await setUpRadioShoot({ phones })
    await shoot.advanceToTransport('wifi', shoot.cameras, 20_000)
    await shoot.startTake()
    await shoot.time.advanceClock(2000)
    await shoot.stopTake()
    await shoot.time.advanceUntil(() => shoot.host.select(selectAllTakes)[0].status === 'ready')

    assert.equal(describeRoute(shoot), expectedRoute)
    assert.deepEqual(shoot.devices.map(({ phone }) => phone.device.joinPromptCount), expectedPromptCounts)
    assert.deepEqual(shoot.devices.flatMap(listWifiProblemCodes), [])
    shoot.assertNoErrors()
  })
}

for (const [faultName, options, expectedRoute] of [
  ['the router isolates clients', { phones: IPHONES_ON_ROUTER, router: { isIsolated: true } }, 'peer-to-peer'],
  ['the fixed port is in use', { phones: [{ ...ANDROID, isPortInUse: true }, ANDROID] }, '5 GHz of phone 0'],
  ['5 GHz is refused', { phones: [createFailingAndroid('direct-5'), IPHONE] }, '2.4 GHz of phone 0'],
  ['both bands fail', { phones: [createFailingAndroid('direct-5', 'direct-2.4'), IPHONE] }, 'hotspot of phone 0'],
  ['a Wi-Fi Direct join fails', { phones: [ANDROID, createFailingAndroid('join')] }, '5 GHz of phone 0'],
  ['the owner isolates clients', { phones: [IPHONE, ISOLATING_ANDROID, ANDROID] }, '5 GHz of phone 2']
]) {
  test(`the rig reaches Wi-Fi when ${faultName}`, async () => {
    const shoot = await setUpRadioShoot(options)
    await shoot.advanceToTransport('wifi', shoot.cameras, 70_000)
    assert.equal(describeRoute(shoot), expectedRoute)
    shoot.assertNoErrors()
  })
}

test('a camera that needs another network waits on BLE until the take has stopped', async () => {
  const shoot = await setUpRadioShoot({ phones: [IPHONE, IPHONE, ANDROID] })
  const { host, cameras: [iphone, android], time } = shoot
  android.controllers.membership.leaveHost()
  await time.advanceUntil(() => describeRoute(shoot) === 'peer-to-peer' && getTransport(host, iphone) === 'wifi')
  host.controllers.session.startTake()
  android.controllers.membership.joinHost(host.id)
  await shoot.advanceToProblem(host, 'route/after-take')
  await time.advanceClock(30_000)
  assert.equal(describeRoute(shoot), 'peer-to-peer')
  assert.equal(android.getState().recordings.active.state, 'recording')

  await shoot.stopTake()
  await shoot.advanceToTransport('wifi', [android])
  assert.equal(describeRoute(shoot), '5 GHz of phone 2')
})

test('iPhones whose router fails during a take move to peer-to-peer Wi-Fi, which changes no network', async () => {
  const shoot = await setUpRadioShoot({ phones: IPHONES_ON_ROUTER })
  await shoot.advanceToTransport('wifi')
  await shoot.startTake()
  shoot.router.addresses.clear()
  await shoot.time.advanceClock(8000)
  assert.deepEqual([describeRoute(shoot), getTransport(shoot.host, shoot.cameras[0])], ['peer-to-peer', 'wifi'])
})

test('when the owner leaves during a take, BLE carries control and another phone owns the next group', async () => {
  const shoot = await setUpRadioShoot({ phones: [IPHONE, ANDROID, ANDROID] })
  const { host, cameras: [owner, camera], time } = shoot
  await shoot.advanceToTransport('wifi')
  await shoot.startTake()
  owner.phone.setInRange(false)
  await time.advanceClock(40_000)
  assert.equal(getTransport(host, camera), 'ble')
  assert.equal(describeRoute(shoot), '5 GHz of phone 1')

  host.controllers.session.stopTake()
  await shoot.advanceToTransport('wifi', [camera])
  owner.phone.setInRange(true)
  await shoot.advanceToTransport('wifi')
  assert.equal(describeRoute(shoot), '5 GHz of phone 2')
  shoot.assertNoErrors()
})

for (const [deviceName, phones, deviceIndex] of [
  ['an Android host', [ANDROID, ANDROID], 0],
  ['an iPhone host', [IPHONE, IPHONE, ANDROID], 0],
  ['an iPhone camera', [ANDROID, IPHONE], 1],
  ['a group’s owner', [IPHONE, ANDROID], 1]
]) {
  test(`${deviceName} that restarts during a take returns to the same network`, async () => {
    const shoot = await setUpRadioShoot({ phones })
    const device = shoot.devices[deviceIndex]
    const describeNetwork = () =>
      [shoot.radios.listGroups().map(({ ssid }) => ssid), device.phone.device.joinPromptCount]
    await shoot.advanceToTransport('wifi')
    await shoot.startTake()
    const expectedNetwork = describeNetwork()
    await device.restartApp()
    await shoot.advanceToTransport('wifi', shoot.cameras, 45_000)
    assert.deepEqual(describeNetwork(), expectedNetwork)
    shoot.assertNoErrors()
  })
}

test('leaving the shoot releases the group, the listener and the BLE link', async () => {
  const { host, cameras: [camera], radios, time, advanceToTransport } =
    await setUpRadioShoot({ phones: [ANDROID, IPHONE] })
  await advanceToTransport('wifi')
  camera.controllers.membership.leaveRole()
  await time.advanceClock(10_000)
  assert.deepEqual(camera.services.link.wifi.getNetworkInfo().addresses, [])
  host.controllers.membership.leaveRole()
  await time.advanceClock(1000)
  assert.deepEqual([radios.listGroups(), radios.getGattLinkCount(), host.phone.app.listener], [[], 0, null])
  assert.equal(host.select(selectRouteKind), null)
})
