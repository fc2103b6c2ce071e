// Keeps the rolling take's list of cameras in its journal. A camera records only once it is listed, so the host waits
// for the clips of every camera that may have any, and for no other.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'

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

/** Returns the function that stops tracking. */
export function trackTakeCameras ({ store, notices, hostJournal }) {
  const disposer = createDisposer()

  function recordCameraChanges () {
    const state = store.getState()
    const camera = selectIsRolling(state) && findChangedCamera(hostJournal.getTake().cameras, selectMembers(state))
    if (!camera) return
    hostJournal.appendEvent({ type: 'camera', camera })
    recordCameraChanges()
  }

  function handleMembersChange (members, previousMembers) {
    if (!selectIsRolling(store.getState())) return
    recordCameraChanges()
    for (const { deviceId, slot, name } of previousMembers) {
      const hasLeft = members.every((member) => member.deviceId !== deviceId)
      if (hasLeft && slot !== null) notices.showNotice('session/camera-left', { slot, name })
    }
  }

  disposer.add(
    subscribeToSelector(store, selectMembers, handleMembersChange),
    // A take that is resumed from a member's copy may lack cameras that have connected since.
    subscribeToSelector(store, selectIsRolling, recordCameraChanges)
  )
  return disposer.dispose
}
