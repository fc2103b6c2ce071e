// Camera settings in the user's words.

import { isManualValue } from '#core/foundation/services/camera-settings.js'

import { formatFps } from './format.js'

const LENS_TEXTS = {
  wide: 'Wide',
  ultraWide: 'Ultra wide',
  telephoto: 'Telephoto',
  front: 'Front',
  external: 'External'
}

const LOCK_TEXTS = { iso: 'AE', focus: 'AF', wbKelvin: 'WB' }

export const SHAPE_TEXTS = { auto: 'Auto', landscape: '16:9', portrait: '9:16' }

/** Lenses of one kind are numbered. */
export function formatLens (lens, lenses) {
  const similarLenses = lenses.filter(({ kind }) => kind === lens.kind)
  return (LENS_TEXTS[lens.kind] ?? 'Lens') + (similarLenses.length > 1 ? ` ${similarLenses.indexOf(lens) + 1}` : '')
}

export const formatColour = (colour) => colour === 'Log2' ? 'Log 2' : colour
export const formatCodec = (codec) => codec.replace(/\d+/, ' $& ').trim()

export const formatShutter = ({ shutterMode, shutter }) =>
  shutterMode === 'angle' ? `${Number(shutter.toFixed(1))}°` : `1/${Math.round(shutter)}`

export const formatZoom = (zoom) => `${zoom.toFixed(1)}×`
export const formatSigned = (value, digitCount = 0) => `${value > 0 ? '+' : ''}${value.toFixed(digitCount)}`

export const formatVideoFormat = ({ resolution, fps, colour }) =>
  `${resolution} ${formatFps(fps)}${colour === 'SDR' ? '' : ` ${formatColour(colour)}`}`

/** For the settings that a host sets on every camera at once. */
export const RIG_VALUE_FORMATTERS = {
  orientation: (orientation) => SHAPE_TEXTS[orientation],
  resolution: String,
  colour: formatColour
}

/** Such as "AE AF LOCK", or empty. */
export function formatLocks (settings) {
  const texts = Object.keys(LOCK_TEXTS).filter((key) => settings[key] === 'locked').map((key) => LOCK_TEXTS[key])
  return texts.length > 0 ? `${texts.join(' ')} LOCK` : ''
}

/** What is not automatic or neutral, in one line, which can be empty. */
export function formatManualSettings (settings) {
  const { zoom, exposureBias, iso, wbKelvin, focus } = settings
  return [
    zoom !== 1 && formatZoom(zoom),
    exposureBias !== 0 && !isManualValue(iso) && `EV ${formatSigned(exposureBias, 1)}`,
    isManualValue(iso) && `ISO ${iso} ${formatShutter(settings)}`,
    isManualValue(wbKelvin) && `${wbKelvin}K`,
    isManualValue(focus) && 'MF',
    formatLocks(settings)
  ]
    .filter(Boolean)
    .join(' ')
}
