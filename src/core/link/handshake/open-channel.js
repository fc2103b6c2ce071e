// Connects to an address for a handshake. One signal cancels both the connection attempt and the handshake.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { connectWithTimeout } from '#core/link/transport/connection.js'

import { createHandshakeError } from './handshake-error.js'
import { createSetupChannel } from './setup-channel.js'

// A first connection between two phones can take 20 s.
export const CONNECT_TIMEOUT_MS = 30_000

/** Resolves to a setup channel. Rejects with `pairing/unreachable`, or `pairing/cancelled` once `signal` aborts. */
export async function openSetupChannel ({ link, clock, address, signal }) {
  const createError = (reason, message) => createHandshakeError(reason, `address ${address}: ${message}`)
  const connect = (connectSignal) => link.connect({ address, signal: connectSignal })
  const connection = await connectWithTimeout({ clock, timeoutMs: CONNECT_TIMEOUT_MS, signal, connect })
    .catch((error) => { throw createError(signal.aborted ? 'cancelled' : 'unreachable', error.message) })
  const channel = createSetupChannel({ connection, clock })
  connection.onClose(subscribeAbort(signal, () => channel.abortSetup(createError('cancelled', 'signal aborted'))))
  return channel
}
