// Each video tool on a known image, through the real shader.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { LUT_SIZES, parseCube, sampleLut } from '#core/capture/luts/cube.js'
import { encodeLutTexture } from '#core/capture/luts/lut-texture.js'
import { listFalseColourBands } from '#core/capture/monitoring/false-colour.js'
import { createMonitorRenderer } from '#core/capture/monitoring/monitor-renderer.js'
import { monitoringSlice } from '#core/capture/monitoring/monitoring-slice.js'
import { CAMERA_COLOUR_SPACES } from '#core/foundation/colour/camera-colour-spaces.js'
import { assertColour, createGrey, createMonitorFrame, getPixel } from '#test/support/bitmaps.js'
import { buildCubeText } from '#test/support/cube-files.js'
import { loadHeadlessSkia, readImage } from '#test/support/headless-skia.js'

const renderer = createMonitorRenderer(await loadHeadlessSkia())
const { settings } = monitoringSlice.getInitialState()
// Column x is x IRE.
const RAMP = createMonitorFrame({ width: 101, height: 120 }, createGrey)
// Each pixel's colour is its position.
const POSITIONS = createMonitorFrame({ width: 160, height: 90 }, (x, y) => [x, y, 0])

const renderFrame = (frame, { lut = null, ...options } = {}) =>
  readImage(renderer.renderVideo({ frame, lut, options: { ...settings, colour: 'SDR', ...options } }))
const listIndices = (length) => [...Array(length).keys()]

function createLut (cubeOptions) {
  const cube = parseCube(Buffer.from(buildCubeText(cubeOptions)))
  return { ...cube, image: renderer.createLutImage(cube.size, encodeLutTexture(cube)) }
}

test('with no tool the output equals the frame', () => assert.deepEqual(renderFrame(POSITIONS), POSITIONS.nativeBuffer))

test('a frame is turned upright, and mirrored if the preview is', () => {
  for (const [overrides, expectedWidth, expectedTopLeft] of [
    [{ rotationDegrees: 90 }, 90, [0, 89]],
    [{ rotationDegrees: 180 }, 160, [159, 89]],
    [{ rotationDegrees: 270 }, 90, [159, 0]],
    [{ isPreviewMirrored: true }, 160, [159, 0]],
    [{ rotationDegrees: 90, isPreviewMirrored: true }, 90, [0, 0]]
  ]) {
    const bitmap = renderFrame({ ...POSITIONS, ...overrides })
    assert.equal(bitmap.width, expectedWidth)
    assertColour(getPixel(bitmap, 0, 0), expectedTopLeft, 0)
  }
})

test('the loupe magnifies its target three times, stays inside the picture, and leaves the rest', () => {
  const centred = renderFrame(POSITIONS, { tools: { loupe: true } })
  assertColour(getPixel(centred, 80 + 15, 45 - 15), [85, 40])
  assertColour(getPixel(centred, 80 + 25, 45), [105, 45], 0)
  const inCorner = renderFrame(POSITIONS, { tools: { loupe: true }, loupeTarget: { x: 1, y: 0 } })
  assertColour(getPixel(inCorner, 160 - 30, 30), [150, 10])
})

test('peaking marks a sharp edge, and neither a blurred edge nor noise', () => {
  const getIre = (x) => x < 40 ? 20 : Math.max(20, Math.min(80, 80 - 5 * (x - 90)))
  const frame = createMonitorFrame({ width: 160, height: 9 }, (x, y) => createGrey(getIre(x) + (x + y) % 2))
  const bitmap = renderFrame(frame, { tools: { peaking: true } })
  assert.deepEqual(listIndices(160).filter((x) => String(getPixel(bitmap, x, 4)) === '0,255,255'), [39, 40])
})

for (const zebraIre of [70, 85, 100]) {
  test(`zebras at ${zebraIre} IRE stripe exactly the levels from there up, measured before the LUT`, () => {
    const lut = createLut({ transform: () => [0.2, 0.2, 0.2] })
    const bitmap = renderFrame(RAMP, { tools: { zebras: true }, zebraIre, lut })
    const isStriped = (x) => new Set(listIndices(RAMP.height).map((y) => getPixel(bitmap, x, y)[0])).size === 2
    assert.deepEqual(listIndices(101).filter(isStriped), listIndices(101).slice(zebraIre))
  })
}

test('false colour paints each level as its legend says, and other levels grey', () => {
  for (const colour of ['SDR', 'Log']) {
    const bitmap = renderFrame(RAMP, { tools: { falseColour: true }, colour })
    for (const ire of listIndices(101)) {
      const band = listFalseColourBands(colour).find(({ minIre, maxIre }) => minIre <= ire && ire <= maxIre)
      assertColour(getPixel(bitmap, ire, 0), band?.rgb ?? createGrey(ire))
    }
  }
  const redFrame = createMonitorFrame({ width: 2, height: 2 }, () => [255, 0, 0])
  assertColour(getPixel(renderFrame(redFrame, { tools: { falseColour: true } }), 0, 0), createGrey(21.26))
})

test('the grey and skin bands hold a grey card and one stop above it on each published curve', () => {
  for (const [colour, { decodeSignal }] of Object.entries(CAMERA_COLOUR_SPACES)) {
    for (const [name, reflectance] of Object.entries({ black: 0, grey: 0.18, skin: 0.36 })) {
      const { minIre, maxIre } = listFalseColourBands(colour).find((band) => band.name === name)
      assert.ok(
        decodeSignal(minIre / 100) <= reflectance && reflectance < decodeSignal(maxIre / 100), `${colour} ${name}`
      )
    }
  }
})

for (const size of LUT_SIZES) {
  test(`the shader applies a LUT of size ${size} as sampleLut does`, () => {
    const transform = ([red, green, blue]) => [1.6 * blue - 0.3, red * green, Math.sin(9 * red + 5 * blue) ** 2]
    const lut = createLut({ size, transform, header: ['DOMAIN_MIN -0.1 0 0.1', 'DOMAIN_MAX 1.1 1 0.9'] })
    const frame = createMonitorFrame({ width: 256, height: 16 }, (x, y) => [17 * y, 17 * (x % 16), x])
    const bitmap = renderFrame(frame, { lut })
    for (const index of listIndices(256 * 16)) {
      const output = sampleLut(lut, getPixel(frame.nativeBuffer, index, 0).map((level) => level / 255))
      assertColour(getPixel(bitmap, index, 0), Uint8ClampedArray.from(output, (value) => 255 * value))
    }
  })
}
