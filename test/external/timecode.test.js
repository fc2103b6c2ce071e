import assert from 'node:assert/strict'
import { test } from 'node:test'

import { CAMERA_FPS_VALUES, getFrameRate } from '#core/foundation/timecode/frame-rate.js'
import { formatTimecode } from '#core/foundation/timecode/timecode.js'

import { readExternalJson } from './external-data.js'

// The reference also lists rates and counting modes that the app never shows.
const rates = readExternalJson('timecode.json').rates
  .filter((entry) => CAMERA_FPS_VALUES.includes(Number(entry.rate)))
  .filter((entry) => entry.drop_frame === getFrameRate(Number(entry.rate)).isDropFrame)

for (const { rate, cases } of rates) {
  test(`formatTimecode matches FFmpeg at ${rate} fps`, () => {
    assert.ok(cases.length > 0)
    for (const { frame, timecode } of cases) assert.equal(formatTimecode({ frame, fps: Number(rate) }), timecode)
  })
}
