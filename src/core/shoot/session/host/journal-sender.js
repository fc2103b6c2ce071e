// Sends one journal to the members. One that is far behind gets the take's summary with every event, so it records,
// shows its tally and stops on time. The history follows one small batch at a time, and never fills a slow link.

import { isSameJson } from '#core/foundation/common/json.js'
import { createTakeSummary } from '#core/shoot/journal/take-summary.js'

// The maximum number of events in a batch of history: about 1.3 KB, which delays a tally on BLE only briefly.
const HISTORY_BATCH_EVENTS = 16
// A batch of history counts as lost after this many reports without it.
const RESEND_REPORT_COUNT = 3

export function createJournalSender ({ hub, authenticator, journal }) {
  const { takeId } = journal
  const upToDateDeviceIds = new Set()
  /** For each member that lacks more than one batch: `{ versionVector, reportCount }`. */
  const backlogsByDeviceId = new Map()

  const createMessage = ({ batch, hasMore }) => ({ takeId, batch: authenticator.addMacs(takeId, batch), hasMore })
  const addSummary = (message) => ({ ...message, summary: createTakeSummary(journal) })
  const sendMessage = (deviceId, message) => hub.sendMessage(deviceId, 'session/events', message)

  function updateBacklog (deviceId, versionVector) {
    if (!isSameJson(backlogsByDeviceId.get(deviceId)?.versionVector, versionVector)) {
      backlogsByDeviceId.set(deviceId, { versionVector, reportCount: 0 })
    }
    return backlogsByDeviceId.get(deviceId)
  }

  return {
    /** True if the member has reported the last event, or a summary that includes it. */
    hasLatestEvent: (deviceId) => upToDateDeviceIds.has(deviceId),

    broadcastBatch (batch) {
      upToDateDeviceIds.clear()
      let message = null
      for (const { deviceId } of hub.listPeers()) {
        message ??= createMessage({ batch, hasMore: false })
        sendMessage(deviceId, backlogsByDeviceId.has(deviceId) ? addSummary(message) : message)
      }
    },

    /** Answers a member's report. `isHistoryDeferred` leaves the link to a camera that is about to record. */
    sendMissingEvents ({ deviceId, versionVector, summaryVector = versionVector, isHistoryDeferred }) {
      const missingEvents = journal.findMissingEvents(versionVector, HISTORY_BATCH_EVENTS)
      const hasLatestEvent = !missingEvents || !journal.findMissingEvents(summaryVector, 1)
      if (hasLatestEvent) upToDateDeviceIds.add(deviceId)
      if (!missingEvents?.hasMore) {
        backlogsByDeviceId.delete(deviceId)
        if (missingEvents) sendMessage(deviceId, createMessage(missingEvents))
        return
      }

      const backlog = updateBacklog(deviceId, versionVector)
      if (!isHistoryDeferred && backlog.reportCount++ % RESEND_REPORT_COUNT === 0) {
        const message = createMessage(missingEvents)
        sendMessage(deviceId, hasLatestEvent ? message : addSummary(message))
      } else if (!hasLatestEvent) {
        // For a new member this event is `start`, without which a summary is of no use.
        sendMessage(deviceId, addSummary(createMessage(journal.findMissingEvents(versionVector, 1))))
      }
    }
  }
}
