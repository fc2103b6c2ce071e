// On a host: decides when the user is told that a take's copies have arrived or have stalled.

import { createDisposer } from '#core/common/disposer.js'
import { subscribeToSelector } from '#core/common/store-subscription.js'
import { selectTakeById } from '#core/takes/takes-slice.js'

import { selectPendingTakes } from './incoming-clips.js'
import { selectIncomingTransfers } from './transfer-selectors.js'

const STALL_DELAY_MS = 10_000

const findStall = ({ cameras }) => cameras.find(({ isStalled }) => isStalled)?.problem

export function createTransferEvents ({ store, services: { clock, logger, notifications }, onNotification }) {
  const disposer = createDisposer()
  const cancelStallByTakeId = new Map()
  let hasRequestedPermission = false

  const getTransfers = () => selectIncomingTransfers(store.getState())
  const isRolling = () => selectPendingTakes(store.getState()).some(({ isStopped }) => !isStopped)

  function notifyUser (takeId, { code, params }) {
    onNotification({ id: takeId, code, params, isQuiet: isRolling() })
  }

  function updateStalls (transfers) {
    const stalledTakeIds = transfers.filter(findStall).map(({ take }) => take.id)
    for (const [takeId, cancelStall] of cancelStallByTakeId) {
      if (stalledTakeIds.includes(takeId)) continue
      cancelStall?.()
      cancelStallByTakeId.delete(takeId)
    }
    for (const takeId of stalledTakeIds.filter((id) => !cancelStallByTakeId.has(id))) {
      const reportStall = () => notifyUser(takeId, findStall(getTransfers().find(({ take }) => take.id === takeId)))
      cancelStallByTakeId.set(takeId, clock.scheduleTimeout(reportStall, STALL_DELAY_MS))
    }
  }

  function handleTransfers (transfers, previousTransfers) {
    // The first Cut is when the question makes sense, and when a system prompt disturbs no take.
    if (!hasRequestedPermission && transfers.length > previousTransfers.length && !isRolling()) {
      hasRequestedPermission = true
      notifications.requestPermission().catch((error) => logger.warn('requestPermission failed', error))
    }
    for (const { take: { id, number } } of previousTransfers) {
      const hasArrived = !transfers.some(({ take }) => take.id === id) && selectTakeById(store.getState(), id)
      if (hasArrived) notifyUser(id, { code: 'transfers/complete', params: { number } })
    }
    updateStalls(transfers)
  }

  // A take that was already waiting at launch is not news.
  for (const { take } of getTransfers().filter(findStall)) cancelStallByTakeId.set(take.id, null)
  disposer.add(() => updateStalls([]), subscribeToSelector(store, selectIncomingTransfers, handleTransfers))
  return { dispose: disposer.dispose }
}
