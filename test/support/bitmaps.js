// Test images. A bitmap is `{ width, height, pixels }` with RGBA bytes, and a colour is three levels from 0 to 255.

import assert from 'node:assert/strict'

export const createGrey = (ire) => Array(3).fill(Math.round(2.55 * ire))

function createBitmap ({ width, height }, getColour) {
  const pixels = new Uint8Array(4 * width * height).fill(255)
  for (let index = 0; index < width * height; index++) {
    pixels.set(getColour(index % width, Math.floor(index / width)), 4 * index)
  }
  return { width, height, pixels }
}

export const createMonitorFrame = (size, getColour, overrides) =>
  ({ ...size, nativeBuffer: createBitmap(size, getColour), rotationDegrees: 0, ...overrides })

export const getPixel = ({ width, pixels }, x, y) => [0, 1, 2].map((channel) => pixels[4 * (y * width + x) + channel])

export function assertColour (actual, expected, tolerance = 1) {
  const isClose = expected.every((value, channel) => Math.abs(actual[channel] - value) <= tolerance)
  assert.ok(isClose, `colour ${actual} is not within ${tolerance} of ${expected}`)
}
