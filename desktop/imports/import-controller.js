// Runs the imports. The request is stored with the take, so an import continues by itself after a restart, and when a
// missing phone connects on another day.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

import { createDownloadQueue } from './download-queue.js'
import { createGroupSync } from './group-sync.js'
import { buildGroups } from './import-groups.js'
import { createRateMeter } from './rate-meter.js'

const TICK_INTERVAL_MS = 500

export function createImportController ({ services, hub, receiver, library, listCatalogs, getDeviceName }) {
  const { enqueueTask } = createSerialQueue()
  const groupSync = createGroupSync({ services, hub, library })
  const queuesByDeviceId = new Map()
  let isSyncQueued = false
  let isDisposed = false

  const listGroups = () => buildGroups({ entries: library.listEntries(), catalogs: listCatalogs(), getDeviceName })

  function listJobs (deviceId) {
    const requestedGroups = isDisposed ? [] : listGroups().filter(({ entry }) => entry?.manifest.isRequested)
    return requestedGroups.flatMap((group) => {
      const source = group.sources.find((other) => other.deviceId === deviceId)
      return source?.pendingRecordings.map((recording) => ({ group, source, recording })) ?? []
    })
  }

  function getQueue (deviceId) {
    if (!queuesByDeviceId.has(deviceId)) {
      const options = { services, receiver, library, listJobs: () => listJobs(deviceId), onImported: syncGroups }
      queuesByDeviceId.set(deviceId, { ...createDownloadQueue(options), ...createRateMeter(services.clock) })
    }
    return queuesByDeviceId.get(deviceId)
  }

  function syncGroups () {
    if (isSyncQueued || isDisposed) return
    isSyncQueued = true
    enqueueTask(async () => {
      isSyncQueued = false
      for (const group of listGroups()) if (group.entry) await groupSync.syncGroup(group)
    })
  }

  function reconcileImports () {
    for (const { deviceId } of hub.listPeers()) getQueue(deviceId).startJobs()
    syncGroups()
  }

  const cancelTicks = scheduleInterval(services.clock, () => {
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
      queuesByDeviceId.forEach((queue) => { if (queue.getActiveGroupId() === groupId) queue.abortActiveJob() })
    }),

    /** Resolves once nothing is being written. */
    async dispose () {
      isDisposed = true
      cancelTicks()
      queuesByDeviceId.forEach((queue) => queue.abortActiveJob())
      await Promise.all(Array.from(queuesByDeviceId.values(), (queue) => queue.waitForIdle()))
      await enqueueTask(() => {})
    }
  }
}
