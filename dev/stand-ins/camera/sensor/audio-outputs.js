// Converts a chunk of the microphone's audio for the level and sample subscriptions.

import { clampValue } from '#core/foundation/common/numbers.js'
import { convertToDbfs, MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'
import { SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-audio.js'

const DECIMATION_FACTOR = SCENE_SAMPLE_RATE_HZ / MICROPHONE_SAMPLE_RATE_HZ

function measureLevel ({ samples }) {
  let sumOfSquares = 0
  let peak = 0
  for (const sample of samples) {
    sumOfSquares += sample * sample
    peak = Math.max(peak, Math.abs(sample))
  }
  return { rmsDbfs: convertToDbfs(Math.sqrt(sumOfSquares / samples.length)), peakDbfs: convertToDbfs(peak) }
}

function convertToPcm ({ samples, startUs }) {
  const pcmSamples = new Int16Array(samples.length / DECIMATION_FACTOR)
  samples.forEach((sample, index) => {
    pcmSamples[Math.floor(index / DECIMATION_FACTOR)] += clampValue(sample, -1, 1) * 32767 / DECIMATION_FACTOR
  })
  return { pcmBytes: new Uint8Array(pcmSamples.buffer), capturedAtUs: startUs }
}

export const AUDIO_CONVERTERS = { level: measureLevel, samples: convertToPcm }
