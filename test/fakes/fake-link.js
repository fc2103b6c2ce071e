// The `link` service in memory, on virtual time, with scripted delay, loss, rate and drops.
//
//   const network = createFakeNetwork({ time, delayMs: 5, lossRate: 0.1 })
//   const link = network.createLink({ clock })      // one for each device

import { AppError } from '#core/foundation/common/app-error.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { scheduleInterval, waitForDelay } from '#core/foundation/common/timers.js'

import { createFakeConnectionPair } from './fake-connection.js'
import { createSeededRandom } from './seeded-random.js'

const DISCOVERY_INTERVAL_MS = 1000
const RADIO_STATE = { bluetooth: 'on', wifi: 'on' }

const DEFAULT_CONDITIONS = {
  /** Of the connections that open from now on. */
  transport: 'wifi',
  /** One way. A number, or a function of `{ source, destination, bytes }`. */
  delayMs: 2,
  /** Each message takes up to this much longer. */
  jitterMs: 0,
  /** Probability that a message is lost. A number, or a function of `{ source, destination, bytes }`. */
  lossRate: 0,
  /** Shared by all connections in both directions, as one radio channel is. */
  bytesPerSecond: Infinity,
  connectDelayMs: 10
}

const resolveCondition = (condition, message) => typeof condition === 'function' ? condition(message) : condition

export function createFakeNetwork ({ time, random = createSeededRandom(1), ...initialConditions }) {
  const conditions = { ...DEFAULT_CONDITIONS, ...initialConditions }
  const bytesEmitter = createEmitter()
  const nodes = new Map()
  let mediumIdleAtUs = 0

  const isOnline = (node) => node.isInRange && !node.isSuspended

  function getTransitUs (message) {
    const nowUs = time.getTrueUs()
    mediumIdleAtUs = Math.max(mediumIdleAtUs, nowUs) + message.bytes.length / conditions.bytesPerSecond * 1e6
    const delayMs = resolveCondition(conditions.delayMs, message) + random.getNumber(0, conditions.jitterMs)
    return mediumIdleAtUs - nowUs + delayMs * 1000
  }

  function connectNodes (pair) {
    const isReachable = () => pair.every(isOnline)
    const ends = createFakeConnectionPair({
      time,
      transport: conditions.transport,
      isReachable,
      clocks: pair.map(({ clock }) => clock),
      getTransitUs (sourceIndex, bytes) {
        const message = { source: pair[sourceIndex].link, destination: pair[1 - sourceIndex].link, bytes: bytes ?? [] }
        if (bytes) bytesEmitter.emit(message)
        const isLost = !isReachable() || (bytes && random.getBoolean(resolveCondition(conditions.lossRate, message)))
        return isLost ? null : getTransitUs(message)
      }
    })
    pair.forEach((node, index) => {
      node.sockets = node.sockets.filter(({ localEnd }) => !localEnd.isClosed())
      node.sockets.push({ localEnd: ends[index], remoteEnd: ends[1 - index] })
    })
    return ends.map(({ connection }) => connection)
  }

  function createLink ({ clock }) {
    const address = `fake-${conditions.transport}-${nodes.size + 1}`
    const node = { clock, isInRange: true, isSuspended: false, listener: null, sockets: [], scans: new Set() }
    nodes.set(address, node)

    function reportPeers (onPeer) {
      for (const [peerAddress, peer] of nodes) {
        const isVisible = peer !== node && peer.listener && isOnline(node) && isOnline(peer)
        if (isVisible) onPeer({ address: peerAddress, advertisement: peer.listener.advertisement })
      }
    }

    const radioStateEmitter = createEmitter()
    let radioState = RADIO_STATE

    node.link = {
      getRadioState: () => radioState,
      onRadioStateChange: radioStateEmitter.subscribe,
      requestPermissions: async () => radioState,

      advertise ({ advertisement, onConnection }) {
        const listener = node.listener = { advertisement, onConnection }
        return {
          update (nextAdvertisement) { listener.advertisement = nextAdvertisement },
          stop () { if (node.listener === listener) node.listener = null }
        }
      },

      discover ({ onPeer }) {
        const scanPeers = () => reportPeers((peer) => { if (node.scans.has(stop)) onPeer(peer) })
        const cancelTimers = [
          time.scheduleTimeout(scanPeers, 1),
          scheduleInterval(time, scanPeers, DISCOVERY_INTERVAL_MS)
        ]
        function stop () {
          node.scans.delete(stop)
          for (const cancelTimer of cancelTimers) cancelTimer()
        }
        node.scans.add(stop)
        return { stop }
      },

      async connect ({ address: peerAddress, signal }) {
        await waitForDelay(clock, conditions.connectDelayMs)
        if (signal?.aborted) throw new AppError('link/cancelled', `connecting to address ${peerAddress} was aborted`)
        const peer = nodes.get(peerAddress)
        if (!peer?.listener || !isOnline(node) || !isOnline(peer)) {
          throw new AppError('link/connect-failed', `address ${peerAddress} is not reachable`)
        }
        const [localConnection, remoteConnection] = connectNodes([node, peer])
        peer.listener.onConnection(remoteConnection)
        return localConnection
      },

      // Test controls.
      address,
      /** Changes only what the link reports about its radios. */
      setRadioState: (changes) => radioStateEmitter.emit(radioState = { ...radioState, ...changes }),
      /** Out of range, nothing is delivered and no close event fires. A connection that is still open then recovers. */
      setInRange (isInRange) { node.isInRange = isInRange },
      /** As out of range, but the remote end of each open connection never hears from it again. */
      setSuspended (isSuspended) {
        node.isSuspended = isSuspended
        if (isSuspended) for (const { localEnd } of node.sockets) localEnd.dropAllTraffic()
      },
      /** Closes every connection with an error at both ends. Whatever was in flight is lost. */
      dropConnections () {
        const error = new AppError('link/connection-lost', `address ${address} dropped its connections`)
        for (const { localEnd, remoteEnd } of node.sockets.splice(0)) {
          localEnd.closeWithError(error)
          remoteEnd.closeWithError(error)
        }
      },
      /** The app is killed: none of its callbacks runs again and its peers get no close event. The link is reusable. */
      killProcess () {
        node.listener = null
        for (const stop of node.scans) stop()
        for (const { localEnd } of node.sockets.splice(0)) localEnd.closeSilently()
      }
    }
    return node.link
  }

  return {
    createLink,
    setConditions (changes) { Object.assign(conditions, changes) },
    /** Calls `listener({ source, destination, bytes })` for every message sent, lost ones included. */
    onBytes: bytesEmitter.subscribe
  }
}
