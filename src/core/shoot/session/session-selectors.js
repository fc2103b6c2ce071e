// What screens and controllers read from the session. Each selector means the same on every role.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { getTierLimits } from '#core/device/entitlement/tier-limits.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { isConnected, selectHost } from '#core/peers/membership/membership-slice.js'
import { getOnAirSlot, isTakeRolling, listSwitches } from '#core/shoot/journal/take-state.js'

const EMPTY_LIST = Object.freeze([])

export const selectSharedState = (state) => state.session.shared
export const selectTakeState = (state) => state.session.take
export const selectSessionPreferences = (state) => state.session.preferences
export const selectCanUndoSwitch = (state) => state.session.canUndoSwitch
export const selectLocallyStoppedTakeId = (state) => state.session.locallyStoppedTakeId
export const selectRecordingDeviceIds = (state) => state.session.recordingDeviceIds
export const selectTakeSummary = (state) => state.session.takeSummary
export const selectInterruption = (state) => state.session.interruption
export const selectInterruptedTake = (state) => selectInterruption(state)?.take.header ?? null
export const selectIsRolling = (state) => isTakeRolling(selectTakeState(state))

/** The session time at which the countdown reaches zero, or null. The take is rolling for its last half second. */
export function selectCountdownEndUs (state) {
  const isHostLost = selectHost(state) !== null && !isConnected(selectHost(state))
  return isHostLost ? null : selectSharedState(state)?.countdownEndUs ?? null
}

export const selectIsCountingDown = (state) => selectCountdownEndUs(state) !== null && !selectIsRolling(state)

/** On a camera or Remote: null, or `{ action, status: 'pending' | 'unconfirmed' }` for `session/<action>`. */
export const selectCommandStatus = (state) => state.session.commandStatus

export function selectSessionState (state) {
  if (selectIsRolling(state)) return 'rolling'
  return selectTakeState(state) ? 'stopped' : 'idle'
}

/** The rolling take, or the last one: `{ id, number, startUs, startTC, fps, orientation, initialSlot, limitMs }`. */
export const selectCurrentTake = (state) => selectTakeState(state)?.header ?? null

export const selectRollingTake = (state) => selectIsRolling(state) ? selectCurrentTake(state) : null

export const selectTakeFps = (state) =>
  (selectRollingTake(state) ?? selectSharedState(state) ?? selectSessionPreferences(state)).fps

/** The limit of the rolling take, or else of the next one. Null is unlimited. */
export function selectTakeLimitMs (state) {
  const tier = (selectRollingTake(state) ?? selectSharedState(state))?.tier
  return tier ? getTierLimits(tier).maxTakeDurationMs : null
}

export const selectHostInterruptedTakeId = (state) => selectSharedState(state)?.interruptedTakeId ?? null
export const selectNextTakeNumber = (state) => selectSharedState(state)?.nextTakeNumber ?? null

/** The slot on air, or between takes the next take's opening angle. Null without a camera. */
export const selectOnAirSlot = (state) =>
  selectIsRolling(state) ? getOnAirSlot(selectTakeState(state)) : selectSharedState(state)?.openingSlot ?? null

/** False between takes, when `selectOnAirSlot` gives the opening camera. */
export const selectIsSlotOnAir = (state, slot) => selectIsRolling(state) && selectOnAirSlot(state) === slot

/** Builds an array after each switch, so only a view that draws every switch should use it. */
export const selectSwitches = createSelector([(state) => selectTakeState(state)?.lastSwitch ?? null], listSwitches)

export const selectMarkers = (state) => selectTakeState(state)?.markers ?? EMPTY_LIST

/** By slot. Each has `isLocal` and the fields in session-message-types.js. */
export const selectCameras = createSelector(
  [(state) => selectSharedState(state)?.cameras ?? EMPTY_LIST, selectLocalDevice],
  (cameras, localDevice) => cameras.map((camera) => ({ ...camera, isLocal: camera.deviceId === localDevice.id }))
)

/** True on a camera that was stopped on its own screen while the take rolls on. */
export const selectIsLocallyStopped = (state) =>
  selectIsRolling(state) && selectLocallyStoppedTakeId(state) === selectCurrentTake(state).id

/** The header of the rolling take if it lists this device, which was not stopped on its own screen; otherwise null. */
export function selectRecordedTake (state) {
  const isListed = selectTakeState(state)?.cameras.some(({ deviceId }) => deviceId === selectLocalDevice(state).id)
  return isListed && !selectIsLocallyStopped(state) ? selectRollingTake(state) : null
}
