import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  layOutBlocks, layOutMarkers, layOutThumbnails, layOutTicks, layOutTiles
} from '#views/components/editor/lane-layout.js'

const RANGES = Array.from(
  { length: 2000 },
  (_, index) => ({ outputStartFrame: index * 100, outputEndFrame: (index + 1) * 100 })
)

test('a tile holds the visible part of each range', () => {
  const blocks = layOutBlocks(RANGES, { startFrame: 150, endFrame: 320, frameWidth: 2 })
  assert.deepEqual(
    blocks.map(({ left, width, isRangeEnd }) => [left, width, isRangeEnd]),
    [[0, 100, true], [100, 200, true], [300, 40, false]]
  )
})

test('the width of a tile bounds its blocks and markers', () => {
  const tile = { startFrame: 0, endFrame: 200_000, frameWidth: 320 / 200_000 }
  const blocks = layOutBlocks(RANGES, tile)
  assert.equal(blocks.length, 160)
  assert.equal(Math.round(blocks.at(-1).left + blocks.at(-1).width), 320)
  assert.equal(layOutMarkers(RANGES.map((range) => ({ outputFrame: range.outputStartFrame })), tile).length, 40)
})

test('adjacent tiles hold each tick and each thumbnail once', () => {
  const spans = RANGES.map((range) => ({ ...range, startFrame: range.outputStartFrame + 7, video: { clip: {} } }))
  const timeline = { fps: 25, frameCount: 200_000, spans }
  const tiles = [0, 1, 2].map((index) => ({ startFrame: index * 50, endFrame: (index + 1) * 50, frameWidth: 2 }))
  assert.deepEqual(tiles.flatMap((tile) => layOutTicks(timeline, tile)).map(({ second }) => second), [0, 2, 4])
  const thumbnails = tiles.flatMap((tile) => layOutThumbnails(timeline, layOutBlocks(spans, tile), tile, 80))
  assert.deepEqual(
    thumbnails.map(({ takeFrame, width }) => [takeFrame, width]),
    [[27, 80], [67, 80], [97, 39], [127, 80], [167, 80]]
  )
})

test('a pinch draws the tiles at few zoom levels, and scales them to the exact zoom with the lane covered', () => {
  const options = { laneWidth: 344, isZoomed: true }
  const drawnFrameWidths = new Set()
  for (let frameWidth = 1; frameWidth < 4; frameWidth *= 1.01) {
    const tiles = layOutTiles({ ...options, frameWidth, isPinching: true })
    drawnFrameWidths.add(tiles.frameWidth)
    assert.ok(Math.abs(tiles.frameWidth * tiles.scaleX - frameWidth) < 1e-9)
    assert.ok(tiles.tileWidth * tiles.scaleX >= options.laneWidth / 2, `frameWidth ${frameWidth}`)
    assert.equal(layOutTiles({ ...options, frameWidth, isPinching: false }).scaleX, 1)
  }
  assert.ok(drawnFrameWidths.size <= 7, `${drawnFrameWidths.size} zoom levels`)
})
