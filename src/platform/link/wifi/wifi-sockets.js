// The `listen` and `connect` of `link.wifi`.

import { rejectOnAbort } from '#core/foundation/common/abort.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { PREFERRED_PORT, SERVICE_TYPE } from '#core/link/transport/tcp-service.js'
import { convertToLinkError } from '#platform/link/link-error.js'
import { createSupervisor } from '#platform/link/supervisor.js'

import { subscribeLocalNetworkAccess } from './local-network-access.js'
import { createSocketConnection } from './socket-connection.js'

const MAX_ACCEPTED_SOCKET_COUNT = 32
const RETRY_DELAY_MS = 2000

/** `localNetworkModule` is null on Android. */
export function createWifiSockets ({ socketsModule, localNetworkModule, radioMonitor, clock, crypto, system, logger }) {
  const wrapSocket = (socketId, transport) =>
    createSocketConnection({ socketsModule, socketId, transport, clock, crypto, logger })
  let listener = null
  let acceptedSocketCount = 0

  const supervisor = createSupervisor({
    clock,
    system,
    retryDelayMs: RETRY_DELAY_MS,
    isRequired: () => listener !== null,
    async startResource () {
      const startedListener = listener
      const { serviceName, includesPeerToPeer } = startedListener
      const bindPort = (port) => socketsModule.startListener(port, SERVICE_TYPE, serviceName, includesPeerToPeer)
      const port = await bindPort(PREFERRED_PORT)
        .catch((error) => error.code === 'link/port-in-use' ? bindPort(0) : Promise.reject(error))
      if (listener === startedListener) listener.onListening(port)
    },
    stopResource: () => socketsModule.stopListener(),
    onError: (error) => listener?.onError(convertToLinkError('link/listen-failed', error))
  })

  socketsModule.addEventListener('socketListenerFailed', ({ message }) => supervisor.handleFailure(new Error(message)))
  socketsModule.addEventListener('socketAccepted', ({ socketId, isLoopback }) => {
    if (!listener || acceptedSocketCount === MAX_ACCEPTED_SOCKET_COUNT) {
      socketsModule.closeSocket(socketId)
      return
    }
    // usbmuxd and adb both connect from the phone's own loopback address.
    const connection = wrapSocket(socketId, isLoopback ? 'usb' : 'wifi')
    acceptedSocketCount++
    connection.onClose(() => { acceptedSocketCount-- })
    listener.onConnection(connection)
  })

  const subscribeAccess = ({ includesPeerToPeer, onLocalNetworkChange }) => subscribeLocalNetworkAccess({
    localNetworkModule,
    clock,
    logger,
    includesPeerToPeer,
    hasConnections: () => acceptedSocketCount > 0,
    onChange (isDenied, wasDenied) {
      // The listener that started without access was never published.
      if (wasDenied) supervisor.restartResource()
      onLocalNetworkChange?.({ isDenied })
    }
  })

  return {
    listen (options) {
      listener = options
      radioMonitor.startPolling()
      supervisor.restartResource()
      const unsubscribeAccess = localNetworkModule && subscribeAccess(options)

      return {
        stop () {
          unsubscribeAccess?.()
          if (listener === options) listener = null
          supervisor.reconcileResource()
        }
      }
    },

    async connect ({ endpoint, signal }) {
      const socketId = createUuid(crypto)
      // Connecting by name sets up a peer-to-peer path, which takes seconds. A path to an IP address exists or fails at
      // once.
      const options = { serviceType: SERVICE_TYPE, waitsForPath: Boolean(endpoint.serviceName) }
      try {
        await rejectOnAbort(socketsModule.connectSocket(socketId, { ...endpoint, ...options }), signal)
        return wrapSocket(socketId, 'wifi')
      } catch (error) {
        socketsModule.closeSocket(socketId)
        throw convertToLinkError('link/connect-failed', error)
      }
    }
  }
}
