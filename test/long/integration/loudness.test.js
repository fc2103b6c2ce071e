// "Even out the sound", as ffmpeg's ebur128 measures it after AAC.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { OfflineAudioContext } from 'node-web-audio-api'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { assertNear } from '#test/support/assert-near.js'
import {
  addReverberation, applyGain, delayAudio, generateMusic, generateNoise, generateSpeech, measurePeak, measureRmsDb,
  mixAudio, scaleSamples
} from '#test/support/generated-audio.js'

import { createLoudnessRig } from '#test/integration/levels/loudness-rig.js'

const seconds = 16
const HALVES = [[0, 8], [8.5, 16]]
const FOLLOW_FIELDS = { soundMode: 'follow', switches: [{ atFrame: 206, slot: 2 }] }
const SPEECH = generateSpeech({ seed: 1, seconds, rmsDb: -32 })
const FIRST_VOICE = generateSpeech({ seed: 2, seconds, rmsDb: -32, isSpeaking: (time) => time < 7.7 })
const SECOND_VOICE = generateSpeech({ seed: 3, seconds, rmsDb: -32, isSpeaking: (time) => time > 8.5 })
const ROOM_TONE = generateNoise({ seed: 4, seconds, rmsDb: -66, cutoffHz: 1000 })
const CLAP =
  delayAudio(mixAudio(new Float32Array(SPEECH.length), generateNoise({ seed: 5, seconds: 0.01, rmsDb: -10 })), 5015)

/** Each hears the other's speaker 14 dB down. The second is 18 dB less sensitive. */
const LAPEL_MICROPHONES = [[FIRST_VOICE, SECOND_VOICE, 6], [SECOND_VOICE, FIRST_VOICE, -12]]
  .map(([near, far, gainDb]) => applyGain(mixAudio(near, delayAudio(applyGain(far, -14), 6), ROOM_TONE), gainDb))

async function measureHalfDifference ({ measureLufs }) {
  const [firstLufs, secondLufs] = await Promise.all(HALVES.map(measureLufs))
  return firstLufs - secondLufs
}

test('quiet speech with a clap reaches the target, and no sample reaches the limiter', async (context) => {
  const rig = await createLoudnessRig(context, { microphones: [mixAudio(SPEECH, ROOM_TONE, CLAP)] })
  await rig.exportAtTarget()
  const plan = await rig.preparePlan()
  const peak = measurePeak(await rig.mixPlan({ ...plan, limiterThreshold: Infinity }))
  assert.ok(peak <= plan.limiterThreshold && plan.tracks[0][0].gain > 3, `peak ${peak}`)
})

test('speech that is too loud is lowered', async (context) => {
  const samples = applyGain(SPEECH, 22).map((sample) => Math.max(-1, Math.min(1, sample)))
  await (await createLoudnessRig(context, { microphones: [samples] })).exportAtTarget()
})

test('microphones 18 dB apart are matched, and mix levels then set their balance and volume', async (context) => {
  const rig = await createLoudnessRig(context, { ...FOLLOW_FIELDS, microphones: LAPEL_MICROPHONES })
  const { editor, takeIds: [takeId] } = rig
  assertNear(await measureHalfDifference(await rig.exportAtTarget()), 0, 1.5, 'the difference in Follow picture')
  await editor.setSoundMode(takeId, 'mix')
  const getBalance = async () =>
    (await rig.preparePlan()).tracks.flat().map(({ gain }) => gain).reduce((left, right) => left / right)
  const matchedBalance = await getBalance()
  await editor.setMixLevel(takeId, 2, 50)
  assertNear(await getBalance() / matchedBalance, 2, 1e-6, 'the balance at levels 100 and 50')
  await rig.exportAtTarget()
  await editor.setMixLevel(takeId, 1, 50)
  assertNear((await rig.exportAudio()).lufs, -22, 1, 'lufs at levels 50 and 50')
})

for (const [name, getMicrophone] of Object.entries({
  'side by side': (index) => applyGain(SPEECH, -3 * index),
  'side by side, one of them inverted': (index) => scaleSamples(SPEECH, index === 3 ? -1 : 1),
  'around a reverberant room': (index) =>
    delayAudio(index % 2 ? addReverberation(SPEECH, { seed: index }) : SPEECH, 7 * index)
})) {
  test(`a mix of four microphones ${name} reaches the target`, async (context) => {
    await (await createLoudnessRig(context, {
      soundMode: 'mix', microphones: [0, 1, 2, 3].map(getMicrophone)
    })).exportAtTarget()
  })
}

