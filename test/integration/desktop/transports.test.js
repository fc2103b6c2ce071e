// Every socket here is one that the test creates, on loopback or in its temporary directory.

import assert from 'node:assert/strict'
import { createSocket } from 'node:dgram'
import { EventEmitter, once } from 'node:events'
import { join } from 'node:path'
import { describe, test } from 'node:test'

import createMulticastDns from 'multicast-dns'

import { createAdbTransport } from '#desktop/transports/adb-transport.js'
import { createMdnsTransport } from '#desktop/transports/mdns-transport.js'
import { createUsbmuxdTransport } from '#desktop/transports/usbmuxd-transport.js'
import { startFakeAdbServer, startFakeUsbmuxd } from '#test/fakes/fake-cable-daemons.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { waitUntil } from '#test/support/wait-until.js'

process.env.TZ = 'UTC'

const CABLES = {
  async usbmuxd ({ services, directory }, phone) {
    const path = join(directory, 'usbmuxd')
    return [await startFakeUsbmuxd({ phone, path }), createUsbmuxdTransport({ ...services, daemonAddress: { path } })]
  },
  async 'usbmuxd on a port' ({ services }, phone) {
    const daemon = await startFakeUsbmuxd({ phone })
    return [daemon, createUsbmuxdTransport({ ...services, daemonAddress: { host: '127.0.0.1', port: daemon.port } })]
  },
  async adb ({ services, directory }, phone) {
    const daemon = await startFakeAdbServer({ phone })
    return [daemon, createAdbTransport({ ...services, port: daemon.port, bin: join(directory, 'absent-adb') })]
  }
}

async function setUpCable (context, cableName) {
  const rig = await createDesktopRig(context)
  const phone = await rig.addPhone()
  const [daemon, transport] = await CABLES[cableName](rig, phone)
  context.after(daemon.close)
  await rig.startCompanion([transport])
  return { rig, phone, daemon }
}

/** The file is larger than the sender's credit, so it cannot be whole when the cable is pulled. */
async function pullCableDuringImport ({ rig, phone, daemon }) {
  const recording = await phone.addClip({ sizeBytes: 9e6 })
  rig.beforeAppend = () => { if (rig.appendedBytes === 0) daemon.pullCable() }
  await rig.importAll()

  return async function assertImportedOnce () {
    await rig.waitForCompletion()
    await rig.assertIdentical(phone, recording, '2027-01-08_Take-1/2027-01-08_Take-1_Phone-1.mp4')
    assert.equal(rig.appendedBytes, recording.sizeBytes)
  }
}

const LOOPBACK_INTERFACES = { lo: [{ family: 'IPv4', address: '127.0.0.1' }] }

/** Resolves to the multicast-dns options of two sockets that send only to each other. */
async function openUnicastPair () {
  const sockets = [createSocket('udp4'), createSocket('udp4')]
  await Promise.all(sockets.map((socket) => once(socket.bind(0, '127.0.0.1'), 'listening')))
  return sockets.map((socket, index) =>
    ({ socket, bind: false, multicast: false, ip: '127.0.0.1', port: sockets[1 - index].address().port }))
}

