// Deletes takes with their files. Each leaves a tombstone, so that a deleted take can be told from a lost record.

import { createBatchDeleter } from '#core/foundation/storage/batch-deleter.js'
import { TOMBSTONE_FORMAT } from '#core/foundation/storage/record-store.js'

import { createTakeFileRemover } from './take-files.js'
import { selectAllTakes, selectTakeById } from './takes-slice.js'

const getTombstoneKey = (takeId) => `deleted-take/${takeId}`

export function createTakeDeletion ({ store, logger, mediaStore, recordStore, collection, notices, reserveNumber }) {
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)

  /** False for a take whose record is unreadable or not yet restored. */
  const isTakeDeleted = async (takeId) =>
    !getTake(takeId) && await recordStore.loadRecord(getTombstoneKey(takeId), TOMBSTONE_FORMAT) !== null

  function confirmDeletable (takeId) {
    const take = getTake(takeId)
    if (take && !take.isStopped) notices.showNotice('takes/still-recording')
    return Boolean(take?.isStopped)
  }

  /** Resolves to the takes whose files are gone. `takeIds` is a Set. */
  async function removeFiles (takeIds) {
    const removeTakeFiles = createTakeFileRemover({
      mediaStore,
      remainingTakes: selectAllTakes(store.getState()).filter(({ id }) => !takeIds.has(id)),
      isTakeDeleted: (takeId) => takeIds.has(takeId) || isTakeDeleted(takeId)
    })
    const emptiedTakes = []
    for (const takeId of takeIds) {
      const take = getTake(takeId)
      await removeTakeFiles(take).then(() => emptiedTakes.push(take), notices.reportError)
    }
    return emptiedTakes
  }

  // The files go first, which frees space for the tombstones.
  async function deleteBatch (takeIds) {
    const takes = await removeFiles(new Set(takeIds))
    if (takes.length === 0) return
    await reserveNumber(Math.max(...takes.map(({ number }) => number)))
    await Promise.all([
      ...takes.map(({ id }) => recordStore.saveRecord(getTombstoneKey(id), TOMBSTONE_FORMAT, true)),
      collection.removeEntities(takes.map(({ id }) => id))
    ])
  }

  const { deleteIds, resumeDeletion } = createBatchDeleter({
    logger,
    recordStore,
    key: 'deleting-takes',
    confirmDeletable,
    deleteBatch: (takeIds) => deleteBatch(takeIds).catch(notices.reportError)
  })

  return { isTakeDeleted, resumeDeletion, deleteTakes: deleteIds, deleteTake: (takeId) => deleteIds([takeId]) }
}
