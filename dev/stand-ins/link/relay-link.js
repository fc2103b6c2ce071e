// The `link` service over the loopback relay. Like an iPhone, it connects over BLE and offers peer-to-peer Wi-Fi, so
// the app's own route controller moves each peer to Wi-Fi and back.

import { AppError } from '#core/foundation/common/app-error.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { BRIDGE_HOST } from '#dev/relay/relay-protocol.js'

import { createRelayConnections } from './relay-connections.js'

const RECONNECT_DELAY_MS = 1000
const LISTENER_PORT = 49152
const WIFI_HARDWARE = { canCreateGroup: false, hasPeerToPeer: true, is5GhzSupported: true }

/**
 * @param {object} options
 * @param {() => WebSocket} options.openSocket
 * @param {import('#dev/relay/relay-protocol.js').LinkConditions} options.conditions
 */
export function createRelayLink ({ openSocket, clock, conditions }) {
  const [radioStateChange, peerEvent] = [createEmitter(), createEmitter()]
  let advertiser = null
  let wifiListener = null
  // Empty unless the listener is bridged to a real port.
  let addresses = []
  let socket

  const connections = createRelayConnections({
    clock,
    sendData,
    getAcceptor: (transport) => (transport === 'ble' ? advertiser : wifiListener)?.onConnection
  })
  const messageHandlers = {
    peer: ({ address, advertisement }) => peerEvent.emit({ address, advertisement }),
    open: connections.handleOpen,
    close: connections.handleClose,
    bridge ({ port }) {
      if (!wifiListener) return
      addresses = [{ ipAddress: BRIDGE_HOST, prefixLength: 8 }]
      wifiListener.onListening(port)
    }
  }
  const getRadioState = () => ({ bluetooth: conditions.bluetooth, wifi: conditions.wifi === 'off' ? 'off' : 'on' })

  /** Returns false while the relay is unreachable. */
  function sendData (data) {
    const isOpen = socket.readyState === socket.OPEN
    if (isOpen) socket.send(data)
    return isOpen
  }

  function publishState () {
    sendData(JSON.stringify({
      type: 'state',
      advertisement: advertiser?.advertisement ?? null,
      isDiscovering: peerEvent.getListenerCount() > 0,
      serviceName: wifiListener?.serviceName ?? null,
      conditions
    }))
  }

  function connectSocket () {
    socket = openSocket()
    socket.binaryType = 'arraybuffer'
    socket.onopen = publishState
    socket.onmessage = ({ data }) => {
      if (typeof data !== 'string') return connections.handleData(data)
      const message = JSON.parse(data)
      messageHandlers[message.type](message)
    }
    socket.onclose = () => {
      connections.dropConnections()
      clock.scheduleTimeout(connectSocket, RECONNECT_DELAY_MS)
    }
  }

  function setAdvertiser (nextAdvertiser) {
    advertiser = nextAdvertiser
    publishState()
  }

  function setWifiListener (nextListener) {
    wifiListener = nextListener
    addresses = []
    publishState()
  }

  const reportLocalNetwork = () => wifiListener?.onLocalNetworkChange?.({ isDenied: conditions.wifi === 'denied' })
  const createUnsupportedMethod = (code) =>
    async () => { throw new AppError(code, 'the simulated radio has no Wi-Fi Direct') }

  const wifi = {
    getNetworkInfo: () => ({ ...WIFI_HARDWARE, isWifiOn: getRadioState().wifi === 'on', addresses }),
    onNetworkChange: (listener) => radioStateChange.subscribe(() => listener(wifi.getNetworkInfo())),
    listen (listener) {
      setWifiListener(listener)
      queueMicrotask(() => {
        listener.onListening(LISTENER_PORT)
        reportLocalNetwork()
      })
      return { stop () { if (wifiListener === listener) setWifiListener(null) } }
    },
    async connect ({ endpoint, signal }) {
      if (conditions.wifi === 'denied') throw new AppError('link/local-network-denied', 'conditions.wifi is denied')
      return connections.connect({ transport: 'wifi', target: endpoint.serviceName, signal })
    },
    createGroup: createUnsupportedMethod('link/group-failed'),
    joinGroup: createUnsupportedMethod('link/join-failed'),
    leaveGroup () {}
  }

  connectSocket()

  return {
    wifi,
    getRadioState,
    onRadioStateChange: radioStateChange.subscribe,
    requestPermissions: async () => getRadioState(),
    connect: ({ address, signal }) => connections.connect({ transport: 'ble', target: address, signal }),
    advertise ({ advertisement, onConnection }) {
      const entry = { advertisement, onConnection }
      setAdvertiser(entry)
      return {
        update (nextAdvertisement) {
          entry.advertisement = nextAdvertisement
          publishState()
        },
        stop () { if (advertiser === entry) setAdvertiser(null) }
      }
    },
    discover ({ onPeer }) {
      const unsubscribe = peerEvent.subscribe(onPeer)
      publishState()
      return {
        stop () {
          unsubscribe()
          publishState()
        }
      }
    },

    // Simulator control.
    updateConditions (changes) {
      const previousState = JSON.stringify(getRadioState())
      conditions = { ...conditions, ...changes }
      publishState()
      reportLocalNetwork()
      if (JSON.stringify(getRadioState()) !== previousState) radioStateChange.emit(getRadioState())
    }
  }
}
