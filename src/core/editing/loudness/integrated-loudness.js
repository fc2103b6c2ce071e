// The gated loudness of ITU-R BS.1770, from K-weighted powers in 50 ms steps.

import { convertDbToPower, convertPowerToDb } from '#core/foundation/audio/level-format.js'

// A window is 400 ms, and one starts every 100 ms.
const WINDOW_STEP_COUNT = 8
const HOP_STEP_COUNT = 2
const ABSOLUTE_GATE_POWER = convertDbToPower(-70)
const RELATIVE_GATE_FACTOR = convertDbToPower(-10)

function computeGatedMean (windowPowers, gatePower) {
  let sum = 0
  let count = 0
  for (let index = 0, { length } = windowPowers; index < length; index++) {
    if (windowPowers[index] <= gatePower) continue
    sum += windowPowers[index]
    count++
  }
  return count && sum / count
}

/** Returns LUFS, or -Infinity for silence. Audio that is shorter than a window counts as one. */
export function computeIntegratedLufs (powers) {
  const windowStepCount = Math.min(WINDOW_STEP_COUNT, powers.length)
  const windowPowers = new Float32Array(Math.floor((powers.length - windowStepCount) / HOP_STEP_COUNT) + 1)
  let sum = powers.subarray(0, windowStepCount).reduce((total, power) => total + power, 0)
  for (let index = 0, step = 0, { length } = windowPowers; index < length; index++, step += HOP_STEP_COUNT) {
    windowPowers[index] = sum / windowStepCount
    sum += powers[step + windowStepCount] + powers[step + windowStepCount + 1] - powers[step] - powers[step + 1]
  }
  const relativeGatePower = RELATIVE_GATE_FACTOR * computeGatedMean(windowPowers, ABSOLUTE_GATE_POWER)
  return convertPowerToDb(computeGatedMean(windowPowers, Math.max(ABSOLUTE_GATE_POWER, relativeGatePower)))
}
