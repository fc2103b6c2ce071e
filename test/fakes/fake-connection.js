// Both ends of one in-memory Connection. Messages and the close event stay in order, whatever their delays.

import { createConnection } from '#core/link/transport/connection.js'

/**
 * @param {object} options
 * @param {(sourceIndex: 0 | 1, bytes: Uint8Array | null) => number | null} options.getTransitUs Time from now until the
 *   message, or the close event for null `bytes`, reaches the other end. Null loses it.
 * @param {() => boolean} options.isReachable Whatever arrives while this is false is lost.
 */
export function createFakeConnectionPair ({ time, clocks, transport, getTransitUs, isReachable }) {
  const ends = clocks.map(createEnd)
  let isDroppingTraffic = false

  function createEnd (clock, index) {
    let isClosed = false
    let lastArrivalUs = 0

    const { connection, deliverMessage, closeConnection } = createConnection({
      transport,
      writeMessage: transmitEvent,
      closeTransport () {
        transmitEvent(null)
        isClosed = true
      }
    })

    function transmitEvent (bytes) {
      const transitUs = isClosed ? null : getTransitUs(index, bytes)
      if (transitUs === null) return
      lastArrivalUs = Math.max(lastArrivalUs, time.getTrueUs() + Math.ceil(transitUs))
      // Virtual time rounds a delay up, so half a microsecond less gives exactly `lastArrivalUs`.
      time.scheduleTimeout(() => ends[1 - index].receiveEvent(bytes), (lastArrivalUs - time.getTrueUs() - 0.5) / 1000)
    }

    return {
      connection,
      isClosed: () => isClosed,
      closeWithError (error) { if (!isClosed) closeConnection(error) },
      closeSilently () { isClosed = true },
      dropAllTraffic () { isDroppingTraffic = true },
      receiveEvent (bytes) {
        if (isClosed || isDroppingTraffic || !isReachable()) return
        if (bytes) deliverMessage(bytes, clock.getMonotonicUs())
        else closeConnection()
      }
    }
  }

  return ends
}
