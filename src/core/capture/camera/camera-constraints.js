// Fits the user's choices to what the hardware has, so that no unsupported combination is requested or offered.

import { findNearestValue } from '#core/foundation/common/numbers.js'
import { CODECS, COLOURS, findLens, RESOLUTIONS } from '#core/foundation/services/camera-settings.js'
import { CAMERA_FPS_VALUES, TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

// In order of precedence: each value narrows the options of the keys below it.
const VALUES_BY_KEY = { resolution: RESOLUTIONS, fps: CAMERA_FPS_VALUES, colour: COLOURS, codec: CODECS }

function selectValue (key, values, preferredValue) {
  if (key === 'fps') return findNearestValue(values, preferredValue)
  return values.includes(preferredValue) ? preferredValue : values[0]
}

/** A camera in a shoot runs at the take's rate, or the nearest that it has, unless it records at high speed. */
function filterByTakeFps (formats, takeFps) {
  const fps = findNearestValue(formats.map((format) => format.fps), takeFps)
  return formats.filter((format) => format.fps === fps || !TAKE_FPS_VALUES.includes(format.fps))
}

/**
 * Returns the formats whose `key` may be chosen. A resolution must have the preferred colour. A rate may also fall back
 * to SDR, because a phone's highest rates have nothing else.
 */
function filterByColour (formats, key, preferredColour) {
  const colours = COLOURS.filter((colour) => formats.some((format) => format.colour === colour))
  const colour = selectValue('colour', colours, preferredColour)
  const allowedColours = { resolution: [colour], fps: [colour, 'SDR'] }[key] ?? colours
  return formats.filter((format) => allowedColours.includes(format.colour))
}

/**
 * @param {object} options
 * @param {object} options.preferences The CameraSettings that the user chose.
 * @param {object} options.capabilities With at least one lens.
 * @param {number | null} options.takeFps The host's rate, or null outside a shoot.
 * @returns {{ settings: object, options: object, lens: object }} The settings to request; the values that a panel may
 *   offer for `resolution`, `fps`, `colour` and `codec`; and the lens, which lists its manual controls.
 */
export function constrainCameraSettings ({ preferences, capabilities, takeFps }) {
  const lens = findLens(capabilities, preferences.lensId)
  const settings = { ...preferences, lensId: lens.id }
  const options = {}
  let formats = takeFps === null ? lens.videoFormats : filterByTakeFps(lens.videoFormats, takeFps)

  for (const [key, values] of Object.entries(VALUES_BY_KEY)) {
    const candidates = filterByColour(formats, key, preferences.colour)
    options[key] = values.filter((value) => candidates.some((format) => format[key] === value))
    settings[key] = selectValue(key, options[key], preferences[key])
    formats = formats.filter((format) => format[key] === settings[key])
  }
  return { settings, options, lens }
}
