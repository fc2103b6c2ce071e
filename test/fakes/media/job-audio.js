// Decodes and mixes the audio of a RenderJob, by the rules in src/core/foundation/services/transcoder.js.

import { getEnvelopeGain } from '#core/editing/playback/gain-points.js'

import { runTool, SAMPLE_RATE_HZ, splitArguments } from './ffmpeg.js'

/** Resolves with interleaved stereo samples on the file's time axis. They are zero where it has no audio. */
export async function decodeInterleavedAudio (filePath, startSample, sampleCount) {
  const filter = `aresample=${SAMPLE_RATE_HZ}:async=1:min_hard_comp=0.001:first_pts=0,` +
    `atrim=start_sample=${Math.max(0, startSample)}:end_sample=${Math.max(0, startSample + sampleCount)}`
  const bytes =
    await runTool('ffmpeg', ['-copyts', '-i', filePath, ...splitArguments(`-vn -af ${filter} -ac 2 -f f32le -`)])
  const samples = new Float32Array(2 * sampleCount)
  samples.set(new Float32Array(new Uint8Array(bytes).buffer), 2 * Math.min(sampleCount, Math.max(0, -startSample)))
  return samples
}

/** `decodeSource(path, startSample, sampleCount)` resolves as `decodeInterleavedAudio` does. */
export async function mixJobAudio (audioPlan, decodeSource) {
  const { tracks, sampleCount, fadeSampleCount, gainPoints = [], limiterThreshold, limiterCeiling = 1 } = audioPlan
  const mix = new Float32Array(2 * sampleCount)
  for (const item of tracks.flat()) {
    const startSample = Math.max(0, item.outputStartSample)
    const endSample = Math.min(sampleCount, item.outputStartSample + item.sampleCount)
    const itemOffset = startSample - item.outputStartSample
    const samples = await decodeSource(item.path, item.sourceStartSample + itemOffset, endSample - startSample)
    samples.forEach((sample, index) => {
      const position = itemOffset + (index >> 1)
      const edgeDistance = Math.min(position, item.sampleCount - position)
      const fadeGain = edgeDistance < fadeSampleCount ? edgeDistance / fadeSampleCount : 1
      mix[2 * startSample + index] += sample * item.gain * fadeGain
    })
  }
  const headroom = limiterCeiling - limiterThreshold
  return mix.map((sum, index) => {
    const sample = sum * getEnvelopeGain(gainPoints, index >> 1)
    const excess = Math.abs(sample) - limiterThreshold
    return excess > 0 ? Math.sign(sample) * (limiterThreshold + headroom * excess / (headroom + excess)) : sample
  })
}
