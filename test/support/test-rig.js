// Whole runtimes on one virtual timeline, paired through the real handshake and using real encryption.
//
//   const rig = createTestRig()
//   const { host, cameras } = await rig.setUpShoot({ cameras: [{}, { skewPpm: 40 }] })

import { selectCameras } from '#core/shoot/session/session-selectors.js'
import { createFakeNetwork } from '#test/fakes/fake-link.js'
import { createFakeServices } from '#test/fakes/fake-services.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

import { createTestDevice } from './test-device.js'

/**
 * @param {object} [options] Any other property is a condition of the fake network.
 * @param {(device: { clock: object, name: string, platform?: string }) => object} [options.createLink] Replaces the
 *   fake network. Only `killApp` needs the link to have `killProcess`.
 */
export function createTestRig ({ seed = 1, time = createVirtualTime(), createLink, ...conditions } = {}) {
  const network = createFakeNetwork({ time, random: createSeededRandom(`${seed}/network`), ...conditions })
  const devices = []

  /** Takes the options of `createClock` and `createFakeServices`, and `services` that replace fakes. */
  async function addDevice ({ services: overrides, cameraOptions, transcoderOptions, ...options } = {}) {
    const number = devices.length + 1
    const { name = `Phone ${number}`, platform } = options
    const clock = time.createClock({ offsetUs: number * 1_234_567_891, ...options })
    const link = (createLink ?? network.createLink)({ clock, name, platform })
    const fakes = createFakeServices({ ...options, clock, link, name, seed: `${seed}/${number}` })
    const device = createTestDevice({ name, services: { ...fakes, ...overrides }, cameraOptions, transcoderOptions })
    devices.push(device)
    await device.startApp()
    return device
  }

  /** `host` must already be a Lead or a Deck. */
  async function pairDevice (host, joiner, role = 'camera') {
    const pair = [host, joiner]
    const advanceToPhase = (phase) =>
      time.advanceUntil(() => pair.every((device) => device.getState().pairing.phase === phase))
    joiner.controllers.membership.enterRole(role)
    for (const device of pair) device.controllers.pairing.openPairing()
    await time.advanceUntil(() =>
      joiner.getState().pairing.nearbyDevices.some(({ deviceId, hostCode }) => deviceId === host.id && hostCode))
    joiner.controllers.pairing.chooseHost(host.id)
    await advanceToPhase('confirming')
    for (const device of pair) device.controllers.pairing.confirmCode()
    await advanceToPhase('paired')
    for (const device of pair) device.controllers.pairing.closePairing()
  }

  async function addMembers (host, optionsList, role) {
    const members = []
    for (const options of optionsList) {
      members.push(await addDevice(options))
      await pairDevice(host, members.at(-1), role)
    }
    return members
  }

  return {
    time,
    network,
    devices,
    addDevice,
    pairDevice,

    /** Each device is given by its `addDevice` options; the host is Pro by default. Resolves once all are in sync. */
    async setUpShoot ({ hostRole = 'lead', ...options } = {}) {
      const host = await addDevice({ tier: 'pro', ...options.host })
      host.controllers.membership.enterRole(hostRole)
      const cameras = await addMembers(host, options.cameras ?? [{}], 'camera')
      const remotes = await addMembers(host, options.remotes ?? [], 'remote')
      await time.advanceUntil(() => host.select(selectCameras).every(({ isSynced }) => isSynced) &&
        remotes.every((remote) => remote.controllers.session.getTimecodeFrame() !== null))
      return { host, cameras, remotes }
    },

    /** Throws the first defect that any device logged. */
    assertNoErrors () {
      for (const { name, services: { logger: { errors: [entry] } } } of devices) {
        if (entry) throw new Error(`${name} logged the error "${entry.message}"`, { cause: entry.error })
      }
    }
  }
}

/** Fails the test if any device logs a defect. */
export function createCheckedRig (context, options) {
  const rig = createTestRig(options)
  context.after(rig.assertNoErrors)
  return rig
}
