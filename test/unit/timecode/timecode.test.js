import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { CAMERA_FPS_VALUES, convertFrameToUs, convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'
import { formatTimecode, getTimeOfDayUs } from '#core/foundation/timecode/timecode.js'

test('drop-frame labels skip at each minute except every tenth', () => {
  assert.equal(formatTimecode({ frame: 1799, fps: 29.97 }), '00:00:59;29')
  assert.equal(formatTimecode({ frame: 1800, fps: 29.97 }), '00:01:00;02')
  assert.equal(formatTimecode({ frame: 17982, fps: 29.97 }), '00:10:00;00')
  assert.equal(formatTimecode({ frame: 3600, fps: 59.94 }), '00:01:00;04')
})

test('other rates count every frame and wrap at 24 hours', () => {
  assert.equal(formatTimecode({ frame: 1440, fps: 23.976 }), '00:01:00:00')
  assert.equal(formatTimecode({ frame: 25 * 86400 + 1, fps: 25 }), '00:00:00:01')
})

test('an unknown rate or an invalid frame is refused by name', () => {
  assert.throws(() => formatTimecode({ frame: 0, fps: 31 }), /fps 31/)
  assert.throws(() => formatTimecode({ frame: -1, fps: 30 }), /frame -1/)
  assert.throws(() => formatTimecode({ frame: 1.5, fps: 30 }), /frame 1.5/)
})

test('a frame begins at exactly the microsecond that convertFrameToUs gives', () => {
  fc.assert(fc.property(fc.constantFrom(...CAMERA_FPS_VALUES), fc.integer({ min: 1, max: 2_000_000 }), (fps, frame) => {
    const startUs = convertFrameToUs(frame, fps)
    assert.deepEqual([convertUsToFrame(startUs - 1, fps), convertUsToFrame(startUs, fps)], [frame - 1, frame])
  }), { seed: 1, numRuns: 2000 })
})

test('the time of day is local', () => {
  assert.equal(getTimeOfDayUs(new Date(2027, 0, 8, 1, 2, 3, 4).getTime()), 3_723_004_000)
})
