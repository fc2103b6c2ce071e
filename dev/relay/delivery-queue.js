// Runs deliveries in the order of scheduling, each no earlier than its due time on `performance.now()`.

// A shorter timeout would only add the timer's own granularity to the delay.
const TIMER_RESOLUTION_MS = 1

export function createDeliveryQueue () {
  const deliveries = []
  let timer = null

  function runDueDeliveries () {
    while (deliveries[0]?.dueMs - performance.now() < TIMER_RESOLUTION_MS) deliveries.shift().deliver()
    timer = deliveries.length > 0 ? setTimeout(runDueDeliveries, deliveries[0].dueMs - performance.now()) : null
  }

  return {
    scheduleDelivery (dueMs, deliver) {
      deliveries.push({ dueMs, deliver })
      if (!timer) runDueDeliveries()
    },
    clear () {
      clearTimeout(timer)
      deliveries.length = 0
    }
  }
}
