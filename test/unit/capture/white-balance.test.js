import assert from 'node:assert/strict'
import { test } from 'node:test'

import { computeColorCorrection, estimateLight } from '#platform/camera/white-balance.js'
import { SRGB_CALIBRATION } from '#test/fakes/vision-camera/phone-cameras.js'

const computeCorrection = (kelvin, tint, colorCalibrations = [SRGB_CALIBRATION]) =>
  computeColorCorrection({ kelvin, tint, colorCalibrations })

function assertClose (actual, expected) {
  const isClose = expected.every((value, index) => Math.abs(actual[index] - value) <= 0.01 * Math.max(1, value))
  assert.ok(isClose, `${actual} is not within 1% of ${expected}`)
}

test('D65, which is 6504 K with tint +10, needs no correction on an sRGB sensor', () => {
  const { gains, transform } = computeCorrection(6504, 10)
  assertClose(gains, [1, 1, 1])
  assertClose(transform, [1, 0, 0, 0, 1, 0, 0, 0, 1])
})

test('illuminant A, which is (1.845, 0.826, 0.233) in linear sRGB, becomes neutral', () => {
  assertClose(computeCorrection(2856, 0).gains, [1, 1.845 / 0.826, 1.845 / 0.233])
})

test('a positive tint lowers the share of green', () => {
  const computeGreenShare = ([red, green, blue]) => green / (red + blue)
  assert.ok(computeGreenShare(computeCorrection(5000, 50).gains) < computeGreenShare(computeCorrection(5000, 0).gains))
})

test('each calibration applies at and beyond its own illuminant', () => {
  const scaleRed = (value, index) => index < 3 ? value / 2 : value
  const tungsten = { ...SRGB_CALIBRATION, illuminant: 17, colorMatrix: SRGB_CALIBRATION.colorMatrix.map(scaleRed) }
  assertClose(
    computeCorrection(2500, 0, [SRGB_CALIBRATION, tungsten]).gains, computeCorrection(2500, 0, [tungsten]).gains
  )
  assertClose(computeCorrection(9000, 0, [tungsten, SRGB_CALIBRATION]).gains, computeCorrection(9000, 0).gains)
})

test('the corners of the range give finite gains of at least 1', () => {
  for (const [kelvin, tint] of [[2000, -150], [2000, 150], [10000, -150], [10000, 150]]) {
    assert.ok(computeCorrection(kelvin, tint).gains.every((gain) => gain >= 1 && Number.isFinite(gain)))
  }
})

test('the light that is estimated from gains gives those gains again', () => {
  const colorCalibrations = [SRGB_CALIBRATION]
  for (const kelvin of [2700, 3200, 4300, 5600, 7500, 9500]) {
    for (const tint of [-60, 0, 30]) {
      const { gains } = computeColorCorrection({ kelvin, tint, colorCalibrations })
      const light = estimateLight({ gains, colorCalibrations })
      const isNear = Math.abs(light.kelvin / kelvin - 1) < 0.005 && Math.abs(light.tint - tint) < 1
      assert.ok(isNear, `${kelvin} K and tint ${tint} are estimated as ${light.kelvin} K and ${light.tint}`)
    }
  }
})
