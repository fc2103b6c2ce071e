import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAlerts, selectPreflightProblems } from '#core/shoot/session/session-problems.js'
import { selectCameras, selectSessionState } from '#core/shoot/session/session-selectors.js'
import { createFakeCapabilities } from '#test/fakes/fake-camera.js'
import { USB_MICROPHONE } from '#test/support/test-device.js'
import { createCheckedRig } from '#test/support/test-rig.js'

import { disconnectCamera, listProblems, setUpRollingShoot, setUpShoot } from './session-fixtures.js'

const PREFLIGHT_CASES = {
  'session/camera-battery-low': ({ services }) => services.deviceStatus.setStatus({ batteryPct: 12 }),
  'session/camera-hot': ({ services }) => services.deviceStatus.setStatus({ thermalState: 'serious' }),
  'session/camera-storage-low': ({ services }) => services.mediaStore.setFreeBytes(999e6),
  'session/camera-storage-full': ({ services }) => services.mediaStore.setFreeBytes(199e6),
  'session/camera-not-ready': ({ services }) => services.camera.beginInterruption(),
  'session/camera-disconnected': ({ services }) => services.link.setInRange(false)
}

for (const [code, injectFault] of Object.entries(PREFLIGHT_CASES)) {
  test(`before Roll the host names ${code}, and can still roll`, async (context) => {
    const { time, host, camera } = await setUpShoot(context)
    assert.deepEqual(host.select(selectPreflightProblems), [])
    injectFault(camera)
    await time.advanceClock(6000)

    assert.deepEqual(listProblems(host, selectPreflightProblems), [[code, 2]])
    await host.controllers.session.startTake()
    assert.equal(host.select(selectSessionState), 'rolling')
  })
}

test('before Roll the host names a camera that is not in sync or lacks the rate', async (context) => {
  const { rig, time, host } = await setUpShoot(context, { cameras: [] })
  const capabilities = createFakeCapabilities({ fpsValues: [30] })
  await rig.pairDevice(host, await rig.addDevice({ cameraOptions: { capabilities } }))
  assert.deepEqual(listProblems(host, selectPreflightProblems), [['session/camera-not-synced', 2]])

  await host.controllers.session.setTakeFps(25)
  await time.advanceClock(1500)

  assert.deepEqual(listProblems(host, selectPreflightProblems), [['session/camera-fps-unsupported', 2]])
})

const REFUSAL_CASES = [
  ['lead', 'host', 'recordings/storage-full'],
  ['deck', 'host', 'session/host-storage-full'],
  ['deck', 'camera', 'session/camera-storage-full']
]

for (const [hostRole, deviceKey, code] of REFUSAL_CASES) {
  test(`a ${hostRole} refuses Roll when the ${deviceKey} has under 200 MB`, async (context) => {
    const shoot = await setUpShoot(context, { hostRole })
    shoot[deviceKey].services.mediaStore.setFreeBytes(199e6)
    await shoot.time.advanceClock(3000)

    await shoot.host.controllers.session.startTake()

    assert.equal(shoot.host.select(selectSessionState), 'idle')
    assert.deepEqual(shoot.host.listShownNoticeCodes(), [code])
  })
}

test('a Deck without a camera refuses Roll', async (context) => {
  const { host } = await setUpShoot(context, { hostRole: 'deck', cameras: [] })
  await host.controllers.session.startTake()
  assert.deepEqual(host.listShownNoticeCodes(), ['session/no-cameras'])
})

test('a solo take ends when its storage runs out', async (context) => {
  const { time, addDevice } = createCheckedRig(context)
  const device = await addDevice()
  device.controllers.membership.enterRole('camera')
  await device.controllers.session.startTake()
  await time.advanceClock(2000)
  device.services.mediaStore.setFreeBytes(150e6)
  await time.advanceClock(3000)

  assert.equal(device.select(selectSessionState), 'stopped')
})

test('the host shows which cameras confirmed recording, and alerts for one that has not', async (context) => {
  const cameras = [900, 4000].map((startDelayMs) => ({ cameraOptions: { startDelayMs } }))
  const { time, host } = await setUpRollingShoot(context, { cameras })
  const recordingStates = host.select(selectCameras).map((camera) => camera.recordingState)
  assert.deepEqual(recordingStates, ['recording', 'recording', 'starting'])
  assert.deepEqual(host.select(selectAlerts), [])

  await time.advanceClock(500)
  assert.deepEqual(listProblems(host, selectAlerts), [['session/camera-unconfirmed', 3]])

  await time.advanceClock(3000)
  assert.deepEqual(host.select(selectAlerts), [])
  assert.deepEqual(host.services.haptics.feedbackKinds.filter((kind) => kind === 'warning'), ['warning'])
})

const ALERT_CASES = {
  'session/camera-stopped': ({ controllers }) => controllers.session.stopLocalRecording(),
  'session/camera-interrupted': ({ services }) => services.camera.beginInterruption(),
  'session/camera-microphone-lost': ({ services }) => services.camera.setExternalMicrophones([])
}

for (const [code, injectFault] of Object.entries(ALERT_CASES)) {
  test(`the host and a Remote show ${code} at once`, async (context) => {
    const { time, host, camera, remote } = await setUpShoot(context, { remotes: [{}] })
    camera.services.camera.setExternalMicrophones([USB_MICROPHONE])
    await camera.controllers.camera.updateSettings({ micId: USB_MICROPHONE.id })
    await host.controllers.session.startTake()
    await time.advanceClock(1700)

    injectFault(camera)
    await time.advanceClock(5)

    for (const device of [host, remote]) assert.deepEqual(listProblems(device, selectAlerts), [[code, 2]])
  })
}

test('a silent camera raises an alert only while it is on air, before its connection times out', async (context) => {
  const shoot = await setUpRollingShoot(context)
  const { time, host, camera } = shoot
  host.controllers.session.switchAngle({ slot: 2 })
  camera.services.link.setInRange(false)
  await time.advanceClock(3000)
  assert.deepEqual(listProblems(host, selectAlerts), [['session/on-air-camera-lost', 2]])

  await disconnectCamera(shoot, camera)
  assert.equal(host.select(selectAlerts).length, 1)
  host.controllers.session.switchAngle({ slot: 1 })
  assert.deepEqual(host.select(selectAlerts), [])
})

test('the host is notified when the on-air camera leaves the shoot', async (context) => {
  const { time, host, camera } = await setUpRollingShoot(context)
  host.controllers.session.switchAngle({ slot: 2 })
  await camera.controllers.session.leaveShoot()
  await time.advanceClock(10)

  assert.deepEqual(host.listProblemTitles(), ['Camera 2 is on air, but has left'])
  assert.deepEqual(listProblems(host, selectAlerts), [['session/on-air-camera-lost', 2]])
})
