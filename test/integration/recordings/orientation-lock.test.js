import assert from 'node:assert/strict'
import { test } from 'node:test'

import { collectTake, setUpRollingShoot } from '#test/integration/session/session-fixtures.js'

test('the orientation is locked on the devices that record, and only until Cut', async (context) => {
  const shoot = await setUpRollingShoot(context, { remotes: [{}] })
  const listLocks = () => shoot.rig.devices.map(({ services }) => services.system.state.isOrientationLocked)
  assert.deepEqual(listLocks(), [true, true, false])

  await collectTake(shoot)
  assert.deepEqual(listLocks(), [false, false, false])
})
