// Renders plans through a real Web Audio implementation.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { OfflineAudioContext } from 'node-web-audio-api'

import { selectRenderPlan } from '#core/editor/editor-selectors.js'
import { decodeAudioWindow, scheduleAudioWindow } from '#core/playback/audio-window.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

const TAKE_FIELDS = {
  frameCount: 25,
  switches: [{ atFrame: 5, slot: 2 }, { atFrame: 6, slot: 3 }],
  edits: [{ type: 'delete', startFrame: 12, endFrame: 15 }],
  clips: [{ slot: 1 }, { slot: 2, offsetMs: 70 }, { slot: 3, offsetMs: -30, durationMs: 2000 }]
}

/** `getSample(path, sampleIndex)` gives the sound of each source. Resolves to the left channel. */
async function renderSound ({ soundMode, getSample, windowSampleCount = 48_000, windowFadeSampleCount = 0 }) {
  const audioPlan = selectRenderPlan(buildReadyTake({ ...TAKE_FIELDS, soundMode })).audio
  const context = new OfflineAudioContext(2, audioPlan.sampleCount, audioPlan.sampleRate)
  const decodeAudio = async ({ path, startSample, sampleCount }) =>
    [0, 1].map(() => Float32Array.from({ length: sampleCount }, (_, index) => getSample(path, startSample + index)))
  for (let startSample = 0; startSample < audioPlan.sampleCount; startSample += windowSampleCount) {
    const endSample = startSample + windowSampleCount + windowFadeSampleCount
    const chunks = await decodeAudioWindow({ decodeAudio, audioPlan, startSample, endSample, windowFadeSampleCount })
    scheduleAudioWindow({ context, destination: context.destination, chunks, originSample: 0 })
  }
  return (await context.startRendering()).getChannelData(0).slice()
}

const getMaximum = (samples) => samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0)
const getToneSample = (path, sampleIndex) => Math.sin(sampleIndex / 100 + 2 * parseInt(path.split('/').at(-1)))

for (const soundMode of ['single', 'follow', 'mix']) {
  test(`${soundMode}: switches and a delete do not click`, async () => {
    const samples = await renderSound({ soundMode, getSample: getToneSample })
    const largestStep = getMaximum(samples.map((sample, index) => sample - (samples[index - 1] ?? 0)))
    assert.ok(largestStep > 0.001 && largestStep < 0.015, `largestStep ${largestStep}`)
  })

  test(`${soundMode}: full-scale sources reach full scale and do not clip`, async () => {
    const peak = getMaximum(await renderSound({ soundMode, getSample: () => 1 }))
    assert.ok(Math.abs(peak - 1) < 1e-6, `peak ${peak}`)
  })
}

test('overlapping windows that end inside a crossfade join without a seam', async () => {
  const options = { soundMode: 'follow', getSample: getToneSample }
  const expectedSamples = await renderSound(options)
  const samples = await renderSound({ ...options, windowSampleCount: 1601, windowFadeSampleCount: 240 })
  const largestError = getMaximum(samples.map((sample, index) => sample - expectedSamples[index]).subarray(240))
  assert.ok(largestError < 0.015, `largestError ${largestError}`)
})
