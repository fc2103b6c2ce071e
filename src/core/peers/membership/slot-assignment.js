// Decides whether a device may join a host's shoot, and in which slot.

import { SLOTS } from '#core/foundation/common/slots.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'

import { MEMBER_ROLES } from './roles.js'

const MAX_REMOTE_COUNT = 4

/**
 * Returns the camera's slot, or null for a Remote. A lost camera keeps its slot until it is removed, and returns to it
 * whatever the tier has become. Throws the handshake error that refuses the device.
 */
export function assignSlot ({ members, remote: { deviceId, name, role }, preferredSlot, maxCameraCount }) {
  const refuseDevice = (reason, message) => createHandshakeError(reason, `device ${deviceId}: ${message}`, { name })
  if (!MEMBER_ROLES.includes(role)) throw refuseDevice('wrong-role', `role ${role} cannot join a shoot`)

  const member = members.find((other) => other.deviceId === deviceId && other.role === role)
  if (member) return member.slot

  if (role === 'remote') {
    const remoteCount = members.filter((other) => other.role === 'remote').length
    if (remoteCount >= MAX_REMOTE_COUNT) throw refuseDevice('remotes-full', `remoteCount is already ${remoteCount}`)
    return null
  }

  const freeSlots = SLOTS.filter((slot) => members.every((other) => other.slot !== slot))
  const cameraCount = SLOTS.length - freeSlots.length
  if (cameraCount >= maxCameraCount) {
    const reason = maxCameraCount < SLOTS.length ? 'free-limit' : 'shoot-full'
    throw refuseDevice(reason, `cameraCount ${cameraCount} has reached maxCameraCount ${maxCameraCount}`)
  }
  return freeSlots.includes(preferredSlot) ? preferredSlot : freeSlots[0]
}
