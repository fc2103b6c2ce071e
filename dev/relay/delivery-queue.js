// Runs deliveries in the order of scheduling, each at its due time or after the one before it.

// A shorter timeout would only add the timer's own granularity to the delay.
const TIMER_RESOLUTION_MS = 1

export function createDeliveryQueue ({ clock }) {
  const deliveries = []
  let cancelTimeout = null

  function runDueDeliveries () {
    cancelTimeout = null
    while (deliveries.length > 0 && !cancelTimeout) {
      const remainingMs = (deliveries[0].dueUs - clock.getMonotonicUs()) / 1000
      if (remainingMs < TIMER_RESOLUTION_MS) deliveries.shift().deliver()
      else cancelTimeout = clock.scheduleTimeout(runDueDeliveries, remainingMs)
    }
  }

  return {
    scheduleDelivery (dueUs, deliver) {
      deliveries.push({ dueUs, deliver })
      if (!cancelTimeout) runDueDeliveries()
    },
    cancelDeliveries: () => cancelTimeout?.()
  }
}
