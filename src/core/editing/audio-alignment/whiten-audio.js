// Keeps the phase of audio and evens out its magnitudes, over frequency and over time. Its correlation then has one
// sharp peak at the direct sound, whatever the microphone and the room, and no hum or knock can dominate it.

import FFT from 'fft.js'

const FRAME_LENGTH = 512
const HOP_LENGTH = FRAME_LENGTH / 2
const BIN_COUNT = FRAME_LENGTH / 2 + 1
const PROFILE_FRAME_COUNT = 32
// A band that is 60 dB under the strongest holds only rounding noise.
const MIN_RELATIVE_MAGNITUDE = 1e-3
const MIN_MAGNITUDE = 1e-9

/** Averages each `factor` samples into one. */
export async function decimateAudio (samples, factor, yieldThread) {
  const output = new Float32Array(Math.floor(samples.length / factor))
  for (let index = 0, offset = 0, { length } = output; index < length; index++) {
    let sum = 0
    for (const endOffset = offset + factor; offset < endOffset; offset++) sum += samples[offset]
    output[index] = sum / factor
    if (index % 4096 === 0) await yieldThread()
  }
  return output
}

export async function whitenAudio (samples, yieldThread) {
  const fft = new FFT(FRAME_LENGTH)
  // It is applied twice, and overlapping squares of it add up to 1.
  const taper = Float64Array.from({ length: FRAME_LENGTH }, (_, index) => Math.sin(Math.PI * index / FRAME_LENGTH))
  const [frame, magnitudes, spectrum, whitenedFrame] =
    [FRAME_LENGTH, BIN_COUNT, 2 * FRAME_LENGTH, 2 * FRAME_LENGTH].map((length) => new Float64Array(length))
  const output = new Float32Array(samples.length)
  const lastOffset = samples.length - FRAME_LENGTH

  function transformFrame (offset) {
    for (let index = 0; index < FRAME_LENGTH; index++) frame[index] = taper[index] * samples[offset + index]
    fft.realTransform(spectrum, frame)
    for (let bin = 0, index = 0; bin < BIN_COUNT; bin++, index += 2) {
      magnitudes[bin] = Math.sqrt(spectrum[index] * spectrum[index] + spectrum[index + 1] * spectrum[index + 1])
    }
  }

  const means = new Float64Array(BIN_COUNT)
  const geometricMeans = new Float64Array(BIN_COUNT).fill(1)
  for (let frameIndex = 0; frameIndex < PROFILE_FRAME_COUNT; frameIndex++) {
    transformFrame(Math.floor(lastOffset * (frameIndex + 0.5) / PROFILE_FRAME_COUNT))
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      means[bin] += magnitudes[bin] / PROFILE_FRAME_COUNT
      geometricMeans[bin] *= magnitudes[bin] ** (1 / PROFILE_FRAME_COUNT)
    }
    await yieldThread()
  }
  const minMagnitude = MIN_MAGNITUDE + MIN_RELATIVE_MAGNITUDE * Math.max(...means)
  const floorPowers = geometricMeans.map((magnitude) => (2 * magnitude + minMagnitude) ** 2)

  for (let offset = 0; offset <= lastOffset; offset += HOP_LENGTH) {
    transformFrame(offset)
    // What stands out from its band's floor gets a magnitude near 1, and steady noise gets much less.
    for (let bin = 0, index = 0; bin < BIN_COUNT; bin++, index += 2) {
      const divisor = magnitudes[bin] + floorPowers[bin] / (magnitudes[bin] + MIN_MAGNITUDE)
      spectrum[index] /= divisor
      spectrum[index + 1] /= divisor
    }
    fft.completeSpectrum(spectrum)
    fft.inverseTransform(whitenedFrame, spectrum)
    for (let index = 0; index < FRAME_LENGTH; index++) output[offset + index] += taper[index] * whitenedFrame[2 * index]
    await yieldThread()
  }
  return output
}
