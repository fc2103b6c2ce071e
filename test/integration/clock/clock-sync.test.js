import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startTransfers } from '#test/integration/link/hub-fixtures.js'
import { createLinkRig } from '#test/support/link-rig.js'

const SESSION_ORIGIN_US = 123_456_789

async function setUpClocks (options) {
  const rig = createLinkRig(options)
  const host = rig.addDevice('deck')
  const camera = rig.addDevice('camera', { clock: rig.time.createClock({ offsetUs: 9e12, skewPpm: -50 }) })
  const startServer = () => host.clockSync.startServer({ convertToSessionUs: (localUs) => localUs - SESSION_ORIGIN_US })
  const startClient = () => camera.clockSync.startClient({ hostDeviceId: host.id })
  const getSessionUs = ({ clock, clockSync }) => clockSync.convertToHostUs(clock.getMonotonicUs())
  const syncStates = []
  camera.clockSync.onStatusChange(({ isSynced }) => syncStates.push(isSynced))
  await rig.connectDevices(camera, host)

  return {
    ...rig,
    host,
    camera,
    cameras: [camera],
    syncStates,
    startServer,
    startClient,
    async synchronizeClocks () {
      startServer()
      startClient()
      await rig.time.advanceUntil(() => camera.clockSync.getStatus().isSynced, { timeoutMs: 3000 })
    },
    assertErrorBelow (limitUs) {
      const errorUs = getSessionUs(camera) - getSessionUs(host)
      assert.ok(Math.abs(errorUs) < limitUs, `errorUs ${errorUs} is not below ${limitUs}`)
    }
  }
}

test('sync starts with 10 pings, and no file data travels between them', async () => {
  const rig = await setUpClocks({ bytesPerSecond: 1e6 })
  const { time, host } = rig
  const receivedTypes = []
  for (const type of ['clock/ping', 'file/chunk']) host.hub.onMessage(type, () => { receivedTypes.push(type) })
  startTransfers(rig)
  await time.advanceClock(500)
  await rig.synchronizeClocks()

  assert.deepEqual(receivedTypes.splice(receivedTypes.indexOf('clock/ping')), Array(10).fill('clock/ping'))
  rig.assertErrorBelow(100)
  receivedTypes.length = 0
  await time.advanceClock(50)
  assert.ok(receivedTypes.includes('file/chunk'), 'files did not resume')
})

test('pings continue at 2 Hz, and a saturating transfer does not bias them', async () => {
  const rig = await setUpClocks({ bytesPerSecond: 200_000 })
  await rig.synchronizeClocks()
  let pingCount = 0
  rig.host.hub.onMessage('clock/ping', () => { pingCount++ })
  startTransfers(rig)
  await rig.time.advanceClock(60_200)
  assert.equal(pingCount, 120)
  rig.assertErrorBelow(500)
})

test('the estimate holds through a 10-minute outage and stays in sync across the reconnection', async () => {
  const { time, host, camera, syncStates, synchronizeClocks, connectDevices, assertErrorBelow } =
    await setUpClocks({ jitterMs: 4, lossRate: 0.1 })
  await synchronizeClocks()
  await time.advanceClock(180_000)
  camera.links.wifi.dropConnections()
  await time.advanceClock(600_000)
  assertErrorBelow(1500)
  assert.equal(Math.round(camera.clockSync.getStatus().skewPpm / 5) * 5, 50)

  await connectDevices(camera, host)
  await time.advanceClock(5000)
  assert.deepEqual(syncStates, [true])
})

test('a camera whose clock paused in sleep is in sync again within 2 s', async () => {
  const { time, camera, syncStates, synchronizeClocks, assertErrorBelow } = await setUpClocks({ jitterMs: 2 })
  await synchronizeClocks()
  await time.advanceClock(20_100)
  camera.clock.stepMonotonicClock(-60e6)
  await time.advanceClock(2000)
  assertErrorBelow(1000)
  assert.deepEqual(syncStates, [true, false, true])
})

test('a host that does not answer delays transfers only briefly, and sync follows once it answers', async () => {
  const rig = await setUpClocks({ bytesPerSecond: 200_000 })
  rig.startClient()
  const listStoredBytes = startTransfers(rig)
  await rig.time.advanceClock(12_000)
  assert.ok(listStoredBytes()[0] > 0)
  assert.deepEqual(rig.syncStates, [])

  rig.startServer()
  await rig.time.advanceClock(6000)
  assert.deepEqual(rig.syncStates, [true])
})

test('conversions are inverse on both sides, and the identity after stop', async () => {
  const { time, host, camera, synchronizeClocks } = await setUpClocks()
  await synchronizeClocks()
  await time.advanceClock(30_000)
  for (const { clock, clockSync } of [host, camera]) {
    const localUs = clock.getMonotonicUs() + 4500e6
    assert.ok(Math.abs(clockSync.convertToLocalUs(clockSync.convertToHostUs(localUs)) - localUs) <= 1)
    clockSync.stop()
    assert.deepEqual([clockSync.convertToHostUs(localUs), clockSync.getStatus().isSynced], [localUs, false])
  }
})
