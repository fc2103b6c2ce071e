// Accepts the simulated devices' WebSockets. Only the simulator's own origin on loopback may connect.

import { WebSocketServer } from 'ws'

import {
  BOOLEAN_SCHEMA, defineEnum, defineInteger, defineLiteral, defineNullable, defineNumber, defineObject,
  defineOpenObject, defineString, defineVariant, findSchemaViolation
} from '#core/foundation/common/schema.js'
import { SERVICE_NAME_PREFIX } from '#core/library/desktop-access/desktop-protocol.js'
import { MAX_MESSAGE_BYTES } from '#core/link/transport/connection.js'
import { SYSTEM_CLOCK } from '#desktop/services/system-clock.js'

import { createRadioMedium } from './radio-medium.js'
import { ARRIVAL_TIME_OFFSET, BRIDGE_HOST, HEADER_BYTES, RELAY_PATH } from './relay-protocol.js'
import { startTcpBridge } from './tcp-bridge.js'

const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost):\d+$/
const POLICY_VIOLATION_CODE = 1008
const ID_SCHEMA = defineInteger(0, 2 ** 32 - 1)

const MESSAGE_SCHEMA = defineVariant('type', [
  defineObject({
    type: defineLiteral('state'),
    advertisement: defineNullable(defineOpenObject({})),
    isDiscovering: BOOLEAN_SCHEMA,
    serviceName: defineNullable(defineString(255)),
    conditions: defineObject({
      isOutOfRange: BOOLEAN_SCHEMA,
      bluetooth: defineEnum(['on', 'off', 'denied']),
      wifi: defineEnum(['on', 'lost', 'denied', 'off']),
      wifiBitsPerSecond: defineNumber(1000),
      delayMs: defineNumber(0, 60_000)
    })
  }),
  defineObject({
    type: defineLiteral('connect'),
    id: ID_SCHEMA,
    transport: defineEnum(['ble', 'wifi']),
    target: defineString(255)
  }),
  defineObject({ type: defineLiteral('close'), id: ID_SCHEMA })
])

// The Host check refuses DNS rebinding, where another site's Origin does match its Host.
const isOwnOrigin = ({ host, origin }) => LOOPBACK_HOST_PATTERN.test(host) && origin === `http://${host}`

function parseMessage (data) {
  const message = JSON.parse(data)
  const violation = findSchemaViolation(MESSAGE_SCHEMA, message)
  if (violation) throw new TypeError(violation)
  return message
}

function parseConnectionId (data) {
  if (data.length < HEADER_BYTES) throw new RangeError(`message length ${data.length} is below ${HEADER_BYTES}`)
  return data.readUInt32BE(0)
}

function attachSocket ({ medium, socket, onBridgePortChange }) {
  const device = medium.addDevice((data) => {
    if (typeof data !== 'string') data.writeDoubleBE(Date.now(), ARRIVAL_TIME_OFFSET)
    socket.send(data)
  })
  let stopBridge = null

  function updateBridge (serviceName) {
    const onListening = (port) => {
      socket.send(JSON.stringify({ type: 'bridge', port }))
      onBridgePortChange(socket, port)
    }
    if (serviceName?.startsWith(SERVICE_NAME_PREFIX)) {
      stopBridge ??= startTcpBridge({ medium, clock: SYSTEM_CLOCK, serviceName, onListening })
    } else if (stopBridge) {
      stopBridge()
      stopBridge = null
      onBridgePortChange(socket, null)
    }
  }

  function handleMessage (message) {
    device.handleMessage(message)
    if (message.type === 'state') updateBridge(message.serviceName)
  }

  socket.on('message', (data, isBinary) => {
    try {
      if (isBinary) device.forwardData(parseConnectionId(data), data)
      else handleMessage(parseMessage(data))
    } catch (error) {
      socket.close(POLICY_VIOLATION_CODE, `invalid message: ${error.name}`)
    }
  })
  socket.on('error', () => socket.terminate())
  socket.on('close', () => {
    updateBridge(null)
    device.removeDevice()
  })
}

/**
 * Serves the relay at RELAY_PATH. `onAddressesChange` receives the TCP address of every phone whose Desktop page is
 * open. Returns the function that disconnects every device.
 */
export function attachLinkRelay (httpServer, { onAddressesChange } = {}) {
  const addressesBySocket = new Map()
  const medium = createRadioMedium({ clock: SYSTEM_CLOCK })
  const server = new WebSocketServer({ noServer: true, maxPayload: HEADER_BYTES + MAX_MESSAGE_BYTES })

  function onBridgePortChange (socket, port) {
    if (port) addressesBySocket.set(socket, `${BRIDGE_HOST}:${port}`)
    else addressesBySocket.delete(socket)
    onAddressesChange?.([...addressesBySocket.values()])
  }

  httpServer.on('upgrade', (request, socket, head) => {
    if (request.url !== RELAY_PATH) return
    if (isOwnOrigin(request.headers)) {
      server.handleUpgrade(request, socket, head, (webSocket) =>
        attachSocket({ medium, socket: webSocket, onBridgePortChange }))
    } else {
      socket.on('error', () => socket.destroy()).end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n')
    }
  })

  return () => server.clients.forEach((client) => client.terminate())
}
