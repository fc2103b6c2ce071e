// TCP sockets and one listener that is published by mDNS. Bytes cross as base64.

export const SOCKETS_MODULE = {
  name: 'TallycutSockets',
  platforms: ['ios', 'android'],
  methods: {
    // Resolves with the bound port, or rejects with `link/port-in-use`. `port` 0 binds any.
    startListener: ['port', 'serviceType', 'serviceName', 'includesPeerToPeer'],
    // Accepted sockets stay open.
    stopListener: [],
    // `endpoint` is { ipAddress, port }, or on iOS { serviceName, serviceType }. `closeSocket` cancels it.
    // On iOS it rejects while there is no network path, unless `endpoint.waitsForPath` is set.
    connectSocket: ['socketId', 'endpoint'],
    // Resolves with { data, receivedAtUs }, or null at the end of the stream. Concurrent reads complete in order.
    // `data` is one whole frame of stream-framing.js, however many TCP segments carried it. Of a frame that is too
    // large, it is only the header.
    readSocket: ['socketId'],
    // Resolves when the system has accepted the bytes. Concurrent writes are transmitted in order.
    writeSocket: ['socketId', 'data'],
    closeSocket: ['socketId']
  },
  events: [
    'socketAccepted', // { socketId, isLoopback }
    'socketListenerFailed' // { message }
  ]
}
