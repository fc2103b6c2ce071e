// The histogram, waveform and RGB parade of one small RGBA frame, each as an opaque RGBA image. Every pixel is counted.
// The loops are lookups and additions with no calls, because Hermes interprets them.

export const SCOPE_FRAME_SIZE = { width: 160, height: 90 }

const { width: FRAME_WIDTH } = SCOPE_FRAME_SIZE
const FRAME_ROW_BYTES = 4 * FRAME_WIDTH
// One row for each IRE, with 100 at the top.
const SCOPE_HEIGHT = 101
const GRATICULE_IRES = [0, 25, 50, 75, 100]
const GRATICULE_LEVEL = 56
const HISTOGRAM_BIN_COUNT = 64
const HISTOGRAM_LEVEL = 230
const PARADE_CHANNEL_WIDTH = FRAME_WIDTH / 4
// The 8-bit intensity that one source pixel adds to a trace. It is high enough for a single pixel to be visible.
const TRACE_LEVEL = 64

/** `rowOffsets` maps an 8-bit level to the byte offset of its row. */
function createTemplate (width, graticuleIres) {
  const getRowOffset = (ire) => 4 * width * (100 - ire)
  const pixels = new Uint8ClampedArray(4 * width * SCOPE_HEIGHT)
  for (const ire of graticuleIres) pixels.fill(GRATICULE_LEVEL, getRowOffset(ire), getRowOffset(ire - 1))
  for (let offset = 3; offset < pixels.length; offset += 4) pixels[offset] = 255
  const rowOffsets = Int32Array.from({ length: 256 }, (_, level) => getRowOffset(Math.round(level / 2.55)))
  return { pixels, rowOffsets }
}

function defineScope ({ width, graticuleIres, drawTrace }) {
  let template = null

  return function computeScope (frame) {
    template ??= createTemplate(width, graticuleIres)
    const pixels = template.pixels.slice()
    drawTrace(frame, pixels, template.rowOffsets)
    return { width, height: SCOPE_HEIGHT, pixels: new Uint8Array(pixels.buffer) }
  }
}

/** One bar for each channel and bin, scaled to the highest. Bars that overlap add up to white. */
function drawHistogram (frame, pixels) {
  const rowBytes = 4 * HISTOGRAM_BIN_COUNT
  // Indexed like the bytes of a row of the image.
  const counts = new Int32Array(rowBytes)
  for (let offset = 0, { length } = frame; offset < length; offset += 4) {
    counts[frame[offset] & 0xfc]++
    counts[frame[offset + 1] & 0xfc | 1]++
    counts[frame[offset + 2] & 0xfc | 2]++
  }
  const maxCount = Math.max(...counts)
  counts.forEach((count, index) => {
    const topRow = SCOPE_HEIGHT - Math.ceil(SCOPE_HEIGHT * count / maxCount)
    for (let offset = topRow * rowBytes + index, { length } = pixels; offset < length; offset += rowBytes) {
      pixels[offset] = HISTOGRAM_LEVEL
    }
  })
}

function drawWaveform (frame, pixels, rowOffsets) {
  for (let columnOffset = 0, { length } = frame; columnOffset < FRAME_ROW_BYTES; columnOffset += 4) {
    const greenOffset = columnOffset + 1
    for (let offset = columnOffset; offset < length; offset += FRAME_ROW_BYTES) {
      // The Rec.709 luma weights, times 2^16.
      const luma = (13933 * frame[offset] + 46871 * frame[offset + 1] + 4732 * frame[offset + 2] + 0x8000) >> 16
      pixels[rowOffsets[luma] + greenOffset] += TRACE_LEVEL
    }
  }
}

function drawParade (frame, pixels, rowOffsets) {
  for (let column = 0, { length } = frame; column < FRAME_WIDTH; column++) {
    const redOffset = 4 * (column >> 2)
    const greenOffset = redOffset + 4 * PARADE_CHANNEL_WIDTH + 1
    const blueOffset = redOffset + 8 * PARADE_CHANNEL_WIDTH + 2
    for (let offset = 4 * column; offset < length; offset += FRAME_ROW_BYTES) {
      pixels[rowOffsets[frame[offset]] + redOffset] += TRACE_LEVEL
      pixels[rowOffsets[frame[offset + 1]] + greenOffset] += TRACE_LEVEL
      const blueIndex = rowOffsets[frame[offset + 2]] + blueOffset
      pixels[blueIndex] += TRACE_LEVEL
      // Pure blue is too dark to read on black.
      pixels[blueIndex - 1] = pixels[blueIndex] >> 1
    }
  }
}

/** Each takes the RGBA bytes of a frame of SCOPE_FRAME_SIZE, and returns `{ width, height, pixels }`. */
export const SCOPE_FUNCTIONS = {
  histogram: defineScope({ width: HISTOGRAM_BIN_COUNT, graticuleIres: [], drawTrace: drawHistogram }),
  waveform: defineScope({ width: FRAME_WIDTH, graticuleIres: GRATICULE_IRES, drawTrace: drawWaveform }),
  parade: defineScope({ width: 3 * PARADE_CHANNEL_WIDTH, graticuleIres: GRATICULE_IRES, drawTrace: drawParade })
}
