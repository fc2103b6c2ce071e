// The host's memory of its route, its group's credentials and the routes that failed. The route changes only between
// takes, because a change interrupts every member's Wi-Fi.

import { chooseRoute, isSameRoute } from './choose-route.js'

const convertToRigDevice = ({ deviceId, network }) => ({ deviceId, ...network })

/** A status is the body of `route/status` with its `deviceId`. */
export function createRoutePlanner () {
  let route = null
  let group = null
  let failures = []

  function recordFailure ({ hostStatus, memberStatuses, connectedCount }) {
    if (!hostStatus.network.isWifiOn || failures.some((failure) => isSameRoute(failure.route, route))) return
    // No route is more direct than the host's own group, so a member that cannot connect there has a fault of its own.
    const isRouteAtFault = ({ failedStage }) => failedStage && (failedStage !== 'connect' || route.ownerId !== hostStatus.deviceId)
    const failedStatus = [hostStatus, ...memberStatuses]
      .find((status) => isSameRoute(status.route, route) && status.network.isWifiOn && isRouteAtFault(status))
    if (failedStatus) failures.push({ route, stage: failedStatus.failedStage, connectedCount })
  }

  function reviseRoute (rig) {
    if (route) recordFailure(rig)
    const [host, ...members] = [rig.hostStatus, ...rig.memberStatuses].map(convertToRigDevice)
    const nextRoute = chooseRoute({ host, members, currentRoute: route, group, failures })
    if (!isSameRoute(nextRoute, route)) group = null
    route = nextRoute
  }

  return {
    /** `connectedCount` is the number of members on Wi-Fi. Returns `{ route, group, isGroupActive }`. */
    updatePlan ({ hostStatus, memberStatuses, connectedCount, isRolling }) {
      // A host that restarted continues on the network that its members are still in.
      if (!route) ({ route, group } = memberStatuses.find((status) => status.route) ?? { route, group })
      if (memberStatuses.length > 0 && !(route && isRolling)) reviseRoute({ hostStatus, memberStatuses, connectedCount })

      const ownerStatus = [hostStatus, ...memberStatuses].find(({ deviceId }) => deviceId === route?.ownerId)
      const isGroupActive = Boolean(ownerStatus?.isGroupActive) && isSameRoute(ownerStatus.route, route)
      if (isGroupActive) group = ownerStatus.group
      return { route, group, isGroupActive }
    },

    clearFailures () { failures = [] }
  }
}
