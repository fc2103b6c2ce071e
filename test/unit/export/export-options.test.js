import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCropPositions } from '#core/editing/export/export-slice.js'

import { createExportRig, TAKE } from './export-rig.js'

test('a vertical clip has the range and each camera’s frame, and changes nothing in the take', async () => {
  const { services, store, getTake, getExport, runExport } = await createExportRig()
  const cropPositions = { 1: 0, 2: 1 }
  await runExport({ range: { startFrame: 40, endFrame: 65 }, shape: 'portrait', cropPositions })

  const { video, audio } = services.transcoder.calls[0].plan
  assert.deepEqual([video.width, video.height, audio.sampleCount], [1080, 1920, 48_000])
  assert.deepEqual(video.items.map(({
    sourceStartFrame, frameCount, rectangle
  }) => [sourceStartFrame, frameCount, rectangle]), [
    [40, 10, { x: 0, y: 0, width: 3414, height: 1920 }],
    [50, 15, { x: 1080 - 3414, y: 0, width: 3414, height: 1920 }]
  ])
  assert.deepEqual([getExport().file.fileName, getExport().isInPhotoLibrary], ['Tallycut-Take-3-Clip.mp4', true])
  assert.deepEqual(getTake(), TAKE)
  assert.deepEqual(selectCropPositions(store.getState(), TAKE.id), cropPositions)
})

for (const [name, expectedFileName] of [
  ['Zoë’s ../intro #2', 'Tallycut-Take-3-Zoes-intro-2.mp4'], ['対談', 'Tallycut-Take-3.mp4']
]) {
  test(`a take named ${name} is exported as ${expectedFileName}`, async () => {
    const { runExport, getExport } = await createExportRig({ ...TAKE, name })
    await runExport()
    assert.equal(getExport().file.fileName, expectedFileName)
  })
}

test('a square export is centred by default', async () => {
  const { services, runExport } = await createExportRig()
  await runExport({ shape: 'square' })
  const { width, height, items } = services.transcoder.calls[0].plan.video
  assert.deepEqual([width, height, items[0].rectangle], [1080, 1080, { x: -420, y: 0, width: 1920, height: 1080 }])
})

test('an audio export has no video, and goes to Files instead of the photo library', async () => {
  const { exporter, services, runExport } = await createExportRig()
  await runExport({ shape: 'audio' })
  await exporter.saveToFiles()
  assert.deepEqual([services.transcoder.calls[0].plan.video, services.photoLibrary.files], [null, []])
  assert.equal(services.documentPicker.files[0].fileName, 'Tallycut-Take-3.m4a')
})
