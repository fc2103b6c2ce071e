// Predicts the levels of a part of the output in 50 ms steps, from the stored levels of its sources.

import {
  AMPLITUDES_BY_CODE, BLOCK_BYTES, BLOCK_SAMPLE_COUNT, convertDbToPower, POWERS_BY_CODE
} from '#core/foundation/audio/level-format.js'

export const STEP_SAMPLE_COUNT = 2 * BLOCK_SAMPLE_COUNT

/** The highest activity of any microphone in a step. Only `quietFloor` is a pause, as `floor` may be a held note. */
export const ACTIVITY = { quietFloor: 0, floor: 1, signal: 2 }

// Added to the measured correlation when peaks are summed, because the peaks of uncorrelated microphones can coincide.
// The limiter handles the rare ones above this prediction.
const PEAK_CORRELATION_MARGIN = 0.2
const SLICE_STEP_COUNT = 4000
const FLOOR_MARGIN_DB = 5
const MAX_QUIET_POWER = convertDbToPower(-45)

/**
 * @typedef {object} LevelSource An audio item with its levels.
 * @property {import('#core/foundation/services/transcoder.js').AudioItem} item
 * @property {number} clipStartSample Where the item starts in its clip, which can have two files.
 * @property {import('#core/library/levels/clip-levels.js').ClipLevels} levels
 * @property {import('#core/library/levels/microphone-profile.js').MicrophoneProfile} profile
 * @property {number} mixGain
 * @property {number} microphoneGain
 *
 * @typedef {object} OutputLevels Each array has one value for each step.
 * @property {{ powers: Float32Array, peaks: Float32Array }} signal Of the microphones that have a signal.
 * @property {{ powers: Float32Array, peaks: Float32Array }} noise Of the others.
 * @property {Float32Array} microphoneGains The highest among the microphones that have a signal.
 * @property {Uint8Array} activities
 */

function addSource (output, mixSums, { item, clipStartSample, levels: { bytes }, profile, ...gains }, steps) {
  const { startSample, activities, microphoneGains } = output
  const { hasSignal, floorLufs } = profile
  const { powers, peaks } = hasSignal ? output.signal : output.noise
  const { mixGain, microphoneGain } = gains
  const gain = mixGain * microphoneGain
  const floorPower = convertDbToPower(floorLufs + FLOOR_MARGIN_DB)
  const startPosition = (item.outputStartSample - startSample) / STEP_SAMPLE_COUNT
  const endPosition = startPosition + item.sampleCount / STEP_SAMPLE_COUNT
  // A step overlaps three blocks. With f the fraction of `originBlock`, their weights are 1 - f, 1 and f.
  const originBlock = (clipStartSample - item.outputStartSample + startSample) / BLOCK_SAMPLE_COUNT
  const thirdFraction = originBlock - Math.floor(originBlock)
  const { firstStep, endStep } = steps
  let offset = (Math.floor(originBlock) + 2 * firstStep) * BLOCK_BYTES

  for (let step = firstStep; step < endStep; step++, offset += 2 * BLOCK_BYTES) {
    const power = ((1 - thirdFraction) * POWERS_BY_CODE[bytes[offset] ?? 0] + POWERS_BY_CODE[bytes[offset + 2] ?? 0] +
      thirdFraction * POWERS_BY_CODE[bytes[offset + 4] ?? 0]) / 2
    const isWholeStep = step > startPosition && step + 1 < endPosition
    const overlap = isWholeStep ? 1 : Math.min(step + 1, endPosition) - Math.max(step, startPosition)
    const peakCode = Math.max(bytes[offset + 1] ?? 0, bytes[offset + 3] ?? 0, bytes[offset + 5] ?? 0)
    const peak = gain * AMPLITUDES_BY_CODE[peakCode]
    powers[step] += overlap * gain * gain * power
    peaks[step] += peak
    if (!hasSignal) continue
    if (mixSums) {
      mixSums.amplitudes[step] += overlap * gain * Math.sqrt(power)
      mixSums.squaredPeaks[step] += peak * peak
    }
    if (microphoneGain > microphoneGains[step]) microphoneGains[step] = microphoneGain
    if (power > floorPower) activities[step] = ACTIVITY.signal
    else if (power > MAX_QUIET_POWER) activities[step] ||= ACTIVITY.floor
  }
}

function applyCorrelation ({ powers, peaks }, { amplitudes, squaredPeaks }, correlation) {
  const peakCorrelation = Math.min(1, Math.max(0, correlation) + PEAK_CORRELATION_MARGIN)
  for (let step = 0; step < powers.length; step++) {
    powers[step] = Math.max(0, powers[step] + correlation * (amplitudes[step] * amplitudes[step] - powers[step]))
    peaks[step] = Math.sqrt(squaredPeaks[step] + peakCorrelation * (peaks[step] * peaks[step] - squaredPeaks[step]))
  }
}

/**
 * `correlation` is null unless the part is a mix. At 0 its microphones' powers add up, and at 1 their amplitudes.
 *
 * @param {{ sources: LevelSource[] }} options
 * @returns {Promise<OutputLevels>}
 */
export async function predictOutputLevels ({ sources, startSample, endSample, correlation, yieldThread }) {
  const stepCount = Math.ceil((endSample - startSample) / STEP_SAMPLE_COUNT)
  const createSteps = () => new Float32Array(stepCount)
  const [signal, noise] = [0, 1].map(() => ({ powers: createSteps(), peaks: createSteps() }))
  const output = { startSample, signal, noise, microphoneGains: createSteps(), activities: new Uint8Array(stepCount) }
  const mixSums = correlation === null ? null : { amplitudes: createSteps(), squaredPeaks: createSteps() }
  for (const source of sources) {
    const itemOffset = source.item.outputStartSample - startSample
    const itemEndStep = Math.min(stepCount, (itemOffset + source.item.sampleCount) / STEP_SAMPLE_COUNT)
    const itemStartStep = Math.max(0, Math.floor(itemOffset / STEP_SAMPLE_COUNT))
    for (let step = itemStartStep; step < itemEndStep; step += SLICE_STEP_COUNT) {
      addSource(output, mixSums, source, { firstStep: step, endStep: Math.min(step + SLICE_STEP_COUNT, itemEndStep) })
      await yieldThread()
    }
  }
  if (mixSums) applyCorrelation(signal, mixSums, correlation)
  return output
}
