// On a host: downloads each proxy, then remuxes it into the take. Each camera sends its finished takes one at a time,
// oldest first, beside the proxy of a rolling take. Both steps wait rather than use the space that recording needs.

import { serializeError } from '#core/common/app-error.js'
import { createDisposer } from '#core/common/disposer.js'
import { subscribeToSelector } from '#core/common/store-subscription.js'
import { createFileReceiver } from '#core/file-transfer/file-receiver.js'
import { assertFreeBytes, removeWorkingFile } from '#core/recordings/working-files.js'
import { TAKES_DIRECTORY } from '#core/takes/take.js'
import { selectTakeById } from '#core/takes/takes-slice.js'

import {
  createClipUpdate, DOWNLOAD_SUFFIX, getClipPaths, isReadyToRemux, isSameProxy, isTakePending,
  selectHasSpaceToDownload, selectPendingClips, selectRemuxReserveBytes
} from './incoming-clips.js'
import { createJobScheduler } from './job-scheduler.js'
import { getPeerTakeKey, selectLocalDeviceId, transfersSlice } from './transfers-slice.js'

const selectDelayReasons = (state) => state.transfers.delayReasons

export function createProxyCollector ({ store, services, hub, takes }) {
  const { clock, crypto, logger, mediaStore, transcoder } = services
  const disposer = createDisposer()
  const receiver = createFileReceiver({ hub, clock, crypto, mediaStore })
  const localDeviceId = selectLocalDeviceId(store.getState())

  const isLocal = (clip) => clip.deviceId === localDeviceId
  const getPaths = ({ take, clip }) => getClipPaths({ crypto, localDeviceId, take, clip })
  const updateClip = ({ take, clip }, changes) => takes.updateTake(take.id, createClipUpdate(clip, changes))
  const removeFile = (path) => removeWorkingFile(services, path)
  const isPending = ({ take, clip }) =>
    selectPendingClips(store.getState()).some((other) => other.take.id === take.id && isSameProxy(other.clip, clip))
  const setProblem = ({ take, clip }, value) =>
    store.dispatch(transfersSlice.actions.setProblem({ key: getPeerTakeKey(clip.deviceId, take.id), value }))

  async function downloadProxy (job, signal) {
    const { deviceId, proxyId: fileId } = job.clip
    const path = getPaths(job).fragmentedPath
    try {
      const { sizeBytes } = await receiver.receiveFile({ deviceId, fileId, path, signal })
      updateClip(job, { isProxyVerified: true, proxyBytesReceived: sizeBytes })
    } finally {
      if (!isPending(job)) await removeFile(path)
    }
  }

  async function remuxProxy (job) {
    const { clip } = job
    const { fragmentedPath, proxyPath } = getPaths(job)
    const sizeBytes = await mediaStore.getSizeBytes(fragmentedPath) ?? 0
    await assertFreeBytes(mediaStore, sizeBytes + selectRemuxReserveBytes(store.getState()))
    try {
      await mediaStore.remove(proxyPath)
      await transcoder.remuxProxy({ sourcePath: fragmentedPath, outputPath: proxyPath })
      const { durationUs, width, height } = await transcoder.probeMedia(proxyPath)
      await mediaStore.flush(proxyPath)
      if (!isPending(job)) return await removeFile(proxyPath)
      const byteCounts = { proxyBytesReceived: sizeBytes, proxyBytesTotal: sizeBytes }
      await updateClip(job, { ...byteCounts, proxyPath, durationMs: durationUs / 1000, width, height })
    } catch (error) {
      await removeFile(proxyPath)
      // The camera is asked for a new encode once; a second failure is not the file's fault.
      if (error.code !== 'transcoder/damaged-source' || clip.rejectedProxyId) throw error
      await updateClip(job, {
        rejectedProxyId: clip.proxyId, proxyId: null, isProxyComplete: false, isProxyVerified: false
      })
    }
  }

  function listJobs () {
    const state = store.getState()
    return selectPendingClips(state).flatMap(({ take, clip }) => {
      // Unlocking the camera's vault changes the key, so the job does not wait for its next retry.
      const isLocked = selectDelayReasons(state)[getPeerTakeKey(clip.deviceId, take.id)] === 'vaultLocked'
      const key = `${take.id} ${clip.deviceId} ${clip.id} ${clip.proxyId}${isLocked ? ' locked' : ''}`
      if (isReadyToRemux(clip)) return { key: `remux ${key}`, queueId: 'remux', take, clip, runStep: remuxProxy }
      if (isLocal(clip) || clip.isProxyVerified || !selectHasSpaceToDownload(state)) return []
      const queueId = take.isStopped ? clip.deviceId : `${clip.deviceId} rolling`
      return { key: `download ${key}`, queueId, take, clip, runStep: downloadProxy }
    })
  }

  /** A downloaded file goes once its clip is playable, replaced or deleted, and storage knows it. */
  function removeObsoleteFiles (previousClips) {
    previousClips.filter((entry) => !isLocal(entry.clip) && !isPending(entry)).forEach(async (entry) => {
      if (await takes.flushTake(entry.take.id)) await removeFile(getPaths(entry).fragmentedPath)
    })
  }

  /** Removes the downloads that a killed run left in takes that are complete. */
  async function removeOrphanedFiles () {
    for (const { path } of await mediaStore.list(TAKES_DIRECTORY)) {
      const take = path.endsWith(DOWNLOAD_SUFFIX) && selectTakeById(store.getState(), path.split('/').at(-2))
      if (take && !isTakePending(take) && await takes.flushTake(take.id)) await removeFile(path)
    }
  }

  const scheduler = createJobScheduler({
    services,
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
    subscribeToSelector(store, selectDelayReasons, scheduler.requestUpdate),
    subscribeToSelector(store, selectPendingClips, (pendingClips, previousClips) => {
      removeObsoleteFiles(previousClips)
      scheduler.requestUpdate()
    })
  )
  scheduler.requestUpdate()
  removeOrphanedFiles().catch((error) => logger.warn(`directory ${TAKES_DIRECTORY} was not listed`, error))
  return { dispose: disposer.dispose }
}
