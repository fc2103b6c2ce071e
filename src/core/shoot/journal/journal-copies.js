// A member's copies of hosts' journals. A copy is kept, across restarts and other shoots, until its host has all of it.

import { createJournalStore } from './journal-store.js'

const DIRECTORY = 'journal-copies'
const FILE_NAME_PATTERN = /([0-9a-f-]{36})\.jsonl$/

export const getJournalCopyPath = (takeId) => `${DIRECTORY}/${takeId}.jsonl`

export function createJournalCopies ({ clock, logger, mediaStore, notices }) {
  const journalStore = createJournalStore({ clock, logger, mediaStore, notices, getPath: getJournalCopyPath })
  const journals = new Map()

  return {
    dispose: journalStore.dispose,

    async loadCopies () {
      const files = await mediaStore.list(DIRECTORY)
      const takeIds = files.flatMap(({ path }) => FILE_NAME_PATTERN.exec(path)?.[1] ?? [])
      for (const journal of await Promise.all(takeIds.map(journalStore.loadJournal))) {
        if (journal.getTake()) journals.set(journal.takeId, journal)
      }
    },

    /** Returns the copies whose take header satisfies `predicate`, the latest start first. */
    listCopies: (predicate) => [...journals.values()]
      .filter((journal) => predicate(journal.getTake().header))
      .sort((left, right) => right.getTake().header.startUs - left.getTake().header.startUs),

    /** Returns true if the batch added events. */
    mergeBatch (takeId, batch) {
      const journal = journals.get(takeId) ?? journalStore.createJournal(takeId)
      const hasChanged = journal.mergeBatch(batch)
      if (hasChanged) journals.set(takeId, journal)
      return hasChanged
    },

    removeCopy (takeId) {
      if (journals.delete(takeId)) journalStore.removeJournal(takeId)
    }
  }
}
