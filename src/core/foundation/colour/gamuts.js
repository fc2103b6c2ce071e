// RGB gamuts as CIE xy primaries, and the matrix from each to Rec.709. All have a D65 white, so nothing is adapted.

import { computeDotProduct } from '#core/foundation/common/numbers.js'

const D65 = [0.3127, 0.329]
const REC_709_PRIMARIES = [[0.64, 0.33], [0.3, 0.6], [0.15, 0.06]]

export const REC_2020_PRIMARIES = [[0.708, 0.292], [0.17, 0.797], [0.131, 0.046]]
export const APPLE_WIDE_GAMUT_PRIMARIES = [[0.725, 0.301], [0.221, 0.814], [0.068, -0.076]]

const computeCrossProduct = ([a, b, c], [x, y, z]) => [b * z - c * y, c * x - a * z, a * y - b * x]
const convertToXyz = ([x, y]) => [x / y, 1, (1 - x - y) / y]

/** Returns the coordinates of `vector` in a basis of three vectors, by Cramer's rule. */
function solveCoordinates ([first, second, third], vector) {
  const normals = [[second, third], [third, first], [first, second]].map((pair) => computeCrossProduct(...pair))
  return normals.map((normal) => computeDotProduct(normal, vector) / computeDotProduct(normals[0], first))
}

/** Returns the XYZ of full red, green and blue, which sum to white. */
function computeXyzBasis (primaries) {
  const directions = primaries.map(convertToXyz)
  const scales = solveCoordinates(directions, convertToXyz(D65))
  return directions.map((direction, index) => direction.map((value) => value * scales[index]))
}

/** Returns the rows of the matrix from linear RGB with `primaries` to linear Rec.709. */
export function computeRec709Matrix (primaries) {
  const rec709Basis = computeXyzBasis(REC_709_PRIMARIES)
  const columns = computeXyzBasis(primaries).map((xyz) => solveCoordinates(rec709Basis, xyz))
  return [0, 1, 2].map((rowIndex) => columns.map((column) => column[rowIndex]))
}
