// How a device is held, from the `motion` service's gravity.

// The minimum angle between the lens axis and the vertical. Below it, gravity does not determine an orientation.
const MIN_TILT_RADIANS = Math.PI / 6

/** Returns `landscape`, `portrait` or null. Gravity is on the axes of the interface. */
export function findHeldOrientation ({ x, y, z }, isInterfaceLandscape) {
  if (Math.atan2(Math.hypot(x, y), Math.abs(z)) < MIN_TILT_RADIANS) return null
  return (Math.abs(y) >= Math.abs(x)) === isInterfaceLandscape ? 'landscape' : 'portrait'
}
