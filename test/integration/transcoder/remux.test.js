import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getBoxView, listBoxes } from '#core/foundation/mp4/boxes.js'
import { createSampleTable } from '#core/foundation/mp4/sample-table.js'
import { encodeRecording } from '#test/integration/mp4/recording-files.js'

import { createTranscoderRig, encodeFragmentedFile } from './transcoder-rig.js'

const sourcePath = 'takes/proxy.mp4'
const VIDEO = { durationUs: 5_005_000, width: 128, height: 72 }
const FILE = encodeFragmentedFile()
const LAYOUTS = {
  'absolute offsets, as on Android': FILE,
  'offsets from the moof, as on iOS': encodeFragmentedFile('+default_base_moof'),
  'implicit offsets': encodeFragmentedFile('+omit_tfhd_offset'),
  'a moof for each track': encodeFragmentedFile('+separate_moof')
}

const throwKillError = () => { throw new Error('the process was killed') }
const isKeyFrame = ({ flags }) => flags.startsWith('K')

for (const [name, file] of Object.entries(LAYOUTS)) {
  test(`a proxy with ${name} is remuxed to an indexed file with the same frames`, async (context) => {
    const { transcoder, mediaStore, runFfprobe, hashFrames } = await createTranscoderRig(context)
    await mediaStore.put(sourcePath, file)
    const expectedHashes = hashFrames(sourcePath)
    await transcoder.remuxProxy({ path: sourcePath, sizeBytes: file.length })

    assert.equal(hashFrames(sourcePath), expectedHashes)
    assert.deepEqual(listBoxes(await mediaStore.get(sourcePath)).map(({ type }) => type), ['ftyp', 'mdat', 'moov'])
    assert.deepEqual(await transcoder.probeMedia(sourcePath), VIDEO)
    const { packets } = runFfprobe('-fflags noparse -select_streams v -read_intervals 3.5% -show_packets', sourcePath)
    assert.deepEqual(packets.filter(isKeyFrame).map((packet) => Number(packet.pts_time)), [3.003, 4.004])
    assert.equal(packets.length, 60)
  })
}

test('a chunk beyond 4 GB keeps its offset', () => {
  const table = createSampleTable()
  table.addRun({ dataOffset: 5e9, samples: [{ durationTicks: 1, sizeBytes: 9, isSync: true }] })
  assert.equal(getBoxView(Buffer.concat(table.listTableParts()), 'co64').getBigUint64(8), 5_000_000_000n)
})

test('a missing, cut, foreign or unfragmented proxy is a damaged source', async (context) => {
  const { transcoder, mediaStore } = await createTranscoderRig(context)
  const lastMdatOffset = FILE.lastIndexOf('mdat') - 4
  const hugeRun = Buffer.from(FILE)
  hugeRun.writeUInt32BE(2 ** 32 - 1, FILE.indexOf('trun') + 8)
  const unfragmented = encodeRecording('-c:v libx264 -preset ultrafast -f mp4')
  for (const file of [
    null, FILE.subarray(0, -1), FILE.subarray(0, lastMdatOffset), Buffer.from('text'), hugeRun, unfragmented
  ]) {
    if (file) await mediaStore.put(sourcePath, file)
    const expected = { code: 'transcoder/damaged-source', params: { path: sourcePath } }
    await assert.rejects(transcoder.remuxProxy({ path: sourcePath, sizeBytes: file?.length ?? 1 }), expected)
  }
})

const INTERRUPTIONS = {
  'a full disk': ({ volume }) => { volume.freeBytes = 0 },
  'a kill while the index is appended': ({ mediaStore }, context) => {
    const { append } = mediaStore
    context.mock.method(mediaStore, 'append', (path, bytes) =>
      append(path, bytes.subarray(0, 100)).then(throwKillError))
    context.mock.method(mediaStore, 'truncate', throwKillError)
  },
  'a kill between its two writes': (rig, context) =>
    context.mock.method(rig.transcoderModule, 'overwriteBytes', throwKillError)
}

for (const [name, interruptRemux] of Object.entries(INTERRUPTIONS)) {
  test(`a remux can be repeated after ${name}, and after it has succeeded`, async (context) => {
    const rig = await createTranscoderRig(context)
    const remuxProxy = () => rig.transcoder.remuxProxy({ path: sourcePath, sizeBytes: FILE.length })
    const { freeBytes } = rig.volume
    await rig.mediaStore.put(sourcePath, FILE)
    await remuxProxy()
    const expectedBytes = await rig.mediaStore.get(sourcePath)
    await rig.mediaStore.put(sourcePath, FILE)
    interruptRemux(rig, context)
    await assert.rejects(remuxProxy(), { code: rig.volume.freeBytes === 0 ? 'storage/full' : 'transcoder/failed' })
    context.mock.restoreAll()
    rig.volume.freeBytes = freeBytes

    await remuxProxy()
    await remuxProxy()

    assert.deepEqual(await rig.mediaStore.get(sourcePath), expectedBytes)
  })
}
