// The phone adapters for the photo library and the file dialogs, on stand-ins written from the libraries' source.

import assert from 'node:assert/strict'
import { mock, test } from 'node:test'

import { createFileDialogs } from '#platform/sharing/file-dialogs.js'
import { createPhotoLibrary } from '#platform/sharing/photo-library.js'

const FILE = { path: 'exports/a.mp4', fileName: 'Take 3.mp4' }
const SOURCE_LOCATION = '/Application Support/exports/a.mp4'
const STAGED_LOCATION = '/cache/outgoing/Take 3.mp4'

const mediaStore = { openUri: async (path) => ({ uri: `file:///Application%20Support/${path}`, release () {} }) }
const rejectWith = (fields) => async () => { throw Object.assign(new Error('scripted'), fields) }
const saveVideo = (saveAsset) =>
  createPhotoLibrary({ CameraRoll: { saveAsset }, mediaStore }).saveMedia({ ...FILE, type: 'video' })

function createDialogRig ({ platform, share, ...pickerMethods }) {
  const files = new Map([[SOURCE_LOCATION, 'AQI=']])
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    mkdir: async () => {},
    exists: async () => files.has(STAGED_LOCATION),
    unlink: async () => files.delete(STAGED_LOCATION),
    copyFile: async (source, destination) => files.set(destination, files.get(source)),
    readFile: mock.fn(async (location) => files.get(location))
  }
  const picker = { ...pickerMethods, errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' } }
  const crypto = { decodeBase64: (text) => new Uint8Array(Buffer.from(text, 'base64')) }
  return { ...createFileDialogs({ share, picker, fileSystem, mediaStore, crypto, platform }), files, fileSystem }
}

test('the false failure after an add-only save counts as saved, once', async () => {
  const saveAsset = mock.fn(rejectWith({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' }))
  await saveVideo(saveAsset)
  assert.deepEqual(
    saveAsset.mock.calls.map((call) => call.arguments),
    [[encodeURI(`file://${SOURCE_LOCATION}`), { type: 'video' }]]
  )
})

test('real failures of the photo library get their codes', async () => {
  for (const [fields, code] of [
    [{ code: 'E_PHOTO_LIBRARY_AUTH_DENIED', domain: 'RCTErrorDomain' }, 'photo-library/denied'],
    [{ code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' }, 'photo-library/save-failed'],
    [{ code: 'EUNSPECIFIED', message: 'sendfile failed: ENOSPC (No space left on device)' }, 'storage/full']
  ]) await assert.rejects(saveVideo(rejectWith(fields)), { code })
})

for (const [platform, isCopyKept] of [['ios', false], ['android', true]]) {
  test(`${platform} shares a named copy from the cache`, async () => {
    const open = mock.fn(async () => assert.equal(files.get(STAGED_LOCATION), 'AQI='))
    const { shareSheet, files } = createDialogRig({ platform, share: { open } })
    await shareSheet.shareFile(FILE)
    assert.deepEqual(
      open.mock.calls[0].arguments,
      [{ url: encodeURI(`file://${STAGED_LOCATION}`), type: 'video/mp4', failOnCancel: false }]
    )
    assert.equal(files.has(STAGED_LOCATION), isCopyKept)
    await assert.rejects(shareSheet.shareFile({ ...FILE, fileName: '../a.mp4' }), { code: 'share/failed' })
  })

  test(`${platform} distinguishes a saved, a cancelled and a failed Save to Files`, async () => {
    const saveFile = (saveDocuments) => createDialogRig({ platform, saveDocuments }).documentPicker.saveFile(FILE)
    assert.deepEqual(await saveFile(async () => [{ error: null }]), { isSaved: true })
    assert.deepEqual(await saveFile(rejectWith({ code: 'OPERATION_CANCELED' })), { isSaved: false })
    await assert.rejects(saveFile(async () => [{ error: 'ENOSPC' }]), { code: 'documents/save-failed' })
  })
}

test('a picked file gives its name and size before its bytes are read', async () => {
  const pick = async () => [{ uri: encodeURI(`file://${SOURCE_LOCATION}`), name: 'look.cube', size: 2, error: null }]
  const { documentPicker, fileSystem } = createDialogRig({ platform: 'ios', pick })
  const { name, sizeBytes, readBytes } = await documentPicker.pickFile()
  assert.deepEqual([name, sizeBytes, fileSystem.readFile.mock.callCount()], ['look.cube', 2, 0])
  assert.deepEqual(await readBytes(), Uint8Array.of(1, 2))
  assert.equal(
    await createDialogRig({ pick: rejectWith({ code: 'OPERATION_CANCELED' }) }).documentPicker.pickFile(),
    null
  )
})
