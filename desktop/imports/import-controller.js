// Runs the imports. The request is stored with the take, so an import continues by itself after a restart, and when a
// missing phone connects on another day.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

import { createCopyReporter } from './copy-reporter.js'
import { createDownloadQueue } from './download-queue.js'
import { createGroupSync } from './group-sync.js'
import { buildGroups } from './import-groups.js'
import { createRateMeter } from './rate-meter.js'

const TICK_INTERVAL_MS = 500

export function createImportController ({
  clock, fileStore, logger, hub, receiver, library, listCatalogs, getDeviceName, getLocalDeviceId
}) {
  const { enqueueTask } = createSerialQueue()
  const queuesByDeviceId = new Map()

  const listGroups = () => buildGroups({ entries: library.listEntries(), catalogs: listCatalogs(), getDeviceName })
  const groupSync = createGroupSync({ clock, logger, library, listGroups, enqueueTask })
  const reportCopies = createCopyReporter({ hub, library, listCatalogs, getLocalDeviceId })

  function syncLibrary () {
    reportCopies()
    groupSync.syncGroups()
  }

  function listJobs (deviceId) {
    const requestedGroups = listGroups().filter(({ entry }) => entry?.manifest.isRequested)
    return requestedGroups.flatMap((group) => {
      const source = group.sources.find((other) => other.deviceId === deviceId)
      const recordings = source?.pendingRecordings.filter(({ id }) => !source.copiesById.has(id)) ?? []
      return recordings.map((recording) => ({ group, source, recording }))
    })
  }

  function getQueue (deviceId) {
    if (!queuesByDeviceId.has(deviceId)) {
      const queue = createDownloadQueue({
        clock,
        fileStore,
        logger,
        receiver,
        library,
        listJobs: () => listJobs(deviceId),
        onImported: syncLibrary
      })
      queuesByDeviceId.set(deviceId, { ...queue, ...createRateMeter(clock) })
    }
    return queuesByDeviceId.get(deviceId)
  }

  function reconcileImports () {
    for (const { deviceId } of hub.listPeers()) getQueue(deviceId).requestUpdate()
    syncLibrary()
  }

  const cancelTicks = scheduleInterval(clock, () => {
    queuesByDeviceId.forEach((queue) => queue.addSample(queue.getTransferredBytes()))
    reconcileImports()
  }, TICK_INTERVAL_MS)

  return {
    listGroups,
    getQueue,
    reconcileImports,
    getGroupProblem: groupSync.getProblem,

    /** Also tries each failed file of these groups again. */
    importGroups: (groupIds) => enqueueTask(async () => {
      await library.scanEntries()
      for (const { header, sources } of listGroups().filter(({ header }) => groupIds.includes(header.id))) {
        await library.requestImport(header)
        for (const { deviceId, recordings } of sources) getQueue(deviceId).clearProblems(recordings.map(({ id }) => id))
      }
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
      groupSync.dispose()
      await Promise.all(Array.from(queuesByDeviceId.values(), (queue) => queue.dispose()))
      await enqueueTask(() => {})
    }
  }
}
