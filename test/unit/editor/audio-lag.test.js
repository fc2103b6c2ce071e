import assert from 'node:assert/strict'
import { test } from 'node:test'

import { estimateAudioLag } from '#core/editing/audio-alignment/estimate-audio-lag.js'
import { createTimeSlicer } from '#core/foundation/common/time-slicer.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import {
  addReverberation, generateMusic, generateNoise, generateSpeech, mixAudio, scaleSamples
} from '#test/support/generated-audio.js'

const SEED_COUNT = 4
const SAMPLE_RATES_HZ = [48_000, 16_000, 44_100, 8000]
const GENERATORS = { speech: generateSpeech, music: generateMusic, noise: generateNoise }

const generateHum = ({ seconds, sampleRateHz }, amplitude) =>
  new Float32Array(seconds * sampleRateHz).map((_, index) =>
    amplitude * Math.sin(2 * Math.PI * 100 * index / sampleRateHz))

async function assertLag (options, expectedLagMs) {
  const result = await estimateAudioLag(options)
  assert.ok(Math.abs(result?.lagMs - expectedLagMs) <= 1, `lagMs ${result?.lagMs} is not ${expectedLagMs}`)
}

for (const [name, generateAudio] of Object.entries(GENERATORS)) {
  for (let seed = 0; seed < SEED_COUNT; seed++) {
    const sampleRateHz = SAMPLE_RATES_HZ[seed % SAMPLE_RATES_HZ.length]
    const options = { seconds: 6, rmsDb: -30, sampleRateHz }

    test(`${name} ${seed} is found through reverberation, hum, equal noise and inverted polarity`, async () => {
      const source = generateAudio({ ...options, seed })
      const hum = generateHum(options, 0.05)
      // Held notes leave only their onsets to find, so music needs direct sound that is as strong as the reverberation.
      const reverberantAudio = mixAudio(addReverberation(source, { seed, sampleRateHz }), name === 'music'
        ? source
        : [])
      const room = mixAudio(reverberantAudio, generateNoise({ ...options, seed: `room ${seed}` }), hum)
      const offset = createSeededRandom(seed).getInteger(0, 2 * sampleRateHz)
      await assertLag({
        referenceSamples: mixAudio(source, generateNoise({ ...options, seed: `near ${seed}`, rmsDb: -50 }), hum),
        samples: scaleSamples(room.subarray(offset, offset + 4 * sampleRateHz), -0.1),
        sampleRateHz
      }, 1000 * offset / sampleRateHz)
    })

    test(`${name} ${seed} is not found in other ${name}`, async () => {
      const [referenceSamples, samples] = [seed, `other ${seed}`].map((seed) => generateAudio({ ...options, seed }))
      for (const seconds of [0.5, 4]) {
        const excerpt = samples.subarray(0, seconds * sampleRateHz)
        assert.equal(await estimateAudioLag({ referenceSamples, samples: excerpt, sampleRateHz }), null, `${seconds} s`)
      }
    })
  }
}

test('either recording may start first, be the longer one, or overlap the other only in part', async () => {
  const sampleRateHz = 8000
  const source = generateSpeech({ seed: 1, seconds: 60, rmsDb: -30, sampleRateHz })
  const sliceSource = (range) => source.subarray(...range.map((seconds) => seconds * sampleRateHz))
  for (const [referenceRange, range] of [
    [[2, 8], [0.5, 6]], [[20, 22], [0, 60]], [[28, 60], [0, 32]], [[0, 1], [0, 1]]
  ]) {
    const options = { referenceSamples: sliceSource(referenceRange), samples: sliceSource(range), sampleRateHz }
    await assertLag(options, 1000 * (range[0] - referenceRange[0]))
  }
})

test('silence, too few samples, a steady tone and a loop have no lag', async () => {
  const sampleRateHz = 8000
  const speech = generateSpeech({ seed: 1, seconds: 2, rmsDb: -30, sampleRateHz })
  const silence = new Float32Array(speech.length)
  const tone = generateHum({ seconds: 4, sampleRateHz }, 0.5)
  for (const [index, [referenceSamples, samples]] of [
    [speech, silence], [silence, speech], [silence, silence], [speech, speech.subarray(0, 0)],
    [speech, speech.subarray(0, 99)],
    [tone, tone], [tone, tone.subarray(1234, 9000)], [Float32Array.of(...speech, ...speech), speech]
  ].entries()) {
    assert.equal(await estimateAudioLag({ referenceSamples, samples, sampleRateHz }), null, `case ${index}`)
  }
  await assert.rejects(estimateAudioLag({ referenceSamples: speech, samples: speech }), /sampleRateHz undefined/)
})

test('the estimate yields to the event loop, and stops when aborted', async () => {
  const samples = generateSpeech({ seed: 1, seconds: 2, rmsDb: -30 })
  const abortController = new AbortController()
  let nowUs = 0
  let timeoutCount = 0
  const clock = {
    getMonotonicUs: () => (nowUs += 1000),
    scheduleTimeout (callback) {
      if (++timeoutCount === 10) abortController.abort()
      setImmediate(callback)
    }
  }
  const yieldThread = createTimeSlicer({ clock, signal: abortController.signal })
  await assert.rejects(
    estimateAudioLag({ referenceSamples: samples, samples, sampleRateHz: 48_000, yieldThread }), {
      code: 'transcoder/cancelled'
    })
})
