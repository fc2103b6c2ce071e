// The steps that a take needs on this device, whatever its role. host-take.js and member-take.js call them in order.

import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { getHostClock } from '#core/shoot/journal/take-clock.js'
import { getLimitUs } from '#core/shoot/journal/take-state.js'

import { selectLocallyStoppedTakeId, selectSharedState, selectTakeLimitMs } from './session-selectors.js'
import { sessionSlice } from './session-slice.js'

// The longest single timer towards the take's limit. It is rescheduled because session time may be corrected meanwhile.
const MAX_LIMIT_TIMER_DELAY_MS = 1000
// The maximum duration that a recording may lack, for a late first frame, and still count as the whole take.
const MAX_START_LOSS_MS = 2000

/** How much of a take that has reached its limit is in this device's files. An open file ends at the limit. */
const computeRecordedMs = (state, { id, limitMs }) => selectAllRecordings(state)
  .filter(({ take }) => take?.id === id)
  .reduce((sumMs, { status, offsetMs, durationMs }) =>
    sumMs + (status === 'recording' ? limitMs - offsetMs : durationMs), 0)

/** `time` must be known before any call but `runSteps`, `publishTake` and `stopRecording`. */
export function createLocalTake ({ store, clock, notices, recordings, time, hasCamera }) {
  let recordedTakeId = null
  let cancelLimitTimeout = null

  function stopRecording (stopUs) {
    if (recordedTakeId === null) return
    const takeId = recordedTakeId
    recordedTakeId = null
    recordings.stopTakeRecording({ takeId, stopUs: stopUs ?? time.getNowUs() })
  }

  function startRecording ({ header, cameras }) {
    const { id, sessionId, number, createdAt, hostRole, fps, startUs, startTC, limitMs } = header
    const state = store.getState()
    const slot = cameras.find(({ deviceId }) => deviceId === selectLocalDevice(state).id)?.slot
    if (!hasCamera || !slot || id === recordedTakeId || id === selectLocallyStoppedTakeId(state)) return
    if (time.getNowUs() >= getLimitUs(header)) return

    const hostDeviceId = hostRole === 'camera' ? null : header.hostDeviceId
    const hostClock = getHostClock({ header })
    recordedTakeId = id
    try {
      recordings.startTakeRecording({
        take: { id, sessionId, number, createdAt, hostDeviceId, slot, fps, startUs, startTC, limitMs, hostClock },
        timeBase: time
      })
    } catch (cause) {
      stopRecording()
      throw new AppError('session/recording-not-started', `the recording of takeId ${id} did not start`, { cause })
    }
  }

  function startLimitTimer (header, onLimit) {
    if (header.limitMs === null) return
    const remainingMs = (getLimitUs(header) - time.getNowUs()) / 1000
    if (remainingMs <= 0) return onLimit()
    const delayMs = Math.min(remainingMs, MAX_LIMIT_TIMER_DELAY_MS)
    cancelLimitTimeout = clock.scheduleTimeout(() => startLimitTimer(header, onLimit), delayMs)
  }

  return {
    /** Runs `steps` in order, and store subscribers after the last. One that throws is reported, and the rest run. */
    runSteps: (steps) => store.batchUpdates(() => {
      for (const runStep of steps) {
        try {
          runStep()
        } catch (error) {
          notices.reportError(error)
        }
      }
    }),

    /**
     * Does nothing if `cameras` does not list this device, or if it already records the take or was stopped on its own
     * screen. Throws `session/recording-not-started`, and then leaves no recording behind.
     */
    startRecording,
    /** `stopUs` is session time, and defaults to now. */
    stopRecording,

    /** Puts a TakeState, or null, in the store. */
    publishTake: (take) => { store.dispatch(sessionSlice.actions.updateSession({ take })) },

    /** The free tier's limit is in the header, so each device enforces it without the host. */
    startLimitTimer,
    cancelLimitTimer: () => cancelLimitTimeout?.(),
    showLimitNotice (header, stopUs) {
      if (stopUs !== getLimitUs(header)) return
      const state = store.getState()
      const recordedMs = hasCamera ? computeRecordedMs(state, header) : header.limitMs
      notices.showLongNotice('session/limit-reached', {
        limitMs: header.limitMs,
        ...recordedMs < header.limitMs - MAX_START_LOSS_MS && { recordedMs },
        ...selectSharedState(state) && selectTakeLimitMs(state) === null && { isLimitLifted: true }
      })
    }
  }
}
