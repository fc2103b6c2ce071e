// A LUT as the pixels of a 2D texture, which is also how an imported LUT is stored. Each blue slice is one tile, in a
// grid that fits any GPU. Pixels are RGBA half floats, so outputs outside 0 to 1 still interpolate correctly.

const HALF_FLOAT_ONE = 0x3c00
const HALF_FLOAT_MAX = 0x7bff
// The difference between the two exponent biases, less half a unit for rounding.
const HALF_FLOAT_OFFSET = ((127 - 15) << 23) - 0x1000

export function getTextureLayout (size) {
  const columnCount = Math.ceil(Math.sqrt(size))
  const width = columnCount * size
  return { columnCount, width, height: Math.ceil(size / columnCount) * size, bytesPerRow: 8 * width }
}

function convertToHalfFloat (floatBits) {
  const magnitude = ((floatBits & 0x7fffffff) - HALF_FLOAT_OFFSET) >> 13
  if (magnitude < 0) return 0
  return (floatBits >> 16 & 0x8000) | (magnitude > HALF_FLOAT_MAX ? HALF_FLOAT_MAX : magnitude)
}

export function encodeLutTexture ({ size, table }) {
  const { columnCount, width, height } = getTextureLayout(size)
  const floatBits = new Int32Array(table.buffer)
  const pixels = new Uint16Array(4 * width * height).fill(HALF_FLOAT_ONE)
  let index = 0
  for (let blue = 0; blue < size; blue++) {
    for (let green = 0; green < size; green++) {
      const rowOffset = 4 * ((Math.floor(blue / columnCount) * size + green) * width + blue % columnCount * size)
      for (let offset = rowOffset; offset < rowOffset + 4 * size; offset += 4) {
        pixels[offset] = convertToHalfFloat(floatBits[index++])
        pixels[offset + 1] = convertToHalfFloat(floatBits[index++])
        pixels[offset + 2] = convertToHalfFloat(floatBits[index++])
      }
    }
  }
  return new Uint8Array(pixels.buffer)
}
