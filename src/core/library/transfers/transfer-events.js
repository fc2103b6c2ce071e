// On a host: decides when the user is told that a take's copies have arrived or have stalled.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createKeyedTimeouts } from '#core/foundation/common/keyed-timeouts.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { hasVideo, listCoverageGaps } from '#core/library/takes/take-coverage.js'
import { listClipProblems } from '#core/library/takes/take.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'

import { selectPendingTakes } from './incoming-clips.js'
import { selectIncomingTransfer, selectIncomingTransfers } from './transfer-selectors.js'

const STALL_DELAY_MS = 10_000

const findStall = ({ cameras }) => cameras.find(({ isStalled }) => isStalled)?.problem

const listStalledTakeIds = (transfers) => transfers.filter(findStall).map(({ take }) => take.id)

function describeCompletion (take) {
  const { number } = take
  const gaps = listCoverageGaps(take)
  if (gaps.length === 0) return { code: 'transfers/complete', params: { number } }
  return { code: 'transfers/incomplete', params: { number, gaps, hasVideo: hasVideo(take) } }
}

export function createTransferEvents ({ store, clock, logger, notifications, onNotification }) {
  const disposer = createDisposer()
  let hasRequestedPermission = false

  const getTransfers = () => selectIncomingTransfers(store.getState())
  const isRolling = () => selectPendingTakes(store.getState()).some(({ isStopped }) => !isStopped)

  function notifyUser (takeId, { code, params }) {
    onNotification({ id: takeId, code, params, isQuiet: isRolling() })
  }

  const stallTimeouts = createKeyedTimeouts({
    clock,
    timeoutMs: STALL_DELAY_MS,
    // A take that was already stalled at launch causes no notification.
    expiredKeys: listStalledTakeIds(getTransfers()),
    onTimeout: (takeId) => notifyUser(takeId, findStall(selectIncomingTransfer(store.getState(), takeId)))
  })

  function handleTransfers (transfers, previousTransfers) {
    // The notification permission is requested at the first Cut, when transfers begin and a system prompt disturbs no
    // take.
    if (!hasRequestedPermission && transfers.length > previousTransfers.length && !isRolling()) {
      hasRequestedPermission = true
      notifications.requestPermission().catch((error) => logger.warn('requestPermission failed', error))
    }
    const unchangedTransfers = new Set(transfers)
    for (const { take: { id } } of previousTransfers.filter((transfer) => !unchangedTransfers.has(transfer))) {
      const take = selectTakeById(store.getState(), id)
      if (!take?.isStopped || selectIncomingTransfer(store.getState(), id)) continue
      notifyUser(id, listClipProblems(take)[0] ?? describeCompletion(take))
    }
    stallTimeouts.setKeys(listStalledTakeIds(transfers))
  }

  disposer.add(stallTimeouts.dispose, subscribeToSelector(store, selectIncomingTransfers, handleTransfers))
  return { dispose: disposer.dispose }
}
