// The connected peers and their connections. A peer exists from its first connection until its last one closes.

import { createDataView } from '#core/foundation/common/bytes.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { findObsoleteConnections, selectActiveConnection } from './connection-selection.js'
import { createPeerConnection, HEARTBEAT_INTERVAL_MS } from './peer-connection.js'

// Two connections for each of the three transports: the current one, and a replacement that has delivered no frame yet.
const MAX_CONNECTIONS_PER_PEER = 6

export function createPeerTable ({ clock, crypto, logger, messageTypes, windowAllocator, listeners }) {
  const entries = new Map()
  let cancelHeartbeats = null

  function handleTick () {
    for (const { connections } of [...entries.values()]) connections.forEach((connection) => connection.handleTick())
  }

  function createEntry (deviceId) {
    const epoch = createDataView(crypto.getRandomBytes(4)).getUint32(0)
    const entry = { deviceId, epoch, remoteEpoch: null, connectionCount: 0, connections: [], activeConnection: null }
    if (entries.size === 0) cancelHeartbeats = scheduleInterval(clock, handleTick, HEARTBEAT_INTERVAL_MS)
    entries.set(deviceId, entry)
    return entry
  }

  // The entry is updated before any connection is closed or any listener is called, so each sees a consistent state.
  function updateEntry (entry, removedConnections) {
    const previousPeer = entry.activeConnection?.peer
    const previousEpoch = entry.remoteEpoch
    entry.connections = entry.connections.filter((connection) => !removedConnections.includes(connection))
    entry.activeConnection = selectActiveConnection(entry.connections, entry.activeConnection)
    const identifiedConnection = entry.connections.find(({ remoteIdentity }) => remoteIdentity)
    entry.remoteEpoch = identifiedConnection?.remoteIdentity.epoch ?? previousEpoch
    const hasRestarted = previousEpoch !== null && previousEpoch !== entry.remoteEpoch
    if (!entry.activeConnection) entries.delete(entry.deviceId)
    if (entries.size === 0) cancelHeartbeats()
    const peer = entry.activeConnection?.peer
    for (const connection of removedConnections) connection.close()

    if (!peer) listeners.onPeerLost(previousPeer)
    else if (!previousPeer || hasRestarted) listeners.onPeerConnected(peer)
    else if (peer.transport !== previousPeer.transport) listeners.onTransportChange(peer)
  }

  function attachConnection (secureConnection) {
    const { transport, remote: { deviceId } } = secureConnection
    const entry = entries.get(deviceId) ?? createEntry(deviceId)
    const connection = createPeerConnection({
      secureConnection,
      localIdentity: { epoch: entry.epoch, connectionNumber: ++entry.connectionCount & 0xffff },
      clock,
      windowAllocator,
      messageTypes,
      listeners: {
        onMessage: listeners.onMessage,
        onViolation: listeners.onViolation,
        onStateChange: () => updateEntry(entry, findObsoleteConnections(entry.connections)),
        onClose (closedConnection, error) {
          if (error) logger.warn(`${transport} connection to device ${deviceId} closed`, error)
          if (entry.connections.includes(closedConnection)) updateEntry(entry, [closedConnection])
        }
      }
    })
    entry.connections = [...entry.connections, connection]
    updateEntry(entry, entry.connections.slice(0, -MAX_CONNECTIONS_PER_PEER))
    connection.start()
  }

  return {
    attachConnection,
    getActiveConnection: (deviceId) => entries.get(deviceId)?.activeConnection,
    listPeers: () => Array.from(entries.values(), ({ activeConnection }) => activeConnection.peer),
    disconnectPeer (deviceId, finalMessage) {
      const entry = entries.get(deviceId)
      if (!entry) return
      if (finalMessage) entry.connections.forEach(({ scheduler }) => scheduler.sendMessage(finalMessage))
      updateEntry(entry, entry.connections)
    }
  }
}
