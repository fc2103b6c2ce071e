import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEditorRig } from '#test/support/editor-rig.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

const MARKER = { id: 'marker', atMs: 1000, source: 'button' }
const TAKE = buildReadyTake({ markers: [{ ...MARKER, label: 'Applause' }] })
// One field of every part of a take, as a caller that wrote outside its own part would pass.
const FOREIGN_FIELDS = { clips: [], exportedAt: '2027-01-08T15:00:00.000Z', frameCount: 1, soundMode: 'mix' }

for (const [skewPpm, expectedDurationMs] of [[100, 4_002_400], [-100, 4_001_600]]) {
  test(`a take without a stop ends with its last clip, at ${skewPpm} ppm of skew`, () => {
    const clips = [{ slot: 1, offsetMs: 2000, durationMs: 4_000_000, skewPpm }]
    const { durationMs, frameCount } = buildReadyTake({ fps: 25, isStopUnknown: true, clips })
    assert.deepEqual([durationMs, frameCount], [expectedDurationMs, expectedDurationMs / 40])
  })
}

test('the edit writer changes only the edit', async () => {
  const { takes, getTake } = await createEditorRig(TAKE)
  await takes.writers.edit.updateEdit(TAKE.id, FOREIGN_FIELDS)
  assert.deepEqual(getTake(), { ...TAKE, soundMode: 'mix' })
})

test('the journal writer keeps the clips, the collection state, the edit and the marker labels', async () => {
  const { takes, getTake } = await createEditorRig(TAKE)
  const switches = [{ atFrame: 5, slot: 2 }]
  await takes.writers.journal.closeTake(TAKE.id, {
    ...FOREIGN_FIELDS,
    cameras: [{ ...TAKE.cameras[0], wasLost: true, isClipListFinal: false, isSkipped: true }],
    markers: [{ ...MARKER, label: 'Another' }],
    switches,
    durationUs: 4e6
  })
  const cameras = TAKE.cameras.with(0, { ...TAKE.cameras[0], wasLost: true })
  assert.deepEqual(getTake(), { ...TAKE, cameras, switches, isStopUnknown: false, durationMs: 4000, frameCount: 100 })
})

test('a take that resumes waits for every camera again', async () => {
  const { takes, getTake } = await createEditorRig(TAKE)
  await takes.continueWithoutCamera({ takeId: TAKE.id, slot: 2 })
  await takes.writers.journal.reopenTake(TAKE.id)
  assert.equal(getTake().status, 'recording')
  assert.deepEqual(getTake().cameras.filter(({ isClipListFinal, isSkipped }) => isClipListFinal || isSkipped), [])
})
