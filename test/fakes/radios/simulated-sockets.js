// The TallycutSockets module. A socket whose network has gone stalls, with no close event.

import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

import { isWifiReachable, listNetworks } from './simulated-network.js'
import { createSimulatedPipe } from './simulated-pipe.js'

const MAX_READ_BYTES = 64 * 1024
const SYN_RETRY_DELAY_MS = 1000

function createSocket ({ medium, app, isReachable, getRemoteSocket }) {
  const pipe = createSimulatedPipe({ time: medium.time, settings: medium.wifi, isReachable })
  const chunks = []
  const pendingReads = []
  let isEnded = false

  function completeReads () {
    while (pendingReads.length > 0 && chunks.length > 0) {
      pendingReads.shift()({ data: chunks.shift().toString('base64'), receivedAtUs: app.clock.getMonotonicUs() })
    }
    if (isEnded) for (const resolve of pendingReads.splice(0)) resolve(null)
  }

  const socket = {
    /** A null `chunk` ends the stream. */
    receiveChunk (chunk) {
      if (chunk) chunks.push(chunk)
      else isEnded = true
      if (app.isRunning) completeReads()
    },
    read: () => new Promise((resolve) => {
      pendingReads.push(resolve)
      completeReads()
    }),
    write (bytes) {
      const transmissions = []
      for (let offset = 0; offset < bytes.length; offset += MAX_READ_BYTES) {
        const chunk = bytes.subarray(offset, offset + MAX_READ_BYTES)
        transmissions.push(pipe.transmitBytes(chunk.length, () => getRemoteSocket().receiveChunk(chunk)))
      }
      return Promise.all(transmissions)
    },
    close () {
      socket.receiveChunk(null)
      if (isReachable()) pipe.transmitBytes(0, () => getRemoteSocket().receiveChunk(null))
      else pipe.closePipe()
    }
  }
  return socket
}

export function createSimulatedSocketsModule ({ medium, app }) {
  const { device, sockets } = app
  const connectingSocketIds = new Set()

  /** Returns `{ remoteApp, isReachable }` when a listener answers at `endpoint`. */
  function findPath ({ ipAddress, port, serviceName }) {
    const network = listNetworks(medium, device).find(({ addresses }) => [...addresses.values()].includes(ipAddress))
    const localAddress = network?.addresses.get(device)
    const remoteApp = medium.listApps().find(({ listener, device: remoteDevice }) => serviceName
      ? listener?.serviceName === serviceName && listener.includesPeerToPeer && device.platform === 'ios'
      : listener?.port === port && network?.addresses.get(remoteDevice) === ipAddress)
    const isRouted = () => network.addresses.get(device) === localAddress &&
      network.addresses.get(remoteApp.device) === ipAddress && network.canForward(device, remoteApp.device)
    const isReachable = () =>
      !device.isVpnActive && isWifiReachable(device, remoteApp.device) && (serviceName || isRouted())
    return remoteApp && isReachable() ? { remoteApp, isReachable } : null
  }

  return {
    async startListener (port, serviceType, serviceName, includesPeerToPeer) {
      const isInUse = port !== 0 && (app.listener || device.isPortInUse)
      if (isInUse) throw new AppError('link/port-in-use', `port ${port} is in use`)
      app.listener = { port: port || 50_000, serviceName, includesPeerToPeer }
      return app.listener.port
    },
    async stopListener () { app.listener = null },

    async connectSocket (socketId, endpoint) {
      if (device.isLocalNetworkDenied) throw new AppError('link/local-network-denied', 'the path is unsatisfied')
      connectingSocketIds.add(socketId)
      await waitForDelay(app.clock, medium.wifi.connectDurationMs)
      while (connectingSocketIds.has(socketId) && !findPath(endpoint)) await waitForDelay(app.clock, SYN_RETRY_DELAY_MS)
      if (!connectingSocketIds.delete(socketId) || !app.isRunning) throw new Error(`socket ${socketId} was closed`)

      const { remoteApp, isReachable } = findPath(endpoint)
      const remoteSocketId = medium.createId('socket')
      const localSocket = createSocket({ medium, app, isReachable, getRemoteSocket: () => remoteSocket })
      const remoteSocket = createSocket({ medium, app: remoteApp, isReachable, getRemoteSocket: () => localSocket })
      sockets.set(socketId, localSocket)
      remoteApp.sockets.set(remoteSocketId, remoteSocket)
      remoteApp.emitEvent('socketAccepted', { socketId: remoteSocketId, isLoopback: false })
    },
    readSocket: async (socketId) => sockets.get(socketId).read(),
    writeSocket: async (socketId, data) => sockets.get(socketId).write(Buffer.from(data, 'base64')),
    async closeSocket (socketId) {
      connectingSocketIds.delete(socketId)
      sockets.get(socketId)?.close()
      sockets.delete(socketId)
    }
  }
}
