// The difference between two shared states, field by field. A camera that confirms its recording then costs about a
// tenth of the whole state, which on BLE would hold up the tally for 100 ms.

const findChangedFields = (previous, next) => Object.fromEntries(
  Object.entries(next).filter(([key, value]) => key !== 'cameras' && value !== previous?.[key]))

const isEmpty = (changes) => Object.keys(changes).length === 0

/** Returns null if the states are equal. */
export function createStatePatch (previous, next) {
  const changes = findChangedFields(previous, next)
  const cameras = next.cameras.map((camera, index) => findChangedFields(previous?.cameras[index], camera))
  const isEqual = isEmpty(changes) && cameras.length === previous.cameras.length && cameras.every(isEmpty)
  return isEqual ? null : { ...changes, cameras }
}

export const applyStatePatch = (shared, patch) => ({
  ...shared,
  ...patch,
  cameras: patch.cameras.map((changes, index) => ({ ...shared.cameras[index], ...changes }))
})
