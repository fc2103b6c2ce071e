import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectCommandStatus, selectMarkers, selectSessionState } from '#core/shoot/session/session-selectors.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { collectTake, setUpRollingShoot, setUpShoot } from './session-fixtures.js'

const WITH_REMOTE = { remotes: [{}] }

const listMarkerTenths = (markers) => markers.map(({ atMs }) => Math.round(atMs / 100))

function delayUplink ({ rig, remote }, delayMs) {
  rig.network.setConditions({ delayMs: ({ source }) => source === remote.services.link ? delayMs : 2 })
}

test('Roll and Cut from every device at once make one take', async (context) => {
  const { rig, time, host, remote } = await setUpShoot(context, { remotes: [{}, {}] })
  const members = rig.devices.slice(1)

  for (const device of members) device.controllers.session.startTake()
  assert.deepEqual(remote.select(selectCommandStatus), { action: 'start', status: 'pending' })
  await time.advanceClock(2000)
  assert.equal(host.select(selectSessionState), 'rolling')
  for (const device of members) device.controllers.session.stopTake()
  await time.advanceClock(100)

  assert.deepEqual(host.select(selectAllTakes).map(({ isStopped }) => isStopped), [true])
  assert.equal(remote.select(selectCommandStatus), null)
  assert.deepEqual(rig.devices.flatMap((device) => device.listShownNoticeCodes()), [])
})

test('a marker is dated when it was pressed, even if it arrives after Cut', async (context) => {
  const shoot = await setUpRollingShoot(context, WITH_REMOTE)
  delayUplink(shoot, 1200)
  shoot.remote.controllers.session.addMarker({ source: 'watch' })
  await shoot.time.advanceClock(600)
  await shoot.host.controllers.session.stopTake()
  await shoot.time.advanceClock(1000)

  const { markers } = await collectTake(shoot)
  assert.deepEqual(listMarkerTenths(markers), [10])
  assert.equal(markers[0].source, 'watch')
})

test('a command that arrives after its deadline never fires, and shows "Not confirmed"', async (context) => {
  const shoot = await setUpShoot(context, WITH_REMOTE)
  const { time, host, remote } = shoot
  delayUplink(shoot, 2200)
  remote.controllers.session.startTake()
  await time.advanceClock(10_000)

  assert.equal(host.select(selectSessionState), 'idle')
  assert.deepEqual(remote.select(selectCommandStatus), { action: 'start', status: 'unconfirmed' })
  assert.deepEqual(remote.listShownNoticeCodes(), ['session/not-confirmed'])
  assert.equal(getCodeText(remote.getState().notices.at(-1)).title, 'Not confirmed: Roll')
})

test('a Cut pressed out of range does not fire on reconnecting', async (context) => {
  const { time, host, remote } = await setUpRollingShoot(context, WITH_REMOTE)
  remote.services.link.setInRange(false)
  await time.advanceUntilSettled(remote.controllers.session.stopTake())
  remote.services.link.setInRange(true)
  await time.advanceClock(10_000)

  assert.equal(host.select(selectSessionState), 'rolling')
  assert.deepEqual(remote.listShownNoticeCodes(), ['session/not-confirmed'])
})

test('a delayed Cut does not stop the next take', async (context) => {
  const shoot = await setUpRollingShoot(context, WITH_REMOTE)
  delayUplink(shoot, 1000)
  shoot.remote.controllers.session.stopTake()
  await shoot.host.controllers.session.stopTake()
  await shoot.host.controllers.session.startTake()
  await shoot.time.advanceClock(3000)

  assert.equal(shoot.host.select(selectSessionState), 'rolling')
})

test('a delayed Roll does not start a second take', async (context) => {
  const shoot = await setUpShoot(context, WITH_REMOTE)
  delayUplink(shoot, 1000)
  shoot.remote.controllers.session.startTake()
  await shoot.host.controllers.session.startTake()
  await shoot.host.controllers.session.stopTake()
  await shoot.time.advanceClock(3000)

  assert.equal(shoot.host.select(selectAllTakes).length, 1)
})

test('a Remote shows why the host refused its Roll', async (context) => {
  const { time, remote } = await setUpShoot(context, { ...WITH_REMOTE, hostRole: 'deck', cameras: [] })
  await time.advanceUntilSettled(remote.controllers.session.startTake())

  assert.deepEqual(remote.listShownNoticeCodes(), ['session/no-cameras'])
  assert.equal(remote.select(selectCommandStatus), null)
})

test('one utterance heard by several phones is one marker, but button presses never merge', async (context) => {
  const { rig, time, host } = await setUpRollingShoot(context, WITH_REMOTE)

  for (const source of ['voice', 'voice', 'button']) {
    for (const device of rig.devices) {
      device.controllers.session.addMarker({ source, atLocalUs: device.services.clock.getMonotonicUs() - 400_000 })
      await time.advanceClock(200)
    }
    await time.advanceClock(1400)
  }

  assert.deepEqual(listMarkerTenths(host.select(selectMarkers)), [6, 26, 46, 48, 50])
})

test('Mark between takes shows a notice to roll first', async (context) => {
  const { host } = await setUpShoot(context, { cameras: [] })
  await host.controllers.session.addMarker()
  assert.deepEqual(host.listShownNoticeCodes(), ['session/not-rolling'])
})

test('a Remote without a host has no session, and restarts without a notice', async (context) => {
  const { remote } = await setUpShoot(context, { cameras: [], ...WITH_REMOTE })
  remote.controllers.membership.leaveHost()
  assert.equal(remote.controllers.session.getTimecodeFrame(), null)
  await remote.restartApp()
  assert.deepEqual(remote.listShownNoticeCodes(), [])
})

test('Roll, Mark and Cut are each confirmed only after the host has flushed the event', async (context) => {
  const { time, host, remote } = await setUpShoot(context, { ...WITH_REMOTE, cameras: [] })
  const { mediaStore } = host.services
  const { flush } = mediaStore
  const heldFlushes = []
  context.mock.method(mediaStore, 'flush', async (path) => {
    if (path.endsWith('.jsonl')) await new Promise((resolve) => heldFlushes.push(resolve))
    return flush(path)
  })

  for (const [methodName, action] of [['startTake', 'start'], ['addMarker', 'marker'], ['stopTake', 'stop']]) {
    remote.controllers.session[methodName]()
    await time.advanceClock(1000)
    assert.equal(heldFlushes.length, 1, action)
    assert.deepEqual(remote.select(selectCommandStatus), { action, status: 'pending' })

    heldFlushes.pop()()
    await time.advanceClock(100)
    assert.equal(remote.select(selectCommandStatus), null, action)
  }
})
