// Keeps a copy of each stopped take's record in the media store. Only a record says which phone made a proxy and where
// it is placed, so the journal alone cannot replace one that has become unreadable.

import { decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { decodeRecord, encodeRecord } from '#core/foundation/storage/record-store.js'

import { selectTakeById } from './takes-slice.js'

const BACKOFF = { minMs: 2000, maxMs: 60_000 }

export const BACKUP_DIRECTORY = 'take-backups'

export const getBackupPath = (takeId) => `${BACKUP_DIRECTORY}/${takeId}.json`

const countPlayableClips = (take) => take?.clips.filter(({ proxyPath }) => proxyPath).length ?? 0

/** `format` is the RecordFormat of the stored takes. */
export function createTakeBackups ({ store, clock, logger, mediaStore, format }) {
  const jobsByTakeId = new Map()
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)

  async function runJob (job) {
    const { key: takeId } = job
    if (getTake(takeId)) await mediaStore.put(getBackupPath(takeId), encodeUtf8(encodeRecord(format, getTake(takeId))))
    // The take may also have been deleted during the write.
    if (!getTake(takeId)) await mediaStore.remove(getBackupPath(takeId))
    if (jobsByTakeId.get(takeId) === job) jobsByTakeId.delete(takeId)
  }
  const listJobs = () => [...jobsByTakeId.values()]
  const scheduler = createJobScheduler({ clock, logger, backoff: BACKOFF, listJobs, runJob })

  return {
    dispose: scheduler.dispose,

    /**
     * A new proxy or a late marker is copied at once. Other changes wait for BACKOFF.minMs, so that a run of edits
     * shares one write.
     */
    scheduleBackup (take, previousTake) {
      const hasNewProxy = countPlayableClips(take) !== countPlayableClips(previousTake)
      if (take?.isStopped === false && !hasNewProxy) return
      const key = (take ?? previousTake).id
      const isUrgent = hasNewProxy || take?.markers.length > previousTake?.markers.length
      const isDelayed = !isUrgent && (jobsByTakeId.get(key)?.isRetry ?? true)
      jobsByTakeId.set(key, { key, queueId: 'backups', isRetry: isDelayed })
      if (isUrgent) scheduler.retryJob(key)
      else scheduler.requestUpdate()
    },

    /** Resolves to null if the copy is unreadable too. */
    loadBackup: (takeId) => mediaStore.get(getBackupPath(takeId))
      .then((bytes) => decodeRecord(format, decodeUtf8(bytes)))
      .catch((error) => {
        logger.warn(`the backup of takeId ${takeId} is unreadable`, error)
        return null
      })
  }
}
