import assert from 'node:assert/strict'
import { test } from 'node:test'

import { sliceClipRuns } from '#core/editing/editor/clip-runs.js'
import { selectClipRuns, selectJoinedPlan, selectJoinedTimeline } from '#core/editing/editor/editor-selectors.js'
import { mapOutputFrame } from '#core/editing/editor/joined-timeline.js'
import { selectAllProjects, selectComposition } from '#core/library/projects/projects-slice.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { createEditorRig } from '#test/support/editor-rig.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

const TAKES = [
  buildReadyTake({ number: 1, frameCount: 100, switches: [{ atFrame: 40, slot: 2 }] }),
  buildReadyTake({ number: 2, frameCount: 60, initialSlot: 3, soundCameraSlot: 2 }),
  buildReadyTake({ number: 3, fps: 29.97 }),
  buildReadyTake({ number: 4, clips: [{ slot: 1, proxyPath: null }] })
]
const [FIRST_ID, SECOND_ID] = TAKES.map(({ id }) => id)

/** `<take number>/<slot>` */
function getClipName (path) {
  const take = TAKES.find(({ id }) => path.includes(id))
  return `${take.number}/${take.clips.find(({ proxyPath }) => proxyPath === path).slot}`
}

async function createProjectRig (services) {
  const rig = await createEditorRig(TAKES[0], services)
  for (const take of TAKES) await rig.takes.createTake(take)
  const id = selectAllProjects(rig.store.getState())[0]?.id ?? await rig.projects.joinTakes([SECOND_ID, FIRST_ID])
  const getTakes = () => selectComposition(rig.store.getState(), id).takes
  const listItems = () => selectJoinedPlan(getTakes()).video.items
    .map((item) => [getClipName(item.path), item.outputStartFrame, item.sourceStartFrame, item.frameCount])
  return { ...rig, id, getTakes, listItems }
}

test('a project plays its takes in order, each with its own edit and audio', async () => {
  const { getTakes, listItems } = await createProjectRig()
  assert.deepEqual(listItems(), [['2/3', 0, 0, 60], ['1/1', 60, 0, 40], ['1/2', 100, 40, 60]])
  const audioItems = selectJoinedPlan(getTakes()).audio.tracks.flat()
  assert.deepEqual(
    audioItems.map(({ path, outputStartSample }) => [getClipName(path), outputStartSample]),
    [['2/2', 0], ['1/1', 60 * 1920]]
  )
  const { frameCount, videoRuns } = sliceClipRuns(selectClipRuns(getTakes()), { startFrame: 50, endFrame: 70 })
  assert.equal(frameCount, 20)
  assert.deepEqual(
    videoRuns.map((run) => [run.outputStartFrame, run.startFrame, run.endFrame]),
    [[0, 50, 60], [10, 0, 10]]
  )
})

test('a range across two takes is one undo step, and steps keep their order after a restart', async () => {
  const firstRig = await createProjectRig()
  const history = [firstRig.listItems()]
  const commands = [
    { type: 'moveCut', frame: 100, offsetFrames: 5 },
    { type: 'delete', frame: 69, anchorFrame: 50 },
    { type: 'reswitch', frame: 20, slot: 1 }
  ]
  for (const command of commands) {
    await firstRig.editor.applyEdit(firstRig.id, command)
    history.push(firstRig.listItems())
  }
  assert.deepEqual(history[3], [['2/3', 0, 0, 20], ['2/1', 20, 20, 30], ['1/1', 50, 10, 35], ['1/2', 85, 45, 55]])

  const { editor, id, listItems } = await createProjectRig(firstRig.services)
  for (const [action, indexes] of [['undoEdit', [2, 1, 0, 0]], ['redoEdit', [1, 2, 3, 3]]]) {
    for (const index of indexes) {
      await editor[action](id)
      assert.deepEqual(listItems(), history[index])
    }
  }
})

test('a range that holds a whole take deletes nothing from any take', async () => {
  const { editor, id, getTakes, listNoticeCodes } = await createProjectRig()
  await editor.applyEdit(id, { type: 'delete', frame: 159, anchorFrame: 50 })
  assert.deepEqual([listNoticeCodes(), getTakes().flatMap(({ edits }) => edits)], [['editor/empty-edit'], []])
})

test('after a reorder the playhead stays on the same source frame', async () => {
  const { projects, id, getTakes } = await createProjectRig()
  const previousTimeline = selectJoinedTimeline(getTakes())
  await projects.setProjectTakes(id, [FIRST_ID, SECOND_ID])
  assert.equal(mapOutputFrame(previousTimeline, selectJoinedTimeline(getTakes()), 10), 110)
})

test('another frame rate and a take that is still arriving are refused with the reason', async () => {
  const { projects, id, store, getTakes, listNoticeCodes } = await createProjectRig()
  assert.equal(await projects.joinTakes([FIRST_ID, TAKES[2].id]), null)
  assert.deepEqual(store.getState().notices[0].params, { number: 1, fps: 25, otherNumber: 3, otherFps: 29.97 })
  await projects.setProjectTakes(id, [FIRST_ID, TAKES[3].id])
  assert.deepEqual(listNoticeCodes(), ['projects/take-not-ready'])
  assert.deepEqual([selectAllProjects(store.getState()).length, getTakes().map(({ number }) => number)], [1, [2, 1]])
})

test('a deleted take leaves its project, and a removed project leaves its takes', async () => {
  const { projects, takes, id, store, listItems, services } = await createProjectRig()
  await takes.deleteTake(SECOND_ID)
  assert.deepEqual(listItems(), [['1/1', 0, 0, 40], ['1/2', 40, 40, 60]])
  await projects.removeProject(id)
  assert.equal(selectAllTakes(store.getState()).length, 3)
  assert.deepEqual(selectAllProjects((await createEditorRig(TAKES[0], services)).store.getState()), [])
})
