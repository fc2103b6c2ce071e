// The only writer of Recording records, and the owner of their proxy files.

import { runWithRetry } from '#core/foundation/common/retry.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { computeFileFingerprint } from '#core/foundation/storage/file-fingerprint.js'

import { hasOpenLiveProxy, measurePartialProxy } from './partial-proxy.js'
import { buildCopyChanges } from './recording-copies.js'
import { RECORDING_FORMAT } from './recording-format.js'
import { getProxyPath, PROXY_DIRECTORY } from './recording.js'
import { recordingsSlice, selectAllRecordings, selectRecordingById } from './recordings-slice.js'

const REMOVAL_BACKOFF = { minMs: 1000, maxMs: 10_000 }

export const RECORDING_COLLECTION = {
  keyPrefix: 'recording/', format: RECORDING_FORMAT, selectById: selectRecordingById, actions: recordingsSlice.actions
}

/** `collection` is the persisted collection of RECORDING_COLLECTION. */
export function createRecordingLibrary ({ store, clock, crypto, logger, mediaStore, collection }) {
  const closingQueue = createSerialQueue()
  const retryControllersByPath = new Map()
  let isDisposed = false
  const getRecording = (recordingId) => selectRecordingById(store.getState(), recordingId)

  async function updateRecording (recordingId, changes) {
    const recording = getRecording(recordingId)
    if (recording) await collection.saveEntity({ ...recording, ...changes })
  }

  async function updateCopy (recordingId, copy, isStored) {
    const recording = getRecording(recordingId)
    if (recording) await updateRecording(recordingId, buildCopyChanges(recording, copy, isStored))
  }

  /** Resolves after the first attempt. A failure is retried, because no record leads to the file any more. */
  function removeProxyFile (path) {
    const runAttempt = () => mediaStore.remove(path)
    return runAttempt().catch((error) => {
      logger.warn(`path ${path} was not removed`, error)
      if (isDisposed || retryControllersByPath.has(path)) return
      const retryController = new AbortController()
      retryControllersByPath.set(path, retryController)
      runWithRetry({ clock, signal: retryController.signal, backoff: REMOVAL_BACKOFF, runAttempt })
        .then(() => retryControllersByPath.delete(path))
    })
  }

  const removeProxyFiles = ({ partialProxy, proxy } = {}) =>
    Promise.all([partialProxy, proxy].filter(Boolean).map(({ id }) => removeProxyFile(getProxyPath(id))))

  /** Also discards a partial proxy. */
  async function discardProxy (recordingId, changes = {}) {
    const recording = getRecording(recordingId)
    await updateRecording(recordingId, {
      ...recording?.partialProxy && { partialProxy: null }, ...changes, proxy: null
    })
    await removeProxyFiles(recording)
  }

  /** Keeps the record of a partial proxy, so that a host which has its file still needs only the remainder. */
  function evictProxy (recordingId) {
    const { partialProxy } = getRecording(recordingId)
    return discardProxy(recordingId, partialProxy ? { partialProxy: { ...partialProxy, isEvicted: true } } : {})
  }

  /** Makes a live proxy that nothing writes to any more partial, or discards it. Idempotent, and never rejects. */
  const closeLiveProxy = (recordingId) => closingQueue.enqueueTask(async () => {
    const recording = getRecording(recordingId)
    if (!hasOpenLiveProxy(recording)) return
    const partialProxy = await measurePartialProxy({ mediaStore, recording })
      .catch((error) => logger.warn(`proxy ${recording.proxy.id} cannot be kept`, error))
    if (!hasOpenLiveProxy(getRecording(recordingId))) return
    await (partialProxy ? updateRecording(recordingId, { proxy: null, partialProxy }) : discardProxy(recordingId))
  })

  /** A transcode cannot continue after a restart, so only whole proxies and live ones are kept. */
  async function removeIncompleteProxies () {
    const sizeBytesByPath = new Map((await mediaStore.list(PROXY_DIRECTORY)).map((file) => [file.path, file.sizeBytes]))
    const getSizeBytes = ({ id }) => sizeBytesByPath.get(getProxyPath(id)) ?? 0
    for (const recording of selectAllRecordings(store.getState())) {
      const { id, partialProxy, proxy } = recording
      if (partialProxy && !partialProxy.isEvicted) {
        if (getSizeBytes(partialProxy) >= partialProxy.sizeBytes) sizeBytesByPath.delete(getProxyPath(partialProxy.id))
        else await updateRecording(id, { partialProxy: { ...partialProxy, isEvicted: true } })
      }
      if (!proxy) continue
      const isKept = hasOpenLiveProxy(recording) || getSizeBytes(proxy) === proxy.sizeBytes
      if (isKept) sizeBytesByPath.delete(getProxyPath(proxy.id))
      else await updateRecording(id, { proxy: null })
    }
    await Promise.all([...sizeBytesByPath.keys()].map(removeProxyFile))
  }

  /** For recordings whose files are gone. Also removes their proxies. */
  async function removeRecords (recordingIds) {
    const recordings = recordingIds.map(getRecording)
    await collection.removeEntities(recordingIds)
    await Promise.all(recordings.map(removeProxyFiles))
  }

  return {
    getRecording,
    updateRecording,
    addCopy: (recordingId, copy) => updateCopy(recordingId, copy, true),
    removeCopy: (recordingId, copy) => updateCopy(recordingId, copy, false),
    discardProxy,
    evictProxy,
    closeLiveProxy,
    removeProxyFile,
    removeRecords,
    addRecording: collection.saveEntity,

    dispose () {
      isDisposed = true
      for (const retryController of retryControllersByPath.values()) retryController.abort()
      collection.dispose()
    },

    async loadRecordings () {
      await collection.loadEntities()
      for (const { id, status } of selectAllRecordings(store.getState())) {
        if (status === 'recording') await updateRecording(id, { status: 'unrecovered' })
      }
      await removeIncompleteProxies()
      for (const { id } of selectAllRecordings(store.getState()).filter(hasOpenLiveProxy)) closeLiveProxy(id)
    },

    /** Resolves to the `sizeBytes` of a finished video, with its `fingerprint` if it was recorded for a host. */
    async measureVideo ({ path, take }) {
      const sizeBytes = await mediaStore.getSizeBytes(path) ?? 0
      const fingerprint = take.hostDeviceId && await computeFileFingerprint({ crypto, mediaStore, path, sizeBytes })
        .catch((error) => logger.warn(`path ${path} has no fingerprint`, error))
      return { sizeBytes, ...fingerprint && { fingerprint } }
    },

    /** As `updateRecording`, but `changes` may have a new `id`. One that is in use is ignored. */
    async replaceRecording (recordingId, { id = recordingId, ...changes }) {
      const recording = getRecording(recordingId)
      if (!recording || getRecording(id)) return updateRecording(recordingId, changes)
      await Promise.all(store.batchUpdates(() => [
        collection.removeEntity(recordingId),
        collection.restoreEntity({ ...recording, ...changes, id })
      ]))
    },

    /** Flushes a finished proxy, and resolves to its completed `proxy` field. */
    async finalizeProxy ({ id }) {
      await mediaStore.flush(getProxyPath(id))
      return { id, sizeBytes: await mediaStore.getSizeBytes(getProxyPath(id)) }
    },

    async removeRecording (recordingId) {
      await mediaStore.remove(getRecording(recordingId).path)
      await removeRecords([recordingId])
    }
  }
}
