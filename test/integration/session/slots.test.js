import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildTimeline } from '#core/editing/editor/timeline.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectLocalSlot, selectMembershipProblem } from '#core/peers/membership/membership-slice.js'

import { collectTake, disconnectCamera, reconnectCamera, setUpRollingShoot, setUpShoot } from './session-fixtures.js'

const listCameras = (take) => take.cameras.map(({ slot, wasLost }) => [slot, wasLost])

function rejoinShoot ({ time, host }, camera) {
  camera.controllers.membership.enterRole('camera')
  camera.controllers.membership.joinHost(host.id)
  return time.advanceClock(5000)
}

const DEPARTURES = {
  leaves: ({ camera }) => camera.controllers.session.leaveShoot(),
  'is removed': ({ host, camera }) => host.controllers.membership.removeMember(camera.id),
  async 'leaves and the host restarts' ({ time, host, camera }) {
    await camera.controllers.session.leaveShoot()
    await time.advanceClock(1000)
    host.controllers.membership.removeMember(camera.id)
    await time.advanceClock(100)
    await host.restartApp()
  }
}

for (const [name, removeCamera] of Object.entries(DEPARTURES)) {
  test(`camera 2 ${name}, a spare joins and the first returns: the edit shows the phone on air`, async (context) => {
    const shoot = await setUpRollingShoot(context)
    const { rig, time, host, camera } = shoot
    await removeCamera(shoot)
    await time.advanceClock(3000)
    const spare = await rig.addDevice()
    await rig.pairDevice(host, spare)
    await rejoinShoot(shoot, camera)
    assert.deepEqual([camera, spare].map((device) => device.select(selectLocalSlot)), [2, 3])

    for (const slot of [3, 2]) {
      assert.equal(host.controllers.session.switchAngle({ slot }), true)
      await time.advanceClock(2000)
    }

    const { spans } = buildTimeline(await collectTake(shoot))
    const deviceIds = spans.filter(({ video }) => video).map(({ video }) => video.clip.deviceId)
    assert.deepEqual(deviceIds.filter((id, index) => id !== deviceIds[index - 1]), [host.id, spare.id, camera.id])
  })
}

test('a fifth phone is refused until Cut, and then gets the slot that was left', async (context) => {
  const shoot = await setUpShoot(context)
  const { rig, time, host, camera: spare } = shoot
  await spare.controllers.session.leaveShoot()
  for (let count = 0; count < 3; count++) await rig.pairDevice(host, await rig.addDevice())
  await host.controllers.session.startTake()
  await time.advanceClock(3000)
  await rig.devices.at(-1).controllers.session.leaveShoot()
  await time.advanceClock(1000)

  await rejoinShoot(shoot, spare)
  assert.equal(spare.select(selectMembershipProblem).code, 'pairing/take-full')

  await host.controllers.session.stopTake()
  await rejoinShoot(shoot, spare)
  assert.equal(spare.select(selectLocalSlot), 4)
})

test('each take waits for a camera that missed a Cut, also after a restart, until it has stopped', async (context) => {
  const shoot = await setUpRollingShoot(context)
  const { time, host, camera } = shoot
  async function recordTake () {
    await host.controllers.session.startTake()
    await time.advanceClock(2000)
    await host.controllers.session.stopTake()
    await time.advanceClock(5000)
    const take = host.select(selectAllTakes).at(-1)
    return [take.status, ...listCameras(take)]
  }
  await disconnectCamera(shoot, camera)
  await host.controllers.session.stopTake()
  assert.deepEqual(await recordTake(), ['receiving', [1, false], [2, true]])

  await host.restartApp()
  host.controllers.membership.resumeLastShoot()
  assert.deepEqual(await recordTake(), ['receiving', [1, false], [2, true]])

  await reconnectCamera(shoot, camera)
  await disconnectCamera(shoot, camera)
  assert.deepEqual(await recordTake(), ['ready', [1, false]])
})
