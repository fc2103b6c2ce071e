// The reading half of a native socket, after TcpSocket.swift and TcpSocket.kt.

import { MAX_MESSAGE_BYTES } from '#core/link/transport/connection.js'

const HEADER_BYTES = 4

function measureFrameBytes (bytes) {
  const messageBytes = bytes.length < HEADER_BYTES ? 0 : bytes.readUInt32BE()
  return HEADER_BYTES + (messageBytes > MAX_MESSAGE_BYTES ? 0 : messageBytes)
}

/** `measureReadBytes(bufferedBytes)` returns how many bytes the next read waits for. */
export function createSocketReceiver ({ clock, measureReadBytes = measureFrameBytes }) {
  const pendingReads = []
  let bufferedBytes = Buffer.alloc(0)
  let isEnded = false

  function completeReads () {
    while (pendingReads.length > 0 && bufferedBytes.length >= measureReadBytes(bufferedBytes)) {
      const byteCount = measureReadBytes(bufferedBytes)
      pendingReads.shift()({
        data: bufferedBytes.toString('base64', 0, byteCount), receivedAtUs: clock.getMonotonicUs()
      })
      bufferedBytes = bufferedBytes.subarray(byteCount)
    }
    if (isEnded) for (const resolve of pendingReads.splice(0)) resolve(null)
  }

  return {
    /** A null `chunk` ends the stream. */
    receiveChunk (chunk) {
      if (chunk) bufferedBytes = bufferedBytes.length > 0 ? Buffer.concat([bufferedBytes, chunk]) : chunk
      else isEnded = true
      completeReads()
    },
    read: () => new Promise((resolve) => {
      pendingReads.push(resolve)
      completeReads()
    })
  }
}
