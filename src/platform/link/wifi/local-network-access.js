// Finds out whether iOS denies Local Network to a listener. A denied listener can be ready and accept connections by
// address, while nobody finds it by name.

import { scheduleInterval } from '#core/foundation/common/timers.js'
import { SERVICE_TYPE } from '#core/link/transport/tcp-service.js'

const PROBE_TIMEOUT_MS = 1000
const PROBE_INTERVAL_MS = 3000

/** Calls `onChange(isDenied, wasDenied)` with the first result and each change. Returns the unsubscribe function. */
export function subscribeLocalNetworkAccess ({
  localNetworkModule, clock, logger, includesPeerToPeer, hasConnections, onChange
}) {
  let isSubscribed = true
  let isDenied = null

  function handleResult (nextIsDenied) {
    const wasDenied = isDenied
    isDenied = nextIsDenied
    if (isSubscribed && isDenied !== wasDenied) onChange(isDenied, wasDenied)
  }

  function probeAccess () {
    // A Bonjour browser lowers the throughput of open connections, so allowed access is not probed while there are any.
    if (isDenied === false && hasConnections()) return
    localNetworkModule.isAccessDenied(SERVICE_TYPE, includesPeerToPeer, PROBE_TIMEOUT_MS)
      .then(handleResult, (error) => logger.warn('the Local Network probe failed', error))
  }

  const cancelProbes = scheduleInterval(clock, probeAccess, PROBE_INTERVAL_MS)
  probeAccess()

  return () => {
    isSubscribed = false
    cancelProbes()
  }
}
