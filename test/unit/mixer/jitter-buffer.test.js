import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createJitterBuffer } from '#core/realtime/mixer/jitter-buffer.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'

const SAMPLES_PER_MS = 16
const CHUNK_MS = 25
const PCM_BYTES = new Uint8Array(2 * SAMPLES_PER_MS * CHUNK_MS)

/** Returns each chunk's time from capture to playout, or null for a dropped one. */
function measureDelays ({ durationMs, skewPpm = 0, getTransitMs = () => 2, getClockStepMs = () => 0 }) {
  const delaysMs = Array(durationMs / CHUNK_MS).fill(null)
  let arrivalMs = 0
  let chunkIndex = 0
  const getCaptureMs = () => chunkIndex * CHUNK_MS / (1 + skewPpm / 1e6)
  const jitterBuffer = createJitterBuffer({
    output: {
      getPositionSample: () => Math.ceil(arrivalMs * SAMPLES_PER_MS),
      playBlock: ({ samples, startSample }) => {
        delaysMs[chunkIndex] = (startSample + samples.length) / SAMPLES_PER_MS - CHUNK_MS - getCaptureMs()
      }
    }
  })
  for (; chunkIndex < delaysMs.length; chunkIndex++) {
    arrivalMs = Math.max(arrivalMs, getCaptureMs() + CHUNK_MS + getTransitMs(getCaptureMs()))
    const capturedAtUs = (chunkIndex * CHUNK_MS + getClockStepMs(getCaptureMs())) * 1000
    jitterBuffer.addChunk({ sequence: chunkIndex, capturedAtUs, pcmBytes: PCM_BYTES })
  }
  return delaysMs
}

function assertDelays (delaysMs, minimumMs, maximumMs) {
  const index = delaysMs.findIndex((delayMs) => delayMs === null || delayMs < minimumMs || delayMs > maximumMs)
  assert.equal(index, -1, `chunk ${index} has delayMs ${delaysMs[index]}`)
}

for (const skewPpm of [-200, 200]) {
  test(`the delay is steady and nothing is dropped over an hour at ${skewPpm} ppm`, () => {
    const random = createSeededRandom(skewPpm)
    const delaysMs = measureDelays({ durationMs: 3_600_000, skewPpm, getTransitMs: () => random.getNumber(2, 40) })
    assertDelays(delaysMs.slice(400), 93, 103)
  })
}

test('one stall drops its late chunks and leaves the delay as it was', () => {
  const delaysMs = measureDelays({ durationMs: 20_000, getTransitMs: (captureMs) => captureMs === 5000 ? 500 : 2 })
  assert.equal(delaysMs.filter((delayMs) => delayMs === null).length, 18)
  assertDelays(delaysMs.filter(Boolean), 96, 98)
})

test('recurring stalls lengthen the delay, which shrinks again after them', () => {
  const getTransitMs = (captureMs) => captureMs < 20_000 && captureMs % 500 === 250 ? 120 : 2
  const delaysMs = measureDelays({ durationMs: 40_000, getTransitMs })
  assertDelays(delaysMs.slice(4000 / CHUNK_MS, 20_000 / CHUNK_MS), 159, 161)
  assertDelays(delaysMs.slice(30_000 / CHUNK_MS), 96, 98)
})

for (const stepMs of [-1e7, 1e7]) {
  test(`audio continues when the camera's clock steps by ${stepMs} ms`, () => {
    assertDelays(
      measureDelays({ durationMs: 10_000, getClockStepMs: (captureMs) => captureMs > 5000 ? stepMs : 0 }), 96, 98
    )
  })
}

test('an output whose clock has stopped is given less than half a second', () => {
  let sampleCount = 0
  const playBlock = ({ samples }) => { sampleCount += samples.length }
  const jitterBuffer = createJitterBuffer({ output: { getPositionSample: () => 0, playBlock } })
  for (let sequence = 0; sequence < 1000; sequence++) {
    jitterBuffer.addChunk({ sequence, capturedAtUs: sequence * CHUNK_MS * 1000, pcmBytes: PCM_BYTES })
  }
  assert.ok(sampleCount < 500 * SAMPLES_PER_MS, `sampleCount ${sampleCount}`)
})

test('blocks add up to the original samples for any chunk sizes and byte alignment', () => {
  const chunksArbitrary = fc.array(fc.int16Array({ minLength: 64, maxLength: 800, size: 'max' }), { minLength: 2 })
  fc.assert(fc.property(chunksArbitrary, (chunks) => {
    const timeline = new Float32Array(20_000)
    const expectedSamples = []
    let firstSample = null
    const jitterBuffer = createJitterBuffer({
      output: {
        getPositionSample: () => expectedSamples.length,
        playBlock ({ samples, startSample }) {
          firstSample ??= startSample
          samples.forEach((sample, index) => { timeline[startSample - firstSample + index] += sample })
        }
      }
    })
    chunks.forEach((samples, sequence) => {
      const pcmBytes = Uint8Array.of(0, ...new Uint8Array(samples.buffer)).subarray(1)
      jitterBuffer.addChunk({ sequence, capturedAtUs: expectedSamples.length * 1000 / SAMPLES_PER_MS, pcmBytes })
      expectedSamples.push(...samples)
    })
    assert.ok(expectedSamples.slice(32, -32).every((sample, index) => Math.abs(sample - timeline[index + 32]) < 0.01))
  }), { seed: 1, numRuns: 20 })
})
