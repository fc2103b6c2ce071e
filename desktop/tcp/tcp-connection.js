// A Connection over a connected Node socket, with a bounded write queue.

import { AppError } from '#core/foundation/common/app-error.js'
import { createStreamConnection } from '#core/link/transport/stream-framing.js'
import { FLUSH_TIMEOUT_MS, MAX_QUEUED_BYTES } from '#core/link/transport/tcp-service.js'

export function createTcpConnection ({ socket, clock, transport }) {
  const { connection, deliverChunk, closeConnection } = createStreamConnection({
    transport,
    writeChunk (chunk) {
      if (socket.writableLength + chunk.length <= MAX_QUEUED_BYTES) socket.write(chunk)
      else closeConnection(new AppError('link/queue-overflow', `write queue exceeds ${MAX_QUEUED_BYTES} bytes`))
    },
    closeTransport (error) {
      if (error || socket.destroyed) return socket.destroy()
      socket.once('close', clock.scheduleTimeout(() => socket.destroy(), FLUSH_TIMEOUT_MS))
      socket.end()
    }
  })

  socket.setNoDelay(true)
  socket.on('data', (chunk) => {
    deliverChunk(new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.length), clock.getMonotonicUs())
  })
  socket.on('error', (cause) => closeConnection(new AppError('link/connection-lost', cause.message, { cause })))
  socket.on('end', () => closeConnection())
  socket.on('close', () => closeConnection())
  return connection
}
