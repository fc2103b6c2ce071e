// Reports a session's interruptions and errors as one `interruptionBegan` and one `interruptionEnded`. The platforms
// resume by themselves after an interruption but not after an error, so a failed session is restarted until it runs.

import { scheduleInterval } from '#core/foundation/common/timers.js'

const RESTART_INTERVAL_MS = 2000
const REASONS = {
  'video-device-not-available-in-background': 'background',
  'audio-device-in-use-by-another-client': 'inUse',
  'video-device-in-use-by-another-client': 'inUse',
  'video-device-not-available-with-multiple-foreground-apps': 'inUse',
  'video-device-not-available-due-to-system-pressure': 'overheated'
}

export function observeInterruptions ({ session, clock, logger, onBegin, onEnd }) {
  let isInterrupted = false
  let cancelRestarts = null

  function stopRestarts () {
    cancelRestarts?.()
    cancelRestarts = null
  }

  function beginInterruption (reason) {
    if (isInterrupted) return
    isInterrupted = true
    onBegin(REASONS[reason] ?? 'unknown')
  }

  function endInterruption () {
    stopRestarts()
    if (!isInterrupted) return
    isInterrupted = false
    onEnd()
  }

  function restartSession () {
    session.stop()
      .then(() => cancelRestarts && session.start())
      .catch((error) => logger.warn('the camera session did not restart', error))
  }

  const subscriptions = [
    session.addOnInterruptionStartedListener(beginInterruption),
    session.addOnInterruptionEndedListener(endInterruption),
    session.addOnStartedListener(endInterruption),
    session.addOnErrorListener((error) => {
      logger.warn('the camera session failed', error)
      cancelRestarts ??= scheduleInterval(clock, restartSession, RESTART_INTERVAL_MS)
      beginInterruption()
    })
  ]

  return {
    isInterrupted: () => isInterrupted,
    dispose () {
      stopRestarts()
      for (const subscription of subscriptions) subscription.remove()
    }
  }
}
