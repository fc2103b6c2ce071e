// Moves the shoot from BLE to Wi-Fi and keeps it there. The hub falls back to BLE by itself; this controller notices
// and restores Wi-Fi. Every event leads to a reconciliation from the current state, so their order never matters.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectHost, selectIsHost, selectMembers } from '#core/peers/membership/membership-slice.js'

import { createHostRoute } from './host-route.js'
import { createMemberRoute } from './member-route.js'
import { MAX_ADDRESS_COUNT } from './route-message-types.js'
import { routeSlice, selectRouteState } from './route-slice.js'

const RADIO_PROBLEM_CODES = { off: 'route/wifi-off', denied: 'route/wifi-denied' }
const PROGRESS_CODES = ['route/connecting', 'route/joining', 'route/after-take']
const RETRYABLE_CODES = ['route/connect-failed', 'route/join-failed', 'route/group-failed']

const selectHostDeviceId = (state) =>
  selectIsHost(state) ? selectLocalDevice(state).id : selectHost(state)?.deviceId

/** `selectIsRolling(state)` is true while a change of network would disturb a take. */
export function createRouteController ({ store, clock, crypto, link, logger, hub, membership, selectIsRolling }) {
  const { wifi } = link
  const { authenticateConnection } = membership
  const disposer = createDisposer()
  let roleRoute = null
  let retryCount = 0

  const isRolling = () => selectIsRolling(store.getState())

  function publishState (routeState) {
    if (isSameJson(routeState, selectRouteState(store.getState()))) return
    store.dispatch(routeSlice.actions.setRouteState(routeState))
  }

  function buildProblem ({ deviceId, problemCode: code }, { route, group }) {
    const state = store.getState()
    const isLocal = deviceId === selectLocalDevice(state).id
    const params = {
      name: isLocal ? null : selectMembers(state).find((member) => member.deviceId === deviceId)?.name,
      ssid: group?.ssid,
      passphrase: group?.passphrase,
      isForwarded: route?.kind === 'group' && ![deviceId, selectHostDeviceId(state)].includes(route.ownerId)
    }
    const isProgress = PROGRESS_CODES.includes(code)
    return { deviceId, isLocal, isProgress, canRetry: RETRYABLE_CODES.includes(code), code, params }
  }

  function reconcileRoute () {
    const networkInfo = roleRoute && wifi.getNetworkInfo()
    if (!networkInfo) return publishState(routeSlice.getInitialState())
    const radioProblemCode = RADIO_PROBLEM_CODES[link.getRadioState().wifi] ?? null
    const addresses = networkInfo.addresses.slice(0, MAX_ADDRESS_COUNT)
    const network = { ...networkInfo, isWifiOn: !radioProblemCode, addresses }
    const { plan, statuses } = roleRoute.reconcileRoute({ network, radioProblemCode, retryCount, isRolling })
    const problems = statuses.filter(({ problemCode }) => problemCode).map((status) => buildProblem(status, plan))
    publishState({ kind: plan.route?.kind ?? null, problems })
  }

  function createRoleRoute (hostDeviceId) {
    const localDeviceId = selectLocalDevice(store.getState()).id
    const onChange = reconcileRoute
    if (hostDeviceId === localDeviceId) {
      return createHostRoute({ clock, crypto, logger, wifi, hub, authenticateConnection, localDeviceId, onChange })
    }
    return createMemberRoute({
      clock, crypto, logger, wifi, hub, authenticateConnection, hostDeviceId, localDeviceId, onChange
    })
  }

  function handleHostChange (hostDeviceId) {
    roleRoute?.dispose()
    roleRoute = hostDeviceId && createRoleRoute(hostDeviceId)
    reconcileRoute()
  }

  if (wifi) {
    disposer.add(
      subscribeToSelector(store, selectHostDeviceId, handleHostChange),
      subscribeToSelector(store, selectIsRolling, reconcileRoute),
      ...[wifi.onNetworkChange, link.onRadioStateChange, hub.onPeerLost, hub.onTransportChange]
        .map((subscribe) => subscribe(reconcileRoute))
    )
  }

  return {
    /** Clears the failures and tries again at once, on a host for every member too. It may repeat a declined prompt. */
    retryWifi () {
      retryCount++
      reconcileRoute()
    },

    dispose () {
      disposer.dispose()
      roleRoute?.dispose()
      roleRoute = null
    }
  }
}
