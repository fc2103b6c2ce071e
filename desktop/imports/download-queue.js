// Downloads one phone's requested files, one at a time. A failed file never blocks the others, and its bytes stay
// on disk for the next attempt. A lost connection is no failure: the download waits for the phone.

import { logError, serializeError } from '#core/foundation/common/app-error.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

// These end when the user unlocks the vault, plugs a drive in or frees space, so they are retried without a click.
const RETRIED_CODES =
  ['vault/locked', 'storage/drive-missing', 'import/disk-full', 'import/write-failed', 'import/directory-moved']
const RETRY_BACKOFF = { minMs: 2000, maxMs: 2000 }
// The scheduler key of every retried file. They share one backoff, and are retried round-robin.
const RETRY_JOB_KEY = 'retry'
// The delay after a failed download. It keeps consecutive refusals below the link's limit on frames per second.
const FAILURE_DELAY_MS = 10

/** `listJobs()` returns this phone's DownloadJobs, in order. */
export function createDownloadQueue ({ clock, logger, convertWriteError, listJobs, onImported }) {
  const problemsById = new Map()
  const receivedBytesById = new Map()
  let activeJob = null
  let lastRun = null
  let transferredBytes = 0

  async function importFile ({ id, runJob }, signal) {
    function handleProgress ({ receivedBytes }) {
      transferredBytes += Math.max(0, receivedBytes - receivedBytesById.get(id))
      receivedBytesById.set(id, receivedBytes)
      problemsById.delete(id)
    }
    const onStart = (storedBytes) => receivedBytesById.set(id, storedBytes)
    await runJob({ signal, onStart, onProgress: handleProgress })
    receivedBytesById.delete(id)
  }

  function recordFailure (jobId, error) {
    const importError = convertWriteError(error)
    const { code, params } = serializeError(importError)
    const problem = { code: RETRIED_CODES.includes(params.sourceCode) ? params.sourceCode : code, params }
    if (problem.code !== problemsById.get(jobId)?.code) logError(logger, `file ${jobId} was not imported`, importError)
    // Moves the entry to the end of the map, which is the round-robin order of the retries.
    problemsById.delete(jobId)
    problemsById.set(jobId, problem)
  }

  const listRetriedIds = () =>
    [...problemsById].filter(([, { code }]) => RETRIED_CODES.includes(code)).map(([id]) => id)

  /** The active job while it is requested, else the first that has not failed, else the next to retry. */
  function selectJob () {
    const jobsById = new Map(listJobs().map((job) => [job.id, job]))
    if (activeJob) return jobsById.has(activeJob.id) ? activeJob : null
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
      recordFailure(job.id, error)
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

  const clearProblems = (jobIds) => jobIds.forEach((id) => problemsById.delete(id))

  return {
    clearProblems,
    hasActiveJob: () => activeJob !== null,
    isJobActive: (groupId, jobId) => activeJob?.groupId === groupId && activeJob.id === jobId,
    getProblem: (jobId) => problemsById.get(jobId) ?? null,
    getReceivedBytes: (jobId) => receivedBytesById.get(jobId) ?? 0,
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
