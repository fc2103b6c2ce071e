// Sends one request at a time for each peer and take, so answers never overtake each other. A request stays pending,
// across drops, until one that was sent after the last `enqueueRequest` has succeeded.

import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

import { getPeerTakeKey, selectTransport, selectTransports } from './transfers-slice.js'

/** @param {(request: { deviceId: string, takeId: string }, signal: AbortSignal) => Promise} options.sendRequest */
export function createTakeRequestQueue ({ store, clock, logger, sendRequest }) {
  const requestsByKey = new Map()
  const scheduler = createJobScheduler({
    clock,
    logger,
    listJobs: () => [...requestsByKey.values()].filter(({ deviceId }) => selectTransport(store.getState(), deviceId)),
    async runJob (request, signal) {
      await sendRequest(request, signal)
      if (requestsByKey.get(request.key) === request) requestsByKey.delete(request.key)
    }
  })
  const unsubscribe = subscribeToSelector(store, selectTransports, scheduler.requestUpdate)

  return {
    enqueueRequest (deviceId, takeId) {
      const key = getPeerTakeKey(deviceId, takeId)
      // Moved to the end, so that a take that keeps changing cannot starve the others.
      requestsByKey.delete(key)
      requestsByKey.set(key, { key, queueId: deviceId, deviceId, takeId })
      scheduler.requestUpdate()
    },
    dispose () {
      unsubscribe()
      scheduler.dispose()
    }
  }
}
