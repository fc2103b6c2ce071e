// The TallycutSockets module.

import { waitForDelay } from '#core/foundation/common/timers.js'
import { createNativeError } from '#test/fakes/system/native-error.js'

import { hasLocalNetworkAccess, promptForLocalNetwork } from './simulated-local-network.js'
import { isWifiReachable, listNetworks } from './simulated-network.js'
import { openSimulatedSocketPair } from './simulated-socket-pair.js'

const SYN_RETRY_DELAY_MS = 1000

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
    const isReachable = () => !device.isVpnActive && isWifiReachable(device, remoteApp.device) &&
      (serviceName ? hasLocalNetworkAccess(remoteApp) : isRouted())
    return remoteApp && isReachable() ? { remoteApp, isReachable } : null
  }

  // A connection without a path is `waiting`. That is not fatal, and it restarts when the path changes (Apple's
  // reference for NWConnection.State.waiting and NWConnection.restart). The peer-to-peer path appears only after an
  // attempt has lasted `peerToPeerSetupMs`, which took 10 to 20 s in security-union/remote-shutter's pull request 181.
  async function waitForIosPath ({ serviceName, waitsForPath }) {
    if (!hasLocalNetworkAccess(app)) throw createNativeError('link/local-network-denied', 'waiting: PolicyDenied')
    const setupMs = serviceName ? medium.wifi.peerToPeerSetupMs : 0
    const hasPath = serviceName ? setupMs === 0 : listNetworks(medium, device).length > 0
    if (hasPath) return
    if (!waitsForPath) throw createNativeError('link/connect-failed', 'waiting: Network is down')
    await waitForDelay(app.clock, setupMs)
  }

  function getSocket (socketId) {
    if (!sockets.has(socketId)) throw createNativeError('link/connection-lost', `socket ${socketId} is closed`)
    return sockets.get(socketId)
  }

  return {
    async startListener (port, serviceType, serviceName, includesPeerToPeer) {
      const isInUse = port !== 0 && (app.listener || device.isPortInUse)
      if (isInUse) throw createNativeError('link/port-in-use', `port ${port} is in use`)
      promptForLocalNetwork(app)
      const isPublished = hasLocalNetworkAccess(app)
      if (!isPublished && device.isDeniedListenerWaiting) return new Promise(() => {})
      app.listener = { port: port || 50_000, serviceName: isPublished ? serviceName : null, includesPeerToPeer }
      return app.listener.port
    },
    async stopListener () { app.listener = null },

    async connectSocket (socketId, endpoint) {
      promptForLocalNetwork(app)
      connectingSocketIds.add(socketId)
      await waitForDelay(app.clock, medium.wifi.connectDurationMs)
      if (device.platform === 'ios') await waitForIosPath(endpoint)
      const isConnecting = () => connectingSocketIds.has(socketId) && app.isRunning
      while (isConnecting() && !findPath(endpoint)) await waitForDelay(app.clock, SYN_RETRY_DELAY_MS)
      if (!isConnecting()) throw new Error(`socket ${socketId} was closed`)

      const { remoteApp, isReachable } = findPath(endpoint)
      const [localSocket, remoteSocket] = await openSimulatedSocketPair({ medium, apps: [app, remoteApp], isReachable })
      const remoteSocketId = medium.createId('socket')
      remoteApp.sockets.set(remoteSocketId, remoteSocket)
      remoteApp.emitEvent('socketAccepted', { socketId: remoteSocketId, isLoopback: false })
      if (isConnecting()) sockets.set(socketId, localSocket)
      else localSocket.close()
    },
    readSocket: (socketId) => getSocket(socketId).read(),
    writeSocket: (socketId, data) => getSocket(socketId).write(Buffer.from(data, 'base64')),
    async closeSocket (socketId) {
      connectingSocketIds.delete(socketId)
      sockets.get(socketId)?.close()
      sockets.delete(socketId)
    }
  }
}
