import { shallowEqual, useSelector } from 'react-redux'

import { selectCameraStates } from '#core/shoot/session/camera-state.js'

/** The camera in `slot` with its state, or undefined. Another camera's change causes no render. */
export function useSlotCamera (slot) {
  return useSelector((state) => selectCameraStates(state).find((camera) => camera.slot === slot), shallowEqual)
}
