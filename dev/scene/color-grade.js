// Applies a camera's exposure, white balance and colour setting to the scene. The transfer functions are the published
// encoding ones, which the app's Rec.709 looks invert.

import { encodeRec709 } from '#core/foundation/colour/rec709-lut.js'

export const SCENE_KELVIN = 5600
const HLG_REFERENCE_WHITE = 0.265

const TO_REC_709 = [[1, 0, 0], [0, 1, 0], [0, 0, 1]]
const TO_REC_2020 = [[0.6274, 0.3293, 0.0433], [0.0691, 0.9195, 0.0114], [0.0164, 0.088, 0.8956]]
const TO_APPLE_WIDE_GAMUT = [[0.6081, 0.2594, 0.1325], [0.0623, 0.8046, 0.1331], [0.0311, 0.1338, 0.8351]]

const decodeRec709 = (signal) => signal < 0.081 ? signal / 4.5 : ((signal + 0.099) / 1.099) ** (1 / 0.45)
const LINEAR_LEVELS = Array.from({ length: 256 }, (_, level) => decodeRec709(level / 255))

function encodeHlg (linear) {
  const signal = linear * HLG_REFERENCE_WHITE
  return signal <= 1 / 12 ? Math.sqrt(3 * signal) : 0.17883277 * Math.log(12 * signal - 0.28466892) + 0.55991073
}

const encodeAppleLog = (linear) => linear < 0.01
  ? 47.28711236 * (linear + 0.05641088) ** 2
  : 0.08550479 * Math.log2(linear + 0.00964052) + 0.69336945

const COLOR_SPACES = {
  SDR: { matrix: TO_REC_709, encodeSignal: encodeRec709 },
  HLG: { matrix: TO_REC_2020, encodeSignal: encodeHlg },
  Log: { matrix: TO_REC_2020, encodeSignal: encodeAppleLog },
  Log2: { matrix: TO_APPLE_WIDE_GAMUT, encodeSignal: encodeAppleLog }
}

/** Converts Rec.709 colours to those that a camera gives. An `exposureGain` of 1 is the correct exposure. */
export function createColorGrade ({ colour, exposureGain = 1, wbKelvin = SCENE_KELVIN, tint = 0 }) {
  const { matrix, encodeSignal } = COLOR_SPACES[colour]
  const redGain = (wbKelvin / SCENE_KELVIN) ** 0.8
  const gains = [redGain, 2 ** (-tint / 200), 1 / redGain].map((gain) => gain * exposureGain)
  const isIdentity = colour === 'SDR' && gains.every((gain) => gain === 1)
  const gradedColors = new Map()

  /** Changes RGBA bytes in place. */
  function gradePixels (pixels) {
    for (let offset = 0; offset < pixels.length; offset += 4) {
      const red = gains[0] * LINEAR_LEVELS[pixels[offset]]
      const green = gains[1] * LINEAR_LEVELS[pixels[offset + 1]]
      const blue = gains[2] * LINEAR_LEVELS[pixels[offset + 2]]
      for (let channel = 0; channel < 3; channel++) {
        const row = matrix[channel]
        pixels[offset + channel] = 255 * encodeSignal(row[0] * red + row[1] * green + row[2] * blue)
      }
    }
    return pixels
  }

  /** From `#rrggbb` to a CSS colour. */
  function gradeColor (color) {
    if (!gradedColors.has(color)) {
      const pixel = Uint8ClampedArray.from(color.match(/\w\w/g), (hex) => parseInt(hex, 16))
      gradedColors.set(color, `rgb(${gradePixels(pixel)})`)
    }
    return gradedColors.get(color)
  }

  return { isIdentity, gradePixels, gradeColor }
}
