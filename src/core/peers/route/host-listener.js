// The host's TCP listener. Every connection must authenticate before anything else sees it.

export function createHostListener ({ services: { link: { wifi }, logger }, membership, localDeviceId, onChange }) {
  let listener = null
  let isPeerToPeer = null
  let state = { port: null, problemCode: null }

  function setState (nextState) {
    state = nextState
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
      if (includesPeerToPeer === isPeerToPeer) return state.port
      isPeerToPeer = includesPeerToPeer
      listener?.stop()
      listener = wifi.listen({
        serviceName: localDeviceId,
        includesPeerToPeer,
        onConnection: handleConnection,
        onListening: (port) => setState({ port, problemCode: null }),
        onError (error) {
          logger.warn('the TCP listener failed', error)
          setState({ port: null, problemCode: 'route/listen-failed' })
        }
      })
      return state.port
    },
    getProblemCode: () => state.problemCode,
    dispose: () => listener?.stop()
  }
}
