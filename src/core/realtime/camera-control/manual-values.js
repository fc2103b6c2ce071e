// Turns what a camera has metered into settings that keep the same exposure, white balance and focus.

import { clampValue } from '#core/foundation/common/numbers.js'
import { convertUsToShutter, isManualValue } from '#core/foundation/services/camera-settings.js'

const MAX_EXPOSURE_ERROR_STOPS = 1 / 3
const RELATIVE_TOLERANCE = 0.02

const isMet = (requested, applied) => isManualValue(requested) && isManualValue(applied)
  ? Math.abs(requested - applied) <= RELATIVE_TOLERANCE * Math.abs(requested)
  : requested === applied

/** Returns the keys of `changes` whose value the camera did not apply. A shutter or tint counts only when manual. */
export function listUnmetKeys (changes, settings) {
  const isOverridden = { shutter: !isManualValue(settings.iso), tint: !isManualValue(settings.wbKelvin) }
  return Object.keys(changes).filter((key) => !isOverridden[key] && !isMet(changes[key], settings[key]))
}

/**
 * Returns the manual `iso` and `shutter` that are as bright as `metering`, or null if there are none. The shutter is
 * `targetShutterUs` unless the ISO range then leaves an error above MAX_EXPOSURE_ERROR_STOPS.
 */
export function computeManualExposure ({ settings, metering: { iso, shutterUs }, lens, targetShutterUs }) {
  if (!lens.manualExposure || iso === null || shutterUs === null) return null
  const { minIso, maxIso, minShutterUs, maxShutterUs } = lens.manualExposure
  const clampShutterUs = (value) => clampValue(value, minShutterUs, Math.min(maxShutterUs, 1e6 / settings.fps))
  const preferredUs = clampShutterUs(targetShutterUs ?? shutterUs)
  const exactIso = iso * shutterUs / preferredUs
  const manualIso = clampValue(Math.round(exactIso), Math.ceil(minIso), Math.floor(maxIso))
  const isExposed = Math.abs(Math.log2(manualIso / exactIso)) <= MAX_EXPOSURE_ERROR_STOPS
  const manualUs = isExposed ? preferredUs : clampShutterUs(iso * shutterUs / manualIso)
  return { iso: manualIso, shutter: convertUsToShutter(manualUs, settings) }
}

const MANUAL_VALUE_READERS = {
  iso: computeManualExposure,
  wbKelvin: ({ lens, metering: { wbKelvin, tint } }) =>
    lens.supportsManualWhiteBalance && wbKelvin !== null ? { wbKelvin, tint } : null,
  focus: ({ lens, metering: { focus } }) => lens.supportsManualFocus && focus !== null ? { focus } : null
}

/** Returns the changes that make each of `keys` manual at its metered value, or else lock it. */
export const computeManualChanges = (report, keys) => Object.assign({}, ...keys
  .filter((key) => !isManualValue(report.settings[key]))
  .map((key) => MANUAL_VALUE_READERS[key](report) ?? { [key]: 'locked' }))
