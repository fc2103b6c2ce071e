// Speeds audio up without changing its pitch: it keeps one grain in every `speed`, and crossfades each join. Grains lie
// on a grid of output samples, so chunks that were in step, or that crossfaded, still are and do.

// The length of a grain: 30 ms, which is shorter than a syllable and longer than the pitch period of any voice.
const GRAIN_SAMPLE_COUNT = 1440
const FADE_SAMPLE_COUNT = 240

/** Returns a chunk of `decodeAudioWindow` on an output that is `speed` times as short. `speed` is an integer. */
export function compressChunk (chunk, speed) {
  if (speed === 1) return chunk
  const periodSampleCount = GRAIN_SAMPLE_COUNT * speed
  const firstGrainIndex = Math.floor(chunk.outputStartSample / periodSampleCount)
  const paddingSampleCount = chunk.outputStartSample - firstGrainIndex * periodSampleCount
  const grainCount = Math.ceil((paddingSampleCount + chunk.channels[0].length) / periodSampleCount)

  const channels = chunk.channels.map((samples) => {
    const input = new Float32Array(grainCount * periodSampleCount)
    input.set(samples, paddingSampleCount)
    const output = new Float32Array(grainCount * GRAIN_SAMPLE_COUNT + FADE_SAMPLE_COUNT)
    // In reverse, so that each grain's continuation fades out over the start of the grain after it.
    for (let grainIndex = grainCount - 1; grainIndex >= 0; grainIndex--) {
      const inputEnd = grainIndex * periodSampleCount + GRAIN_SAMPLE_COUNT
      const outputEnd = (grainIndex + 1) * GRAIN_SAMPLE_COUNT
      output.set(input.subarray(inputEnd - GRAIN_SAMPLE_COUNT, inputEnd), outputEnd - GRAIN_SAMPLE_COUNT)
      for (let index = 0; index < FADE_SAMPLE_COUNT; index++) {
        const weight = index / FADE_SAMPLE_COUNT
        output[outputEnd + index] = weight * output[outputEnd + index] + (1 - weight) * input[inputEnd + index]
      }
    }
    for (let index = 0; index < FADE_SAMPLE_COUNT; index++) output[index] *= index / FADE_SAMPLE_COUNT
    return output
  })
  const gainPoints = chunk.gainPoints?.map(({ sample, gain }) => ({ sample: sample / speed, gain }))
  return { ...chunk, channels, gainPoints, outputStartSample: firstGrainIndex * GRAIN_SAMPLE_COUNT }
}
