import assert from 'node:assert/strict'

import { SCRIPTED_LIGHT } from '#test/fakes/vision-camera/scripted-controls.js'
import { SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { testOnPhone } from './phone-test.js'

const POINT_SETTINGS = { ...SETTINGS, meteringPoint: { x: 0.25, y: 0.125 } }

// The library's `left` is a turn anticlockwise on iOS, and clockwise on Android.
const POINT_CASES = [
  ['ios', 'back', false, { x: 0.125, y: 0.75 }],
  ['ios', 'back', true, { x: 0.25, y: 0.125 }],
  ['ios', 'front', true, { x: 0.75, y: 0.875 }],
  ['android', '0', false, { x: 0.125, y: 0.75 }],
  ['android', '0', true, { x: 0.75, y: 0.875 }],
  ['android', '1', false, { x: 0.875, y: 0.25 }]
]

for (const [platform, lensId, isLandscape, expectedPoint] of POINT_CASES) {
  const name = `lens ${lensId} in ${isLandscape ? 'landscape' : 'portrait'} meters at the point of its sensor`
  testOnPhone(platform, name, async ({ camera, phone, setControls }) => {
    setControls({ isLandscape, landscapeOrientation: 'left' })
    await camera.open({ ...POINT_SETTINGS, lensId })
    assert.deepEqual(phone.meteringTarget.point, expectedPoint)
  })
}

for (const platform of ['ios', 'android']) {
  testOnPhone(platform, 'a zoom restarts neither the session nor the focus search', async ({ camera, phone }) => {
    await camera.open(POINT_SETTINGS)
    const { meteringTarget, session: { config } } = phone
    await camera.configure({ ...POINT_SETTINGS, zoom: 2.5 })
    assert.equal(phone.controls.zoomRatio, 2.5)
    assert.ok(phone.meteringTarget === meteringTarget && phone.session.config === config)
  })

  testOnPhone(platform, 'a photo from the sensor preview keeps the locks and the session', async (rig) => {
    const settings = { format: 'HEIF', mp: 12, aspect: '1:1' }
    await rig.camera.open(POINT_SETTINGS)
    await rig.camera.setSensorPreview(settings)
    await rig.camera.configure({ ...POINT_SETTINGS, iso: 'locked', focus: 'locked' })
    await rig.waitUntil(() => rig.phone.isStreaming() && rig.phone.controls.isExposureLocked)
    const { outputs } = rig.phone.session
    await rig.camera.capturePhoto({ path: 'contract/photo', settings })
    const { isExposureLocked, isFocusLocked } = rig.phone.lastPhoto.source.controls
    assert.deepEqual([isExposureLocked, isFocusLocked, rig.phone.session.outputs === outputs], [true, true, true])
  })

  testOnPhone(platform, 'a new format meters before it locks again', async ({ camera, phone, waitUntil }) => {
    const settings = { ...POINT_SETTINGS, iso: 'locked', focus: 'locked' }
    const listLocks = () => [phone.controls.isExposureLocked, phone.controls.isFocusLocked]
    await camera.open(POINT_SETTINGS)
    await camera.configure(settings)
    assert.deepEqual(listLocks(), [true, true])
    await camera.configure({ ...settings, fps: 24 })
    assert.deepEqual(listLocks(), [false, false])
    await waitUntil(() => listLocks().every(Boolean))
  })

  testOnPhone(platform, 'the automatic white balance is read in kelvin', async ({ camera, waitUntil }) => {
    await camera.open(SETTINGS)
    await waitUntil(async () => (await camera.readMetering()).isSettled)
    const { wbKelvin, tint } = await camera.readMetering()
    assert.ok(Math.abs(wbKelvin - SCRIPTED_LIGHT.kelvin) <= 3, `wbKelvin is ${wbKelvin}`)
    assert.equal(tint, SCRIPTED_LIGHT.tint)
  })

  testOnPhone(platform, 'under a rotation lock the preview is turned against the video', async ({ camera, ...rig }) => {
    rig.setControls({ isLandscape: true, landscapeOrientation: 'left', isRotationLocked: true })
    await camera.open(SETTINGS)
    assert.deepEqual(camera.getPreviewTransform(), {
      rotationDegrees: platform === 'ios' ? 90 : 270, isMirrored: false
    })
  })
}

testOnPhone('android', 'a lens that is a zoom ratio zooms from there to the limit', async ({ camera, phone }) => {
  const { zoom } = await camera.open({ ...SETTINGS, lensId: '0-telephoto', zoom: 8 })
  assert.deepEqual([zoom, phone.controls.zoomRatio], [4, 20])
})
