// Carries the frames of a handshake over a Connection that may lose any of them, and guarantees that every wait ends.
//
// Each side repeats its latest frame until it sends the next, and ignores an exact copy of the latest one received.
// The repeats also serve as a heartbeat while the users compare codes.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { areBytesEqual } from '#core/foundation/common/bytes.js'
import { connectWithTimeout } from '#core/link/transport/connection.js'
import { createHandshakeError, createProtocolError } from './handshake-error.js'

// The timeout of `link.connect`. The first connection between two phones can take 20 s.
export const CONNECT_TIMEOUT_MS = 30_000
export const HANDSHAKE_TIMEOUT_MS = 15_000
const RETRANSMIT_INTERVAL_MS = 500
const HEARTBEAT_TIMEOUT_MS = 10_000
const LINGER_TIMEOUT_MS = 2000
const MAX_UNREAD_FRAME_COUNT = 256
// How many copies of the peer's last handshake frame are ignored after the setup. It exceeds what a peer sends before
// its own deadline. A further copy is passed on, and is refused as a replay.
const MAX_LATE_RETRANSMISSION_COUNT = 256

export function createSetupChannel ({ connection, clock }) {
  const timers = new Map()
  const unreadFrames = []
  let notifyReader = () => {}
  let lastSentFrame = null
  let lastReceivedFrame = null
  let failure = null
  let receiver = null
  let lateRetransmissionCount = 0

  function restartTimer (name, callback, delayMs) {
    timers.get(name)?.()
    timers.set(name, clock.scheduleTimeout(callback, delayMs))
  }

  const cancelTimers = () => timers.forEach((cancelTimer) => cancelTimer())

  function failChannel (error) {
    failure ??= error
    notifyReader()
  }

  function abortSetup (error) {
    unreadFrames.length = 0
    failChannel(error)
  }

  function scheduleFailure (name, timeoutMs, reason) {
    restartTimer(name, () => abortSetup(createHandshakeError(reason, `${name} of ${timeoutMs} ms expired`)), timeoutMs)
  }

  const restartHeartbeatTimer = () => scheduleFailure('heartbeat timeout', HEARTBEAT_TIMEOUT_MS, 'link-dropped')
  const setDeadline = (timeoutMs, reason = 'link-dropped') => scheduleFailure('deadline', timeoutMs, reason)

  function sendFrame (frame) {
    lastSentFrame = frame
    restartTimer('retransmit', () => sendFrame(frame), RETRANSMIT_INTERVAL_MS)
    connection.send(frame)
  }

  function handleFrame (frame, receivedAtUs) {
    const isRetransmission = areBytesEqual(frame, lastReceivedFrame)
    if (receiver) {
      const isTolerated = isRetransmission && ++lateRetransmissionCount <= MAX_LATE_RETRANSMISSION_COUNT
      if (!isTolerated) receiver.onFrame(frame, receivedAtUs)
      else if (receiver.hasSentFinalFrame) connection.send(lastSentFrame)
      return
    }
    if (failure) return
    restartHeartbeatTimer()
    if (isRetransmission || areBytesEqual(frame, unreadFrames.at(-1)?.frame)) return
    if (unreadFrames.push({ frame, receivedAtUs }) > MAX_UNREAD_FRAME_COUNT) {
      abortSetup(createProtocolError(`more than ${MAX_UNREAD_FRAME_COUNT} frames are unread`))
    }
    notifyReader()
  }

  /** Resolves once `receiveFrame` would settle without waiting. Only the latest call is notified. */
  const waitForInput = () => new Promise((resolve) => {
    notifyReader = resolve
    if (failure || unreadFrames.length > 0) resolve()
  })

  function closeConnection () {
    cancelTimers()
    connection.close()
  }

  setDeadline(HANDSHAKE_TIMEOUT_MS)
  restartHeartbeatTimer()
  connection.onMessage(handleFrame)
  connection.onClose(() => {
    cancelTimers()
    failChannel(createHandshakeError('link-dropped', 'connection closed during the handshake'))
  })

  return {
    connection,
    sendFrame,
    setDeadline,
    waitForInput,
    /** Ends the exchange that runs on this channel with `error`. It has no effect once the setup has finished. */
    abortSetup,

    async receiveFrame () {
      await waitForInput()
      if (unreadFrames.length === 0) throw failure
      lastReceivedFrame = unreadFrames.shift().frame
      return lastReceivedFrame
    },

    throwIfFailed () {
      if (failure) throw failure
    },

    /** Hands every later frame to `onFrame`. The side that sent the final frame repeats it when the peer lost it. */
    finishSetup ({ onFrame, hasSentFinalFrame }) {
      cancelTimers()
      receiver = { onFrame, hasSentFinalFrame }
      for (const { frame, receivedAtUs } of unreadFrames.splice(0)) handleFrame(frame, receivedAtUs)
    },

    /** A `finalFrame` is repeated until the peer closes, or for LINGER_TIMEOUT_MS. */
    closeChannel (finalFrame) {
      abortSetup(createHandshakeError('cancelled', 'channel is closed'))
      if (!finalFrame) return closeConnection()
      restartTimer('linger', closeConnection, LINGER_TIMEOUT_MS)
      sendFrame(finalFrame)
    }
  }
}

/**
 * Connects to `address`, and resolves to a setup channel or rejects with `pairing/unreachable`. `signal` cancels both
 * the connection attempt and the handshake, with `pairing/cancelled`.
 */
export async function openSetupChannel ({ link, clock, address, signal }) {
  const createError = (reason, message) => createHandshakeError(reason, `address ${address}: ${message}`)
  const connect = (connectSignal) => link.connect({ address, signal: connectSignal })
  const connection = await connectWithTimeout({ clock, timeoutMs: CONNECT_TIMEOUT_MS, signal, connect })
    .catch((error) => { throw createError(signal.aborted ? 'cancelled' : 'unreachable', error.message) })
  const channel = createSetupChannel({ connection, clock })
  connection.onClose(subscribeAbort(signal, () => channel.abortSetup(createError('cancelled', 'signal aborted'))))
  return channel
}
