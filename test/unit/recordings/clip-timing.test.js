import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createClipTiming } from '#core/capture/recordings/clip-timing.js'

const HOUR_US = 3600e6

function createTiming (overrides) {
  const timeBase = {
    isSynced: () => true, convertToSessionUs: (localUs) => localUs + 250_000, getSkewPpm: () => 0, ...overrides
  }
  const timing = createClipTiming({ timeBase, takeStartUs: 0, firstFrameUs: 0 })
  timing.measureTiming(0)
  return { timeBase, timing }
}

test('a skew that wanders from 40 to 50 ppm is stored as its mean, so both ends of the clip are exact', () => {
  const { timing } = createTiming({
    convertToSessionUs: (localUs) => 250_000 + localUs * (1 + (40 + 5 * localUs / HOUR_US) / 1e6),
    getSkewPpm: () => 50
  })
  const { offsetMs, skewPpm } = timing.measureTiming(HOUR_US)
  assert.deepEqual([offsetMs, skewPpm.toFixed(3)], [250, '45.000'])
})

test('an offset measured without sync is corrected once the clock is synced', () => {
  const { timeBase, timing } = createTiming({ isSynced: () => false })
  assert.equal(timing.isAnchored(), false)
  Object.assign(timeBase, { isSynced: () => true, convertToSessionUs: (localUs) => localUs + 900_000 })
  assert.equal(timing.measureTiming(5e6).offsetMs, 900)
})

test('a clock step after the first frame changes neither the offset nor the skew', () => {
  const { timeBase, timing } = createTiming()
  timeBase.convertToSessionUs = (localUs) => localUs + 30e6
  assert.deepEqual(timing.measureTiming(HOUR_US), { offsetMs: 250, skewPpm: 0 })
})
