import { useCallback } from 'react'
import { useSelector } from 'react-redux'

import { findHeldOrientation } from '#core/capture/camera/held-orientation.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'

/** Between takes, reports how the camera is held, which decides whether a fixed orientation is sideways. */
export function HeldOrientationSensor () {
  const { camera } = useControllers()
  const { motion: { GravitySensor } } = useServices()
  const isLandscape = useIsLandscape()
  const handleGravity = useCallback(
    (gravity) => camera.setHeldOrientation(findHeldOrientation(gravity, isLandscape)),
    [camera, isLandscape]
  )

  return !useSelector(selectIsRecording) && <GravitySensor onGravity={handleGravity} />
}
