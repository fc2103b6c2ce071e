// The shared timecode: the host's time of day at the start of the session, carried forward on session time.

import { clampValue } from '#core/foundation/common/numbers.js'
import { convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'
import { getTimeOfDayUs } from '#core/foundation/timecode/timecode.js'
import { getLimitUs } from '#core/shoot/journal/take-state.js'

import { selectRollingTake, selectSharedState } from './session-selectors.js'

const DAY_US = 86_400e6

/** Returns a Session's `timecodeOrigin`: nanoseconds as a decimal string. */
export const createTimecodeOrigin = (wallTimeMs) => String(getTimeOfDayUs(wallTimeMs) * 1000)

export const convertSessionUsToTimecodeFrame = ({ timecodeOrigin }, sessionUs, fps) =>
  convertUsToFrame((Number(timecodeOrigin) / 1000 + Math.max(0, sessionUs)) % DAY_US, fps)

/** Returns null unless a take is rolling and `nowUs` is known. It is 0 until frame 0. */
export function computeElapsedUs (state, nowUs) {
  const header = selectRollingTake(state)
  return header && nowUs !== null ? clampValue(nowUs, header.startUs, getLimitUs(header)) - header.startUs : null
}

/** From frame 0 of a take it counts from `startTC`, so the screens show exactly what the timelines will carry. */
export function computeTimecodeFrame (state, nowUs) {
  if (nowUs === null) return null
  const header = selectRollingTake(state)
  if (header && nowUs >= header.startUs) return header.startTC + convertUsToFrame(nowUs - header.startUs, header.fps)
  const shared = selectSharedState(state)
  return shared && convertSessionUsToTimecodeFrame(shared.session, nowUs, (header ?? shared).fps)
}
