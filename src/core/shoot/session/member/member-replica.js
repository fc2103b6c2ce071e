// A member's mirror of its host's state and journal. Twice a second it reports what it holds, and the host answers
// with whatever is missing, so no lost message matters for longer than that.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { MAX_REPORTED_JOURNALS } from '#core/shoot/session/session-message-types.js'
import { selectSharedState } from '#core/shoot/session/session-selectors.js'
import { applyStatePatch } from '#core/shoot/session/state-replication.js'

const REPORT_INTERVAL_MS = 500

/**
 * @param {() => object | null} options.getCameraStatus
 * @param {(shared: object) => void} options.onState
 * @param {() => void} options.onCopiesChange Held back while a journal is catching up, so that a camera neither replays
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

  function sendReport () {
    if (!hub.getPeer(hostDeviceId)) return
    const journals = listCopies().slice(0, MAX_REPORTED_JOURNALS).map((journal) => journal.getVersion())
    hub.sendMessage(hostDeviceId, 'session/report', { revision, journals, cameraStatus: getCameraStatus() })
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

  function handleEvents ({ body: { takeId, batch, hasMore } }) {
    if (!journalCopies.mergeBatch(takeId, batch)) return
    if (hasMore) sendReport()
    else onCopiesChange()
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
    subscribeToSelector(store, selectActiveRecording, sendReport),
    scheduleInterval(clock, sendReport, REPORT_INTERVAL_MS)
  )
  return disposer.dispose
}
