import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCameraPreferences } from '#core/capture/camera/camera-slice.js'
import { PROTOCOL } from '#core/link/handshake/protocol.js'
import {
  selectCameraReport, selectIsAdjustedByHost, selectReportFailure
} from '#core/realtime/camera-control/camera-control-slice.js'
import { DEFAULT_LIGHT } from '#test/fakes/fake-camera-meter.js'

import { AUTOMATIC_DEVICE, createControlRig, listNoticeTitles, pickSettings } from './control-rig.js'

const POINT = { x: 0.25, y: 0.5 }

for (const [hostRole, targetName] of [['lead', 'host'], ['lead', 'camera'], ['deck', 'camera']]) {
  test(`going manual from a ${hostRole} holds the metered values of the ${targetName}`, async (context) => {
    const rig = await createControlRig(context, { hostRole })
    const target = rig[targetName]
    await rig.runAction('adjustCamera', target.id, { manualKeys: ['iso', 'wbKelvin', 'focus'] })
    // 10 ms at 30 fps is 108 degrees.
    assert.deepEqual(pickSettings(target, 'iso', 'shutter', 'wbKelvin', 'tint', 'focus'), [320, 108, 4300, 5, 0.4])
    assert.deepEqual(rig.host.select(selectCameraReport, target.id).settings, target.services.camera.state.settings)
    assert.deepEqual(listNoticeTitles(rig.host), [])
  })
}

test('an open strip follows the light, and the camera reports it until it closes', async (context) => {
  const { host, camera, time } = await createControlRig(context)
  const unsubscribe = host.controllers.cameraControl.subscribeReport(camera.id)
  await time.advanceClock(5000)
  camera.services.camera.state.light = { ...DEFAULT_LIGHT, iso: 800 }
  await time.advanceClock(1000)
  assert.equal(host.select(selectCameraReport, camera.id).metering.iso, 800)
  assert.ok(camera.select(selectIsAdjustedByHost))

  camera.services.camera.beginInterruption()
  await time.advanceClock(1000)
  assert.equal(host.select(selectCameraReport, camera.id), null)
  assert.equal(host.select(selectReportFailure, camera.id), 'unavailable')

  unsubscribe()
  await time.advanceClock(3000)
  assert.ok(!camera.select(selectIsAdjustedByHost))
})

test('the host shows the value that was applied, and names one that was not', async (context) => {
  const { host, camera, runAction } = await createControlRig(context)
  await runAction('adjustCamera', camera.id, { changes: { zoom: 20, exposureBias: 1 } })
  const { zoom, exposureBias } = host.select(selectCameraReport, camera.id).settings
  assert.deepEqual([zoom, exposureBias, listNoticeTitles(host)], [8, 1, ['Camera 2 can’t use that zoom']])
  assert.deepEqual(listNoticeTitles(camera), [])
})

test('a drag sends few commands, and ends on its last value', async (context) => {
  const { host, camera, time } = await createControlRig(context)
  const configure = context.mock.method(camera.services.camera, 'configure')
  for (let step = 1; step <= 100; step++) {
    host.controllers.cameraControl.adjustCamera(camera.id, { changes: { zoom: 1 + step / 50 } })
    await time.advanceClock(0.1)
  }
  await time.advanceClock(1000)
  const zooms = configure.mock.calls.map(({ arguments: [{ zoom }] }) => zoom)
  assert.ok(zooms.length < 20, `the camera was configured ${zooms.length} times`)
  assert.deepEqual([zooms.at(-1), zooms], [3, zooms.toSorted((left, right) => left - right)])
})

test('a hold locks once the search has ended, and a tap releases it but no manual value', async (context) => {
  const { host, camera, time, runAction } = await createControlRig(context)
  host.controllers.cameraControl.meterAtPoint(camera.id, { point: POINT, shouldLock: true })
  await time.advanceClock(600)
  assert.deepEqual(pickSettings(camera, 'meteringPoint', 'iso', 'focus'), [POINT, 'auto', 'auto'])
  await time.advanceClock(600)
  assert.deepEqual(pickSettings(camera, 'iso', 'focus'), ['locked', 'locked'])

  await runAction('adjustCamera', camera.id, { changes: { iso: 500 }, manualKeys: ['iso'] })
  await runAction('meterAtPoint', camera.id, { point: POINT })
  assert.deepEqual(pickSettings(camera, 'iso', 'shutter', 'focus'), [500, 108, 'auto'])
})

