// The host's takes other than the current one. A member's copy of such a journal is merged before the member may
// delete it. A take that was left open is closed in its record only, so a camera that still records can resume it.

import { selectClockEvidence } from '#core/device/clock-evidence/clock-evidence-slice.js'
import { listImprovedBoots } from '#core/device/clock-evidence/host-clock.js'
import { subscribeToPlacementInputs } from '#core/device/clock-evidence/placement-subscription.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { selectAllTakes, selectOutdatedTakeIds, selectTakeById } from '#core/library/takes/takes-slice.js'
import { listClockCorrections } from '#core/shoot/journal/take-clock.js'
import { isTakeRolling } from '#core/shoot/journal/take-state.js'
import { selectCurrentTake, selectInterruptedTake } from '#core/shoot/session/session-selectors.js'

import { listRecordEvents } from './take-records.js'

const MAX_PENDING_TASK_COUNT = 64

export function createPastTakes ({ store, hub, notices, isTakeDeleted, takeRecords, journalStore }) {
  const queue = createSerialQueue()
  let pendingTaskCount = 0

  const findRecord = (takeId) => selectTakeById(store.getState(), takeId)

  const enqueueJournalTask = (takeId, task) => queue.enqueueTask(async () => {
    // An earlier task may have made it the current take.
    const header = selectCurrentTake(store.getState()) ?? selectInterruptedTake(store.getState())
    if (takeId !== header?.id) await task(await journalStore.loadJournal(takeId))
  }).catch(notices.reportError)

  // A member repeats its report, so a task that is dropped here is only delayed.
  async function enqueueMemberTask (takeId, task) {
    if (pendingTaskCount === MAX_PENDING_TASK_COUNT) return
    pendingTaskCount++
    await enqueueJournalTask(takeId, task)
    pendingTaskCount--
  }

  async function closeTake (journal) {
    const take = journal.getTake()
    if (!take) return
    const { header } = take
    const record = findRecord(header.id)
    if (record?.isStopped && !record.isStopUnknown) {
      if (isTakeRolling(take)) for (const event of listRecordEvents(record, header)) journal.appendEvent(event)
      return
    }
    if (isTakeRolling(take) && !record?.isStopped) {
      notices.showLongNotice('session/take-closed', { number: header.number })
    }
    takeRecords.createRecord(take)
    await takeRecords.closeRecord(take)
  }

  /** A stopped journal can have events that came after its take's backup was written. */
  function replayJournal (journal) {
    const take = journal.getTake()
    const hasStoppedJournal = take && !isTakeRolling(take)
    return hasStoppedJournal && findRecord(journal.takeId) ? takeRecords.closeRecord(take) : closeTake(journal)
  }

  async function correctClock (journal) {
    const evidence = selectClockEvidence(store.getState())
    const events = journal.getTake() ? listClockCorrections(evidence, journal.getTake()) : []
    if (events.length === 0 || !findRecord(journal.takeId)) return
    await closeTake(journal)
    for (const event of events) journal.appendEvent(event)
    await takeRecords.closeRecord(journal.getTake())
  }

  return {
    /** Corrects each stopped take whose host rebooted in it, as evidence arrives. Returns the unsubscribe function. */
    startClockCorrection: () => subscribeToPlacementInputs(store, selectAllTakes, (record, evidence) => {
      const canImprove = record.hostClock && listImprovedBoots(evidence, record.hostClock).length > 0
      if (record.isStopped && canImprove) enqueueJournalTask(record.id, correctClock)
    }),

    /** At launch, updates and closes each Take record that may be behind its journal, apart from the current one. */
    async replayJournals () {
      await Promise.all(selectOutdatedTakeIds(store.getState()).map((id) => enqueueJournalTask(id, replayJournal)))
    },

    /**
     * `isRecording` is true if the member still records the take. `requestEvents(journal)` and `restoreTake(journal)`
     * return true if they did so, and the member then keeps its copy.
     */
    synchronizeCopy: (request) => enqueueMemberTask(request.takeId, async (journal) => {
      const { deviceId, takeId, isRecording, requestEvents, restoreTake } = request
      if (!await isTakeDeleted(takeId)) {
        if (requestEvents(journal)) return
        const record = findRecord(takeId)
        const canResume = !record || (record.isStopUnknown && isRecording)
        if (journal.getTake() && canResume && restoreTake(journal)) return
        await closeTake(journal)
        if (!journal.isStored()) return
      }
      hub.sendMessage(deviceId, 'session/release', { takeId })
    }),

    /** `mergeEvents(journal)` returns true if it added any. */
    mergeCopy: (takeId, mergeEvents) => enqueueMemberTask(takeId, async (journal) => {
      if (!await isTakeDeleted(takeId) && mergeEvents(journal)) await takeRecords.updateRecord(journal.getTake())
    })
  }
}
