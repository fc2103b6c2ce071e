// Logs each connection's transport and clock sync: when either changes, at both ends of a take, and during it.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'

// The interval of the `sync` entries during a take. A Deck with four cameras logs 48 of them an hour.
const SYNC_INTERVAL_MS = 300_000

/** Returns the function that stops it. */
export function startLinkLogging ({ store, clock, logger, hub, clockSync, linkStatus }) {
  const disposer = createDisposer()
  let cancelInterval = null

  const createPeerListener = (message) => ({ deviceId, role, transport }) => {
    const slot = selectMembers(store.getState()).find((member) => member.deviceId === deviceId)?.slot ?? null
    logger.info(message, { role, slot, transport })
  }

  function logConnections () {
    for (const { role, slot, stats } of linkStatus.listConnections()) {
      const { transport = null, roundTripUs = null, syncErrorUs = null } = stats ?? {}
      logger.info('sync', { role, slot, transport, roundTripUs, syncErrorUs, skewPpm: clockSync.getStatus().skewPpm })
    }
  }

  function handleRollingChange (isRolling) {
    cancelInterval?.()
    cancelInterval = isRolling ? scheduleInterval(clock, logConnections, SYNC_INTERVAL_MS) : null
    logConnections()
  }

  disposer.add(
    hub.onPeerConnected(createPeerListener('peer connected')),
    hub.onTransportChange(createPeerListener('peer changed transport')),
    hub.onPeerLost(createPeerListener('peer lost')),
    clockSync.onStatusChange(({ isSynced, errorBoundUs }) => logger.info('clock', { isSynced, errorBoundUs })),
    subscribeToSelector(store, selectIsRolling, handleRollingChange),
    () => cancelInterval?.()
  )
  return disposer.dispose
}
