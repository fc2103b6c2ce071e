// The two ends of a TCP connection over simulated Wi-Fi. A socket whose network has gone stalls, with no close event.

import { createSimulatedPipe } from './simulated-pipe.js'

const MAX_READ_BYTES = 64 * 1024

function createReceiver (app) {
  const chunks = []
  const pendingReads = []
  let isEnded = false

  function completeReads () {
    while (pendingReads.length > 0 && chunks.length > 0) {
      pendingReads.shift()({ data: chunks.shift().toString('base64'), receivedAtUs: app.clock.getMonotonicUs() })
    }
    if (isEnded) for (const resolve of pendingReads.splice(0)) resolve(null)
  }

  return {
    /** A null `chunk` ends the stream. */
    receiveChunk (chunk) {
      if (chunk) chunks.push(chunk)
      else isEnded = true
      completeReads()
    },
    read: () => new Promise((resolve) => {
      pendingReads.push(resolve)
      completeReads()
    })
  }
}

function createSocket ({ medium, isReachable, receiver, sendChunk }) {
  const pipe = createSimulatedPipe({ time: medium.time, settings: medium.wifi, isReachable })

  return {
    read: receiver.read,
    async write (bytes) {
      const transmissions = []
      for (let offset = 0; offset < bytes.length; offset += MAX_READ_BYTES) {
        const chunk = bytes.subarray(offset, offset + MAX_READ_BYTES)
        transmissions.push(pipe.transmitBytes(chunk.length, () => sendChunk(chunk)))
      }
      await Promise.all(transmissions)
    },
    close () {
      receiver.receiveChunk(null)
      if (isReachable()) pipe.transmitBytes(0, () => sendChunk(null))
      else pipe.closePipe()
    }
  }
}

/** Resolves with a socket for each of the two `apps`. */
export async function openSocketPair ({ medium, apps, isReachable }) {
  const receivers = apps.map(createReceiver)
  const senders = await medium.streams.openStream(receivers.map(({ receiveChunk }) => receiveChunk))
  return receivers.map((receiver, index) => createSocket({ medium, isReachable, receiver, sendChunk: senders[index] }))
}
