// The host's takes other than the current one. A member's copy of such a journal is merged before the member may
// delete it, and a take that was left open is closed.

import { createSerialQueue } from '#core/common/serial-queue.js'
import { computeStopUs, isTakeRolling } from '#core/journal/take-state.js'
import { selectCurrentTake } from '#core/session/session-selectors.js'
import { selectAllTakes, selectTakeById } from '#core/takes/takes-slice.js'

import { createTakeRecord, listRecordEvents, updateTakeRecord } from './take-record.js'

const MAX_PENDING_TASK_COUNT = 64

export function createPastTakes ({ store, services: { clock }, hub, notices, takes, hostJournalStore }) {
  const queue = createSerialQueue()
  let pendingTaskCount = 0

  const findRecord = (takeId) => selectTakeById(store.getState(), takeId)

  const enqueueJournalTask = (takeId, task) => queue.enqueueTask(async () => {
    // An earlier task may have made it the current take.
    if (takeId !== selectCurrentTake(store.getState())?.id) await task(await hostJournalStore.loadJournal(takeId))
  }).catch(notices.reportError)

  // A member repeats its report, so a task that is dropped here is only delayed.
  async function enqueueMemberTask (takeId, task) {
    if (pendingTaskCount === MAX_PENDING_TASK_COUNT) return
    pendingTaskCount++
    await enqueueJournalTask(takeId, task)
    pendingTaskCount--
  }

  // Without a recorded stop, the take lasted until the next one began, or until now.
  function estimateDurationMs ({ createdAt }) {
    const laterTakes = selectAllTakes(store.getState()).filter((take) => take.createdAt > createdAt)
    const endMs = Math.min(clock.getWallTimeMs(), ...laterTakes.map((take) => Date.parse(take.createdAt)))
    return endMs - Date.parse(createdAt)
  }

  async function closeTake (journal) {
    const take = journal.getTake()
    if (!take) return
    const { header } = take
    const record = findRecord(header.id)
    if (isTakeRolling(take)) {
      const events = record?.isStopped
        ? listRecordEvents(record, header)
        : [{ type: 'stop', stopUs: computeStopUs(header, header.startUs + estimateDurationMs(header) * 1000) }]
      for (const event of events) journal.appendEvent(event)
    }
    if (record?.isStopped) return
    createTakeRecord(takes, journal.getTake())
    await updateTakeRecord(takes, journal.getTake())
  }

  return {
    /** Completes each Take record whose last write was lost. */
    async closeOpenTakes () {
      const openTakes = selectAllTakes(store.getState()).filter(({ isStopped }) => !isStopped)
      await Promise.all(openTakes.map(({ id }) => enqueueJournalTask(id, closeTake)))
    },

    /** `adoptJournal(journal)` returns true if it has resumed a take of which this host had no record. */
    synchronizeCopy: (request) => enqueueMemberTask(request.takeId, async (journal) => {
      const { deviceId, takeId, versionVector, adoptJournal } = request
      if (!await takes.isTakeDeleted(takeId)) {
        if (journal.isBehind(versionVector)) {
          return hub.sendMessage(deviceId, 'session/events-request', journal.getVersion())
        }
        if (journal.getTake() && !findRecord(takeId) && adoptJournal(journal)) return
        await closeTake(journal)
      }
      hub.sendMessage(deviceId, 'session/release', { takeId })
    }),

    /** `mergeEvents(journal)` returns true if it added any. */
    mergeCopy: (takeId, mergeEvents) => enqueueMemberTask(takeId, async (journal) => {
      if (!await takes.isTakeDeleted(takeId) && mergeEvents(journal)) await updateTakeRecord(takes, journal.getTake())
    })
  }
}
