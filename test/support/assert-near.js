import assert from 'node:assert/strict'

/** `name` identifies `actual` in the failure message. */
export function assertNear (actual, expected, tolerance, name) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${name} is ${actual}, expected ${expected} ± ${tolerance}`)
}
