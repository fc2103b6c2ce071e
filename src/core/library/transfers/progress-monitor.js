// On a host: keeps the size of each file that is arriving, and publishes those that changed on a timer. So the store
// changes at most twice a second whatever the link's rate, and a waiting transfer costs nothing.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { findClip, findProxyFile } from '#core/library/takes/take.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'

import { getClipPaths, selectPendingClips } from './incoming-clips.js'
import { PUBLISH_INTERVAL_MS, smoothRate } from './transfer-rate.js'
import { selectTransport, transfersSlice } from './transfers-slice.js'

const selectOwnGrowingProxies = createSelector([selectPendingClips, selectLocalDeviceId], (entries, deviceId) =>
  entries.filter(({ take, clip }) => take.isStopped && clip.deviceId === deviceId && !clip.isProxyComplete))

export function createProgressMonitor ({ store, clock, crypto, logger, mediaStore }) {
  const localDeviceId = selectLocalDeviceId(store.getState())
  const downloadedBytesByProxyId = new Map()
  /** By proxy id: `{ take, clip, file, receivedBytes }`, until its published rate has fallen to 0. */
  const activeFiles = new Map()
  let downloadedBytes = 0

  const getPath = (entry) => getClipPaths({ crypto, localDeviceId, ...entry }).fragmentedPath
  const logFailure = (error) => logger.warn('transfer progress is unavailable', error)

  /** `receivedBytes` is 0 once the file is gone. */
  function setReceivedBytes ({ take, clip, file }, receivedBytes) {
    activeFiles.set(file.proxyId, { take, clip, file, receivedBytes })
    if (clip.deviceId === localDeviceId) return
    downloadedBytes += receivedBytes - (downloadedBytesByProxyId.get(file.proxyId) ?? 0)
    if (receivedBytes > 0) downloadedBytesByProxyId.set(file.proxyId, receivedBytes)
    else downloadedBytesByProxyId.delete(file.proxyId)
  }

  function computeProgress (state, { take, clip, file, receivedBytes }) {
    const previous = state.transfers.progress[file.proxyId]
    const isVerified = findProxyFile(findClip(selectTakeById(state, take.id), clip), file.proxyId)?.isProxyVerified
    if (receivedBytes === 0) return null
    if (!previous || isVerified || !selectTransport(state, clip.deviceId)) return { receivedBytes, bytesPerSecond: 0 }
    return {
      receivedBytes, bytesPerSecond: smoothRate(previous.bytesPerSecond, receivedBytes - previous.receivedBytes)
    }
  }

  async function publishProgress () {
    for (const entry of selectOwnGrowingProxies(store.getState())) {
      setReceivedBytes(entry, await mediaStore.getSizeBytes(getPath(entry)) ?? 0)
    }
    const state = store.getState()
    store.batchUpdates(() => activeFiles.forEach((entry, key) => {
      if (selectTakeById(state, entry.take.id)?.isStopped === false && !entry.clip.sourceTakeId) return
      const value = computeProgress(state, entry)
      if (!value?.bytesPerSecond) activeFiles.delete(key)
      const isChanged = !isSameJson(value, state.transfers.progress[key] ?? null)
      if (isChanged) store.dispatch(transfersSlice.actions.setProgress({ key, value }))
    }))
  }

  async function loadStoredSizes () {
    const entries = selectPendingClips(store.getState()).filter(({ clip }) => clip.deviceId !== localDeviceId)
    await Promise.all(entries.map(async (entry) =>
      setReceivedBytes(entry, await mediaStore.getSizeBytes(getPath(entry)) ?? 0)))
  }

  return {
    setReceivedBytes,
    /** The total size of the downloads that have not been remuxed. */
    getDownloadedBytes: () => downloadedBytes,
    hasDownloadedBytes: ({ file }) => downloadedBytesByProxyId.has(file.proxyId),
    /** Measures the downloads of an earlier launch. Never rejects. */
    loadStoredSizes: () => loadStoredSizes().catch(logFailure),
    dispose: scheduleInterval(clock, () => publishProgress().catch(logFailure), PUBLISH_INTERVAL_MS)
  }
}
