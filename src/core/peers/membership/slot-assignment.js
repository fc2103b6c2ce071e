// Which slot a joining device gets. A slot that a take has reserved goes only to the phone that has it in that take.

import { MEMBER_ROLES } from '#core/foundation/common/roles.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'

const MAX_REMOTE_COUNT = 4

const listHeldSlots = (holders) => SLOTS.filter((slot) => holders.some((holder) => holder.slot === slot))

/**
 * Returns the camera's slot, or null for a Remote. A lost camera keeps its slot until it is removed, and returns to it
 * whatever the tier has become. Throws the handshake error that refuses the device.
 */
export function assignSlot ({ members, slotReservations, remote, preferredSlot, maxCameraCount }) {
  const { deviceId, name, role } = remote
  const refuseDevice = (reason, message) => createHandshakeError(reason, `device ${deviceId}: ${message}`, { name })
  if (!MEMBER_ROLES.includes(role)) throw refuseDevice('wrong-role', `role ${role} cannot join a shoot`)

  const member = members.find((other) => other.deviceId === deviceId && other.role === role)
  if (member) return member.slot

  if (role === 'remote') {
    const remoteCount = members.filter((other) => other.role === 'remote').length
    if (remoteCount >= MAX_REMOTE_COUNT) throw refuseDevice('remotes-full', `remoteCount is already ${remoteCount}`)
    return null
  }

  const reservation = slotReservations.find((other) => other.deviceId === deviceId)
  if (reservation) return reservation.slot

  const heldSlots = listHeldSlots([...members, ...slotReservations])
  if (heldSlots.length >= maxCameraCount) {
    const limitReason = maxCameraCount < SLOTS.length ? 'free-limit' : 'shoot-full'
    const reason = listHeldSlots(members).length < maxCameraCount ? 'take-full' : limitReason
    throw refuseDevice(reason, `cameraCount ${heldSlots.length} has reached maxCameraCount ${maxCameraCount}`)
  }
  const freeSlots = SLOTS.filter((slot) => !heldSlots.includes(slot))
  return freeSlots.includes(preferredSlot) ? preferredSlot : freeSlots[0]
}

/** Returns the cameras that have another phone's reserved slot, or not their own. */
export const listDisplacedMembers = (members, slotReservations) => members.filter(({ deviceId, role, slot }) =>
  role === 'camera' && slotReservations.some((other) => (other.deviceId === deviceId) !== (other.slot === slot)))
