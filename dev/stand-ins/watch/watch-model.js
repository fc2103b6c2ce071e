// The watch app without its screen. It passes test/native/vectors/watch.json, as WatchState.swift does.

import { applyTimeout, scheduleInterval } from '#core/foundation/common/timers.js'
import { formatCount } from '#views/texts/format.js'

const POLL_INTERVAL_MS = 1000
const DEADLINE_US = 2_000_000
const DOUBLE_TAP_US = 500_000
const REPLY_TIMEOUT_MS = 3000
const FEEDBACK_DURATION_US = 3_000_000
const MAX_CLOCK_SAMPLES = 8
const UNCONFIRMED_CODES = ['session/command-expired', 'session/not-confirmed']
const STATE_TEXTS = {
  ready: 'Ready', blocked: 'Not ready', starting: 'Starting', recording: '■ REC', stopped: 'NOT REC', unknown: 'Lost'
}

function describeShoot ({ state, countdownEndUs = null, cameraCount, expectedCameraCount }) {
  const isCameraMissing = cameraCount < expectedCameraCount
  const camerasText = isCameraMissing ? `${cameraCount} of ${expectedCameraCount}` : formatCount(cameraCount, 'camera')
  const stateText = countdownEndUs === null ? STATE_TEXTS[state] : 'Rolling in'
  return { state, stateText, isCameraMissing, camerasText }
}

function describeOutcome (action, reply) {
  if (!reply || UNCONFIRMED_CODES.includes(reply.errorCode)) return 'unconfirmed'
  if (reply.errorCode) return 'refused'
  return action === 'marker' ? 'marked' : null
}

/** `sendMessage(message)` resolves to the phone's reply, and rejects if the phone is unreachable. */
export function createWatchModel ({ clock, createId, sendMessage }) {
  const nextTapUsByButton = { toggle: -Infinity, marker: -Infinity }
  let status = { availability: 'connecting' }
  let statusRequestedAtUs = -Infinity
  let clockSamples = []
  let feedback = { kind: null }

  const getBestSample = () =>
    clockSamples.reduce((best, sample) => sample.roundTripUs < best.roundTripUs ? sample : best)
  const getEarliestSessionUs = () => clock.getMonotonicUs() + getBestSample().offsetUs
  const getSessionUs = () => getEarliestSessionUs() + Math.floor(getBestSample().roundTripUs / 2)

  function applyReply (reply, sentAtUs) {
    if (sentAtUs < statusRequestedAtUs) return
    statusRequestedAtUs = sentAtUs
    if (reply?.shoot?.sessionId !== status.shoot?.sessionId) clockSamples = []
    status = reply ?? { availability: 'unreachable' }
    if (!status.shoot) return
    const nowUs = clock.getMonotonicUs()
    const sample = { offsetUs: status.shoot.sessionUs - nowUs, roundTripUs: nowUs - sentAtUs }
    clockSamples = [sample, ...clockSamples].slice(0, MAX_CLOCK_SAMPLES)
  }

  /** Resolves to null without a reply. */
  async function sendRequest (type, body) {
    const sentAtUs = clock.getMonotonicUs()
    const reply = await applyTimeout(sendMessage({ json: JSON.stringify({ type, body }) }), {
      clock,
      timeoutMs: REPLY_TIMEOUT_MS,
      createError: () => new Error(`${type} has no reply after ${REPLY_TIMEOUT_MS} ms`)
    }).then(({ json }) => JSON.parse(json), () => null)
    applyReply(reply, sentAtUs)
    return reply
  }

  function createCommandFields (action, { takeId, countdownEndUs }) {
    if (action === 'cancel-countdown') return { countdownEndUs }
    if (action === 'start') return { previousTakeId: takeId }
    return action === 'stop' ? { takeId } : { takeId, markerId: createId(), atUs: getSessionUs(), source: 'watch' }
  }

  return {
    /** Returns the function that stops polling. */
    startPolling () {
      const requestStatus = () => sendRequest('watch/status', {})
      requestStatus()
      return scheduleInterval(clock, requestStatus, POLL_INTERVAL_MS)
    },

    /** `action` is `start`, `cancel-countdown`, `stop` or `marker`. */
    async sendCommand (action) {
      // Roll, Cancel and Stop share a button.
      const button = action === 'marker' ? 'marker' : 'toggle'
      if (!status.shoot || clock.getMonotonicUs() < nextTapUsByButton[button]) return
      nextTapUsByButton[button] = clock.getMonotonicUs() + DOUBLE_TAP_US
      const body = {
        sessionId: status.shoot.sessionId,
        deadlineUs: getEarliestSessionUs() + DEADLINE_US,
        ...createCommandFields(action, status.shoot)
      }
      const pendingFeedback = feedback = { kind: 'pending', expiresAtUs: Infinity }
      const kind = describeOutcome(action, await sendRequest(`session/${action}`, body))
      // The feedback follows the latest command only.
      if (feedback === pendingFeedback) feedback = { kind, expiresAtUs: clock.getMonotonicUs() + FEEDBACK_DURATION_US }
    },

    getScreen () {
      const { availability, shoot } = status
      const rollingSinceUs = shoot?.rollingSinceUs ?? null
      const countdownEndUs = shoot?.countdownEndUs ?? null
      return {
        availability,
        ...shoot && describeShoot(shoot),
        cameraCount: shoot?.cameraCount ?? null,
        elapsedSeconds: rollingSinceUs === null
          ? null
          : Math.max(0, Math.floor((getSessionUs() - rollingSinceUs) / 1e6)),
        countdownSeconds: countdownEndUs === null
          ? null
          : Math.max(0, Math.ceil((countdownEndUs - getSessionUs()) / 1e6)),
        feedback: clock.getMonotonicUs() < feedback.expiresAtUs ? feedback.kind : null
      }
    }
  }
}
