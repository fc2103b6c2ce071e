// The offset between two clocks at any instant, by locally weighted linear regression of their samples. It therefore
// interpolates across an outage, and extrapolates with the measured skew beyond the first and last sample.

import { sumValues } from '#core/foundation/common/numbers.js'

// The standard deviation of the skew around its linear fit (1 ppm). It lowers the weight of distant samples.
const SKEW_WANDER = 1e-6
const TIMESTAMP_NOISE_US = 50

/**
 * @param {{ atUs: number, offsetUs: number, errorUs: number }[]} samples At least one. `errorUs` is a bound.
 * @param {{ skew: number, skewVariance: number }} prior What is known of the skew without these samples.
 * @returns {{ offsetUs: number, offsetVariance: number, skew: number, skewVariance: number }}
 */
export function fitOffset (samples, atUs, prior) {
  const nearestDistanceUs = Math.min(...samples.map((sample) => Math.abs(sample.atUs - atUs)))
  const baseOffsetUs = samples[0].offsetUs
  const points = samples.map((sample) => {
    const wanderUs = SKEW_WANDER * (Math.abs(sample.atUs - atUs) - nearestDistanceUs)
    const variance = (TIMESTAMP_NOISE_US + sample.errorUs / 2) ** 2 + wanderUs ** 2
    return { x: sample.atUs - atUs, y: sample.offsetUs - baseOffsetUs, weight: 1 / variance }
  })
  const sumWeighted = (getValue) => sumValues(points, (point) => point.weight * getValue(point))

  const totalWeight = sumWeighted(() => 1)
  const meanX = sumWeighted(({ x }) => x) / totalWeight
  const meanY = sumWeighted(({ y }) => y) / totalWeight
  const skewVariance = 1 / (sumWeighted(({ x }) => (x - meanX) ** 2) + 1 / prior.skewVariance)
  const skew = skewVariance * (sumWeighted(({ x, y }) => (x - meanX) * (y - meanY)) + prior.skew / prior.skewVariance)
  return {
    offsetUs: baseOffsetUs + meanY - skew * meanX,
    offsetVariance: 1 / totalWeight + skewVariance * meanX ** 2 + (SKEW_WANDER * nearestDistanceUs) ** 2,
    skew,
    skewVariance
  }
}

/** Returns the inverse-variance mean of `{ skew, skewVariance }` estimates. */
export function combineSkews (estimates) {
  const skewVariance = 1 / sumValues(estimates, (estimate) => 1 / estimate.skewVariance)
  const skew = skewVariance * sumValues(estimates, (estimate) => estimate.skew / estimate.skewVariance)
  return { skew, skewVariance }
}
