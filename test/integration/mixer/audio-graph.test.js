// Whole runtimes from the microphone to the rendered output of the real Web Audio graph.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'
import { selectMixer } from '#core/realtime/mixer/mixer-slice.js'
import { measurePeak } from '#test/support/generated-audio.js'
import { TONE_AMPLITUDE } from '#test/support/microphone-source.js'

import { attachAudioRenderer, measureTones, setUpMixerShoot, TONES_HZ } from './mixer-rig.js'

const SILENCE_PEAK = 1e-6

test('check 9: all microphones are off, and slot 1 routed left plays only in the left channel', async (context) => {
  const { time, host, mixer } = await setUpMixerShoot(context, { cameras: [{}, {}] })
  const renderAudio = attachAudioRenderer(host, 1000)
  assert.deepEqual(host.select(selectMixer).mixes.map(({ enabled }) => enabled), [false, false, false, false])

  await time.advanceClock(500)
  mixer.setRoute(1, 'left')
  mixer.setVolume(1, 100)
  mixer.setEnabled(1, true)
  await time.advanceClock(500)

  const [left, right] = await renderAudio()
  assert.equal(measurePeak(left.subarray(0, OUTPUT_SAMPLE_RATE_HZ / 2)), 0)
  assert.deepEqual(measureTones(left, 800), [TONE_AMPLITUDE, 0, 0, 0])
  assert.ok(measurePeak(right) < SILENCE_PEAK, `right peak ${measurePeak(right)}`)
})

test('a Remote hears its own mix: volume, route, solo and mute', async (context) => {
  const { time, host, remotes: [remote] } =
    await setUpMixerShoot(context, { hostRole: 'lead', cameras: [{}, {}], remotes: [{}] })
  const { mixer } = remote.controllers
  const steps = [
    [() => [1, 2].forEach((slot) => mixer.setEnabled(slot, true)), [0.32, 0, 0, 0], [0, 0.32, 0, 0]],
    [() => mixer.setVolume(2, 40), [0.32, 0, 0, 0], [0, 0.08, 0, 0]],
    [() => mixer.setRoute(1, 'right'), [0, 0, 0, 0], [0.32, 0.08, 0, 0]],
    [() => mixer.setSoloSlot(3), [0, 0, 0.32, 0], [0, 0, 0, 0]],
    [() => mixer.setSoloSlot(null), [0, 0, 0, 0], [0.32, 0.08, 0, 0]],
    [() => mixer.setRoute(1, 'own'), [0.23, 0, 0, 0], [0.23, 0.08, 0, 0]],
    [() => mixer.setEnabled(1, false), [0, 0, 0, 0], [0, 0.08, 0, 0]]
  ]
  const renderAudio = attachAudioRenderer(remote, steps.length * 400)
  for (const [applyStep] of steps) {
    applyStep()
    await time.advanceClock(400)
  }

  const channels = await renderAudio()
  steps.forEach(([applyStep, ...expectedTones], index) => {
    assert.deepEqual(
      channels.map((samples) => measureTones(samples, index * 400 + 250)), expectedTones, String(applyStep)
    )
  })
  assert.equal(host.services.audio.leases.size, 0)
})

test('skew, jitter, lost chunks, a volume change and mute cause no click', async (context) => {
  const { time, network, host, mixer } = await setUpMixerShoot(context, { cameras: [{ skewPpm: 200 }] })
  const renderAudio = attachAudioRenderer(host, 6500)
  mixer.setVolume(1, 100)
  mixer.setEnabled(1, true)
  for (const conditions of [
    { delayMs: 15, jitterMs: 20 }, { delayMs: 3 }, { lossRate: 0.1 }, { delayMs: 150 }, { delayMs: 3 }
  ]) {
    network.setConditions(conditions)
    await time.advanceClock(1100)
  }
  mixer.setVolume(1, 70)
  await time.advanceClock(500)
  mixer.setEnabled(1, false)
  await time.advanceClock(500)

  const [left] = await renderAudio()
  const toneStep = TONE_AMPLITUDE * 2 * Math.PI * TONES_HZ[0] / OUTPUT_SAMPLE_RATE_HZ
  const maxStep = measurePeak(left.subarray(1).map((sample, index) => sample - left[index]))
  assert.ok(maxStep > 0.9 * toneStep && maxStep < 1.2 * toneStep, `maxStep ${maxStep}, toneStep ${toneStep}`)
})

test('a Lead is silent without headphones, and from the instant that they are pulled', async (context) => {
  const { time, host, mixer } = await setUpMixerShoot(context, { hostRole: 'lead' })
  const renderAudio = attachAudioRenderer(host, 2000)
  for (const slot of [1, 2]) mixer.setEnabled(slot, true)
  for (const hasHeadphones of [false, true, false, true]) {
    host.services.audioOutputs.setOutputs({ hasHeadphones })
    await time.advanceClock(480)
  }

  const [left, right] = await renderAudio()
  const stepSampleCount = 0.48 * OUTPUT_SAMPLE_RATE_HZ
  for (const samples of [left, right]) {
    assert.equal(measurePeak(samples.subarray(0, stepSampleCount)), 0)
    assert.equal(measurePeak(samples.subarray(2 * stepSampleCount, 3 * stepSampleCount)), 0)
  }
  for (const startMs of [850, 1800]) {
    assert.deepEqual([measureTones(left, startMs), measureTones(right, startMs)], [[0.32, 0, 0, 0], [0, 0.32, 0, 0]])
  }
  assert.equal(host.services.audio.leases.size, 2)
})
