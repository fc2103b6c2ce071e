// A member's mirror of its host's state and journal. Twice a second it reports what it holds, and the host answers
// with whatever is missing, so no lost message matters for longer than that.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectLocalCameraStatus } from '#core/shoot/session/camera-status.js'
import { MAX_REPORTED_JOURNALS } from '#core/shoot/session/session-message-types.js'
import {
  selectHostInterruptedTakeId, selectSharedState, selectTakeSummary
} from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'
import { applyStatePatch } from '#core/shoot/session/state-replication.js'

const REPORT_INTERVAL_MS = 500

/**
 * @param {() => object | null} options.getCameraStatus
 * @param {(shared: object) => void} options.onState
 * @param {() => void} options.onCopiesChange Not called for a batch of history, so that a camera neither replays
 *   old tallies nor starts a take that is already over.
 * @returns {() => void} Stops replicating.
 */
export function startMemberReplica ({
  store, clock, hub, journalCopies, hostDeviceId, getCameraStatus, onState, onCopiesChange
}) {
  const disposer = createDisposer()
  let revision = null

  const listCopies = () => journalCopies.listCopies((header) => header.hostDeviceId === hostDeviceId)
  const findCopy = (takeId) => listCopies().find((journal) => journal.takeId === takeId)
  const getSummary = () => selectTakeSummary(store.getState())
  const setSummary = (takeSummary) => store.dispatch(sessionSlice.actions.updateSession({ takeSummary }))

  const describeCopy = (journal) => ({
    ...journal.getVersion(),
    summaryVector: getSummary()?.takeId === journal.takeId ? getSummary().versionVector : undefined
  })

  function updateHostSilence () {
    const isHostSilent = hub.getPeerStats(hostDeviceId)?.isResponsive === false
    const hasChanged = isHostSilent !== store.getState().session.isHostSilent
    if (hasChanged) store.dispatch(sessionSlice.actions.updateSession({ isHostSilent }))
  }

  function sendReport () {
    updateHostSilence()
    if (!hub.getPeer(hostDeviceId)) return
    hub.sendMessage(hostDeviceId, 'session/report', {
      revision,
      journals: listCopies().slice(0, MAX_REPORTED_JOURNALS).map(describeCopy),
      cameraStatus: getCameraStatus(),
      interruptedTakeId: selectHostInterruptedTakeId(store.getState()) ?? undefined
    })
  }

  function handleHostConnected () {
    revision = null
    sendReport()
  }

  function handleState ({ body }) {
    revision = body.revision
    onState(body.shared)
  }

  function handlePatch ({ body }) {
    if (revision === null || body.revision !== revision + 1) return
    const shared = applyStatePatch(selectSharedState(store.getState()), body.patch)
    if (shared) handleState({ body: { revision: body.revision, shared } })
    else revision = null
  }

  function handleEvents ({ body: { takeId, batch, hasMore, summary } }) {
    const hasMerged = journalCopies.mergeBatch(takeId, batch)
    const isComplete = hasMerged && !hasMore
    if (summary) setSummary(summary)
    else if (isComplete && getSummary()) setSummary(null)
    if (summary || isComplete) onCopiesChange()
    if (hasMerged && hasMore) sendReport()
  }

  function handleEventsRequest ({ body: { takeId, versionVector } }) {
    const missingEvents = findCopy(takeId)?.findMissingEvents(versionVector)
    if (missingEvents) hub.sendMessage(hostDeviceId, 'session/events', missingEvents)
  }

  function handleRelease ({ body: { takeId } }) {
    if (!findCopy(takeId)) return
    journalCopies.removeCopy(takeId)
    onCopiesChange()
  }

  disposer.add(
    hub.onMessage('session/state', handleState),
    hub.onMessage('session/patch', handlePatch),
    hub.onMessage('session/events', handleEvents),
    hub.onMessage('session/events-request', handleEventsRequest),
    hub.onMessage('session/release', handleRelease),
    hub.onPeerConnected(handleHostConnected),
    hub.onPeerLost(onCopiesChange),
    subscribeToSelector(store, selectLocalCameraStatus, sendReport),
    subscribeToSelector(store, selectHostInterruptedTakeId, sendReport),
    scheduleInterval(clock, sendReport, REPORT_INTERVAL_MS)
  )
  return disposer.dispose
}
