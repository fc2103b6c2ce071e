// Keeps a copy of each record of a collection in the media store, where it does not share the fate of the key-value
// store. A backup is written after its entity changes and removed with it, and a failure is retried until it succeeds.

import { decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'

import { decodeRecord, encodeRecord } from './record-store.js'

const BACKUP_ID_PATTERN = /([^/]+)\.json$/

/**
 * @typedef {object} BackupPolicy
 * @property {string} directory
 * @property {(state: object) => Record<string, object>} selectEntities
 * @property {(entity: object, previousEntity?: object) => number | null} getDelayMs The time after this change at which
 *   the backup is written, or null if the change needs none. All changes within that time share the write.
 */

export const getBackupPath = ({ directory }, id) => `${directory}/${id}.json`

/** `policy` is a BackupPolicy, and `format` the RecordFormat of its entities. */
export function createRecordBackups ({ store, clock, logger, mediaStore, format, policy }) {
  const disposer = createDisposer()
  const dueIds = new Set()
  const cancelTimeoutById = new Map()
  let hasListedBackups = false
  const getEntities = () => policy.selectEntities(store.getState())

  const listBackupIds = async () =>
    (await mediaStore.list(policy.directory)).flatMap(({ path }) => BACKUP_ID_PATTERN.exec(path)?.[1] ?? [])

  function requestBackupUpdate (id) {
    cancelTimeoutById.get(id)?.()
    cancelTimeoutById.delete(id)
    dueIds.add(id)
    scheduler.retryJobs()
  }

  function handleChange (entity, previousEntity) {
    const { id } = entity ?? previousEntity
    const delayMs = entity ? policy.getDelayMs(entity, previousEntity) : 0
    if (delayMs === null || (delayMs > 0 && cancelTimeoutById.has(id))) return
    if (delayMs === 0) requestBackupUpdate(id)
    else cancelTimeoutById.set(id, clock.scheduleTimeout(() => requestBackupUpdate(id), delayMs))
  }

  async function scheduleMissingBackups () {
    const backupIds = new Set(await listBackupIds())
    for (const entity of Object.values(getEntities())) if (!backupIds.has(entity.id)) handleChange(entity)
    hasListedBackups = true
  }

  async function updateBackup (id) {
    const [entity, path] = [getEntities()[id], getBackupPath(policy, id)]
    await (entity ? mediaStore.put(path, encodeUtf8(encodeRecord(format, entity))) : mediaStore.remove(path))
  }

  /** An id whose write fails goes to the end of `dueIds`, so it blocks no other. */
  async function updateDueBackups () {
    if (!hasListedBackups) await scheduleMissingBackups()
    for (const id of dueIds) {
      dueIds.delete(id)
      await updateBackup(id).catch((error) => {
        dueIds.add(id)
        throw error
      })
    }
  }

  const listJobs = () => hasListedBackups && dueIds.size === 0 ? [] : [{ key: policy.directory, queueId: 'backups' }]
  const scheduler = createJobScheduler({ clock, logger, listJobs, runJob: updateDueBackups })
  disposer.add(scheduler.dispose, () => {
    dueIds.clear()
    for (const cancelTimeout of cancelTimeoutById.values()) cancelTimeout()
  })

  return {
    dispose: disposer.dispose,
    /** Writes the backup of `id` without a delay, or removes it if the store has no such entity. */
    requestBackupUpdate,

    /** Call it once the entities are loaded. It also writes each backup that is missing. */
    startBackups () {
      disposer.add(subscribeToEntities(store, policy.selectEntities, handleChange))
      scheduler.requestUpdate()
    },

    /** Resolves to the ids that have a backup and no entity. */
    listOrphanedIds: async () => (await listBackupIds()).filter((id) => !getEntities()[id]),

    /** Resolves to null if the backup is not a valid record. Rejects if its file cannot be read. */
    async loadBackup (id) {
      const bytes = await mediaStore.get(getBackupPath(policy, id))
      try {
        return decodeRecord(format, decodeUtf8(bytes))
      } catch (error) {
        logger.warn(`the backup of id ${id} in directory ${policy.directory} is unreadable`, error)
        return null
      }
    }
  }
}
