import assert from 'node:assert/strict'
import { test } from 'node:test'

import { findMovableCut, findNextCut, findPreviousCut } from '#core/editing/editor/cuts.js'
import { selectEditSummary, selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { decodeRecord, encodeRecord } from '#core/foundation/storage/record-store.js'
import { CATALOG_FORMAT } from '#core/library/desktop-access/catalog-format.js'
import { buildCatalog } from '#core/library/desktop-access/catalog.js'
import { buildSequence } from '#desktop/timelines/sequence.js'
import { createEditorRig } from '#test/support/editor-rig.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

const TAKE = buildReadyTake({ switches: [{ atFrame: 50, slot: 2 }, { atFrame: 150, slot: 3 }] })
const LIVE_ROWS = [[1, 0, 50], [2, 50, 150], [3, 150, 250]]

async function createRig (take = TAKE, services) {
  const rig = await createEditorRig(take, services)
  return {
    ...rig,
    applyEdit: (type, frame, fields) => rig.editor.applyEdit(take.id, { type, frame, ...fields }),
    listRows: () => rig.getTimeline().segments.map(({ slot, startFrame, endFrame }) => [slot, startFrame, endFrame])
  }
}

test('the previous and the next cut are found from a cut, between cuts and at both ends', async () => {
  const timeline = (await createRig()).getTimeline()
  assert.deepEqual([0, 50, 51, 249].map((frame) => findPreviousCut(timeline, frame)), [0, 0, 50, 150])
  assert.deepEqual([0, 49, 50, 249].map((frame) => findNextCut(timeline, frame)), [50, 50, 150, 250])
})

test('a cut moves either way as one undo step, and leaves each neighbour a frame', async () => {
  const { editor, applyEdit, listRows } = await createRig()
  await applyEdit('moveCut', 50, { offsetFrames: -7 })
  await applyEdit('moveCut', 150, { offsetFrames: 999 })
  assert.deepEqual(listRows(), [[1, 0, 43], [2, 43, 249], [3, 249, 250]])
  for (let step = 0; step < 2; step++) await editor.undoEdit(TAKE.id)
  assert.deepEqual(listRows(), LIVE_ROWS)
})

test('a split that is moved leaves no split behind, with or without a switch on it', async () => {
  const { applyEdit, listRows } = await createRig()
  await applyEdit('cut', 100)
  await applyEdit('moveCut', 100, { offsetFrames: 1 })
  assert.deepEqual(listRows().slice(1, -1), [[2, 50, 101], [2, 101, 150]])
  await applyEdit('reswitch', 101, { slot: 1 })
  await applyEdit('moveCut', 101, { offsetFrames: -11 })
  assert.deepEqual(listRows().slice(1, -1), [[2, 50, 90], [1, 90, 150]])
})

test('a notch restores its own part after later edits and a restart, as one undo step', async () => {
  const firstRig = await createRig()
  await firstRig.applyEdit('delete', 59, { anchorFrame: 40 })
  await firstRig.applyEdit('trimEnd', 199)
  const { editor, getTimeline, listRows } = await createRig(TAKE, firstRig.services)
  assert.deepEqual(getTimeline().removals.map(({ outputFrame }) => outputFrame), [40, 200])
  assert.equal(findMovableCut(getTimeline(), 40), null)

  await editor.restoreRemoval(TAKE.id, getTimeline().removals[0])
  assert.deepEqual(listRows(), LIVE_ROWS.with(2, [3, 150, 220]))
  await editor.undoEdit(TAKE.id)
  assert.equal(getTimeline().frameCount, 200)
})

test('a part can be given to a camera whose copy is arriving, but only where it recorded', async () => {
  const take = buildReadyTake({ clips: [{ slot: 1 }, { slot: 2, proxyPath: null, durationMs: 4000 }] })
  const { applyEdit, listRows, listNoticeCodes } = await createRig(take)
  await applyEdit('reswitch', 20, { anchorFrame: 59, slot: 2 })
  await applyEdit('reswitch', 100, { slot: 2 })
  assert.deepEqual(listRows(), [[1, 0, 20], [2, 20, 60], [1, 60, 250]])
  assert.deepEqual(listNoticeCodes(), ['editor/no-picture'])
})

test('a moved clip outdates the export, ignores later clock evidence, and can be reset', async () => {
  const { editor, takes, getTake, listNoticeCodes } = await createRig()
  const getSourceFrame = () => selectRenderPlan(getTake()).video.items[1].sourceStartFrame
  const clipId = TAKE.clips[1].id
  await takes.writers.export.markExported(TAKE.id, { exportedAt: TAKE.createdAt })
  await editor.moveClip(TAKE.id, clipId, 120)
  assert.deepEqual([getSourceFrame(), getTake().status], [47, 'ready'])
  await takes.writers.placement.placeClips(TAKE.id, [null, { offsetMs: 400 }, null])
  await editor.moveClip(TAKE.id, clipId, 10_000)
  assert.deepEqual([getSourceFrame(), listNoticeCodes()], [47, ['editor/clip-outside-take']])
  await editor.moveClip(TAKE.id, clipId, null)
  assert.equal(getSourceFrame(), 40)
})

test('the desktop’s sequence shows the Editor’s frames after every kind of edit', async () => {
  const edits = [{ type: 'reswitch', startFrame: 200, endFrame: 250, slot: 1, switches: [{ atFrame: 220, slot: 2 }] }]
  const { editor, applyEdit, getTake, getTimeline } = await createRig({ ...TAKE, edits })
  await applyEdit('delete', 60)
  await editor.restoreRemoval(TAKE.id, getTimeline().removals[0])
  await applyEdit('moveCut', 50, { offsetFrames: -5 })
  await editor.moveClip(TAKE.id, TAKE.clips[1].id, 120)

  const [edit] = decodeRecord(CATALOG_FORMAT, encodeRecord(CATALOG_FORMAT, buildCatalog([], [getTake()]))).edits
  const media = { frameCount: 250, fps: 25, width: 1920, height: 1080 }
  const clips = TAKE.clips.map((clip, index) => ({ ...clip, ...edit.clipPlacements[index], media }))
  assert.deepEqual(
    buildSequence({ edit, clips }).cutItems.map((item) => [item.file.slot, item.startFrame, item.sourceStartFrame]),
    [[1, 0, 0], [2, 45, 42], [3, 150, 150], [1, 200, 200], [2, 220, 217]]
  )
})

test('an invalid edit is refused although the earlier ones are not validated again', async () => {
  const { takes, applyEdit, getTake, services } = await createRig()
  await applyEdit('cut', 10)
  const edits = [...getTake().edits, { type: 'cut', startFrame: 5, endFrame: 5, isFade: true }]
  for (let attempt = 0; attempt < 2; attempt++) {
    assert.equal(await takes.writers.edit.updateEdit(TAKE.id, { edits }), false)
  }
  assert.equal((await createRig(TAKE, services)).getTake().edits.length, 1)
})

test('a take keeps its name, its star and its edited length across a restart', async () => {
  const { takes, applyEdit, services } = await createRig()
  await takes.renameTake(TAKE.id, '  Cold\nopen <&> ')
  await takes.setTakeStarred(TAKE.id, true)
  await applyEdit('delete', 60)
  const take = (await createRig(TAKE, services)).getTake()
  assert.deepEqual([take.name, take.isStarred, selectEditSummary(take).frameCount], ['Cold open <&>', true, 150])
})
