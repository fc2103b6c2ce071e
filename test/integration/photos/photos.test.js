import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectPreviewAspectRatio } from '#core/capture/camera/camera-slice.js'
import { selectMonitoredColour } from '#core/capture/monitoring/monitoring-slice.js'
import { selectPhotoConstraints } from '#core/capture/photos/photos-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { decodeUtf8 } from '#core/foundation/common/bytes.js'
import { getOriginalPhotoPath } from '#core/foundation/services/camera-settings.js'
import { createFakeCapabilities } from '#test/fakes/fake-camera.js'
import { createRecordingRig, createSoloRig, listFiles, listRecordings } from '#test/support/recording-rig.js'

test('a photo uses the stored settings, reaches the photo library and is listed after a restart', async (context) => {
  const { time, device, enterCameraRole } = await createSoloRig(context)
  await device.controllers.photos.updateSettings({ format: 'JPEG', mp: 48, aspect: '16:9' })
  await device.controllers.photos.updateSettings({ aspect: '5:4' })
  assert.deepEqual(device.listShownNoticeCodes(), ['camera/invalid-settings'])
  await device.restartApp()
  await enterCameraRole()
  await device.controllers.photos.capturePhoto()
  await time.advanceClock(10)
  await device.restartApp()

  const [{ path, status, hasCopy }] = listRecordings(device)
  const [{ type, bytes }] = device.services.photoLibrary.files
  assert.match(path, /^photos\/2027-01-08_photo_\w{8}\.jpg$/)
  assert.deepEqual([status, hasCopy, type], ['complete', true, 'photo'])
  assert.deepEqual(JSON.parse(decodeUtf8(bytes)).settings, { format: 'JPEG', mp: 12, aspect: '16:9' })
})

test('a photo during a take leaves one unbroken clip', async (context) => {
  const { time, device, recordTake } = await createSoloRig(context)
  time.scheduleTimeout(device.controllers.photos.capturePhoto, 2000)
  await recordTake(4000)
  assert.deepEqual(listRecordings(device).map(({ type, status }) => `${type} ${status}`), [
    'video complete', 'photo complete'
  ])
})

test('a photo that is refused or fails gives a notice and leaves nothing', async (context) => {
  const { time, device } = await createSoloRig(context)
  const { photos, membership } = device.controllers
  device.services.camera.capturePhoto = () => Promise.reject(new AppError('camera/photo-failed', 'scripted failure'))
  assert.equal(await photos.capturePhoto(), null)
  device.services.mediaStore.setFreeBytes(199e6)
  await time.advanceClock(2000)
  await photos.capturePhoto()
  membership.leaveRole()
  await time.advanceClock(100)
  await photos.capturePhoto()
  assert.deepEqual(device.listShownNoticeCodes(), ['camera/photo-failed', 'photos/storage-full', 'camera/not-open'])
  assert.deepEqual([listRecordings(device), await listFiles(device, 'photos')], [[], []])
})

test('a photo that was not written is not reported as kept, even if its record cannot be removed', async (context) => {
  const { device } = await createSoloRig(context)
  const { mediaStore } = device.services
  mediaStore.put = mediaStore.remove = () => Promise.reject(new AppError('storage/write-failed', 'scripted failure'))
  await device.controllers.photos.capturePhoto()
  assert.deepEqual(device.listShownNoticeCodes(), ['storage/write-failed'])
})

test('a photo whose size cannot be read at first is completed', async (context) => {
  const { device } = await createSoloRig(context)
  const { mediaStore } = device.services
  const { getSizeBytes } = mediaStore
  mediaStore.getSizeBytes = async (path) => {
    if (!path.startsWith('photos/')) return getSizeBytes(path)
    mediaStore.getSizeBytes = getSizeBytes
    throw new AppError('storage/read-failed', 'scripted failure')
  }
  const id = await device.controllers.photos.capturePhoto()
  assert.deepEqual(listRecordings(device).map((photo) => [photo.id, photo.status]), [[id, 'complete']])
})

for (const isWritten of [true, false]) {
  test(`a kill ${isWritten ? 'after the write leaves the' : 'before the write leaves no'} photo`, async (context) => {
    const { time, device } = await createSoloRig(context)
    const { capturePhoto } = device.services.camera
    device.services.camera.capturePhoto = (options) => new Promise(() => isWritten && capturePhoto(options))
    device.controllers.photos.capturePhoto()
    await time.advanceClock(10)
    await device.restartApp()
    await time.advanceClock(10)
    assert.deepEqual(listRecordings(device).map(({ status }) => status), isWritten ? ['complete'] : [])
  })
}

