import { useSelector } from 'react-redux'

import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { abbreviateName } from '#views/texts/camera-names.js'

/** Returns the name of `camera` for a caption of `width` dp, distinct from those of the shoot's other cameras. */
export const useCameraName = (camera, width) => useSelector((state) =>
  camera && abbreviateName({ name: camera.name, names: selectCameraStates(state).map(({ name }) => name), width }))
