// Each scope on known images, from the camera's frame to the scope's image.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createMonitorRenderer } from '#core/capture/monitoring/monitor-renderer.js'
import { monitoringSlice, TOOL_NAMES } from '#core/capture/monitoring/monitoring-slice.js'
import { createGrey, createMonitorFrame, getPixel } from '#test/support/bitmaps.js'
import { loadHeadlessSkia, readImage } from '#test/support/headless-skia.js'

const renderer = createMonitorRenderer(await loadHeadlessSkia())
// No other tool may change what a scope measures.
const tools = Object.fromEntries(TOOL_NAMES.map((name) => [name, true]))
const options = { ...monitoringSlice.getInitialState().settings, tools, colour: 'SDR' }
const SIZE = { width: 320, height: 180 }
// Three quarters at 80, 40 and 20 IRE, whose luma is 47 IRE, then white.
const PATCHES = createMonitorFrame(SIZE, (x) => x < 240 ? [204, 102, 51] : createGrey(100))

const renderScope = (name, frame) => readImage(renderer.renderScopes({ frame, options, scopeNames: [name] })[0])
const listLitIres = (scope, x, channel) =>
  [...Array(101).keys()].filter((ire) => getPixel(scope, x, 100 - ire)[channel] > 200)

test('the histogram has a bar for each level of each channel, in proportion to its area', () => {
  const scope = renderScope('histogram', PATCHES)
  const listBars = (channel) => [...Array(scope.width).keys()]
    .map((bin) => [bin, listLitIres(scope, bin, channel).length])
    .filter(([, height]) => height > 0)
  assert.deepEqual([0, 1, 2].map(listBars), [51, 25, 12].map((bin) => [[bin, 101], [63, 34]]))
})

test('the waveform shows the luma of each column', () => {
  const patches = renderScope('waveform', PATCHES)
  assert.deepEqual([0, 119, 120, 159].map((x) => listLitIres(patches, x, 1)), [[47], [47], [100], [100]])
  const ramp = renderScope('waveform', createMonitorFrame(SIZE, (x) => createGrey(Math.min(100, x >> 1))))
  for (let x = 0; x <= 100; x++) assert.deepEqual(listLitIres(ramp, x, 1), [x])
})

test('the waveform follows the upright picture, and does not average fine detail', () => {
  assert.deepEqual(listLitIres(renderScope('waveform', { ...PATCHES, rotationDegrees: 90 }), 0, 1), [47, 100])
  const lines = createMonitorFrame(SIZE, (x, y) => createGrey(y % 3 === 0 ? 100 : 0))
  assert.deepEqual(listLitIres(renderScope('waveform', lines), 80, 1), [0, 100])
})

test('the parade shows red, green and blue side by side', () => {
  const scope = renderScope('parade', PATCHES)
  const listChannelIres = (channel) => [0, 39].flatMap((x) => listLitIres(scope, 40 * channel + x, channel))
  assert.deepEqual([0, 1, 2].map(listChannelIres), [[80, 100], [40, 100], [20, 100]])
})
