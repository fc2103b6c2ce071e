// Gives a simulated phone's Desktop listener a real TCP port on loopback, so the unmodified companion can reach it.
// The bridge is one more device in the radio medium, so the phone's range, rate and delay controls apply.

import { createServer } from 'node:net'

import { createDataView } from '#core/foundation/common/bytes.js'
import { createTcpConnection } from '#desktop/tcp/tcp-connection.js'
import { createRelayConnections } from '#dev/stand-ins/link/relay-connections.js'

import { BRIDGE_HOST } from './relay-protocol.js'

/** Calls `onListening(port)` once it has a port. Returns the function that stops it. */
export function startTcpBridge ({ medium, clock, serviceName, onListening }) {
  const abortController = new AbortController()
  const connections = createRelayConnections({ clock, sendData, getAcceptor: () => null })
  const messageHandlers = { open: connections.handleOpen, close: connections.handleClose }
  const device = medium.addDevice((data) => {
    if (typeof data !== 'string') return connections.handleData(new Uint8Array(data).buffer)
    const message = JSON.parse(data)
    messageHandlers[message.type](message)
  })

  function sendData (data) {
    if (typeof data === 'string') device.handleMessage(JSON.parse(data))
    else device.forwardData(createDataView(data).getUint32(0), Buffer.from(data.buffer))
    return true
  }

  function forwardSocket (socket) {
    const tcpConnection = createTcpConnection({ socket, clock, transport: 'wifi' })
    connections.connect({ transport: 'wifi', target: serviceName }).then((relayConnection) => {
      for (const [source, destination] of [[tcpConnection, relayConnection], [relayConnection, tcpConnection]]) {
        source.onMessage(destination.send)
        source.onClose(destination.close)
      }
    }, tcpConnection.close)
  }

  const server = createServer(forwardSocket).listen(
    { host: BRIDGE_HOST, port: 0, signal: abortController.signal },
    () => {
      if (abortController.signal.aborted) server.close()
      else onListening(server.address().port)
    }
  )

  return () => {
    abortController.abort()
    device.removeDevice()
  }
}
