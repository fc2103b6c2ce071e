// Seeded mono audio (synthetic speech, music and noise), with gain, delay and reverberation.

import { createSeededRandom } from '#test/fakes/seeded-random.js'

const DEFAULT_RATE_HZ = 48_000

const createSamples = (seconds, sampleRateHz) => new Float32Array(Math.round(seconds * sampleRateHz))

export const applyGain = (samples, gainDb) => scaleSamples(samples, 10 ** (gainDb / 20))

export function scaleSamples (samples, factor) {
  const output = new Float32Array(samples.length)
  for (let index = 0; index < samples.length; index++) output[index] = factor * samples[index]
  return output
}

export const measurePeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)

export function measureRmsDb (samples) {
  let sum = 0
  for (let index = 0; index < samples.length; index++) sum += samples[index] ** 2
  return 10 * Math.log10(sum / samples.length)
}

const setRms = (samples, rmsDb) => applyGain(samples, rmsDb - measureRmsDb(samples))

/** The result has the length of `first`. */
export function mixAudio (first, ...others) {
  const output = first.slice()
  for (const samples of others) {
    for (let index = 0; index < Math.min(output.length, samples.length); index++) output[index] += samples[index]
  }
  return output
}

/** The result has the length of `samples`. A negative `delayMs` moves the audio earlier. */
export function delayAudio (samples, delayMs, sampleRateHz = DEFAULT_RATE_HZ) {
  const shift = Math.round(delayMs * sampleRateHz / 1000)
  const output = new Float32Array(samples.length)
  output.set(samples.subarray(Math.max(0, -shift), samples.length - Math.max(0, shift)), Math.max(0, shift))
  return output
}

function createResonator (frequencyHz, sampleRateHz) {
  const radius = Math.exp(-Math.PI * 120 / sampleRateHz)
  const feedback = 2 * radius * Math.cos(2 * Math.PI * frequencyHz / sampleRateHz)
  const state = new Float64Array(2)
  return (input) => {
    const output = input + feedback * state[0] - radius * radius * state[1]
    state[1] = state[0]
    return (state[0] = output)
  }
}

/** A gliding pulse train through three formants, or white noise for an unvoiced syllable. */
function renderSyllable (random, sampleRateHz) {
  const samples = createSamples(random.getNumber(0.1, 0.3), sampleRateHz)
  const isVoiced = random.getBoolean(0.8)
  const [pitchHz, glideHz] = [random.getNumber(100, 200), random.getNumber(-30, 30)]
  const resonators = [[300, 800], [900, 2200], [2300, 3200]]
    .map((range) => createResonator(random.getNumber(...range), sampleRateHz))
  for (let index = 0, phase = 0; index < samples.length; index++) {
    const fraction = index / samples.length
    phase = phase % 1 + (pitchHz + glideHz * fraction) / sampleRateHz
    if (isVoiced) for (const resonate of resonators) samples[index] += resonate(Math.floor(phase))
    else samples[index] = random.getFraction() - random.getFraction()
    samples[index] *= Math.sin(Math.PI * fraction)
  }
  return setRms(samples, random.getNumber(-10, 0) - (isVoiced ? 0 : 10))
}

/** `rmsDb` is the level of continuous speech. A syllable is silent unless `isSpeaking(startSeconds)` is true. */
export function generateSpeech ({ seed, seconds, rmsDb, isSpeaking = () => true, sampleRateHz = DEFAULT_RATE_HZ }) {
  const random = createSeededRandom(seed)
  const samples = createSamples(seconds, sampleRateHz)
  for (let offset = 0; offset < samples.length;) {
    const syllable = renderSyllable(random, sampleRateHz).subarray(0, samples.length - offset)
    if (isSpeaking(offset / sampleRateHz)) samples.set(syllable, offset)
    offset += syllable.length + Math.round(sampleRateHz * (random.getBoolean(0.2) ? random.getNumber(0.2, 0.6) : 0.01))
  }
  return applyGain(samples, rmsDb + 6.5)
}

/** Three voices of overlapping notes with harmonics. `getGainDb(seconds)` is the gain of each note. */
export function generateMusic ({ seed, seconds, rmsDb, getGainDb = () => 0, sampleRateHz = DEFAULT_RATE_HZ }) {
  const random = createSeededRandom(seed)
  const samples = createSamples(seconds, sampleRateHz)
  const noteLength = sampleRateHz * 0.75
  for (let offset = 0; offset < samples.length; offset += sampleRateHz / 4) {
    const radiansPerSample = 2 * Math.PI * 110 * 2 ** (random.getInteger(0, 30) / 12) / sampleRateHz
    const gain = 10 ** ((getGainDb(offset / sampleRateHz) + random.getNumber(-4, 0)) / 20)
    for (let index = 0; index < Math.min(noteLength, samples.length - offset); index++) {
      const wave = Math.sin(radiansPerSample * index)
      samples[offset + index] += gain * Math.min(1, index / 200) * (1 - index / noteLength) ** 2 *
        (2 * wave - wave ** 5)
    }
  }
  return setRms(samples, rmsDb)
}

/** White noise, low-pass filtered if `cutoffHz` is given. */
export function generateNoise ({ seed, seconds, rmsDb, cutoffHz = Infinity, sampleRateHz = DEFAULT_RATE_HZ }) {
  const { getFraction } = createSeededRandom(seed)
  const feedback = Math.exp(-2 * Math.PI * cutoffHz / sampleRateHz)
  const samples = createSamples(seconds, sampleRateHz)
  for (let index = 1; index < samples.length; index++) {
    samples[index] = feedback * samples[index - 1] + getFraction() - getFraction()
  }
  return setRms(samples, rmsDb)
}

/** Adds 100 reflections that fall by 60 dB in 0.8 s, and together have four times the power of the direct sound. */
export function addReverberation (samples, { seed, sampleRateHz = DEFAULT_RATE_HZ }) {
  const random = createSeededRandom(seed)
  const output = samples.slice()
  for (let tap = 0; tap < 100; tap++) {
    const delaySeconds = 0.004 + 0.003 * (tap + random.getFraction())
    const gain = random.pickItem([-0.46, 0.46]) * 10 ** (-3 * delaySeconds / 0.8)
    const shift = Math.round(delaySeconds * sampleRateHz)
    for (let index = shift; index < samples.length; index++) output[index] += gain * samples[index - shift]
  }
  return output
}
