import assert from 'node:assert/strict'
import { test } from 'node:test'

import { indexMatchingSources } from '#core/editing/export/assembly/video-sources.js'
import { readParameterSets } from '#core/foundation/mp4/parameter-sets.js'
import { readTrack } from '#core/foundation/mp4/track-reader.js'

import { buildPlan, createExportRig } from './export-rig.js'

test("a source's index has only the frames of its shots, and the frame after each", async (context) => {
  const { mediaStore, writeProxy } = await createExportRig(context)
  await writeProxy(1)
  const path = '1.mp4'
  const parameterSets = readParameterSets((await readTrack({ mediaStore, path, handlerType: 'vide' })).moovBody)
  const { video } = buildPlan([[path, 100, 2], [path, 29, 3]])
  const index = (await indexMatchingSources({ mediaStore, video, paths: [path], parameterSets })).get(path)

  assert.deepEqual([...index.startTicks], [29, 30, 31, 32, 100, 101, 102, 180].map((frame) => 1001 * frame))
  assert.deepEqual([...index.syncFlags], [0, 1, 0, 0, 0, 0, 0])
})
