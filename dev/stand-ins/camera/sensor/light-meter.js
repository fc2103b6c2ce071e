// The simulated camera's automatic exposure, white balance and focus. They converge without delay.

import { clampValue } from '#core/foundation/common/numbers.js'
import { computeShutterUs, isManualValue } from '#core/foundation/services/camera-settings.js'

// An angle with an `illuminance` of 1 is lit for ISO 400 at 1/60 s.
const AUTOMATIC_SHUTTER_US = 1e6 / 60
const CORRECT_EXPOSURE = 400 * AUTOMATIC_SHUTTER_US
const TARGET_SPOT_LEVEL = 150
const SPOT_GAIN_RANGE = [0.4, 2.5]

export const FOCUS_BY_LAYER = { background: 0.8, foreground: 0.5 }

export function createLightMeter ({ illuminance }) {
  let spotGain = 1
  let automaticFocus = FOCUS_BY_LAYER.foreground

  return {
    /** `sampleSpot(point)` returns the ungraded `level` (0 to 255) and the `layer` at a point of the frame. */
    meterScene ({ meteringPoint, iso, focus }, sampleSpot) {
      const { level = TARGET_SPOT_LEVEL, layer = 'foreground' } = meteringPoint ? sampleSpot(meteringPoint) : {}
      if (iso !== 'locked') spotGain = clampValue((TARGET_SPOT_LEVEL / level) ** 2, ...SPOT_GAIN_RANGE)
      if (focus !== 'locked') automaticFocus = FOCUS_BY_LAYER[layer]
    },

    /** Returns the service's Metering, and the `exposureGain` that it gives. */
    computeValues (settings, automaticKelvin) {
      const automaticGain = spotGain * 2 ** settings.exposureBias
      const isManual = isManualValue(settings.iso)
      const shutterUs = isManual ? computeShutterUs(settings) : Math.min(AUTOMATIC_SHUTTER_US, 1e6 / settings.fps)
      const correctIso = CORRECT_EXPOSURE / illuminance / shutterUs
      const { wbKelvin, tint } = isManualValue(settings.wbKelvin) ? settings : { wbKelvin: automaticKelvin, tint: 0 }
      return {
        exposureGain: isManual ? settings.iso / correctIso : automaticGain,
        iso: isManual ? settings.iso : Math.round(correctIso * automaticGain),
        shutterUs,
        wbKelvin,
        tint,
        focus: isManualValue(settings.focus) ? settings.focus : automaticFocus,
        isSettled: true
      }
    }
  }
}