describe('transports', { concurrency: true }, () => {
  for (const cableName of Object.keys(CABLES)) {
    test(`${cableName}: a phone pairs and imports, and a pulled cable loses nothing`, async (context) => {
      const { rig, phone, daemon } = await setUpCable(context, cableName)
      phone.controllers.desktopAccess.closeAccess()
      await waitUntil(() => rig.getState().endpointCodes.includes('phone/cable-no-answer'))
      phone.controllers.desktopAccess.openAccess()
      await rig.pairPhone(phone, null)
      assert.deepEqual([rig.findPhone(phone).transport, rig.getState().endpointCodes], ['usb', []])

      const assertImportedOnce = await pullCableDuringImport({ rig, phone, daemon })
      await waitUntil(() => rig.listStatuses().includes('disconnected'))
      daemon.isPluggedIn = true
      await assertImportedOnce()

      await waitUntil(() => daemon.countSockets() <= 2)
      daemon.close()
      await waitUntil(() => rig.getState().unavailableTransports.length === 1)
    })
  }

  test('the cable is preferred, and the network takes over when it is pulled', async (context) => {
    const { rig, phone, daemon } = await setUpCable(context, 'adb')
    daemon.deviceState = 'unauthorized'
    await waitUntil(() => rig.getState().endpointCodes.includes('phone/adb-unauthorized'))
    await rig.pairPhone(phone)
    daemon.deviceState = 'device'
    await waitUntil(() => rig.findPhone(phone).transport === 'usb')
    const assertImportedOnce = await pullCableDuringImport({ rig, phone, daemon })
    await assertImportedOnce()
    assert.equal(rig.findPhone(phone).transport, 'wifi')
  })

  test('mDNS finds an open Desktop page, ignores a shoot’s listener, and follows a goodbye', async (context) => {
    const rig = await createDesktopRig(context)
    const phone = await rig.addPhone()
    const [socketOptions, responderOptions] = await openUnicastPair()
    const responder = createMulticastDns(responderOptions)
    context.after(() => responder.destroy())
    const buildPointer = (instance, ttl) => ({
      type: 'PTR',
      name: '_tallycut._tcp.local',
      data: `${instance}._tallycut._tcp.local`,
      ttl
    })
    responder.on('query', ({ questions: [{ type, name }] }) =>
      responder.respond(
        type === 'PTR'
          ? [buildPointer(phone.getServiceName(), 120), buildPointer(phone.id, 120)]
          : [
              { type: 'SRV', name, ttl: 120, data: { target: 'phone.local', port: phone.port } },
              { type: 'A', name: 'phone.local', ttl: 120, data: '127.0.0.1' }
            ]
      )
    )

    const transport = createMdnsTransport({ ...rig.services, socketOptions, listInterfaces: () => LOOPBACK_INTERFACES })
    await rig.startCompanion([transport])
    await rig.pairPhone(phone, null)
    assert.deepEqual(await transport.listEndpoints(), [{ address: `127.0.0.1:${phone.port}` }])
    responder.removeAllListeners('query').respond([buildPointer(phone.getServiceName(), 0)])
    await waitUntil(async () => (await transport.listEndpoints()).length === 0)
  })

  test('an mDNS query leaves by every IPv4 interface, also if one of them is down', async (context) => {
    const usedAddresses = []
    let currentAddress = null
    // Like Node's socket, it sends later than the call, on the interface that is set by then.
    const socket = Object.assign(new EventEmitter(), {
      close () {},
      setMulticastInterface (address) {
        if (address === '127.0.0.3') throw Object.assign(new Error('interface is down'), { code: 'EADDRNOTAVAIL' })
        currentAddress = address
      },
      send: (...args) => setImmediate(() => {
        usedAddresses.push(currentAddress)
        args.at(-1)()
      })
    })
    const listInterfaces = () => Object.fromEntries([2, 3, 4].map((index) =>
      [`en${index}`, [{ family: 'IPv6', address: '::1' }, { family: 'IPv4', address: `127.0.0.${index}` }]]))
    const socketOptions = { socket, bind: false, multicast: false }
    const clock = { scheduleTimeout: () => () => {}, getMonotonicUs: () => 0 }
    context.after(createMdnsTransport({ clock, socketOptions, listInterfaces }).dispose)

    await waitUntil(() => usedAddresses.length >= 2)
    assert.deepEqual(usedAddresses, ['127.0.0.2', '127.0.0.4'])
  })

  test('a malformed address is refused and not stored', async (context) => {
    const rig = await createDesktopRig(context)
    for (const address of ['', '192.168.1', '300.1.1.1', '127.0.0.1:0', '127.0.0.1:70000', 'http://phone', 'a b']) {
      await assert.rejects(rig.actions.addAddress(address), { code: 'phone/invalid-address' }, address)
    }
    assert.equal(await rig.services.keyValueStore.getItem('typed-addresses'), null)
  })
})
