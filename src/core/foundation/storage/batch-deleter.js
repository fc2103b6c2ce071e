// Deletes the entities of a collection with their files, in batches. Each change of the store costs time in proportion
// to the whole collection, so a batch leaves the store in one change, after its files are gone. Its ids are stored
// beforehand, and a launch finishes a batch that a crash interrupted. So no entity stays listed without its files.

import { splitIntoBatches } from '#core/foundation/common/batches.js'
import { defineArray, STRING_SCHEMA } from '#core/foundation/common/schema.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

const BATCH_LENGTH = 50
const PENDING_IDS_FORMAT = { version: 1, schema: defineArray(STRING_SCHEMA) }

/**
 * @param {object} options
 * @param {string} options.key Of the record that lists the batch in progress.
 * @param {(id: string) => boolean} options.confirmDeletable Returns false for an unknown id, and after it has shown
 *   the user why an entity cannot be deleted now.
 * @param {(ids: string[]) => Promise<void>} options.deleteBatch Reports its failures, and never rejects.
 */
export function createBatchDeleter ({ logger, recordStore, key, confirmDeletable, deleteBatch }) {
  const queue = createSerialQueue()
  const logFailure = (error) => logger.warn(`key ${key} was not updated`, error)

  /** On a full disk the ids cannot be stored, so each is its own batch. */
  async function deleteStoredBatch (ids) {
    if (ids.length === 0) return
    let batches = [ids]
    await recordStore.saveRecord(key, PENDING_IDS_FORMAT, ids).catch((error) => {
      logFailure(error)
      batches = splitIntoBatches(ids, 1)
    })
    for (const batch of batches) await deleteBatch(batch.filter(confirmDeletable))
  }

  /** Never rejects. */
  const deleteIds = (ids) => queue.enqueueTask(async () => {
    for (const batch of splitIntoBatches([...new Set(ids)], BATCH_LENGTH)) {
      await deleteStoredBatch(batch.filter(confirmDeletable))
    }
    await recordStore.removeRecord(key).catch(logFailure)
  })

  return {
    deleteIds,

    /** Call it at launch, once every subscriber that reacts to a deletion is running. */
    async resumeDeletion () {
      const ids = await recordStore.loadRecord(key, PENDING_IDS_FORMAT)
      if (ids) await deleteIds(ids)
    }
  }
}
