import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectJoinedTimeline } from '#core/editing/editor/editor-selectors.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { getAngleSource } from '#views/components/editor/angle-sources.js'

// At 25 fps, camera 2 starts on frame 2, and camera 3 after the switch at frame 100.
const TAKE = buildReadyTake({
  clips: [{ slot: 1 }, { slot: 2, offsetMs: 80 }, { slot: 3, offsetMs: 6000 }],
  switches: [{ atFrame: 100, slot: 2 }]
})
const timeline = selectJoinedTimeline([TAKE])

test('an angle shows its frame at the playhead', () => {
  assert.deepEqual(getAngleSource(timeline, 2, 12), { path: TAKE.clips[1].proxyPath, atMs: 420 })
})

test('an angle that starts later in the segment shows its first frame', () => {
  assert.deepEqual(getAngleSource(timeline, 2, 0), { path: TAKE.clips[1].proxyPath, atMs: 20 })
})

test('an angle with no video in the rest of the segment shows nothing', () => {
  assert.equal(getAngleSource(timeline, 3, 0), null)
})
