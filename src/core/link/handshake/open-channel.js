// Connects to an address for a handshake. One signal cancels both the connection attempt and the handshake.

import { createHandshakeError } from './handshake-error.js'
import { createSetupChannel } from './setup-channel.js'

// A first connection between two phones can take 20 s.
export const CONNECT_TIMEOUT_MS = 30_000

/** Resolves to a setup channel. Rejects with `pairing/unreachable`, or `pairing/cancelled` once `signal` aborts. */
export function openSetupChannel ({ link, clock, address, signal }) {
  return new Promise((resolve, reject) => {
    const connectController = new AbortController()
    const cancelTimeout = clock.scheduleTimeout(
      () => failAttempt('unreachable', `no connection after ${CONNECT_TIMEOUT_MS} ms`),
      CONNECT_TIMEOUT_MS
    )
    const handleAbort = () => failAttempt('cancelled', 'signal aborted')
    const removeAbortListener = () => signal.removeEventListener('abort', handleAbort)
    let channel = null

    function failAttempt (reason, message) {
      const error = createHandshakeError(reason, `address ${address}: ${message}`)
      cancelTimeout()
      removeAbortListener()
      if (channel) return channel.abortSetup(error)
      reject(error)
      connectController.abort()
    }

    function handleConnection (connection) {
      if (connectController.signal.aborted) return connection.close()
      cancelTimeout()
      connection.onClose(removeAbortListener)
      channel = createSetupChannel({ connection, clock })
      resolve(channel)
    }

    if (signal.aborted) return handleAbort()
    signal.addEventListener('abort', handleAbort)
    link.connect({ address, signal: connectController.signal })
      .then(handleConnection, (error) => failAttempt('unreachable', error.message))
  })
}
