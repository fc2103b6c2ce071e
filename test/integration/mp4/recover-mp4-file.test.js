import assert from 'node:assert/strict'
import { test } from 'node:test'

import { recoverMp4File } from '#core/foundation/mp4/recover-mp4-file.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'

import {
  encodeRecording, FRAGMENT_COUNT, FRAMES_PER_FRAGMENT, listFragmentEnds, listPackets, listTopLevelBoxes,
  moveIndexesAfterSamples, probeRecording, recoverBytes
} from './recording-files.js'

const PATH = 'recordings/clip.mp4'
const FRAGMENT_US = 1_001_000
const HEVC = '-c:v libx265 -preset ultrafast -x265-params log-level=none:bframes=0:open-gop=0:pools=none -tag:v hvc1'
const H264 = '-c:v libx264 -preset ultrafast'
const PRORES = `-c:v prores -profile:v 0 -min_frag_duration ${FRAGMENT_US}`
const FRAGMENTED = '-movflags frag_keyframe+skip_trailer'

const androidFile = encodeRecording(`${HEVC} ${FRAGMENTED}+empty_moov -f mp4`)
const hevcFile = encodeRecording(`${HEVC} ${FRAGMENTED} -f mp4`)
const iosFile = moveIndexesAfterSamples(hevcFile, ['moov', 'moof'])
const FILES = {
  'Android HEVC': androidFile,
  'iOS HEVC': iosFile,
  'iOS HEVC with each moof first': moveIndexesAfterSamples(hevcFile, ['moov']),
  'iOS ProRes': moveIndexesAfterSamples(encodeRecording(`${PRORES} ${FRAGMENTED} -f mov`), ['moov', 'moof']),
  proxy: encodeRecording(`${H264} ${FRAGMENTED}+empty_moov+default_base_moof -f mp4`)
}

for (const [name, file] of Object.entries(FILES)) {
  const { video: allPackets } = listPackets(file)
  const probesByKey = new Map()

  /** Runs ffprobe once for each length of `recoveredFile`, and once more if that length also occurs with zeros. */
  function assertPlayable (recoveredFile, frameCount, message) {
    const key = `${recoveredFile.length} ${recoveredFile.equals(file.subarray(0, recoveredFile.length))}`
    if (!probesByKey.has(key)) probesByKey.set(key, probeRecording(recoveredFile))
    const expectedProbe = { status: 0, errorOutput: '', frameCount, videoPackets: allPackets.slice(0, frameCount) }
    assert.deepEqual(probesByKey.get(key), expectedProbe, message)
  }

  test(`${name}: a file truncated at 100 seeded offsets keeps every whole fragment, and decodes`, async () => {
    const random = createSeededRandom(name)
    const fragmentEnds = listFragmentEnds(file)
    assert.equal(fragmentEnds.length, FRAGMENT_COUNT)

    for (let caseIndex = 0; caseIndex < 100; caseIndex++) {
      const truncationOffset = random.getInteger(0, file.length)
      const fragmentCount = fragmentEnds.filter((endOffset) => endOffset <= truncationOffset).length
      const { result, recoveredFile } = await recoverBytes(file.subarray(0, truncationOffset))
      if (fragmentCount === 0) {
        assert.deepEqual([result, recoveredFile.length], [null, truncationOffset])
        continue
      }
      const sizeBytes = recoveredFile.length
      assert.deepEqual(result, { durationUs: fragmentCount * FRAGMENT_US, width: 128, height: 72, sizeBytes })
      assert.ok(recoveredFile.equals(file.subarray(0, sizeBytes)))
      assertPlayable(recoveredFile, fragmentCount * FRAMES_PER_FRAGMENT, `truncationOffset ${truncationOffset}`)
    }
  })

  test(`${name}: a file that a power loss zeroed from 300 seeded offsets keeps its intact fragments`, async () => {
    const random = createSeededRandom(name)

    for (let caseIndex = 0; caseIndex < 300; caseIndex++) {
      const { offset, endOffset } = random.pickItem(listTopLevelBoxes(file))
      const zeroOffset = random.pickItem([
        random.getInteger(offset, endOffset), offset + random.getInteger(0, 8), endOffset - random.getInteger(4, 12)
      ])
      const zeroedFile = Buffer.from(file).fill(0, zeroOffset)
      const isIntact = (sizeBytes) => zeroedFile.subarray(0, sizeBytes).equals(file.subarray(0, sizeBytes))
      const fragmentCount = listFragmentEnds(file).filter(isIntact).length
      const { result, recoveredFile } = await recoverBytes(zeroedFile)
      if (fragmentCount === 0 && result === null) continue
      // Zeros in the metadata at the end of the first `moov` leave its fragment playable.
      const frameCount = Math.max(1, fragmentCount) * FRAMES_PER_FRAGMENT
      const message = `zeroOffset ${zeroOffset}`
      assert.equal(result.durationUs, frameCount / FRAMES_PER_FRAGMENT * FRAGMENT_US, message)
      assertPlayable(recoveredFile, frameCount, message)
      assert.deepEqual((await recoverBytes(recoveredFile)).result, result, message)
    }
  })
}

