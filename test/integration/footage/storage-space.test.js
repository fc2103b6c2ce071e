import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectMinutesLeft } from '#core/capture/camera/camera-slice.js'
import { selectExport } from '#core/editing/export/export-slice.js'
import { createScaledMediaStore } from '#test/fakes/scaled-media-store.js'
import { createRecordingRig, createSoloRig, listRecordings } from '#test/support/recording-rig.js'

// 4K HEVC at 30 fps.
const NOMINAL_BYTES_PER_SECOND = 6e6

async function startLeadTake (context, { recordingBytesPerSecond, freeBytes, resolution = '4K', cameras = [] }) {
  const isRecording = () => rig.host.services.camera.isRecording()
  const mediaStore = createScaledMediaStore({ recordingBytesPerSecond, isRecording })
  const rig = await createRecordingRig(context, { hostRole: 'lead', host: { mediaStore }, cameras })
  await rig.host.controllers.camera.updateSettings({ resolution })
  mediaStore.setFreeBytes(freeBytes)
  await rig.startTake(60_000)
  return rig
}

async function assertMinutesLeftTrue ({ host, time }, shownMinutes) {
  while (host.services.camera.isRecording()) await time.advanceClock(10_000)
  const actualMinutes = listRecordings(host)[0].durationMs / 60_000 - 1
  assert.ok(Math.abs(shownMinutes / actualMinutes - 1) < 0.05, `${shownMinutes} shown, ${actualMinutes} recorded`)
}

for (const rateFactor of [0.7, 1.3]) {
  test(`minutes left are within 5% after a minute at ${rateFactor} times the nominal rate`, async (context) => {
    const recordingBytesPerSecond = NOMINAL_BYTES_PER_SECOND * rateFactor
    const rig = await startLeadTake(context, { recordingBytesPerSecond, freeBytes: 16e9 })
    await assertMinutesLeftTrue(rig, rig.host.select(selectMinutesLeft))
  })
}

test('a Lead with 32 GB and three cameras records for as long as it shows', async (context) => {
  const options = { recordingBytesPerSecond: NOMINAL_BYTES_PER_SECOND, freeBytes: 32e9, cameras: [{}, {}, {}] }
  const rig = await startLeadTake(context, options)
  const shownMinutes = rig.host.select(selectMinutesLeft)
  for (const camera of rig.cameras) camera.killApp()
  await assertMinutesLeftTrue(rig, shownMinutes)
})

test('proxies that arrived at their real rate give their space back to the Lead\'s recording', async (context) => {
  const cameras = [1, 2, 3].map(() => ({ cameraOptions: { proxyBytesPerSecond: 1e6 } }))
  const options = { recordingBytesPerSecond: 1.05e6, resolution: '1080p', freeBytes: 2.2e9, cameras }
  const rig = await startLeadTake(context, options)
  const downloads = await rig.host.services.mediaStore.list('takes')
  assert.ok(downloads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > 0.07 * options.freeBytes)
  const shownMinutes = rig.host.select(selectMinutesLeft)
  for (const camera of rig.cameras) camera.killApp()
  await assertMinutesLeftTrue(rig, shownMinutes)
  assert.ok(listRecordings(rig.host)[0].durationMs / 1000 * options.recordingBytesPerSecond > 1.9e9)
})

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
