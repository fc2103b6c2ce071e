// On a host: downloads each proxy, then remuxes it into the take. Each camera sends its finished takes one at a time,
// oldest first, beside the proxy of a rolling take. Downloads wait rather than use the space that recording needs.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectIsDirectoryClosed, selectStoragePolicy } from '#core/foundation/storage/storage-policy-slice.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'
import { getTakeDirectory, isSameProxy } from '#core/library/takes/take.js'
import { createFileReceiver } from '#core/link/file-protocol/file-receiver.js'

import { getClipPaths, isReadyToRemux, selectHasSpaceToDownload, selectPendingClips } from './incoming-clips.js'
import { getPeerTakeKey, transfersSlice } from './transfers-slice.js'

const selectDelayReasons = (state) => state.transfers.delayReasons

export function createProxyCollector ({
  store, clock, crypto, logger, mediaStore, transcoder, hub, takeWriter, flushTake
}) {
  const disposer = createDisposer()
  const receiver = createFileReceiver({ hub, clock, crypto, mediaStore })
  const localDeviceId = selectLocalDeviceId(store.getState())

  const isLocal = (clip) => clip.deviceId === localDeviceId
  const getPaths = ({ take, clip }) => getClipPaths({ crypto, localDeviceId, take, clip })
  const updateClip = ({ take, clip }, changes) => takeWriter.updateClip(take.id, { clip, changes })
  const removeFile = (path) => removeWorkingFile({ logger, mediaStore }, path)
  const isPending = ({ take, clip }) =>
    selectPendingClips(store.getState()).some((other) => other.take.id === take.id && isSameProxy(other.clip, clip))
  const canKeepDownloads = ({ id }) => !selectIsDirectoryClosed(store.getState(), getTakeDirectory(id))
  const setProblem = ({ take, clip }, value) =>
    store.dispatch(transfersSlice.actions.setProblem({ key: getPeerTakeKey(clip.deviceId, take.id), value }))

  async function downloadProxy (job, signal) {
    const { deviceId, proxyId: fileId } = job.clip
    const path = getPaths(job).fragmentedPath
    try {
      const { sizeBytes } = await receiver.receiveFile({ deviceId, fileId, path, signal })
      if (!signal.aborted) updateClip(job, { isProxyVerified: true, proxyBytesReceived: sizeBytes })
    } finally {
      if (!isPending(job) || (signal.aborted && !canKeepDownloads(job.take))) await removeFile(path)
    }
  }

  // After a kill or a failure, the file is already at `proxyPath`.
  async function remuxProxy (job) {
    const { take, clip } = job
    const { fragmentedPath, proxyPath } = getPaths(job)
    // A restart would otherwise download a verified proxy again.
    await flushTake(take.id)
    try {
      if (await mediaStore.getSizeBytes(fragmentedPath) !== null) await mediaStore.move(fragmentedPath, proxyPath)
      await transcoder.remuxProxy({ path: proxyPath, sizeBytes: clip.proxyBytesTotal })
      const { durationUs, width, height } = await transcoder.probeMedia(proxyPath)
      const video = { durationMs: durationUs / 1000, width, height }
      if (isPending(job)) await updateClip(job, { ...video, proxyPath, proxyBytesReceived: clip.proxyBytesTotal })
      else await removeFile(proxyPath)
    } catch (error) {
      // The camera is asked for a new encode once; a second failure is not the file's fault.
      if (isPending(job) && (error.code !== 'transcoder/damaged-source' || clip.rejectedProxyId)) throw error
      await removeFile(proxyPath)
      await updateClip(job, {
        rejectedProxyId: clip.proxyId, proxyId: null, isProxyComplete: false, isProxyVerified: false
      })
    }
  }

  function listJobs () {
    const state = store.getState()
    return selectPendingClips(state).flatMap(({ take, clip }) => {
      const key = `${take.id} ${clip.deviceId} ${clip.id} ${clip.proxyId}`
      if (isReadyToRemux(clip)) return { key: `remux ${key}`, queueId: 'remux', take, clip, runStep: remuxProxy }
      if (isLocal(clip) || clip.isProxyVerified || !selectHasSpaceToDownload(state) || !canKeepDownloads(take)) {
        return []
      }
      const queueId = take.isStopped ? clip.deviceId : `${clip.deviceId} rolling`
      return { key: `download ${key}`, queueId, take, clip, runStep: downloadProxy }
    })
  }

  /** A downloaded file goes once its clip is replaced or deleted, and storage knows it. */
  function removeObsoleteFiles (previousClips) {
    previousClips.filter((entry) => !isLocal(entry.clip) && !isPending(entry)).forEach(async (entry) => {
      if (await flushTake(entry.take.id)) await removeFile(getPaths(entry).fragmentedPath)
    })
  }

  const scheduler = createJobScheduler({
    clock,
    logger,
    listJobs,
    runJob (job, signal) {
      setProblem(job, null)
      return job.runStep(job, signal)
    },
    onFailure: (job, error) => setProblem(job, serializeError(error))
  })
  disposer.add(
    receiver.dispose,
    scheduler.dispose,
    subscribeToSelector(store, selectHasSpaceToDownload, scheduler.requestUpdate),
    subscribeToSelector(store, selectStoragePolicy, scheduler.requestUpdate),
    subscribeToSelector(store, selectDelayReasons, scheduler.retryJobs),
    subscribeToSelector(store, selectPendingClips, (pendingClips, previousClips) => {
      removeObsoleteFiles(previousClips)
      scheduler.requestUpdate()
    })
  )
  scheduler.requestUpdate()
  return { dispose: disposer.dispose }
}
