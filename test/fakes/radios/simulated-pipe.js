// One direction of a radio link: ordered and lossless, at a rate and a delay. It stalls while the peer is unreachable.

const RETRANSMIT_DELAY_MS = 200

/** `settings` holds `bytesPerSecond` and `roundTripMs`, and may change at any time. */
export function createSimulatedPipe ({ time, settings, isReachable }) {
  const arrivals = []
  let busyUntilUs = 0
  let lastArrivalUs = 0
  let isClosed = false

  const scheduleAt = (dueUs, callback) => time.scheduleTimeout(callback, (dueUs - time.getTrueUs() - 0.5) / 1000)

  function deliverArrivals () {
    if (isClosed) return
    if (isReachable()) for (const onArrival of arrivals.splice(0)) onArrival()
    else time.scheduleTimeout(deliverArrivals, RETRANSMIT_DELAY_MS)
  }

  return {
    /** Resolves when the sender has transmitted the bytes. */
    transmitBytes (byteCount, onArrival) {
      busyUntilUs = Math.max(busyUntilUs, time.getTrueUs()) + Math.ceil(byteCount / settings.bytesPerSecond * 1e6)
      lastArrivalUs = Math.max(lastArrivalUs, busyUntilUs + Math.ceil(settings.roundTripMs * 500))
      scheduleAt(lastArrivalUs, () => { if (arrivals.push(onArrival) === 1) deliverArrivals() })
      return new Promise((resolve) => scheduleAt(busyUntilUs, resolve))
    },
    closePipe () { isClosed = true }
  }
}
