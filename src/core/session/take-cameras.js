// Keeps the rolling take's list of cameras in its journal. A camera records only once it is listed, so the host waits
// for the clips of every camera that may have any, and for no other.

import { selectMembers } from '#core/membership/membership-slice.js'

function findChangedCamera (cameras, members) {
  const isConnected = ({ deviceId }) =>
    members.some((member) => member.deviceId === deviceId && member.slot !== null && member.connection === 'connected')
  for (const { deviceId, slot, name } of members.filter(isConnected)) {
    const camera = cameras.find((other) => other.deviceId === deviceId)
    if (camera?.name !== name) return { deviceId, slot, wasLost: false, ...camera, name }
  }
  const lostCamera = cameras.find((camera) => !camera.wasLost && !isConnected(camera))
  return lostCamera && { ...lostCamera, wasLost: true }
}

/** Appends an event for each camera that joined, was renamed or was lost since the last call. */
export function recordCameraChanges ({ store, hostJournal }) {
  const camera = findChangedCamera(hostJournal.getTake().cameras, selectMembers(store.getState()))
  if (!camera) return
  hostJournal.appendEvent({ type: 'camera', camera })
  recordCameraChanges({ store, hostJournal })
}
