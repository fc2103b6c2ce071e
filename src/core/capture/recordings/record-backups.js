// Keeps a second copy of each Recording's record as a file. A media file does not say which take it belongs to, and
// the copy does not share the fate of the key-value store.

import { decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { decodeRecord, encodeRecord } from '#core/foundation/storage/record-store.js'

import { selectAllRecordings, selectRecordingById } from './recordings-slice.js'

const BACKUP_DIRECTORY = 'recording-records'

export const getBackupPath = (recordingId) => `${BACKUP_DIRECTORY}/${recordingId}.json`

const listBackupPaths = async (mediaStore) => (await mediaStore.list(BACKUP_DIRECTORY)).map(({ path }) => path)

// Recovery measures the duration, so a checkpoint needs no backup.
const isBackupCurrent = (backup, recording) =>
  backup === recording || isSameJson({ ...backup, durationMs: 0 }, { ...recording, durationMs: 0 })

/** Resolves to the valid backups whose Recording is not in the store. */
export async function loadOrphanedBackups ({ store, logger, mediaStore, format }) {
  const usedPaths = new Set(selectAllRecordings(store.getState()).map(({ id }) => getBackupPath(id)))
  const backups = []
  for (const path of (await listBackupPaths(mediaStore)).filter((path) => !usedPaths.has(path))) {
    const bytes = await mediaStore.get(path)
    try {
      backups.push(decodeRecord(format, decodeUtf8(bytes)))
    } catch (error) {
      logger.warn(`the backup at path ${path} is unreadable`, error)
    }
  }
  return backups
}

/** Writes each missing or outdated backup from now on. Returns the unsubscribe function. */
export function subscribeRecordBackups ({ store, clock, logger, mediaStore, format }) {
  const loadedRecordings = selectAllRecordings(store.getState())
  let backupsById = null
  const listOutdatedIds = () => selectAllRecordings(store.getState())
    .flatMap((recording) => isBackupCurrent(backupsById.get(recording.id), recording) ? [] : recording.id)

  async function findBackups () {
    const paths = new Set(await listBackupPaths(mediaStore))
    return new Map(loadedRecordings.filter(({ id }) => paths.has(getBackupPath(id))).map((entry) => [entry.id, entry]))
  }

  async function writeBackups () {
    backupsById ??= await findBackups()
    for (const id of listOutdatedIds()) {
      const recording = selectRecordingById(store.getState(), id)
      if (recording) await mediaStore.put(getBackupPath(id), encodeUtf8(encodeRecord(format, recording)))
      backupsById.set(id, recording)
    }
  }

  const listJobs = () => backupsById && listOutdatedIds().length === 0 ? [] : [{ key: 'backups', queueId: 'backups' }]
  const scheduler = createJobScheduler({ clock, logger, listJobs, runJob: writeBackups })
  const unsubscribe = subscribeToSelector(store, selectAllRecordings, scheduler.requestUpdate)
  scheduler.requestUpdate()
  return () => {
    unsubscribe()
    scheduler.dispose()
  }
}
