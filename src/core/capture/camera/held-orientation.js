// How a device is held, from the `motion` service's gravity.

// Nearer than this to pointing straight down or up, a picture has no horizon to be sideways against.
const MIN_TILT_RADIANS = Math.PI / 6

/** Returns `landscape`, `portrait` or null. Gravity is on the axes of the interface. */
export function findHeldOrientation ({ x, y, z }, isInterfaceLandscape) {
  if (Math.atan2(Math.hypot(x, y), Math.abs(z)) < MIN_TILT_RADIANS) return null
  return (Math.abs(y) >= Math.abs(x)) === isInterfaceLandscape ? 'landscape' : 'portrait'
}
