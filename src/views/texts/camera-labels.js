// Camera settings in the user's words.

import { isManualValue } from '#core/foundation/services/camera-settings.js'

const LENS_TEXTS = {
  wide: 'Wide',
  ultraWide: 'Ultra wide',
  telephoto: 'Telephoto',
  front: 'Front',
  external: 'External'
}

/** Lenses of one kind are numbered. */
export function formatLens (lens, lenses) {
  const similarLenses = lenses.filter(({ kind }) => kind === lens.kind)
  return LENS_TEXTS[lens.kind] + (similarLenses.length > 1 ? ` ${similarLenses.indexOf(lens) + 1}` : '')
}

export const formatColour = (colour) => colour === 'Log2' ? 'Log 2' : colour
export const formatCodec = (codec) => codec.replace(/\d+/, ' $& ').trim()

export const formatShutter = ({ shutterMode, shutter }) =>
  shutterMode === 'angle' ? `${Number(shutter.toFixed(1))}°` : `1/${Math.round(shutter)}`

/** The manual values in one line, which is empty when everything is automatic. */
export function formatManualSettings (settings) {
  const { iso, wbKelvin, focus } = settings
  return [
    isManualValue(iso) && `ISO ${iso} ${formatShutter(settings)}`,
    isManualValue(wbKelvin) && `${wbKelvin}K`,
    isManualValue(focus) && 'MF'
  ]
    .filter(Boolean)
    .join(' ')
}
