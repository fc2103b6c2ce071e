// The diagnostics log: a ring of small records, so that a write holds only the newest entries. It has its own write
// queue and ignores failures, so it neither delays a take's records nor raises a notice.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { COUNT_SCHEMA, DATE_SCHEMA, defineArray, defineObject, STRING_SCHEMA } from '#core/foundation/common/schema.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { createRecordStore } from '#core/foundation/storage/record-store.js'

const KEY_PREFIX = 'diagnostics/'
const PAGE_COUNT = 20
const PAGE_ENTRY_COUNT = 25
export const MAX_ENTRY_COUNT = PAGE_COUNT * PAGE_ENTRY_COUNT
export const WRITE_DELAY_MS = 5000
// The number of recent entries that are searched for a duplicate. A retry loop cycles through a few messages, which
// would otherwise evict the rest of the log.
const REPEAT_WINDOW_ENTRY_COUNT = 8

const PAGE_FORMAT = {
  version: 1,
  schema: defineArray(defineObject({
    id: COUNT_SCHEMA, loggedAt: DATE_SCHEMA, level: STRING_SCHEMA, text: STRING_SCHEMA, repeatCount: COUNT_SCHEMA
  }), PAGE_ENTRY_COUNT)
}

const getPageNumber = ({ id }) => Math.floor(id / PAGE_ENTRY_COUNT)
const getPageKey = (pageNumber) => KEY_PREFIX + pageNumber % PAGE_COUNT

export function createLogStore ({ clock, keyValueStore, onLoadError }) {
  const recordStore = createRecordStore({ keyValueStore, clock, onUnreadableRecord: onLoadError })
  const queue = createSerialQueue()
  const change = createEmitter()
  const dirtyPageNumbers = new Set()
  let entries = []
  let cancelWrite = null

  async function writePage (pageNumber) {
    const pageEntries = entries.filter((entry) => getPageNumber(entry) === pageNumber)
    dirtyPageNumbers.delete(pageNumber)
    if (pageEntries.length === 0) return
    await recordStore.saveRecord(getPageKey(pageNumber), PAGE_FORMAT, pageEntries)
      .catch(() => dirtyPageNumbers.add(pageNumber))
  }

  const flushEntries = () => queue.enqueueTask(async () => {
    cancelWrite?.()
    cancelWrite = null
    for (const pageNumber of [...dirtyPageNumbers]) await writePage(pageNumber)
  })

  function insertEntry ({ level, text, loggedAt }) {
    const repeatedEntry = level !== 'info' &&
      entries.slice(-REPEAT_WINDOW_ENTRY_COUNT).find((entry) => entry.level === level && entry.text === text)
    const entry = repeatedEntry
      ? { ...repeatedEntry, repeatCount: repeatedEntry.repeatCount + 1 }
      : { id: (entries.at(-1)?.id ?? -1) + 1, loggedAt, level, text, repeatCount: 1 }
    entries = repeatedEntry
      ? entries.map((other) => other === repeatedEntry ? entry : other)
      : [...entries.filter((other) => getPageNumber(other) > getPageNumber(entry) - PAGE_COUNT), entry]
    dirtyPageNumbers.add(getPageNumber(entry))
    cancelWrite ??= clock.scheduleTimeout(flushEntries, WRITE_DELAY_MS)
    change.emit()
  }

  // `appendEntry` waits for this promise, because a new entry's id follows the highest stored one.
  const loadPromise = queue.enqueueTask(async () => {
    const pages = await recordStore.loadRecords(KEY_PREFIX, PAGE_FORMAT)
    entries = pages.sort(([left], [right]) => left.id - right.id).flat()
  }).catch(onLoadError)

  return {
    /** Oldest first. The array is replaced at each change. */
    getEntries: () => entries,
    onChange: change.subscribe,
    flushEntries,

    appendEntry (entry) {
      const loggedAt = getIsoDate(clock)
      return loadPromise.then(() => insertEntry({ ...entry, loggedAt }))
    },

    clearEntries: () => queue.enqueueTask(async () => {
      for (let index = 0; index < PAGE_COUNT; index++) await recordStore.removeRecord(getPageKey(index))
      entries = []
      change.emit()
    }),

    dispose: () => cancelWrite?.()
  }
}
