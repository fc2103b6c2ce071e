import assert from 'node:assert/strict'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { testOnPhone } from './phone-test.js'

async function assertOrientation (rig, expectedOrientation) {
  assert.equal(rig.camera.getOrientation(), expectedOrientation)
  const { width, height } = await rig.startRecording()
  assert.equal(width > height ? 'landscape' : 'portrait', expectedOrientation)
  await rig.stopRecording()
}

for (const platform of ['ios', 'android']) {
  testOnPhone(platform, 'a camera that points down has the orientation of its interface', async (rig) => {
    rig.setControls({ isPointingDown: true })
    await rig.camera.open(SETTINGS)
    await assertOrientation(rig, 'landscape')
    rig.setControls({ isLandscape: false })
    await waitForDelay(rig.clock, 1000)
    await assertOrientation(rig, 'portrait')
  })

  testOnPhone(platform, 'a camera that is turned repeatedly records as it is held', async (rig) => {
    await rig.camera.open(SETTINGS)
    for (const orientation of ['portrait', 'landscape', 'portrait']) {
      rig.setControls({ isLandscape: orientation === 'landscape' })
      await waitForDelay(rig.clock, 1000)
      await assertOrientation(rig, orientation)
    }
  })

  testOnPhone(platform, 'under a rotation lock a tilted camera keeps its last orientation', async (rig) => {
    rig.setControls({ isRotationLocked: true })
    await rig.camera.open(SETTINGS)
    await assertOrientation(rig, 'landscape')
    rig.setControls({ isPointingDown: true })
    await assertOrientation(rig, 'landscape')
  })

  testOnPhone(platform, 'a rotation keeps the manual controls, and waits for a recording to end', async (rig) => {
    await rig.camera.open({ ...SETTINGS, iso: 400 })
    const start = rig.startRecording()
    rig.setControls({ isLandscape: false })
    const { width, height } = await start
    await waitForDelay(rig.clock, 1000)
    assert.equal(rig.camera.getOrientation(), width > height ? 'landscape' : 'portrait')
    rig.setControls({ isLandscape: width < height })
    await waitForDelay(rig.clock, 1000)
    await rig.stopRecording()
    await assertOrientation(rig, width > height ? 'portrait' : 'landscape')
    assert.equal(rig.phone.controls.exposure.iso, 400)
  })
}
