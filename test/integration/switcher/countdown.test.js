import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  selectCountdownEndUs, selectCurrentTake, selectIsCountingDown, selectIsRolling
} from '#core/shoot/session/session-selectors.js'
import { selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'
import { createCheckedRig } from '#test/support/test-rig.js'

async function startCountdown (context) {
  const rig = createCheckedRig(context, { delayMs: 5 })
  const { host, cameras: [camera], remotes: [remote] } = await rig.setUpShoot({ remotes: [{}] })
  await host.controllers.switcherSettings.updateSettings({ countdownMs: 3000, view: 'grid' })
  remote.controllers.session.startTake()
  await rig.time.advanceClock(1000)
  return { time: rig.time, host, camera, remote, devices: [host, camera, remote] }
}

test('every phone counts down to frame 0, and a second Roll does not restart the count', async (context) => {
  const { time, host, devices } = await startCountdown(context)
  const endUs = host.select(selectCountdownEndUs)
  host.controllers.session.startTake()
  await time.advanceClock(1000)
  for (const device of devices) {
    assert.deepEqual([device.select(selectIsCountingDown), device.select(selectCountdownEndUs)], [true, endUs])
  }

  await time.advanceClock(1100)
  for (const device of devices) {
    assert.deepEqual([device.select(selectIsRolling), device.select(selectCountdownEndUs)], [true, null])
  }
  assert.ok(Math.abs(host.select(selectCurrentTake).startUs - endUs) < 2000)
})

for (const deviceName of ['host', 'camera', 'remote']) {
  test(`the ${deviceName} cancels a countdown, which leaves no take`, async (context) => {
    const { time, devices, [deviceName]: device } = await startCountdown(context)
    device.controllers.session.stopTake()
    await time.advanceClock(5000)

    for (const { select } of devices) {
      assert.deepEqual([select(selectCurrentTake), select(selectCountdownEndUs)], [null, null])
    }
  })
}

test('a host that restarts during a countdown starts no take, and remembers its settings', async (context) => {
  const { time, host, devices } = await startCountdown(context)
  await host.restartApp()
  await time.advanceClock(10_000)

  for (const { select } of devices) {
    assert.deepEqual([select(selectIsRolling), select(selectIsCountingDown)], [false, false])
  }
  const { countdownMs, view } = host.select(selectSwitcherSettings)
  assert.deepEqual([countdownMs, view], [3000, 'grid'])
})
