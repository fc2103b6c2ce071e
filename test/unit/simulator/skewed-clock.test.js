import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEmitter } from '#core/foundation/common/emitter.js'
import { createSkewedClock } from '#dev/stand-ins/skewed-clock.js'

function createClock () {
  const tick = createEmitter()
  let sceneUs = 0
  const sceneClock = { getSceneUs: () => sceneUs, onTick: tick.subscribe }

  return {
    clock: createSkewedClock({ sceneClock, timing: { offsetUs: 5e6, skewPpm: -40 } }),
    async skipAhead (durationMs) {
      sceneUs += durationMs * 1000
      tick.emit()
    }
  }
}

test('local time has the offset and the skew of its phone', async () => {
  const { clock, skipAhead } = createClock()
  await skipAhead(100_000)
  assert.equal(clock.getMonotonicUs(), 5e6 + 100e6 - 4000)
})

test('a skip runs the timers that it passes in order, except cancelled ones', async () => {
  const { clock, skipAhead } = createClock()
  const firedDelays = []
  const scheduleDelay = (delayMs) => clock.scheduleTimeout(() => firedDelays.push(delayMs), delayMs)
  const [,, cancelPassed, cancelLater] = [50_000, 20_000, 30_000, 90_000].map(scheduleDelay)
  cancelPassed()
  await skipAhead(60_000)
  cancelLater()
  assert.deepEqual(firedDelays, [20_000, 50_000])
})
