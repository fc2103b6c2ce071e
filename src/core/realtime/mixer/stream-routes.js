// Who may ask whom for audio. It flows from a camera to its own host, and from a host to its own Remotes.

import { selectHost, selectMembers, selectRole } from '#core/peers/membership/membership-slice.js'

/** The id of the device that sends this one the audio of `slot`, or undefined. */
export function selectSourceId (state, slot) {
  if (selectRole(state) === 'remote') return selectHost(state)?.deviceId
  return selectMembers(state).find((member) => member.slot === slot && !member.isLocal)?.deviceId
}

export function selectMayListen (state, deviceId) {
  if (selectRole(state) === 'camera') return selectHost(state)?.deviceId === deviceId
  return selectMembers(state).some((member) => member.deviceId === deviceId && member.role === 'remote')
}
