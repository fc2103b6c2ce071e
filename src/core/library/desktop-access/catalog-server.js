// Serves the catalog and the files that it lists, read only through `mediaStore`. The one change that a desktop can
// make on the phone is to say whether it holds a copy of a recording.

import { lruMemoize } from '@reduxjs/toolkit'

import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { encodeHex, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { ANY_SCHEMA } from '#core/foundation/common/schema.js'
import { encodeRecord } from '#core/foundation/storage/record-store.js'
import { selectAllProjects } from '#core/library/projects/projects-slice.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { createFileSender } from '#core/link/file-protocol/file-sender.js'

import { CATALOG_FORMAT } from './catalog-format.js'
import { buildCatalog, listServedProxyFiles } from './catalog.js'

// A catalog replaces no stored record, and the desktop validates it and tells the user why it is refused.
const UNCHECKED_CATALOG_FORMAT = { version: CATALOG_FORMAT.version, schema: ANY_SCHEMA }

const describeCopy = ({ deviceId }) => ({ location: 'desktop', deviceId })

export function createCatalogServer ({
  store, clock, crypto, mediaStore, hub, library, selectThumbnailTakeIds, onCopyChange
}) {
  const disposer = createDisposer()
  /** The latest requested catalog. Its path is its `fileId`, so a newer one is never read in its place. */
  let snapshot = null

  const createSnapshot = lruMemoize((recordings, takes, projects, thumbnailTakeIds) => {
    const catalog = { ...buildCatalog(recordings, takes, projects), thumbnailTakeIds }
    const bytes = encodeUtf8(encodeRecord(UNCHECKED_CATALOG_FORMAT, catalog))
    const recordingIds = new Set(catalog.recordings.map(({ id }) => id))
    const proxyFiles = takes.flatMap(({ isStopped, clips }) => isStopped ? clips.flatMap(listServedProxyFiles) : [])
    const proxyPathsById = new Map(proxyFiles.map(({ id, path }) => [id, path]))
    return { bytes, recordingIds, proxyPathsById, fileId: encodeHex(crypto.computeSha256(bytes)) }
  })

  const sourceStore = {
    getSizeBytes: async (path) => path === snapshot.fileId ? snapshot.bytes.length : mediaStore.getSizeBytes(path),
    readRange: async (path, offset, length) => path === snapshot.fileId
      ? snapshot.bytes.subarray(offset, offset + length)
      : mediaStore.readRange(path, offset, length)
  }

  function resolveSource ({ fileId }) {
    const recording = snapshot?.recordingIds.has(fileId) ? library.getRecording(fileId) : null
    const path = fileId === snapshot?.fileId ? fileId : recording?.path ?? snapshot?.proxyPathsById.get(fileId)
    return path ? { path, isComplete: () => true } : null
  }

  function updateSnapshot () {
    const selectors = [selectAllRecordings, selectAllTakes, selectAllProjects, selectThumbnailTakeIds]
    snapshot = createSnapshot(...selectors.map((selector) => selector(store.getState())))
    return { fileId: snapshot.fileId }
  }

  const createCopyHandler = (isCopied) => async ({ peer, body: { recordingId } }) => {
    await (isCopied ? library.addCopy : library.removeCopy)(recordingId, describeCopy(peer))
    onCopyChange({ recordingId, isCopied })
  }

  disposer.add(
    createFileSender({ hub, clock, crypto, mediaStore: sourceStore, resolveSource }).dispose,
    // After this app restarts, a desktop resumes its download before it asks for the catalog.
    hub.onPeerConnected(updateSnapshot),
    hub.onCommand('desktop/get-catalog', updateSnapshot),
    hub.onCommand('desktop/confirm-copy', createCopyHandler(true)),
    hub.onCommand('desktop/retract-copy', createCopyHandler(false))
  )
  return { dispose: disposer.dispose }
}
