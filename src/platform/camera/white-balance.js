// Camera2 takes white balance as channel gains and a colour matrix, not as a temperature. This computes both from the
// sensor's calibration, as the DNG specification does. Matrices are 3x3, in row-major order.

import { clampValue } from '#core/foundation/common/numbers.js'
import { KELVIN_RANGE, TINT_RANGE } from '#core/foundation/services/camera-settings.js'

// Keyed by EXIF LightSource value. The other values are close to D55.
const ILLUMINANT_KELVINS = { 2: 4150, 3: 2856, 14: 4150, 17: 2856, 21: 6504, 22: 7504, 23: 5003, 24: 3200 }
const D55_KELVIN = 5503
const TINT_PER_UV = 3000
const XYZ_D50_TO_SRGB = [
  3.1338561, -1.6168667, -0.4906146,
  -0.9787684, 1.9161415, 0.0334540,
  0.0719453, -0.2289914, 1.4052427
]
const AXES = [0, 1, 2]
const BISECTION_COUNT = 12

const sumOverAxes = (getTerm) => getTerm(0) + getTerm(1) + getTerm(2)
const transformVector = (matrix, vector) => AXES.map((row) =>
  sumOverAxes((axis) => matrix[3 * row + axis] * vector[axis]))
const multiplyMatrices = (left, right) => AXES.flatMap((row) => AXES.map((column) =>
  sumOverAxes((axis) => left[3 * row + axis] * right[3 * axis + column])))

/** Returns the red, green and blue `gains` (the least is 1) and the `transform` from balanced sensor RGB to sRGB. */
export function computeColorCorrection ({ kelvin, tint, colorCalibrations }) {
  const [first, second = first] = colorCalibrations
  const [firstMired, secondMired] = [first, second].map(({ illuminant }) =>
    1e6 / (ILLUMINANT_KELVINS[illuminant] ?? D55_KELVIN))
  const miredSpan = secondMired - firstMired
  const weight = miredSpan === 0 ? 0 : clampValue((1e6 / kelvin - firstMired) / miredSpan, 0, 1)
  const interpolateMatrix = (key) => first[key].map((value, index) => value + weight * (second[key][index] - value))

  // The warmest settings can leave the sensor's gamut, where the blue response would be zero or less.
  const neutral = transformVector(interpolateMatrix('colorMatrix'), computeWhitePoint(kelvin, tint))
    .map((response) => Math.max(response, 0.05))
  return {
    gains: neutral.map((response) => Math.max(...neutral) / response),
    transform: multiplyMatrices(XYZ_D50_TO_SRGB, interpolateMatrix('forwardMatrix'))
  }
}

/** Returns the argument in `range` at which the increasing `computeValue` is nearest to `target`. */
function findByBisection (range, computeValue, target) {
  let [low, high] = range
  for (let count = 0; count < BISECTION_COUNT; count++) {
    const middle = (low + high) / 2
    if (computeValue(middle) < target) low = middle
    else high = middle
  }
  return (low + high) / 2
}

const computeRedBlueRatio = ([red, , blue]) => red / blue
const computeMagentaGreenRatio = ([red, green, blue]) => red * blue / green ** 2

/** The inverse of `computeColorCorrection`: returns the `kelvin` and `tint` that give `gains`. */
export function estimateLight ({ gains, colorCalibrations }) {
  const computeGains = (kelvin, tint) => computeColorCorrection({ kelvin, tint, colorCalibrations }).gains
  const findKelvin = (tint) => findByBisection(
    KELVIN_RANGE, (kelvin) => computeRedBlueRatio(computeGains(kelvin, tint)), computeRedBlueRatio(gains)
  )
  const computeRatioAtTint = (tint) => computeMagentaGreenRatio(computeGains(findKelvin(tint), tint))
  const tint = findByBisection(TINT_RANGE, computeRatioAtTint, computeMagentaGreenRatio(gains))
  return { kelvin: findKelvin(tint), tint }
}

/** Returns the light's XYZ. A positive `tint` describes greener light, so the correction adds magenta. */
function computeWhitePoint (kelvin, tint) {
  const [locusU, locusV] = computePlanckianUv(kelvin)
  const [nextU, nextV] = computePlanckianUv(kelvin + 1)
  const scale = tint / TINT_PER_UV / Math.hypot(nextU - locusU, nextV - locusV)
  const u = locusU + scale * (nextV - locusV)
  const v = locusV - scale * (nextU - locusU)
  return [1.5 * u / v, 1, (4 - u - 10 * v) / (2 * v)]
}

/** Krystek's approximation of the Planckian locus in CIE 1960 coordinates, valid from 1000 to 15000 K. */
function computePlanckianUv (kelvin) {
  const evaluatePolynomial = (constant, linear, quadratic) => constant + linear * kelvin + quadratic * kelvin ** 2
  return [
    evaluatePolynomial(0.860117757, 1.54118254e-4, 1.28641212e-7) / evaluatePolynomial(1, 8.42420235e-4, 7.08145163e-7),
    evaluatePolynomial(0.317398726, 4.22806245e-5, 4.20481691e-8) / evaluatePolynomial(1, -2.89741816e-5, 1.61456053e-7)
  ]
}
