// The host's journal of the current take, and its replication. A new event goes to every member before any disk write.
// Each report says what its member holds, and whatever either side lacks is sent in answer.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { selectInterruption, selectRollingTake } from '#core/shoot/session/session-selectors.js'

import { createJournalSender } from './journal-sender.js'
import { createJournalUploads } from './journal-uploads.js'

/**
 * @param {() => void} options.onMerge A member's copy added events to the current journal.
 * @param {(journal: object) => boolean} options.restoreTake Is offered an earlier take that a member still holds.
 */
export function createHostJournal ({
  store, hub, notices, authenticator, journalStore, pastTakes, hostDeviceId, onMerge, restoreTake
}) {
  const disposer = createDisposer()
  const uploads = createJournalUploads({ store, hub, notices, authenticator, hostDeviceId })
  let journal = null
  let sender = null

  const appendEvent = (event) => sender.broadcastBatch(journal.appendEvent(event))
  const hasLatestEvent = (deviceId) => sender?.hasLatestEvent(deviceId) ?? true

  function setJournal (nextJournal) {
    journal = nextJournal
    sender = journal && createJournalSender({ hub, authenticator, journal })
  }

  function isCameraStarting (cameraStatus) {
    const header = selectRollingTake(store.getState())
    if (!header || !cameraStatus) return false
    return cameraStatus.takeId !== header.id || cameraStatus.recordingState === 'starting'
  }

  function synchronizeJournal ({ deviceId, cameraStatus, versionVector = [], summaryVector }) {
    // The journal of an interrupted take says that it is rolling, which would start a camera.
    if (!selectInterruption(store.getState())) {
      const isHistoryDeferred = isCameraStarting(cameraStatus)
      sender.sendMissingEvents({ deviceId, versionVector, summaryVector, isHistoryDeferred })
    }
    uploads.requestEvents({ deviceId, journal, versionVector })
  }

  function handleReport ({ peer: { deviceId }, body: { journals, cameraStatus } }) {
    const currentVersion = journals.find(({ takeId }) => takeId === journal?.takeId)
    if (journal) synchronizeJournal({ deviceId, cameraStatus, ...currentVersion })
    for (const { takeId, versionVector } of journals.filter((other) => other !== currentVersion)) {
      pastTakes.synchronizeCopy({
        deviceId,
        takeId,
        isRecording: cameraStatus?.takeId === takeId && cameraStatus.recordingState !== 'stopped',
        requestEvents: (pastJournal) => uploads.requestEvents({ deviceId, journal: pastJournal, versionVector }),
        restoreTake
      })
    }
  }

  function handleEvents ({ peer: { deviceId }, body: { takeId, batch }, closeConnection }) {
    function mergeEvents (targetJournal) {
      try {
        return uploads.mergeUpload({ deviceId, journal: targetJournal, batch, isCurrent: targetJournal === journal })
      } catch (error) {
        closeConnection(error)
        return false
      }
    }

    if (takeId !== journal?.takeId) pastTakes.mergeCopy(takeId, mergeEvents)
    else if (mergeEvents(journal)) onMerge()
  }

  disposer.add(hub.onMessage('session/report', handleReport), hub.onMessage('session/events', handleEvents))

  return {
    getTake: () => journal?.getTake() ?? null,
    appendEvent,
    setJournal,

    startJournal (header) {
      setJournal(journalStore.createJournal(header.id))
      appendEvent({ type: 'start', take: header })
    },

    /** True once the member has reported the result of the last appended event. */
    hasLatestEvent,
    isReplicated: () => hub.listPeers().every(({ deviceId }) => hasLatestEvent(deviceId)),
    flushEvents: async () => { await journal?.flushEvents() },
    dispose: disposer.dispose
  }
}
