// Shares one GATT link to each peripheral between discovery and connections, so connecting to a peer that discovery
// has just queried costs no round trip. On Android a second `connectToDevice` would also end the first.

import { rejectOnAbort } from '#core/foundation/common/abort.js'
import { convertToLinkError } from '#platform/link/link-error.js'

import { createGattClient } from './gatt-client.js'

// The maximum number of GATT links before idle ones are closed. Android allows about seven in all, including those on
// which it is the peripheral.
const MAX_CLIENT_COUNT = 3

export function createBleCentral ({ getBleManager, clock, crypto }) {
  const clients = new Map()
  const pendingDisconnects = new Map()

  function createClient (address) {
    // Idle clients are closed newest first, because discovery keeps polling the hosts that it found earliest.
    for (const client of [...clients.values()].reverse()) if (clients.size >= MAX_CLIENT_COUNT) client.closeIfIdle()
    const client = createGattClient({
      bleManager: getBleManager(),
      address,
      previousDisconnect: pendingDisconnects.get(address),
      clock,
      crypto,
      onClose (disconnect) {
        clients.delete(address)
        pendingDisconnects.set(address, disconnect.then(() => pendingDisconnects.delete(address)))
      }
    })
    clients.set(address, client)
    return client
  }

  return {
    hasClient: (address) => clients.has(address),

    /** Resolves with the payload of the peripheral's advertisement packet. */
    queryAdvertisement: (address) =>
      clients.get(address)?.queryAdvertisement() ?? createClient(address).firstAdvertisement,

    async connect ({ address, signal }) {
      try {
        const client = clients.get(address) ?? createClient(address)
        await rejectOnAbort(client.firstAdvertisement, signal)
        return client.openChannel()
      } catch (error) {
        throw convertToLinkError('link/connect-failed', error)
      }
    }
  }
}
