// A Kalman filter of offset and skew. A measurement's variance grows with its delay above the path's minimum, because
// only that excess can be one-sided. Queues, stalls and a period on BLE therefore barely move the estimate.

const INITIAL_SKEW_VARIANCE = 100e-6 ** 2
// The skew is modelled as a random walk of 1 ppm in a minute, which covers a phone that is warming up.
const SKEW_VARIANCE_PER_US = 1e-6 ** 2 / 60e6
const TIMESTAMP_NOISE_US = 10
// The index, in the sorted delays, of the one whose distance from the minimum estimates the noise of that minimum.
const NOISE_RANK = 3
// The lower limit of the estimated one-sided part of a measurement's excess delay.
const MIN_ASYMMETRY_US = 500
// The factor from a residual that the prediction's uncertainty does not explain to that estimate.
const RESIDUAL_GAIN = 4
// The error above which a measurement's variance is inflated. Larger errors are correlated across measurements, so the
// filter must not average them as independent noise.
const PERSISTENT_ERROR_US = 2000

/** Returns `state` carried forward to `atUs`. */
export function predictState (state, atUs) {
  const { offsetUs, skew, offsetVariance, covariance, skewVariance } = state
  const elapsedUs = atUs - state.atUs
  const wanderVariance = SKEW_VARIANCE_PER_US * Math.abs(elapsedUs)
  return {
    atUs,
    offsetUs: offsetUs + skew * elapsedUs,
    skew,
    offsetVariance: offsetVariance + elapsedUs * (2 * covariance + elapsedUs * (skewVariance + wanderVariance / 3)),
    covariance: covariance + elapsedUs * (skewVariance + wanderVariance / 2),
    skewVariance: skewVariance + wanderVariance
  }
}

function correctState ({ atUs, offsetUs, skew, offsetVariance, covariance, skewVariance }, measuredUs, variance) {
  const offsetGain = offsetVariance / (offsetVariance + variance)
  const skewGain = covariance / (offsetVariance + variance)
  return {
    atUs,
    offsetUs: offsetUs + offsetGain * (measuredUs - offsetUs),
    skew: skew + skewGain * (measuredUs - offsetUs),
    offsetVariance: offsetGain * variance,
    covariance: skewGain * variance,
    skewVariance: skewVariance - skewGain * covariance
  }
}

// Excess delay that leaves a midpoint where it was predicted is symmetric, as after a change of route.
function estimateAsymmetryUs (predicted, measuredUs) {
  const uncertaintyUs = 2 * Math.sqrt(predicted.offsetVariance)
  const unexplainedUs = Math.abs(measuredUs - predicted.offsetUs) - uncertaintyUs
  return Math.max(MIN_ASYMMETRY_US, uncertaintyUs, RESIDUAL_GAIN * unexplainedUs)
}

/**
 * @param {{ atUs: number, offsetUs: number, delayUs: number }[]} midpoints In time order; at least one.
 * @param {{ skew: number, skewVariance: number }} [prior] What was known of the skew before them.
 */
export function filterMidpoints (midpoints, { skew = 0, skewVariance = INITIAL_SKEW_VARIANCE } = {}) {
  const delaysUs = new Float64Array(midpoints.map(({ delayUs }) => delayUs)).sort()
  const minDelayUs = delaysUs[0]
  const noiseUs = TIMESTAMP_NOISE_US + delaysUs[Math.min(NOISE_RANK, delaysUs.length - 1)] - minDelayUs
  let state = null
  for (const { atUs, offsetUs, delayUs } of midpoints) {
    const predicted = state && predictState(state, atUs)
    const errorUs = Math.min(delayUs - minDelayUs, predicted ? estimateAsymmetryUs(predicted, offsetUs) : Infinity)
    const variance = ((errorUs + noiseUs) * Math.max(1, errorUs / (PERSISTENT_ERROR_US + noiseUs))) ** 2
    state = predicted
      ? correctState(predicted, offsetUs, variance)
      : { atUs, offsetUs, skew, offsetVariance: variance, covariance: 0, skewVariance }
  }
  return { ...state, minDelayUs, noiseUs }
}