test('a tap during the search of a hold cancels its lock', async (context) => {
  const { host, camera, time, runAction } = await createControlRig(context)
  host.controllers.cameraControl.meterAtPoint(camera.id, { point: POINT, shouldLock: true })
  await time.advanceClock(200)
  await runAction('meterAtPoint', camera.id, { point: { x: 0.9, y: 0.9 } })
  await time.advanceClock(4000)
  assert.deepEqual(pickSettings(camera, 'iso', 'focus'), ['auto', 'auto'])
})

test('a camera without manual controls holds its exposure with locks, until its role ends', async (context) => {
  const { camera, time, runAction } = await createControlRig(context, { cameras: [AUTOMATIC_DEVICE] })
  const changes = { orientation: 'portrait', zoom: 2 }
  await runAction('adjustCamera', camera.id, { changes, manualKeys: ['iso', 'wbKelvin'] })
  assert.deepEqual(pickSettings(camera, 'iso', 'wbKelvin', 'orientation'), ['locked', 'locked', 'portrait'])

  camera.controllers.membership.leaveRole()
  await time.advanceClock(100)
  const { iso, wbKelvin, orientation, zoom } = camera.select(selectCameraPreferences)
  assert.deepEqual([iso, wbKelvin, orientation, zoom], ['auto', 'auto', 'auto', 2])
})

test('during a take the zoom and the focus change, and the lens and the orientation are refused', async (context) => {
  const { host, camera, runAction, startTake } = await createControlRig(context)
  await startTake(1000)
  const path = camera.services.camera.getRecordingPath()
  await runAction('adjustCamera', camera.id, { changes: { zoom: 2 } })
  await runAction('meterAtPoint', camera.id, { point: POINT, shouldLock: true })
  for (const changes of [{ lensId: 'telephoto' }, { orientation: 'portrait' }]) {
    await runAction('adjustCamera', camera.id, { changes })
    assert.deepEqual(listNoticeTitles(host), ['Camera 2 can’t change that during a take'])
  }
  assert.deepEqual(pickSettings(camera, 'zoom', 'focus', 'lensId', 'orientation'), [2, 'locked', 'wide', 'auto'])
  assert.ok(path && camera.services.camera.getRecordingPath() === path)
})

test('a camera that is too old or does not answer is named, and the host claims no value', async (context) => {
  const protocol = { ...PROTOCOL, capabilities: PROTOCOL.capabilities.filter((name) => name !== 'camera-control') }
  const { host, cameras, runAction } = await createControlRig(context, { cameras: [{ services: { protocol } }, {}] })
  await cameras[1].killApp()
  for (const [index, title] of ['Camera 2 needs an update to be adjusted', 'Camera 3 did not answer'].entries()) {
    await runAction('adjustCamera', cameras[index].id, { changes: { zoom: 2 } })
    assert.deepEqual([listNoticeTitles(host), host.select(selectCameraReport, cameras[index].id)], [[title], null])
  }
})

test('only the host controls another camera', async (context) => {
  const { host, camera, time, pairDevice, addDevice } = await createControlRig(context)
  const remote = await addDevice()
  await pairDevice(host, remote, 'remote')
  const body = { changes: { zoom: 2 }, manualKeys: [] }
  for (const { controllers: { cameraControl }, runtime } of [camera, remote]) {
    cameraControl.adjustCamera(host.id, body)
    cameraControl.matchCameras(camera.id)
    const command = runtime.hub.sendCommand(host.id, 'camera-control/adjust', body, { timeoutMs: 500 })
    await time.advanceUntilSettled(assert.rejects(command))
  }
  await time.advanceClock(2000)
  for (const device of [host, camera]) assert.deepEqual(pickSettings(device, 'zoom', 'iso'), [1, 'auto'])
})
