// LevelMeter.swift and LevelMeter.kt in JavaScript, for the simulator and the fakes. It measures 48 kHz stereo into the
// bytes of src/core/foundation/audio/level-format.js.

import { BLOCK_SAMPLE_COUNT, convertPowerToDb, encodeLevel } from '#core/foundation/audio/level-format.js'

// ITU-R BS.1770: the two biquads of the K-weighting as b0, b1, b2, a1 and a2, and the offset of its loudness.
const K_WEIGHTING_STAGES = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621]
]
const LOUDNESS_OFFSET_DB = -0.691

// The length of each Hann-windowed sinc filter. They give the three points between the history's two middle samples.
const TAP_COUNT = 12
const INTERPOLATION_FILTERS = [0.25, 0.5, 0.75].map((phase) => Float64Array.from({ length: TAP_COUNT }, (_, tap) => {
  const radians = Math.PI * (tap - (TAP_COUNT / 2 - 1) - phase)
  return Math.sin(radians) / radians * (0.5 + 0.5 * Math.cos(radians * 2 / TAP_COUNT))
}))

function createBiquad ([b0, b1, b2, a1, a2]) {
  const state = new Float64Array(2)
  return (input) => {
    const output = b0 * input + state[0]
    state[0] = b1 * input - a1 * output + state[1]
    state[1] = b2 * input - a2 * output
    return output
  }
}

function createChannelMeter () {
  const [filterShelf, filterHighPass] = K_WEIGHTING_STAGES.map(createBiquad)
  // Each sample is stored twice, so the last TAP_COUNT are always consecutive from `historyIndex`.
  const history = new Float64Array(2 * TAP_COUNT)
  let historyIndex = 0

  return function addSample (sample, block) {
    block.squareSum += filterHighPass(filterShelf(sample)) ** 2
    history[historyIndex] = history[historyIndex + TAP_COUNT] = sample
    historyIndex = (historyIndex + 1) % TAP_COUNT
    block.peak = Math.max(block.peak, Math.abs(sample))
    const middleIndex = historyIndex + TAP_COUNT / 2
    if (2 * Math.max(Math.abs(history[middleIndex - 1]), Math.abs(history[middleIndex])) <= block.peak) return
    for (const filter of INTERPOLATION_FILTERS) {
      let sum = 0
      for (let tap = 0; tap < TAP_COUNT; tap++) sum += filter[tap] * history[historyIndex + tap]
      block.peak = Math.max(block.peak, Math.abs(sum))
    }
  }
}

export function createLevelMeter () {
  const [addLeftSample, addRightSample] = [createChannelMeter(), createChannelMeter()]
  const block = { sampleCount: 0, squareSum: 0, peak: 0 }
  const codes = []

  function finishBlock () {
    if (block.sampleCount === 0) return
    codes.push(
      encodeLevel(LOUDNESS_OFFSET_DB + convertPowerToDb(block.squareSum / block.sampleCount)),
      encodeLevel(convertPowerToDb(block.peak ** 2), Math.ceil)
    )
    Object.assign(block, { sampleCount: 0, squareSum: 0, peak: 0 })
  }

  return {
    /** Samples are from -1 to 1. */
    addSamples (leftSamples, rightSamples = leftSamples) {
      for (let index = 0; index < leftSamples.length; index++) {
        addLeftSample(leftSamples[index], block)
        addRightSample(rightSamples[index], block)
        if (++block.sampleCount === BLOCK_SAMPLE_COUNT) finishBlock()
      }
    },
    /** Ends the last block, however short it is. */
    finishBlock,
    /** Returns the blocks that have ended since the previous call. */
    takeBytes: () => Uint8Array.from(codes.splice(0))
  }
}

export function measureSamples (...channels) {
  const meter = createLevelMeter()
  meter.addSamples(...channels)
  meter.finishBlock()
  return meter.takeBytes()
}
