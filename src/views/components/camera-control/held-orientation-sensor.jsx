import { useCallback } from 'react'
import { useSelector } from 'react-redux'

import { selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { findHeldOrientation } from '#core/capture/camera/held-orientation.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'

const selectIsSensorNeeded = (state) => selectCameraSettings(state).orientation !== 'auto' && !selectIsRecording(state)

/** Between takes, reports how a camera with a fixed orientation is held, so that a sideways one is named. */
export function HeldOrientationSensor () {
  const { camera } = useControllers()
  const { motion: { GravitySensor } } = useServices()
  const isLandscape = useIsLandscape()
  const handleGravity = useCallback(
    (gravity) => camera.setHeldOrientation(findHeldOrientation(gravity, isLandscape)),
    [camera, isLandscape]
  )

  return useSelector(selectIsSensorNeeded) && <GravitySensor onGravity={handleGravity} />
}
