// Makes thumbnails on demand, one at a time, so that they take at most one decoder from the players. They are data URIs
// in a bounded cache, and are never written to storage.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createFileCache } from '#core/foundation/storage/file-cache.js'

export const MAX_THUMBNAIL_CACHE_BYTES = 6e6

const LONG_EDGES_PX = { small: 256, large: 640 }
// The nominal interval between key frames in recordings and proxies.
const KEY_FRAME_INTERVAL_MS = 1000

/**
 * @typedef {object} ThumbnailRequest
 * @property {string} path
 * @property {number} atMs
 * @property {'small' | 'large'} [size]
 * @property {boolean} [isExact] Otherwise it shows a key frame near `atMs`, which is much faster.
 */

function buildOptions ({ path, atMs, size = 'small', isExact = false }) {
  const frameMs = isExact ? atMs : (Math.floor(atMs / KEY_FRAME_INTERVAL_MS) + 0.5) * KEY_FRAME_INTERVAL_MS
  return { path, atUs: Math.round(frameMs * 1000), longEdgePx: LONG_EDGES_PX[size], isExact }
}

/** Requests with the same key give the same image. */
export const getThumbnailKey = (request) => Object.values(buildOptions(request)).join(' ')

export function createThumbnailsController ({ store, logger, transcoder, selectLockedPaths }) {
  const queue = createSerialQueue()
  const cache = createFileCache({
    store, selectLockedPaths, maxBytes: MAX_THUMBNAIL_CACHE_BYTES, getSizeBytes: (uri) => uri.length
  })
  const failedPaths = new Set()

  /** Returns the URI if it is in the cache, or null. */
  const findThumbnail = (request) => cache.findValue(getThumbnailKey(request))

  async function createThumbnail (request) {
    const { path } = request
    const createValue = async () => `data:image/jpeg;base64,${await transcoder.createThumbnail(buildOptions(request))}`
    try {
      return await cache.loadValue({ key: getThumbnailKey(request), path, createValue })
    } catch (error) {
      if (!failedPaths.has(path)) logger.warn(`path ${path} gave no thumbnail`, error)
      failedPaths.add(path)
      return null
    }
  }

  return {
    dispose: cache.dispose,
    findThumbnail,

    /** Resolves to the URI, or to null if the file is locked or unreadable, or `signal` aborts while it is queued. */
    loadThumbnail: async (request, signal) => findThumbnail(request) ?? queue.enqueueTask(() =>
      signal?.aborted || selectLockedPaths(store.getState()).has(request.path) ? null : createThumbnail(request))
  }
}
