import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createRecordingRig, createSoloRig, listFiles, listRecordings } from '#test/support/recording-rig.js'

const BACKUP_DIRECTORY = 'recording-records'
const RECORD_FAULTS = {
  truncated: (items, key) => items.set(key, items.get(key).slice(0, 80)),
  missing: (items, key) => items.delete(key)
}

async function restartWithoutRecords ({ device, time, damageRecord = RECORD_FAULTS.truncated, hasBackup }) {
  device.killApp()
  const { keyValueStore: { items }, mediaStore } = device.services
  for (const key of [...items.keys()].filter((key) => key.startsWith('recording/'))) damageRecord(items, key)
  if (!hasBackup) await mediaStore.remove(BACKUP_DIRECTORY)
  await device.startApp()
  await time.advanceClock(3000)
}

const sortByPath = (recordings) => recordings.toSorted((left, right) => left.path.localeCompare(right.path))
const describeMedia = ({ path, type, status, sizeBytes, isInVault, format, fps, durationMs = 0, take }) =>
  ({ path, type, status, sizeBytes, isInVault, format, fps, durationMs: Math.round(durationMs), number: take?.number })

for (const [fault, damageRecord] of Object.entries(RECORD_FAULTS)) {
  for (const [destination, isInVault] of [['internal', false], ['ssd', false], ['internal', true], ['ssd', true]]) {
    test(`media with a ${fault} record is listed: on ${destination}, isInVault ${isInVault}`, async (context) => {
      const prepareDevice = ({ services }) => services.mediaStore.setDriveMounted(true)
      const { device, time, recordTake } = await createSoloRig(context, { prepareDevice })
      await device.controllers.camera.updateSettings({ destination, fps: 25 })
      if (isInVault) await device.controllers.vault.setEnabled(true)
      await recordTake(3000)
      await device.controllers.photos.capturePhoto()
      await time.advanceClock(3000)
      const expectedRecordings = sortByPath(listRecordings(device))
      const expectedCopyCount = device.services.photoLibrary.files.length
      assert.equal(expectedRecordings.length, 2)

      await restartWithoutRecords({ device, time, damageRecord, hasBackup: true })
      assert.deepEqual(sortByPath(listRecordings(device)), expectedRecordings)

      await restartWithoutRecords({ device, time, damageRecord, hasBackup: false })
      await device.restartApp()
      if (isInVault) await device.controllers.vault.unlockVault()
      await time.advanceClock(3000)
      assert.deepEqual(sortByPath(listRecordings(device)).map(describeMedia), expectedRecordings.map(describeMedia))
      assert.equal(device.services.photoLibrary.files.length, expectedCopyCount)
    })
  }
}

test('a clip whose record was truncated in mid-take rejoins that take, aligned', async (context) => {
  const { camera: device, time, ...rig } = await createRecordingRig(context, { hostRole: 'lead' })
  await rig.startTake(5300)
  const [{ id }] = listRecordings(device)
  device.killApp()
  await rig.stopTake()
  await restartWithoutRecords({ device, time, hasBackup: true })
  const take = await rig.waitUntilReady()
  assert.equal(Math.round(take.clips.find((clip) => clip.id === id).durationMs / 1000), 5)
  await rig.assertAligned({ clips: take.clips.filter((clip) => clip.id === id || clip.slot === 1) })
})

test('a Lead\'s recording without a backup gets its identity from its take', async (context) => {
  const { host: device, time, ...rig } = await createRecordingRig(context, { hostRole: 'lead' })
  await rig.recordTake(3000)
  await rig.waitUntilReady()
  const describeClips = () => listRecordings(device).map(({ id, take, offsetMs }) => [id, take, Math.round(offsetMs)])
  const expectedClips = describeClips()
  await restartWithoutRecords({ device, time, hasBackup: false })
  assert.deepEqual(describeClips(), expectedClips)
})

test('unknown media on a drive is listed when it is plugged in, and never removed or encrypted', async (context) => {
  const { device, time, recordTake } = await createSoloRig(context)
  const { mediaStore } = device.services
  const { id, path } = await recordTake(2000)
  const files = {
    'renamed.MP4': await mediaStore.get(path), 'short.mp4': Buffer.from('x'), 'notes.txt': Buffer.from('x')
  }
  await device.controllers.recordings.deleteRecording(id)
  assert.deepEqual(await listFiles(device, BACKUP_DIRECTORY), [])
  await device.controllers.vault.setEnabled(true)
  mediaStore.setDriveMounted(true)
  for (const [name, bytes] of Object.entries(files)) await mediaStore.put(`ssd/Tallycut/${name}`, bytes)
  const expectedFiles = await listFiles(device, 'ssd')
  await time.advanceClock(5000)

  assert.deepEqual(sortByPath(listRecordings(device)).map(({ path, status }) => [path, status]),
    [['ssd/Tallycut/renamed.MP4', 'complete'], ['ssd/Tallycut/short.mp4', 'damaged']])
  assert.deepEqual(await listFiles(device, 'ssd'), expectedFiles)
})
