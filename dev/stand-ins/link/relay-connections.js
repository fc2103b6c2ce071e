// A device's Link connections, multiplexed on its relay socket.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDataView } from '#core/foundation/common/bytes.js'
import { createConnection } from '#core/link/transport/connection.js'
import { ARRIVAL_TIME_OFFSET, HEADER_BYTES } from '#dev/relay/relay-protocol.js'

/** `getAcceptor(transport)` returns the listener for incoming connections, if there is one. */
export function createRelayConnections ({ clock, sendData, getAcceptor }) {
  const attempts = new Map()
  const endpoints = new Map()
  const sendClose = (id) => sendData(JSON.stringify({ type: 'close', id }))
  let receivedAtUs = 0

  function createEndpoint (id, transport) {
    const endpoint = createConnection({
      transport,
      writeMessage (bytes) {
        const frame = new Uint8Array(HEADER_BYTES + bytes.length)
        createDataView(frame).setUint32(0, id)
        frame.set(bytes, HEADER_BYTES)
        sendData(frame)
      },
      closeTransport () {
        endpoints.delete(id)
        sendClose(id)
      }
    })
    endpoints.set(id, endpoint)
    return endpoint
  }

  function handleClose ({ id, isLost }) {
    attempts.get(id)?.rejectAttempt('link/connect-failed')
    const error = isLost ? new AppError('link/connection-lost', `connection ${id} was lost`) : undefined
    endpoints.get(id)?.closeConnection(error)
  }

  function connect ({ transport, target, signal }) {
    const [id] = crypto.getRandomValues(new Uint32Array(1))

    return new Promise((resolve, reject) => {
      const rejectAttempt = (code) =>
        finishAttempt(reject, new AppError(code, `${transport} target ${target} was not connected`))
      let unsubscribeAbort = null

      function finishAttempt (settle, result) {
        attempts.delete(id)
        unsubscribeAbort?.()
        settle(result)
      }

      attempts.set(id, { rejectAttempt, resolveAttempt: (connection) => finishAttempt(resolve, connection) })
      unsubscribeAbort = subscribeAbort(signal, () => rejectAttempt('link/cancelled'))
      if (signal?.aborted) return
      if (!sendData(JSON.stringify({ type: 'connect', id, transport, target }))) rejectAttempt('link/connect-failed')
    })
  }

  return {
    connect,
    handleClose,
    handleOpen ({ id, transport, isInitiator }) {
      const acceptConnection = isInitiator ? attempts.get(id)?.resolveAttempt : getAcceptor(transport)
      if (acceptConnection) acceptConnection(createEndpoint(id, transport).connection)
      else sendClose(id)
    },
    handleData (buffer) {
      const header = new DataView(buffer)
      // `Date.now()` is truncated at both readings. Subtracting 1 ms keeps `receivedAtUs` from preceding the arrival.
      const ageMs = Math.max(0, Date.now() - header.getFloat64(ARRIVAL_TIME_OFFSET) - 1)
      receivedAtUs = Math.max(receivedAtUs, clock.getMonotonicUs() - 1000 * ageMs)
      endpoints.get(header.getUint32(0))?.deliverMessage(new Uint8Array(buffer, HEADER_BYTES), receivedAtUs)
    },
    dropConnections () {
      for (const id of [...attempts.keys(), ...endpoints.keys()]) handleClose({ id, isLost: true })
    }
  }
}
