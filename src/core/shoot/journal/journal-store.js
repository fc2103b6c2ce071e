// Journals on disk, one batch on each line. A file is only ever appended to, and every write starts a new line, so a
// torn or repeated write damages nothing before or after it. Writes follow the in-memory journal and never block it.

import { decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { decodeRecord, encodeRecord } from '#core/foundation/storage/record-store.js'
import { getTakeDirectory } from '#core/library/takes/take.js'

import { BATCH_SCHEMA } from './journal-schemas.js'
import { createJournal } from './journal.js'

const LINE_FORMAT = { version: 1, schema: BATCH_SCHEMA }
const RETRY_DELAY_MS = 1000

export const getHostJournalPath = (takeId) => `${getTakeDirectory(takeId)}/journal.jsonl`

/** For journals that need not outlive the app. Loading one gives an empty journal. */
export function createMemoryJournalStore ({ clock }) {
  const openJournal = (takeId) => ({ ...createJournal({ takeId, clock, onBatch () {} }), async flushEvents () {} })
  return { createJournal: openJournal, loadJournal: async (takeId) => openJournal(takeId) }
}

/** @param {(takeId: string) => string} options.getPath */
export function createJournalStore ({ clock, logger, mediaStore, notices, getPath, isTakeDeleted }) {
  const queue = createSerialQueue()
  /** `{ batches, cancelRetry, noticeController }` for each journal that has unwritten events. */
  const backlogsByTakeId = new Map()

  function mergeLine (journal, line) {
    try {
      journal.mergeBatch(decodeRecord(LINE_FORMAT, line))
    } catch (error) {
      if (error.cause instanceof SyntaxError) logger.warn(`journal of takeId ${journal.takeId} has a torn line`, error)
      else notices.reportError(error)
    }
  }

  async function writePendingBatches (takeId) {
    const backlog = backlogsByTakeId.get(takeId)
    if (!backlog) return
    const isRetry = backlog.cancelRetry !== null
    if (isRetry && await isTakeDeleted?.(takeId)) return removeBacklog(takeId)
    backlog.cancelRetry?.()
    try {
      const lines = backlog.batches.map((batch) => `\n${encodeRecord(LINE_FORMAT, batch)}`)
      await mediaStore.append(getPath(takeId), encodeUtf8(lines.join('')))
      await mediaStore.flush(getPath(takeId))
      backlog.batches.splice(0, lines.length)
      backlog.cancelRetry = null
      if (backlog.batches.length === 0) removeBacklog(takeId)
    } catch (error) {
      if (!backlog.noticeController) {
        backlog.noticeController = new AbortController()
        notices.holdError(error, backlog.noticeController.signal)
      }
      backlog.cancelRetry = clock.scheduleTimeout(() => flushEvents(takeId), RETRY_DELAY_MS)
    }
  }

  /** Resolves once every event is durable, or after a failure. A failure is shown until every event is written. */
  const flushEvents = (takeId) => queue.enqueueTask(() => writePendingBatches(takeId))

  function removeBacklog (takeId) {
    const backlog = backlogsByTakeId.get(takeId)
    backlogsByTakeId.delete(takeId)
    backlog?.cancelRetry?.()
    backlog?.noticeController?.abort()
  }

  function openJournal (takeId, storedLines = []) {
    let isLoading = true

    function handleBatch (batch) {
      if (isLoading) return
      if (!backlogsByTakeId.has(takeId)) backlogsByTakeId.set(takeId, { batches: [], cancelRetry: null })
      backlogsByTakeId.get(takeId).batches.push(batch)
      flushEvents(takeId)
    }

    const journal = createJournal({ takeId, clock, onBatch: handleBatch })
    for (const line of storedLines) mergeLine(journal, line)
    for (const batch of backlogsByTakeId.get(takeId)?.batches ?? []) journal.mergeBatch(batch)
    isLoading = false
    return { ...journal, flushEvents: () => flushEvents(takeId), isStored: () => !backlogsByTakeId.has(takeId) }
  }

  return {
    createJournal: (takeId) => openJournal(takeId),
    dispose: () => [...backlogsByTakeId.keys()].forEach(removeBacklog),

    /** Includes the events that are not written yet. Resolves to an empty journal if the take has none. */
    loadJournal: (takeId) => queue.enqueueTask(async () => {
      const isStored = await mediaStore.getSizeBytes(getPath(takeId)) !== null
      const text = isStored ? decodeUtf8(await mediaStore.get(getPath(takeId))) : ''
      return openJournal(takeId, text.split('\n').filter(Boolean))
    }),

    removeJournal: (takeId) => queue.enqueueTask(() => {
      removeBacklog(takeId)
      return mediaStore.remove(getPath(takeId))
    }).catch(notices.reportError)
  }
}
