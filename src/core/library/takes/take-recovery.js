// Rebuilds each take whose files exist while its record is unreadable or absent. Its backup restores everything. If it
// has none, the session creates the record from the journal, and transfers/unidentified-clips.js adds the proxies.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { UUID_PATTERN } from '#core/foundation/common/uuid.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'

import { BACKUP_DIRECTORY, createTakeBackups, getBackupPath } from './take-backup.js'
import { TAKES_DIRECTORY } from './take.js'
import { selectTakeById, selectTakeEntities, takesSlice } from './takes-slice.js'

export function createTakeRecoveryController ({
  store, clock, logger, mediaStore, notices, format, createTake, isTakeDeleted
}) {
  const disposer = createDisposer()
  const rebuild = createEmitter()
  const backups = createTakeBackups({ store, clock, logger, mediaStore, format })
  const unrecordedFilesByTakeId = new Map()
  /** Deleted takes that still have files, because another take uses their proxies. */
  const deletedSourceIds = []
  const removeFile = (path) => removeWorkingFile({ logger, mediaStore }, path)

  function handleTake (take, previousTake) {
    backups.scheduleBackup(take, previousTake)
    const files = unrecordedFilesByTakeId.get(take?.id)
    if (!files) return
    unrecordedFilesByTakeId.delete(take.id)
    notices.showNotice('takes/rebuilt', { number: take.number })
    rebuild.emit(take, files, deletedSourceIds)
  }

  async function recoverDirectory (takeId, files) {
    const take = selectTakeById(store.getState(), takeId)
    const hasBackup = files.some(({ path }) => path === getBackupPath(takeId))
    if (take) {
      if (!hasBackup) backups.scheduleBackup(take, take)
    } else if (await isTakeDeleted(takeId)) {
      if (hasBackup) await removeFile(getBackupPath(takeId))
      deletedSourceIds.push(takeId)
    } else {
      unrecordedFilesByTakeId.set(takeId, files)
      const backup = hasBackup && await backups.loadBackup(takeId)
      if (backup) await createTake(backup)
      else store.dispatch(takesSlice.actions.addUnrecordedId(takeId))
    }
  }

  return {
    /** Calls its listener with `(take, files, deletedSourceIds)` when a take whose files had no record gets one. */
    onTakeRebuilt: rebuild.subscribe,
    dispose: disposer.dispose,

    async initialize () {
      disposer.add(backups.dispose, subscribeToEntities(store, selectTakeEntities, handleTake))
      const filesByTakeId = new Map()
      for (const file of [...await mediaStore.list(TAKES_DIRECTORY), ...await mediaStore.list(BACKUP_DIRECTORY)]) {
        const takeId = file.path.split(/[/.]/)[1]
        if (UUID_PATTERN.test(takeId)) filesByTakeId.set(takeId, [...filesByTakeId.get(takeId) ?? [], file])
      }
      for (const [takeId, files] of filesByTakeId) await recoverDirectory(takeId, files)
    }
  }
}
