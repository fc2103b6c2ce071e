// Keeps each entity of a slice in its own record. The store changes at once and the record follows. Changes that
// arrive during a write share the next one, and a failed write is reported once and retried until it succeeds.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

const RETRY_DELAY_MS = 5000

/**
 * @param {object} options
 * @param {string} options.keyPrefix
 * @param {import('./record-store.js').RecordFormat} options.format
 * @param {(state: object, id: string) => object | undefined} options.selectById
 * @param {{ setEntities: Function, removeEntity: Function }} options.actions The slice's `setMany` and `removeOne`.
 */
export function createPersistedCollection ({
  store, clock, recordStore, notices, keyPrefix, format, selectById, actions
}) {
  const queue = createSerialQueue()
  const dirtyIds = new Set()
  const cancelRetryById = new Map()

  async function writeEntity (id) {
    if (!dirtyIds.delete(id)) return true
    const entity = selectById(store.getState(), id)
    cancelRetryById.get(id)?.()
    try {
      if (entity) await recordStore.saveRecord(keyPrefix + id, format, entity)
      else await recordStore.removeRecord(keyPrefix + id)
      cancelRetryById.delete(id)
      return true
    } catch (error) {
      if (!cancelRetryById.has(id)) notices.reportError(error)
      dirtyIds.add(id)
      cancelRetryById.set(id, clock.scheduleTimeout(() => flushEntity(id), RETRY_DELAY_MS))
      return false
    }
  }

  const flushEntity = (id) => queue.enqueueTask(() => writeEntity(id))

  function commitChange (id, action) {
    dirtyIds.add(id)
    store.dispatch(action)
    return flushEntity(id)
  }

  // `flushEntity`, `saveEntity` and `removeEntity` resolve to whether the record is up to date, and never reject.
  return {
    flushEntity,
    saveEntity: (entity) => commitChange(entity.id, actions.setEntities([entity])),
    removeEntity: (id) => commitChange(id, actions.removeEntity(id)),
    async loadEntities () {
      store.dispatch(actions.setEntities(await recordStore.loadRecords(keyPrefix, format)))
    },
    dispose () {
      for (const cancelRetry of cancelRetryById.values()) cancelRetry()
    }
  }
}
