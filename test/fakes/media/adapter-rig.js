// One phone's media fakes without a bundle, for tests of single adapters. A native crash is an uncaught exception.

import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createFakeLogger, createFakeSystem } from '#test/fakes/fake-system.js'
import { createAdapterHost } from '#test/fakes/system/adapter-host.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

import { createFillerEncoders } from './filler-encoders.js'
import { createMediaHardware } from './media-hardware.js'

/** Every permission but `phone.deniedPermission` is granted. */
export function createAdapterRig ({
  platform,
  model,
  time = createVirtualTime(),
  number = 1,
  mediaStore = createMemoryMediaStore(),
  resolveMediaPath,
  createEncoders = createFillerEncoders
}) {
  const clock = time.createClock({ offsetUs: number * 86_400e6 })
  const permissions = {
    getStatus: (name) => name === phone.deniedPermission ? 'denied' : 'authorized',
    requestPermission: async (name) => name !== phone.deniedPermission
  }
  const device = { platform, model, number, clock, permissions, resolveMediaPath }
  const host = {
    ...createAdapterHost(device),
    device,
    global: {},
    postTask: queueMicrotask,
    registerView () {},
    setGlobal (name, value) { host.global[name] = value }
  }
  const phone = createMediaHardware(device, {
    createEncoders: (phone) => createEncoders({ device, phone, time, mediaStore })
  })
  phone.install(host)

  const system = createFakeSystem({ platform })
  host.activity.subscribe((state) => system.setForeground(state === 'active'))
  const services = { clock, crypto: createNodeCrypto(), logger: createFakeLogger(), mediaStore, system }
  return { host, phone, services, time, loadNativeModule: host.loadNativeModule }
}
