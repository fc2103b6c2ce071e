import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { selectAlerts } from '#core/shoot/session/session-problems.js'
import { readFakeMedia } from '#test/fakes/fake-media-file.js'
import { createRecordingRig, listRecordings } from '#test/support/recording-rig.js'

const LAVALIER_MICROPHONE = { id: 'usb-1', name: 'Lavalier', kind: 'usb' }

const listAlertCodes = (host) => host.select(selectAlerts).map(({ code }) => code)
const listClipSeconds = ({ clips }) => clips.map(({ durationMs }) => Math.round(durationMs / 1000))

async function assertPlayable (device) {
  for (const { path, status, durationMs } of listRecordings(device)) {
    assert.equal(status, 'complete')
    assert.ok(Math.abs((await readFakeMedia(device.services.mediaStore, path)).durationUs / 1000 - durationMs) < 1)
  }
}

test('cameras that deliver their first frame 0 to 900 ms late still align', async (context) => {
  const cameras =
    [0, 130, 470, 900].map((startDelayMs, index) => ({ skewPpm: 30 * index - 50, cameraOptions: { startDelayMs } }))
  const rig = await createRecordingRig(context, { cameras })
  await rig.recordTake(3000)

  const take = await rig.waitUntilReady()
  assert.deepEqual(take.clips.map(({ offsetMs }) => Math.abs(Math.round(offsetMs / 10))), [0, 13, 47, 90])
  await rig.assertAligned(take)
})

test('a camera killed in the middle of a write keeps its clip and starts a new one', async (context) => {
  const { camera, time, ...rig } = await createRecordingRig(context)
  await rig.startTake(4200)
  camera.killApp()
  await camera.services.mediaStore.append(listRecordings(camera)[0].path, Uint8Array.of(0, 0, 0, 92, 109, 111))
  await time.advanceClock(1000)
  await camera.startApp()
  await time.advanceUntil(() => camera.select(selectActiveRecording)?.state === 'recording')
  await time.advanceClock(6000)
  await rig.stopTake()

  const take = await rig.waitUntilReady()
  assert.deepEqual(listClipSeconds(take), [4, 6])
  await assertPlayable(camera)
  await rig.assertAligned(take)
})

test('a call ends the clip, the host is notified, and a new clip starts when the call ends', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context)
  await rig.startTake(3100)
  camera.services.camera.beginInterruption()
  await time.advanceClock(5000)
  assert.deepEqual(listAlertCodes(host), ['session/camera-interrupted'])

  camera.services.camera.endInterruption()
  await time.advanceClock(2000)
  assert.deepEqual(listAlertCodes(host), [])
  await rig.stopTake()

  const take = await rig.waitUntilReady()
  assert.deepEqual(listClipSeconds(take), [3, 2])
  assert.equal(Math.round(take.clips[1].offsetMs / 10), 810)
  await assertPlayable(camera)
})

test('an unplugged microphone does not end the clip, and the host is notified', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context)
  camera.services.camera.setExternalMicrophones([LAVALIER_MICROPHONE])
  await camera.controllers.camera.updateSettings({ micId: LAVALIER_MICROPHONE.id })
  await rig.startTake(2000)
  camera.services.camera.setExternalMicrophones([])
  await time.advanceClock(2000)
  assert.deepEqual(listAlertCodes(host), ['session/camera-microphone-lost'])
  assert.deepEqual(camera.listProblemTitles(), ['Camera 1 lost its microphone'])

  camera.services.camera.setExternalMicrophones([LAVALIER_MICROPHONE])
  await time.advanceClock(2000)
  assert.deepEqual(listAlertCodes(host), [])
  await rig.stopTake()
  const take = await rig.waitUntilReady()
  assert.deepEqual(listClipSeconds(take), [6])
  assert.equal(take.clips[0].hasExternalMic, true)
})

const SHORTAGES = {
  'recordings/storage-full': {
    begin: ({ mediaStore }) => mediaStore.setFreeBytes(199e6),
    end: ({ mediaStore }) => mediaStore.setFreeBytes(5e9)
  },
  'recordings/battery-empty': {
    begin: ({ deviceStatus }) => deviceStatus.setStatus({ batteryPct: 2 }),
    end: ({ deviceStatus }) => deviceStatus.setStatus({ isCharging: true })
  }
}

for (const [code, shortage] of Object.entries(SHORTAGES)) {
  test(`${code} closes the file with an alert, and recording resumes once it clears`, async (context) => {
    const { host, camera, time, ...rig } = await createRecordingRig(context)
    await rig.startTake(3000)
    shortage.begin(camera.services)
    await time.advanceClock(4000)
    assert.equal(camera.services.camera.isRecording(), false)
    assert.deepEqual(camera.select(selectAlerts).map(({ params }) => params.problemCode), [code])
    assert.ok(listAlertCodes(host).includes('session/camera-stopped'))
    await assertPlayable(camera)

    shortage.end(camera.services)
    await time.advanceClock(4000)
    await rig.stopTake()
    await rig.assertAligned(await rig.waitUntilReady())
  })
}

