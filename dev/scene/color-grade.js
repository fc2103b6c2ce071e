// What a camera's exposure, white balance and colour setting do to one colour of the scene.

import { clampValue } from '#core/common/numbers.js'
import { computeShutterUs } from '#core/services/camera-settings.js'

// The scene is lit for ISO 400 at 1/60 s and 5600 K.
const CORRECT_EXPOSURE = 400 * 1e6 / 60
const SCENE_KELVIN = 5600
const DISPLAY_GAMMA = 2.2
const HLG_REFERENCE_WHITE = 0.265

const TO_REC_709 = [[1, 0, 0], [0, 1, 0], [0, 0, 1]]
const TO_REC_2020 = [[0.6274, 0.3293, 0.0433], [0.0691, 0.9195, 0.0114], [0.0164, 0.088, 0.8956]]
const TO_APPLE_WIDE_GAMUT = [[0.6081, 0.2594, 0.1325], [0.0623, 0.8046, 0.1331], [0.0311, 0.1338, 0.8351]]

function encodeHlg (linear) {
  const signal = linear * HLG_REFERENCE_WHITE
  return signal <= 1 / 12 ? Math.sqrt(3 * signal) : 0.17883277 * Math.log(12 * signal - 0.28466892) + 0.55991073
}

const encodeAppleLog = (linear) => linear < 0.01
  ? 47.28711236 * (linear + 0.05641088) ** 2
  : 0.08550479 * Math.log2(linear + 0.00964052) + 0.69336945

const COLOR_SPACES = {
  SDR: { matrix: TO_REC_709, encode: (linear) => linear ** (1 / DISPLAY_GAMMA) },
  HLG: { matrix: TO_REC_2020, encode: encodeHlg },
  Log: { matrix: TO_REC_2020, encode: encodeAppleLog },
  Log2: { matrix: TO_APPLE_WIDE_GAMUT, encode: encodeAppleLog }
}

function computeChannelGains (settings) {
  const exposure = settings.iso === 'auto' ? 1 : settings.iso * computeShutterUs(settings) / CORRECT_EXPOSURE
  if (settings.wbKelvin === 'auto') return [exposure, exposure, exposure]
  const warmth = (settings.wbKelvin / SCENE_KELVIN) ** 0.8
  return [exposure * warmth, exposure * 2 ** (-settings.tint / 200), exposure / warmth]
}

/** Returns a function from a `#rrggbb` colour of the scene to the CSS colour that a camera with `settings` gives. */
export function createColorGrade (settings) {
  const { matrix, encode } = COLOR_SPACES[settings.colour]
  const gains = computeChannelGains(settings)
  const gradedColors = new Map()

  function computeColor (color) {
    const linear = color.match(/\w\w/g)
      .map((hex, channel) => gains[channel] * (parseInt(hex, 16) / 255) ** DISPLAY_GAMMA)
    const encoded = matrix.map((row) => encode(row[0] * linear[0] + row[1] * linear[1] + row[2] * linear[2]))
    return `rgb(${encoded.map((value) => Math.round(255 * clampValue(value, 0, 1)))})`
  }

  return function gradeColor (color) {
    if (!gradedColors.has(color)) gradedColors.set(color, computeColor(color))
    return gradedColors.get(color)
  }
}
