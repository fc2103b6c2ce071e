import assert from 'node:assert/strict'
import { test } from 'node:test'

import { listBoxes } from '#core/foundation/mp4/boxes.js'
import { createMp4Indexer } from '#core/foundation/mp4/mp4-indexer.js'
import { recoverMp4File } from '#core/foundation/mp4/recover-mp4-file.js'
import { listFragmentEnds } from '#test/integration/mp4/recording-files.js'

import { createTranscoderRig, encodeFragmentedFile } from './transcoder-rig.js'

const path = 'recordings/clip.mp4'
const FILE = encodeFragmentedFile()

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

    assert.deepEqual(listBoxes(bytes).map(({ type }) => type), ['ftyp', 'mdat', 'moov'])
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