test('ffprobe reports errors in a truncated file that was not recovered', () => {
  assert.notEqual(probeRecording(androidFile.subarray(0, -3000)).errorOutput, '')
})

test('an open mdat, a zero-filled tail and a malformed index are removed', async () => {
  const tails = ['\0\0\0\0mdat unindexed samples', '\0'.repeat(5000), '\0\0\0\x10moof\0\0\0\x08traf']
  for (const tail of tails) {
    const { result, recoveredFile } = await recoverBytes(Buffer.concat([iosFile, Buffer.from(tail, 'latin1')]))
    assert.equal(result.durationUs, FRAGMENT_COUNT * FRAGMENT_US)
    assert.ok(recoveredFile.equals(iosFile))
  }
})

test('a finished file is left unchanged, and its size is reported as displayed', async () => {
  const file = encodeRecording(`${H264} -f mov`)
  const quarterTurnMatrix = [0, 0x10000, 0, -0x10000, 0]
  quarterTurnMatrix.forEach((value, index) => file.writeInt32BE(value, file.indexOf('tkhd') + 44 + 4 * index))
  const { result, recoveredFile } = await recoverBytes(file)
  assert.deepEqual(result, { durationUs: FRAGMENT_COUNT * FRAGMENT_US, width: 72, height: 128, sizeBytes: file.length })
  assert.ok(recoveredFile.equals(file))
})

test('a missing file and a file that is not an MP4 give null', async () => {
  assert.equal(await recoverMp4File({ mediaStore: createMemoryMediaStore(), path: PATH }), null)
  const { result, recoveredFile } = await recoverBytes(createSeededRandom('noise').getBytes(2000))
  assert.deepEqual([result, recoveredFile.length], [null, 2000])
})

/** Returns a store with one file of `sizeBytes` that is zero outside `chunks`, and that counts the bytes read. */
function createSparseStore ({ chunks, sizeBytes }) {
  const store = {
    readByteCount: 0,
    getSizeBytes: async () => sizeBytes,
    async truncate (path, newSizeBytes) { sizeBytes = newSizeBytes },
    async flush () {},
    async readRange (path, offset, length) {
      const range = Buffer.alloc(Math.min(length, sizeBytes - offset))
      const chunk = chunks.findLast((other) => other.offset <= offset)
      chunk.bytes.subarray(offset - chunk.offset).copy(range)
      store.readByteCount += range.length
      return range
    }
  }
  return store
}

test('a file that crosses 2^32 bytes is recovered without reading its samples', async () => {
  const file = FILES.proxy
  const firstMdat = listTopLevelBoxes(file).find(({ type }) => type === 'mdat')
  const largeHeader = Buffer.from('000000016d6461740000000200000000', 'hex')
  const remainder = { offset: firstMdat.offset + 2 ** 33, bytes: file.subarray(firstMdat.endOffset, -1) }
  const mediaStore = createSparseStore({
    chunks: [{ offset: 0, bytes: Buffer.concat([file.subarray(0, firstMdat.offset), largeHeader]) }, remainder],
    sizeBytes: remainder.offset + remainder.bytes.length
  })
  const { durationUs } = await recoverMp4File({ mediaStore, path: PATH })
  assert.equal(durationUs, (FRAGMENT_COUNT - 1) * FRAGMENT_US)
  const lastMoof = listTopLevelBoxes(file).at(-2)
  assert.equal(await mediaStore.getSizeBytes(), remainder.offset + lastMoof.offset - firstMdat.endOffset)
  assert.ok(mediaStore.readByteCount < 100_000)
})

test('a zeroed box is removed with any length of zeros after it, but not if data follows them', async () => {
  const lastMoof = listTopLevelBoxes(androidFile).at(-2)
  const head = { offset: 0, bytes: androidFile.subarray(0, lastMoof.offset + 60) }
  const laterData = { offset: 5e8, bytes: Buffer.alloc(2e6, 1) }
  for (const [chunks, expectedBytes] of [[[head], lastMoof.offset], [[head, laterData], 1e9]]) {
    const mediaStore = createSparseStore({ chunks, sizeBytes: 1e9 })
    assert.equal((await recoverMp4File({ mediaStore, path: PATH })).sizeBytes, expectedBytes)
  }
})

test('damage far from the end removes nothing', async () => {
  const mediaStore = createSparseStore({ chunks: [{ offset: 0, bytes: androidFile }], sizeBytes: 1e9 })
  const { durationUs } = await recoverMp4File({ mediaStore, path: PATH })
  assert.deepEqual([durationUs, await mediaStore.getSizeBytes()], [FRAGMENT_COUNT * FRAGMENT_US, 1e9])
})
