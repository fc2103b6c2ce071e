// Answers one peer's requests for one file. It has no timers: for each request it reads the file's size again and sends
// up to `limitOffset`. It always sends at least one chunk, from whose offset the receiver detects lost chunks.

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { createBlockReader } from './block-reader.js'
import { createFileHasher } from './file-hasher.js'

export function createOutgoingFile ({ hub, clock, crypto, mediaStore, deviceId, fileId, resolveSource }) {
  let hasher = null
  let reader = null
  let requestId = null
  let pendingRequest = null
  let offset = 0
  // idle → serving → idle, until closed.
  let phase = 'idle'

  async function inspectSource (peer) {
    const source = await resolveSource({ peer, fileId })
    if (!source) throw new AppError('file/unavailable', `fileId ${JSON.stringify(fileId)} is refused to ${deviceId}`)
    // `isComplete` is read before the size, so that the size of a complete file is final.
    const isComplete = await source.isComplete()
    const sizeBytes = await mediaStore.getSizeBytes(source.path)
    if (isComplete && sizeBytes === null) throw new AppError('storage/not-found', `path ${source.path} does not exist`)
    return { ...source, isComplete, sizeBytes: sizeBytes ?? 0 }
  }

  function sendChunk (payload, { isComplete, sizeBytes }) {
    const body = { fileId, requestId, offset, sizeBytes }
    offset += payload.length
    if (isComplete && offset >= sizeBytes) body.sha256 = hasher.getSha256()
    hub.sendMessage(deviceId, 'file/chunk', body, payload)
  }

  async function serveRequest ({ peer, body: request }) {
    if (request.requestId !== requestId) {
      ({ requestId, offset } = request)
      if (!hasher || offset === 0) {
        hasher = createFileHasher({ clock, crypto, mediaStore })
        reader = createBlockReader(mediaStore)
      }
    }
    const isSuperseded = () =>
      phase === 'closed' || (pendingRequest !== null && pendingRequest.body.requestId !== requestId)
    const source = await inspectSource(peer)
    const { path, sizeBytes, onProgress } = source
    onProgress?.(request.offset)
    const endOffset = Math.min(sizeBytes, request.limitOffset)
    await hasher.hashStoredBytes({ path, endOffset: Math.min(offset, sizeBytes), isCancelled: isSuperseded })

    while (!isSuperseded()) {
      const bytes = await reader.readBlock(source, offset)
      if (bytes.length > 0) hasher.hashBlock(offset, bytes)
      const chunkBytes = await hub.waitForFileCapacity(deviceId)
      if (chunkBytes === 0 || isSuperseded()) return
      sendChunk(bytes.subarray(0, clampValue(endOffset - offset, 0, chunkBytes)), source)
      if (offset >= endOffset || pendingRequest) return
    }
  }

  return {
    /** Rejects only for a defect; an expected failure goes to the receiver as `file/error`. */
    async handleRequest (event) {
      pendingRequest = event
      if (phase !== 'idle') return
      phase = 'serving'
      try {
        while (pendingRequest) {
          const request = pendingRequest
          pendingRequest = null
          await serveRequest(request)
        }
      } catch (error) {
        hub.sendMessage(deviceId, 'file/error', { fileId, requestId, code: serializeError(error).code })
        if (!(error instanceof AppError)) throw error
      } finally {
        if (phase === 'serving') phase = 'idle'
      }
    },

    close () {
      phase = 'closed'
      pendingRequest = null
    }
  }
}
