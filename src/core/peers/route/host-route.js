// A Lead's or Deck's side: collects the members' statuses, plans the route, follows the plan and sends it.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { isSameJson } from '#core/foundation/common/json.js'

import { createGroupConnection } from './group-connection.js'
import { createHostListener } from './host-listener.js'
import { createRoutePlanner } from './route-planner.js'

// How long a lost member still counts in the route plan. A short disconnection, especially of the group's owner, must
// not move every device to another network.
const LOST_MEMBER_TIMEOUT_MS = 15_000

// A Remote is carried around, so a camera makes the better owner.
const compareOwnerPreference = (left, right) => (left.role === 'remote') - (right.role === 'remote')

export function createHostRoute ({
  clock, crypto, logger, wifi, hub, authenticateConnection, localDeviceId, onChange
}) {
  const disposer = createDisposer()
  const planner = createRoutePlanner()
  const groupConnection = createGroupConnection({ clock, crypto, logger, wifi, localDeviceId, onChange })
  const listener = createHostListener({ logger, wifi, authenticateConnection, localDeviceId, onChange })
  const statuses = new Map()
  let plan = { revision: 0, route: null, group: null, isGroupActive: false }

  const sendPlan = (deviceId) => hub.sendMessage(deviceId, 'route/plan', plan)
  const listStatuses = (transport) =>
    [...statuses.values()].filter(({ deviceId }) => hub.getPeer(deviceId)?.transport === transport)

  function buildPlan ({ network, retryCount, isRolling }, { isInGroup, ownedGroup, failedStage }) {
    const groupStatus = { group: ownedGroup, isGroupActive: isInGroup, failedStage }
    const { route, group, isGroupActive } = planner.updatePlan({
      hostStatus: { deviceId: localDeviceId, network, route: plan.route, ...groupStatus },
      memberStatuses: [...statuses.values()].sort(compareOwnerPreference),
      connectedCount: listStatuses('wifi').length,
      isRolling: isRolling()
    })
    const port = listener.applyRoute(route)
    const isLocalNetworkDenied = listener.getProblemCode() === 'route/local-network-denied'
    return { revision: plan.revision, route, group, isGroupActive, network, port, retryCount, isLocalNetworkDenied }
  }

  function reconcileRoute (conditions) {
    if (conditions.retryCount !== plan.retryCount) planner.clearFailures()
    const groupState = groupConnection.applyPlan(plan, conditions)
    const nextPlan = buildPlan(conditions, groupState)
    if (!isSameJson(nextPlan, plan)) {
      plan = { ...nextPlan, revision: plan.revision + 1 }
      for (const deviceId of statuses.keys()) sendPlan(deviceId)
      return reconcileRoute(conditions)
    }

    const bleStatuses = listStatuses('ble')
    const problemCode = conditions.radioProblemCode ?? listener.getProblemCode() ?? groupState.problemCode
    // The host's own problem explains every member's.
    if (problemCode && bleStatuses.length > 0) return { plan, statuses: [{ deviceId: localDeviceId, problemCode }] }
    return { plan, statuses: bleStatuses }
  }

  function handleStatus ({ peer: { deviceId, role }, body }) {
    const previousPlan = plan
    statuses.get(deviceId)?.cancelExpiry?.()
    statuses.set(deviceId, { ...body, deviceId, role })
    onChange()
    if (plan === previousPlan && body.revision !== plan.revision) sendPlan(deviceId)
  }

  function handlePeerLost ({ deviceId }) {
    if (!statuses.has(deviceId)) return
    const status = statuses.get(deviceId)
    status.failedStage = null
    status.cancelExpiry ??= clock.scheduleTimeout(() => {
      statuses.delete(deviceId)
      onChange()
    }, LOST_MEMBER_TIMEOUT_MS)
  }

  disposer.add(
    groupConnection.dispose,
    listener.dispose,
    () => statuses.forEach((status) => status.cancelExpiry?.()),
    hub.onMessage('route/status', handleStatus),
    hub.onPeerLost(handlePeerLost)
  )

  return { reconcileRoute, dispose: disposer.dispose }
}
