// A whole phone runtime in real time, whose TCP listener is a pair of real ports on loopback.

import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:net'

import { RECORDING_FORMAT } from '#core/capture/recordings/recording-format.js'
import { buildRecording } from '#core/capture/recordings/recording.js'
import { parseKnownFields } from '#core/foundation/common/schema.js'
import { SYSTEM_CLOCK } from '#desktop/services/system-clock.js'
import { createTcpConnection } from '#desktop/tcp/tcp-connection.js'
import { createFakeMediaWriter } from '#test/fakes/fake-media-file.js'

const CLIP_SECONDS = 10
const SETTINGS = { colour: 'SDR', codec: 'HEVC', micId: 'built-in', destination: 'internal' }

async function createLoopbackWifi () {
  let listener = null
  const servers = await Promise.all(
    ['wifi', 'usb'].map(async (transport) => {
      const server = createServer((socket) =>
        listener
          ? listener.onConnection(createTcpConnection({ socket, clock: SYSTEM_CLOCK, transport }))
          : socket.destroy()
      )
      await once(server.listen(0, '127.0.0.1'), 'listening')
      return server.unref()
    })
  )
  const [port, cablePort] = servers.map((server) => server.address().port)

  const wifi = {
    getNetworkInfo: () => ({ addresses: [{ ipAddress: '127.0.0.1', prefixLength: 8 }] }),
    onNetworkChange: () => () => {},
    listen (options) {
      listener = options
      options.onListening(port)
      return { stop () { listener = null } }
    }
  }
  return { wifi, port, cablePort, isListening: () => listener !== null, getServiceName: () => listener.serviceName }
}

/** `rig` is a test rig in real time. The phone starts with its Desktop page open. */
export async function addDesktopPhone (rig, options) {
  const { wifi, ...listenerControls } = await createLoopbackWifi()
  const link = { ...rig.network.createLink({ clock: SYSTEM_CLOCK }), wifi }
  const phone = await rig.addDevice({ ...options, services: { ...options?.services, link } })
  const { clock, crypto, mediaStore } = phone.services
  phone.controllers.desktopAccess.openAccess()

  /** Without a `host` it is a solo take. Resolves to the Recording. */
  async function addClip ({ take, host, slot = 1, sizeBytes = 10_000, ...fields } = {}) {
    const { id = randomUUID(), number = 1, createdAt = '2027-01-08T12:00:00.000Z', fps = 25 } = take ?? {}
    const clipTake = { id, number, createdAt, fps, slot, startTC: 0, hostDeviceId: host?.id ?? null }
    const recording = buildRecording({ clock, crypto, take: clipTake, settings: { ...SETTINGS, fps } })
    const { path } = recording
    await createFakeMediaWriter({
      mediaStore,
      path,
      metadata: { width: 1920, height: 1080, fps },
      bytesPerSecond: sizeBytes / CLIP_SECONDS
    }).appendFrames(CLIP_SECONDS * fps)
    const file = { status: 'complete', sizeBytes: await mediaStore.getSizeBytes(path), durationMs: CLIP_SECONDS * 1000 }
    // A photo has none of a video's fields.
    const { value } = parseKnownFields(RECORDING_FORMAT.schema, {
      ...recording, ...file, isProxyNeeded: false, ...fields
    })
    await phone.controllers.recordings.library.addRecording(value)
    return value
  }

  return Object.assign(phone, listenerControls, { addClip })
}
