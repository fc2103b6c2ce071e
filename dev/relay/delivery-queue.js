// A FIFO queue of delayed callbacks. Each runs at its `dueUs`, but never before those that were scheduled earlier.

// A shorter timeout would only add the timer's own granularity to the delay.
const TIMER_RESOLUTION_MS = 1

export function createDeliveryQueue ({ clock }) {
  const deliveries = []
  let cancelTimeout = null

  function runDueDeliveries () {
    cancelTimeout = null
    while (deliveries.length > 0 && !cancelTimeout) {
      const remainingMs = (deliveries[0].dueUs - clock.getMonotonicUs()) / 1000
      if (remainingMs < TIMER_RESOLUTION_MS) deliveries.shift().callback()
      else cancelTimeout = clock.scheduleTimeout(runDueDeliveries, remainingMs)
    }
  }

  return {
    scheduleDelivery (dueUs, callback) {
      deliveries.push({ dueUs, callback })
      if (!cancelTimeout) runDueDeliveries()
    },
    cancelDeliveries: () => cancelTimeout?.()
  }
}
