// The two ends of a TCP connection over simulated Wi-Fi. A socket whose network has gone stalls, with no close event.

import { createSimulatedPipe } from './simulated-pipe.js'
import { createSocketReceiver } from './socket-receiver.js'

const MAX_BURST_BYTES = 64 * 1024

function createSocket ({ medium, isReachable, receiver, sendChunk }) {
  const pipe = createSimulatedPipe({ time: medium.time, settings: medium.wifi, isReachable })

  return {
    read: receiver.read,
    async write (bytes) {
      const transmissions = []
      for (let offset = 0; offset < bytes.length; offset += MAX_BURST_BYTES) {
        const chunk = bytes.subarray(offset, offset + MAX_BURST_BYTES)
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
export async function openSimulatedSocketPair ({ medium, apps, isReachable }) {
  const receivers = apps.map(({ clock }) => createSocketReceiver({ clock }))
  const senders = await medium.streams.openStream(receivers.map(({ receiveChunk }) => receiveChunk))
  return receivers.map((receiver, index) => createSocket({ medium, isReachable, receiver, sendChunk: senders[index] }))
}
