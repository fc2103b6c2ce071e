import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { decodeFrameStrip, drawFrameStrip } from '#dev/scene/frame-strip.js'

const SIZE = { width: 640, height: 360 }

/** Returns the luma of the picture's bottom row. */
function drawBottomRow (fields) {
  const row = new Uint8Array(SIZE.width)
  const context = {
    canvas: SIZE,
    fillRect: (x, y, width) => row.fill(parseInt(context.fillStyle.slice(-2), 16), x, x + width)
  }
  drawFrameStrip(context, fields)
  return row
}

const decodeRow = (row) => decodeFrameStrip({ ...SIZE, getLuma: (x) => row[x] })

test('a strip decodes to its slot and time, and to null once any cell is inverted', () => {
  fc.assert(fc.property(fc.nat(4), fc.nat(2 ** 29 - 1), fc.nat(39), (slot, sceneMs, cellIndex) => {
    const row = drawBottomRow({ slot, sceneUs: sceneMs * 1000 })
    assert.deepEqual(decodeRow(row), { slot, sceneMs })
    assert.equal(decodeRow(row.fill(255 - row[8 * cellIndex], 8 * cellIndex, 8 * cellIndex + 8)), null)
  }), { seed: 1, numRuns: 300 })
})

test('a black or white picture has no strip', () => {
  for (const luma of [0, 255]) assert.equal(decodeRow(new Uint8Array(SIZE.width).fill(luma)), null)
})
