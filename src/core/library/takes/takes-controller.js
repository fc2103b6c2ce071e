// The only writer of Take records. A change is in the store when its call returns; the returned promise resolves to
// whether it is also in storage, and never rejects.

import { createPersistedCollection } from '#core/foundation/storage/persisted-collection.js'
import { selectVaultFields } from '#core/library/vault/vault-slice.js'

import { TAKE_FORMAT } from './take-format.js'
import { applyTakeChanges, buildTake, getTakeDirectory } from './take.js'
import { selectAllTakes, selectTakeById, takesSlice } from './takes-slice.js'

const TOMBSTONE_FORMAT = { version: 1, schema: { const: true } }
const getTombstoneKey = (takeId) => `deleted-take/${takeId}`

export function createTakesController ({ store, services: { clock, mediaStore }, recordStore, notices }) {
  const collection = createPersistedCollection({
    store,
    clock,
    recordStore,
    notices,
    keyPrefix: 'take/',
    format: TAKE_FORMAT,
    selectById: selectTakeById,
    actions: takesSlice.actions
  })
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)

  /** Merges the result of `getChanges(take)`. An unknown `takeId` changes nothing. */
  function updateTake (takeId, getChanges) {
    const take = getTake(takeId)
    return take ? collection.saveEntity(applyTakeChanges(take, getChanges(take))) : Promise.resolve(false)
  }

  return {
    initialize: collection.loadEntities,
    dispose: collection.dispose,
    flushTake: collection.flushEntity,
    updateTake,

    createTake: (fields) => getTake(fields.id)
      ? collection.flushEntity(fields.id)
      : collection.saveEntity(buildTake({ ...fields, ...selectVaultFields(store.getState()) })),

    getNextTakeNumber: () =>
      selectAllTakes(store.getState()).reduce((next, take) => Math.max(next, take.number + 1), 1),

    /** The take stops waiting for `slot`. Its proxies are still collected, and join the take when they arrive. */
    continueWithoutCamera: ({ takeId, slot }) => updateTake(takeId, ({ cameras }) => ({
      cameras: cameras.map((camera) => camera.slot === slot ? { ...camera, isSkipped: true } : camera)
    })),

    /** Distinguishes a take that the user deleted from one whose record is unreadable or not yet restored. */
    isTakeDeleted: async (takeId) =>
      !getTake(takeId) && await recordStore.loadRecord(getTombstoneKey(takeId), TOMBSTONE_FORMAT) !== null,

    async deleteTake (takeId) {
      const take = getTake(takeId)
      if (!take) return
      if (!take.isStopped) return notices.showNotice('takes/still-recording')
      try {
        // The files go first: that frees space for the tombstone, and a crash leaves a take that can be deleted again.
        await mediaStore.remove(getTakeDirectory(takeId))
        await Promise.all([
          recordStore.saveRecord(getTombstoneKey(takeId), TOMBSTONE_FORMAT, true),
          collection.removeEntity(takeId)
        ])
      } catch (error) {
        notices.reportError(error)
      }
    }
  }
}
