import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectMatchStatus } from '#core/realtime/camera-control/camera-control-slice.js'
import { DEFAULT_LIGHT } from '#test/fakes/fake-camera-meter.js'

import { AUTOMATIC_DEVICE, createControlRig, listNoticeTitles, LOG_DEVICE, pickSettings } from './control-rig.js'

const LOOK_KEYS = ['colour', 'wbKelvin', 'tint', 'shutter', 'iso']

const setLight = (device, light) => { device.services.camera.state.light = { ...DEFAULT_LIGHT, ...light } }
const listLooks = (devices) => devices.map((device) => pickSettings(device, ...LOOK_KEYS))

test('every camera takes one look at its own brightness, and Undo restores each', async (context) => {
  const { host, cameras, devices, runAction } =
    await createControlRig(context, { host: LOG_DEVICE, cameras: [LOG_DEVICE, LOG_DEVICE] })
  setLight(host, { iso: 100, shutterUs: 20_000, wbKelvin: 6000 })
  setLight(cameras[1], { iso: 1600, shutterUs: 5000, wbKelvin: 3000 })
  await cameras[0].controllers.camera.updateSettings({ colour: 'Log' })
  await cameras[1].controllers.camera.updateSettings({ iso: 50, shutterMode: 'speed', shutter: 500, wbKelvin: 9000 })
  const previousLooks = listLooks(devices)

  await runAction('matchCameras', cameras[0].id)
  assert.deepEqual(listLooks(devices), [200, 320, 800].map((iso) => ['Log', 4300, 5, 108, iso]))
  assert.deepEqual(listNoticeTitles(host), ['Every camera matches camera 2'])

  await runAction('undoMatch')
  assert.deepEqual([listLooks(devices), listNoticeTitles(host)], [previousLooks, []])
  assert.equal(host.select(selectMatchStatus), 'idle')
})

test('what a camera cannot match is named, and it is still locked and rightly exposed', async (context) => {
  const { host, cameras: [automatic, sunlit], runAction } =
    await createControlRig(context, { host: LOG_DEVICE, cameras: [AUTOMATIC_DEVICE, LOG_DEVICE] })
  setLight(sunlit, { iso: 50, shutterUs: 1000 })
  await host.controllers.camera.updateSettings({ colour: 'Log' })

  await runAction('matchCameras', host.id)
  assert.deepEqual(listNoticeTitles(host).sort(), [
    'Camera 2 can’t use that colour, white balance or shutter', 'Camera 3 can’t use that shutter'
  ])
  assert.deepEqual(pickSettings(automatic, 'iso', 'wbKelvin'), ['locked', 'locked'])
  assert.deepEqual(pickSettings(sunlit, 'iso', 'shutter'), [50, 10.8])
})

test('a source that cannot measure its white balance reports it, and each camera locks its own', async (context) => {
  const { host, camera, runAction } = await createControlRig(context, { cameras: [AUTOMATIC_DEVICE] })
  setLight(camera, { wbKelvin: null, tint: null })
  await runAction('matchCameras', camera.id)
  assert.deepEqual(listNoticeTitles(host), ['Camera 2 can’t measure its white balance'])
  assert.deepEqual([host, camera].flatMap((device) => pickSettings(device, 'wbKelvin')), [4300, 'locked'])
})

test('a camera that is away is named, and Undo stays until it has reached every camera', async (context) => {
  const { host, cameras, time, runAction } = await createControlRig(context, { cameras: [{}, {}] })
  await cameras[1].killApp()
  await runAction('matchCameras', host.id)
  assert.deepEqual([listNoticeTitles(host), pickSettings(cameras[0], 'iso')], [['Camera 3 did not answer'], [320]])

  cameras[0].services.camera.beginInterruption()
  await runAction('undoMatch')
  assert.deepEqual([host.select(selectMatchStatus), ...pickSettings(host, 'iso')], ['matched', 'auto'])
  cameras[0].services.camera.endInterruption()
  await time.advanceClock(100)
  await runAction('undoMatch')
  assert.deepEqual([host.select(selectMatchStatus), ...pickSettings(cameras[0], 'iso')], ['idle', 'auto'])
})

test('Roll ends the Undo, and nothing is matched during the take', async (context) => {
  const { host, camera, devices, runAction, startTake } = await createControlRig(context)
  await runAction('matchCameras', host.id)
  const looks = listLooks(devices)
  await startTake(1000)
  setLight(camera, { iso: 1000 })
  await runAction('matchCameras', host.id)
  assert.deepEqual([listLooks(devices), host.listShownNoticeCodes().at(-1)], [looks, 'camera/busy'])
  assert.equal(host.select(selectMatchStatus), 'idle')
})
