// The conversion from a camera's colour space to Rec.709, as a 3D table. Proxies and the built-in monitoring looks
// apply the same table, so native code and shaders hold no colour maths.

import { CAMERA_COLOUR_SPACES } from './camera-colour-spaces.js'

const LUT_SIZE = 33
// Linear values up to the knee are unchanged, so a grey card and skin match those of an SDR camera.
const KNEE = 0.5

/** An extended Reinhard curve with slope 1 at the knee, which reaches 1 at `peak`. */
function compressHighlights (linear, peak) {
  if (linear <= KNEE) return Math.max(linear, 0)
  if (linear >= peak) return 1
  const excess = (linear - KNEE) / (1 - KNEE)
  const peakExcess = (peak - KNEE) / (1 - KNEE)
  return KNEE + (1 - KNEE) * excess * (1 + excess / peakExcess ** 2) / (1 + excess)
}

export const encodeRec709 = (linear) => linear < 0.018 ? 4.5 * linear : 1.099 * linear ** 0.45 - 0.099

/**
 * Returns null for SDR. `table` holds RGB triples from 0 to 1 in .cube order: red varies fastest, then green, then
 * blue. Its input is the camera's non-linear R'G'B' from 0 to 1, after range expansion and the YCbCr matrix.
 *
 * @param {'SDR' | 'HLG' | 'Log' | 'Log2'} colour
 * @returns {{ size: number, table: Float32Array } | null}
 */
export function buildRec709Lut (colour) {
  if (colour === 'SDR') return null
  const { decodeSignal, rec709Matrix } = CAMERA_COLOUR_SPACES[colour]
  const linearValues = Array.from({ length: LUT_SIZE }, (_, index) => decodeSignal(index / (LUT_SIZE - 1)))
  const peak = decodeSignal(1)
  const table = new Float32Array(3 * LUT_SIZE ** 3)
  let offset = 0
  for (const blue of linearValues) {
    for (const green of linearValues) {
      for (const red of linearValues) {
        for (const row of rec709Matrix) {
          table[offset++] = encodeRec709(compressHighlights(row[0] * red + row[1] * green + row[2] * blue, peak))
        }
      }
    }
  }
  return { size: LUT_SIZE, table }
}
