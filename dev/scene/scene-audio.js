// Synthesizes the two voices as the microphone at one angle hears them.

import { getSpeech, SPEAKER_INDICES } from './conversation.js'

export const SCENE_SAMPLE_RATE_HZ = 48000
export const HUM_AMPLITUDE = 0.005

const VOICE_PITCHES_HZ = [205, 118]
const HARMONIC_GAINS = [0.16, 0.1, 0.08, 0.04, 0.015]

const VOICE_WAVETABLE = Float32Array.from({ length: 2048 }, (_, index) => HARMONIC_GAINS
  .reduce((sum, gain, harmonic) => sum + gain * Math.sin(2 * Math.PI * (harmonic + 1) * index / 2048), 0))

export function renderSceneAudio ({ angle, startSceneUs, sampleCount }) {
  const samples = new Float32Array(sampleCount)
  for (let index = 0; index < sampleCount; index++) {
    const sceneSeconds = startSceneUs / 1e6 + index / SCENE_SAMPLE_RATE_HZ
    samples[index] = HUM_AMPLITUDE * Math.sin(2 * Math.PI * angle.humHz * sceneSeconds)
    for (const speakerIndex of SPEAKER_INDICES) {
      const { loudness, pitchRatio, elapsedSeconds } = getSpeech(speakerIndex, sceneSeconds)
      const phase = VOICE_PITCHES_HZ[speakerIndex] * pitchRatio * elapsedSeconds % 1
      const voiceSample = VOICE_WAVETABLE[Math.floor(phase * VOICE_WAVETABLE.length)]
      samples[index] += angle.voiceGains[speakerIndex] * loudness * voiceSample
    }
  }
  return samples
}
