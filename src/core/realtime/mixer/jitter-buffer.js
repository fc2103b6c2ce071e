// Schedules one microphone's chunks on a SampleOutput at a steady delay. Every block fades in and out, and overlaps the
// one before it by exactly that fade: consecutive blocks add up to the original audio, and neither a gap nor a shift
// by one sample, which is how skew is absorbed, can click. JavaScript touches only the samples of the fades.

import { convertMsToMonitorSamples, createDelayEstimator } from './delay-estimator.js'

const FADE_SAMPLES = convertMsToMonitorSamples(2)
const MIN_LEAD_SAMPLES = convertMsToMonitorSamples(5)
// Scheduling errors up to MIN_ERROR_SAMPLES are ignored, and those above MAX_ERROR_SAMPLES are corrected in one step.
// Between them, each block shifts by one sample.
const MIN_ERROR_SAMPLES = convertMsToMonitorSamples(1)
const MAX_ERROR_SAMPLES = convertMsToMonitorSamples(20)

function applyFades (samples) {
  for (let index = 0; index < FADE_SAMPLES; index++) {
    const gain = index / (FADE_SAMPLES - 1)
    samples[index] *= gain
    samples[samples.length - 1 - index] *= gain
  }
}

function joinSamples (overlapSamples, pcmBytes) {
  // The copy aligns the bytes. Typed arrays convert natively, and every supported device is little-endian.
  const pcmSamples = new Int16Array(new Uint8Array(pcmBytes).buffer, 0, pcmBytes.length >> 1)
  const samples = new Float32Array(overlapSamples.length + pcmSamples.length)
  samples.set(overlapSamples)
  samples.set(pcmSamples, overlapSamples.length)
  return samples
}

export function createJitterBuffer ({ output }) {
  const delayEstimator = createDelayEstimator()
  // The end of the last scheduled block, before its fade.
  let tail = { sequence: null, startSample: -Infinity, samples: [] }

  function scheduleBlock ({ sequence, pcmBytes }, startSample, overlapSamples) {
    const samples = joinSamples(overlapSamples, pcmBytes)
    if (samples.length < 2 * FADE_SAMPLES) return
    tail = { sequence, startSample: startSample + samples.length - FADE_SAMPLES, samples: samples.slice(-FADE_SAMPLES) }
    applyFades(samples)
    output.playBlock({ samples, startSample })
  }

  return {
    /** Drops a chunk that is late, or whose position is already taken because the delay has shrunk. */
    addChunk (chunk) {
      const positionSample = output.getPositionSample()
      const captureSample = convertMsToMonitorSamples(chunk.capturedAtUs / 1000)
      const offset = delayEstimator.estimateOffset(positionSample - captureSample, chunk.pcmBytes.length >> 1)
      const targetSample = captureSample + offset
      const errorSamples = targetSample - FADE_SAMPLES - tail.startSample
      const earliestSample = positionSample + MIN_LEAD_SAMPLES
      const isContinuous = chunk.sequence - 1 === tail.sequence && Math.abs(errorSamples) <= MAX_ERROR_SAMPLES

      if (isContinuous && tail.startSample >= earliestSample) {
        const shiftSamples = Math.abs(errorSamples) > MIN_ERROR_SAMPLES ? Math.sign(errorSamples) : 0
        scheduleBlock(chunk, tail.startSample + shiftSamples, tail.samples)
      } else if (targetSample >= Math.max(earliestSample, tail.startSample)) {
        scheduleBlock(chunk, targetSample, [])
      }
    }
  }
}
