// The test rig with the production phone Link on simulated radios. Each device also has `phone`, its radio controls.

import { createFakeLogger, createFakeSystem } from '#test/fakes/fake-system.js'
import { createSimulatedRadios } from '#test/fakes/radios/simulated-radios.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

import { createTestRig } from './test-rig.js'

export const IPHONE = { platform: 'ios' }
export const ANDROID = { platform: 'android' }

export const createFailingAndroid = (...failingGroupOperations) => ({ ...ANDROID, failingGroupOperations })
export const getTransport = (device, peer) => device.runtime.hub.getPeer(peer.id)?.transport ?? null
export const listWifiProblemCodes = (device) => device.getState().route.problems.map(({ code }) => code)

/**
 * Pairs a Deck with its cameras and resolves once their clocks are in sync, which needs only BLE.
 *
 * @param {object} options `ble` and `wifi` are the radios' settings.
 * @param {object[]} options.phones Options of `addPhone`, the host's first. `isOnRouter` joins the `router`.
 */
export async function setUpRadioShoot ({ phones: phoneOptions, router: routerOptions, seed, ...settings }) {
  const time = createVirtualTime()
  const radios = createSimulatedRadios({ time, ...settings })
  const router = radios.addRouter(routerOptions)
  const deviceOptions = phoneOptions.map(({ platform }) => ({
    services: { system: createFakeSystem({ platform }), logger: createFakeLogger() }
  }))
  const phones = []

  function createLink ({ clock }) {
    const { isOnRouter, ...options } = phoneOptions[phones.length]
    const phone = radios.addPhone({ ...options, ...deviceOptions[phones.length].services, clock })
    const link = { ...phone.link, killProcess: () => Object.assign(link, phone.startApp()) }
    if (isOnRouter) phone.joinNetwork(router)
    phones.push(phone)
    return link
  }

  const rig = createTestRig({ time, seed, createLink })
  const { host, cameras } =
    await rig.setUpShoot({ hostRole: 'deck', host: deviceOptions[0], cameras: deviceOptions.slice(1) })
  rig.devices.forEach((device, index) => { device.phone = phones[index] })
  const isOnTransport = (camera, transport) =>
    [getTransport(camera, host), getTransport(host, camera)].every((value) => value === transport)
  const isRecording = (camera) => camera.getState().recordings.active?.state === 'recording'

  return {
    ...rig,
    radios,
    router,
    host,
    cameras,

    advanceToTransport: (transport, members = cameras, timeoutMs = 180_000) =>
      time.advanceUntil(() => members.every((camera) => isOnTransport(camera, transport)), { timeoutMs }),
    advanceToProblem: (device, code, timeoutMs) =>
      time.advanceUntil(() => listWifiProblemCodes(device).includes(code), { timeoutMs }),

    startTake () {
      host.controllers.session.startTake()
      return time.advanceUntil(() => cameras.every(isRecording), { timeoutMs: 3000 })
    },
    stopTake () {
      host.controllers.session.stopTake()
      return time.advanceUntil(() => !cameras.some(isRecording), { timeoutMs: 3000 })
    }
  }
}
