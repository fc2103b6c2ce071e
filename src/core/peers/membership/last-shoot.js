// The last shoot: what a host records of it, and which part of it can still be resumed.

/** Call after a member has joined `state`. One that left by itself stays listed until another takes its slot. */
export function recordHostedShoot (state) {
  const { role, members, slots } = state
  const previousShoot = state.isLastShootCurrent ? state.lastShoot : null
  const isAbsent = (deviceId) => members.every((member) => member.deviceId !== deviceId)
  const isSlotFree = (deviceId) => members.every(({ slot }) => slot !== slots[deviceId])
  const listIds = (memberRole, previousIds = []) => members
    .filter((member) => member.role === memberRole)
    .map(({ deviceId }) => deviceId)
    .concat(previousIds.filter(isAbsent))

  state.isLastShootCurrent = true
  state.lastShoot = {
    role,
    host: null,
    cameraIds: listIds('camera', previousShoot?.cameraIds.filter(isSlotFree)),
    remoteIds: listIds('remote', previousShoot?.remoteIds)
  }
}

/** Returns `lastShoot` with only the devices that satisfy `isKept(deviceId)`, or null if none does. */
export function filterLastShoot (lastShoot, isKept) {
  if (!lastShoot) return null
  if (lastShoot.host) return isKept(lastShoot.host.deviceId) ? lastShoot : null
  const [cameraIds, remoteIds] = [lastShoot.cameraIds.filter(isKept), lastShoot.remoteIds.filter(isKept)]
  return cameraIds.length + remoteIds.length > 0 ? { ...lastShoot, cameraIds, remoteIds } : null
}
