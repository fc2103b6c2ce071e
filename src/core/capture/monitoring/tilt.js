// What the level shows for a direction of gravity.

// The pitch above which the camera points at the floor or the ceiling, where the roll angle is undefined.
const MAX_HORIZON_PITCH_DEGREES = 75

const computeAngleDegrees = (y, x) => Math.round(Math.atan2(y, x) * 180 / Math.PI) || 0

/**
 * Returns whole degrees, or null without a reading. `rollDegrees` is clockwise as the operator sees the device, and is
 * 0 when `isFlat`. `errorDegrees` is the distance from level: the roll or, when `isFlat`, the tilt of the screen.
 *
 * @param {import('#core/foundation/services/motion.js').Gravity} gravity
 */
export function computeTilt ({ x, y, z }) {
  if (x === 0 && y === 0 && z === 0) return null
  const pitchDegrees = computeAngleDegrees(Math.abs(z), Math.hypot(x, y))
  if (pitchDegrees > MAX_HORIZON_PITCH_DEGREES) return { isFlat: true, rollDegrees: 0, errorDegrees: 90 - pitchDegrees }
  const rollDegrees = computeAngleDegrees(x, -y)
  return { isFlat: false, rollDegrees, errorDegrees: Math.abs(rollDegrees) }
}
