// The camera's frame rate and the alert vibration, which are derived from the session's state on every role.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectNeedsCamera, selectRole } from '#core/peers/membership/membership-slice.js'

import { selectIsLocalSlotOnAir, selectLocalCameraState } from './camera-state.js'
import { selectAlerts } from './session-problems.js'
import { selectCurrentTake, selectSharedState, selectTakeFps } from './session-selectors.js'

/** The rate that a host imposes on this device's camera, or null. */
function selectImposedFps (state) {
  const hostRole = selectSharedState(state)?.session.role ?? selectCurrentTake(state)?.hostRole
  return isHostRole(hostRole) && selectNeedsCamera(state) ? selectTakeFps(state) : null
}

const isSameAlert = (alert, previous) => alert.code === previous.code && alert.params.slot === previous.params.slot &&
  (previous.params.isOnAir || !alert.params.isOnAir)

// A vibration would shake a recording camera on its tripod. The other roles are held by whoever must react.
const selectCanVibrate = (state) => selectRole(state) !== 'camera' ||
  (selectIsLocalSlotOnAir(state) && selectLocalCameraState(state).state === 'stopped')

/** Returns the function that stops the effects. */
export function startSessionEffects ({ store, haptics, applyTakeFps }) {
  const disposer = createDisposer()

  function handleAlertsChange (alerts, previousAlerts) {
    const hasNewAlert = alerts.some((alert) =>
      alert.code !== 'session/camera-dropping-frames' && !previousAlerts.some((other) => isSameAlert(alert, other)))
    if (hasNewAlert && selectCanVibrate(store.getState())) haptics.triggerFeedback('warning')
  }

  disposer.add(
    subscribeToSelector(store, selectImposedFps, (fps) => applyTakeFps(fps)),
    subscribeToSelector(store, selectAlerts, handleAlertsChange)
  )
  return disposer.dispose
}
