// What the session does to the rest of this device, on every role.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectNeedsCamera, selectRole } from '#core/peers/membership/membership-slice.js'
import { isHostRole } from '#core/peers/membership/roles.js'
import { getLimitUs, isTakeRolling } from '#core/shoot/journal/take-state.js'

import { selectAlerts } from './session-problems.js'
import { selectCurrentTake, selectSharedState, selectTakeFps, selectTakeState } from './session-selectors.js'

/** The rate that a host imposes on this device's camera, or null. */
function selectImposedFps (state) {
  const hostRole = selectSharedState(state)?.session.role ?? selectCurrentTake(state)?.hostRole
  return isHostRole(hostRole) && selectNeedsCamera(state) ? selectTakeFps(state) : null
}

const isSameAlert = (left, right) => left.code === right.code && left.params.slot === right.params.slot

/** Returns the function that stops the effects. */
export function startSessionEffects ({ store, services: { haptics }, notices, camera, preferences }) {
  const disposer = createDisposer()

  function handleTakeChange (take, previousTake) {
    if (!take) return
    const { header, stopUs } = take
    if (header.id !== previousTake?.header.id) {
      if (header.hostRole === 'camera') preferences.updateState({ soloTakeCount: header.number })
    } else if (isTakeRolling(previousTake) && stopUs === getLimitUs(header)) {
      notices.showNotice('session/limit-reached', { limitMs: header.limitMs })
    }
  }

  function handleAlertsChange (alerts, previousAlerts) {
    const hasNewAlert = alerts.some((alert) => !previousAlerts.some((other) => isSameAlert(alert, other)))
    // A vibration would shake a camera on its tripod; a Lead is held by whoever must react.
    if (hasNewAlert && selectRole(store.getState()) !== 'camera') haptics.triggerFeedback('warning')
  }

  disposer.add(
    subscribeToSelector(store, selectImposedFps, (fps) => camera.applyTakeFps(fps)),
    subscribeToSelector(store, selectTakeState, handleTakeChange),
    subscribeToSelector(store, selectAlerts, handleAlertsChange)
  )
  return disposer.dispose
}
