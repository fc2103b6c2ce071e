// Which Wi-Fi path a rig uses. A route that works is kept, each other one is tried at most once, and after that the rig
// stays on the one that reached most devices, so one faulty phone cannot keep changing everyone's network.

import { findReachableAddress, partitionAddresses } from './subnet.js'

/**
 * @typedef {{ kind: 'shared-network' | 'peer-to-peer' }
 *   | { kind: 'group', ownerId: string, mode: 'direct-5' | 'direct-2.4' | 'hotspot' }} Route
 * @typedef {import('#core/foundation/services/link.js').NetworkInfo & { deviceId: string }} RigDevice
 * @typedef {{ route: Route, stage: 'create' | 'join' | 'connect', connectedCount: number }} RouteFailure
 *   `connectedCount` is the number of members that had Wi-Fi when the route failed for another.
 */

export const isSameRoute = (left, right) => ['kind', 'ownerId', 'mode'].every((key) => left?.[key] === right?.[key])

function listRoutes ({ host, members, group }) {
  const enabledMembers = members.filter(({ isWifiOn }) => isWifiOn)
  const enabledDevices = [host, ...enabledMembers]
  const remoteAddresses = partitionAddresses(host.addresses, group).otherAddresses
  const isOnHostNetwork = ({ addresses }) => findReachableAddress({ localAddresses: addresses, remoteAddresses })
  const owners = enabledDevices.filter(({ canCreateGroup }) => canCreateGroup)
  const canUse5Ghz = [host, ...members].every(({ is5GhzSupported }) => is5GhzSupported)
  const listGroups = (modes) =>
    owners.flatMap(({ deviceId: ownerId }) => modes.map((mode) => ({ kind: 'group', ownerId, mode })))

  return [
    ...remoteAddresses.length > 0 && enabledMembers.every(isOnHostNetwork) ? [{ kind: 'shared-network' }] : [],
    ...enabledDevices.every(({ hasPeerToPeer }) => hasPeerToPeer) ? [{ kind: 'peer-to-peer' }] : [],
    ...listGroups(canUse5Ghz ? ['direct-5', 'direct-2.4'] : ['direct-2.4']),
    ...listGroups(['hotspot'])
  ]
}

function isExcludedByFailure (route, failure) {
  if (isSameRoute(route, failure.route)) return true
  // The devices had joined, so another band of the same owner would fail in the same way.
  return failure.stage === 'connect' && route.mode?.startsWith('direct') && route.ownerId === failure.route.ownerId
}

function chooseFailedRoute (routes, failures) {
  // The route that connected most members wins. The fractions break ties: a shared network comes last, because a router
  // that isolates its clients never recovers, and a group that could not be created comes before it.
  const getScore = ({ route, stage, connectedCount }) =>
    connectedCount - (route.kind === 'shared-network' ? 0.5 : 0) - (stage === 'create' ? 0.25 : 0)
  const candidates = failures.filter((failure) => routes.some((route) => isSameRoute(route, failure.route)))
  const bestScore = Math.max(...candidates.map(getScore))
  return candidates.find((failure) => getScore(failure) === bestScore)?.route ?? routes[0] ?? null
}

/**
 * @param {object} rig
 * @param {RigDevice} rig.host
 * @param {RigDevice[]} rig.members In order of preference as the group's owner.
 * @param {Route | null} rig.currentRoute
 * @param {{ ownerAddress: string } | null} rig.group The latest group, which is not a shared network.
 * @param {RouteFailure[]} rig.failures
 * @returns {Route | null} Null when the devices have no Wi-Fi path in common.
 */
export function chooseRoute ({ host, members, currentRoute, group, failures }) {
  const routes = listRoutes({ host, members, group })
  const untriedRoutes = routes.filter((route) => !failures.some((failure) => isExcludedByFailure(route, failure)))
  if (untriedRoutes.some((route) => isSameRoute(route, currentRoute))) return currentRoute
  return untriedRoutes[0] ?? chooseFailedRoute(routes, failures)
}
