import assert from 'node:assert/strict'
import { test } from 'node:test'

import { compressChunk } from '#core/editing/playback/time-compression.js'

const TONE = Float32Array.from({ length: 48_000 }, (_, index) => Math.sin(2 * Math.PI * 440 * index / 48_000))

function renderChunks (boundaries) {
  const output = new Float32Array(30_000)
  boundaries.slice(1).forEach((endSample, index) => {
    const chunk = { outputStartSample: boundaries[index], channels: [TONE.slice(boundaries[index], endSample)] }
    const { outputStartSample, channels } = compressChunk(chunk, 2)
    channels[0].forEach((sample, offset) => { output[outputStartSample + offset] += sample })
  })
  return output
}

test('at 2x a tone is half as long, keeps its pitch and does not click', () => {
  const output = renderChunks([0, 48_000])
  assert.ok(Math.abs(output.findLastIndex(Boolean) - 24_000) < 1000)
  const samples = output.subarray(0, 24_000)
  const frequencyHz = 2 * samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0).length
  assert.ok(Math.abs(frequencyHz - 440) < 20, `frequencyHz ${frequencyHz}`)
  assert.ok(samples.every((sample, index) => Math.abs(sample - (samples[index - 1] ?? 0)) < 0.07))
})

test('the result does not depend on where chunks end', () => {
  const expectedOutput = renderChunks([0, 48_000])
  const output = renderChunks([0, 1500, 2900, 31_007, 48_000])
  assert.ok(output.every((sample, index) => Math.abs(sample - expectedOutput[index]) < 1e-6))
})
