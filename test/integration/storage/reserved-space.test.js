import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectExport } from '#core/editing/export/export-slice.js'
import { createRecordingRig, createSoloRig, listRecordings } from '#test/support/recording-rig.js'

test('a photo library copy that would shorten a rolling take waits for its end', async (context) => {
  const { device, time } = await createSoloRig(context)
  device.services.mediaStore.setFreeBytes(3e9)
  await device.controllers.session.startTake()
  await time.advanceClock(3000)
  device.services.camera.failRecording()
  await time.advanceClock(3000)
  assert.deepEqual(listRecordings(device).map(({ status }) => status), ['complete', 'recording'])
  assert.equal(device.services.photoLibrary.files.length, 0)
  await device.controllers.session.stopTake()
  await time.advanceClock(1000)
  assert.equal(device.services.photoLibrary.files.length, 2)
})

test('a LUT is refused while it would take the space of a rolling take', async (context) => {
  const { device, time } = await createSoloRig(context)
  const bytes = Buffer.from(`LUT_3D_SIZE 17\n${'0 0 0\n'.repeat(17 ** 3)}`)
  const file = { name: 'black.cube', sizeBytes: bytes.length, readBytes: async () => bytes }
  context.mock.method(device.runtime.services.documentPicker, 'pickFile', async () => file)
  device.services.mediaStore.setFreeBytes(3e9)
  for (const [action, expectedCount] of [['startTake', 0], ['stopTake', 1]]) {
    await device.controllers.session[action]()
    await time.advanceClock(2000)
    await device.controllers.luts.importLut()
    assert.equal((await device.services.mediaStore.list('luts')).length, expectedCount)
  }
})

test('an export that would leave no space for the next Roll is refused', async (context) => {
  const { host, ...rig } = await createRecordingRig(context, { hostRole: 'lead' })
  await rig.recordTake(3000)
  const { id } = await rig.waitUntilReady()
  host.services.mediaStore.setFreeBytes(202e6)
  await host.controllers.exporter.startExport(id)
  assert.equal(host.select(selectExport).problem.code, 'export/no-space')
})
