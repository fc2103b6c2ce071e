// The steps that change who is in which shoot. Each takes the path that the screens take.

import { selectIsHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { selectPairing } from '#core/peers/pairing/pairing-slice.js'

import { isAwake } from '../simulated-phone.js'

const PAIRING_TIMEOUT_MS = 1500

async function leaveShoot ({ time, truth }, { phone }) {
  truth.recordStopRequest(phone)
  await time.advanceUntilSettled(phone.controllers.session.leaveShoot())
}

async function enterRole (simulation, { phone, role }) {
  if (phone.select(selectRole)) await leaveShoot(simulation, { phone })
  phone.controllers.membership.enterRole(role)
}

/** Pairs the phones if they are not paired. It does not retry if the link or the host refuses. */
async function joinHost (simulation, { phone, peer: host, role }) {
  if (phone === host || !isAwake(host) || !host.select(selectIsHost)) return
  const pair = [host, phone]
  const getPhase = (device) => device.select(selectPairing).phase
  const hasEnded = () => ['paired', 'failed'].includes(getPhase(phone))
  const waitUntil = (predicate) => simulation.waitUntil(predicate, PAIRING_TIMEOUT_MS)
  await enterRole(simulation, { phone, role })
  for (const device of pair) device.controllers.pairing.openPairing()
  if (await waitUntil(() => phone.select(selectPairing).nearbyDevices.some(({ deviceId }) => deviceId === host.id))) {
    host.members.add(phone)
    phone.controllers.pairing.chooseHost(host.id)
    await waitUntil(() => hasEnded() || pair.every((device) => getPhase(device) === 'confirming'))
    for (const device of pair) device.controllers.pairing.confirmCode()
    await waitUntil(() => hasEnded() && getPhase(host) !== 'confirmed')
  }
  for (const device of pair) device.controllers.pairing.closePairing()
}

export const ROLE_STEPS = {
  enterRole,
  joinHost,
  leaveShoot,
  resumeLastShoot: (_, { phone }) => phone.select(selectRole) || phone.controllers.membership.resumeLastShoot(),
  removeMember: (_, { phone, peer }) => phone.controllers.membership.removeMember(peer.id),
  deleteTrustedDevice: (_, { phone, peer }) => { phone.controllers.devices.deleteTrustedDevice(peer.id) }
}
