// Downloads files from peers. The stored file is the only state, so a download resumes at its length after a drop or
// a restart of either device, and it succeeds only when length and SHA-256 match and the bytes are flushed.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createViolationError } from '#core/link/peer-hub/frame-codec.js'
import { CREDIT_BYTES, openChunkStream } from './chunk-stream.js'
import { createFileHasher } from './file-hasher.js'

// The limit of consecutive unrequested bytes from one peer, above which it is a protocol violation. A loss or a
// cancellation wastes at most CREDIT_BYTES for each download.
const MAX_UNUSED_BYTES = 8 * CREDIT_BYTES
// The interval between flushes during a download. It shortens the final flush, for which the user waits.
const FLUSH_INTERVAL_US = 5_000_000

const getKey = (deviceId, fileId) => `${deviceId} ${fileId}`

export function createFileReceiver ({ hub, clock, crypto, mediaStore }) {
  const disposer = createDisposer()
  const activeDownloads = new Map()
  const lastRunsByKey = new Map()
  const unusedBytesByDeviceId = new Map()
  let requestCount = 0
  let isDisposed = false

  async function storeBlocks ({ stream, path, storedBytes, onProgress }) {
    const hasher = createFileHasher({ clock, crypto, mediaStore })
    await hasher.hashStoredBytes({ path, endOffset: storedBytes, isCancelled: stream.hasFailed })
    let flushedAtUs = clock.getMonotonicUs()
    while (true) {
      const { bytes, sizeBytes, sha256 } = await stream.readBlock()
      hasher.hashBlock(storedBytes, bytes)
      await mediaStore.append(path, bytes)
      storedBytes += bytes.length
      onProgress?.({ receivedBytes: storedBytes, totalBytes: Math.max(sizeBytes, storedBytes) })
      if (sha256) return sizeBytes === storedBytes && sha256 === hasher.getSha256() ? { sizeBytes, sha256 } : null
      if (clock.getMonotonicUs() - flushedAtUs < FLUSH_INTERVAL_US) continue
      await mediaStore.flush(path)
      flushedAtUs = clock.getMonotonicUs()
    }
  }

  async function useChunkStream ({ deviceId, fileId, offset, signal }, readStream) {
    const createRequestId = () => ++requestCount
    const stream = openChunkStream({ hub, clock, deviceId, fileId, offset, createRequestId })
    const cancelDownload = () => stream.failStream(new AppError('link/cancelled', `fileId ${fileId} was aborted`))
    activeDownloads.set(getKey(deviceId, fileId), { deviceId, stream, cancelDownload })
    const unsubscribeAbort = subscribeAbort(signal, cancelDownload)
    try {
      if (isDisposed) cancelDownload()
      if (!stream.hasFailed()) stream.restartRequest()
      return await readStream(stream)
    } finally {
      unsubscribeAbort()
      activeDownloads.delete(getKey(deviceId, fileId))
      stream.close()
    }
  }

  /** Returns null, having removed the file, if it does not match the sender's. */
  async function downloadFile ({ deviceId, fileId, path, signal, onProgress }) {
    const storedBytes = await mediaStore.getSizeBytes(path) ?? 0
    return useChunkStream({ deviceId, fileId, offset: storedBytes, signal }, async (stream) => {
      const result = await storeBlocks({ stream, path, storedBytes, onProgress })
      await (result ? mediaStore.flush(path) : mediaStore.remove(path))
      return result
    })
  }

  async function runDownload (options, previousRun) {
    // An aborted run may still be writing. Its outcome belongs to its own caller.
    await Promise.allSettled([previousRun])
    // A power loss can corrupt the end of the stored file, so after a mismatch it is downloaded again from offset 0.
    const result = await downloadFile(options) ?? await downloadFile(options)
    if (result) return result
    throw new AppError('file/hash-mismatch', `fileId ${options.fileId} differs from its sender's length or SHA-256`)
  }

  function handleChunk ({ peer: { deviceId }, body, payload, closeConnection }) {
    const isUsed = activeDownloads.get(getKey(deviceId, body.fileId))?.stream.handleChunk(body, payload)
    const unusedBytes = isUsed ? 0 : (unusedBytesByDeviceId.get(deviceId) ?? 0) + payload.length
    unusedBytesByDeviceId.set(deviceId, unusedBytes > MAX_UNUSED_BYTES ? 0 : unusedBytes)
    if (unusedBytes > MAX_UNUSED_BYTES) closeConnection(createViolationError(`${unusedBytes} bytes were not requested`))
  }

  function restartRequests (peer) {
    activeDownloads.forEach(({ deviceId, stream }) => { if (deviceId === peer.deviceId) stream.restartRequest() })
  }

  disposer.add(
    hub.onMessage('file/chunk', handleChunk),
    hub.onMessage('file/error', ({ peer, body }) => {
      activeDownloads.get(getKey(peer.deviceId, body.fileId))?.stream.handleError(body)
    }),
    hub.onPeerConnected(restartRequests),
    hub.onTransportChange(restartRequests)
  )

  return {
    /**
     * Waits as long as it takes for the peer and for the file to be complete. `onProgress({ receivedBytes,
     * totalBytes })` follows each write; `totalBytes` grows with the source. Rejects with `link/cancelled`,
     * `file/unavailable`, `file/source-failed` (`params.sourceCode`), `file/hash-mismatch` or a local storage error.
     *
     * @param {{ deviceId: string, fileId: string, path: string, signal?: AbortSignal, onProgress?: Function }} options
     * @returns {Promise<{ sizeBytes: number, sha256: string }>}
     */
    receiveFile (options) {
      const key = getKey(options.deviceId, options.fileId)
      const run = runDownload(options, lastRunsByKey.get(key)).finally(() => {
        if (lastRunsByKey.get(key) === run) lastRunsByKey.delete(key)
      })
      lastRunsByKey.set(key, run)
      return run
    },

    /**
     * Resolves to the SHA-256 of a peer's complete file without downloading it, or to null if its length is not
     * `sizeBytes`. It waits and rejects as `receiveFile` does, and must not overlap a download of the same file.
     */
    receiveHash: ({ sizeBytes, ...options }) => useChunkStream({ ...options, offset: sizeBytes }, async (stream) => {
      const block = await stream.readBlock()
      return block.sizeBytes === sizeBytes ? block.sha256 ?? null : null
    }),

    dispose () {
      isDisposed = true
      disposer.dispose()
      activeDownloads.forEach(({ cancelDownload }) => cancelDownload())
    }
  }
}
