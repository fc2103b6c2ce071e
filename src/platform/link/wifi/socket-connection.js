// A Connection over one native socket, with bounded memory in both directions.

import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { createStreamConnection } from '#core/link/transport/stream-framing.js'
import { FLUSH_TIMEOUT_MS, MAX_QUEUED_BYTES } from '#core/link/transport/tcp-service.js'
import { convertToLinkError } from '#platform/link/link-error.js'

// The number of reads that wait in the native module, so that it timestamps received bytes while JavaScript is busy.
// Once all have completed, the socket is no longer read and TCP slows the sender.
const CONCURRENT_READ_COUNT = 16

export function createSocketConnection ({ socketsModule, socketId, transport, clock, crypto, logger }) {
  let queuedBytes = 0
  let lastWrite = null
  let isClosed = false

  const { connection, deliverChunk, closeConnection } =
    createStreamConnection({ transport, writeChunk, closeTransport })
  const handleSocketError = (error) => closeConnection(convertToLinkError('link/connection-lost', error))

  function writeChunk (chunk) {
    queuedBytes += chunk.length
    if (queuedBytes > MAX_QUEUED_BYTES) {
      closeConnection(new AppError('link/queue-overflow', `queuedBytes ${queuedBytes} exceeds ${MAX_QUEUED_BYTES}`))
      return
    }
    lastWrite = socketsModule.writeSocket(socketId, crypto.encodeBase64(chunk))
      .then(() => { queuedBytes -= chunk.length }, handleSocketError)
  }

  async function closeTransport (error) {
    isClosed = true
    if (!error) await Promise.race([lastWrite, waitForDelay(clock, FLUSH_TIMEOUT_MS)])
    socketsModule.closeSocket(socketId)
  }

  async function readChunks () {
    const startRead = () => socketsModule.readSocket(socketId).catch((error) => ({ error }))
    const reads = Array.from({ length: CONCURRENT_READ_COUNT }, startRead)
    while (true) {
      const result = await reads.shift()
      if (isClosed || !result) return closeConnection()
      if (result.error) return handleSocketError(result.error)
      reads.push(startRead())
      deliverChunk(crypto.decodeBase64(result.data), result.receivedAtUs)
    }
  }

  readChunks().catch((error) => {
    logger.error(`a message listener of socket ${socketId} threw`, error)
    handleSocketError(error)
  })
  return connection
}
