import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectOnAirSlot, selectSwitches } from '#core/shoot/session/session-selectors.js'
import { listRecordings } from '#test/support/recording-rig.js'

import { isRecording, setUpRollingShoot } from './session-fixtures.js'

const SWITCH_COUNT = 2000
const BLE_CONDITIONS = { transport: 'ble', delayMs: 30, bytesPerSecond: 18 * 1024 }

const countSwitches = (device) => device.select(selectSwitches).length

/** Resolves when the late camera, in slot 3, has started to record. */
async function joinLongTake (context) {
  const { rig, time, host, camera } = await setUpRollingShoot(context, { conditions: BLE_CONDITIONS })
  for (let index = 0; index < SWITCH_COUNT; index++) {
    host.controllers.session.switchAngle({ slot: 2 - index % 2 })
    await time.advanceClock(34)
  }
  assert.equal(countSwitches(host), SWITCH_COUNT)
  await camera.controllers.session.leaveShoot()
  const lateCamera = await rig.addDevice()
  await rig.pairDevice(host, lateCamera)
  const pairedAtUs = time.getTrueUs()
  await time.advanceUntil(() => isRecording(lateCamera))
  return { time, host, lateCamera, startDelayMs: (time.getTrueUs() - pairedAtUs) / 1000 }
}

test('over BLE a late camera records and shows its tally before it has the history', async (context) => {
  const { time, host, lateCamera, startDelayMs } = await joinLongTake(context)
  context.diagnostic(`startDelayMs is ${startDelayMs}`)
  assert.ok(startDelayMs < 2000, `startDelayMs is ${startDelayMs}`)

  await time.advanceClock(5000)
  host.controllers.session.switchAngle({ slot: 3 })
  await time.advanceClock(300)
  assert.equal(lateCamera.select(selectOnAirSlot), 3)
  assert.ok(countSwitches(lateCamera) < SWITCH_COUNT)

  await time.advanceClock(120_000)
  assert.deepEqual(lateCamera.select(selectSwitches), host.select(selectSwitches))
  assert.equal(listRecordings(lateCamera).length, 1)
})

test('a camera with a partial journal resumes after a restart out of range, and stops at Cut', async (context) => {
  const { time, host, lateCamera } = await joinLongTake(context)
  await time.advanceClock(1000)
  lateCamera.services.link.setInRange(false)
  await lateCamera.restartApp()
  await time.advanceClock(1000)
  assert.equal(isRecording(lateCamera), true)

  lateCamera.services.link.setInRange(true)
  await time.advanceClock(10_000)
  await host.controllers.session.stopTake()
  await time.advanceClock(1000)
  assert.equal(isRecording(lateCamera), false)
  assert.ok(countSwitches(lateCamera) < SWITCH_COUNT)
})
