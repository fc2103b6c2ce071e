// Runs the imports. The request is stored with the take, so an import continues by itself after a restart, and when a
// missing phone connects on another day.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { createDirectoryImport } from '#desktop/directories/directory-import.js'

import { createCopyReporter } from './copy-reporter.js'
import { createDownloadJobs } from './download-jobs.js'
import { createDownloadQueue } from './download-queue.js'
import { createFileChecker } from './file-checker.js'
import { createGroupSync } from './group-sync.js'
import { buildGroups } from './import-groups.js'
import { createRateMeter } from './rate-meter.js'
import { createTakeDetails } from './take-details.js'

const TICK_INTERVAL_MS = 500
const FILE_CHECK_INTERVAL_MS = 5000
// With these a connected phone cannot send its original, so the host's proxy is fetched.
const UNREADABLE_SOURCE_CODES =
  ['storage/drive-missing', 'file/unavailable', 'file/source-failed', 'file/hash-mismatch']

export function createImportController ({
  clock, crypto, fileStore, logger, hub, receiver, library, listCatalogs, getDeviceName, getLocalDeviceId
}) {
  const { enqueueTask } = createSerialQueue()
  const queuesByDeviceId = new Map()

  const canDownload = (deviceId, recordingId) => hub.getPeer(deviceId) !== null &&
    !UNREADABLE_SOURCE_CODES.includes(getQueue(deviceId).getProblem(recordingId)?.code)
  const listGroups = () =>
    buildGroups({ entries: library.listEntries(), catalogs: listCatalogs(), getDeviceName, canDownload })
  const listJobs = createDownloadJobs({ fileStore, receiver, library })
  const takeDetails =
    createTakeDetails({ clock, logger, hub, library, listCatalogs, listGroups, onChange: syncLibrary })
  const directoryImport =
    createDirectoryImport({ crypto, fileStore, logger, library, listGroups, onImported: reconcileImports })
  const groupSync = createGroupSync({ clock, logger, library, listGroups, enqueueTask })
  const fileChecker = createFileChecker({ clock, fileStore, logger, library, listCatalogs, onChecked: syncLibrary })
  const reportCopies = createCopyReporter({ hub, library, listCatalogs, getLocalDeviceId })

  function syncLibrary () {
    reportCopies()
    groupSync.syncGroups()
    fileChecker.requestUpdate()
  }

  function getQueue (deviceId) {
    if (!queuesByDeviceId.has(deviceId)) {
      const queue = createDownloadQueue({
        clock,
        logger,
        convertWriteError: library.convertWriteError,
        listJobs: () => listJobs(listGroups(), deviceId),
        onImported: syncLibrary
      })
      queuesByDeviceId.set(deviceId, { ...queue, ...createRateMeter(clock) })
    }
    return queuesByDeviceId.get(deviceId)
  }

  function reconcileImports () {
    for (const { deviceId } of hub.listPeers()) getQueue(deviceId).requestUpdate()
    // A download that waits for its phone ends if the file has arrived another way.
    for (const queue of queuesByDeviceId.values()) if (queue.hasActiveJob()) queue.requestUpdate()
    takeDetails.requestUpdate()
    syncLibrary()
  }

  const cancelTicks = scheduleInterval(clock, () => {
    queuesByDeviceId.forEach((queue) => queue.addSample(queue.getTransferredBytes()))
    reconcileImports()
  }, TICK_INTERVAL_MS)

  // A connected phone offers to delete what is imported, so it must learn soon that a file has gone or changed.
  let fileCheck = null
  const cancelFileChecks = scheduleInterval(clock, () => {
    if (hub.listPeers().length === 0) return
    fileCheck ??= library.checkFiles()
      .catch((error) => logger.warn('the imported files were not checked', error))
      .finally(() => { fileCheck = null })
  }, FILE_CHECK_INTERVAL_MS)

  return {
    listGroups,
    getQueue,
    reconcileImports,
    ...directoryImport,
    getGroupProblem: groupSync.getProblem,
    hasCurrentTimelines: library.hasCurrentTimelines,
    getGainStatus: takeDetails.getGainStatus,
    hasThumbnail: takeDetails.hasThumbnail,
    isThumbnailLoaded: takeDetails.isThumbnailLoaded,
    requestThumbnail: takeDetails.requestThumbnail,
    findThumbnail: takeDetails.findThumbnail,

    /** A project brings its takes. Also tries each failed file of these groups again. */
    importGroups: (groupIds) => enqueueTask(async () => {
      await library.scanEntries()
      const listGroupsById = (ids) => listGroups().filter(({ header }) => ids.includes(header.id))
      const requestedIds = [...groupIds, ...listGroupsById(groupIds).flatMap(({ project }) => project?.takeIds ?? [])]
      for (const group of listGroupsById(requestedIds)) await library.requestImport(group)
      const groups = listGroupsById(requestedIds)
      queuesByDeviceId.forEach((queue, deviceId) => queue.clearProblems(listJobs(groups, deviceId).map(({ id }) => id)))
      reconcileImports()
    }),

    /** Keeps the bytes that have arrived. */
    stopImport: (groupId) => enqueueTask(async () => {
      await library.clearRequest(groupId)
      queuesByDeviceId.forEach((queue) => queue.requestUpdate())
    }),

    /** Resolves once nothing is being written. */
    async dispose () {
      cancelTicks()
      cancelFileChecks()
      takeDetails.dispose()
      fileChecker.dispose()
      await directoryImport.stopDirectoryImport()
      groupSync.dispose()
      await Promise.all(Array.from(queuesByDeviceId.values(), (queue) => queue.dispose()))
      await enqueueTask(library.waitForWrites)
    }
  }
}
