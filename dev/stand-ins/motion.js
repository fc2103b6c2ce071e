// The `motion` service on the phone's tilt control. A phone that `isPointingDown` has no tilt.

import { useEffect } from 'react'

const GRAVITY_M_PER_S2 = 9.81

export function createMotion ({ controls, isPointingDown }) {
  function GravitySensor ({ onGravity }) {
    useEffect(() => controls.subscribeToValue('tiltDegrees', (degrees) => {
      if (isPointingDown) return onGravity({ x: 0, y: 0, z: -GRAVITY_M_PER_S2 })
      const radians = degrees * Math.PI / 180
      onGravity({ x: GRAVITY_M_PER_S2 * Math.sin(radians), y: -GRAVITY_M_PER_S2 * Math.cos(radians), z: 0 })
    }), [onGravity])
    return null
  }

  return { GravitySensor }
}