for (const isVaultEnabled of [false, true]) {
  test(`a kill during the HEIF encode keeps the JPEG original: isVaultEnabled ${isVaultEnabled}`, async (context) => {
    const { time, device } = await createSoloRig(context)
    const { camera, mediaStore, photoLibrary } = device.services
    await device.controllers.vault.setEnabled(isVaultEnabled)
    camera.capturePhoto = ({ path }) => new Promise(() => {
      mediaStore.put(getOriginalPhotoPath(path, 'JPEG'), new Uint8Array(100))
      mediaStore.put(path, new Uint8Array(7))
    })
    device.controllers.photos.capturePhoto()
    await time.advanceClock(10)
    await device.restartApp()
    await time.advanceClock(10)

    const [{ path, format, status, sizeBytes }] = listRecordings(device)
    assert.deepEqual([format, status, sizeBytes], ['JPEG', 'complete', 100])
    assert.deepEqual((await listFiles(device, 'photos')).map((file) => file.path), [
      isVaultEnabled ? `${path}.vault` : path
    ])
    assert.equal(photoLibrary.files.length, isVaultEnabled ? 0 : 1)
  })
}

test('a failed HEIF encode keeps the JPEG original, and shows a notice', async (context) => {
  const { device } = await createSoloRig(context)
  device.services.camera.capturePhoto = async ({ path }) => {
    await device.services.mediaStore.put(getOriginalPhotoPath(path, 'JPEG'), new Uint8Array(100))
    throw new AppError('camera/photo-failed', 'format HEIF was not encoded')
  }
  await device.controllers.photos.capturePhoto()

  assert.deepEqual(listRecordings(device).map(({ format, sizeBytes }) => [format, sizeBytes]), [['JPEG', 100]])
  assert.ok(device.listShownNoticeCodes().includes('photos/original-kept'))
})

test('photo mode previews the whole sensor in SDR, except during a take', async (context) => {
  const { time, device } =
    await createSoloRig(context, { cameraOptions: { capabilities: createFakeCapabilities({ colours: ['Log'] }) } })
  async function describePreview () {
    await time.advanceClock(1000)
    const { isSensorPreview } = device.services.camera.state
    return [isSensorPreview, device.select(selectPreviewAspectRatio), device.select(selectMonitoredColour)]
  }

  device.controllers.camera.setPhotoMode(true)
  assert.deepEqual(await describePreview(), [true, 4 / 3, 'SDR'])
  await device.controllers.session.startTake()
  assert.deepEqual(await describePreview(), [false, 16 / 9, 'Log'])
  await device.controllers.session.stopTake()
  assert.deepEqual(await describePreview(), [true, 4 / 3, 'SDR'])
  device.controllers.camera.setPhotoMode(false)
  assert.deepEqual(await describePreview(), [false, 16 / 9, 'Log'])
})

test('the sensor preview follows a change to a lens with other photo formats', async (context) => {
  const createLens = (id, format) =>
    createFakeCapabilities({ id, photoFormats: [{ format, mp: 12, isAvailableWhileRecording: true }] }).lenses[0]
  const capabilities = { lenses: [createLens('wide', 'HEIF'), createLens('front', 'JPEG')] }
  const { time, device } = await createSoloRig(context, { cameraOptions: { capabilities } })
  device.controllers.camera.setPhotoMode(true)
  await time.advanceClock(100)
  await device.controllers.camera.updateSettings({ lensId: 'front' })
  await time.advanceClock(100)
  assert.deepEqual([device.services.camera.state.isSensorPreview, device.listShownNoticeCodes()], [true, []])
})

test('after a sensor preview fails, the preview is described as the video', async (context) => {
  const { time, device } = await createSoloRig(context)
  device.controllers.camera.setPhotoMode(true)
  await time.advanceClock(100)
  context.mock.method(device.services.camera, 'setSensorPreview', async () => {
    throw new AppError('camera/unavailable', 'scripted failure')
  })
  device.controllers.camera.setPhotoMode(false)
  await time.advanceClock(100)
  assert.equal(device.select(selectPreviewAspectRatio), 16 / 9)
})

test('RAW gives way to another format while the lens is zoomed', async (context) => {
  const photoFormats = ['HEIF', 'RAW'].map((format) => ({ format, mp: 12, isAvailableWhileRecording: false }))
  const capabilities = createFakeCapabilities({ photoFormats })
  const { device } = await createSoloRig(context, { cameraOptions: { capabilities } })
  await device.controllers.photos.updateSettings({ format: 'RAW' })
  for (const [zoom, expectedFormat] of [[2, 'HEIF'], [1, 'RAW']]) {
    await device.controllers.camera.updateSettings({ zoom })
    assert.equal(device.select(selectPhotoConstraints).settings.format, expectedFormat)
  }
})

test('in a shoot, photo mode keeps the video stream ready for Roll', async (context) => {
  const { time, host, camera } = await createRecordingRig(context, { hostRole: 'lead' })
  for (const device of [host, camera]) device.controllers.camera.setPhotoMode(true)
  await time.advanceClock(1000)
  assert.deepEqual([host, camera].map(({ services }) => services.camera.state.isSensorPreview), [false, false])
})