test('music reaches the target and keeps the contrast between its passages', async (context) => {
  const music = generateMusic({ seed: 6, seconds, rmsDb: -30, getGainDb: (time) => time < 8 ? -14 : 0 })
  const rig = await createLoudnessRig(context, { microphones: [music] })
  const differenceDb = await measureHalfDifference(await rig.exportAtTarget())
  await rig.editor.setLoudnessNormalized(rig.takeIds[0], false)
  assertNear(differenceDb, await measureHalfDifference(await rig.exportAudio()), 0.5, 'differenceDb')
})

for (const [name, samples] of Object.entries({
  silence: new Float32Array(SPEECH.length),
  'room tone': ROOM_TONE,
  'room tone with a clap': mixAudio(ROOM_TONE, CLAP),
  'a loud hiss': generateNoise({ seed: 7, seconds, rmsDb: -34 }),
  'a loud rumble': generateNoise({ seed: 8, seconds, rmsDb: -30, cutoffHz: 20 })
})) {
  test(`${name} is not raised`, async (context) => {
    const rig = await createLoudnessRig(context, { microphones: [samples] })
    const rmsDb = measureRmsDb(await rig.mixPlan(await rig.preparePlan()))
    assert.ok(rmsDb <= measureRmsDb(samples) + 0.01, `rmsDb ${rmsDb}`)
  })
}

test('a long pause, and a microphone that hears only noise, stay as they were recorded', async (context) => {
  const microphone = mixAudio(FIRST_VOICE, ROOM_TONE)
  for (const fields of [{ microphones: [microphone] }, { ...FOLLOW_FIELDS, microphones: [microphone, ROOM_TONE] }]) {
    const rig = await createLoudnessRig(context, fields)
    await rig.exportAtTarget()
    for (const range of [null, { startFrame: 250, endFrame: 400 }]) {
      const samples = await rig.mixPlan(await rig.preparePlan(range))
      assertNear(measureRmsDb(samples.subarray(-12 * 48_000)), measureRmsDb(ROOM_TONE), 0.2, 'rmsDb of the last 6 s')
    }
  }
})

test('a range that has only a distant voice reaches the target', async (context) => {
  await (await createLoudnessRig(context, { microphones: LAPEL_MICROPHONES })).exportAtTarget({
    startFrame: 233, endFrame: 371
  })
})

test('joined takes each reach the target, unless one has it turned off', async (context) => {
  const [loud, quiet] = [12, -10].map((gainDb) =>
    ({ microphones: [applyGain(SPEECH.subarray(0, 8 * 48_000), gainDb)] }))
  const rig = await createLoudnessRig(context, loud, quiet)
  assertNear(await measureHalfDifference(await rig.exportAtTarget()), 0, 1, 'the difference between the takes')
  await rig.exportAtTarget({ startFrame: 130, endFrame: 290 })

  await rig.editor.setLoudnessNormalized(rig.takeIds[1], false)
  const samples = await rig.mixPlan(await rig.preparePlan())
  assertNear(measureRmsDb(samples.subarray(samples.length / 2)), measureRmsDb(quiet.microphones[0]), 0.05, 'rmsDb')
})

test('playback renders the samples that the export has', async (context) => {
  const microphones = [delayAudio(mixAudio(SPEECH, CLAP), -4100).subarray(0, 96_000)]
  const { editor, exporter, services, time, takeIds: [takeId], ...rig } =
    await createLoudnessRig(context, { microphones })
  await time.advanceUntilSettled(exporter.startExport(takeId))
  const { plan } = services.transcoder.calls.find(({ method }) => method === 'exportVideo')
  const expectedSamples = await rig.mixPlan(plan.audio)

  services.audio.context = new OfflineAudioContext(2, 100_000, 48_000)
  const playback = editor.createPlayback(takeId)
  playback.loadEdit({ timeline: rig.getTimeline(), plan: selectRenderPlan(rig.getTake()) })
  playback.play()
  await time.advanceClock(10)
  // The stream starts 50 ms ahead of the context, and fades in.
  const samples = (await services.audio.context.startRendering()).getChannelData(0).slice(2400, 98_400)
  playback.pause()
  const largestError = measurePeak(samples.map((sample, index) => sample - expectedSamples[2 * index]).subarray(240))
  assert.ok(largestError < 0.002 && plan.audio.gainPoints.length > 4, `largestError ${largestError}`)
})

test('a proxy that cannot be measured matters only if it is heard', async (context) => {
  const rig = await createLoudnessRig(context, { microphones: [SPEECH, SPEECH] })
  await rig.preparePlan()
  rig.services.transcoder.setError('measureLevels', new AppError('transcoder/damaged-source', 'scripted failure'))
  await rig.preparePlan({ startFrame: 0, endFrame: 100 })
  await rig.editor.setSoundMode(rig.takeIds[0], 'mix')
  await assert.rejects(rig.preparePlan(), { code: 'transcoder/damaged-source' })
})
