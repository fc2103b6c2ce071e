// SMPTE timecode labels. 29.97 and 59.94 use drop-frame counting, and labels wrap at 24 hours.

import Timecode from 'smpte-timecode'

import { convertUsToFrame, getFrameRate } from './frame-rate.js'

/** Returns the label of a zero-based `frame`, for example `00:01:00;02`. */
export function formatTimecode ({ frame, fps }) {
  if (!Number.isSafeInteger(frame) || frame < 0) throw new RangeError(`frame ${frame} is not a non-negative integer`)
  const { numerator, denominator, isDropFrame } = getFrameRate(fps)
  return new Timecode(frame, [numerator, denominator], isDropFrame).toString()
}

/** Returns the local time of day at `wallTimeMs` as a frame count, which is a take's `startTC`. */
export function convertWallTimeToFrame ({ wallTimeMs, fps }) {
  const date = new Date(wallTimeMs)
  const secondOfDay = date.getHours() * 3600 + date.getMinutes() * 60 + date.getSeconds()
  return convertUsToFrame(secondOfDay * 1e6 + date.getMilliseconds() * 1000, fps)
}
