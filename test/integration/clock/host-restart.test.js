import assert from 'node:assert/strict'
import { test } from 'node:test'

import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'
import { disconnectCamera, setUpRollingShoot } from '#test/integration/session/session-fixtures.js'
import { assertNear } from '#test/support/assert-near.js'

import {
  assertClipsAligned, FRAME_MS, getTake, getTrueTakeMs, waitForClips, waitForSync
} from './alignment-fixtures.js'

/** Camera 2 is on air when the host reboots. Resolves 10 s after that, with the camera still out of range. */
async function rebootHostInTake (context, { downtimeMs, wallStepMs }) {
  const shoot = await setUpRollingShoot(context, { cameras: [{ cameraOptions: { proxyBytesPerSecond: 100 } }] })
  const { time, host, camera } = shoot
  host.controllers.session.switchAngle({ slot: 2 })
  await disconnectCamera(shoot, camera)
  host.killApp()
  await time.advanceClock(downtimeMs)
  await host.rebootDevice({ wallStepMs })
  await time.advanceClock(10_000)
  return shoot
}

/** Resolves to the true time of each event in the take. */
async function switchMarkAndStop (shoot) {
  const { session } = shoot.host.controllers
  const trueTimesMs = []
  for (const runAction of [() => session.switchAngle({ slot: 1 }), session.addMarker, session.stopTake]) {
    trueTimesMs.push(getTrueTakeMs(shoot))
    await runAction()
    await shoot.time.advanceClock(3010)
  }
  return trueTimesMs
}

function assertEventTimes ({ fps, switches, markers, durationMs }, [switchMs, markerMs, stopMs]) {
  assert.deepEqual(switches.map(({ slot }) => slot), [2, 1])
  const [firstMs, secondMs] = switches.map(({ atFrame }) => convertFrameToUs(atFrame, fps) / 1000 + FRAME_MS / 2)
  assertNear(firstMs, 1000, FRAME_MS, 'atMs of the switch before the reboot')
  assertNear(secondMs, switchMs, FRAME_MS, 'atMs of the switch after the reboot')
  assertNear(markers[0].atMs, markerMs, 2, 'atMs of the marker')
  assertNear(durationMs - FRAME_MS / 2, stopMs, FRAME_MS, 'stopMs')
}

for (const [downtimeMs, wallStepMs] of [[320_000, -320_000], [20_000, -3_600_000], [5000, 30_000]]) {
  test(`a host that reboots with a ${wallStepMs} ms clock step and stops alone keeps the take`, async (context) => {
    const shoot = await rebootHostInTake(context, { downtimeMs, wallStepMs })
    const trueTimesMs = await switchMarkAndStop(shoot)
    shoot.camera.services.link.setInRange(true)
    await waitForClips(shoot, 3)

    assertEventTimes(getTake(shoot.host), trueTimesMs)
    await assertClipsAligned(shoot, { toleranceMs: 2 })
  })
}

test('a take is corrected after the next has started, and the next keeps its time', async (context) => {
  const shoot = await rebootHostInTake(context, { downtimeMs: 40_000, wallStepMs: -30_000 })
  const { time, host, camera } = shoot
  const trueTimesMs = await switchMarkAndStop(shoot)
  const secondShoot = { ...shoot, startTrueUs: time.getTrueUs() + 500_000 }
  await host.controllers.session.startTake()
  await time.advanceClock(5000)
  camera.services.link.setInRange(true)
  await waitForSync(shoot, camera)
  await time.advanceClock(5000)
  assertNear(host.controllers.session.getElapsedUs() / 1000, getTrueTakeMs(secondShoot), 0, 'elapsedMs')
  await host.controllers.session.stopTake()
  await time.advanceUntil(() => [1, 2].every((number) => getTake(host, number).status === 'ready'))

  assertEventTimes(getTake(host), trueTimesMs)
  await assertClipsAligned(shoot, { toleranceMs: 2 })
  await assertClipsAligned(secondShoot, { number: 2, toleranceMs: 2 })
})

test('a take is corrected in a later session, after its host has restarted', async (context) => {
  const shoot = await rebootHostInTake(context, { downtimeMs: 40_000, wallStepMs: -30_000 })
  const { time, host, camera } = shoot
  const trueTimesMs = await switchMarkAndStop(shoot)
  await time.advanceUntilSettled(host.controllers.session.leaveShoot())
  await time.advanceClock(1000)
  await host.restartApp()
  host.controllers.membership.resumeLastShoot()
  camera.services.link.setInRange(true)
  await waitForClips(shoot, 3)

  assertEventTimes(getTake(host), trueTimesMs)
  await assertClipsAligned(shoot, { toleranceMs: 2 })
})

test('a camera\'s session time does not jump when it meets a rebooted host', async (context) => {
  const shoot = await rebootHostInTake(context, { downtimeMs: 40_000, wallStepMs: -30_000 })
  const { time, camera } = shoot
  camera.services.link.setInRange(true)
  await time.advanceUntil(() => camera.runtime.hub.getPeer(shoot.host.id))
  for (let stepIndex = 0; stepIndex < 300; stepIndex++) {
    assertNear(camera.controllers.session.getElapsedUs() / 1000, getTrueTakeMs(shoot), 2, 'elapsedMs')
    await time.advanceClock(10)
  }
})

for (const [wallStepMs, isAligned] of [[0, true], [-30_000, false]]) {
  test(`isAligned is ${isAligned} after both phones reboot with clocks ${wallStepMs} ms apart`, async (context) => {
    const shoot = await rebootHostInTake(context, { downtimeMs: 40_000, wallStepMs })
    const { time, host, camera } = shoot
    const recordedMs = getTrueTakeMs(shoot)
    await camera.rebootDevice()
    camera.services.link.setInRange(true)
    await waitForSync(shoot, camera)
    await time.advanceClock(3000)
    await host.controllers.session.stopTake()
    await waitForClips(shoot, 4)

    const { clips, durationMs } = getTake(host)
    assert.deepEqual(clips.map((clip) => clip.isAligned), [true, isAligned, true, isAligned])
    assert.ok(durationMs > recordedMs - 2000, `durationMs ${durationMs} leaves out footage up to ${recordedMs} ms`)
    if (isAligned) await assertClipsAligned(shoot)
  })
}
