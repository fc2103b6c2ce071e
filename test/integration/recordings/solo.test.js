import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectMinutesLeft } from '#core/capture/camera/camera-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { NOTICE_DURATION_MS } from '#core/realtime/problems/notice-expiry-controller.js'
import { selectStatusItems } from '#core/realtime/problems/problem-selectors.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { createSoloRig, listFiles, listRecordings } from '#test/support/recording-rig.js'
import { getCodeText } from '#views/texts/code-texts.js'

test('a solo take goes to the photo library, gets no proxy, and survives a restart', async (context) => {
  const { device, recordTake } = await createSoloRig(context)
  const recording = await recordTake(3000)

  const { mediaStore, photoLibrary } = device.services
  assert.deepEqual(photoLibrary.files, [{
    path: recording.path, type: 'video', bytes: await mediaStore.get(recording.path)
  }])
  assert.equal(recording.hasCopy, true)
  assert.deepEqual(await listFiles(device, 'proxies'), [])
  await device.restartApp()
  assert.deepEqual(listRecordings(device), [recording])
})

test('a denied photo library is reported, and the recording can be saved later', async (context) => {
  const { device, recordTake } = await createSoloRig(context)
  device.services.photoLibrary.setError(new AppError('photo-library/denied', 'scripted denial'))
  const { id, hasCopy } = await recordTake(2000)
  assert.deepEqual([hasCopy, device.listShownNoticeCodes()], [false, ['photo-library/denied']])

  device.services.photoLibrary.setError(null)
  await device.controllers.recordings.saveToPhotoLibrary(id)
  assert.equal(listRecordings(device)[0].hasCopy, true)
})

test('sharing does not count as a copy, saving to Files does, and deleting removes the file', async (context) => {
  const { device, recordTake } = await createSoloRig(context)
  const { mediaStore, photoLibrary, shareSheet } = device.services
  mediaStore.setDriveMounted(true)
  await device.controllers.camera.updateSettings({ destination: 'ssd' })
  const { id } = await recordTake(2000)
  const { shareRecording, saveToFiles, deleteRecording } = device.controllers.recordings

  await shareRecording(id)
  assert.match(shareSheet.files[0].fileName, /^2027-01-08_take1_[0-9a-f]{8}\.mp4$/)
  assert.deepEqual([listRecordings(device)[0].hasCopy, photoLibrary.files], [false, []])
  await saveToFiles(id)
  assert.equal(listRecordings(device)[0].hasCopy, true)

  mediaStore.setDriveMounted(false)
  await deleteRecording(id)
  assert.deepEqual([listRecordings(device).length, device.listShownNoticeCodes()], [1, ['storage/drive-missing']])
  mediaStore.setDriveMounted(true)
  await deleteRecording(id)
  await device.restartApp()
  assert.deepEqual([listRecordings(device), await listFiles(device, 'ssd')], [[], []])
})

test('under 1 GB a take starts with a warning', async (context) => {
  const { device, recordTake } = await createSoloRig(context, {
    prepareDevice: ({ services }) => services.mediaStore.setFreeBytes(999e6)
  })
  assert.equal((await recordTake(2000)).status, 'complete')
  assert.match(device.listProblemTitles().join(), /^Camera 1 has \d min of storage left$/)
})

test('under 200 MB a take is refused', async (context) => {
  const { device, recordTake } = await createSoloRig(context, {
    prepareDevice: ({ services }) => services.mediaStore.setFreeBytes(199e6)
  })
  assert.equal(await recordTake(2000), undefined)
  assert.match(device.listShownNoticeCodes().join(), /storage-full$/)
})

test('a full disk ends a solo take, and no copy is attempted', async (context) => {
  const { device, time } = await createSoloRig(context)
  await device.controllers.session.startTake()
  await time.advanceClock(3000)
  device.services.mediaStore.setFreeBytes(150e6)
  await time.advanceClock(3000)

  assert.equal(device.select(selectIsRolling), false)
  assert.equal(listRecordings(device)[0].status, 'complete')
  assert.deepEqual(device.listShownNoticeCodes(), ['session/take-ended-early', 'recordings/no-space-for-copy'])
  assert.deepEqual(device.listProblemTitles(), ['Camera 1 not ready: its storage is full'])
})

const TRANSIENT_FAULTS = {
  'the SSD was unplugged': ({ mediaStore }, isActive) => mediaStore.setDriveMounted(!isActive),
  'storage was full': ({ mediaStore }, isActive) => mediaStore.setFreeBytes(isActive ? 150e6 : 64e9),
  'the battery was empty': ({ deviceStatus }, isActive) => deviceStatus.setStatus({ batteryPct: isActive ? 1 : 50 })
}

for (const [cause, setFault] of Object.entries(TRANSIENT_FAULTS)) {
  test(`a solo take that ended because ${cause} still says so once the fault is over`, async (context) => {
    const { device, time } = await createSoloRig(context)
    const listTitles = () => device.select(selectStatusItems).map((item) => getCodeText(item).title)
    if (cause.includes('SSD')) {
      setFault(device.services, false)
      await device.controllers.camera.updateSettings({ destination: 'ssd' })
    }
    await device.controllers.session.startTake()
    await time.advanceClock(3000)
    setFault(device.services, true)
    await time.advanceUntil(() => !device.select(selectIsRolling))
    setFault(device.services, false)
    await time.advanceClock(2 * NOTICE_DURATION_MS)
    assert.deepEqual(listTitles(), [`Take 1 ended early: ${cause}`])

    await device.controllers.session.startTake()
    await time.advanceClock(1000)
    assert.deepEqual(listTitles(), [])
  })
}

test('a solo take that a kill cut short is repaired and saved at the next launch', async (context) => {
  const { device, time } = await createSoloRig(context)
  await device.controllers.session.startTake()
  await time.advanceClock(5700)
  await device.restartApp()
  await time.advanceClock(100)

  const [{ status, hasCopy, durationMs }] = listRecordings(device)
  assert.deepEqual([status, hasCopy, Math.round(durationMs / 1000)], ['complete', true, 5])
})

test('a long file that cannot be repaired is kept and reported', async (context) => {
  const { device, time } = await createSoloRig(context)
  await device.controllers.session.startTake()
  await time.advanceClock(12_000)
  device.killApp()
  const [{ path }] = listRecordings(device)
  await device.services.mediaStore.put(path, new Uint8Array(5000))
  await device.startApp()
  await time.advanceClock(100)

  assert.equal(listRecordings(device)[0].status, 'damaged')
  assert.equal(await device.services.mediaStore.getSizeBytes(path), 5000)
  assert.ok(device.listShownNoticeCodes().includes('recordings/damaged'))
})

test('a scene that compresses to almost nothing at most quadruples the minutes left', async (context) => {
  const { device, recordTake } = await createSoloRig(context)
  const nominalMinutes = device.select(selectMinutesLeft)
  await recordTake(30_000)

  assert.equal(Math.floor(device.select(selectMinutesLeft) / 4), nominalMinutes)
})
