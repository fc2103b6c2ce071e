// The host's takes other than the current one. A member's copy of such a journal is merged before the member may
// delete it, and a take that was left open is closed.

import { createSerialQueue } from '#core/common/serial-queue.js'
import { computeStopUs, isTakeRolling } from '#core/journal/take-state.js'
import { selectAllTakes, selectTakeById } from '#core/takes/takes-slice.js'

import { selectCurrentTake } from './session-selectors.js'
import { createTakeRecord, updateTakeRecord } from './take-record.js'

export function createPastTakes ({ store, services: { clock }, hub, notices, takes, hostJournalStore }) {
  const queue = createSerialQueue()
  const findRecord = (takeId) => selectTakeById(store.getState(), takeId)

  const enqueueJournalTask = (takeId, task) => queue.enqueueTask(async () => {
    // An earlier task may have made it the current take.
    if (takeId !== selectCurrentTake(store.getState())?.id) await task(await hostJournalStore.loadJournal(takeId))
  }).catch(notices.reportError)

  function saveRecord (take) {
    createTakeRecord(takes, take)
    return updateTakeRecord(takes, take)
  }

  // Without a recorded stop, the take lasted until the next one began, or until now.
  function estimateDurationMs ({ id, createdAt }) {
    if (findRecord(id)?.isStopped) return findRecord(id).durationMs
    const laterTakes = selectAllTakes(store.getState()).filter((take) => take.createdAt > createdAt)
    const endMs = Math.min(clock.getWallTimeMs(), ...laterTakes.map((take) => Date.parse(take.createdAt)))
    return endMs - Date.parse(createdAt)
  }

  async function closeTake (journal) {
    if (!journal.getTake()) return
    const { header } = journal.getTake()
    if (isTakeRolling(journal.getTake())) {
      const stopUs = computeStopUs(header, header.startUs + estimateDurationMs(header) * 1000)
      journal.appendEvent({ type: 'stop', stopUs })
    }
    if (!findRecord(header.id)?.isStopped) await saveRecord(journal.getTake())
  }

  return {
    /** Completes each Take record whose last write was lost. */
    async closeOpenTakes () {
      const openTakes = selectAllTakes(store.getState()).filter(({ isStopped }) => !isStopped)
      await Promise.all(openTakes.map(({ id }) => enqueueJournalTask(id, closeTake)))
    },

    synchronizeCopy: (deviceId, { takeId, versionVector }) => enqueueJournalTask(takeId, async (journal) => {
      if (!await takes.isTakeDeleted(takeId)) {
        if (journal.isBehind(versionVector)) {
          return hub.sendMessage(deviceId, 'session/events-request', journal.getVersion())
        }
        await closeTake(journal)
      }
      hub.sendMessage(deviceId, 'session/release', { takeId })
    }),

    mergeCopy: ({ takeId, batch, adoptJournal }) => enqueueJournalTask(takeId, async (journal) => {
      if (await takes.isTakeDeleted(takeId) || !journal.mergeBatch(batch)) return
      if (findRecord(takeId) || !adoptJournal(journal)) await saveRecord(journal.getTake())
    })
  }
}
