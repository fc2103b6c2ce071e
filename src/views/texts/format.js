// Quantities in the user's words.

import { padTwoDigits } from '#core/foundation/common/text.js'
import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'

/** `4:12`, or `1:04:12` from one hour. */
export function formatDuration (durationMs) {
  const secondCount = Math.max(0, Math.floor(durationMs / 1000))
  const hours = Math.floor(secondCount / 3600)
  const minutes = Math.floor(secondCount / 60) % 60
  const seconds = padTwoDigits(secondCount % 60)
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

export const formatFrameDuration = (frameCount, fps) => formatDuration(convertFrameToUs(frameCount, fps) / 1000)

/** `0.4 s` below a minute, and `4:12` from there. */
export const formatFrameLength = (frameCount, fps) => frameCount < 60 * fps
  ? `${(frameCount / fps).toFixed(frameCount < fps ? 2 : 1)} s`
  : formatFrameDuration(frameCount, fps)

/** `45 min`, `2 h 10 min`, or `31 h` from ten hours. */
export function formatMinutes (minuteCount) {
  const hours = Math.floor(minuteCount / 60)
  const minutes = Math.floor(minuteCount % 60)
  if (hours === 0) return `${minutes} min`
  return hours >= 10 || minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`
}

/** `12 s left` or `4 min left`, and null while it is unknown. */
export function formatTimeLeft (secondsLeft) {
  if (!secondsLeft) return null
  return `${secondsLeft < 60 ? `${secondsLeft} s` : formatMinutes(Math.ceil(secondsLeft / 60))} left`
}

/** Decimal units, as the phones' own storage screens use. */
export function formatBytes (byteCount) {
  const [unitBytes, unit] = [[1e12, 'TB'], [1e9, 'GB'], [1e6, 'MB']].find(([size]) => byteCount >= size) ?? [1e3, 'KB']
  const value = byteCount / unitBytes
  return `${value < 10 ? Math.floor(value * 10) / 10 : Math.floor(value)} ${unit}`
}

export const formatSeconds = (durationMs) => `${durationMs / 1000} s`

/** Rounds down, so that only a complete `fraction` gives `100%`. */
export const formatPercent = (fraction) => `${Math.floor(fraction * 100)}%`

export const formatFps = (fps) => fps === 23.976 ? '23.98' : String(fps)

export const formatCount = (count, singular, plural = `${singular}s`) => `${count} ${count === 1 ? singular : plural}`

/** `camera 2`, or `cameras 1, 2 and 4`. */
export function formatNumbered (noun, numbers) {
  const sortedNumbers = [...new Set(numbers)].sort((left, right) => left - right)
  const lastNumber = sortedNumbers.pop()
  return sortedNumbers.length > 0 ? `${noun}s ${sortedNumbers.join(', ')} and ${lastNumber}` : `${noun} ${lastNumber}`
}

export const joinDetails = (...details) => details.filter(Boolean).join(' · ')

const dateFormat = new Intl.DateTimeFormat(undefined, { year: 'numeric', month: 'short', day: 'numeric' })
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' })
const preciseTimeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', second: '2-digit' })

/** `instant` is an ISO 8601 string or milliseconds since the Unix epoch. */
export const formatDate = (instant) => dateFormat.format(new Date(instant))
export const formatTime = (instant) => timeFormat.format(new Date(instant))
export const formatDateTime = (instant) => `${formatDate(instant)}, ${formatTime(instant)}`
export const formatTimestamp = (instant) => `${formatDate(instant)}, ${preciseTimeFormat.format(new Date(instant))}`

/** Equal for two instants of one local day. */
export const getDayKey = (instant) => new Date(instant).toDateString()

/** `Today`, `Yesterday` or the date. */
export function formatDay (instant, nowMs) {
  const yesterday = new Date(nowMs)
  yesterday.setDate(yesterday.getDate() - 1)
  const namesByKey = { [getDayKey(nowMs)]: 'Today', [getDayKey(yesterday)]: 'Yesterday' }
  return namesByKey[getDayKey(instant)] ?? formatDate(instant)
}
