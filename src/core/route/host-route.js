// A Lead's or Deck's side: collects the members' statuses, plans the route, takes its own part in it and sends the plan.

import { createDisposer } from '#core/common/disposer.js'

import { createGroupConnection } from './group-connection.js'
import { createHostListener } from './host-listener.js'
import { createRoutePlanner } from './route-planner.js'

// A short drop, above all of the group's owner, must not move everyone to another network.
const LOST_MEMBER_TIMEOUT_MS = 15_000

export function createHostRoute ({ services, hub, membership, localDeviceId, onChange }) {
  const disposer = createDisposer()
  const planner = createRoutePlanner()
  const groupConnection = createGroupConnection({ services, localDeviceId, onChange })
  const listener = createHostListener({ services, membership, localDeviceId, onChange })
  const statuses = new Map()
  let plan = { revision: 0, route: null, group: null, isGroupActive: false }
  let lastRetryCount = 0

  const sendPlan = (deviceId) => hub.sendMessage(deviceId, 'route/plan', plan)
  const listStatuses = (transport) => [...statuses.values()].filter(({ deviceId }) => hub.getPeer(deviceId)?.transport === transport)

  function buildPlan ({ network, isRolling }, { isInGroup, ownedGroup, failedStage }) {
    const { route, group, isGroupActive } = planner.updatePlan({
      hostStatus: { deviceId: localDeviceId, network, route: plan.route, group: ownedGroup, isGroupActive: isInGroup, failedStage },
      // A Remote is carried around, so a camera makes the better owner.
      memberStatuses: [...statuses.values()].sort((left, right) => (left.role === 'remote') - (right.role === 'remote')),
      connectedCount: listStatuses('wifi').length,
      isRolling: isRolling()
    })
    return { revision: plan.revision, route, group, isGroupActive, network, port: listener.followRoute(route).port }
  }

  function reconcileRoute (conditions) {
    if (conditions.retryCount !== lastRetryCount) planner.clearFailures()
    lastRetryCount = conditions.retryCount
    const groupState = groupConnection.followPlan(plan, conditions)
    const nextPlan = buildPlan(conditions, groupState)
    if (JSON.stringify(nextPlan) !== JSON.stringify(plan)) {
      plan = { ...nextPlan, revision: plan.revision + 1 }
      for (const deviceId of statuses.keys()) sendPlan(deviceId)
      return reconcileRoute(conditions)
    }

    // The host's own problem explains every member's.
    const waitingStatuses = listStatuses('ble')
    const problemCode = conditions.radioProblemCode ?? listener.followRoute(plan.route).problemCode ?? groupState.problemCode
    const reportedStatuses = problemCode && waitingStatuses.length > 0 ? [{ deviceId: localDeviceId, problemCode }] : waitingStatuses
    return { plan, problemCodes: Object.fromEntries(reportedStatuses.map((status) => [status.deviceId, status.problemCode])) }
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
    status.cancelExpiry ??= services.clock.scheduleTimeout(() => {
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
