// Journals on disk, one batch on each line. A file is only ever appended to, and every write starts a new line, so a
// torn or repeated write damages nothing before or after it. Writes follow the in-memory journal and never block it.

import { decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { decodeRecord, encodeRecord } from '#core/foundation/storage/record-store.js'
import { getTakeDirectory } from '#core/library/takes/take.js'

import { BATCH_SCHEMA } from './journal-schemas.js'
import { createJournal } from './journal.js'

const LINE_FORMAT = { version: 1, schema: BATCH_SCHEMA }

export const getHostJournalPath = (takeId) => `${getTakeDirectory(takeId)}/journal.jsonl`

/** For journals that need not outlive the app. Loading one gives an empty journal. */
export function createMemoryJournalStore ({ clock }) {
  const openJournal = (takeId) => ({ ...createJournal({ takeId, clock, onBatch () {} }), async flushEvents () {} })
  return { createJournal: openJournal, loadJournal: async (takeId) => openJournal(takeId) }
}

/** @param {(takeId: string) => string} options.getPath */
export function createJournalStore ({ clock, logger, mediaStore, notices, getPath }) {
  const queue = createSerialQueue()

  function mergeLine (journal, line) {
    try {
      journal.mergeBatch(decodeRecord(LINE_FORMAT, line))
    } catch (error) {
      if (error.cause instanceof SyntaxError) logger.warn(`journal of takeId ${journal.takeId} has a torn line`, error)
      else notices.reportError(error)
    }
  }

  function openJournal (takeId, storedLines = []) {
    const pendingBatches = []
    // loading → writable ⇄ failing. Only the first failure in a row is reported.
    let status = 'loading'

    async function writePendingBatches () {
      if (pendingBatches.length === 0) return
      try {
        const lines = pendingBatches.map((batch) => `\n${encodeRecord(LINE_FORMAT, batch)}`)
        await mediaStore.append(getPath(takeId), encodeUtf8(lines.join('')))
        await mediaStore.flush(getPath(takeId))
        pendingBatches.splice(0, lines.length)
        status = 'writable'
      } catch (error) {
        if (status !== 'failing') notices.reportError(error)
        status = 'failing'
      }
    }

    /** Resolves once every event is durable, or after reporting a failure. The next call tries again. */
    const flushEvents = () => queue.enqueueTask(writePendingBatches)

    function handleBatch (batch) {
      if (status === 'loading') return
      pendingBatches.push(batch)
      flushEvents()
    }

    const journal = createJournal({ takeId, clock, onBatch: handleBatch })
    for (const line of storedLines) mergeLine(journal, line)
    status = 'writable'
    return { ...journal, flushEvents }
  }

  return {
    createJournal: (takeId) => openJournal(takeId),

    /** Resolves to an empty journal if the file is absent. */
    loadJournal: (takeId) => queue.enqueueTask(async () => {
      const isStored = await mediaStore.getSizeBytes(getPath(takeId)) !== null
      const text = isStored ? decodeUtf8(await mediaStore.get(getPath(takeId))) : ''
      return openJournal(takeId, text.split('\n').filter(Boolean))
    }),

    removeJournal: (takeId) => queue.enqueueTask(() => mediaStore.remove(getPath(takeId))).catch(notices.reportError)
  }
}
