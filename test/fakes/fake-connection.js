// Both ends of one in-memory Connection. Messages and the close event stay in order, whatever their delays.

import { AppError } from '#core/common/app-error.js'
import { createEmitter } from '#core/common/emitter.js'

const MAX_MESSAGE_BYTES = 65_535

/**
 * @param {object} options
 * @param {(sourceIndex: 0 | 1, bytes: Uint8Array | null) => number | null} options.getTransitUs Time from now until the
 *   message, or the close event for null `bytes`, reaches the other end. Null loses it.
 * @param {() => boolean} options.isReachable Whatever arrives while this is false is lost.
 */
export function createFakeConnectionPair ({ time, clocks, transport, getTransitUs, isReachable }) {
  const ends = clocks.map(createEnd)
  let isSevered = false

  function createEnd (clock, index) {
    const messageEmitter = createEmitter()
    const closeEmitter = createEmitter()
    let bufferedMessages = []
    let isClosed = false
    let lastArrivalUs = 0

    function transmitEvent (bytes, deliverEvent) {
      const transitUs = getTransitUs(index, bytes)
      if (transitUs === null) return
      lastArrivalUs = Math.max(lastArrivalUs, time.getTrueUs() + Math.ceil(transitUs))
      // Virtual time rounds a delay up, so half a microsecond less gives exactly `lastArrivalUs`.
      const delayMs = (lastArrivalUs - time.getTrueUs() - 0.5) / 1000
      time.scheduleTimeout(() => { if (!isSevered && isReachable()) deliverEvent(ends[1 - index]) }, delayMs)
    }

    function handleClose (error) {
      if (isClosed) return
      isClosed = true
      closeEmitter.emit(error)
    }

    function closeConnection (error) {
      if (isClosed) return
      transmitEvent(null, (remoteEnd) => remoteEnd.handleClose())
      handleClose(error)
    }

    return {
      handleClose,
      isClosed: () => isClosed,
      closeSilently () { isClosed = true },
      severPath () { isSevered = true },
      handleMessage (bytes) {
        if (isClosed) return
        if (bufferedMessages) bufferedMessages.push([bytes, clock.getMonotonicUs()])
        else messageEmitter.emit(bytes, clock.getMonotonicUs())
      },
      connection: {
        transport,
        send (bytes) {
          if (isClosed) return
          if (bytes.length <= MAX_MESSAGE_BYTES) transmitEvent(bytes, (remoteEnd) => remoteEnd.handleMessage(bytes))
          else closeConnection(new AppError('link/message-too-large', `length ${bytes.length} exceeds ${MAX_MESSAGE_BYTES}`))
        },
        onMessage (listener) {
          const unsubscribe = messageEmitter.subscribe(listener)
          const messages = bufferedMessages ?? []
          bufferedMessages = null
          for (const message of messages) messageEmitter.emit(...message)
          return unsubscribe
        },
        onClose: closeEmitter.subscribe,
        close: () => closeConnection()
      }
    }
  }

  return ends
}
