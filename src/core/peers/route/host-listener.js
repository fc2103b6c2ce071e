// The host's TCP listener. Every connection must authenticate before anything else sees it.

export function createHostListener ({ services: { link: { wifi }, logger }, membership, localDeviceId, onChange }) {
  let listener = null
  let isPeerToPeer = null
  let isReachedByAddress = false
  const state = { port: null, hasFailed: false, isLocalNetworkDenied: false }

  function updateState (changes) {
    Object.assign(state, changes)
    onChange()
  }

  function handleConnection (connection) {
    membership.authenticateConnection({ connection, isInitiator: false })
      .catch((error) => logger.warn(`incoming ${connection.transport} connection was refused`, error))
  }

  return {
    /** Returns the port, or null while there is no listener. */
    followRoute (route) {
      // Peer-to-peer Wi-Fi would take radio time from any other route.
      const includesPeerToPeer = route?.kind === 'peer-to-peer'
      isReachedByAddress = Boolean(route) && !includesPeerToPeer
      if (includesPeerToPeer === isPeerToPeer) return state.port
      isPeerToPeer = includesPeerToPeer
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
      if (state.isLocalNetworkDenied && !(isReachedByAddress && state.port)) return 'route/local-network-denied'
      return state.hasFailed ? 'route/listen-failed' : null
    },
    dispose: () => listener?.stop()
  }
}
