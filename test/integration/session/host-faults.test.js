import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { selectOnAirSlot, selectSessionState } from '#core/shoot/session/session-selectors.js'

import { collectTake, reconnectCamera, setUpRollingShoot, setUpShoot } from './session-fixtures.js'

const DECK = { hostRole: 'deck', cameras: [{}, {}, {}] }

const listSwitchSlots = (take) => take.switches.map(({ slot }) => slot)

function blockWrites (context, { services }, serviceName) {
  const methodName = serviceName === 'mediaStore' ? 'append' : 'setItem'
  context.mock.method(services[serviceName], methodName, () => new Promise(() => {}))
}

function restartWithWorkingDisk (context, host) {
  host.killApp()
  context.mock.restoreAll()
  return host.startApp()
}

async function switchAngle ({ time, host }, slot) {
  assert.equal(host.controllers.session.switchAngle({ slot }), true)
  await time.advanceClock(1000)
}

test('a restarted host re-enters its role and resumes the take from its journal', async (context) => {
  const shoot = await setUpRollingShoot(context)
  const { host, camera } = shoot
  await switchAngle(shoot, 2)

  await host.restartApp()
  assert.deepEqual([selectRole, selectSessionState, selectOnAirSlot].map((selector) => host.select(selector)),
    ['lead', 'rolling', 2])
  await reconnectCamera(shoot, camera)
  await switchAngle(shoot, 1)

  const take = await collectTake(shoot)
  assert.deepEqual(listSwitchSlots(take), [2, 1])
  assert.deepEqual(take.clips.map(({ slot }) => slot), [1, 1, 2])
})

test('a switch that only an absent camera holds joins the take when it returns, even takes later', async (context) => {
  const shoot = await setUpRollingShoot(context, DECK)
  const { time, host, cameras: [absentCamera, ...otherCameras] } = shoot
  blockWrites(context, host, 'mediaStore')
  for (const { services } of otherCameras) services.link.setInRange(false)
  await switchAngle(shoot, 2)
  absentCamera.services.link.setInRange(false)

  await restartWithWorkingDisk(context, host)
  for (const camera of otherCameras) await reconnectCamera(shoot, camera)
  await switchAngle(shoot, 3)
  await host.controllers.session.stopTake()
  await host.controllers.session.startTake()
  await time.advanceClock(1000)
  assert.deepEqual(listSwitchSlots(host.select(selectAllTakes)[0]), [3])

  await reconnectCamera(shoot, absentCamera)
  assert.deepEqual(listSwitchSlots(host.select(selectAllTakes)[0]), [2, 3])
})

async function setUpUnstoredTake (context) {
  const shoot = await setUpShoot(context, DECK)
  for (const serviceName of ['mediaStore', 'keyValueStore']) blockWrites(context, shoot.host, serviceName)
  await shoot.host.controllers.session.startTake()
  await shoot.time.advanceClock(1500)
  await switchAngle(shoot, 2)
  await restartWithWorkingDisk(context, shoot.host)
  shoot.host.controllers.membership.resumeLastShoot()
  return shoot
}

test("a host that stored nothing of the take resumes it from a camera's copy", async (context) => {
  const shoot = await setUpUnstoredTake(context)
  assert.equal(shoot.host.select(selectSessionState), 'idle')

  await reconnectCamera(shoot, shoot.camera)

  assert.equal(shoot.host.select(selectSessionState), 'rolling')
  assert.deepEqual((await collectTake(shoot)).switches, [{ atFrame: 30, slot: 2 }])
})

test('a host that has begun another session closes and collects such a take', async (context) => {
  const shoot = await setUpUnstoredTake(context)
  shoot.host.controllers.membership.leaveRole()
  shoot.host.controllers.membership.resumeLastShoot()

  await reconnectCamera(shoot, shoot.camera)

  assert.equal(shoot.host.select(selectSessionState), 'idle')
  const take = await collectTake(shoot)
  assert.deepEqual([listSwitchSlots(take), take.clips.length], [[2], 3])
})

test('a host killed before it stored the stopped Take completes it at start-up', async (context) => {
  const shoot = await setUpRollingShoot(context, DECK)
  const { time, host } = shoot
  await switchAngle(shoot, 2)
  blockWrites(context, host, 'keyValueStore')
  await host.controllers.session.stopTake()
  await time.advanceClock(10)

  await restartWithWorkingDisk(context, host)

  const [take] = host.select(selectAllTakes)
  assert.deepEqual([take.isStopped, take.frameCount, listSwitchSlots(take)], [true, 61, [2]])
  assert.equal(host.select(selectRole), null)
})

test('a journal that cannot be written is reported, and no shorter copy replaces the Take record', async (context) => {
  const shoot = await setUpRollingShoot(context, DECK)
  const { time, host, cameras } = shoot
  context.mock.method(host.services.mediaStore, 'append', async (path) => {
    throw new AppError('storage/write-failed', `path ${path} is not writable`)
  })
  await switchAngle(shoot, 2)
  for (const { services } of cameras) services.link.setInRange(false)
  await switchAngle(shoot, 3)
  await host.controllers.session.stopTake()
  await time.advanceClock(10)
  assert.ok(host.listShownNoticeCodes().includes('storage/write-failed'))

  await restartWithWorkingDisk(context, host)
  host.controllers.membership.resumeLastShoot()
  for (const camera of cameras) await reconnectCamera(shoot, camera)

  const take = await collectTake(shoot)
  assert.deepEqual([take.frameCount, listSwitchSlots(take)], [91, [2, 3]])
})
