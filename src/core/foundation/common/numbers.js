// Small numeric utilities.

export const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum)

export const sumValues = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0)

export const findNearestValue = (values, target) =>
  values.reduce((nearest, value) => Math.abs(value - target) < Math.abs(nearest - target) ? value : nearest)

/** Returns the percentile at `fraction` (0 to 1) with linear interpolation, so 0.5 is the median. */
export function computePercentile (values, fraction) {
  const sorted = [...values].sort((left, right) => left - right)
  const position = (sorted.length - 1) * fraction
  const lower = sorted[Math.floor(position)]
  return lower + (sorted[Math.ceil(position)] - lower) * (position % 1)
}

export const roundToEven = (value) => 2 * Math.round(value / 2)

/** One step of an exponential moving average. A null `average` has no samples yet, and becomes `value`. */
export const updateAverage = (average, value, weight) => average === null ? value : average + weight * (value - average)

export function computeDotProduct (left, right) {
  let sum = 0
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index]
  return sum
}
