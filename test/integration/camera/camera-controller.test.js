import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  selectCamera, selectCameraSettings, selectLensFpsValues, selectMinutesLeft
} from '#core/capture/camera/camera-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { selectPreflightProblems } from '#core/shoot/session/session-problems.js'
import { createFakeCapabilities } from '#test/fakes/fake-camera.js'
import { createRecordingRig, createSoloRig } from '#test/support/recording-rig.js'

test('the camera opens with its role in SDR and HEVC, and closes when the role ends', async (context) => {
  const { device, time } = await createSoloRig(context)
  const { colour, codec } = device.services.camera.state.settings
  assert.deepEqual([device.select(selectCamera).status, colour, codec], ['ready', 'SDR', 'HEVC'])

  device.controllers.membership.leaveRole()
  await time.advanceClock(1)
  assert.deepEqual([device.select(selectCamera).status, device.services.camera.state.settings], ['closed', null])
})

test('a denied permission is asked for again only on the return from the system settings', async (context) => {
  const { device, time } = await createSoloRig(context, {
    prepareDevice ({ services: { camera } }) {
      camera.state.permissions.microphone = false
      context.mock.method(camera, 'requestPermissions')
    }
  })
  const { camera, system } = device.services
  const { status, problem } = device.select(selectCamera)
  assert.deepEqual([status, problem.code], ['denied', 'camera/microphone-denied'])
  assert.equal(camera.requestPermissions.mock.callCount(), 1)

  system.setForeground(false)
  camera.state.permissions.microphone = true
  system.setForeground(true)
  await time.advanceClock(1)
  assert.deepEqual([device.select(selectCamera).status, device.select(selectCamera).problem], ['ready', null])
})

test('a camera that another app holds opens automatically once it is free', async (context) => {
  const { device, time } = await createSoloRig(context, {
    prepareDevice: ({ services }) => services.camera.beginInterruption()
  })
  assert.equal(device.select(selectCamera).status, 'failed')

  device.services.camera.endInterruption()
  await time.advanceClock(2000)
  assert.deepEqual([device.select(selectCamera).status, device.select(selectCamera).problem], ['ready', null])
})

test('settings reach the camera within its limits, and are remembered', async (context) => {
  const { device, enterCameraRole } = await createSoloRig(context)
  await device.controllers.camera.updateSettings({ fps: 25, iso: 100_000, wbKelvin: 3200, colour: 'Log' })
  await device.restartApp()
  await enterCameraRole()

  const { fps, iso, wbKelvin, colour } = device.services.camera.state.settings
  assert.deepEqual({ fps, iso, wbKelvin, colour }, { fps: 25, iso: 3200, wbKelvin: 3200, colour: 'SDR' })
  assert.deepEqual(device.select(selectCameraSettings), device.services.camera.state.settings)
})

test('a dragged slider configures the camera once, with its last value', async (context) => {
  const { device } = await createSoloRig(context)
  const configure = context.mock.method(device.services.camera, 'configure')
  await Promise.all([100, 200, 400, 800].map((iso) => device.controllers.camera.updateSettings({ iso })))
  assert.deepEqual(configure.mock.calls.map(({ arguments: [{ iso }] }) => iso), [800])
})

const REFUSALS = {
  'camera/invalid-settings': { changes: { wbKelvin: 100 } },
  'storage/drive-missing': { changes: { destination: 'ssd' } },
  'camera/busy': {
    changes: { resolution: '1080p' }, prepareDevice: ({ controllers }) => controllers.session.startTake()
  },
  'camera/format-unsupported': {
    changes: { fps: 60 },
    prepareDevice ({ services: { camera } }) {
      camera.configure = () => Promise.reject(new AppError('camera/format-unsupported', 'scripted refusal'))
    }
  }
}

for (const [code, { changes, prepareDevice }] of Object.entries(REFUSALS)) {
  test(`a change refused with ${code} keeps the previous settings`, async (context) => {
    const { device } = await createSoloRig(context)
    const previousCamera = device.select(selectCamera)
    await prepareDevice?.(device)
    await device.controllers.camera.updateSettings(changes)
    assert.deepEqual([device.select(selectCamera), device.listShownNoticeCodes()], [previousCamera, [code]])
  })
}

test('cameras follow the rate of the host, and one that lacks it is named before the Roll', async (context) => {
  const capabilities = createFakeCapabilities({ fpsValues: [30, 60] })
  const { host, cameras, time } =
    await createRecordingRig(context, { cameras: [{}, { cameraOptions: { capabilities } }] })
  await host.controllers.session.setTakeFps(59.94)
  await time.advanceClock(2000)

  assert.deepEqual(cameras.map(({ services }) => services.camera.state.settings.fps), [59.94, 60])
  const problems = host.select(selectPreflightProblems).map(({ code, params }) => [code, params.slot])
  assert.deepEqual(problems, [['session/camera-fps-unsupported', 2]])
})

test('minutes left exclude the live proxy, which can be deleted, and the 200 MB reserve', async (context) => {
  const { camera, time } = await createRecordingRig(context)
  // 4K at 30 fps is 6 MB/s, and a proxy is 1 MB/s.
  camera.services.mediaStore.setFreeBytes(200e6 + 7e6 * 60 * 60)
  await time.advanceClock(2000)
  assert.equal(camera.select(selectMinutesLeft), 70)

  camera.controllers.membership.leaveHost()
  await time.advanceClock(2000)
  assert.equal(camera.select(selectMinutesLeft), 70)
})

test('a Lead is offered every rate of its lens, whatever the rate of its shoot', async (context) => {
  const capabilities = createFakeCapabilities({ fpsValues: [25, 30, 120] })
  const { host } = await createRecordingRig(context, { hostRole: 'lead', host: { cameraOptions: { capabilities } } })
  assert.deepEqual([host.select(selectCamera).takeFps, host.select(selectLensFpsValues)], [30, [25, 30, 120]])
})
