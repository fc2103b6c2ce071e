import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  selectCanUndoSwitch, selectCurrentTake, selectOnAirSlot, selectSwitches
} from '#core/shoot/session/session-selectors.js'

import { collectTake, disconnectCamera, reconnectCamera, setUpRollingShoot, setUpShoot } from './session-fixtures.js'

const THREE_ANGLES = { cameras: [{}, {}] }

test('a switch is recorded at the frame of the touch, however late it is handled', async (context) => {
  const { time, host } = await setUpRollingShoot(context)
  const atLocalUs = host.services.clock.getMonotonicUs()
  await time.advanceClock(700)

  assert.equal(host.controllers.session.switchAngle({ slot: 2, atLocalUs }), true)
  assert.deepEqual(host.select(selectSwitches), [{ atFrame: 30, slot: 2 }])
})

test('before Roll a tap chooses the opening angle and records no switch', async (context) => {
  const { time, host, camera } = await setUpShoot(context)
  assert.equal(host.controllers.session.switchAngle({ slot: 2 }), true)
  assert.equal(host.controllers.session.switchAngle({ slot: 2 }), false)
  await time.advanceClock(10)
  assert.equal(camera.select(selectOnAirSlot), 2)

  await host.controllers.session.startTake()

  assert.equal(host.select(selectCurrentTake).initialSlot, 2)
  assert.deepEqual(host.select(selectSwitches), [])
})

test('an empty or lost slot cannot go on air, and only the host switches', async (context) => {
  const shoot = await setUpRollingShoot(context)
  assert.equal(shoot.camera.controllers.session.switchAngle({ slot: 2 }), false)
  await disconnectCamera(shoot, shoot.camera)

  for (const slot of [2, 3, 9, undefined]) assert.equal(shoot.host.controllers.session.switchAngle({ slot }), false)
  assert.equal(shoot.host.select(selectOnAirSlot), 1)
})

test('Undo restores the tally and leaves no record, and ends at Cut', async (context) => {
  const shoot = await setUpRollingShoot(context, THREE_ANGLES)
  const { time, host, camera } = shoot
  const { session } = host.controllers
  session.switchAngle({ slot: 2 })
  await time.advanceClock(1000)
  assert.equal(host.select(selectCanUndoSwitch), true)

  session.undoSwitch()
  await time.advanceClock(1000)
  assert.equal(camera.select(selectOnAirSlot), 1)

  session.switchAngle({ slot: 3 })
  await session.stopTake()
  assert.equal(session.undoSwitch(), false)
  assert.deepEqual((await collectTake(shoot)).switches, [{ atFrame: 90, slot: 3 }])
})

test('the tally reaches the store and the camera while no disk write completes', async (context) => {
  const { rig, time, host, camera } = await setUpRollingShoot(context, { conditions: { delayMs: 2 } })
  for (const { services: { mediaStore, keyValueStore } } of rig.devices) {
    mediaStore.append = mediaStore.flush = keyValueStore.setItem = () => new Promise(() => {})
  }

  for (const slot of [2, 1]) {
    host.controllers.session.switchAngle({ slot })
    assert.equal(host.select(selectOnAirSlot), slot)
    await time.advanceClock(2)
    assert.equal(camera.select(selectOnAirSlot), slot)
  }
})

test('the 2,000th switch needs the I/O of the first, and a returning camera skips to the last', async (context) => {
  const shoot = await setUpRollingShoot(context, THREE_ANGLES)
  const { rig, time, host, cameras } = shoot
  const { mediaStore, keyValueStore } = host.services
  await disconnectCamera(shoot, cameras[1])
  let cost = {}
  const addCost = (key, amount) => { cost[key] = (cost[key] ?? 0) + amount }
  for (const [service, methodName] of [[mediaStore, 'append'], [mediaStore, 'put'], [keyValueStore, 'setItem']]) {
    const writeData = service[methodName]
    service[methodName] = (key, data) => {
      addCost('diskBytes', data.length)
      return writeData(key, data)
    }
  }
  rig.network.onBytes(({ bytes }) => addCost('linkBytes', bytes.length))
  host.runtime.store.subscribe(() => addCost('dispatchCount', 1))

  const costs = []
  for (let index = 0; index < 2000; index++) {
    await time.advanceClock(34)
    cost = {}
    host.controllers.session.switchAngle({ slot: 2 - index % 2 })
    await time.advanceClock(0)
    costs.push({ ...cost })
  }

  // The message grows only because its frame number and its index have more digits.
  const maxGrowth = { linkBytes: 6, diskBytes: 6, dispatchCount: 0 }
  for (const key of Object.keys(maxGrowth)) assert.ok(costs.at(-1)[key] <= costs[0][key] + maxGrowth[key], key)

  const switchCounts = new Set()
  cameras[1].runtime.store.subscribe(() => switchCounts.add(cameras[1].select(selectSwitches).length))
  await reconnectCamera(shoot, cameras[1])
  assert.deepEqual([...switchCounts], [0, 2000])
  assert.equal((await collectTake(shoot)).switches.length, 2000)
})
