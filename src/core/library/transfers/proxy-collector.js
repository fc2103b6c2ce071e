// On a host: downloads each proxy once, then remuxes it into every take that uses it. Each camera sends its finished
// takes one at a time, oldest first, beside the proxy of a rolling take. While this phone records, nothing is remuxed,
// so that every downloaded byte can still be given back to the recording (space-reclaimer.js).

import { weakMapMemoize } from '@reduxjs/toolkit'

import { selectIsRecordingInternally } from '#core/capture/recordings/recording-space.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'
import { findClip, findProxyFile, listProxyFiles } from '#core/library/takes/take.js'
import { selectClipEntries, selectTakeEntities } from '#core/library/takes/takes-slice.js'
import { createFileReceiver } from '#core/link/file-protocol/file-receiver.js'

import { getClipPaths, isReceived, listPendingClips, selectPendingClips } from './incoming-clips.js'
import { selectHasSpaceToDownload } from './transfer-space.js'
import {
  getClipKey, selectDelayReasons, selectIsEvicting, selectTransports, transfersSlice
} from './transfers-slice.js'

export function createProxyCollector ({
  store, clock, crypto, logger, mediaStore, transcoder, hub, progress, takeWriter, flushTake
}) {
  const disposer = createDisposer()
  const receiver = createFileReceiver({ hub, clock, crypto, mediaStore })
  const localDeviceId = selectLocalDeviceId(store.getState())

  const isLocal = (clip) => clip.deviceId === localDeviceId
  const getPaths = ({ take, clip, file }) => getClipPaths({ crypto, localDeviceId, take, clip, file })
  const removeFile = (path) => removeWorkingFile({ logger, mediaStore }, path)
  const listEntries = ({ clip }) => selectClipEntries(store.getState(), clip)
  const isPending = (entry) =>
    listEntries(entry).some(({ clip }) => findProxyFile(clip, entry.file.proxyId) && !clip.proxyPath)

  const updateFile = ({ clip, file: { proxyId } }, changes) => Promise.all(store.batchUpdates(() =>
    listEntries({ clip }).map(({ take }) => takeWriter.updateProxyFile(take.id, { clip, proxyId, changes }))))

  function setProblem ({ clip }, value) {
    const key = getClipKey(clip)
    const isChanged = value !== (store.getState().transfers.problems[key] ?? null)
    if (isChanged) store.dispatch(transfersSlice.actions.setProblem({ key, value }))
  }

  async function removeDownload (entry) {
    await removeFile(getPaths(entry).fragmentedPath)
    progress.setReceivedBytes(entry, 0)
  }

  async function downloadProxy (job, signal) {
    const { clip: { deviceId }, file: { proxyId: fileId } } = job
    const path = getPaths(job).fragmentedPath
    function onProgress ({ receivedBytes }) {
      progress.setReceivedBytes(job, receivedBytes)
      setProblem(job, null)
    }
    try {
      const { sizeBytes } = await receiver.receiveFile({ deviceId, fileId, path, signal, onProgress })
      if (!signal.aborted) updateFile(job, { isProxyVerified: true, proxyBytesReceived: sizeBytes })
    } finally {
      if (!isPending(job) || (signal.aborted && selectIsEvicting(store.getState()))) await removeDownload(job)
    }
  }

  // After a kill or a failure, the file is already at `proxyPath`.
  async function remuxFile (entry) {
    const { fragmentedPath, proxyPath } = getPaths(entry)
    if (await mediaStore.getSizeBytes(fragmentedPath) !== null) await mediaStore.move(fragmentedPath, proxyPath)
    progress.setReceivedBytes(entry, 0)
    await transcoder.remuxProxy({ path: proxyPath, sizeBytes: entry.file.proxyBytesTotal })
    return { proxyPath, proxyBytesReceived: entry.file.proxyBytesTotal }
  }

  /** Resolves to the changes that make the clip playable. */
  async function remuxFiles ({ take, clip }) {
    const { partialProxy } = clip
    const partialChanges = partialProxy && await remuxFile({ take, clip, file: partialProxy })
    const changes = await remuxFile({ take, clip, file: clip })
    if (partialProxy) changes.partialProxy = { ...partialProxy, ...partialChanges }
    const { durationUs, width, height } = await transcoder.probeMedia(changes.proxyPath)
    return { durationMs: (partialProxy?.remainderStartMs ?? 0) + durationUs / 1000, width, height, ...changes }
  }

  async function remuxProxy (job) {
    const { clip } = job
    const removeFiles = () =>
      Promise.all(listProxyFiles(clip).map((file) => removeFile(getPaths({ ...job, file }).proxyPath)))
    // A restart would otherwise download a verified proxy again.
    if ((await Promise.all(listEntries(job).map(({ take }) => flushTake(take.id)))).includes(false)) {
      throw new AppError('storage/write-failed', `a take of clip ${clip.id} is not stored, so its proxy is not remuxed`)
    }
    try {
      const changes = await remuxFiles(job)
      await (isPending(job) ? updateFile(job, changes) : removeFiles())
    } catch (error) {
      // The camera is asked for a new encode once; a second failure is not the file's fault.
      if (isPending(job) && (error.code !== 'transcoder/damaged-source' || clip.rejectedProxyId)) throw error
      await removeFiles()
      await updateFile(job, {
        rejectedProxyId: clip.proxyId, proxyId: null, partialProxy: null, isProxyComplete: false, isProxyVerified: false
      })
    }
    setProblem(job, null)
  }

  const buildJob = weakMapMemoize(({ take, clip, file }) => {
    if (isReceived(clip)) {
      const key = `remux ${getClipKey(clip)} ${clip.proxyId}`
      return { key, queueId: 'remux', take, clip, file: clip, runStep: remuxProxy }
    }
    if (isLocal(clip) || file.isProxyVerified) return null
    const queueId = take.isStopped || clip.sourceTakeId ? clip.deviceId : `${clip.deviceId} rolling`
    return { key: `download ${getClipKey(clip)} ${file.proxyId}`, queueId, take, clip, file, runStep: downloadProxy }
  })

  function listJobs () {
    const state = store.getState()
    const [canRemux, canDownload] = [!selectIsRecordingInternally(state), selectHasSpaceToDownload(state)]
    return selectPendingClips(state).map((entry) => buildJob(entry))
      .filter((job) => job && (job.runStep === remuxProxy ? canRemux : canDownload))
  }

  /** Removes the download of a replaced or deleted clip, after the take that no longer lists it has been stored. */
  function removeObsoleteFiles (take, previousTake) {
    const isUnchanged = ({ clip, file }) => findProxyFile(findClip(take, clip), file.proxyId)
    for (const entry of previousTake ? listPendingClips(previousTake) : []) {
      if (isLocal(entry.clip) || isUnchanged(entry)) continue
      flushTake(entry.take.id).then((isStored) => isStored && !isPending(entry) && removeDownload(entry))
    }
  }

  /** Between takes a received proxy is kept, because its remux is due. */
  async function evictDownload (entry) {
    if (isReceived(entry.clip) && !selectIsRecordingInternally(store.getState())) return
    if (entry.file.isProxyVerified) await updateFile(entry, { isProxyVerified: false, proxyBytesReceived: 0 })
    await removeDownload(entry)
  }

  const runJob = (job, signal) => job.runStep(job, signal)
  const onFailure = (job, error) => setProblem(job, serializeError(error))
  const scheduler = createJobScheduler({ clock, logger, listJobs, runJob, onFailure })
  disposer.add(
    receiver.dispose,
    scheduler.dispose,
    subscribeToEntities(store, selectTakeEntities, removeObsoleteFiles),
    subscribeToSelector(store, selectIsEvicting, (isEvicting) => {
      if (isEvicting) selectPendingClips(store.getState()).filter(progress.hasDownloadedBytes).forEach(evictDownload)
    }),
    ...[selectPendingClips, selectHasSpaceToDownload, selectIsRecordingInternally]
      .map((selector) => subscribeToSelector(store, selector, scheduler.requestUpdate)),
    ...[selectDelayReasons, selectTransports]
      .map((selector) => subscribeToSelector(store, selector, scheduler.retryJobs))
  )
  scheduler.requestUpdate()
  return { dispose: disposer.dispose }
}
