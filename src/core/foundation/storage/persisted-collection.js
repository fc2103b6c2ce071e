// Keeps each entity of a slice in its own record. The store changes at once and the record follows. Changes that
// arrive during a write share the next one, and a failed write is shown and retried until it succeeds.

import { runWithRetry } from '#core/foundation/common/retry.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

const RETRY_BACKOFF = { minMs: 5000, maxMs: 5000 }

/**
 * @param {object} options
 * @param {string} options.keyPrefix
 * @param {import('./record-store.js').RecordFormat} options.format
 * @param {(state: object, id: string) => object | undefined} options.selectById
 * @param {{ setEntities: Function, removeEntities: Function }} options.actions The slice's `setMany` and `removeMany`.
 */
export function createPersistedCollection ({
  store, clock, recordStore, notices, keyPrefix, format, selectById, actions
}) {
  const queue = createSerialQueue()
  const dirtyIds = new Set()
  const retryControllersById = new Map()

  const writeEntity = (id) => queue.enqueueTask(async () => {
    if (!dirtyIds.delete(id)) return
    const entity = selectById(store.getState(), id)
    try {
      if (entity) await recordStore.saveRecord(keyPrefix + id, format, entity)
      else await recordStore.removeRecord(keyPrefix + id)
    } catch (error) {
      dirtyIds.add(id)
      startRetrying(id, error)
      throw error
    }
    stopRetrying(id)
  })

  function startRetrying (id, error) {
    if (retryControllersById.has(id)) return
    const abortController = new AbortController()
    retryControllersById.set(id, abortController)
    notices.holdError(error, abortController.signal)
    runWithRetry({
      clock,
      signal: abortController.signal,
      backoff: RETRY_BACKOFF,
      initialDelayMs: RETRY_BACKOFF.minMs,
      runAttempt: () => writeEntity(id)
    })
  }

  function stopRetrying (id) {
    retryControllersById.get(id)?.abort()
    retryControllersById.delete(id)
  }

  const flushEntity = (id) => writeEntity(id).then(() => true, () => false)

  function saveEntity (entity) {
    dirtyIds.add(entity.id)
    store.dispatch(actions.setEntities([entity]))
    return flushEntity(entity.id)
  }

  async function removeEntities (ids) {
    for (const id of ids) dirtyIds.add(id)
    store.dispatch(actions.removeEntities(ids))
    return (await Promise.all(ids.map(flushEntity))).every(Boolean)
  }

  // The methods that flush, save or remove resolve to whether the records are up to date, and never reject.
  return {
    format,
    flushEntity,
    saveEntity,
    /** Saves an entity that existed before its record was lost. A wrapper must not treat it as a new one. */
    restoreEntity: saveEntity,
    removeEntities,
    removeEntity: (id) => removeEntities([id]),
    async loadEntities () {
      store.dispatch(actions.setEntities(await recordStore.loadRecords(keyPrefix, format)))
    },
    dispose () {
      for (const id of retryControllersById.keys()) stopRetrying(id)
    }
  }
}
