// The sending half of a connection. Control messages leave at once. Media waits here until the peer's window admits
// it, so the queues below, which cannot be reordered, stay short.

import { clampValue } from '#core/common/numbers.js'

import { createViolationError } from './link-errors.js'
import { createPacer } from './pacer.js'
import { createSendQueue } from './send-queue.js'
import { MAX_WINDOW_BYTES, MIN_WINDOW_BYTES } from './window-allocator.js'

// Below the smallest window, so that a sender never waits for an acknowledgement that it did not request.
export const ACK_INTERVAL_BYTES = MIN_WINDOW_BYTES / 2
const MAX_CONTROL_BACKLOG_BYTES = 512 * 1024
const MIN_PROBE_TIMEOUT_MS = 50

/** `transmitFrame(message, isAckRequested)` writes one frame; `message` is null for a probe. */
export function createSendScheduler ({ clock, roundTrip, transmitFrame }) {
  const queue = createSendQueue()
  const pacer = createPacer({ clock, onReady: () => flushQueue(clock.getMonotonicUs()) })
  const fileQueueWaiters = []
  let sentBytes = 0
  let ackedBytes = 0
  let ackRequestedBytes = 0
  let mediaEndBytes = 0
  let windowBytes = MIN_WINDOW_BYTES
  let filePause = null
  let cancelProbeTimer = null

  const isAwaitingAck = () => ackedBytes < ackRequestedBytes
  // Capped, because a radio stall inflates the smoothed value just when the sender should catch up.
  const getPacingRoundTripUs = () =>
    Math.min(roundTrip.getSmoothedUs(), roundTrip.getBaseUs() + roundTrip.getQueueBudgetUs())

  function transmitMessage (message) {
    sentBytes += message.contentBytes
    const isAckRequested = sentBytes - Math.max(ackRequestedBytes, ackedBytes) >= ACK_INTERVAL_BYTES
    if (isAckRequested) ackRequestedBytes = sentBytes
    transmitFrame(message, isAckRequested)
  }

  // Frames arrive in order, so the answer to a probe also releases the window that lost frames were holding.
  function scheduleProbe (backoffFactor = 1) {
    const previousAckedBytes = ackedBytes
    cancelProbeTimer = clock.scheduleTimeout(() => {
      cancelProbeTimer = null
      if (!isAwaitingAck()) return
      const isStalled = ackedBytes === previousAckedBytes
      scheduleProbe(isStalled ? backoffFactor * 2 : 1)
      if (isStalled) transmitFrame(null, true)
    }, backoffFactor * Math.max(MIN_PROBE_TIMEOUT_MS, 2 * roundTrip.getSmoothedUs() / 1000))
  }

  function flushQueue (nowUs) {
    let isPaced = false
    while (sentBytes - ackedBytes < windowBytes) {
      isPaced = !filePause && queue.hasFileMessages() && !pacer.canSend(nowUs)
      const message = queue.dequeueMessage(nowUs, filePause !== null || isPaced)
      if (!message) break
      if (message.channel === 'file') pacer.recordChunk(message.contentBytes / windowBytes * getPacingRoundTripUs())
      transmitMessage(message)
      mediaEndBytes = sentBytes
    }
    if (!isPaced) pacer.recordIdle()
    if (!queue.hasFileMessages()) while (fileQueueWaiters.length > 0) fileQueueWaiters.shift()(windowBytes)
    if (!isAwaitingAck()) filePause?.resolveDrained()
    else if (!cancelProbeTimer) scheduleProbe()
  }

  return {
    getSentBytes: () => sentBytes,
    getAckedBytes: () => ackedBytes,

    sendMessage (message) {
      if (message.channel !== 'control') {
        const nowUs = clock.getMonotonicUs()
        queue.enqueueMessage(message, nowUs)
        flushQueue(nowUs)
      } else if (sentBytes - Math.max(ackedBytes, mediaEndBytes) < MAX_CONTROL_BACKLOG_BYTES) {
        transmitMessage(message)
      }
    },

    /** Applies a frame's acknowledgement and window. Returns true if it acknowledges new bytes. */
    handleFrame (frame, nowUs) {
      const newlyAckedBytes = (frame.ackedBytes - ackedBytes) >>> 0
      if (newlyAckedBytes > sentBytes - ackedBytes) {
        throw createViolationError(`ackedBytes ${frame.ackedBytes} is outside ${ackedBytes} to ${sentBytes}`)
      }
      ackedBytes += newlyAckedBytes
      windowBytes = clampValue(frame.windowBytes, MIN_WINDOW_BYTES, MAX_WINDOW_BYTES)
      flushQueue(nowUs)
      return newlyAckedBytes > 0
    },

    /** Resolves to the window once no file message is queued, or to 0 when the connection closes. */
    async waitForFileQueue () {
      return queue.hasFileMessages() ? new Promise((resolve) => fileQueueWaiters.push(resolve)) : windowBytes
    },

    /** Holds file messages back until `resume()` or the next pause. `drained` resolves once none is in flight. */
    pauseFiles () {
      const pause = filePause = {}
      const drained = new Promise((resolve) => { pause.resolveDrained = resolve })
      if (!isAwaitingAck()) pause.resolveDrained()

      function resume () {
        if (filePause !== pause) return
        filePause = null
        flushQueue(clock.getMonotonicUs())
      }
      return { drained, resume }
    },

    dispose () {
      cancelProbeTimer?.()
      pacer.dispose()
      filePause = null
      ackedBytes = sentBytes
      windowBytes = 0
      while (fileQueueWaiters.length > 0) fileQueueWaiters.shift()(0)
    }
  }
}
