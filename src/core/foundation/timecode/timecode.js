// SMPTE timecode labels. 29.97 and 59.94 use drop-frame counting, and labels wrap at 24 hours.

import Timecode from 'smpte-timecode'

import { getFrameRate } from './frame-rate.js'

/** Returns the label of a zero-based `frame`, for example `00:01:00;02`. */
export function formatTimecode ({ frame, fps, isDropFrame = getFrameRate(fps).isDropFrame }) {
  if (!Number.isSafeInteger(frame) || frame < 0) throw new RangeError(`frame ${frame} is not a non-negative integer`)
  const { numerator, denominator } = getFrameRate(fps)
  return new Timecode(frame, [numerator, denominator], isDropFrame).toString()
}

/** Returns the microseconds since local midnight at `wallTimeMs`. */
export function getTimeOfDayUs (wallTimeMs) {
  const date = new Date(wallTimeMs)
  return (date.getHours() * 3600 + date.getMinutes() * 60 + date.getSeconds()) * 1e6 + date.getMilliseconds() * 1000
}
