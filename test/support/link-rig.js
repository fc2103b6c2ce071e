// Link devices on virtual time, with one fake Wi-Fi network and one fake BLE network between them.

import assert from 'node:assert/strict'

import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createSeededCrypto } from '#test/fakes/fake-crypto.js'
import { createFakeNetwork } from '#test/fakes/fake-link.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'
import { connectLinks } from './connect-links.js'

import { authenticateConnections, createLinkDevice } from './link-device.js'

const BLE_CONDITIONS = { delayMs: 15, jitterMs: 60, bytesPerSecond: 18_000 }

/** Any other option is a condition of the Wi-Fi network. */
export function createLinkRig ({ seed = 1, messageTypes, ...wifiConditions } = {}) {
  const time = createVirtualTime()
  const random = createSeededRandom(seed)
  const wifi = createFakeNetwork({ time, random, ...wifiConditions })
  const ble = createFakeNetwork({ time, random, transport: 'ble', ...BLE_CONDITIONS })
  const devices = []

  function addDevice (role, { clock = time.createClock({ offsetUs: random.getInteger(0, 1e13) }), ...services } = {}) {
    const links = { wifi: wifi.createLink({ clock }), ble: ble.createLink({ clock }) }
    const defaults = { crypto: createSeededCrypto(`${seed}/${devices.length}`), mediaStore: createMemoryMediaStore() }
    devices.push(createLinkDevice({ ...defaults, ...services, role, clock, links, messageTypes }))
    return devices.at(-1)
  }

  /** Resolves to both ends of a new secure connection, the camera's first. */
  async function openConnections (camera, host, transport = 'wifi') {
    const [cameraConnection, hostConnection] =
      await time.advanceUntilSettled(connectLinks(camera.links[transport], host.links[transport]))
    return time.advanceUntilSettled(authenticateConnections({ camera, host, cameraConnection, hostConnection }))
  }

  return {
    time,
    random,
    wifi,
    ble,
    addDevice,
    openConnections,

    async connectDevices (camera, host, transport) {
      const [cameraConnection, hostConnection] = await openConnections(camera, host, transport)
      host.hub.attachConnection(hostConnection)
      camera.hub.attachConnection(cameraConnection)
    },

    /** Kills the app without a close event, and gives the device a new hub with the same identity and files. */
    restartDevice (device) {
      device.clock.cancelAllTimeouts()
      for (const link of Object.values(device.links)) link.killProcess()
      Object.assign(device, createLinkDevice(device))
    },

    assertNoErrors: () => assert.deepEqual(devices.flatMap(({ logger }) => logger.errors), [])
  }
}
