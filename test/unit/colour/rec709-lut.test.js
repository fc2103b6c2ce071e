import assert from 'node:assert/strict'
import { test } from 'node:test'

import { CAMERA_COLOUR_SPACES } from '#core/foundation/colour/camera-colour-spaces.js'
import { buildRec709Lut } from '#core/foundation/colour/rec709-lut.js'
import { COLOURS } from '#core/foundation/services/camera-settings.js'

const { HLG, Log, Log2 } = CAMERA_COLOUR_SPACES

// ITU-R BT.2407.
const REC_2020_TO_REC_709 = [[1.6605, -0.5876, -0.0728], [-0.1246, 1.1329, -0.0083], [-0.0182, -0.1006, 1.1187]]
// OpenColorIO's ACES configs.
const APPLE_WIDE_GAMUT_TO_AP0 = [
  [0.694961049318, 0.241405268785, 0.063633681897],
  [0.047362746415, 1.004295925054, -0.051658671469],
  [-0.02198978936, -0.028989104971, 1.050978894331]
]
const REC_709_TO_AP0 = [
  [0.439632981919, 0.382988698152, 0.177378319929],
  [0.089776442959, 0.813439428749, 0.096784128292],
  [0.017541170383, 0.111546553302, 0.870912276314]
]

function assertClose (actual, expected, tolerance) {
  const actualValues = [actual].flat(2)
  for (const [index, value] of [expected].flat(2).entries()) {
    assert.ok(Math.abs(actualValues[index] - value) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`)
  }
}

const multiplyMatrices = (left, right) =>
  left.map((row) => row.map((_, column) => row.reduce((sum, value, index) => sum + value * right[index][column], 0)))

function readNode ({ size, table }, red, green, blue) {
  const offset = 3 * (red + size * (green + size * blue))
  return [...table.subarray(offset, offset + 3)]
}

test('Apple Log and Log 2 decode to the published reflectances', () => {
  for (const { decodeSignal } of [Log, Log2]) {
    assertClose([0.150476452301, 0.488272458527, 0.694552983055].map(decodeSignal), [0, 0.18, 1], 1e-9)
    assertClose(decodeSignal(1), 12, 1e-4)
  }
})

test('HLG decodes to the reference levels of BT.2408', () => {
  assertClose([0, 0.38, 0.75].map(HLG.decodeSignal), [0, 0.18, 1], 0.002)
  assertClose(HLG.decodeSignal(1) / HLG.decodeSignal(0.5), 12, 1e-5)
})

test('the gamut matrices equal the published ones', () => {
  assertClose(HLG.rec709Matrix, REC_2020_TO_REC_709, 1e-4)
  assertClose(Log.rec709Matrix, REC_2020_TO_REC_709, 1e-4)
  assertClose(multiplyMatrices(REC_709_TO_AP0, Log2.rec709Matrix), APPLE_WIDE_GAMUT_TO_AP0, 1e-9)
})

test('SDR needs no table', () => assert.equal(buildRec709Lut('SDR'), null))

test('the table is in .cube order, and is the plain Rec.709 encoding below the knee', () => {
  const linear = [14, 12, 10].map((index) => (index / 32) ** 2 / 3 / 0.26496256)
  const expected = REC_2020_TO_REC_709.map((row) =>
    1.099 * row.reduce((sum, value, index) => sum + value * linear[index], 0) ** 0.45 - 0.099)
  assertClose(readNode(buildRec709Lut('HLG'), 14, 12, 10), expected, 1e-4)
})

for (const colour of COLOURS.filter((name) => name !== 'SDR')) {
  test(`${colour} greys stay neutral and rise from black to white without clipping`, () => {
    const lut = buildRec709Lut(colour)
    const greys = Array.from({ length: lut.size }, (_, index) => readNode(lut, index, index, index))
    for (const [red, green, blue] of greys) assertClose([green, blue], [red, red], 1e-6)
    const levels = greys.map(([red]) => red)
    assertClose([levels[0], levels.at(-1)], [0, 1], 1e-6)
    assert.ok(levels.every((level, index) => level === 0 || level > levels[index - 1]))
    assert.ok(lut.table.every((value) => value >= 0 && value <= 1))
  })
}
