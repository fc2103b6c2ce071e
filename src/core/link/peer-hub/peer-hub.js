// What features see of the link: peers by device id, typed messages and commands. It hides transports, reconnections
// and flow control. A listener that throws or rejects is logged, and affects neither the hub nor other listeners.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { COMMAND_MESSAGE_TYPES, COMMAND_RESULT_TYPE, createCommandReceiver } from './command-receiver.js'
import { createCommandSender } from './command-sender.js'
import { canCarryMedia } from './connection-selection.js'
import { canSendType, encodeMessage } from './message-validation.js'
import { createPeerTable } from './peer-table.js'
import { createViolationHandler, VIOLATION_MESSAGE_TYPES, VIOLATION_REPORT_TYPE } from './violation-handler.js'
import { createWindowAllocator } from './window-allocator.js'

/**
 * @typedef {{ deviceId: string, name: string, kind: string, role: string, transport: 'ble' | 'wifi' | 'usb' }} Peer
 *
 * @typedef {object} MessageEvent
 * @property {Peer} peer
 * @property {unknown} body Valid under the type's schema, and without any field that the schema does not declare.
 * @property {Uint8Array} payload
 * @property {number} receivedAtUs Local time.
 * @property {(error: Error) => void} closeConnection For a message that breaks a rule which no schema can state.
 *   It counts as a violation, so violation-handler.js decides whether the connection closes.
 */

export function createPeerHub ({
  clock, crypto, logger, messageTypes: featureTypes, windowAllocator = createWindowAllocator()
}) {
  const messageTypes = { ...featureTypes, ...COMMAND_MESSAGE_TYPES, ...VIOLATION_MESSAGE_TYPES }
  const messageEvents = new Map(Object.keys(messageTypes).map((type) => [type, createEmitter()]))
  const peerConnected = createEmitter()
  const peerLost = createEmitter()
  const transportChange = createEmitter()
  const violation = createEmitter()
  const violationHandler = createViolationHandler({ clock, logger, onViolation: violation.emit })

  const peerTable = createPeerTable({
    clock,
    crypto,
    logger,
    messageTypes,
    windowAllocator,
    listeners: {
      onMessage: dispatchMessage,
      onViolation: violationHandler.handleViolation,
      onPeerConnected: peerConnected.emit,
      onPeerLost: peerLost.emit,
      onTransportChange: transportChange.emit
    }
  })
  const { attachConnection, getActiveConnection, listPeers } = peerTable
  const commandSender = createCommandSender({ clock, crypto, messageTypes, getActiveConnection })
  const commandReceiver = createCommandReceiver({ logger, sendMessage })

  peerConnected.subscribe(commandSender.retransmitCommands)
  transportChange.subscribe(commandSender.retransmitCommands)
  messageEvents.get(COMMAND_RESULT_TYPE).subscribe(commandSender.handleResult)
  messageEvents.get(VIOLATION_REPORT_TYPE).subscribe(violationHandler.handleReport)

  function disconnectPeer (deviceId, finalMessage) {
    violationHandler.clearHistory(deviceId)
    peerTable.disconnectPeer(deviceId, finalMessage && encodeMessage(messageTypes, finalMessage))
  }

  function dispatchMessage (connection, message, receivedAtUs) {
    const closeConnection = (error) => violationHandler.handleViolation(connection, error)
    const event = { peer: connection.peer, body: message.body, payload: message.payload, receivedAtUs, closeConnection }
    if (message.command) commandReceiver.handleCommand(message, event)
    else if (message.isSupported) messageEvents.get(message.type).emit(event)
  }

  function getMediaScheduler (deviceId) {
    const connection = getActiveConnection(deviceId)
    return connection && canCarryMedia(connection.peer.transport) ? connection.scheduler : null
  }

  function sendMessage (deviceId, type, body = {}, payload) {
    const connection = getActiveConnection(deviceId)
    if (!connection || !canSendType(messageTypes[type], connection.localRole)) return
    try {
      const message = encodeMessage(messageTypes, { type, body }, payload)
      const scheduler = message.channel === 'control' ? connection.scheduler : getMediaScheduler(deviceId)
      if (connection.canCarryType(type)) scheduler?.sendMessage(message)
    } catch (error) {
      logger.error(`message of type ${type} was not sent`, error)
    }
  }

  const logListenerError = (error) => logger.error('a link listener failed', error)

  function subscribeSafely (emitter, listener) {
    return emitter.subscribe((event) => {
      try {
        listener(event)?.catch?.(logListenerError)
      } catch (error) {
        logListenerError(error)
      }
    })
  }

  return {
    /** Takes over an authenticated and admitted SecureConnection. */
    attachConnection,
    /** An optional `finalMessage`, `{ type, body }`, is sent on every transport, as Wi-Fi may close first. */
    disconnectPeer,
    listPeers,
    getPeer: (deviceId) => getActiveConnection(deviceId)?.peer ?? null,
    /** What the handshake agreed on (handshake/protocol.js), or null. */
    getAgreement: (deviceId) => getActiveConnection(deviceId)?.agreement ?? null,
    /** `{ roundTripUs, bytesPerSecond, isResponsive }` of the connection in use, or null. */
    getPeerStats: (deviceId) => getActiveConnection(deviceId)?.getStats() ?? null,

    /** Fires for a peer's first connection, and again when the peer has restarted or had lost this device. */
    onPeerConnected: (listener) => subscribeSafely(peerConnected, listener),
    onPeerLost: (listener) => subscribeSafely(peerLost, listener),
    onTransportChange: (listener) => subscribeSafely(transportChange, listener),
    /** Fires with `{ peer, isLocalFault }` on both devices. See violation-handler.js. */
    onViolation: (listener) => subscribeSafely(violation, listener),

    /**
     * Best effort, and never throws. Skips an absent peer, one without the type's capability, media on BLE, and a type
     * that the local role may not send, because an asynchronous task can outlast the role that started it.
     */
    sendMessage,
    /** Whether the latest message of `type` to this peer is unacknowledged, so that no reply can reflect it yet. */
    isInFlight: (deviceId, type) => getActiveConnection(deviceId)?.scheduler.isInFlight(type) ?? false,
    onMessage: (type, listener) => subscribeSafely(messageEvents.get(type), listener),

    /**
     * Rejects with the handler's AppError, `link/capability-missing` (nothing was sent), `link/command-unsupported`,
     * `link/command-timeout`, `link/cancelled` or `link/queue-overflow`.
     */
    sendCommand: commandSender.sendCommand,
    onCommand: commandReceiver.onCommand,

    /** Resolves to the size of the next file chunk once the window admits it, or to 0 if files cannot be sent. */
    waitForFileCapacity: async (deviceId) => getMediaScheduler(deviceId)?.waitForFileCapacity() ?? 0,
    /** Returns `{ drained, resume }`, or undefined for an absent peer. See send-scheduler.js. */
    pauseFiles: (deviceId) => getActiveConnection(deviceId)?.scheduler.pauseFiles(),

    dispose () {
      commandSender.dispose()
      for (const { deviceId } of listPeers()) disconnectPeer(deviceId)
    }
  }
}
