// Message types and set-up for the hub's tests.

import { COUNT_SCHEMA, defineEnum, defineObject, defineString } from '#core/foundation/common/schema.js'
import { createFileReceiver } from '#core/link/file-protocol/file-receiver.js'
import { createFileSender } from '#core/link/file-protocol/file-sender.js'
import { createPatternMediaStore } from '#test/fakes/pattern-media-store.js'
import { createLinkRig } from '#test/support/link-rig.js'

const defineType = (channel, options) => ({
  channel,
  senders: ['camera'],
  schema: defineObject({ value: COUNT_SCHEMA }, { text: defineString(60_000), side: defineEnum(['left', 'right']) }),
  ...options
})

const TEST_MESSAGE_TYPES = {
  'test/control': defineType('control'),
  'test/host-only': defineType('control', { senders: ['deck'] }),
  'test/optional': defineType('control', { capability: 'absent' }),
  'test/audio': defineType('audio', { maxPayloadBytes: 2000 }),
  'test/preview': defineType('preview', { maxPayloadBytes: 20_000 }),
  'test/file': defineType('file', { maxPayloadBytes: 20_000 }),
  'test/command': defineType('control', { isCommand: true, resultSchema: COUNT_SCHEMA })
}

/** Resolves to the rig with a `host` and its `cameras`, connected on each of `transports`. */
export async function setUpHubs ({ cameraCount = 1, transports = ['wifi'], ...options } = {}) {
  const rig = createLinkRig({ messageTypes: TEST_MESSAGE_TYPES, ...options })
  const host = rig.addDevice('deck')
  const cameras = Array.from({ length: cameraCount }, () => rig.addDevice('camera'))
  for (const camera of cameras) for (const transport of transports) await rig.connectDevices(camera, host, transport)
  await rig.time.advanceClock(300)
  return { ...rig, host, cameras, camera: cameras[0] }
}

/** Returns the list to which the `value` of each received message is appended. */
export function recordValues (device, ...types) {
  const values = []
  for (const type of types) device.hub.onMessage(type, ({ body }) => { values.push(body.value) })
  return values
}

export function recordPeerEvents ({ hub }) {
  const events = []
  hub.onPeerConnected(({ transport }) => { events.push(`connected ${transport}`) })
  hub.onTransportChange(({ transport }) => { events.push(`changed ${transport}`) })
  hub.onPeerLost(() => { events.push('lost') })
  return events
}

/** Each camera sends an endless file. Returns a function that lists the bytes stored from each. */
export function startTransfers ({ host, cameras }) {
  const mediaStore = createPatternMediaStore()
  const receiver = createFileReceiver({ ...host, mediaStore })
  for (const camera of cameras) {
    const resolveSource = () => ({ path: 'file', isComplete: () => false })
    createFileSender({ ...camera, mediaStore: createPatternMediaStore({ file: 1e12 }), resolveSource })
    receiver.receiveFile({ deviceId: camera.id, fileId: 'file', path: camera.id })
  }
  return () => cameras.map(({ id }) => mediaStore.sizesByPath.get(id) ?? 0)
}
