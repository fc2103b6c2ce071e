// Reports the interruptions and errors of a camera's sessions as one `onBegin` and one `onEnd`. The platforms resume by
// themselves after an interruption, but not after an error or the end of an Android activity. `onRestart` is then
// called at intervals until a session runs.

import { scheduleInterval } from '#core/foundation/common/timers.js'

const RESTART_INTERVAL_MS = 2000
const ANDROID_OPEN_TIMEOUT_MS = 5000
const REASONS = {
  'video-device-not-available-in-background': 'background',
  'audio-device-in-use-by-another-client': 'inUse',
  'video-device-in-use-by-another-client': 'inUse',
  'video-device-not-available-with-multiple-foreground-apps': 'inUse',
  'video-device-not-available-due-to-system-pressure': 'overheated'
}

export function createInterruptions ({ platform, clock, logger, onBegin, onEnd, onRestart }) {
  let isInterrupted = false
  let hasEncoderFailed = false
  let cancelRestarts = null

  function beginInterruption (reason) {
    if (isInterrupted) return
    isInterrupted = true
    onBegin(REASONS[reason] ?? 'unknown')
  }

  function stopRestarts () {
    cancelRestarts?.()
    cancelRestarts = null
  }

  function scheduleRestarts (intervalMs, needsRestart) {
    stopRestarts()
    cancelRestarts = scheduleInterval(clock, () => {
      if (!hasEncoderFailed && !needsRestart()) return endInterruption()
      beginInterruption()
      onRestart()
    }, intervalMs)
  }

  function handleFailure () {
    scheduleRestarts(RESTART_INTERVAL_MS, () => true)
    beginInterruption()
  }

  function endInterruption () {
    // Android's session also starts without an encoder, so its start does not end an encoder failure.
    if (hasEncoderFailed) return
    stopRestarts()
    if (!isInterrupted) return
    isInterrupted = false
    onEnd()
  }

  function subscribeSession (session) {
    const subscriptions = [
      session.addOnInterruptionStartedListener(beginInterruption),
      // Android also ends an interruption when the camera closes for good.
      session.addOnInterruptionEndedListener(() => { if (platform === 'ios' || session.isRunning) endInterruption() }),
      session.addOnStartedListener(endInterruption),
      session.addOnErrorListener((error) => {
        logger.warn('the camera session failed', error)
        handleFailure()
      })
    ]
    if (platform === 'android') {
      // A session whose activity has finished reports no error. Its camera only stays closed.
      const isClosed = () => !session.isRunning
      scheduleRestarts(ANDROID_OPEN_TIMEOUT_MS, isClosed)
      subscriptions.push(session.addOnStoppedListener(() => scheduleRestarts(RESTART_INTERVAL_MS, isClosed)))
    }

    return () => subscriptions.forEach((subscription) => subscription.remove())
  }

  return {
    subscribeSession,
    isInterrupted: () => isInterrupted,
    setEncoderState ({ hasFailed }) {
      hasEncoderFailed = hasFailed
      if (hasFailed) handleFailure()
    },
    reset () {
      stopRestarts()
      isInterrupted = hasEncoderFailed = false
    }
  }
}
