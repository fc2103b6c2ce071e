// On a camera: runs its own host's commands, and sets `isAdjustedByHost` while they keep arriving.

import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { selectHost, selectRole } from '#core/peers/membership/membership-slice.js'

import { CAMERA_CONTROL_MESSAGE_TYPES } from './camera-control-message-types.js'
import { cameraControlSlice } from './camera-control-slice.js'

// How long `isAdjustedByHost` stays true after a command: five of the intervals at which an open control strip polls.
const ADJUSTMENT_TIMEOUT_MS = 2500

/** Returns the function that stops it. */
export function startCommandServer ({ store, clock, hub, runOperation }) {
  const disposer = createDisposer()
  const timeout = createDisposer()
  const setAdjusted = (isAdjustedByHost) =>
    store.dispatch(cameraControlSlice.actions.updateCameraControl({ isAdjustedByHost }))

  function handleCommand (type, { peer: { deviceId }, body }) {
    const state = store.getState()
    if (selectRole(state) !== 'camera' || selectHost(state)?.deviceId !== deviceId) {
      throw new AppError('link/command-unsupported', `device ${deviceId} is not the host of a camera`)
    }
    timeout.dispose()
    timeout.add(clock.scheduleTimeout(() => setAdjusted(false), ADJUSTMENT_TIMEOUT_MS))
    setAdjusted(true)
    return runOperation(type, body)
  }

  disposer.add(
    timeout.dispose,
    ...Object.keys(CAMERA_CONTROL_MESSAGE_TYPES)
      .map((type) => hub.onCommand(type, (event) => handleCommand(type, event)))
  )
  return disposer.dispose
}
