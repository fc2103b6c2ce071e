import assert from 'node:assert/strict'
import { test } from 'node:test'

import { findHeldOrientation } from '#core/capture/camera/held-orientation.js'
import { selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { selectIsMismatchAccepted } from '#core/realtime/camera-control/camera-control-slice.js'
import { selectIsTallyOn } from '#core/shoot/session/camera-state.js'
import { selectMismatchProblems } from '#core/shoot/session/session-problems.js'
import { selectSummary } from '#views/components/status-line/status-selectors.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { createControlRig, createDeviceOptions, listNoticeTitles, LOG_DEVICE, pickSettings } from './control-rig.js'

const listMismatches = (host) =>
  host.select(selectMismatchProblems).map(({ code, params }) => [code, params.slot, params.fix])

test('the shape, resolution and colour of the rig reach every camera and the take', async (context) => {
  const rig = await createControlRig(context, { hostRole: 'deck', cameras: [LOG_DEVICE, {}] })
  await rig.runAction('setRigFormat', { orientation: 'portrait', resolution: '1080p', colour: 'Log' })
  assert.deepEqual(rig.cameras.map((camera) => pickSettings(camera, 'orientation', 'resolution', 'colour')), [
    ['portrait', '1080p', 'Log'], ['portrait', '1080p', 'SDR']
  ])
  assert.deepEqual(listNoticeTitles(rig.host), ['Camera 2 can’t use that colour'])
  await rig.recordTake(1000)
  assert.equal(rig.getTake().orientation, 'portrait')
})

test('the status line names a camera without a live proxy before Roll', async (context) => {
  const { host, time } =
    await createControlRig(context, { cameras: [{}, { cameraOptions: { supportsLiveProxy: false } }] })
  await time.advanceClock(2000)
  assert.equal(host.select(selectSummary, null).title, '3 ready · copy after Cut on camera 3')
})

test('each mismatch has a fix that every camera can apply', async (context) => {
  const limitedDevice = createDeviceOptions({ resolutions: ['1080p'], colours: ['SDR', 'Log'] })
  const { host, cameras, time, runAction } =
    await createControlRig(context, { host: LOG_DEVICE, cameras: [LOG_DEVICE, limitedDevice] })
  cameras[0].services.camera.state.orientation = 'portrait'
  for (const device of [host, cameras[1]]) await device.controllers.camera.updateSettings({ colour: 'Log' })
  await time.advanceClock(2000)
  const mismatches = listMismatches(host)
  assert.deepEqual(mismatches, [
    ['session/camera-orientation-differs', 2, { orientation: 'landscape' }],
    ['session/camera-colour-differs', 2, { colour: 'Log' }],
    ['session/camera-resolution-differs', 3, { resolution: '1080p' }]
  ])

  for (const [, , fix] of mismatches) await runAction('setRigFormat', fix)
  await time.advanceClock(1000)
  assert.deepEqual([listMismatches(host), listNoticeTitles(host)], [[], []])
})

test('the fix for an opening camera that alone is in portrait turns no other', async (context) => {
  const { host, time } = await createControlRig(context, { cameras: [{}, {}] })
  host.services.camera.state.orientation = 'portrait'
  await time.advanceClock(1000)
  assert.deepEqual(listMismatches(host), [['session/camera-orientation-differs', 1, { orientation: 'landscape' }]])
  assert.match(
    getCodeText(host.select(selectMismatchProblems)[0]).message,
    /opens on camera 1, so it will be in portrait\. Turn this phone, or camera 2\.$/
  )
})

for (const cameraCount of [1, 3]) {
  test(`an opening camera that alone records Log is the one named (cameraCount ${cameraCount})`, async (context) => {
    const { host, time } = await createControlRig(context, { host: LOG_DEVICE, cameras: Array(cameraCount).fill({}) })
    await host.controllers.camera.updateSettings({ colour: 'Log' })
    await time.advanceClock(1000)
    assert.deepEqual(listMismatches(host), [['session/camera-colour-differs', 1, { colour: 'SDR' }]])
    assert.deepEqual(host.listProblemTitles(), ['Camera 1 records Log, unlike camera 2'])
  })
}

test('no fix makes a camera record sideways', async (context) => {
  const { host, camera, time } = await createControlRig(context)
  camera.services.camera.state.orientation = 'portrait'
  host.controllers.camera.setHeldOrientation('landscape')
  for (const [heldOrientation, expectedFix] of [['portrait', null], [null, { orientation: 'landscape' }]]) {
    camera.controllers.camera.setHeldOrientation(heldOrientation)
    await time.advanceClock(1000)
    assert.deepEqual(listMismatches(host), [['session/camera-orientation-differs', 2, expectedFix]])
  }
})

test('Roll accepts the current mismatches, and none that comes later', async (context) => {
  const rig = await createControlRig(context, { cameras: [LOG_DEVICE] })
  const { host, camera, time } = rig
  camera.services.camera.state.orientation = 'portrait'
  await time.advanceClock(1000)
  await rig.recordTake(2000)
  await time.advanceClock(2000)
  await camera.controllers.camera.updateSettings({ colour: 'Log' })
  await time.advanceClock(1000)
  assert.deepEqual(
    host.select(selectMismatchProblems).map((problem) =>
      [problem.code, host.select(selectIsMismatchAccepted, problem)]),
    [['session/camera-orientation-differs', true], ['session/camera-colour-differs', false]])
})

test('a camera that is held against its fixed shape is named, unless it points down', async (context) => {
  const { host, camera, time, runAction } = await createControlRig(context)
  await runAction('setRigFormat', { orientation: 'landscape' })
  const gravityCases = [[{ x: 0, y: -9.8, z: 0 }, 1], [{ x: 9.8, y: 0, z: 0 }, 0], [{ x: 0, y: -2, z: -9.6 }, 0]]
  for (const [gravity, expectedCount] of gravityCases) {
    camera.controllers.camera.setHeldOrientation(findHeldOrientation(gravity, false))
    await time.advanceClock(1000)
    assert.deepEqual(listMismatches(host), Array(expectedCount).fill([
      'session/camera-sideways', 2, { orientation: 'auto' }
    ]))
  }
})

test('cameras change slots between takes only, and each take keeps its own', async (context) => {
  const rig = await createControlRig(context, { cameras: [{}, {}] })
  const { host, cameras, devices, time } = rig
  const listSlots = () => devices.map((device) => device.select(selectLocalSlot))
  await rig.recordTake(2000)
  host.controllers.membership.moveCamera(cameras[1].id, 1)
  host.controllers.membership.moveCamera(cameras[1].id, 2)
  await time.advanceClock(500)
  assert.deepEqual(listSlots(), [1, 3, 2])

  await rig.startTake(2000)
  host.controllers.membership.moveCamera(cameras[1].id, 4)
  host.controllers.session.switchAngle({ slot: 2 })
  await time.advanceClock(500)
  assert.deepEqual(listSlots(), [1, 3, 2])
  assert.deepEqual(cameras.map((camera) => camera.select(selectIsTallyOn)), [false, true])
  await rig.stopTake()

  for (const [number, expectedSlots] of [[1, [1, 2, 3]], [2, [1, 3, 2]]]) {
    const { clips } = await rig.waitUntilReady(number)
    assert.deepEqual(devices.map(({ id }) => clips.find(({ deviceId }) => deviceId === id).slot), expectedSlots)
  }
})
