// Downloads one phone's requested files, one at a time. A failed file never holds up the others, and its bytes stay
// on disk for the next attempt. A lost connection is no failure: the download waits for the phone.

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { getPartialPath } from '#desktop/library/import-library.js'
import { convertFileError } from '#desktop/services/file-store.js'

// These end when the user unlocks the vault, plugs a drive in or frees space, so they are retried without a click.
const RETRIED_CODES = ['vault/locked', 'storage/drive-missing', 'import/disk-full', 'import/write-failed']
const RETRY_INTERVAL_US = 2e6
// Keeps a run of refusals under the link's limit on messages per second.
const FAILURE_DELAY_MS = 10
// Left free for the manifest, the timelines and the system.
const RESERVED_BYTES = 100e6

/** `listJobs()` returns this phone's `{ group, source, recording }` that are requested and not imported, in order. */
export function createDownloadQueue ({
  services: { clock, fileStore, logger },
  receiver,
  library,
  listJobs,
  onImported
}) {
  const problemsById = new Map()
  const receivedBytesById = new Map()
  let activeJob = null
  let running = null
  let retryAtUs = 0
  let transferredBytes = 0

  async function importFile ({ group, source: { deviceId, deviceName }, recording, abortController: { signal } }) {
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
    retryAtUs = clock.getMonotonicUs() + RETRY_INTERVAL_US
  }

  const listRetriedIds = () =>
    [...problemsById].filter(([, { code }]) => RETRIED_CODES.includes(code)).map(([id]) => id)

  function selectNextJob () {
    const jobs = listJobs()
    const newJob = jobs.find(({ recording }) => !problemsById.has(recording.id))
    if (newJob || clock.getMonotonicUs() < retryAtUs) return newJob
    const jobsById = new Map(jobs.map((job) => [job.recording.id, job]))
    return jobsById.get(listRetriedIds().find((id) => jobsById.has(id)))
  }

  async function runJobs () {
    for (let job = selectNextJob(); job; job = selectNextJob()) {
      const isRetry = problemsById.has(job.recording.id)
      activeJob = { ...job, abortController: new AbortController() }
      try {
        await importFile(activeJob)
        if (isRetry) clearProblems(listRetriedIds())
        onImported()
      } catch (error) {
        if (!activeJob.abortController.signal.aborted) recordFailure(job.recording.id, error)
        await waitForDelay(clock, FAILURE_DELAY_MS)
      }
      activeJob = null
    }
  }

  const clearProblems = (recordingIds) => recordingIds.forEach((id) => problemsById.delete(id))

  return {
    clearProblems,
    getActiveGroupId: () => activeJob?.group.header.id ?? null,
    getProblem: (recordingId) => problemsById.get(recordingId) ?? null,
    getReceivedBytes: (recordingId) => receivedBytesById.get(recordingId) ?? 0,
    getTransferredBytes: () => transferredBytes,
    startJobs () { running ??= runJobs().finally(() => { running = null }) },
    abortActiveJob: () => activeJob?.abortController.abort(),
    waitForIdle: () => running
  }
}
