// The phone adapters for the photo library and the file dialogs, with their libraries, on the native fakes.

import assert from 'node:assert/strict'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'

import { createFileDialogs } from '#platform/sharing/file-dialogs.js'
import { createPhotoLibrary } from '#platform/sharing/photo-library.js'
import { createAdapterPhone, createPhoneStorage, PLATFORMS } from '#test/support/adapter-phone.js'

const FILE = { path: 'exports/a.mp4', fileName: 'Take 3.mp4', type: 'video' }

const readItems = (items) => items.map(({ path, ...item }) => ({ ...item, bytes: [...readFileSync(path)] }))

async function createAdapters (context, platform) {
  const phone = createAdapterPhone(context, { platform })
  const storage = createPhoneStorage(phone)
  await storage.mediaStore.put(FILE.path, Uint8Array.of(1, 2))
  return {
    ...phone,
    ...storage,
    ...createFileDialogs({ ...storage, share: phone.loadLibrary('react-native-share').default }),
    photoLibrary: createPhotoLibrary({ ...storage, ...phone.loadLibrary('@react-native-camera-roll/camera-roll') })
  }
}

for (const platform of PLATFORMS) {
  test(`${platform} saves to the photo library once, and reports a full disk`, async (context) => {
    const { photoLibrary, destinations, disk } = await createAdapters(context, platform)
    await photoLibrary.saveMedia(FILE)
    disk.state.freeBytes = 0
    await assert.rejects(photoLibrary.saveMedia(FILE), { code: 'storage/full' })
    assert.deepEqual(readItems(destinations.photoLibraryItems), [{ name: 'a.mp4', type: 'video', bytes: [1, 2] }])
  })

  test(`${platform} shares a named copy from the cache, also of a file on the drive`, async (context) => {
    const { shareSheet, destinations, disk, mediaStore } = await createAdapters(context, platform)
    await mediaStore.selectDrive()
    await mediaStore.put('ssd/b.mp4', Uint8Array.of(3))
    await shareSheet.shareFile(FILE)
    await shareSheet.shareFile({ ...FILE, path: 'ssd/b.mp4' })

    const expectedItems = [[1, 2], [3]].map((bytes) => ({ name: FILE.fileName, type: 'video/mp4', bytes }))
    assert.deepEqual(readItems(destinations.sharedItems), expectedItems)
    assert.equal(existsSync(join(disk.cacheDirectory, 'outgoing', FILE.fileName)), platform === 'android')
    await shareSheet.removeSharedCopy()
    assert.equal(existsSync(join(disk.cacheDirectory, 'outgoing')), false)
    await assert.rejects(shareSheet.shareFile({ ...FILE, fileName: '../a.mp4' }), { code: 'share/failed' })
  })

  test(`${platform} distinguishes a saved, a cancelled and a failed Save to Files`, async (context) => {
    const { documentPicker, destinations, disk } = await createAdapters(context, platform)
    assert.deepEqual(await documentPicker.saveFile(FILE), { isSaved: true })
    destinations.state.cancelsDialogs = true
    assert.deepEqual(await documentPicker.saveFile(FILE), { isSaved: false })
    destinations.state.cancelsDialogs = false
    disk.state.freeBytes = 0
    await assert.rejects(documentPicker.saveFile(FILE), { code: 'documents/save-failed' })
    assert.deepEqual(readItems(destinations.savedDocuments), [{ name: FILE.fileName, bytes: [1, 2] }])
  })

  test(`${platform} gives a picked file’s name and size before its bytes are read`, async (context) => {
    const { documentPicker, destinations: { state }, directory } = await createAdapters(context, platform)
    state.pickedFilePath = join(directory, 'look.cube')
    writeFileSync(state.pickedFilePath, Uint8Array.of(0, 0))
    const { name, sizeBytes, readBytes } = await documentPicker.pickFile()
    writeFileSync(state.pickedFilePath, Uint8Array.of(1, 2))
    assert.deepEqual([name, sizeBytes, [...await readBytes()]], ['look.cube', 2, [1, 2]])
    state.cancelsDialogs = true
    assert.equal(await documentPicker.pickFile(), null)
  })
}

test('a denied photo library and a failed save get their codes on iOS', async (context) => {
  const { photoLibrary, permissions, mediaStore } = await createAdapters(context, 'ios')
  permissions.declinedNames.add('photoLibrary')
  await assert.rejects(photoLibrary.saveMedia(FILE), { code: 'photo-library/denied' })

  const error = Object.assign(new Error('scripted'), { code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' })
  const failingLibrary = createPhotoLibrary({ CameraRoll: { saveAsset: () => Promise.reject(error) }, mediaStore })
  await assert.rejects(failingLibrary.saveMedia(FILE), { code: 'photo-library/save-failed' })
})
