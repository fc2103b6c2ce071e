// What carries a simulated socket's bytes after the radio's delay: memory, or a real loopback TCP connection.
// `openStream(receivers)` takes each end's `receiveChunk` and resolves with each end's `sendChunk`. A null chunk ends
// that direction.

import { EventEmitter, once } from 'node:events'
import { connect, createServer } from 'node:net'

const LOOPBACK_ADDRESS = '127.0.0.1'
const SOCKET_OPTIONS = { allowHalfOpen: true, noDelay: true }

export const MEMORY_STREAMS = { openStream: async (receivers) => receivers.toReversed() }

async function openSimulatedSocketPair () {
  const server = createServer(SOCKET_OPTIONS).listen(0, LOOPBACK_ADDRESS)
  await once(server, 'listening')
  const socket = connect({ ...SOCKET_OPTIONS, host: LOOPBACK_ADDRESS, port: server.address().port })
  const [[acceptedSocket]] = await Promise.all([once(server, 'connection'), once(socket, 'connect')])
  server.close()
  return [socket, acceptedSocket]
}

/** Virtual time stands still until the other end has received each chunk. */
export function createLoopbackStreams ({ time }) {
  const openSockets = new Set()
  let totalByteCount = 0

  function createSender (socket, remoteSocket, receiveChunk) {
    const progress = new EventEmitter()
    // The end of the stream counts as one byte, as it does in TCP's sequence numbers.
    let pendingByteCount = 0

    function handleChunk (chunk) {
      totalByteCount += chunk?.length ?? 0
      pendingByteCount -= chunk?.length ?? 1
      receiveChunk(chunk)
      if (pendingByteCount === 0) progress.emit('idle')
    }

    remoteSocket.on('data', handleChunk).on('end', () => handleChunk(null)).on('close', () => progress.emit('idle'))
    return function sendChunk (chunk) {
      if (!socket.writable) return
      if (pendingByteCount === 0) time.pauseDuringIo(once(progress, 'idle'))
      pendingByteCount += chunk?.length ?? 1
      if (chunk) socket.write(chunk)
      else socket.end()
    }
  }

  return {
    async openStream (receivers) {
      const sockets = await time.pauseDuringIo(openSimulatedSocketPair())
      for (const socket of sockets) openSockets.add(socket.on('close', () => openSockets.delete(socket)))
      return sockets.map((socket, index) => createSender(socket, sockets[1 - index], receivers[1 - index]))
    },
    getByteCount: () => totalByteCount,
    closeStreams () { for (const socket of openSockets) socket.destroy() }
  }
}
