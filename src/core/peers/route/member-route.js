// A camera's or Remote's side: follows the host's plan and reports how far it got. It keeps the last plan while the
// host is lost, because Wi-Fi reaches further than BLE.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

import { createGroupConnection } from './group-connection.js'
import { createHostDialer, findHostEndpoint } from './host-dialer.js'

const STATUS_INTERVAL_MS = 3000
const EMPTY_PLAN = { revision: 0, route: null, group: null, isGroupActive: false, retryCount: 0 }

export function createMemberRoute ({
  clock, crypto, logger, wifi, hub, authenticateConnection, hostDeviceId, localDeviceId, onChange
}) {
  const disposer = createDisposer()
  const groupConnection = createGroupConnection({ clock, crypto, logger, wifi, localDeviceId, onChange })
  const dialer = createHostDialer({
    clock, logger, wifi, authenticateConnection, hostDeviceId, onFailure: handleDialFailure
  })
  let plan = EMPTY_PLAN
  let sentStatus = null
  let retryCountAtFailure = null

  function handleDialFailure () {
    groupConnection.invalidateAssumedAddress()
    onChange()
  }

  function repeatStatus () {
    sentStatus = null
    onChange()
  }

  function sendStatus (status) {
    if (JSON.stringify(status) !== sentStatus) hub.sendMessage(hostDeviceId, 'route/status', status)
    sentStatus = JSON.stringify(status)
  }

  function findProblemCode ({ radioProblemCode, retryCount, isRolling }, { attemptProblemCode, endpoint }) {
    if (radioProblemCode) return radioProblemCode
    if (plan.network?.isWifiOn === false) return 'route/host-wifi-off'
    if (plan.isLocalNetworkDenied) return 'route/host-local-network-denied'
    if (attemptProblemCode) return attemptProblemCode
    if (plan.revision > 0 && !plan.route) return 'route/unavailable'
    if (plan.route && plan.route.kind !== 'group' && !endpoint && isRolling()) return 'route/after-take'
    // The advice stays on screen while the host tries its other routes.
    return retryCountAtFailure === retryCount ? 'route/connect-failed' : 'route/connecting'
  }

  function reconcileRoute (localConditions) {
    const conditions = { ...localConditions, retryCount: localConditions.retryCount + plan.retryCount }
    const { network, retryCount } = conditions
    const transport = hub.getPeer(hostDeviceId)?.transport
    const isOnBle = transport === 'ble'
    // While the host is lost its group may be gone, and each attempt to join could show a prompt.
    const isGroupActive = plan.isGroupActive && Boolean(transport)
    const groupState = groupConnection.applyPlan({ ...plan, isGroupActive }, conditions)
    const endpoint = findHostEndpoint({ plan, hostDeviceId, localNetwork: network, isInGroup: groupState.isInGroup })
    const restartKey = [isOnBle, network.isWifiOn, retryCount]
    const dialProblemCode = dialer.dialEndpoint(isOnBle || !transport ? endpoint : null, restartKey)
    const isConnectFailing = dialProblemCode === 'route/connect-failed'
    if (isConnectFailing) retryCountAtFailure = retryCount
    if (!isOnBle) retryCountAtFailure = null

    const attemptProblemCode = groupState.problemCode ?? dialProblemCode
    const problemCode = isOnBle ? findProblemCode(conditions, { attemptProblemCode, endpoint }) : null
    sendStatus({
      revision: plan.revision,
      network,
      route: plan.route,
      group: groupState.ownedGroup ?? plan.group,
      isGroupActive: groupState.isInGroup,
      failedStage: groupState.failedStage ?? (isConnectFailing ? 'connect' : null),
      problemCode
    })
    return { plan, statuses: [{ deviceId: localDeviceId, problemCode }] }
  }

  disposer.add(
    groupConnection.dispose,
    dialer.dispose,
    scheduleInterval(clock, repeatStatus, STATUS_INTERVAL_MS),
    // A host that restarted counts its revisions from the start.
    hub.onPeerConnected(() => {
      plan = { ...plan, revision: 0 }
      repeatStatus()
    }),
    // A plan on BLE can be overtaken by a later one on Wi-Fi.
    hub.onMessage('route/plan', ({ body }) => {
      if (body.revision <= plan.revision) return
      plan = body
      onChange()
    })
  )

  return { reconcileRoute, dispose: disposer.dispose }
}
