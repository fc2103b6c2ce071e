import { shallowEqual, useSelector } from 'react-redux'

import { selectCameras } from '#core/shoot/session/session-selectors.js'

/** The camera in `slot`, or undefined. Another camera's change causes no render. */
export function useSlotCamera (slot) {
  return useSelector((state) => selectCameras(state).find((camera) => camera.slot === slot), shallowEqual)
}
