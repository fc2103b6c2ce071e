// Opens and authenticates a member's TCP connection to its host, again and again while the hub has none in use.
// Only members dial, so two devices never cross connections.

import { connectWithTimeout } from '#core/link/transport/connection.js'

import { createRouteGoal } from './route-goal.js'
import { findReachableAddress, partitionAddresses } from './subnet.js'

// A first peer-to-peer connection takes up to 20 s.
const CONNECT_TIMEOUT_MS = 25_000
// How long attempts may fail before `route/connect-failed` is reported.
const TOLERATED_DURATION_MS = 20_000

/** Returns where the host listens on the plan's route, or null when this device has no path to it. */
export function findHostEndpoint ({ plan: { route, group, network, port }, hostDeviceId, localNetwork, isInGroup }) {
  if (!route || (route.kind === 'group' && !isInGroup)) return null
  if (route.kind === 'peer-to-peer') return localNetwork.hasPeerToPeer ? { serviceName: hostDeviceId } : null
  const { groupAddresses, otherAddresses } = partitionAddresses(network.addresses, group)
  const remoteAddresses = route.kind === 'group' ? groupAddresses : otherAddresses
  const ipAddress = findReachableAddress({ localAddresses: localNetwork.addresses, remoteAddresses })
  return ipAddress && port ? { ipAddress, port } : null
}

export function createHostDialer ({ clock, logger, wifi, authenticateConnection, hostDeviceId, onFailure }) {
  const goal = createRouteGoal({ clock, logger, maxRetryDelayMs: 4000, onFailure })

  async function connectHost (endpoint, signal) {
    const connect = (connectSignal) => wifi.connect({ endpoint, signal: connectSignal })
    const connection = await connectWithTimeout({ clock, timeoutMs: CONNECT_TIMEOUT_MS, signal, connect })
    await authenticateConnection({ connection, isInitiator: true, deviceId: hostDeviceId })
    await new Promise((resolve) => connection.onClose(resolve))
  }

  return {
    /** A null `endpoint` stops dialing. A new `restartKey` starts afresh. Returns a problem code or null. */
    dialEndpoint (endpoint, restartKey) {
      goal.setGoal(endpoint && ['connect', endpoint, restartKey], (signal) => connectHost(endpoint, signal))
      const failure = goal.getFailure()
      if (failure?.code === 'link/local-network-denied') return 'route/local-network-denied'
      return failure?.durationMs > TOLERATED_DURATION_MS ? 'route/connect-failed' : null
    },
    dispose: () => goal.setGoal(null)
  }
}
