// Polls every transport, learns which device is at each endpoint, and keeps each paired phone connected by cable and
// by network wherever it has them. The hub then uses the cable and falls back to the network by itself.

import { SOURCE_ROLE } from '#core/library/desktop-access/desktop-protocol.js'

import { createPhoneDialer } from './phone-dialer.js'

const POLL_INTERVAL_MS = 1000
// The polling interval of an unavailable transport. It is longer because each poll of an absent adb server starts a
// process.
const UNAVAILABLE_POLL_INTERVAL_MS = 10_000
// The interval between handshakes with a phone of another protocol version, which can succeed only after an update.
const MISMATCH_POLL_INTERVAL_US = 10_000_000

/**
 * @typedef {object} Endpoint
 * @property {import('#desktop/transports/transport.js').Transport} transport
 * @property {string} address
 * @property {boolean} [isUnauthorized]
 * @property {object | null} device Who answered last, or null.
 * @property {Error | null} error Why the last attempt failed.
 * @property {number} nextAttemptUs Infinity during an attempt.
 */

export function createEndpointMonitor ({ clock, crypto, logger, hub, devices, transports }) {
  const dialer = createPhoneDialer({ clock, crypto, devices })
  const states = transports.map((transport) => ({ transport, endpoints: [], isAvailable: true, cancelPoll: null }))
  const connections = new Set()
  let isDisposed = false

  const isConnected = (device) => [...connections].some(({ remote, transport }) =>
    remote.deviceId === device?.deviceId && transport === device.transport)

  async function connectDevice (endpoint) {
    const { device } = endpoint
    try {
      const { connection } = await dialer.reconnectDevice(endpoint, device.deviceId)
      devices.updateDeviceName(device)
      attachConnection(connection)
    } catch (error) {
      if (error.code !== 'pairing/not-paired') throw error
      devices.revokeTrust(device.deviceId)
    }
  }

  function attachConnection (connection) {
    if (isDisposed) return connection.close()
    connections.add(connection)
    connection.onClose(() => connections.delete(connection))
    hub.attachConnection(connection)
  }

  async function refreshEndpoint (endpoint) {
    if (clock.getMonotonicUs() < endpoint.nextAttemptUs) return
    if (endpoint.isUnauthorized || isConnected(endpoint.device)) return
    endpoint.nextAttemptUs = Infinity
    try {
      const device = await dialer.identifyDevice(endpoint)
      Object.assign(endpoint, { device, error: null })
      if (device.role === SOURCE_ROLE && devices.isTrusted(device) && !isConnected(device)) {
        await connectDevice(endpoint)
      }
    } catch (error) {
      Object.assign(endpoint, { device: null, error })
    }
    const delayUs = endpoint.error?.code === 'pairing/version-mismatch' ? MISMATCH_POLL_INTERVAL_US : 0
    endpoint.nextAttemptUs = clock.getMonotonicUs() + delayUs
  }

  async function pollTransport (state) {
    const { transport } = state
    const listedEndpoints = await transport.listEndpoints().catch((error) => {
      if (state.isAvailable) logger.warn(`transport ${transport.name} is unavailable`, error)
      return null
    })
    if (isDisposed) return
    state.isAvailable = listedEndpoints !== null
    state.endpoints = (listedEndpoints ?? []).map((listed) => {
      const known = state.endpoints.find(({ address }) => address === listed.address)
      return Object.assign(known ?? { transport, device: null, error: null, nextAttemptUs: -Infinity }, listed)
    })
    state.endpoints.forEach(refreshEndpoint)
    const delayMs = state.isAvailable ? POLL_INTERVAL_MS : UNAVAILABLE_POLL_INTERVAL_MS
    state.cancelPoll = clock.scheduleTimeout(() => pollTransport(state), delayMs)
  }

  states.forEach(pollTransport)

  return {
    attachConnection,
    /** @returns {Endpoint[]} */
    listEndpoints: () => states.flatMap(({ endpoints }) => endpoints),
    listUnavailableTransports: () =>
      states.filter(({ isAvailable }) => !isAvailable).map(({ transport }) => transport.name),

    dispose () {
      isDisposed = true
      dialer.dispose()
      for (const { transport, cancelPoll } of states) {
        cancelPoll?.()
        transport.dispose?.()
      }
    }
  }
}
