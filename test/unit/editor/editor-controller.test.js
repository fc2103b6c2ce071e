import assert from 'node:assert/strict'
import { test } from 'node:test'

import { locateMarkers } from '#core/editing/editor/timeline.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createEditorRig } from '#test/support/editor-rig.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

const SWITCHES = [{ atFrame: 50, slot: 2 }, { atFrame: 150, slot: 3 }]
const MARKERS = [{ id: 'late', atMs: 8000, source: 'voice' }, { id: 'early', atMs: 3000, source: 'button' }]
const TAKE = buildReadyTake({ switches: SWITCHES, markers: MARKERS })

test('undo and redo reach back 50 steps, also after a restart', async () => {
  const firstRig = await createEditorRig(TAKE)
  for (let step = 0; step < 55; step++) await firstRig.editor.applyEdit(TAKE.id, { type: 'trimStart', frame: 1 })
  for (let step = 0; step < 55; step++) await firstRig.editor.undoEdit(TAKE.id)
  assert.equal(firstRig.getTimeline().frameCount, 245)

  const rig = await createEditorRig(TAKE, firstRig.services)
  for (let step = 0; step < 55; step++) await rig.editor.redoEdit(TAKE.id)
  assert.equal(rig.getTimeline().frameCount, 195)
})

test('switchCount counts changes of angle, not splits', async () => {
  const { editor, getTimeline } = await createEditorRig(TAKE)
  await editor.applyEdit(TAKE.id, { type: 'cut', frame: 100 })
  assert.deepEqual([getTimeline().segments.length, getTimeline().switchCount], [4, 2])
})

test('a delete of every frame and a re-switch to a camera without video are refused', async () => {
  const rig = await createEditorRig(buildReadyTake({ clips: [{ slot: 1 }, { slot: 2, durationMs: 2000 }] }))
  await rig.editor.applyEdit(TAKE.id, { type: 'delete', frame: 10 })
  assert.deepEqual(rig.listNoticeCodes(), ['editor/empty-edit'])
  await rig.editor.applyEdit(TAKE.id, { type: 'reswitch', frame: 50, slot: 2 })
  assert.deepEqual(rig.listNoticeCodes(), ['editor/no-picture'])
  assert.deepEqual(rig.getTake().edits, [])
})

test('a late proxy takes over its segments and reveals no remnant of a deleted one', async () => {
  const clips = [{ slot: 1, durationMs: 8000 }, { slot: 2, proxyPath: null }]
  const { editor, takes, getTake, getTimeline } = await createEditorRig(buildReadyTake({ switches: SWITCHES, clips }))
  const listVideos = () => getTimeline().spans.map(({ video, endFrame }) => [video.clip.slot, endFrame])
  await editor.applyEdit(TAKE.id, { type: 'delete', frame: 160 })
  assert.deepEqual(listVideos(), [[1, 50], [1, 150]])

  const changeLateClip = (changes) =>
    takes.writers.collection.updateProxyFile(TAKE.id, { clip: getTake().clips[1], changes })
  const timelineBeforeProgress = getTimeline()
  await changeLateClip({ proxyBytesReceived: 0 })
  assert.equal(getTimeline(), timelineBeforeProgress)
  await changeLateClip({ proxyPath: 'takes/late.mp4' })
  assert.deepEqual(listVideos(), [[1, 50], [2, 150]])
})

test('audio settings and marker labels are saved', async () => {
  const { editor, services } = await createEditorRig(TAKE)
  await editor.setSoundMode(TAKE.id, 'mix')
  await editor.setSoundSlot(TAKE.id, 3)
  await editor.setMixLevel(TAKE.id, 2, 40)
  await editor.labelMarker(TAKE.id, 'late', 'Applause <&"> 🎬')
  await editor.labelMarker(TAKE.id, 'early', 'Mistake')
  await editor.labelMarker(TAKE.id, 'early', '')

  const { soundMode, soundCameraSlot, mixLevels, markers } = (await createEditorRig(TAKE, services)).getTake()
  assert.deepEqual([soundMode, soundCameraSlot, mixLevels], ['mix', 3, { 2: 40 }])
  assert.deepEqual(markers, [{ ...MARKERS[0], label: 'Applause <&"> 🎬' }, MARKERS[1]])
})

test('markers move with the edit', async () => {
  const { editor, getTimeline } = await createEditorRig(TAKE)
  await editor.applyEdit(TAKE.id, { type: 'delete', frame: 60 })
  assert.deepEqual(
    locateMarkers(getTimeline(), MARKERS).map(({ id, outputFrame }) => [id, outputFrame]),
    [['early', 50], ['late', 100]]
  )
})

test('an edit that cannot be saved is reported, kept, and saved once there is space', async () => {
  const { editor, services, time, listNoticeCodes } = await createEditorRig(TAKE)
  services.keyValueStore.setWriteError(new AppError('storage/full', 'scripted'))
  await editor.applyEdit(TAKE.id, { type: 'trimEnd', frame: 99 })
  assert.deepEqual(listNoticeCodes(), ['storage/full'])

  services.keyValueStore.setWriteError(null)
  await time.advanceClock(10_000)
  assert.equal((await createEditorRig(TAKE, services)).getTimeline().frameCount, 100)
})
