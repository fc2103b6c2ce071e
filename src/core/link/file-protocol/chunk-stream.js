// Requests a file from an offset and returns its bytes in order, without gaps, whatever is lost or dropped. The sender
// may run at most CREDIT_BYTES ahead of the reader, so a slow disk slows the transfer and memory stays flat.

import { AppError } from '#core/foundation/common/app-error.js'
import { concatBytes } from '#core/foundation/common/bytes.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { canCarryMedia } from '#core/link/peer-hub/connection-selection.js'

export const CREDIT_BYTES = 4 * 1024 * 1024
// The smallest increase of `limitOffset` for which a request is sent before the next poll.
const CREDIT_STEP_BYTES = CREDIT_BYTES / 4
// The buffered size at which `readBlock` resolves, and so the usual size of one write to storage.
const BLOCK_BYTES = 360 * 1024
const POLL_INTERVAL_MS = 500
// The current request is sent again after this many chunks with an outdated `requestId`, because it may have been lost.
const STALE_CHUNK_COUNT = 8

export function openChunkStream ({ hub, clock, deviceId, fileId, offset, createRequestId }) {
  let requestId = createRequestId()
  let limitOffset = 0
  let staleChunkCount = 0
  let payloads = []
  let bufferedBytes = 0
  let lastChunk = null
  let isBlockReady = false
  let failure = null
  let resumeReader = null

  function sendRequest () {
    const peer = hub.getPeer(deviceId)
    if (!peer || !canCarryMedia(peer.transport) || lastChunk?.sha256) return
    limitOffset = offset - bufferedBytes + CREDIT_BYTES
    hub.sendMessage(deviceId, 'file/request', { fileId, requestId, offset, limitOffset })
  }

  /** Makes the sender go back to `offset`. */
  function restartRequest () {
    requestId = createRequestId()
    staleChunkCount = 0
    sendRequest()
  }

  function releaseBlock () {
    isBlockReady = true
    resumeReader?.()
  }

  function failStream (error) {
    failure ??= error
    releaseBlock()
  }

  const cancelPolling = scheduleInterval(clock, () => {
    if (bufferedBytes > 0) releaseBlock()
    sendRequest()
  }, POLL_INTERVAL_MS)

  return {
    restartRequest,
    failStream,
    hasFailed: () => failure !== null,

    /** Returns false if the chunk carried nothing new. */
    handleChunk (chunk, payload) {
      if (lastChunk?.sha256 || chunk.offset + payload.length > limitOffset) return false
      if (chunk.offset > offset) {
        if (chunk.requestId === requestId) restartRequest()
        else if (++staleChunkCount % STALE_CHUNK_COUNT === 0) sendRequest()
        return false
      }
      const newBytes = payload.subarray(offset - chunk.offset)
      if (newBytes.length === 0 && !chunk.sha256) return false
      payloads.push(newBytes)
      bufferedBytes += newBytes.length
      offset += newBytes.length
      lastChunk = chunk
      if (bufferedBytes >= BLOCK_BYTES || offset >= chunk.sizeBytes || chunk.sha256) releaseBlock()
      return true
    },

    handleError ({ requestId: failedRequestId, code }) {
      if (failedRequestId !== requestId) return
      const message = `device ${deviceId} answered fileId ${fileId} with ${JSON.stringify(code)}`
      const options = { params: { sourceCode: code } }
      failStream(new AppError(code === 'file/unavailable' ? code : 'file/source-failed', message, options))
    },

    /** Resolves to `{ bytes, sizeBytes, sha256 }`. Only the last block has `sha256`, and its `sizeBytes` is final. */
    async readBlock () {
      if (!isBlockReady) await new Promise((resolve) => { resumeReader = resolve })
      if (failure) throw failure
      const bytes = concatBytes(...payloads)
      payloads = []
      bufferedBytes = 0
      isBlockReady = false
      if (offset + CREDIT_BYTES - limitOffset >= CREDIT_STEP_BYTES) sendRequest()
      return { bytes, sizeBytes: lastChunk.sizeBytes, sha256: lastChunk.sha256 }
    },

    close () {
      cancelPolling()
      hub.sendMessage(deviceId, 'file/close', { fileId })
    }
  }
}
