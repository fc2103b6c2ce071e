// Keeps this device in the plan's Wi-Fi group, as its owner or as a client, and out of any earlier one. A group that is
// created again keeps its credentials, so its clients can return without new ones.

import { waitForDelay } from '#core/foundation/common/timers.js'

import { isSameRoute } from './choose-route.js'
import { createGroupCredentials } from './group-credentials.js'
import { createRouteGoal } from './route-goal.js'
import { isOnLink } from './subnet.js'

// The timeout for an IP address after a join. iOS reports the join before association and DHCP, which take 8 to 14 s.
const ADDRESS_TIMEOUT_MS = 18_000
const TOLERATED_FAILURE_COUNT = 1
const DENIED_CODE = 'link/join-denied'

export function createGroupConnection ({ clock, crypto, logger, wifi, localDeviceId, onChange }) {
  const goal = createRouteGoal({
    clock, logger, maxRetryDelayMs: 30_000, finalErrorCode: DENIED_CODE, onFailure: onChange
  })
  let currentRoute = null
  let ownedGroup = null
  // Every Wi-Fi Direct group has the same subnet, so an address from before this device's own join is only `assumed`.
  let addressOrigin = 'assumed'

  async function createGroup ({ route, group }, signal) {
    const { ssid, passphrase } = ownedGroup ?? group ?? createGroupCredentials(crypto)
    logger.addSecrets(ssid, passphrase)
    const createdGroup = await wifi.createGroup({ mode: route.mode, ssid, passphrase, signal })
    // The system chooses a hotspot's credentials.
    logger.addSecrets(createdGroup.ssid, createdGroup.passphrase)
    if (signal.aborted) return
    ownedGroup = createdGroup
    onChange()
  }

  async function joinGroup ({ route, group: { ssid, passphrase }, isRolling }, signal) {
    logger.addSecrets(ssid, passphrase)
    await wifi.joinGroup({ ssid, passphrase, isRecording: isRolling, signal }).finally(() => {
      if (isSameRoute(route, currentRoute)) addressOrigin = 'joined'
    })
    onChange()
    await waitForDelay(clock, ADDRESS_TIMEOUT_MS)
  }

  function changeRoute (route) {
    if (isSameRoute(route, currentRoute)) return
    goal.setGoal(null)
    // A group can outlive the app, so the first route also ends one that it has no use for.
    if (currentRoute ? currentRoute.kind === 'group' : route.kind !== 'group') {
      wifi.leaveGroup()
      ownedGroup = null
      addressOrigin = 'stale'
    }
    currentRoute = route
  }

  function applyAsOwner (options) {
    const { network, retryCount } = options
    const isInGroup = network.addresses.some(({ ipAddress }) => ipAddress === ownedGroup?.ownerAddress)
    goal.setGoal(isInGroup ? null : ['create', network.isWifiOn, retryCount], (signal) => createGroup(options, signal))
    const hasFailed = goal.getFailure()?.count > TOLERATED_FAILURE_COUNT
    return { isInGroup, ownedGroup, ...hasFailed && { failedStage: 'create', problemCode: 'route/group-failed' } }
  }

  function applyAsClient (options) {
    const { network, retryCount, group, isGroupActive } = options
    const isInGroup = group !== null && addressOrigin !== 'stale' && isOnLink(network.addresses, group.ownerAddress)
    // A join under way outlasts a short drop of the host, because starting again would repeat its prompt.
    const isJoining = group !== null && !isInGroup && (isGroupActive || goal.isAttempting())
    const key = isJoining ? ['join', group.ssid, network.isWifiOn, retryCount] : null
    goal.setGoal(key, (signal) => joinGroup(options, signal))
    const failure = goal.getFailure()
    if (failure?.code === DENIED_CODE) return { problemCode: 'route/join-failed' }
    if (failure?.count > TOLERATED_FAILURE_COUNT) return { failedStage: 'join', problemCode: 'route/join-failed' }
    return { isInGroup, ...isJoining && { problemCode: 'route/joining' } }
  }

  return {
    /** Returns `{ isInGroup, ownedGroup, failedStage, problemCode }`. */
    applyPlan ({ route, group, isGroupActive }, conditions) {
      changeRoute(route)
      const applyRoute = route?.ownerId === localDeviceId ? applyAsOwner : applyAsClient
      const state = route?.kind === 'group' && applyRoute({ route, group, isGroupActive, ...conditions })
      return { isInGroup: false, ownedGroup: null, failedStage: null, problemCode: null, ...state }
    },

    /** The host does not answer, so an assumed address may be in another group. */
    invalidateAssumedAddress () { if (addressOrigin === 'assumed') addressOrigin = 'stale' },
    dispose: () => changeRoute(null)
  }
}
