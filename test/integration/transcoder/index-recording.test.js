import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { listBoxes } from '#core/foundation/mp4/boxes.js'
import { createMp4Indexer } from '#core/foundation/mp4/mp4-indexer.js'
import { recoverMp4File } from '#core/foundation/mp4/recover-mp4-file.js'
import { addRecordingIndexes } from '#platform/camera/indexed-recordings.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'
import { listFragmentEnds } from '#test/integration/mp4/recording-files.js'

import { createTranscoderRig, encodeFragmentedFile } from './transcoder-rig.js'

const path = 'recordings/clip.mp4'
const FILE = encodeFragmentedFile()
const VIDEO = { durationUs: 5_005_000, width: 128, height: 72 }

const listBoxTypes = (bytes) => listBoxes(bytes).map(({ type }) => type)

async function putWithIndex (mediaStore, indexByteCount) {
  await mediaStore.put(path, FILE)
  const { moovBytes } = await createMp4Indexer({ mediaStore, path }).buildIndex()
  await mediaStore.append(path, moovBytes.subarray(0, indexByteCount))
}

const KILL_POINTS = {
  'inside a fragment': (mediaStore) => mediaStore.put(path, FILE.subarray(0, listFragmentEnds(FILE)[3] - 100)),
  'before its index': (mediaStore) => mediaStore.put(path, FILE),
  'inside its index': (mediaStore) => putWithIndex(mediaStore, 100),
  'between the two writes of its index': (mediaStore) => putWithIndex(mediaStore, Infinity)
}

for (const [name, putFile] of Object.entries(KILL_POINTS)) {
  test(`an Android recording that was killed ${name} gets one index of all its recovered frames`, async (context) => {
    const { mediaStore, transcoder, hashFrames, runFfprobe, logger } = await createTranscoderRig(context, 'android')
    await putFile(mediaStore)
    const { durationUs } = await recoverMp4File({ mediaStore, path })
    const expectedHashes = hashFrames(path)
    await transcoder.indexRecording(path)
    const bytes = await mediaStore.get(path)

    assert.deepEqual(listBoxTypes(bytes), ['ftyp', 'mdat', 'moov'])
    assert.equal(
      Number(runFfprobe('-show_streams', path).streams[0].nb_frames), Math.round(durationUs * 30 / 1_001_000)
    )
    assert.equal(hashFrames(path), expectedHashes)
    await transcoder.indexRecording(path)
    assert.deepEqual([await mediaStore.get(path), logger.warnings], [bytes, []])
  })
}

test('a recovered recording is unchanged on iOS, and on Android if its index does not fit', async (context) => {
  for (const [platform, expectedCode] of [['ios', undefined], ['android', 'storage/full']]) {
    const { mediaStore, transcoder, volume } = await createTranscoderRig(context, platform)
    await mediaStore.put(path, FILE)
    volume.freeBytes = 0
    assert.equal(await transcoder.indexRecording(path).catch(({ code }) => code), expectedCode)
    assert.ok(FILE.equals(await mediaStore.get(path)))
  }
})

/** Records FILE with one scan in the middle of its fourth fragment. Returns the rig and the stop. */
async function startIndexedRecording (context) {
  const rig = await createTranscoderRig(context)
  const time = createVirtualTime()
  const service = {
    onEvent: createEmitter().subscribe, startRecording: async () => ({}), stopRecording: async () => VIDEO
  }
  const camera = addRecordingIndexes({ ...rig, camera: service, clock: time.createClock() })
  const splitOffset = listFragmentEnds(FILE)[3] - 100
  await camera.startRecording({ path })
  await rig.mediaStore.append(path, FILE.subarray(0, splitOffset))
  context.mock.method(rig.mediaStore, 'getSizeBytes', async () => splitOffset, { times: 1 })
  const { mock: reads } = context.mock.method(rig.mediaStore, 'readRange')
  await time.advanceClock(5000)
  assert.ok(reads.callCount() > 0)
  await rig.mediaStore.append(path, FILE.subarray(splitOffset))
  return {
    ...rig, expectedHashes: rig.hashFrames(path), stopRecording: () => camera.stopRecording({ stopAtUs: 0 })
  }
}

test('a recording that was scanned as it grew is indexed at its stop', async (context) => {
  const rig = await startIndexedRecording(context)
  assert.equal(await rig.stopRecording(), VIDEO)
  assert.deepEqual(listBoxTypes(await rig.mediaStore.get(path)), ['ftyp', 'mdat', 'moov'])
  assert.equal(rig.hashFrames(path), rig.expectedHashes)
  assert.deepEqual(rig.logger.warnings, [])
})

test('a recording whose index does not fit stops normally and is unchanged', async (context) => {
  const { mediaStore, stopRecording, logger } = await startIndexedRecording(context)
  const { append } = mediaStore
  context.mock.method(mediaStore, 'append', async (path, bytes) => {
    await append(path, bytes.subarray(0, 100))
    throw new AppError('storage/full', 'ENOSPC')
  })
  assert.equal(await stopRecording(), VIDEO)
  assert.ok(FILE.equals(await mediaStore.get(path)))
  assert.equal(logger.warnings.length, 1)
})

test('a recording whose indexing ends between its two writes still plays and recovers whole', async (context) => {
  const { mediaStore, transcoderModule, ...rig } = await startIndexedRecording(context)
  transcoderModule.overwriteBytes = () => Promise.reject(new Error('the drive was removed'))
  await rig.stopRecording()
  assert.equal((await recoverMp4File({ mediaStore, path })).durationUs, VIDEO.durationUs)
  assert.equal(rig.hashFrames(path), rig.expectedHashes)
})
