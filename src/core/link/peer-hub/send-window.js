// Counts a connection's unacknowledged bytes against the window that the peer grants. Nothing is retransmitted: frames
// arrive in order, so acknowledging one also releases the window that lost frames before it were holding.

import { clampValue } from '#core/foundation/common/numbers.js'
import { planChunks } from './chunk-plan.js'
import { createViolationError } from './frame-codec.js'
import { MAX_WINDOW_BYTES, MIN_WINDOW_BYTES } from './window-allocator.js'

// The fewest bytes between two acknowledgement requests, so that control messages alone seldom cause one.
export const MIN_ACK_INTERVAL_BYTES = MIN_WINDOW_BYTES / 2
const MIN_PROBE_TIMEOUT_MS = 50

export function createSendWindow ({ clock, roundTrip, transmitFrame }) {
  /** The value of `sentBytes` after the latest message of each type. */
  const endBytesByType = new Map()
  let sentBytes = 0
  let ackedBytes = 0
  let ackRequestedBytes = 0
  let windowBytes = MIN_WINDOW_BYTES
  let chunkPlan = planChunks({ windowBytes, isChannelShared: false, isLongPath: false })
  let cancelProbeTimer = null
  let isDisposed = false

  const isAwaitingAck = () => ackedBytes < ackRequestedBytes

  function transmitProbe () {
    ackRequestedBytes = sentBytes
    transmitFrame(null, true)
  }

  function scheduleProbe (backoffFactor) {
    const previousAckedBytes = ackedBytes
    cancelProbeTimer = clock.scheduleTimeout(() => {
      cancelProbeTimer = null
      if (!isAwaitingAck()) return
      const isStalled = ackedBytes === previousAckedBytes
      scheduleProbe(isStalled ? backoffFactor * 2 : 1)
      if (isStalled) transmitProbe()
    }, backoffFactor * Math.max(MIN_PROBE_TIMEOUT_MS, 2 * roundTrip.getSmoothedUs() / 1000))
  }

  return {
    getSentBytes: () => sentBytes,
    getInFlightBytes: () => sentBytes - ackedBytes,
    isInFlight: (type) => endBytesByType.get(type) > ackedBytes,
    getWindowBytes: () => windowBytes,
    getChunkPlan: () => chunkPlan,
    /** One message may overshoot the window, so a message of any size can be sent. */
    isOpen: () => sentBytes - ackedBytes < windowBytes,
    /** Whether the bytes in flight are too few to have requested an acknowledgement. */
    isDrained: () => sentBytes - ackedBytes < MIN_ACK_INTERVAL_BYTES,

    transmitMessage (message) {
      sentBytes += message.contentBytes
      endBytesByType.set(message.type, sentBytes)
      const intervalBytes = Math.max(MIN_ACK_INTERVAL_BYTES, chunkPlan.ackIntervalBytes)
      const isAckRequested = sentBytes - Math.max(ackRequestedBytes, ackedBytes) >= intervalBytes
      if (isAckRequested) ackRequestedBytes = sentBytes
      transmitFrame(message, isAckRequested)
    },

    /** For a sender that cannot continue without an acknowledgement: probes until one arrives. */
    ensureAck () {
      if (isDisposed) return
      if (!cancelProbeTimer) scheduleProbe(1)
      if (!isAwaitingAck()) transmitProbe()
    },

    /** Applies a frame's acknowledgement and window. Returns true if it acknowledges new bytes. */
    handleFrame (frame) {
      const newlyAckedBytes = (frame.ackedBytes - ackedBytes) >>> 0
      if (newlyAckedBytes > sentBytes - ackedBytes) {
        throw createViolationError(`ackedBytes ${frame.ackedBytes} is outside ${ackedBytes} to ${sentBytes}`)
      }
      ackedBytes += newlyAckedBytes
      windowBytes = clampValue(frame.windowBytes, MIN_WINDOW_BYTES, MAX_WINDOW_BYTES)
      const { isChannelShared } = frame
      chunkPlan = planChunks({ windowBytes, isChannelShared, isLongPath: roundTrip.isLongPath() })
      return newlyAckedBytes > 0
    },

    dispose () {
      isDisposed = true
      cancelProbeTimer?.()
    }
  }
}
