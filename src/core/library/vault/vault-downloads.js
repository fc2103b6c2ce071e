// On a host: the proxies of vault takes that are not playable yet. Each is encrypted as it is appended, so a download
// can stall, drop or be killed at any byte and resume from there. It is plaintext only for its remux.
// `<path>.stream.vault` appears by a rename, and while it exists it is the file.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { readExactRange } from '#core/foundation/services/media-store.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'
import { getTakeDirectory } from '#core/library/takes/take.js'
import { getClipPaths, listPendingClips } from '#core/library/transfers/incoming-clips.js'

import { CHUNK_BYTES } from './encrypted-file.js'
import { createStreamFiles } from './stream-file.js'
import { selectVaultItems, selectVaultTakes } from './vault-items.js'
import { getItemPath, getPartialPath, getStreamPath, isTakeProxyPath } from './vault-paths.js'

/** `mediaStore` is the device's own. Every proxy of a take passes through here, since any take can join the vault. */
export function createVaultDownloads ({
  store, clock, crypto, logger, mediaStore, keyring, runExclusively, throttleChunk
}) {
  const disposer = createDisposer()
  const streamFiles = createStreamFiles({ crypto, mediaStore, getMasterKey: keyring.getDownloadKey })
  /** The downloads that are known to have no plaintext file. */
  const checkedPaths = new Set()
  const removeFile = (path) => removeWorkingFile({ logger, mediaStore }, path)
  const listPaths = weakMapMemoize((entry, localDeviceId) =>
    Object.values(getClipPaths({ crypto, localDeviceId, ...entry })).filter(isTakeProxyPath))
  const selectDownloadPaths = createSelector([selectVaultTakes, selectLocalDeviceId], (takes, localDeviceId) =>
    new Set(takes.flatMap((take) => listPendingClips(take)).flatMap((entry) => listPaths(entry, localDeviceId))))
  const isDownload = (path) =>
    selectDownloadPaths(store.getState()).has(path) && !selectVaultItems(store.getState()).has(path)
  const isEncrypted = async (path) => isDownload(path) && await streamFiles.getSizeBytes(getStreamPath(path)) !== null

  async function copyFile ({ source, sourcePath, appendChunk }) {
    const sizeBytes = await source.getSizeBytes(sourcePath)
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      await appendChunk(await readExactRange(source, sourcePath, offset, Math.min(CHUNK_BYTES, sizeBytes - offset)))
    }
  }

  /** Creates the encrypted file, with the bytes that `path` has so far. */
  async function encryptFile (path) {
    const outputPath = getPartialPath(path)
    const appendChunk = (bytes) => streamFiles.append(outputPath, bytes).then(throttleChunk)
    try {
      await streamFiles.createFile(outputPath)
      await copyFile({ source: mediaStore, sourcePath: path, appendChunk })
      await mediaStore.flush(outputPath)
      if (!isDownload(path)) return
      await mediaStore.move(outputPath, getStreamPath(path))
      await mediaStore.remove(path)
    } finally {
      await removeFile(outputPath)
    }
  }

  async function decryptFile (path) {
    await mediaStore.remove(path)
    const appendChunk = (bytes) => mediaStore.append(path, bytes)
    await copyFile({ source: streamFiles, sourcePath: getStreamPath(path), appendChunk })
    await mediaStore.flush(path)
  }

  /** Handles the plaintext of a take that joined the vault late, of a killed run, and of a failed remux. */
  const removePlaintext = ({ key: path }) => runExclusively(path, async () => {
    if (await mediaStore.getSizeBytes(path) !== null && isDownload(path)) {
      await (await isEncrypted(path) ? mediaStore.remove(path) : encryptFile(path))
    }
    checkedPaths.add(path)
  })

  function listJobs () {
    const paths = selectDownloadPaths(store.getState())
    for (const path of checkedPaths) if (!paths.has(path)) checkedPaths.delete(path)
    return [...paths].filter((path) => !checkedPaths.has(path)).map((key) => ({ key, queueId: 'downloads' }))
  }

  const scheduler = createJobScheduler({ clock, logger, listJobs, runJob: removePlaintext })

  /** A run can be killed between the replacement of a clip and the removal of its download. */
  async function removeObsoleteDownloads () {
    for (const { id } of selectVaultTakes(store.getState())) {
      for (const { path } of await mediaStore.list(getTakeDirectory(id))) {
        if (getItemPath(path).endsWith('.part.mp4') && !isDownload(getItemPath(path))) await removeFile(path)
      }
    }
  }

  const routeMethod = (methodName) => (path, ...args) => runExclusively(path, async () => {
    if (methodName === 'append' && isDownload(path) && !await isEncrypted(path)) await encryptFile(path)
    return await isEncrypted(path)
      ? streamFiles[methodName](getStreamPath(path), ...args)
      : mediaStore[methodName](path, ...args)
  })

  return {
    dispose: disposer.dispose,
    append: routeMethod('append'),
    flush: routeMethod('flush'),
    getSizeBytes: routeMethod('getSizeBytes'),
    readRange: routeMethod('readRange'),

    move: (sourcePath, destinationPath) => runExclusively(sourcePath, async () => {
      if (isDownload(destinationPath)) await mediaStore.remove(getStreamPath(destinationPath))
      const paths = [sourcePath, destinationPath]
      await mediaStore.move(...await isEncrypted(sourcePath) ? paths.map(getStreamPath) : paths)
    }),

    /** Runs `task`, which may change the plaintext at `path`. That file stays only if `task` succeeds. */
    runOnPlaintext: (path, task) => runExclusively(path, async () => {
      try {
        const wasEncrypted = await isEncrypted(path)
        if (wasEncrypted) await decryptFile(path)
        const result = await task()
        if (wasEncrypted) await mediaStore.remove(getStreamPath(path))
        return result
      } catch (error) {
        // The clip's other proxy file may be plaintext too.
        checkedPaths.clear()
        scheduler.requestUpdate()
        throw error
      }
    }),

    initialize () {
      disposer.add(scheduler.dispose, subscribeToSelector(store, selectDownloadPaths, scheduler.requestUpdate))
      scheduler.requestUpdate()
      removeObsoleteDownloads().catch((error) => logger.warn('the downloads of vault takes were not listed', error))
    }
  }
}
