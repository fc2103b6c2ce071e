// The published definitions of the cameras' colour spaces: ITU-R BT.2100 for HLG, and Apple's Log and Log 2 as
// OpenColorIO gives them. Linear values are scene reflectances, so a grey card is 0.18 and diffuse white is 1.

import { APPLE_WIDE_GAMUT_PRIMARIES, computeRec709Matrix, REC_2020_PRIMARIES } from './gamuts.js'

const HLG = { a: 0.17883277, b: 0.28466892, c: 0.55991073 }
// ITU-R BT.2408.
const HLG_REFERENCE_WHITE_SIGNAL = 0.75
const APPLE_LOG = { r0: -0.05641088, rt: 0.01, c: 47.28711236, beta: 0.00964052, gamma: 0.08550479, delta: 0.69336945 }

const invertHlgOetf = (signal) => signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - HLG.c) / HLG.a) + HLG.b) / 12
const decodeHlg = (signal) => invertHlgOetf(signal) / invertHlgOetf(HLG_REFERENCE_WHITE_SIGNAL)

function decodeAppleLog (signal) {
  const { r0, rt, c, beta, gamma, delta } = APPLE_LOG
  return signal < c * (rt - r0) ** 2 ? Math.sqrt(signal / c) + r0 : 2 ** ((signal - delta) / gamma) - beta
}

/**
 * Keyed by `CameraSettings.colour`; SDR is already Rec.709. `decodeSignal` takes one channel from 0 to 1 to its linear
 * value, and `rec709Matrix` takes those to linear Rec.709.
 */
export const CAMERA_COLOUR_SPACES = {
  HLG: { decodeSignal: decodeHlg, rec709Matrix: computeRec709Matrix(REC_2020_PRIMARIES) },
  Log: { decodeSignal: decodeAppleLog, rec709Matrix: computeRec709Matrix(REC_2020_PRIMARIES) },
  Log2: { decodeSignal: decodeAppleLog, rec709Matrix: computeRec709Matrix(APPLE_WIDE_GAMUT_PRIMARIES) }
}
