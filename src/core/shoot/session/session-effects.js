// The camera's frame rate and the alert vibration, which are derived from the session's state on every role.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectNeedsCamera, selectRole } from '#core/peers/membership/membership-slice.js'

import { selectAlerts } from './session-problems.js'
import { selectCurrentTake, selectSharedState, selectTakeFps } from './session-selectors.js'

/** The rate that a host imposes on this device's camera, or null. */
function selectImposedFps (state) {
  const hostRole = selectSharedState(state)?.session.role ?? selectCurrentTake(state)?.hostRole
  return isHostRole(hostRole) && selectNeedsCamera(state) ? selectTakeFps(state) : null
}

const isSameAlert = (left, right) => left.code === right.code && left.params.slot === right.params.slot

/** Returns the function that stops the effects. */
export function startSessionEffects ({ store, haptics, applyTakeFps }) {
  const disposer = createDisposer()

  function handleAlertsChange (alerts, previousAlerts) {
    const hasNewAlert = alerts.some((alert) => !previousAlerts.some((other) => isSameAlert(alert, other)))
    // A vibration would shake a camera on its tripod; a Lead is held by whoever must react.
    if (hasNewAlert && selectRole(store.getState()) !== 'camera') haptics.triggerFeedback('warning')
  }

  disposer.add(
    subscribeToSelector(store, selectImposedFps, (fps) => applyTakeFps(fps)),
    subscribeToSelector(store, selectAlerts, handleAlertsChange)
  )
  return disposer.dispose
}
