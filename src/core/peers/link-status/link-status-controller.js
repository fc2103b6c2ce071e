// The state of each connection, for the connection sheet. The figures change constantly, so they are read on request
// and never stored.

import { selectHasHostLeft, selectHost, selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectWifiProblem } from '#core/peers/route/route-slice.js'

import { assessConnection } from './connection-quality.js'

const selectPeerProblem = (state, deviceId) =>
  selectHasHostLeft(state) ? state.membership.problem : state.membership.peerProblems[deviceId]

export function createLinkStatusController ({ store, hub, clockSync }) {
  function getConnectionStatus ({ deviceId, name, role, slot = null, connection }, syncErrorUs) {
    const peer = hub.getPeer(deviceId)
    const stats = peer && { ...hub.getPeerStats(deviceId), transport: peer.transport, syncErrorUs }
    const wifiProblem = selectWifiProblem(store.getState(), deviceId)
    const missingCapabilities = hub.getAgreement(deviceId)?.missingCapabilities ?? []
    const peerProblem = selectPeerProblem(store.getState(), deviceId)
    const assessment = assessConnection({ connection, stats, wifiProblem, peerProblem })
    return { deviceId, name, role, slot, stats, missingCapabilities, ...assessment }
  }

  return {
    /** The host on a camera or Remote, and every other device on a host. `stats` is null without a connection. */
    listConnections () {
      const host = selectHost(store.getState())
      if (host) return [getConnectionStatus(host, clockSync.getStatus().errorBoundUs)]
      return selectMembers(store.getState())
        .filter(({ isLocal }) => !isLocal)
        .map((member) => getConnectionStatus(member, clockSync.getClientErrorBoundUs(member.deviceId)))
    }
  }
}
