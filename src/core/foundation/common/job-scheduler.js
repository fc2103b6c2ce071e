// Runs the jobs that the current state calls for. A job is aborted when it is no longer listed and retried with
// backoff when it fails, so callers describe only what should be running, and a restart needs no stored queue.

import { computeBackoffMs } from './timers.js'

const DEFAULT_BACKOFF = { minMs: 1000, maxMs: 60_000 }

/**
 * @param {object} options
 * @param {{ minMs: number, maxMs: number }} [options.backoff]
 * @param {() => { key: string, queueId: string, isRetry?: boolean }[]} options.listJobs In order of priority. Each
 *   queue runs one job at a time, and skips a job that is waiting for its retry. `isRetry` delays the first run too.
 * @param {(job: object, signal: AbortSignal) => Promise<void>} options.runJob A job that succeeds must leave the list,
 *   or it runs again at once.
 * @param {(job: object, error: unknown) => void} [options.onFailure]
 */
export function createJobScheduler ({ clock, logger, backoff = DEFAULT_BACKOFF, listJobs, runJob, onFailure }) {
  const runsByKey = new Map()
  const retriesByKey = new Map()
  let isUpdatePending = false
  let isDisposed = false

  function scheduleRetry (key) {
    const attemptIndex = retriesByKey.get(key)?.failureCount ?? 0
    const retry = { failureCount: attemptIndex + 1, isWaiting: true }
    retry.cancelTimeout = clock.scheduleTimeout(() => {
      retry.isWaiting = false
      requestUpdate()
    }, computeBackoffMs(attemptIndex, backoff))
    retriesByKey.set(key, retry)
  }

  async function startJob (job) {
    const abortController = new AbortController()
    runsByKey.set(job.key, { abortController, queueId: job.queueId })
    try {
      await runJob(job, abortController.signal)
    } catch (error) {
      if (!abortController.signal.aborted) {
        if (!retriesByKey.has(job.key)) logger.warn(`job ${job.key} failed`, error)
        scheduleRetry(job.key)
        onFailure?.(job, error)
      }
    }
    runsByKey.delete(job.key)
    requestUpdate()
  }

  function updateJobs () {
    isUpdatePending = false
    const jobsByKey = new Map(isDisposed ? [] : listJobs().map((job) => [job.key, job]))
    for (const [key, run] of runsByKey) {
      if (jobsByKey.has(key)) run.queueId = jobsByKey.get(key).queueId
      else run.abortController.abort()
    }
    for (const [key, retry] of retriesByKey) {
      if (jobsByKey.has(key)) continue
      retry.cancelTimeout()
      retriesByKey.delete(key)
    }
    const busyQueueIds = new Set(Array.from(runsByKey.values(), ({ queueId }) => queueId))
    for (const job of jobsByKey.values()) {
      if (job.isRetry && !retriesByKey.has(job.key)) scheduleRetry(job.key)
      if (busyQueueIds.has(job.queueId) || retriesByKey.get(job.key)?.isWaiting) continue
      startJob(job)
      if (runsByKey.has(job.key)) busyQueueIds.add(job.queueId)
    }
  }

  // Deferred, so that it never runs inside a store dispatch and several changes share one update.
  function requestUpdate () {
    if (!isUpdatePending) Promise.resolve().then(updateJobs)
    isUpdatePending = true
  }

  return {
    requestUpdate,

    /** Retries every failed job at once and resets its backoff. Call it when the cause may be resolved. */
    retryJobs () {
      for (const { cancelTimeout } of retriesByKey.values()) cancelTimeout()
      retriesByKey.clear()
      requestUpdate()
    },

    dispose () {
      isDisposed = true
      updateJobs()
    }
  }
}
