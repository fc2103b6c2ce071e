import assert from 'node:assert/strict'
import { test } from 'node:test'

import { computeTilt } from '#core/capture/monitoring/tilt.js'

test('the roll is clockwise, and independent of the pitch', () => {
  assert.deepEqual(computeTilt({ x: 0, y: -9.8, z: 0 }), { isFlat: false, rollDegrees: 0, errorDegrees: 0 })
  assert.deepEqual(computeTilt({ x: 4, y: -4, z: -8 }), { isFlat: false, rollDegrees: 45, errorDegrees: 45 })
  assert.deepEqual(computeTilt({ x: -1.7, y: -9.65, z: 0 }), { isFlat: false, rollDegrees: -10, errorDegrees: 10 })
})

test('a camera that points straight down is measured from flat', () => {
  assert.deepEqual(computeTilt({ x: 0.85, y: 0, z: -9.76 }), { isFlat: true, rollDegrees: 0, errorDegrees: 5 })
})

test('a device without the sensor is not reported as level', () =>
  assert.equal(computeTilt({ x: 0, y: 0, z: 0 }), null))
