// Takes that run until the storage is full, against the minutes that the Lead showed.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectMinutesLeft } from '#core/capture/camera/camera-slice.js'
import { createScaledMediaStore } from '#test/fakes/scaled-media-store.js'
import { createRecordingRig, listRecordings } from '#test/support/recording-rig.js'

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

async function assertMinutesLeftAccurate ({ host, time }, shownMinutes) {
  while (host.services.camera.isRecording()) await time.advanceClock(10_000)
  const actualMinutes = listRecordings(host)[0].durationMs / 60_000 - 1
  assert.ok(Math.abs(shownMinutes / actualMinutes - 1) < 0.05, `${shownMinutes} shown, ${actualMinutes} recorded`)
}

for (const rateFactor of [0.7, 1.3]) {
  test(`minutes left are within 5% after a minute at ${rateFactor} times the nominal rate`, async (context) => {
    const recordingBytesPerSecond = NOMINAL_BYTES_PER_SECOND * rateFactor
    const rig = await startLeadTake(context, { recordingBytesPerSecond, freeBytes: 16e9 })
    await assertMinutesLeftAccurate(rig, rig.host.select(selectMinutesLeft))
  })
}

test('a Lead with 32 GB and three cameras records for as long as it shows', async (context) => {
  const options = { recordingBytesPerSecond: NOMINAL_BYTES_PER_SECOND, freeBytes: 32e9, cameras: [{}, {}, {}] }
  const rig = await startLeadTake(context, options)
  const shownMinutes = rig.host.select(selectMinutesLeft)
  for (const camera of rig.cameras) camera.killApp()
  await assertMinutesLeftAccurate(rig, shownMinutes)
})

test('proxies that arrived at their real rate give their space back to the Lead\'s recording', async (context) => {
  const cameras = [1, 2, 3].map(() => ({ cameraOptions: { proxyBytesPerSecond: 1e6 } }))
  const options = { recordingBytesPerSecond: 1.05e6, resolution: '1080p', freeBytes: 2.2e9, cameras }
  const rig = await startLeadTake(context, options)
  const downloads = await rig.host.services.mediaStore.list('takes')
  assert.ok(downloads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > 0.07 * options.freeBytes)
  const shownMinutes = rig.host.select(selectMinutesLeft)
  for (const camera of rig.cameras) camera.killApp()
  await assertMinutesLeftAccurate(rig, shownMinutes)
  assert.ok(listRecordings(rig.host)[0].durationMs / 1000 * options.recordingBytesPerSecond > 1.9e9)
})
