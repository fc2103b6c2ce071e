// The host's TCP listener. Every connection must authenticate before anything else sees it.

export function createHostListener ({ logger, wifi, authenticateConnection, localDeviceId, onChange }) {
  let listener = null
  let routeKind = null
  const state = { port: null, hasFailed: false, isLocalNetworkDenied: false }

  function updateState (changes) {
    Object.assign(state, changes)
    onChange()
  }

  const isReachedByAddress = () => routeKind !== null && routeKind !== 'peer-to-peer'

  function handleConnection (connection) {
    authenticateConnection({ connection, isInitiator: false })
      .catch((error) => logger.warn(`incoming ${connection.transport} connection was refused`, error))
  }

  return {
    /** Returns the port, or null while there is no listener. */
    applyRoute (route) {
      // Peer-to-peer Wi-Fi would take radio time from any other route.
      const includesPeerToPeer = route?.kind === 'peer-to-peer'
      const isListenerCurrent = listener !== null && includesPeerToPeer === (routeKind === 'peer-to-peer')
      routeKind = route?.kind ?? null
      if (isListenerCurrent) return state.port
      listener?.stop()
      listener = wifi.listen({
        serviceName: localDeviceId,
        includesPeerToPeer,
        onConnection: handleConnection,
        onListening: (port) => updateState({ port, hasFailed: false }),
        onLocalNetworkChange: ({ isDenied }) => updateState({ isLocalNetworkDenied: isDenied }),
        onError (error) {
          logger.warn('the TCP listener failed', error)
          updateState({ port: null, hasFailed: true })
        }
      })
      return state.port
    },
    getProblemCode () {
      // Accepting a connection needs no permission, but being found by name does.
      if (state.isLocalNetworkDenied && !(isReachedByAddress() && state.port)) return 'route/local-network-denied'
      return state.hasFailed ? 'route/listen-failed' : null
    },
    dispose: () => listener?.stop()
  }
}
