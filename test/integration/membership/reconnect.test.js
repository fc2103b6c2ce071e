import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { FRAME } from '#core/link/handshake/frames.js'
import { createPairingRig, getPhase, getProblemCode, listMembers } from '#test/support/pairing-rig.js'

const getHostConnection = (phone) => phone.getState().membership.host?.connection

/** Makes every `connect` fail after `delayMs`. Returns the array that collects each attempt's start, in ms. */
function failConnections (rig, phone, delayMs) {
  const attemptTimesMs = []
  phone.services.link.connect = async () => {
    attemptTimesMs.push(rig.time.getTrueUs() / 1000)
    await waitForDelay(rig.time, delayMs)
    throw new AppError('link/connect-failed', 'scripted failure')
  }
  phone.services.link.dropConnections()
  return attemptTimesMs
}

test('a camera suspended for 60 s with no close event is marked lost, and reconnects without a tap', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  camera.services.link.setSuspended(true)
  await rig.time.advanceClock(60_000)
  assert.deepEqual([listMembers(host), getHostConnection(camera)], [[[1, 'Phone 2', 'lost']], 'lost'])

  camera.services.link.setSuspended(false)
  await rig.time.advanceClock(1500)
  assert.deepEqual([listMembers(host), getHostConnection(camera)], [[[1, 'Phone 2', 'connected']], 'connected'])
})

test('after the user cancels a reconnect and the pending attempt fails, no further attempt starts', async () => {
  const rig = createPairingRig()
  const [, camera] = await rig.createShoot('deck', 'camera')
  const attemptTimesMs = failConnections(rig, camera, 3000)
  await rig.time.advanceUntil(() => attemptTimesMs.length === 1)
  camera.membership.leaveHost()

  await rig.time.advanceClock(60_000)
  assert.deepEqual([attemptTimesMs.length, camera.getState().membership.host], [1, null])
})

test('a reconnect that is cancelled at any point of its handshake leaves no connection', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  for (let delayMs = 0; delayMs <= 22; delayMs += 2) {
    camera.membership.joinHost(host.id)
    await rig.time.advanceClock(delayMs)
    camera.membership.leaveHost()
    await rig.time.advanceClock(100)
    assert.deepEqual([...host.hub.listPeers(), ...camera.hub.listPeers()], [], `delayMs ${delayMs}`)
  }
})

test('failed attempts back off to one every 5 s', async () => {
  const rig = createPairingRig()
  const [, camera] = await rig.createShoot('deck', 'camera')
  const attemptTimesMs = failConnections(rig, camera, 0)
  await rig.time.advanceUntil(() => attemptTimesMs.length === 8)

  const gapsMs = attemptTimesMs.slice(1).map((timeMs, index) => Math.round((timeMs - attemptTimesMs[index]) / 10) * 10)
  assert.deepEqual(gapsMs, [250, 500, 1000, 2000, 4000, 5000, 5000])
})

test('a restarted camera replaces its old connection only after authenticating, in the same slot', async () => {
  const rig = createPairingRig()
  const [host, , camera] = await rig.createShoot('deck', 'camera', 'camera')
  const events = []
  host.hub.onPeerConnected(() => events.push('connected'))
  host.hub.onPeerLost(() => events.push('lost'))
  rig.network.setConditions({ lossRate: ({ bytes }) => bytes[0] === FRAME.message3 ? 1 : 0 })
  await rig.time.advanceClock(100)
  await rig.restartApp(camera)
  camera.membership.resumeLastShoot()
  await rig.time.advanceClock(1000)
  assert.deepEqual(events, [])

  rig.network.setConditions({ lossRate: 0 })
  await rig.time.advanceClock(20_000)
  assert.deepEqual([events, camera.getState().membership.localSlot], [['connected'], 2])
})

test('an 18 s connect shows progress and succeeds first time, to pair and to reconnect', async (context) => {
  const rig = createPairingRig({ connectDelayMs: 18_000 })
  const [host, camera] = await rig.addPhones('deck', 'camera')
  const connect = context.mock.method(camera.services.link, 'connect')
  host.pairing.openPairing()
  await rig.pickHost(camera, host)
  await rig.time.advanceClock(17_000)
  assert.equal(getPhase(camera), 'connecting')
  assert.equal(camera.getState().pairing.attempt.expiresAtUs - camera.services.clock.getMonotonicUs(), 13e6)
  await rig.waitForPhase('confirming', camera, host)
  await rig.confirmCodes(camera, host)

  await rig.restartApp(camera)
  camera.membership.resumeLastShoot()
  await rig.time.advanceClock(17_000)
  assert.equal(getHostConnection(camera), 'connecting')
  await rig.time.advanceClock(1500)
  assert.deepEqual([getHostConnection(camera), connect.mock.callCount()], ['connected', 2])
})

test('a connection that takes over 30 s fails with a message', async () => {
  const rig = createPairingRig({ connectDelayMs: 600_000 })
  const [host, camera] = await rig.addPhones('deck', 'camera')
  await rig.pickHost(camera, host)
  await rig.time.advanceClock(30_001)
  assert.equal(getProblemCode(camera), 'pairing/unreachable')
})

test('idle connections are limited and closed, and do not lock a camera out', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  const link = rig.network.createLink({ clock: rig.time.createClock() })
  let openCount = 100
  for (let index = 0; index < 100; index++) {
    link.connect({ address: host.services.link.address }).then((connection) => connection.onClose(() => openCount--))
  }
  await rig.time.advanceClock(100)
  assert.equal(openCount, 16)

  camera.services.link.dropConnections()
  await rig.time.advanceClock(100)
  assert.equal(getHostConnection(camera), 'connected')
  await rig.time.advanceClock(11_000)
  assert.equal(openCount, 0)
})
