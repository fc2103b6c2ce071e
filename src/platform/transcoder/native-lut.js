// The colour table in the form that native code takes, for transcoded and live proxies alike.

import { buildRec709Lut } from '#core/foundation/colour/rec709-lut.js'

const lutsByColour = new Map()

function convertToRgbaBytes (table) {
  const values = new Float32Array(table.length / 3 * 4).fill(1)
  for (let index = 0; index < table.length; index++) values[index + Math.floor(index / 3)] = table[index]
  return new Uint8Array(values.buffer)
}

/** Returns `{ size, rgbaBase64 }`, or null for SDR. Only the first call for a `colour` is slow. */
export function getNativeLut (crypto, colour) {
  if (!lutsByColour.has(colour)) {
    const lut = buildRec709Lut(colour)
    lutsByColour.set(colour, lut && { size: lut.size, rgbaBase64: crypto.encodeBase64(convertToRgbaBytes(lut.table)) })
  }
  return lutsByColour.get(colour)
}
