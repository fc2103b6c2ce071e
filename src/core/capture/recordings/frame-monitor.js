// Checks that frames keep reaching a clip's file, because an encoder can stall without reporting an error.

import { isSameJson } from '#core/foundation/common/json.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

// Polls are counted instead of time, so a blocked JavaScript thread is not taken for a stall.
const POLL_INTERVAL_MS = 250
// The number of polls without a new frame after which a clip is stalled.
const STALL_POLL_COUNT = 2
// The number of polls after which a clip that still gets frames counts as verified. A fragment is written once a
// second, so a write error has been reported by then.
const VERIFICATION_POLL_COUNT = 6
// The number of polls without a dropped frame after which `recentDropCount` returns to 0.
const DROP_EXPIRY_POLL_COUNT = 20

export const INITIAL_FRAME_HEALTH = { isStalled: false, isVerified: false, recentDropCount: 0 }

/** Calls `onChange({ isStalled, isVerified, recentDropCount })`. Returns the function that stops it. */
export function startFrameMonitor ({ cameraService, clock, onChange }) {
  let health = INITIAL_FRAME_HEALTH
  let previousProgress = cameraService.getRecordingProgress()
  let pollIndex = 0
  let framePollIndex = 0
  let dropPollIndex = 0
  let expiredDropCount = 0

  function pollProgress () {
    const progress = cameraService.getRecordingProgress()
    if (!progress) return
    pollIndex++
    if (progress.lastFrameUs !== previousProgress?.lastFrameUs) framePollIndex = pollIndex
    if (progress.droppedFrameCount !== previousProgress?.droppedFrameCount) dropPollIndex = pollIndex
    if (pollIndex - dropPollIndex >= DROP_EXPIRY_POLL_COUNT) expiredDropCount = progress.droppedFrameCount
    previousProgress = progress

    const nextHealth = {
      isStalled: pollIndex - framePollIndex >= STALL_POLL_COUNT,
      isVerified: framePollIndex >= VERIFICATION_POLL_COUNT,
      recentDropCount: progress.droppedFrameCount - expiredDropCount
    }
    if (!isSameJson(nextHealth, health)) onChange(health = nextHealth)
  }

  return scheduleInterval(clock, pollProgress, POLL_INTERVAL_MS)
}
