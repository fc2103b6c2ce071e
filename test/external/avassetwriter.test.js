// Files that AVAssetWriter wrote. Their samples are zeroed, so ffprobe compares packets and decodes nothing.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { gunzipSync } from 'node:zlib'

import { listBoxes } from '#core/foundation/mp4/boxes.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { listPackets, recoverBytes } from '#test/integration/mp4/recording-files.js'

import { resolveExternalPath } from './external-data.js'

// The video track's duration, according to ffprobe.
const DURATIONS_US = { 'clean-flat-8s': 8_116_667, 'helper-killed-9s-main': 9_000_000, 'writer-died-1s-no-moof': 1e6 }

const listIndexRanges = (file) => listBoxes(file)
  .filter(({ type }) => type === 'moov' || type === 'moof')
  .map(({ body }) => [0, body.length].map((length) => body.byteOffset - file.byteOffset + length))

for (const [name, expectedDurationUs] of Object.entries(DURATIONS_US)) {
  const file = gunzipSync(readFileSync(resolveExternalPath('avassetwriter', `${name}.mp4.gz`)))
  const expectedPackets = listPackets(file)

  test(`${name} is recovered with every packet at its time`, async () => {
    const { result, recoveredFile } = await recoverBytes(file)
    assert.equal(result.durationUs, expectedDurationUs)
    assert.ok(expectedPackets.video.length > 0 && expectedPackets.audio.length > 0)
    assert.deepEqual(listPackets(recoveredFile), { ...expectedPackets, errorOutput: '' })
  })

  test(`${name} keeps exactly the whole fragments before a cut or a zeroed tail`, async () => {
    const random = createSeededRandom(name)
    let previousDurationUs
    for (const [startOffset, endOffset] of listIndexRanges(file)) {
      const offset = random.getInteger(startOffset, endOffset - 8)
      for (const damagedFile of [file.subarray(0, offset), Buffer.from(file).fill(0, offset)]) {
        assert.equal((await recoverBytes(damagedFile)).result?.durationUs, previousDurationUs, `offset ${offset}`)
      }
      const { result: { durationUs }, recoveredFile } = await recoverBytes(Buffer.from(file).fill(0, endOffset))
      const { video, audio, errorOutput } = listPackets(recoveredFile)
      assert.ok(durationUs > (previousDurationUs ?? 0))
      assert.deepEqual(video, expectedPackets.video.slice(0, video.length))
      assert.deepEqual([audio, errorOutput], [expectedPackets.audio.slice(0, audio.length), ''])
      assert.ok(Math.abs(Math.max(...video.map(parseFloat)) - durationUs / 1e6) < 0.1)
      previousDurationUs = durationUs
    }
  })
}
