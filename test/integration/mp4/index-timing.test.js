import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { encodeRecording, FRAGMENT_COUNT, listPackets } from '#test/integration/mp4/recording-files.js'
import { createTranscoderRig, encodeFragmentedFile } from '#test/integration/transcoder/transcoder-rig.js'

const path = 'takes/proxy.mp4'
const FILE = encodeFragmentedFile('+default_base_moof')
const FRAME_TICKS = 1001
const [VIDEO_TRACK_INDEX, AUDIO_TRACK_INDEX] = [0, 1]

/** Each shift moves one track's `tfdt` by `ticks`, from the fragment at `fragmentIndex` on. */
function shiftFragments (file, shifts) {
  const output = Buffer.from(file)
  const fieldOffsets = [...file.toString('latin1').matchAll(/tfdt/g)].map(({ index }) => index + 8)
  for (const { trackIndex, fragmentIndex, ticks } of shifts) {
    for (const offset of fieldOffsets.filter((_, index) => index % 2 === trackIndex).slice(fragmentIndex)) {
      output.writeBigUInt64BE(output.readBigUInt64BE(offset) + BigInt(ticks), offset)
    }
  }
  return output
}

async function assertTimesKept ({ mediaStore, transcoder }, file, message) {
  await mediaStore.put(path, file)
  const expectedPackets = listPackets(file)
  const expectedVideo = await transcoder.probeMedia(path)
  await transcoder.remuxProxy({ path, sizeBytes: file.length })
  assert.equal(expectedPackets.video.length, 150)
  assert.deepEqual(listPackets(await mediaStore.get(path)), expectedPackets, message)
  assert.deepEqual(await transcoder.probeMedia(path), expectedVideo, message)
  return expectedPackets
}

test('the index keeps a three-frame gap, and audio that starts 44 ms late', async (context) => {
  const { video, audio } = await assertTimesKept(await createTranscoderRig(context), shiftFragments(FILE, [
    { trackIndex: VIDEO_TRACK_INDEX, fragmentIndex: 2, ticks: 3 * FRAME_TICKS },
    { trackIndex: AUDIO_TRACK_INDEX, fragmentIndex: 0, ticks: 2112 }
  ]))
  assert.deepEqual([video[60], audio[0]].map(parseFloat), [2.1021, 0.044])
})

test('the index keeps every time under 12 seeded sets of gaps, overlaps and late starts', async (context) => {
  const rig = await createTranscoderRig(context)
  const random = createSeededRandom('tfdt')
  for (let caseIndex = 0; caseIndex < 12; caseIndex++) {
    const shifts = Array.from({ length: random.getInteger(1, 4) }, () => {
      const fragmentIndex = random.getInteger(0, FRAGMENT_COUNT - 1)
      const isOverlap = fragmentIndex > 0 && random.getBoolean(0.3)
      const ticks = isOverlap ? -random.getInteger(1, 200) : random.getInteger(1, 40_000)
      return { trackIndex: random.getInteger(0, 1), fragmentIndex, ticks }
    })
    await assertTimesKept(rig, shiftFragments(FILE, shifts), JSON.stringify(shifts))
  }
})

test('the index keeps the times of B-frames, and an edit list that skips audio priming', async (context) => {
  const options = '-c:v libx264 -preset veryfast -bf 2 -af anull -movflags frag_keyframe+delay_moov+skip_trailer -f mp4'
  await assertTimesKept(await createTranscoderRig(context), encodeRecording(options))
})
