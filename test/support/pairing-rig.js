// The test rig with each step of a pairing as its own call.

import { createTestRig } from './test-rig.js'

export const getPhase = (phone) => phone.getState().pairing.phase
export const getProblemCode = (phone) => phone.getState().pairing.problem?.code
export const listMembers = (phone) =>
  phone.getState().membership.members.map(({ slot, name, connection }) => [slot, name, connection])
export const listTrustedIds = (phone) =>
  phone.getState().devices.trustedDevices.filter(({ trusted }) => trusted).map(({ id }) => id)

function exposeControllers (phone) {
  const { store, hub, controllers: { notices, devices, membership, pairing } } = phone.runtime
  return Object.assign(phone, { store, hub, notices, devices, membership, pairing })
}

/** Takes the options of `createTestRig`. */
export function createPairingRig (options) {
  const { time, network, addDevice } = createTestRig(options)

  async function addPhone (role, deviceOptions) {
    const phone = exposeControllers(await addDevice({ tier: 'pro', ...deviceOptions }))
    phone.membership.enterRole(role)
    return phone
  }

  const waitForPhase = (phase, ...phones) =>
    time.advanceUntil(() => phones.every((phone) => getPhase(phone) === phase), { timeoutMs: 90_000 })

  /** Opens the joiner's screen if it is closed, and waits until it lists the host's current code. */
  async function waitForHostRow (joiner, host) {
    if (getPhase(joiner) === 'closed') joiner.pairing.openPairing()
    await time.advanceUntil(() => joiner.getState().pairing.nearbyDevices
      .some(({ deviceId, hostCode }) => deviceId === host.id && hostCode === host.getState().pairing.hostCode))
  }

  async function pickHost (joiner, host) {
    await waitForHostRow(joiner, host)
    joiner.pairing.chooseHost(host.id)
  }

  async function showCodes (joiner, host) {
    if (getPhase(host) === 'closed') host.pairing.openPairing()
    await pickHost(joiner, host)
    await waitForPhase('confirming', joiner, host)
  }

  async function confirmCodes (...phones) {
    for (const phone of phones) phone.pairing.confirmCode()
    await waitForPhase('paired', ...phones)
  }

  async function pairPhones (joiner, host) {
    await showCodes(joiner, host)
    await confirmCodes(joiner, host)
    for (const phone of [joiner, host]) phone.pairing.closePairing()
  }

  async function addPhones (...roles) {
    const phones = []
    for (const role of roles) phones.push(await addPhone(role))
    return phones
  }

  return {
    time,
    network,
    addPhone,
    addPhones,
    waitForPhase,
    waitForHostRow,
    pickHost,
    showCodes,
    confirmCodes,
    pairPhones,

    /** Resolves to the host, which has the first role, and the members paired with it. */
    async createShoot (...roles) {
      const [host, ...members] = await addPhones(...roles)
      for (const member of members) await pairPhones(member, host)
      return [host, ...members]
    },

    waitForConnection: (member, host) =>
      time.advanceUntil(() => member.hub.getPeer(host.id) !== null && host.hub.getPeer(member.id) !== null),

    async restartApp (phone) {
      await phone.restartApp()
      exposeControllers(phone)
    }
  }
}
