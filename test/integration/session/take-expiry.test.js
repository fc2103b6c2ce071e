import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectResumeQuestion } from '#core/shoot/session/resume-question.js'
import { selectSessionState } from '#core/shoot/session/session-selectors.js'
import { listRecordings } from '#test/support/recording-rig.js'

import { collectTake, reconnectCamera, setUpRollingShoot } from './session-fixtures.js'

const ABSENCE_MS = 3 * 3600_000

function skipClocks ({ rig }) {
  for (const { services: { clock } } of rig.devices) {
    clock.stepMonotonicClock(ABSENCE_MS * 1000)
    clock.stepWallClock(ABSENCE_MS)
  }
}

function setSuspended ({ services: { camera, link, system } }, isSuspended) {
  system.setForeground(!isSuspended)
  link.setSuspended(isSuspended)
  if (isSuspended) camera.beginInterruption('background')
  else camera.endInterruption()
}

function assertDurationMs ({ durationMs }, expectedMs) {
  assert.ok(Math.abs(durationMs - expectedMs) < 1100, `durationMs ${durationMs} is not about ${expectedMs}`)
}

/** The host is killed 5 s into the take, after one switch. */
async function setUpDeadHost (context, options) {
  const shoot = await setUpRollingShoot(context, options)
  shoot.host.controllers.session.switchAngle({ slot: 2 })
  await shoot.time.advanceClock(4000)
  shoot.host.killApp()
  await shoot.time.advanceClock(15_000)
  return shoot
}

async function resumeHostLater (shoot) {
  skipClocks(shoot)
  await shoot.host.startApp()
  await shoot.time.advanceClock(5000)
  assert.equal(shoot.host.services.camera.isRecording(), false)
  assert.equal(shoot.host.select(selectResumeQuestion).kind, 'lead')
}

test('a host that restarts hours later closes its take where the last recording ends', async (context) => {
  const shoot = await setUpDeadHost(context)
  await shoot.camera.controllers.session.stopTake()
  await shoot.time.advanceClock(1000)

  await resumeHostLater(shoot)
  await reconnectCamera(shoot, shoot.camera)

  assert.equal(shoot.host.select(selectSessionState), 'idle')
  const take = await collectTake(shoot)
  assert.deepEqual([take.switches.length, take.clips.map(({ slot }) => slot)], [1, [1, 2]])
  assertDurationMs(take, 20_000)
})

test('a camera that also restarts hours later sends every clip, and records no further one', async (context) => {
  const shoot = await setUpDeadHost(context)
  const { time, host, camera } = shoot
  await camera.restartApp()
  await time.advanceClock(10_000)
  camera.killApp()

  await resumeHostLater(shoot)
  await host.restartApp()
  const { sendMessage } = host.runtime.hub
  context.mock.method(host.runtime.hub, 'sendMessage', (...args) =>
    args[1] !== 'session/release' && sendMessage(...args))
  await camera.startApp()
  await time.advanceClock(10_000)

  const take = await collectTake(shoot)
  assert.deepEqual([take.clips.map(({ slot }) => slot), listRecordings(camera).length], [[1, 2, 2], 2])
  assertDurationMs(take, 30_000)
})

test('a camera that has recorded all the while resumes a closed take in the same clip', async (context) => {
  const shoot = await setUpDeadHost(context, { cameras: [{}, {}] })
  const { host, cameras: [stoppedCamera, recordingCamera] } = shoot
  await stoppedCamera.controllers.session.stopTake()
  recordingCamera.services.link.setInRange(false)
  await host.rebootDevice({ wallStepMs: ABSENCE_MS })
  await reconnectCamera(shoot, stoppedCamera)
  assert.equal(host.select(selectAllTakes)[0].status, 'receiving')

  await reconnectCamera(shoot, recordingCamera)

  assert.deepEqual([host.select(selectSessionState), host.select(selectAllTakes)[0].status], ['rolling', 'recording'])
  const take = await collectTake(shoot)
  assert.deepEqual([take.isStopUnknown, take.clips.map(({ slot }) => slot)], [false, [1, 1, 2, 3]])
})

test('phones that were locked during a take do not continue it hours later', async (context) => {
  const shoot = await setUpRollingShoot(context)
  const { rig, time } = shoot
  await time.advanceClock(4000)
  for (const device of rig.devices) setSuspended(device, true)
  await time.advanceClock(15_000)
  skipClocks(shoot)

  for (const device of rig.devices) setSuspended(device, false)
  await time.advanceClock(10_000)

  assert.deepEqual(rig.devices.map((device) => device.select(selectSessionState)), ['idle', 'idle'])
  const take = await collectTake(shoot)
  assert.equal(take.clips.length, 2)
  assertDurationMs(take, 5000)
})

test('a camera that was locked for hours records again when its host is still rolling', async (context) => {
  const shoot = await setUpRollingShoot(context)
  const { time, camera } = shoot
  await time.advanceClock(4000)
  setSuspended(camera, true)
  await time.advanceClock(15_000)
  skipClocks(shoot)

  setSuspended(camera, false)
  assert.equal(camera.select(selectSessionState), 'idle')
  await time.advanceClock(15_000)

  assert.deepEqual((await collectTake(shoot)).clips.map(({ slot }) => slot), [1, 2, 2])
})
