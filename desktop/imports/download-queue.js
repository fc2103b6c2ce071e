// Downloads one phone's requested files, one at a time. A failed file never holds up the others, and its bytes stay
// on disk for the next attempt. A lost connection is no failure: the download waits for the phone.

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { getPartialPath } from '#desktop/library/import-library.js'
import { convertFileError } from '#desktop/services/file-store.js'

// These end when the user unlocks the vault, plugs a drive in or frees space, so they are retried without a click.
const RETRIED_CODES = ['vault/locked', 'storage/drive-missing', 'import/disk-full', 'import/write-failed']
const RETRY_BACKOFF = { minMs: 2000, maxMs: 2000 }
// The retried files share one job, and so one delay: however many there are, they take turns.
const RETRY_JOB_KEY = 'retry'
// Keeps a run of refusals under the link's limit on messages per second.
const FAILURE_DELAY_MS = 10
// Left free for the manifest, the timelines and the system.
const RESERVED_BYTES = 100e6

/** `listJobs()` returns this phone's `{ group, source, recording }` that are requested and not imported, in order. */
export function createDownloadQueue ({ clock, fileStore, logger, receiver, library, listJobs, onImported }) {
  const problemsById = new Map()
  const receivedBytesById = new Map()
  let activeJob = null
  let lastRun = null
  let transferredBytes = 0

  async function importFile ({ group, source: { deviceId, deviceName }, recording }, signal) {
    const { id, sizeBytes } = recording
    const path = getPartialPath(group.entry, id)
    const storedBytes = await fileStore.getSizeBytes(path) ?? 0
    receivedBytesById.set(id, storedBytes)
    const neededBytes = sizeBytes - storedBytes + RESERVED_BYTES - (await fileStore.getFreeBytes(group.entry.directory))
    if (neededBytes > 0) {
      throw new AppError('import/disk-full', `${neededBytes} more bytes are needed`, { params: { neededBytes } })
    }

    function handleProgress ({ receivedBytes }) {
      transferredBytes += Math.max(0, receivedBytes - receivedBytesById.get(id))
      receivedBytesById.set(id, receivedBytes)
      problemsById.delete(id)
    }
    const result = await receiver.receiveFile({ deviceId, fileId: id, path, signal, onProgress: handleProgress })
    const file = {
      deviceId,
      deviceName,
      sha256: result.sha256,
      recording: { ...recording, sizeBytes: result.sizeBytes }
    }
    await library.addFile(group.header.id, file)
    receivedBytesById.delete(id)
  }

  function recordFailure (recordingId, error) {
    const { code, params } = serializeError(convertFileError(error))
    const problem = { code: RETRIED_CODES.includes(params.sourceCode) ? params.sourceCode : code, params }
    if (problem.code !== problemsById.get(recordingId)?.code) {
      logger[code === 'app/unexpected' ? 'error' : 'warn'](`recording ${recordingId} was not imported`, error)
    }
    // Moves it to the end of the map, so that retries take turns.
    problemsById.delete(recordingId)
    problemsById.set(recordingId, problem)
  }

  const listRetriedIds = () =>
    [...problemsById].filter(([, { code }]) => RETRIED_CODES.includes(code)).map(([id]) => id)

  /** The active job while it is requested, else the first that has not failed, else the next to retry. */
  function selectJob () {
    const jobsById = new Map(listJobs().map((job) => [job.recording.id, job]))
    if (activeJob) return jobsById.has(activeJob.recording.id) ? activeJob : null
    const newId = [...jobsById.keys()].find((id) => !problemsById.has(id))
    const job = jobsById.get(newId ?? listRetriedIds().find((id) => jobsById.has(id)))
    return job && { ...job, key: newId ?? RETRY_JOB_KEY, queueId: 'downloads', isRetry: !newId }
  }

  async function runJob (job, signal) {
    activeJob = job
    try {
      await importFile(job, signal)
      if (job.isRetry) clearProblems(listRetriedIds())
      onImported()
    } catch (error) {
      if (signal.aborted) return
      recordFailure(job.recording.id, error)
      if (job.isRetry) throw error
      await waitForDelay(clock, FAILURE_DELAY_MS)
    } finally {
      activeJob = null
    }
  }

  const scheduler = createJobScheduler({
    clock,
    logger,
    backoff: RETRY_BACKOFF,
    listJobs: () => [selectJob()].filter(Boolean),
    runJob: (job, signal) => (lastRun = runJob(job, signal))
  })

  const clearProblems = (recordingIds) => recordingIds.forEach((id) => problemsById.delete(id))

  return {
    clearProblems,
    getActiveGroupId: () => activeJob?.group.header.id ?? null,
    getProblem: (recordingId) => problemsById.get(recordingId) ?? null,
    getReceivedBytes: (recordingId) => receivedBytesById.get(recordingId) ?? 0,
    getTransferredBytes: () => transferredBytes,
    /** Starts the next download, and aborts one that is no longer requested. */
    requestUpdate: scheduler.requestUpdate,

    /** Resolves once nothing is being written. */
    async dispose () {
      scheduler.dispose()
      await Promise.allSettled([lastRun])
    }
  }
}
