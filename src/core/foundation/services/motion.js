/**
 * The `motion` service: the direction of gravity, for the level.
 *
 * @typedef {object} Motion
 * @property {(props: { onGravity: (gravity: Gravity) => void }) => null} GravitySensor Component that runs the sensor
 *   while it is mounted. `onGravity` must keep its identity between renders.
 *
 * @typedef {{ x: number, y: number, z: number }} Gravity Points at the ground, in m/s², on the axes of the interface as
 *   it is rotated: x to the right, y up, z out of the screen. All zero on a device without the sensor.
 */

export {}
