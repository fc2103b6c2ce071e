// Which of a peer's connections carries its messages, and which are obsolete. Lists are in the order of attachment.

import { encodeHex } from '#core/foundation/common/bytes.js'

const TRANSPORT_RANKS = { ble: 0, wifi: 1, usb: 2 }

export const canCarryMedia = (transport) => transport !== 'ble'

/** Returns the newest responsive connection on the fastest transport, or the current one if none responds. */
export function selectActiveConnection (connections, activeConnection) {
  const responsive = connections.filter((connection) => connection.isResponsive())
  if (responsive.length === 0) return connections.includes(activeConnection) ? activeConnection : connections.at(-1)
  const getRank = ({ peer }) => TRANSPORT_RANKS[peer.transport]
  return responsive.reduce((best, connection) => getRank(connection) >= getRank(best) ? connection : best)
}

function selectObsoleteConnection (earlier, later) {
  if (earlier.remoteIdentity.epoch !== later.remoteIdentity.epoch) return earlier
  if (earlier.peer.transport !== later.peer.transport) return null
  // The two ends may have attached the connections in opposite orders. This ranking is the same at both.
  const getRank = ({ localIdentity, remoteIdentity }) =>
    localIdentity.connectionNumber + remoteIdentity.connectionNumber
  if (getRank(earlier) !== getRank(later)) return getRank(earlier) < getRank(later) ? earlier : later
  return encodeHex(earlier.handshakeHash) < encodeHex(later.handshakeHash) ? earlier : later
}

/**
 * Returns the connections from before the peer's restart, and duplicates on one transport. Only a connection that has
 * delivered a frame replaces another, so the peer is known to hold it too.
 */
export function findObsoleteConnections (connections) {
  const identified = connections.filter(({ remoteIdentity }) => remoteIdentity)
  return identified
    .flatMap((earlier, index) => identified.slice(index + 1).map((later) => selectObsoleteConnection(earlier, later)))
    .filter(Boolean)
}