test('a disk that fills between two polls keeps what was recorded', async (context) => {
  const { camera, time, ...rig } = await createRecordingRig(context)
  await rig.startTake(3900)
  camera.services.mediaStore.setFreeBytes(0)
  await time.advanceClock(1000)

  assert.deepEqual(camera.listProblemTitles(), ['Camera 1 stopped: its storage is full'])
  assert.deepEqual(listClipSeconds({ clips: listRecordings(camera) }), [3])
  await assertPlayable(camera)
})

test('overheating stops previews and the second encoder, not the recording, and alerts the host', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context, { hostRole: 'lead' })
  const { hasLiveProxy, isRecording, subscribers } = camera.services.camera
  host.controllers.previews.subscribeFrames({
    deviceId: camera.id, size: 'small', onFrame () {}, onLiveChange () {}
  })
  await rig.startTake(3000)
  assert.deepEqual([hasLiveProxy(), subscribers.PreviewFrames.size], [true, 1])

  camera.services.deviceStatus.setStatus({ thermalState: 'serious' })
  await time.advanceClock(2000)
  assert.deepEqual([hasLiveProxy(), subscribers.PreviewFrames.size, isRecording()], [false, 0, true])
  assert.deepEqual(listAlertCodes(host), ['session/camera-hot'])
  await rig.stopTake()
  assert.deepEqual(listClipSeconds(await rig.waitUntilReady()), [5, 5])
})

test('a camera that fails to start keeps trying, and leaves no empty recordings', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context)
  camera.services.camera.state.startError = new AppError('camera/recording-failed', 'scripted failure')
  await rig.startTake(3000)
  assert.deepEqual(listAlertCodes(host), ['session/camera-interrupted'])
  camera.services.camera.state.startError = null
  await time.advanceClock(2600)
  camera.services.camera.failRecording()
  await time.advanceClock(2500)
  await rig.stopTake()

  assert.deepEqual(listClipSeconds(await rig.waitUntilReady()), [2, 2])
  assert.equal(listRecordings(camera).length, 2)
})

test('a camera whose first frame never comes is started again', async (context) => {
  const { camera, time, ...rig } =
    await createRecordingRig(context, { cameras: [{ cameraOptions: { startDelayMs: 1e6 } }] })
  await rig.startTake(1000)
  camera.services.camera.state.startDelayMs = 0
  await time.advanceClock(16_000)
  assert.equal(camera.select(selectActiveRecording).state, 'recording')
})

test('a Cut before the first frame gives a ready take with no clip from that camera', async (context) => {
  const rig = await createRecordingRig(context, { cameras: [{ cameraOptions: { startDelayMs: 900 } }, {}] })
  await rig.recordTake(300)

  assert.deepEqual((await rig.waitUntilReady()).clips.map(({ slot }) => slot), [2])
  assert.deepEqual(listRecordings(rig.camera), [])
})

test('a pulled drive stops the clip, which is repaired and sent when the drive returns', async (context) => {
  const { camera, time, ...rig } = await createRecordingRig(context)
  const { mediaStore } = camera.services
  mediaStore.setDriveMounted(true)
  await camera.controllers.camera.updateSettings({ destination: 'ssd' })
  await rig.startTake(4300)
  mediaStore.setDriveMounted(false)
  await time.advanceClock(3000)
  assert.deepEqual(camera.listProblemTitles(), ['Camera 1 stopped: its SSD is unplugged'])
  await rig.stopTake()
  await time.advanceClock(1000)
  assert.deepEqual(rig.getTransfer().problem, {
    code: 'transfers/proxy-delayed', params: { slot: 1, reason: 'driveMissing' }
  })

  await camera.restartApp()
  camera.controllers.membership.resumeLastShoot()
  mediaStore.setDriveMounted(true)
  const take = await rig.waitUntilReady()
  assert.deepEqual(listClipSeconds(take), [4])
  assert.match(take.clips[0].fullFilePath, /^ssd\//)
  await assertPlayable(camera)
})

test('a clip stores the skew of its camera', async (context) => {
  const rig = await createRecordingRig(context, { host: { skewPpm: 20 }, cameras: [{ skewPpm: -30 }] })
  await rig.recordTake(120_000)
  const { skewPpm } = (await rig.waitUntilReady()).clips[0]
  assert.ok(Math.abs(skewPpm - 50) < 2, `skewPpm is ${skewPpm}`)
})

test('a call that takes only the microphone does not end the clip, and both phones show it', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context)
  await rig.startTake(2000)
  for (const expectedCodes of [['session/camera-microphone-interrupted'], []]) {
    camera.services.camera.setMicrophoneInterrupted(expectedCodes.length > 0)
    await time.advanceClock(2000)
    for (const device of [host, camera]) {
      assert.deepEqual(listAlertCodes(device), expectedCodes)
    }
  }
  await rig.stopTake()
  assert.equal((await rig.waitUntilReady()).clips.length, 1)
})
