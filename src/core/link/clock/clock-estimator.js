// Estimates the host's clock from ping samples. The first offset is the median of 10 samples. From then on it tracks
// offset and skew, extrapolates through an outage, and starts again, keeping the skew, when either clock steps.

import { clampValue, computePercentile } from '#core/foundation/common/numbers.js'

import { filterMidpoints, predictState } from './clock-filter.js'
import { computeMidpoint, createBounds, hasNegativeDelay, intersectBounds } from './offset-bounds.js'

export const INITIAL_SAMPLE_COUNT = 10

const BUCKET_DURATION_US = 8_000_000
const MAX_BUCKET_COUNT = 128
// A bucket's maximum duration as a fraction of the sampled time. Short early buckets give the skew sooner.
const MAX_BUCKET_FRACTION = 1 / 4
// A sample suggests a clock step if its residual exceeds MIN_STEP_US plus STEP_DEVIATION_COUNT standard deviations.
// STEP_SAMPLE_COUNT such samples that agree with each other restart the estimate.
const MIN_STEP_US = 2000
const STEP_DEVIATION_COUNT = 4
const STEP_SAMPLE_COUNT = 2

export function createClockEstimator () {
  // The tightest bounds of each initial sample, and then of each BUCKET_DURATION_US.
  let buckets = []
  let bucketStartUs = -Infinity
  let sampleCount = 0
  let stepCandidates = []
  let skewPrior
  let model = { atUs: 0, offsetUs: 0, skew: 0 }

  const getMidpoint = (bounds) => computeMidpoint(bounds, model.skew)
  const mergeBounds = (first, second) => intersectBounds(first, second, model.skew)
  const getOffsetUs = (localUs) => model.offsetUs + model.skew * (localUs - model.atUs)
  const getResidualUs = ({ atUs, offsetUs }) => offsetUs - getOffsetUs(atUs)

  function getUncertaintyUs (localUs) {
    return STEP_DEVIATION_COUNT * Math.sqrt(predictState(model, localUs).offsetVariance)
  }

  // Queueing shifts a sample's midpoint by at most its excess delay, so the tolerance includes that delay.
  function contradictsModel (bounds) {
    const midpoint = getMidpoint(bounds)
    const toleranceUs = MIN_STEP_US + STEP_DEVIATION_COUNT * model.noiseUs + getUncertaintyUs(midpoint.atUs)
    const delayUs = sampleCount < INITIAL_SAMPLE_COUNT
      ? midpoint.delayUs + model.minDelayUs
      : Math.abs(midpoint.delayUs - model.minDelayUs)
    return Math.abs(getResidualUs(midpoint)) > delayUs + toleranceUs
  }

  function isBucketComplete (localUs) {
    return localUs - bucketStartUs >=
      Math.min(BUCKET_DURATION_US, MAX_BUCKET_FRACTION * (localUs - buckets[0].lower.atUs))
  }

  function acceptBounds (bounds) {
    const isInitial = ++sampleCount <= INITIAL_SAMPLE_COUNT
    if (isInitial || isBucketComplete(bounds.lower.atUs)) {
      if (buckets.push(bounds) > MAX_BUCKET_COUNT) {
        buckets.shift()
        skewPrior = model
      }
      bucketStartUs = isInitial ? -Infinity : bounds.lower.atUs
    } else {
      buckets.push(mergeBounds(buckets.pop(), bounds))
    }
    const midpoints = buckets.map(getMidpoint)
    model = filterMidpoints(midpoints, skewPrior)

    // The offset, whether the median or the filter's, is clamped to the bounds of the newest samples.
    const correctionUs = isInitial ? computePercentile(midpoints.map(getResidualUs), 0.5) : 0
    const { lower, upper } = isInitial ? buckets.reduce(mergeBounds) : buckets.at(-1)
    model.offsetUs += clampValue(correctionUs, getResidualUs(lower), getResidualUs(upper))
  }

  function handleStepCandidate (bounds) {
    const isCompatible = (candidate) => getMidpoint(mergeBounds(candidate, bounds)).delayUs > -MIN_STEP_US
    stepCandidates = [...stepCandidates.filter(isCompatible), bounds]
    if (stepCandidates.length < STEP_SAMPLE_COUNT) return
    skewPrior = predictState(model, bounds.lower.atUs)
    buckets = []
    sampleCount = 0
    stepCandidates.splice(0).forEach(acceptBounds)
  }

  return {
    /** Ignores a sample that is not finite or whose round trip is negative, as when a clock stepped during it. */
    addSample (sample) {
      const bounds = createBounds(sample)
      const { delayUs } = getMidpoint(bounds)
      if (!Number.isFinite(delayUs) || hasNegativeDelay({ delayUs })) return
      if (sampleCount > 0 && contradictsModel(bounds)) return handleStepCandidate(bounds)
      // A slow sample fits the old offset and the new one alike, so only a faster one refutes a candidate.
      const excessUs = delayUs - model.minDelayUs
      stepCandidates = stepCandidates
        .filter((candidate) => 2 * excessUs > Math.abs(getResidualUs(getMidpoint(candidate))))
      acceptBounds(bounds)
    },

    /** Returns `localUs` unchanged until the first sample. */
    convertToHostUs: (localUs) => Math.round(localUs + getOffsetUs(localUs)),
    convertToLocalUs: (hostUs) => Math.round(model.atUs + (hostUs - model.offsetUs - model.atUs) / (1 + model.skew)),
    getSkewPpm: () => model.skew * 1e6,

    /** False during the initial samples, and from a suspected step until it is refuted or measured again. */
    isSettled: () => sampleCount >= INITIAL_SAMPLE_COUNT && stepCandidates.length === 0,

    /** Includes the one-way delay, as no ping measures the path's asymmetry. Null during the initial samples. */
    getErrorBoundUs (localUs) {
      if (sampleCount < INITIAL_SAMPLE_COUNT) return null
      return Math.ceil(Math.abs(model.minDelayUs) + getUncertaintyUs(localUs))
    }
  }
}
