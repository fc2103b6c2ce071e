import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAllLuts, selectIsImportingLut, selectLutImportProblem } from '#core/capture/luts/luts-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { buildCubeText } from '#test/support/cube-files.js'
import { createTestRig } from '#test/support/test-rig.js'

import { importLutFile } from './monitoring-rig.js'

async function assertNothingImported (device, expectedCode) {
  assert.equal(device.select(selectLutImportProblem)?.code, expectedCode)
  assert.equal(device.select(selectIsImportingLut), false)
  assert.deepEqual(device.select(selectAllLuts), [])
  assert.deepEqual(await device.services.mediaStore.list('luts'), [])
}

test('an imported LUT survives a restart, and deleting it removes its file', async () => {
  const device = await createTestRig().addDevice()
  await importLutFile(device, 'Teal.CUBE')
  await device.restartApp()
  const [lut] = device.select(selectAllLuts)
  assert.deepEqual([lut.name, lut.size, lut.swatchColours[3]], ['Teal', 17, '#8296c2'])

  await device.controllers.luts.deleteLut(lut.id)
  await device.restartApp()
  await assertNothingImported(device)
})

test('a name and a title are only labels, and a repeated name replaces nothing', async () => {
  const device = await createTestRig().addDevice()
  const text = buildCubeText({ header: [`TITLE "../<b>\u202e${'x'.repeat(1e5)}"`] })
  await importLutFile(device, '../../takes.cube', text)
  await importLutFile(device, '../../takes.cube', text)
  const luts = device.select(selectAllLuts)
  assert.deepEqual(luts.map(({ name }) => name), ['../../takes', '../../takes (2)'])
  assert.equal(luts[0].title, '../<b> '.padEnd(80, 'x'))
  const paths = (await device.services.mediaStore.list('luts')).map(({ path }) => path)
  assert.deepEqual(paths.sort(), luts.map(({ id }) => `luts/${id}.f16`).sort())
})

test('a file over 32 MB, or with another extension, is refused before it is read', async () => {
  const readBytes = async () => { throw new AppError('documents/read-failed', 'readBytes was called') }
  for (const [name, sizeBytes, expectedCode] of [
    ['large.cube', 32e6 + 1, 'luts/too-large'],
    ['look.cube.txt', 100, 'luts/extension'],
    ['large.cube', 32e6, 'documents/read-failed']
  ]) {
    const documentPicker = { pickFile: async () => ({ name, sizeBytes, readBytes }) }
    const device = await createTestRig().addDevice({ services: { documentPicker } })
    await device.controllers.luts.importLut()
    await assertNothingImported(device, expectedCode)
  }
})

test('an invalid file, a full disk and a cancelled dialog each leave nothing behind', async () => {
  const device = await createTestRig().addDevice()
  await device.controllers.luts.importLut()
  await assertNothingImported(device)
  await importLutFile(device, 'notes.cube', 'Buy gaffer tape')
  await assertNothingImported(device, 'luts/no-size')
  device.services.mediaStore.setFreeBytes(1000)
  await importLutFile(device, 'Teal.cube')
  await assertNothingImported(device, 'storage/full')
})
