import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createUtteranceDetector } from '#core/realtime/voice/utterance-detector.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'

const SAMPLES_PER_MS = 16

/** `toneRangesMs` are `[startMs, endMs]`. Returns `{ spokenAtMs, durationMs }` for each utterance. */
function detectUtterances ({
  toneRangesMs, amplitude = 8000, noise = 0, hum = 0, chunkMs = 25, isChunkLost = () => false
}) {
  const random = createSeededRandom('noise')
  const utterances = []
  const detector = createUtteranceDetector({
    onUtterance: ({ pcmBytes, spokenAtUs }) =>
      utterances.push({ spokenAtMs: spokenAtUs / 1000, durationMs: pcmBytes.length / 2 / SAMPLES_PER_MS })
  })
  for (let startMs = 0; startMs < 6000; startMs += chunkMs) {
    const samples = Int16Array.from({ length: chunkMs * SAMPLES_PER_MS }, (_, index) => {
      const timeMs = startMs + index / SAMPLES_PER_MS
      const isAudible = toneRangesMs.some(([fromMs, toMs]) => timeMs >= fromMs && timeMs < toMs)
      return isAudible * amplitude * Math.sin(timeMs * 8) + noise * random.getNumber(-0.5, 0.5) +
        hum * Math.sin(timeMs * Math.PI / 10)
    })
    if (!isChunkLost(startMs)) {
      detector.addChunk({ pcmBytes: new Uint8Array(samples.buffer), capturedAtUs: startMs * 1000 })
    }
  }
  return utterances
}

test('an isolated word is found once, with both pauses, at any gain and chunk size, over noise and hum', () => {
  const arbitraries = [[700, 3000], [150, 950], [100, 12_000], [10, 100]].map(([min, max]) => fc.integer({ min, max }))
  fc.assert(fc.property(...arbitraries, (startMs, wordMs, amplitude, chunkMs) => {
    const toneRangesMs = [[startMs, startMs + wordMs]]
    const utterances = detectUtterances({ toneRangesMs, amplitude, noise: amplitude / 20, hum: amplitude / 2, chunkMs })

    assert.equal(utterances.length, 1)
    assert.ok(Math.abs(utterances[0].spokenAtMs - startMs) <= chunkMs)
    assert.ok(utterances[0].durationMs >= wordMs + 950)
  }), { seed: 1, numRuns: 30 })
})

test('syllables make one utterance, and two words with a pause make two', () => {
  const listOnsets = (toneRangesMs) => detectUtterances({ toneRangesMs }).map(({ spokenAtMs }) => spokenAtMs)
  assert.deepEqual(listOnsets([[1000, 1200], [1300, 1500]]), [1000])
  assert.deepEqual(listOnsets([[1000, 1300], [1900, 2200]]), [1000, 1900])
})

const IGNORED_CASES = {
  silence: { toneRangesMs: [] },
  noise: { toneRangesMs: [], noise: 5000 },
  'a click': { toneRangesMs: [[1000, 1010]] },
  'a sentence': { toneRangesMs: [[1000, 3000]] },
  'the last word of a sentence, after a comma': { toneRangesMs: [[1000, 2500], [2850, 3150]] },
  'the first word of a sentence, before a comma': { toneRangesMs: [[1000, 1300], [1650, 3150]] },
  'a word that was under way when listening began': { toneRangesMs: [[0, 300]] },
  'a word after lost audio': {
    toneRangesMs: [[1000, 3300]], isChunkLost: (startMs) => startMs >= 1000 && startMs < 3000
  }
}

for (const [name, options] of Object.entries(IGNORED_CASES)) {
  test(`${name} does not reach the recogniser`, () => assert.deepEqual(detectUtterances(options), []))
}
