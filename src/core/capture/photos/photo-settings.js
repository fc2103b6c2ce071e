// PhotoSettings: their stored form, and their fit to a lens, so that no unsupported format is requested or offered.

import { defineEnum, defineObject } from '#core/foundation/common/schema.js'
import { parseAspectRatio, PHOTO_EXTENSIONS, requiresWholeSensor } from '#core/foundation/services/camera-settings.js'

export const PHOTO_FORMATS = Object.keys(PHOTO_EXTENSIONS)
const MEGAPIXEL_COUNTS = [12, 48]
const ASPECTS = ['4:3', '3:2', '16:9', '1:1']
const SENSOR_ASPECTS = ['4:3']
// During a recording, photos come from the 1080p monitoring stream, whatever the file's resolution.
const FRAME_SHORT_EDGE_PX = 1080

export const DEFAULT_PHOTO_SETTINGS = { format: 'HEIF', mp: 12, aspect: '4:3' }

export const PHOTO_SETTINGS_FORMAT = {
  version: 1,
  schema: defineObject({
    format: defineEnum(PHOTO_FORMATS),
    mp: defineEnum(MEGAPIXEL_COUNTS),
    aspect: defineEnum(ASPECTS)
  })
}

/**
 * Narrows the options in the order format, mp, aspect.
 *
 * @returns {{ settings: object, options: { format: string[], mp: number[], aspect: string[] } } | null} Null if `lens`
 *   can take no photo now.
 */
export function constrainPhotoSettings ({ preferences, lens, isRecording, isZoomed }) {
  const formats = lens.photoFormats.filter(({ format, isAvailableWhileRecording }) =>
    (isAvailableWhileRecording || !isRecording) && !(isZoomed && requiresWholeSensor(format)))
  if (formats.length === 0) return null
  const settings = {}
  const options = {}

  function constrainKey (key, values) {
    options[key] = values
    settings[key] = values.includes(preferences[key]) ? preferences[key] : values[0]
  }

  constrainKey('format', PHOTO_FORMATS.filter((format) => formats.some((other) => other.format === format)))
  constrainKey('mp', MEGAPIXEL_COUNTS.filter((mp) =>
    formats.some((other) => other.format === settings.format && other.mp === mp)))
  constrainKey('aspect', requiresWholeSensor(settings.format) ? SENSOR_ASPECTS : ASPECTS)
  return { settings, options }
}

/** The size of a photo that is taken during a recording, to one decimal. */
export const computeFrameMegapixels = (aspect) =>
  Math.round(FRAME_SHORT_EDGE_PX ** 2 * parseAspectRatio(aspect) / 1e5) / 10
