// The only writer of Recording records, and the owner of their proxy files.

import { removeWorkingFile } from '#core/foundation/storage/working-files.js'

import { getBackupPath } from './record-backups.js'
import { buildCopyChanges } from './recording-copies.js'
import { RECORDING_FORMAT } from './recording-format.js'
import { getProxyPath, PROXY_DIRECTORY } from './recording.js'
import { recordingsSlice, selectAllRecordings, selectRecordingById } from './recordings-slice.js'

export const RECORDING_COLLECTION = {
  keyPrefix: 'recording/', format: RECORDING_FORMAT, selectById: selectRecordingById, actions: recordingsSlice.actions
}

/** `collection` is the persisted collection of RECORDING_COLLECTION. */
export function createRecordingLibrary ({ store, logger, mediaStore, collection }) {
  const getRecording = (recordingId) => selectRecordingById(store.getState(), recordingId)

  async function updateRecording (recordingId, changes) {
    const recording = getRecording(recordingId)
    if (recording) await collection.saveEntity({ ...recording, ...changes })
  }

  async function updateCopy (recordingId, copy, isStored) {
    const recording = getRecording(recordingId)
    if (recording) await updateRecording(recordingId, buildCopyChanges(recording, copy, isStored))
  }

  // The next launch removes a file that this leaves behind.
  const removeProxyFile = (path) => removeWorkingFile({ logger, mediaStore }, path)

  async function discardProxy (recordingId, changes = {}) {
    const proxy = getRecording(recordingId)?.proxy
    await updateRecording(recordingId, { ...changes, proxy: null })
    if (proxy) await removeProxyFile(getProxyPath(proxy.id))
  }

  /** An encode cannot continue after a restart, so only a whole proxy is kept. */
  async function removeIncompleteProxies () {
    const sizeBytesByPath = new Map((await mediaStore.list(PROXY_DIRECTORY)).map((file) => [file.path, file.sizeBytes]))
    for (const { id, proxy } of selectAllRecordings(store.getState()).filter((recording) => recording.proxy)) {
      const path = getProxyPath(proxy.id)
      if (sizeBytesByPath.get(path) === proxy.sizeBytes) sizeBytesByPath.delete(path)
      else await updateRecording(id, { proxy: null })
    }
    await Promise.all([...sizeBytesByPath.keys()].map(removeProxyFile))
  }

  return {
    getRecording,
    updateRecording,
    addCopy: (recordingId, copy) => updateCopy(recordingId, copy, true),
    removeCopy: (recordingId, copy) => updateCopy(recordingId, copy, false),
    discardProxy,
    removeProxyFile,
    addRecording: collection.saveEntity,
    dispose: collection.dispose,

    async loadRecordings () {
      await collection.loadEntities()
      for (const { id, status } of selectAllRecordings(store.getState())) {
        if (status === 'recording') await updateRecording(id, { status: 'unrecovered' })
      }
      await removeIncompleteProxies()
    },

    /** Flushes a finished proxy, and resolves to its completed `proxy` field. */
    async finalizeProxy ({ id }) {
      await mediaStore.flush(getProxyPath(id))
      return { id, sizeBytes: await mediaStore.getSizeBytes(getProxyPath(id)) }
    },

    async removeRecording (recordingId) {
      await mediaStore.remove(getRecording(recordingId).path)
      const proxy = getRecording(recordingId)?.proxy
      await collection.removeEntity(recordingId)
      await removeWorkingFile({ logger, mediaStore }, getBackupPath(recordingId))
      if (proxy) await removeProxyFile(getProxyPath(proxy.id))
    }
  }
}
