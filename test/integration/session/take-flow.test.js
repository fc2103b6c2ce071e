import assert from 'node:assert/strict'
import { test } from 'node:test'

import { convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'
import { getTimeOfDayUs } from '#core/foundation/timecode/timecode.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { getHostJournalPath } from '#core/shoot/journal/journal-store.js'
import {
  selectCameras, selectCurrentTake, selectMarkers, selectNextTakeNumber, selectSessionState, selectSharedState,
  selectSwitches, selectTakeFps, selectTakeState
} from '#core/shoot/session/session-selectors.js'
import { listRecordings } from '#test/support/recording-rig.js'
import { createCheckedRig } from '#test/support/test-rig.js'

import { collectTake, measureAlignmentErrorMs, setUpRollingShoot, setUpShoot } from './session-fixtures.js'

test('a take starts 500 ms after Roll, at the time of day, on every device', async (context) => {
  const { rig, time, host } = await setUpShoot(context, { remotes: [{}] })
  const { clock } = host.services
  const { session } = host.controllers
  const expectedStartUs = session.convertToSessionUs(clock.getMonotonicUs()) + 500_000
  const expectedStartTC = convertUsToFrame(getTimeOfDayUs(clock.getWallTimeMs() + 500), 30)
  assert.equal(session.getElapsedUs(), null)

  await session.startTake()
  await time.advanceClock(100)

  for (const device of rig.devices) {
    const { startUs, startTC } = device.select(selectCurrentTake)
    assert.deepEqual([startUs, startTC], [expectedStartUs, expectedStartTC])
    assert.equal(device.select(selectSessionState), 'rolling')
    assert.equal(device.controllers.session.getElapsedUs(), 0)
  }
})

test('devices with different clocks show one timecode before and during a take', async (context) => {
  const cameras = [{ skewPpm: 50, wallOffsetMs: 3_600_000 }, { skewPpm: -50, wallOffsetMs: -90_000 }]
  const { rig, time, host } = await setUpShoot(context, { cameras })
  const listFrames = () => rig.devices.map((device) => device.controllers.session.getTimecodeFrame())

  const [idleFrame] = listFrames()
  assert.deepEqual(listFrames(), Array(3).fill(idleFrame))
  await host.controllers.session.startTake()
  await time.advanceClock(10_510)
  assert.deepEqual(listFrames(), Array(3).fill(idleFrame + 315))
})

test('the Take record holds the switches, the markers and aligned clips', async (context) => {
  const cameras = [900, 370].map((startDelayMs) => ({ cameraOptions: { startDelayMs } }))
  const shoot = await setUpRollingShoot(context, { cameras })
  const { session } = shoot.host.controllers
  session.switchAngle({ slot: 2 })
  await shoot.time.advanceClock(1000)
  session.switchAngle({ slot: 3 })
  await session.addMarker()
  await shoot.time.advanceClock(990)

  const take = await collectTake(shoot)

  assert.deepEqual(take.switches, [{ atFrame: 30, slot: 2 }, { atFrame: 60, slot: 3 }])
  assert.deepEqual(take.markers.map(({ atMs, source }) => [atMs, source]), [[2000, 'button']])
  assert.deepEqual([take.number, take.durationMs, take.frameCount, take.initialSlot], [1, 3000, 90, 1])
  assert.equal(take.soundMode, 'single')
  assert.deepEqual(take.clips.map(({ slot }) => slot), [1, 2, 3])
  assert.ok(await measureAlignmentErrorMs(shoot, take) < 1)
  assert.equal(shoot.camera.select(selectSessionState), 'stopped')
  assert.equal(shoot.camera.select(selectNextTakeNumber), 2)
})

test('a Deck take mixes the audio and has the shape that the opening camera had at Roll', async (context) => {
  const shoot = await setUpShoot(context, { hostRole: 'deck', cameras: [{}, {}] })
  const { state: cameraState } = shoot.cameras[1].services.camera
  cameraState.orientation = 'portrait'
  await shoot.time.advanceClock(1000)
  shoot.host.controllers.session.switchAngle({ slot: 2 })
  await shoot.host.controllers.session.startTake()
  await shoot.time.advanceClock(1000)
  cameraState.orientation = 'landscape'
  await shoot.time.advanceClock(1000)

  const { soundMode, orientation, initialSlot } = await collectTake(shoot)

  assert.deepEqual([soundMode, orientation, initialSlot], ['mix', 'portrait', 2])
  assert.deepEqual(listRecordings(shoot.host), [])
})

test('the host flushes each event, and a camera keeps a copy on its own disk', async (context) => {
  const { time, host, camera } = await setUpRollingShoot(context)
  const flush = context.mock.method(host.services.mediaStore, 'flush')
  host.controllers.session.switchAngle({ slot: 2 })
  await host.controllers.session.addMarker()
  await time.advanceClock(10)
  assert.equal(flush.mock.calls[0].arguments[0], getHostJournalPath(host.select(selectCurrentTake).id))

  host.killApp()
  await camera.restartApp()

  assert.deepEqual(camera.select(selectSwitches), [{ atFrame: 30, slot: 2 }])
  assert.deepEqual(camera.select(selectMarkers), host.select(selectMarkers))
})

test('the state and the journal converge after every message was lost for a while', async (context) => {
  const { rig, time, host, camera } = await setUpRollingShoot(context)
  rig.network.setConditions({ lossRate: 1 })
  host.controllers.membership.renameMember(camera.id, 'Wide')
  host.controllers.session.switchAngle({ slot: 2 })
  await time.advanceClock(1000)
  rig.network.setConditions({ lossRate: 0 })
  await host.controllers.session.addMarker()
  await time.advanceClock(1100)

  assert.equal(camera.select(selectCameras)[1].name, 'Wide')
  assert.deepEqual(camera.select(selectSharedState), host.select(selectSharedState))
  assert.deepEqual(camera.select(selectTakeState), host.select(selectTakeState))
})

test('the host sets the frame rate on every camera, remembers it, and keeps it during a take', async (context) => {
  const { rig, time, host } = await setUpShoot(context)
  await host.controllers.session.setTakeFps(23.976)
  await time.advanceClock(100)
  assert.deepEqual(rig.devices.map(({ services }) => services.camera.state.settings.fps), [23.976, 23.976])

  await host.restartApp()
  host.controllers.membership.resumeLastShoot()
  await host.controllers.session.startTake()
  await host.controllers.session.setTakeFps(60)

  assert.deepEqual(host.listShownNoticeCodes(), ['session/fps-locked'])
  await host.controllers.session.stopTake()
  assert.equal(host.select(selectTakeFps), 23.976)
})

test('Cut before frame 0 and Roll straight after it both work', async (context) => {
  const shoot = await setUpShoot(context)
  const { session } = shoot.host.controllers
  for (const action of [session.startTake, session.stopTake, session.startTake]) await action()
  await shoot.time.advanceClock(3000)

  // Camera 2's frame 0 is in the clip that it had started for the first take.
  const { clips } = await collectTake(shoot)
  assert.deepEqual(clips.map(({ slot, offsetMs }) => [slot, Math.round(offsetMs)]), [[1, 0], [2, 0], [2, 33]])
  assert.deepEqual(shoot.host.select(selectAllTakes).map(({ frameCount }) => frameCount), [1, 76])
})

test('a host that leaves its role closes the take', async (context) => {
  const { time, host } = await setUpRollingShoot(context)
  host.controllers.membership.leaveRole()
  await time.advanceClock(100)
  assert.equal(host.services.camera.isRecording(), false)

  await host.restartApp()

  assert.equal(host.select(selectSessionState), 'idle')
  assert.equal(host.select(selectAllTakes)[0].frameCount, 31)
})

test('leaving a shoot waits until the cameras have the Cut', async (context) => {
  const { rig, time, host, camera } = await setUpRollingShoot(context)
  rig.network.setConditions({ lossRate: 1 })
  const leavePromise = host.controllers.session.leaveShoot()
  rig.network.setConditions({ lossRate: 0 })

  await time.advanceUntilSettled(leavePromise)

  assert.deepEqual(host.runtime.hub.listPeers(), [])
  assert.equal(camera.services.camera.isRecording(), false)
})

test('a solo camera numbers its own takes, saves them to the photo library and collects none', async (context) => {
  const { time, addDevice } = createCheckedRig(context)
  const device = await addDevice()
  const { camera, membership, session } = device.controllers
  membership.enterRole('camera')
  await camera.updateSettings({ fps: 120 })

  for (const action of [session.startTake, session.stopTake, session.startTake, session.stopTake]) {
    await action()
    await time.advanceClock(2000)
  }

  assert.deepEqual(listRecordings(device).map(({ take, fps }) => [take.number, fps]), [[1, 120], [2, 120]])
  assert.equal(device.services.photoLibrary.files.length, 2)
  assert.deepEqual([device.select(selectAllTakes), await device.services.mediaStore.list('takes')], [[], []])
})

test('the orientation is locked on the devices that record, and only until Cut', async (context) => {
  const shoot = await setUpRollingShoot(context, { remotes: [{}] })
  const listLocks = () => shoot.rig.devices.map(({ services }) => services.system.state.isOrientationLocked)
  assert.deepEqual(listLocks(), [true, true, false])

  await collectTake(shoot)
  assert.deepEqual(listLocks(), [false, false, false])
})
