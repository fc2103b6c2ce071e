// Sends one request at a time to each peer, so answers never overtake each other. A request stays pending, across
// drops, until one that was sent after the last `enqueueRequest` has succeeded.

import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

import { selectTransport, selectTransports } from './transfers-slice.js'

/**
 * @param {(deviceId: string, signal: AbortSignal) => Promise} options.sendRequest
 * @param {(deviceId: string, error: unknown) => void} [options.onFailure]
 * @param {(state: object, deviceId: string) => unknown} [options.selectIsReachable] Depends only on the transport.
 */
export function createPeerRequestQueue ({
  store, clock, logger, sendRequest, onFailure, selectIsReachable = selectTransport
}) {
  const requestsByDeviceId = new Map()
  const scheduler = createJobScheduler({
    clock,
    logger,
    listJobs: () => [...requestsByDeviceId.values()].filter(({ key }) => selectIsReachable(store.getState(), key)),
    async runJob (request, signal) {
      await sendRequest(request.key, signal)
      if (requestsByDeviceId.get(request.key) === request) requestsByDeviceId.delete(request.key)
    },
    onFailure: ({ key }, error) => onFailure?.(key, error)
  })
  const unsubscribe = subscribeToSelector(store, selectTransports, scheduler.retryJobs)

  return {
    enqueueRequest (deviceId) {
      requestsByDeviceId.set(deviceId, { key: deviceId, queueId: deviceId })
      scheduler.requestUpdate()
    },
    dispose () {
      unsubscribe()
      scheduler.dispose()
    }
  }
}
