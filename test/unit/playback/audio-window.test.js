// Renders plans through a real Web Audio implementation.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { OfflineAudioContext } from 'node-web-audio-api'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { decodeAudioWindow, scheduleAudioWindow } from '#core/editing/playback/audio-window.js'
import { connectLimiter } from '#core/editing/playback/limiter.js'
import { buildReadyTake, getClipIndex } from '#test/support/editor-takes.js'
import { measurePeak } from '#test/support/generated-audio.js'

const TAKE_FIELDS = {
  frameCount: 25,
  switches: [{ atFrame: 5, slot: 2 }, { atFrame: 6, slot: 3 }],
  edits: [{ type: 'delete', startFrame: 12, endFrame: 15 }],
  clips: [{ slot: 1 }, { slot: 2, offsetMs: 70 }, { slot: 3, offsetMs: -30, durationMs: 2000 }]
}
const FOUR_CLIPS = [1, 2, 3, 4].map((slot) => ({ slot }))

/** `getSample(path, sampleIndex)` returns the audio of each source. Resolves to the left channel. */
async function renderAudio ({ getSample, windowSampleCount = 48_000, windowFadeSampleCount = 0, ...fields }) {
  const audioPlan = selectRenderPlan(buildReadyTake({ ...TAKE_FIELDS, ...fields })).audio
  const context = new OfflineAudioContext(2, audioPlan.sampleCount, audioPlan.sampleRate)
  const { inputNode } = connectLimiter(context, audioPlan)
  const decodeAudio = async ({ path, startSample, sampleCount }) =>
    [0, 1].map(() => Float32Array.from({ length: sampleCount }, (_, index) => getSample(path, startSample + index)))
  for (let startSample = 0; startSample < audioPlan.sampleCount; startSample += windowSampleCount) {
    const endSample = startSample + windowSampleCount + windowFadeSampleCount
    const chunks = await decodeAudioWindow({ decodeAudio, audioPlan, startSample, endSample, windowFadeSampleCount })
    scheduleAudioWindow({ context, destination: inputNode, chunks, originSample: 0 })
  }
  return (await context.startRendering()).getChannelData(0).slice()
}

const getToneSample = (path, sampleIndex) => Math.sin(sampleIndex / 100 + 2 * getClipIndex(path))

for (const soundMode of ['single', 'follow', 'mix']) {
  test(`${soundMode}: switches and a delete do not click`, async () => {
    const samples = await renderAudio({ soundMode, getSample: getToneSample })
    const largestStep = measurePeak(samples.map((sample, index) => sample - (samples[index - 1] ?? 0)))
    const gainSum = soundMode === 'mix' ? Math.sqrt(3) : 1
    assert.ok(largestStep > 0.001 && largestStep < 0.015 * gainSum, `largestStep ${largestStep}`)
  })
}

for (const soundMode of ['single', 'follow']) {
  test(`${soundMode}: full-scale sources reach full scale and do not clip`, async () => {
    const peak = measurePeak(await renderAudio({ soundMode, getSample: () => 1 }))
    assert.ok(Math.abs(peak - 1) < 1e-6, `peak ${peak}`)
  })
}

test('a mix of four microphones is as loud as one of them', async () => {
  const getSample = (path, sampleIndex) => 0.3 * Math.sin(sampleIndex / (10 + getClipIndex(path)))
  const measurePower = async (soundMode) =>
    (await renderAudio({ soundMode, clips: FOUR_CLIPS, getSample })).reduce((sum, sample) => sum + sample ** 2, 0)
  const differenceDb = 10 * Math.log10(await measurePower('mix') / await measurePower('single'))
  assert.ok(Math.abs(differenceDb) < 0.5, `differenceDb ${differenceDb}`)
})

test('a mix of four identical full-scale sources is rounded off below full scale, with no flat top', async () => {
  const getSample = (path, sampleIndex) => Math.min(1, sampleIndex / 10_000 - 1)
  const samples = await renderAudio({ soundMode: 'mix', clips: FOUR_CLIPS, getSample })
  assert.ok(measurePeak(samples) < 0.95, `peak ${measurePeak(samples)}`)
  for (let index = 500; index < 19_900; index += 100) assert.ok(samples[index + 100] > samples[index], `index ${index}`)
})

test('overlapping windows that end inside a crossfade join without a discontinuity', async () => {
  const options = { soundMode: 'follow', getSample: getToneSample }
  const expectedSamples = await renderAudio(options)
  const samples = await renderAudio({ ...options, windowSampleCount: 1601, windowFadeSampleCount: 240 })
  const largestError = measurePeak(samples.map((sample, index) => sample - expectedSamples[index]).subarray(240))
  assert.ok(largestError < 0.015, `largestError ${largestError}`)
})
