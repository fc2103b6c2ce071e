import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectRepairProblem } from '#core/capture/recordings/recordings-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { listBoxes } from '#core/foundation/mp4/boxes.js'
import { listPackets } from '#test/integration/mp4/recording-files.js'
import { createTranscoderRig, encodeFragmentedFile } from '#test/integration/transcoder/transcoder-rig.js'
import { createRecordingRig, createSoloRig, listRecordings } from '#test/support/recording-rig.js'

const getProblemCode = (device) => device.select(selectRepairProblem, listRecordings(device)[0].id)?.code

for (const failureMs of [4000, 60_000]) {
  test(`a clip whose disk fails for ${failureMs} ms at its end shows why, and is then repaired`, async (context) => {
    const { camera, time, ...rig } = await createRecordingRig(context)
    const { mediaStore } = camera.services
    await rig.startTake(5300)
    await mediaStore.append(listRecordings(camera)[0].path, Buffer.from('\0\0\x10\0moof'))
    mediaStore.setWriteFailing(true)
    await rig.stopTake()
    await time.advanceClock(failureMs)
    assert.deepEqual([listRecordings(camera)[0].status, getProblemCode(camera)], [
      'unrecovered', 'storage/write-failed'
    ])
    assert.equal(camera.listShownNoticeCodes().includes('recordings/repair-failed'), failureMs > 7000)

    mediaStore.setWriteFailing(false)
    const { clips } = await rig.waitUntilReady()
    assert.deepEqual(
      [clips.map(({ durationMs }) => Math.round(durationMs / 1000)), getProblemCode(camera)], [[5], undefined]
    )
  })
}

test('a clip whose last bytes a power loss zeroed reaches its take with the earlier fragments', async (context) => {
  const { camera, ...rig } = await createRecordingRig(context)
  await rig.startTake(5300)
  camera.killApp()
  await camera.services.mediaStore.zeroFileTail(listRecordings(camera)[0].path, 4096)
  await rig.stopTake()
  await camera.startApp()
  assert.equal(Math.round((await rig.waitUntilReady()).clips[0].durationMs / 1000), 3)
})

test('a failed index write delays the gallery copy by seconds, and is retried until it succeeds', async (context) => {
  for (const [failureMs, expectedStatus, expectedCopyCount] of [[4000, 'unrecovered', 0], [60_000, 'complete', 1]]) {
    const indexedPaths = new Set()
    let isFailing = true
    async function indexRecording (path) {
      if (isFailing) throw new AppError('storage/write-failed', `path ${path} is on a failing disk`)
      indexedPaths.add(path)
    }
    const { device, time, recordTake } = await createSoloRig(context, { transcoderOptions: { indexRecording } })
    const { path } = await recordTake(3000)
    const describeState = () =>
      [listRecordings(device)[0].status, device.services.photoLibrary.files.length, getProblemCode(device)]
    await time.advanceClock(failureMs)
    assert.deepEqual(describeState(), [expectedStatus, expectedCopyCount, 'storage/write-failed'])
    isFailing = false
    await time.advanceClock(11_000)
    assert.deepEqual([describeState(), [...indexedPaths]], [['complete', 1, undefined], [path]])
  }
})

test('a complete Android recording without an index gets one at the next launch', async (context) => {
  const android = await createTranscoderRig(context, 'android')
  const transcoderOptions = {}
  const { device, time, recordTake } = await createSoloRig(context, { transcoderOptions })
  const { mediaStore } = device.services
  const { path } = await recordTake(2000)
  const file = encodeFragmentedFile()
  await mediaStore.put(path, file)
  async function indexOnAndroid (indexedPath) {
    await android.mediaStore.put(indexedPath, await mediaStore.get(indexedPath))
    await android.transcoder.indexRecording(indexedPath)
    await mediaStore.put(indexedPath, await android.mediaStore.get(indexedPath))
  }
  let indexing
  transcoderOptions.indexRecording = (indexedPath) => (indexing = indexOnAndroid(indexedPath))
  await device.restartApp()
  await time.advanceUntil(() => indexing !== undefined)
  await indexing
  await time.advanceClock(100)

  const bytes = await mediaStore.get(path)
  assert.deepEqual(listBoxes(bytes).map(({ type }) => type), ['ftyp', 'mdat', 'moov'])
  assert.deepEqual([listPackets(bytes), listRecordings(device)[0].sizeBytes], [listPackets(file), bytes.length])
})
