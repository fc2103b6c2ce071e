import assert from 'node:assert/strict'
import { test } from 'node:test'

import { findMovableCut, findSpeechFrame } from '#core/editing/editor/cuts.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createEditorRig } from '#test/support/editor-rig.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { buildLevelBytes, buildLevelsOnlyProxy } from '#test/support/level-fixtures.js'

// `[slot, startMs, endMs]`, in take time.
const TURNS = [[2, 2000, 9000], [3, 10_000, 19_000], [2, 20_000, 29_000], [3, 30_000, 39_000]]
const TAKE = buildReadyTake({
  frameCount: 1000,
  clips: [{ slot: 1 }, { slot: 2, offsetMs: 400 }, { slot: 3, offsetMs: -3000, durationMs: 45_000 }],
  switches: [{ atFrame: 270, slot: 3 }]
})

async function createRig (turns = TURNS) {
  const rig = await createEditorRig(TAKE)
  const random = createSeededRandom(3)
  const syllableGainsDb = Array.from({ length: 200 }, () => random.getNumber(-5, 5))
  for (const { slot, proxyPath, offsetMs, durationMs } of TAKE.clips) {
    const getLoudnessDb = (clipMs) => {
      const takeMs = clipMs + offsetMs
      const turn = turns.find(([, startMs, endMs]) => takeMs >= startMs && takeMs < endMs)
      const levelDb = turn ? (turn[0] === slot ? -22 : -36) + syllableGainsDb[Math.floor(takeMs / 200)] : -62
      return levelDb + random.getNumber(-1, 1)
    }
    await rig.services.mediaStore.put(proxyPath, buildLevelsOnlyProxy(buildLevelBytes({ durationMs, getLoudnessDb })))
  }
  return {
    ...rig,
    listCuts: () => rig.getTimeline().segments.map(({ slot, startFrame }) => [slot, Math.round(startFrame / 10) * 10]),
    async runAutoCut (options) {
      const promise = rig.editor.autoCut(TAKE.id, { wideSlot: 1, minShotMs: 2000, ...options })
      await rig.time.advanceClock(1000)
      await promise
    }
  }
}

test('Auto cut switches where each speaker starts, keeps removed parts, and is one undo step', async () => {
  const { editor, runAutoCut, listCuts, getTimeline } = await createRig()
  await editor.applyEdit(TAKE.id, { type: 'trimEnd', frame: 899 })
  await runAutoCut()
  assert.deepEqual(listCuts(), [[2, 0], [3, 250], [2, 500], [3, 750]])
  assert.equal(getTimeline().segments.at(-1).endFrame, 900)
  await editor.undoEdit(TAKE.id)
  assert.deepEqual(listCuts(), [[1, 0], [3, 270]])
})

test('Auto cut of a range changes nothing outside it', async () => {
  const { runAutoCut, listCuts } = await createRig()
  await runAutoCut({ frame: 599, anchorFrame: 100 })
  assert.deepEqual(listCuts(), [[1, 0], [2, 100], [3, 250], [2, 500], [3, 600]])
})

test('silence and a cancellation leave the edit as it is', async () => {
  const silentRig = await createRig([])
  await silentRig.runAutoCut()
  assert.deepEqual([silentRig.getTake().edits, silentRig.listNoticeCodes()], [[], ['editor/no-speech']])

  const rig = await createRig()
  const abortController = new AbortController()
  await rig.runAutoCut({ signal: abortController.signal, onProgress: () => abortController.abort() })
  assert.deepEqual([rig.getTake().edits, rig.listNoticeCodes()], [[], []])
})

test('a late cut snaps to the start of speech, and not to a click or from too far away', async () => {
  const rig = await createRig([...TURNS, [3, 9400, 9450]])
  const timeline = rig.getTimeline()
  const options = { timeline, levels: await rig.levels.loadLevels(TAKE.clips), cut: findMovableCut(timeline, 270) }
  assert.deepEqual(
    [236, 243, 258, 270].map((frame) => findSpeechFrame({ ...options, frame, radiusFrames: 10 })),
    [null, 250, 250, null]
  )
})
