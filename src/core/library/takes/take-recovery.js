// Rebuilds each take whose files exist while its record is unreadable or absent. Its backup restores the record, and
// the session then replays its journal over it. If it has no backup, the session creates the record from the journal,
// and transfers/unidentified-clips.js adds the proxies.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { UUID_PATTERN } from '#core/foundation/common/uuid.js'
import { createRecordBackups } from '#core/foundation/storage/record-backups.js'

import { TAKE_BACKUP_POLICY } from './take-backup.js'
import { getTakeDirectory, TAKES_DIRECTORY } from './take.js'
import { selectTakeById, selectTakeEntities, takesSlice } from './takes-slice.js'

export function createTakeRecoveryController ({
  store, clock, logger, mediaStore, notices, format, createTake, isTakeDeleted
}) {
  const disposer = createDisposer()
  const rebuild = createEmitter()
  const backups = createRecordBackups({ store, clock, logger, mediaStore, format, policy: TAKE_BACKUP_POLICY })
  const unrecordedFilesByTakeId = new Map()
  /** Deleted takes that still have files, because another take uses their proxies. */
  const deletedSourceIds = []
  disposer.add(backups.dispose)

  function handleTake (take) {
    const files = unrecordedFilesByTakeId.get(take?.id)
    if (!files) return
    unrecordedFilesByTakeId.delete(take.id)
    notices.showNotice('takes/rebuilt', { number: take.number })
    rebuild.emit(take, files, deletedSourceIds)
  }

  async function recoverTake (takeId, hasBackup) {
    if (await isTakeDeleted(takeId)) {
      if (hasBackup) backups.requestBackupUpdate(takeId)
      deletedSourceIds.push(takeId)
      return
    }
    const files = await mediaStore.list(getTakeDirectory(takeId))
    if (files.length === 0 && !hasBackup) return
    unrecordedFilesByTakeId.set(takeId, files)
    store.dispatch(takesSlice.actions.addRecoveredId(takeId))
    const backup = hasBackup && await backups.loadBackup(takeId)
      .catch((error) => logger.warn(`the backup of takeId ${takeId} was not read`, error))
    if (backup) await createTake(backup)
  }

  return {
    /** Calls its listener with `(take, files, deletedSourceIds)` when a take whose files had no record gets one. */
    onTakeRebuilt: rebuild.subscribe,
    dispose: disposer.dispose,

    async initialize () {
      backups.startBackups()
      disposer.add(subscribeToEntities(store, selectTakeEntities, handleTake))
      const directoryIds = await mediaStore.listDirectories(TAKES_DIRECTORY)
      const backupIds = new Set(await backups.listOrphanedIds())
      for (const id of new Set([...directoryIds, ...backupIds])) {
        if (UUID_PATTERN.test(id) && !selectTakeById(store.getState(), id)) await recoverTake(id, backupIds.has(id))
      }
    }
  }
}
