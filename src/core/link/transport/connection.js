// The part of a Connection (services/link.js) that is the same on every transport: buffering, limits and closing once.

import { rejectOnAbort, subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createEmitter } from '#core/foundation/common/emitter.js'

export const MAX_MESSAGE_BYTES = 65_535
const MAX_BUFFERED_MESSAGE_COUNT = 256

/**
 * Returns the `connection` for the Link's user, and the two functions with which the transport reports to it.
 *
 * @param {object} options
 * @param {'ble' | 'wifi' | 'usb'} options.transport
 * @param {(bytes: Uint8Array) => void} options.writeMessage Must not throw.
 * @param {(error?: Error) => void} options.closeTransport Called once, whichever side closed. Without an `error` it
 *   still transmits what was written.
 */
export function createConnection ({ transport, writeMessage, closeTransport }) {
  const messageEvent = createEmitter()
  const closeEvent = createEmitter()
  const bufferedMessages = []
  let isClosed = false
  let closeError

  function closeConnection (error) {
    if (isClosed) return
    isClosed = true
    closeError = error
    closeTransport(error)
    closeEvent.emit(error)
  }

  function flushMessages () {
    while (bufferedMessages.length > 0 && messageEvent.getListenerCount() > 0) {
      messageEvent.emit(...bufferedMessages.shift())
    }
  }

  function deliverMessage (bytes, receivedAtUs) {
    if (isClosed) return
    if (bufferedMessages.length === MAX_BUFFERED_MESSAGE_COUNT) {
      closeConnection(new AppError('link/queue-overflow', `${MAX_BUFFERED_MESSAGE_COUNT} messages have no listener`))
      return
    }
    bufferedMessages.push([bytes, receivedAtUs])
    flushMessages()
  }

  const connection = {
    transport,
    send (bytes) {
      if (isClosed) return
      if (bytes.length > MAX_MESSAGE_BYTES) closeConnection(createMessageSizeError(bytes.length))
      else writeMessage(bytes)
    },
    onMessage (listener) {
      const unsubscribe = messageEvent.subscribe(listener)
      flushMessages()
      return unsubscribe
    },
    onClose (listener) {
      if (isClosed) listener(closeError)
      return closeEvent.subscribe(listener)
    },
    close: () => closeConnection()
  }

  return { connection, deliverMessage, closeConnection }
}

export function createMessageSizeError (byteCount) {
  return new AppError('link/message-too-large', `message of ${byteCount} bytes exceeds ${MAX_MESSAGE_BYTES}`)
}

/**
 * Resolves to the Connection that `connect(signal)` opens. Rejects with `link/cancelled` after `timeoutMs` or once
 * `signal` aborts, and closes a connection that opens later.
 */
export async function connectWithTimeout ({ clock, timeoutMs, signal, connect }) {
  const attempt = new AbortController()
  const cancelTimeout = clock.scheduleTimeout(() => attempt.abort(), timeoutMs)
  const unsubscribeAbort = subscribeAbort(signal, () => attempt.abort())
  const pendingConnection = attempt.signal.aborted ? Promise.resolve(null) : connect(attempt.signal)
  try {
    return await rejectOnAbort(pendingConnection, attempt.signal)
  } catch (error) {
    pendingConnection.then((connection) => connection?.close(), () => {})
    throw error
  } finally {
    cancelTimeout()
    unsubscribeAbort()
  }
}
