// The host's memory of its route, its group's credentials and the routes that failed. It enters or leaves a group only
// between takes, because that changes every device's network.

import { chooseRoute, isSameRoute } from './choose-route.js'

const convertToRigDevice = ({ deviceId, network }) => ({ deviceId, ...network })

function findFailure (route, { hostStatus, memberStatuses, connectedCount }) {
  if (!route || !hostStatus.network.isWifiOn) return null
  // No route is more direct than the host's own group, so a member that cannot connect there has a fault of its own.
  const isRouteAtFault = (stage) => stage && (stage !== 'connect' || route.ownerId !== hostStatus.deviceId)
  const failedStatus = [hostStatus, ...memberStatuses]
    .find((status) => isSameRoute(status.route, route) && status.network.isWifiOn && isRouteAtFault(status.failedStage))
  return failedStatus ? { route, stage: failedStatus.failedStage, connectedCount } : null
}

/** A status is the body of `route/status` with its `deviceId`. */
export function createRoutePlanner () {
  let route = null
  let group = null
  // Devices report a group's addresses for a while after the route has left it.
  let latestGroup = null
  let failures = []

  function reviseRoute (rig) {
    const newFailure = !failures.some((failure) => isSameRoute(failure.route, route)) && findFailure(route, rig)
    const nextFailures = newFailure ? [...failures, newFailure] : failures
    const [host, ...members] = [rig.hostStatus, ...rig.memberStatuses].map(convertToRigDevice)
    latestGroup = group ?? latestGroup
    const nextRoute = chooseRoute({ host, members, currentRoute: route, group: latestGroup, failures: nextFailures })
    if (rig.isRolling && route && (!nextRoute || [route.kind, nextRoute.kind].includes('group'))) return
    if (!isSameRoute(nextRoute, route)) group = null
    route = nextRoute
    failures = nextFailures
  }

  return {
    /** `rig` is `{ hostStatus, memberStatuses, connectedCount, isRolling }`. */
    updatePlan (rig) {
      const { hostStatus, memberStatuses } = rig
      // A host that restarted continues on the network that its members are still in.
      if (!route) ({ route, group } = memberStatuses.find((status) => status.route) ?? { route, group })
      if (memberStatuses.length > 0) reviseRoute(rig)

      const ownerStatus = [hostStatus, ...memberStatuses].find(({ deviceId }) => deviceId === route?.ownerId)
      const isGroupActive = Boolean(ownerStatus?.isGroupActive) && isSameRoute(ownerStatus.route, route)
      if (isGroupActive) group = ownerStatus.group
      return { route, group, isGroupActive }
    },

    clearFailures () { failures = [] }
  }
}
