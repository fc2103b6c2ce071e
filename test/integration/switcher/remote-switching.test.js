import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCurrentTake, selectOnAirSlot, selectSwitches } from '#core/shoot/session/session-selectors.js'
import { createCheckedRig } from '#test/support/test-rig.js'

async function setUpRemote (context, { isRolling = true } = {}) {
  const rig = createCheckedRig(context, { delayMs: 60 })
  const { host, remotes: [remote] } = await rig.setUpShoot({ cameras: [{}, {}], remotes: [{}] })
  if (isRolling) host.controllers.session.startTake()
  // The middle of frame 60.
  await rig.time.advanceClock(2517)
  return { time: rig.time, host, remote }
}

test('a Remote’s switch lands on the frame of the touch, despite a busy phone and a slow link', async (context) => {
  const { time, host, remote } = await setUpRemote(context)
  const atLocalUs = remote.services.clock.getMonotonicUs()
  await time.advanceClock(200)
  remote.controllers.session.switchAngle({ slot: 3, atLocalUs })
  await time.advanceUntil(() => remote.select(selectOnAirSlot) === 3)

  assert.deepEqual(host.select(selectSwitches), [{ atFrame: 60, slot: 3 }])
})

test('before Roll, a Remote chooses the opening angle', async (context) => {
  const { time, host, remote } = await setUpRemote(context, { isRolling: false })
  remote.controllers.session.switchAngle({ slot: 2 })
  await time.advanceClock(500)
  host.controllers.session.startTake()

  assert.equal(host.select(selectCurrentTake).initialSlot, 2)
})

test('a touch that arrives after a later one changes nothing', async (context) => {
  const { time, host, remote } = await setUpRemote(context)
  const atLocalUs = remote.services.clock.getMonotonicUs()
  remote.controllers.session.switchAngle({ slot: 3, atLocalUs })
  remote.controllers.session.switchAngle({ slot: 2, atLocalUs: atLocalUs - 300_000 })
  await time.advanceClock(1000)

  assert.deepEqual(host.select(selectSwitches), [{ atFrame: 60, slot: 3 }])
})

test('a switch that does not reach the host is reported, and does not fire later', async (context) => {
  const { time, host, remote } = await setUpRemote(context)
  remote.services.link.setInRange(false)
  remote.controllers.session.switchAngle({ slot: 2 })
  await time.advanceUntil(() => remote.listShownNoticeCodes().includes('session/not-confirmed'))
  remote.services.link.setInRange(true)
  await time.advanceClock(8000)

  assert.deepEqual(host.select(selectSwitches), [])
})
