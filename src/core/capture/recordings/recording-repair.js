// Schedules the work that makes every file listed, playable and indexed. Each job is derived from state and retried
// until it succeeds, and a recording's latest failure is in `state.recordings.repairProblems`.

import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'
import { selectReadBlocker, selectStoragePolicy } from '#core/foundation/storage/storage-policy-slice.js'

import {
  recordingsSlice, selectAllRecordings, selectIsRecording, selectRecordingById, selectRepairProblem
} from './recordings-slice.js'

const RETRY_BACKOFF = { minMs: 1000, maxMs: 10_000 }
// The number of failed recoveries that count as transient, which span 7 s with RETRY_BACKOFF. Later attempts complete
// the file even without its index, and the next failure raises a notice.
const MAX_TRANSIENT_FAILURE_COUNT = 3

export function createRecordingRepair ({ store, clock, logger, notices, recovery, restoreOrphanedFiles }) {
  const disposer = createDisposer()
  const recoveryQueue = createSerialQueue()
  const failureCountsById = new Map()
  const verifiedIds = new Set()
  const unscannedVolumes = new Set()

  const isMounted = (volume) => volume === 'internal' || selectIsDriveMounted(store.getState())
  const isReadable = ({ path }) => isMounted(getPathVolume(path)) && !selectReadBlocker(store.getState(), path)
  const listRecordings = (status) =>
    selectAllRecordings(store.getState()).filter((recording) => recording.status === status && isReadable(recording))
  const listUnverifiedVideos = () =>
    listRecordings('complete').filter(({ id, type }) => type === 'video' && !verifiedIds.has(id))
  const isFailurePersistent = (id) => (failureCountsById.get(id) ?? 0) >= MAX_TRANSIENT_FAILURE_COUNT

  function setProblem (id, problem) {
    if (isSameJson(problem, selectRepairProblem(store.getState(), id))) return
    store.dispatch(recordingsSlice.actions.setRepairProblem({ id, problem }))
  }

  /** Runs `step(recording)` if the recording still has the listed status, and publishes the result. */
  async function runStep ({ id, status }, step) {
    const recording = selectRecordingById(store.getState(), id)
    try {
      if (recording?.status === status) await step(recording)
      setProblem(id, null)
    } catch (error) {
      setProblem(id, { code: serializeError(error).code, isPersistent: isFailurePersistent(id) })
      throw error
    }
  }

  const recoverRecording = (listed) => recoveryQueue.enqueueTask(() => runStep(listed, (recording) =>
    recovery.recoverRecording(recording, { isIndexRequired: !isFailurePersistent(recording.id) })))

  /** One job for all files, so a long library costs one pass. A file that fails delays no other. */
  async function verifyVideos (signal) {
    const errors = []
    for (const recording of listUnverifiedVideos()) {
      if (signal.aborted) return
      await runStep(recording, recovery.verifyVideo)
        .then(() => verifiedIds.add(recording.id), (error) => errors.push(error))
    }
    if (errors.length > 0) throw errors[0]
  }

  const scanVolume = (volume) => restoreOrphanedFiles(volume).then(() => unscannedVolumes.delete(volume))

  function listJobs () {
    const shouldVerify = !selectIsRecording(store.getState()) && listUnverifiedVideos().length > 0
    return [
      ...[...unscannedVolumes].filter(isMounted)
        .map((volume) => ({ key: `scan ${volume}`, queueId: 'scan', runTask: () => scanVolume(volume) })),
      ...listRecordings('unrecovered').map((recording) => ({
        key: `recover ${recording.id}`, queueId: 'recover', recording, runTask: () => recoverRecording(recording)
      })),
      ...shouldVerify ? [{ key: 'verify', queueId: 'verify', runTask: verifyVideos }] : []
    ]
  }

  function handleFailure ({ recording }, error) {
    if (!recording) return
    const failureCount = failureCountsById.get(recording.id) ?? 0
    failureCountsById.set(recording.id, failureCount + 1)
    const { code: reason } = serializeError(error)
    // A file on another drive than the mounted one is no fault.
    if (failureCount !== MAX_TRANSIENT_FAILURE_COUNT || reason === 'storage/drive-missing') return
    notices.showNotice('recordings/repair-failed', { reason })
  }

  const runJob = (job, signal) => job.runTask(signal)
  const scheduler =
    createJobScheduler({ clock, logger, backoff: RETRY_BACKOFF, listJobs, runJob, onFailure: handleFailure })

  function requestScan (volume) {
    unscannedVolumes.add(volume)
    scheduler.retryJobs()
  }

  return {
    dispose: disposer.dispose,

    /** Call it once the records are loaded. */
    startRepairs () {
      disposer.add(scheduler.dispose, subscribeToSelector(store, selectIsDriveMounted, () => requestScan('ssd')))
      for (const selector of [selectAllRecordings, selectIsRecording, selectStoragePolicy]) {
        disposer.add(subscribeToSelector(store, selector, scheduler.requestUpdate))
      }
      requestScan('internal')
      requestScan('ssd')
    },

    /** Resolves after one attempt at each unrecovered file, and never rejects. */
    recoverRecordings: () => Promise.allSettled(listRecordings('unrecovered').map(recoverRecording))
  }
}
