// Phones that run the pairing, membership and devices controllers with the real hub, and no camera or session.

import { createDevicesController } from '#core/devices/devices-controller.js'
import { createEntitlementController } from '#core/entitlement/entitlement-controller.js'
import { createPeerHub } from '#core/link/peer-hub.js'
import { createMembershipController } from '#core/membership/membership-controller.js'
import { MESSAGE_TYPES } from '#core/message-types.js'
import { createNoticesController } from '#core/notices/notices-controller.js'
import { createPairingController } from '#core/pairing/pairing-controller.js'
import { createRecordStore } from '#core/storage/record-store.js'
import { createStore } from '#core/store.js'
import { createFakeBilling } from '#test/fakes/fake-billing.js'
import { createSeededCrypto } from '#test/fakes/fake-crypto.js'
import { createFakeKeyValueStore } from '#test/fakes/fake-key-value-store.js'
import { createFakeNetwork } from '#test/fakes/fake-link.js'
import { createFakeSecretStore } from '#test/fakes/fake-secret-store.js'
import { createFakeLogger, createFakeSystem } from '#test/fakes/fake-system.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

const CONTROLLER_FACTORIES = {
  notices: createNoticesController,
  entitlement: createEntitlementController,
  devices: createDevicesController,
  membership: createMembershipController,
  pairing: createPairingController
}

/** Gives `phone` a new store, hub and controllers on its existing services. */
async function startApp (phone) {
  const { services } = phone
  phone.store = createStore()
  phone.recordStore = createRecordStore({ ...services, onUnreadableRecord: (error) => phone.notices.reportError(error) })
  phone.hub = createPeerHub({ ...services, messageTypes: MESSAGE_TYPES })
  for (const [name, createController] of Object.entries(CONTROLLER_FACTORIES)) {
    phone[name] = createController(phone)
    await phone[name].initialize?.().catch(phone.notices.reportError)
  }
  phone.getState = phone.store.getState
  phone.id = phone.getState().devices.localDevice.id
}

export const getPhase = (phone) => phone.getState().pairing.phase
export const getProblemCode = (phone) => phone.getState().pairing.problem?.code
export const listNoticeCodes = (phone) => phone.getState().notices.map(({ code }) => code)
export const listMembers = (phone) =>
  phone.getState().membership.members.map(({ slot, name, connection }) => [slot, name, connection])
export const listTrustedIds = (phone) =>
  phone.getState().devices.trustedDevices.filter(({ trusted }) => trusted).map(({ id }) => id)

/** `createLink({ clock, system })` replaces the fake Link. Other options are the fake network's conditions. */
export function createPairingRig ({ time = createVirtualTime(), createLink, ...conditions } = {}) {
  const network = createFakeNetwork({ time, ...conditions })
  let phoneCount = 0

  async function addPhone (role, { name = `Phone ${phoneCount + 1}`, tier = 'pro' } = {}) {
    const [clock, system] = [time.createClock(), createFakeSystem({ name })]
    const services = {
      clock,
      system,
      link: (createLink ?? network.createLink)({ clock, system }),
      crypto: createSeededCrypto(++phoneCount),
      billing: createFakeBilling({ tier }),
      keyValueStore: createFakeKeyValueStore(),
      secretStore: createFakeSecretStore(),
      logger: createFakeLogger()
    }
    const phone = { services }
    await startApp(phone)
    if (role) phone.membership.enterRole(role)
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
    joiner.pairing.selectHost(host.id)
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

    /** Kills the app without warning, and starts it again. */
    restartApp (phone) {
      phone.services.clock.cancelAllTimeouts()
      phone.services.link.killProcess()
      return startApp(phone)
    }
  }
}
